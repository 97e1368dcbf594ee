import {useMemo} from 'react';
import {isIsoDate} from '../../domain/dates';
import {MAX_AMOUNT, MAX_CHECK_NO} from '../../domain/limits';
import type {Account, RecordFields, Transaction} from '../../domain/records';
import {collapseWhitespace} from '../../domain/text';
import {
  layOutDraftCheck,
  type DraftCheckContent,
} from '../../printing/check/layOutCheck';
import {getStockGeometry} from '../../printing/stockGeometry';
import type {AccountImages} from '../../services/accountImages';
import {PageView} from './PageView';
import {usePrintFonts} from './usePrintFonts';

interface Props {
  account: RecordFields<Account>;
  images?: AccountImages;
  /** Absent for the account's next check, unfilled. */
  check?: Pick<
    Transaction,
    'date' | 'payee' | 'payeeAddress' | 'amount' | 'memo' | 'checkNo'
  >;
}

function keepIfInRange(
  value: number | null | undefined,
  max: number,
): number | null {
  return value && Number.isInteger(value) && value > 0 && value <= max
    ? value
    : null;
}

/** Leaves blank whatever is not valid yet. */
function buildDraftContent({account, check}: Props): DraftCheckContent {
  return {
    checkNo: keepIfInRange(check?.checkNo ?? account.nextCheckNo, MAX_CHECK_NO),
    date: check && isIsoDate(check.date) ? check.date : null,
    payee: collapseWhitespace(check?.payee ?? ''),
    payeeAddress: check?.payeeAddress ?? [],
    amount: keepIfInRange(check?.amount, MAX_AMOUNT),
    memo: collapseWhitespace(check?.memo ?? ''),
    splits: [],
  };
}

/** A picture of a check that follows a form as the user types. */
export function LiveCheck({account, images, check}: Props) {
  const {fonts} = usePrintFonts();
  const view = useMemo(
    () => ({
      elements: fonts
        ? layOutDraftCheck(
            {fonts, account, images: images ?? {}},
            buildDraftContent({account, check}),
          )
        : [],
      region: {x: 0, y: 0, ...getStockGeometry(account).itemSize},
    }),
    [fonts, account, images, check],
  );
  return <PageView {...view} />;
}
