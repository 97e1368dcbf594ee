import type {BankLink} from './bankLinks';
import {getDay, type EntryItem, type RowItem} from './matchItems';

/** A falsy key leaves the item out of the pass. */
type Key = string | false | null | undefined;

/** Pairs the free rows and entries that have equal keys and dates within the window. */
export interface MatchPass {
  getRowKey(item: RowItem): Key;
  getEntryKey(item: EntryItem): Key;
  /** Selects `CHECK_WINDOW` instead of `AMOUNT_WINDOW`. */
  isByCheckNo?: boolean;
  /** Runs only if the previous pass paired something. */
  isFollowUp?: boolean;
}

/** The days of the file's earliest and latest rows. */
interface Period {
  firstDay: number;
  lastDay: number;
}

export function getFiguresKey({date, amount, checkNo}: BankLink): string {
  return `${date}:${amount}:${checkNo}`;
}

function getDescriptionKey(link: BankLink): string {
  return `${getFiguresKey(link)}:${link.payeeHash}`;
}

function getIdKey({idHash, amount, checkNo}: BankLink): Key {
  return idHash && `${idHash}:${amount}:${checkNo}`;
}

/** The passes over the entries that an earlier file from the same source has linked. */
export function listLinkPasses({firstDay, lastDay}: Period): MatchPass[] {
  return [
    {
      getRowKey: ({link}) => getIdKey(link),
      getEntryKey: ({link}) => link && getIdKey(link),
    },
    // Equal descriptions count unless both files have ids, which then tell two purchases apart.
    {
      getRowKey: ({link}) => getDescriptionKey(link),
      getEntryKey: ({link}) => link && !link.idHash && getDescriptionKey(link),
    },
    {
      getRowKey: ({link}) => !link.idHash && getDescriptionKey(link),
      getEntryKey: ({link}) => link && getDescriptionKey(link),
    },
    // A check is the same check, whatever its id and description.
    {
      getRowKey: ({link}) => link.checkNo !== null && getFiguresKey(link),
      getEntryKey: ({link}) => link && getFiguresKey(link),
    },
    // The file covers the whole day and no longer lists the earlier row, so the bank changed its id or
    // description. On the file's first and last day, the row could be a second purchase instead.
    {
      getRowKey: ({day, link}) =>
        day > firstDay && day < lastDay && getFiguresKey(link),
      getEntryKey: ({link}) => link && getFiguresKey(link),
    },
    // A bank that has done so on the other days has done so on those two as well.
    {
      getRowKey: ({link}) => getFiguresKey(link),
      getEntryKey: ({link}) => link && getFiguresKey(link),
      isFollowUp: true,
    },
  ];
}

const CHECK_WORD = /\b(?:check|cheque|chk|draft)\b(?! ?card)/i;

function listPayeeWords(payee: string): string[] {
  return payee.toLowerCase().match(/[a-z]{3,}/g) ?? [];
}

/** The passes over the entries that this source has not linked. Two different check numbers share no key. */
export function listRegisterPasses(
  rows: readonly RowItem[],
  entries: readonly EntryItem[],
  {firstDay, lastDay}: Period,
): MatchPass[] {
  const isOpen = ({entry, link}: EntryItem) => !link && entry.state !== 'void';
  // An entry that cleared in another file, outside this file's period, is a different transaction.
  const isInPeriod = ({entry, latestLink}: EntryItem) =>
    !latestLink ||
    entry.state !== 'cleared' ||
    (getDay(latestLink.date) >= firstDay && getDay(latestLink.date) <= lastDay);
  const payeeKeys = new Map(
    entries
      .filter(item => isOpen(item) && isInPeriod(item))
      .map(item => [
        item,
        `${item.amount}:${listPayeeWords(item.entry.payee)[0]}`,
      ]),
  );
  const hasCheckNos = rows.some(({link}) => link.checkNo !== null);
  const knownPayeeKeys = new Set(payeeKeys.values());
  const getAmountKey = (item: EntryItem) =>
    payeeKeys.has(item) && `${item.amount}`;

  return [
    {
      getRowKey: ({link}) =>
        link.checkNo !== null && `${link.checkNo}:${link.amount}`,
      getEntryKey: item =>
        isOpen(item) && `${item.entry.checkNo}:${item.amount}`,
      isByCheckNo: true,
    },
    {
      getRowKey: ({link}) => link.checkNo !== null && `${link.checkNo}`,
      getEntryKey: item =>
        isOpen(item) && item.amount < 0 && `${item.entry.checkNo}`,
      isByCheckNo: true,
    },
    {
      getRowKey: ({row, link}) =>
        link.checkNo === null &&
        listPayeeWords(row.payee)
          .map(word => `${link.amount}:${word}`)
          .find(key => knownPayeeKeys.has(key)),
      getEntryKey: item => payeeKeys.get(item),
    },
    {
      getRowKey: ({link}) => link.checkNo !== null && `${link.amount}`,
      getEntryKey: item => item.entry.checkNo === null && getAmountKey(item),
    },
    // A payment with no number is more likely a withdrawal than a check of the same amount.
    {
      getRowKey: ({link}) => link.checkNo === null && `${link.amount}`,
      getEntryKey: item => item.entry.checkNo === null && getAmountKey(item),
    },
    {
      getRowKey: ({row, link}) =>
        link.checkNo === null && CHECK_WORD.test(row.payee) && `${link.amount}`,
      getEntryKey: getAmountKey,
    },
    // Any other row can pay a check only if the file omits check numbers, and the check exists on paper.
    {
      getRowKey: ({link}) => !hasCheckNos && `${link.amount}`,
      getEntryKey: item =>
        !(item.entry.printQueued && item.entry.state === 'recorded') &&
        getAmountKey(item),
    },
  ];
}
