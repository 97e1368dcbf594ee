import type {Account, CheckSize} from '../domain/records';
import {
  PAGE_HEIGHT,
  PAGE_WIDTH,
  convertInches,
  type Box,
  type Point,
} from './page';

export interface ItemSize {
  width: number;
  height: number;
}

/** Where the checks or slips lie on a Letter sheet. */
export interface StockGeometry {
  itemSize: ItemSize;
  /** The top-left corner of each item, from the top of the sheet down. */
  slots: readonly Point[];
}

/** The strip along an item's bottom edge that holds nothing but the MICR line. */
export const CLEAR_BAND_HEIGHT = convertInches(0.625);

const THREE_PER_PAGE: Record<CheckSize, StockGeometry> = {
  // 8.5 × 3.5 in, with a 0.5 in strip left over at the bottom.
  business: {
    itemSize: {width: 612, height: 252},
    slots: [
      {x: 0, y: 0},
      {x: 0, y: 252},
      {x: 0, y: 504},
    ],
  },
  // Wallet stock: 6 × 2 5/6 in, each with a 2.5 in stub on its left.
  personal: {
    itemSize: {width: 432, height: 204},
    slots: [
      {x: 180, y: 0},
      {x: 180, y: 204},
      {x: 180, y: 408},
    ],
  },
};

/** For an item that is a whole page, such as the alignment page. */
export const FULL_SHEET: StockGeometry = {
  itemSize: {width: PAGE_WIDTH, height: PAGE_HEIGHT},
  slots: [{x: 0, y: 0}],
};

/** Stock with one check a sheet has it in the top slot. */
export function getStockGeometry({
  size,
  perPage,
}: Pick<Account, 'size' | 'perPage'>): StockGeometry {
  const {itemSize, slots} = THREE_PER_PAGE[size];
  return {itemSize, slots: slots.slice(0, perPage)};
}

export function listSlotBounds({itemSize, slots}: StockGeometry): Box[] {
  return slots.map(slot => ({...slot, ...itemSize}));
}
