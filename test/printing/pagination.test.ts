import fc from 'fast-check';
import {createRule} from '../../src/printing/elements';
import {advanceFeed, paginateItems} from '../../src/printing/pagination';
import {getStockGeometry} from '../../src/printing/stockGeometry';

const BUSINESS_STOCK = getStockGeometry({size: 'business', perPage: 3});

/** Each item is one rule whose width is the item's index. */
function createItems(itemCount) {
  return Array.from({length: itemCount}, (_, width) => [
    createRule({x: 0, y: 0, width}),
  ]);
}

function listItemTops(itemCount, feed, geometry = BUSINESS_STOCK) {
  return paginateItems(createItems(itemCount), geometry, feed).map(page =>
    page.elements.map(element => element.y),
  );
}

test('an intact sheet starts at the chosen slot', () => {
  expect(listItemTops(4, {startSlotIndex: 2, isTorn: false})).toEqual([
    [504],
    [0, 252, 504],
  ]);
});

test('a torn sheet starts at its top and holds only the remaining checks', () => {
  expect(listItemTops(3, {startSlotIndex: 1, isTorn: true})).toEqual([
    [0, 252],
    [0],
  ]);
});

test('wallet slots are 2 5/6 in apart', () => {
  expect(
    listItemTops(
      3,
      undefined,
      getStockGeometry({size: 'personal', perPage: 3}),
    ),
  ).toEqual([[0, 204, 408]]);
});

test('a slot that the sheet lacks is refused', () => {
  expect(() =>
    listItemTops(
      1,
      {startSlotIndex: 1, isTorn: false},
      getStockGeometry({size: 'business', perPage: 1}),
    ),
  ).toThrow(RangeError);
});

test('the next free slot follows the last item', () => {
  expect(
    advanceFeed({startSlotIndex: 1, isTorn: true}, BUSINESS_STOCK, 4),
  ).toEqual({startSlotIndex: 2, isTorn: true});
});

test('every item is placed once, in order', () => {
  const feed = fc.record({startSlotIndex: fc.nat(2), isTorn: fc.boolean()});
  fc.assert(
    fc.property(fc.nat(20), feed, (itemCount, sheetFeed) => {
      const pages = paginateItems(
        createItems(itemCount),
        BUSINESS_STOCK,
        sheetFeed,
      );

      expect(
        pages.flatMap(page => page.elements.map(element => element.width)),
      ).toEqual([...Array(itemCount).keys()]);
    }),
  );
});
