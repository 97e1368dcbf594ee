import {groupItems} from '../../domain/collections';
import {yieldToEventLoop} from '../../domain/yieldToEventLoop';
import type {EntryItem, RowItem} from './matchItems';
import {
  listLinkPasses,
  listRegisterPasses,
  type MatchPass,
} from './matchPasses';
import {pairByNearestDay, pairInOrder, type DayWindow} from './pairByDay';

const AMOUNT_WINDOW: DayWindow = {before: 5, after: 5};
// A check can be postdated, or cashed a year late. Beyond that, an equal number belongs to another checkbook.
export const CHECK_WINDOW: DayWindow = {before: 90, after: 400};

function runPass(
  {getRowKey, getEntryKey, isByCheckNo}: MatchPass,
  rows: readonly RowItem[],
  entries: readonly EntryItem[],
): [RowItem, EntryItem][] {
  const entriesByKey = groupItems(entries, item => getEntryKey(item) || '');
  entriesByKey.delete('');
  if (entriesByKey.size === 0) {
    return [];
  }
  return [...groupItems(rows, item => getRowKey(item) || '')].flatMap(
    ([key, group]) => {
      const candidates = entriesByKey.get(key);
      if (!candidates) {
        return [];
      }
      return isByCheckNo
        ? pairInOrder(group, candidates, CHECK_WINDOW)
        : pairByNearestDay(group, candidates, AMOUNT_WINDOW);
    },
  );
}

/** Pairs each row with at most one entry, and each entry with at most one row. The strongest evidence goes first. */
export async function matchRows(
  rows: readonly RowItem[],
  entries: readonly EntryItem[],
): Promise<Map<RowItem, EntryItem>> {
  const period = {
    firstDay: rows.reduce((min, {day}) => Math.min(min, day), Infinity),
    lastDay: rows.reduce((max, {day}) => Math.max(max, day), -Infinity),
  };
  const matches = new Map<RowItem, EntryItem>();
  const freeEntries = new Set(entries);
  let pairs: [RowItem, EntryItem][] = [];
  for (const pass of [
    ...listLinkPasses(period),
    ...listRegisterPasses(rows, entries, period),
  ]) {
    const freeRows = rows.filter(row => !matches.has(row));
    if (freeRows.length === 0 || freeEntries.size === 0) {
      break;
    }
    pairs =
      pass.isFollowUp && pairs.length === 0
        ? []
        : runPass(pass, freeRows, [...freeEntries]);
    for (const [row, entry] of pairs) {
      matches.set(row, entry);
      freeEntries.delete(entry);
    }
    await yieldToEventLoop();
  }
  return matches;
}
