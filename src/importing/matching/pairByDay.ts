import {groupItems} from '../../domain/collections';

export interface Dated {
  /** Days since 1970. */
  day: number;
}

/** How many days a row's date may lie before and after its entry's date. */
export interface DayWindow {
  before: number;
  after: number;
}

type Pair<Row, Entry> = [row: Row, entry: Entry];

function sortByDay<Item extends Dated>(items: readonly Item[]): Item[] {
  return [...items].sort((left, right) => left.day - right.day);
}

/** Gives each row the earliest free entry within the window, which yields the most pairs possible. */
export function pairInOrder<Row extends Dated, Entry extends Dated>(
  rows: readonly Row[],
  entries: readonly Entry[],
  {before, after}: DayWindow,
): Pair<Row, Entry>[] {
  const sortedEntries = sortByDay(entries);
  const pairs: Pair<Row, Entry>[] = [];
  let entryIndex = 0;
  for (const row of sortByDay(rows)) {
    while ((sortedEntries[entryIndex]?.day ?? Infinity) < row.day - after) {
      entryIndex += 1;
    }
    const entry = sortedEntries[entryIndex];
    if (entry && entry.day <= row.day + before) {
      pairs.push([row, entry]);
      entryIndex += 1;
    }
  }
  return pairs;
}

function pairNearestFirst<Row extends Dated, Entry extends Dated>(
  rows: readonly Row[],
  entries: readonly Entry[],
  {before, after}: DayWindow,
): Pair<Row, Entry>[] {
  const entriesByDay = groupItems([...entries].reverse(), entry => entry.day);
  const pairs: Pair<Row, Entry>[] = [];
  let freeRows = rows;
  for (let distance = 0; distance <= Math.max(before, after); distance++) {
    freeRows = freeRows.filter(row => {
      const entry =
        (distance <= after && entriesByDay.get(row.day - distance)?.pop()) ||
        (distance <= before && entriesByDay.get(row.day + distance)?.pop());
      if (entry) {
        pairs.push([row, entry]);
      }
      return !entry;
    });
  }
  return pairs;
}

/**
 * Pairs the nearest dates, unless that strands rows that could be paired: daily purchases
 * that each post two days late must pair in order. The time is proportional to the window's length.
 */
export function pairByNearestDay<Row extends Dated, Entry extends Dated>(
  rows: readonly Row[],
  entries: readonly Entry[],
  window: DayWindow,
): Pair<Row, Entry>[] {
  const orderedPairs = pairInOrder(rows, entries, window);
  if (orderedPairs.length === 0 || rows.length + entries.length === 2) {
    return orderedPairs;
  }
  const nearestPairs = pairNearestFirst(rows, entries, window);
  return nearestPairs.length < orderedPairs.length
    ? orderedPairs
    : nearestPairs;
}
