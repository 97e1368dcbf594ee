import type {Account, CheckSize} from '../../domain/records';
import type {Box} from '../page';
import type {TextBlockField, TextField} from '../textLayout';

/** A logo with a bold name and an address beside it. Without a logo the text starts at `textX`. */
export interface LetterheadField {
  logo: Box;
  textX: number;
  right: number;
  nameY: number;
  nameHeight: number;
  nameSize: number;
  addressSize: number;
  maxY: number;
}

/** Positions in points from the check's top-left corner. */
export interface CheckFields {
  border: Box;
  labelSize: number;
  owner: LetterheadField;
  bank: LetterheadField;
  checkNo: TextField;
  fractionalRouting: TextField;
  date: TextField;
  payee: TextField;
  amount: TextField;
  amountBox: Box;
  amountInWords: TextField;
  /** The payee's name and address, in the lower window of an envelope. */
  payeeAddress: TextBlockField;
  memo: TextField;
  /** Its bottom edge is the signature line. */
  signature: Box;
}

// The border keeps 0.25 in from the sheet's edges, where printers cannot print, and stays out of the clear band.
const BLANK_STOCK_FIELDS: Record<CheckSize, CheckFields> = {
  business: {
    border: {x: 18.5, y: 18.5, width: 575, height: 187.5},
    labelSize: 6.5,
    owner: {
      logo: {x: 30, y: 32, width: 54, height: 46},
      textX: 54,
      right: 277,
      nameY: 47.5,
      nameHeight: 11.5,
      nameSize: 12,
      addressSize: 8.5,
      maxY: 80,
    },
    bank: {
      logo: {x: 288, y: 36, width: 32, height: 32},
      textX: 300,
      right: 462,
      nameY: 47.5,
      nameHeight: 20,
      nameSize: 9,
      addressSize: 7,
      maxY: 80,
    },
    checkNo: {x: 490, y: 39, width: 94, size: 14, font: 'bold', align: 'right'},
    fractionalRouting: {x: 490, y: 50, width: 94, size: 6, align: 'right'},
    date: {x: 503.3, y: 68.4, width: 80.7, size: 10},
    payee: {x: 84.2, y: 104.4, width: 390, height: 20, size: 11},
    amount: {x: 499.7, y: 104.4, width: 81, size: 11, font: 'bold'},
    amountBox: {x: 495.4, y: 90, width: 88.6, height: 20.5},
    amountInWords: {x: 36, y: 128.9, width: 512, height: 17, size: 10},
    payeeAddress: {x: 72, y: 152.6, width: 241, maxY: 186.5, size: 9},
    memo: {x: 63.4, y: 197, width: 240, size: 8, isTruncatable: true},
    signature: {x: 384, y: 156, width: 200, height: 44},
  },
  personal: {
    border: {x: 18.5, y: 18.5, width: 395, height: 139.5},
    labelSize: 5,
    owner: {
      logo: {x: 26, y: 25, width: 32, height: 32},
      textX: 29,
      right: 206,
      nameY: 33,
      nameHeight: 11.5,
      nameSize: 9,
      addressSize: 7,
      maxY: 60,
    },
    bank: {
      logo: {x: 211, y: 25, width: 20, height: 20},
      textX: 218,
      right: 328,
      nameY: 33,
      nameHeight: 11.5,
      nameSize: 7.5,
      addressSize: 6,
      maxY: 60,
    },
    checkNo: {x: 340, y: 33, width: 66, size: 11, font: 'bold', align: 'right'},
    fractionalRouting: {x: 340, y: 40.5, width: 66, size: 5, align: 'right'},
    date: {x: 350, y: 51.1, width: 56, size: 9},
    payee: {x: 60, y: 76, width: 258, height: 14, size: 10},
    amount: {x: 337.7, y: 76, width: 65.5, size: 10, font: 'bold'},
    amountBox: {x: 334, y: 63.5, width: 72, height: 17.5},
    amountInWords: {x: 29, y: 95, width: 349, height: 13.5, size: 9},
    payeeAddress: {x: 36, y: 112, width: 187, maxY: 136, size: 8},
    memo: {x: 48, y: 149, width: 168, size: 7.5, isTruncatable: true},
    signature: {x: 262, y: 118, width: 144, height: 34},
  },
};

const {business, personal} = BLANK_STOCK_FIELDS;

// The Quicken and QuickBooks layouts: standard and voucher for business size, "Check 21" wallet for personal size.
const PREPRINTED_STOCK_FIELDS: Record<CheckSize, CheckFields> = {
  business: {
    ...business,
    border: {...business.border, height: 200.5},
    memo: {...business.memo, y: 212.4},
  },
  personal: {
    ...personal,
    border: {x: 10, y: 10, width: 412, height: 154},
    payee: {...personal.payee, x: 51.1, y: 74.2, width: 267, height: 12.5},
    amount: {...personal.amount, y: 74.2},
    amountBox: {...personal.amountBox, y: 61.7},
    amountInWords: {...personal.amountInWords, x: 20.2, y: 94.3, width: 358},
    memo: {...personal.memo, x: 40.3, y: 156.2},
  },
};

export function getCheckFields({
  size,
  format,
}: Pick<Account, 'size' | 'format'>): CheckFields {
  return (format === 'standard' ? BLANK_STOCK_FIELDS : PREPRINTED_STOCK_FIELDS)[
    size
  ];
}
