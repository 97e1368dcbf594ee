import type {LetterheadField} from '../check/checkFields';
import type {Box} from '../page';
import type {TextField} from '../textLayout';
import type {SlipFormat} from './slipPaper';

/** A cell with a caption at its left, a value at its right, and any room between them for a description. */
export interface SlipRow extends Box {
  captionWidth: number;
  valueWidth: number;
}

/** Positions in points from the slip's top-left corner. */
export interface SlipFields {
  border: Box;
  labelSize: number;
  owner: LetterheadField;
  bank: LetterheadField;
  title: TextField;
  /** The number of a blank slip, or "1 of 2" and the grand total. */
  note: TextField;
  date: TextField;
  /** Its bottom edge is the signature line. */
  signature: Box;
  cash: SlipRow;
  checks: SlipRow[];
  checkCount: SlipRow;
  /** Each holds the slip's total. */
  totals: SlipRow[];
}

function createColumn(top: SlipRow, rowCount: number): SlipRow[] {
  return Array.from({length: rowCount}, (_, index) => ({
    ...top,
    y: top.y + index * top.height,
  }));
}

const BUSINESS_ROW = {
  x: 246,
  y: 42,
  width: 166,
  height: 15,
  captionWidth: 14,
  valueWidth: 64,
};

const BUSINESS: SlipFields = {
  border: {x: 18.5, y: 18.5, width: 575, height: 187.5},
  labelSize: 6.5,
  owner: {
    logo: {x: 30, y: 27, width: 46, height: 42},
    textX: 30,
    right: 236,
    nameY: 38,
    nameHeight: 13,
    nameSize: 11,
    addressSize: 8,
    maxY: 71,
  },
  bank: {
    logo: {x: 30, y: 78, width: 26, height: 26},
    textX: 30,
    right: 236,
    nameY: 87,
    nameHeight: 11.5,
    nameSize: 8.5,
    addressSize: 7,
    maxY: 105,
  },
  title: {x: 246, y: 36, width: 90, size: 11, font: 'bold'},
  note: {x: 340, y: 36, width: 244, size: 8, align: 'right'},
  date: {x: 54, y: 132, width: 110, size: 10},
  signature: {x: 30, y: 146, width: 196, height: 43},
  cash: {...BUSINESS_ROW, captionWidth: 30},
  checks: [
    ...createColumn(BUSINESS_ROW, 9).slice(1),
    ...createColumn({...BUSINESS_ROW, x: 418}, 9),
  ],
  checkCount: {...BUSINESS_ROW, y: 182, height: 18, captionWidth: 100},
  totals: [
    {
      ...BUSINESS_ROW,
      x: 418,
      y: 182,
      height: 18,
      captionWidth: 70,
      valueWidth: 90,
    },
  ],
};

const PERSONAL_ROW = {
  x: 216,
  y: 44,
  width: 190,
  height: 13,
  captionWidth: 14,
  valueWidth: 64,
};

const PERSONAL: SlipFields = {
  border: {x: 18.5, y: 18.5, width: 395, height: 139.5},
  labelSize: 5,
  owner: {
    logo: {x: 26, y: 25, width: 32, height: 32},
    textX: 26,
    right: 208,
    nameY: 33,
    nameHeight: 11.5,
    nameSize: 9,
    addressSize: 7,
    maxY: 62,
  },
  bank: {
    logo: {x: 26, y: 68, width: 20, height: 20},
    textX: 26,
    right: 208,
    nameY: 76,
    nameHeight: 11.5,
    nameSize: 7.5,
    addressSize: 6,
    maxY: 91,
  },
  title: {x: 216, y: 31, width: 90, size: 9, font: 'bold'},
  note: {x: 216, y: 40.5, width: 190, size: 7},
  date: {x: 45, y: 108, width: 90, size: 9},
  signature: {x: 26, y: 115, width: 170, height: 31},
  cash: {...PERSONAL_ROW, captionWidth: 30},
  checks: createColumn(PERSONAL_ROW, 7).slice(1),
  checkCount: {
    x: 216,
    y: 138,
    width: 66,
    height: 15,
    captionWidth: 44,
    valueWidth: 20,
  },
  totals: [
    {x: 286, y: 138, width: 120, height: 15, captionWidth: 36, valueWidth: 82},
  ],
};

/** `x` and `y` are the top-left corner of the stock's 1 in text box. */
function createStockRow(x: number, y: number): SlipRow {
  return {
    x: x - 30,
    y: y - 3,
    width: 105,
    height: 14.4,
    captionWidth: 30,
    valueWidth: 75,
  };
}

const STOCK_ROW_TOPS = [24.5, 44.6, 64.8, 85, 105.1, 124.6, 144.7];

function createStockColumn(x: number): SlipRow[] {
  return STOCK_ROW_TOPS.map(y => createStockRow(x, y));
}

// The QuickBooks layout: cash and 18 checks in three columns, with no room for descriptions.
const PREPRINTED: SlipFields = {
  ...BUSINESS,
  border: {x: 10, y: 10, width: 592, height: 203},
  owner: {...BUSINESS.owner, right: 206},
  bank: {...BUSINESS.bank, right: 206},
  title: {...BUSINESS.title, x: 213.4, y: 205},
  note: {x: 213.4, y: 178, width: 377, size: 8, align: 'right'},
  date: {x: 64.1, y: 119.3, width: 72, size: 8},
  signature: {...BUSINESS.signature, width: 170},
  cash: createStockRow(243.4, 24.5),
  checks: [
    ...createStockColumn(243.4).slice(1),
    ...createStockColumn(381.6),
    ...createStockColumn(518.4).slice(0, 5),
  ],
  checkCount: {
    x: 356,
    y: 195,
    width: 64,
    height: 14.4,
    captionWidth: 44,
    valueWidth: 20,
  },
  totals: [createStockRow(518.4, 124.6), createStockRow(518.4, 198)],
};

export const SLIP_FIELDS: Record<SlipFormat, SlipFields> = {
  personal: PERSONAL,
  business: BUSINESS,
  preprinted: PREPRINTED,
};
