import {splitIntoChunks} from '../domain/collections';
import {translateElements} from './elements';
import type {Page, PrintItem} from './page';
import {listSlotBounds, type StockGeometry} from './stockGeometry';

/** The state of the first sheet of a job. Later sheets are whole. */
export interface SheetFeed {
  /** The first unused slot, counted from 0 on the whole sheet. */
  startSlotIndex: number;
  /** True if the used items were torn off, which puts the first unused one at the leading edge. */
  isTorn: boolean;
}

export const NEW_SHEET: SheetFeed = {startSlotIndex: 0, isTorn: false};

export function paginateItems(
  items: readonly PrintItem[],
  geometry: StockGeometry,
  {startSlotIndex, isTorn}: SheetFeed = NEW_SHEET,
): Page[] {
  const slots = listSlotBounds(geometry);
  if (!slots[startSlotIndex]) {
    throw new RangeError(
      `startSlotIndex ${startSlotIndex} is not among ${slots.length} slots`,
    );
  }
  const firstSheetItemCount = slots.length - startSlotIndex;
  const sheets = [
    items.slice(0, firstSheetItemCount),
    ...splitIntoChunks(items.slice(firstSheetItemCount), slots.length),
  ];
  return sheets
    .filter(sheetItems => sheetItems.length > 0)
    .map((sheetItems, sheetIndex) => {
      const firstSlotIndex = sheetIndex === 0 && !isTorn ? startSlotIndex : 0;
      const itemBounds = slots.slice(
        firstSlotIndex,
        firstSlotIndex + sheetItems.length,
      );
      return {
        elements: itemBounds.flatMap((bounds, index) =>
          translateElements(sheetItems[index] ?? [], bounds),
        ),
        itemBounds,
      };
    });
}

/** Returns the state of the last sheet once `itemCount` items are printed. The user is taken to tear as before. */
export function advanceFeed(
  feed: SheetFeed,
  geometry: StockGeometry,
  itemCount: number,
): SheetFeed {
  return {
    ...feed,
    startSlotIndex: (feed.startSlotIndex + itemCount) % geometry.slots.length,
  };
}
