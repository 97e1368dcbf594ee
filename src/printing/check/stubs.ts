import {sumAmounts} from '../../domain/money';
import {i18n} from '../../locales/i18n';
import {createRule, translateElements} from '../elements';
import {removeMissingCharacters, type PrintFonts} from '../fonts';
import type {PageElement} from '../page';
import {layOutText, type TextField} from '../textLayout';
import {
  formatCheckDate,
  formatStubAmount,
  type CheckTemplate,
  type CheckValues,
  type StubSplit,
} from './checkContent';
import {RULE_OFFSET} from './checkForm';

interface LabeledField extends TextField {
  height: number;
}

/** Positions in points from the stub's top-left corner. */
interface StubDesign {
  /** The top-left corner of each stub, from the check's. */
  origins: {x: number; y: number}[];
  owner?: TextField;
  checkNo: TextField;
  date: LabeledField;
  payee: LabeledField;
  amount: LabeledField;
  memo: LabeledField;
  /** The first row of the list of splits. */
  splits?: TextField;
}

const LABEL_SIZE = 5.5;
const LABEL_COLOR = '#555555';
const SPLIT_ROW_HEIGHT = 11.5;
const MAX_SPLIT_ROW_COUNT = 9;
const SPLIT_AMOUNT_WIDTH = 90;

const WALLET_STUB: StubDesign = {
  origins: [{x: -180, y: 0}],
  checkNo: {x: 31.7, y: 33, width: 134, size: 11, font: 'bold'},
  date: {x: 31.7, y: 56.9, width: 134, height: 9, size: 9},
  payee: {
    x: 31.7,
    y: 80.6,
    width: 134,
    height: 12,
    size: 9,
    isTruncatable: true,
  },
  amount: {x: 31.7, y: 110, width: 134, height: 9, size: 9, font: 'bold'},
  memo: {
    x: 31.7,
    y: 140.4,
    width: 134,
    height: 12,
    size: 8,
    isTruncatable: true,
  },
};

const PREPRINTED_WALLET_STUB: StubDesign = {
  ...WALLET_STUB,
  amount: {...WALLET_STUB.amount, x: 51.8, y: 116.6, width: 113.9},
};

const VOUCHER_STUBS: StubDesign = {
  origins: [
    {x: 0, y: 252},
    {x: 0, y: 501.8},
  ],
  owner: {
    x: 49.7,
    y: 24,
    width: 410,
    size: 10,
    font: 'bold',
    isTruncatable: true,
  },
  checkNo: {
    x: 480.2,
    y: 24,
    width: 103.8,
    size: 12,
    font: 'bold',
    align: 'right',
  },
  date: {x: 480.2, y: 48.2, width: 103.8, height: 12, size: 10},
  payee: {
    x: 49.7,
    y: 48.2,
    width: 410,
    height: 12,
    size: 10,
    isTruncatable: true,
  },
  memo: {
    x: 49.7,
    y: 77.8,
    width: 534.3,
    height: 14,
    size: 9,
    isTruncatable: true,
  },
  amount: {
    x: 480.2,
    y: 223.2,
    width: 103.8,
    height: 11,
    size: 11,
    font: 'bold',
    align: 'right',
  },
  splits: {x: 49.7, y: 101, width: 534.3, size: 9},
};

function getStubDesign({
  size,
  format,
  perPage,
}: CheckTemplate['account']): StubDesign | null {
  if (size === 'personal') {
    return format === 'standard' ? WALLET_STUB : PREPRINTED_WALLET_STUB;
  }
  return perPage === 1 ? VOUCHER_STUBS : null;
}

/** Lays out one stub with `layOutStub`, and repeats it on each stub that the account's stock has. */
function layOutOnStubs(
  {account}: CheckTemplate,
  layOutStub: (design: StubDesign) => PageElement[],
): PageElement[] {
  const design = getStubDesign(account);
  if (!design) {
    return [];
  }
  const elements = layOutStub(design);
  return design.origins.flatMap(origin => translateElements(elements, origin));
}

/** The splits that do not fit are summed in the last row, so that the rows add up to the amount. */
function limitSplits(splits: readonly StubSplit[]): readonly StubSplit[] {
  if (splits.length <= MAX_SPLIT_ROW_COUNT) {
    return splits;
  }
  const rest = splits.slice(MAX_SPLIT_ROW_COUNT - 1);
  return [
    ...splits.slice(0, MAX_SPLIT_ROW_COUNT - 1),
    {
      categoryName: i18n.t('printing.face.moreSplits', {
        splitCount: rest.length,
      }),
      amount: sumAmounts(rest),
    },
  ];
}

function layOutSplits(
  fonts: PrintFonts,
  splits: readonly StubSplit[],
  field: TextField,
): PageElement[] {
  const nameWidth = field.width - SPLIT_AMOUNT_WIDTH;
  return limitSplits(splits).flatMap(({categoryName, amount}, index) => {
    const row = {...field, y: field.y + index * SPLIT_ROW_HEIGHT};
    const name = removeMissingCharacters(
      fonts.regular,
      categoryName ?? i18n.t('printing.face.uncategorized'),
    );
    return [
      ...layOutText(fonts, name, {
        ...row,
        width: nameWidth,
        isTruncatable: true,
      }),
      ...layOutText(fonts, formatStubAmount(amount), {
        ...row,
        x: row.x + nameWidth,
        width: SPLIT_AMOUNT_WIDTH,
        align: 'right',
      }),
    ];
  });
}

export function layOutStubForms(template: CheckTemplate): PageElement[] {
  const {fonts, account} = template;
  const layOutCaption = (
    label: string,
    {x, y, width, height}: LabeledField,
  ) => [
    ...layOutText(fonts, label, {
      x,
      y: y - height - 1.5,
      width,
      size: LABEL_SIZE,
      color: LABEL_COLOR,
    }),
    createRule({x, y: y + RULE_OFFSET, width}),
  ];
  return layOutOnStubs(template, design => [
    ...(design.owner
      ? layOutText(fonts, account.ownerLine1, design.owner)
      : []),
    ...layOutCaption(i18n.t('printing.face.date'), design.date),
    ...layOutCaption(i18n.t('printing.face.paidTo'), design.payee),
    ...layOutCaption(i18n.t('printing.face.amount'), design.amount),
    ...layOutCaption(i18n.t('printing.face.memo'), design.memo),
  ]);
}

export function layOutStubNumbers(
  template: CheckTemplate,
  checkNo: number,
): PageElement[] {
  return layOutOnStubs(template, design =>
    layOutText(template.fonts, String(checkNo), design.checkNo),
  );
}

export function layOutStubValues(
  template: CheckTemplate,
  values: CheckValues,
): PageElement[] {
  const {fonts} = template;
  return layOutOnStubs(template, design => [
    ...layOutText(fonts, formatCheckDate(values.date), design.date),
    ...layOutText(fonts, values.payee, design.payee),
    ...layOutText(fonts, values.memo, design.memo),
    ...(design.splits ? layOutSplits(fonts, values.splits, design.splits) : []),
    ...layOutText(fonts, formatStubAmount(values.amount), design.amount),
  ]);
}
