import type {ImportFile, UnreadRow} from './fileModel';
import type {ImportPlan, PlannedRow} from './planImport';

export type ReviewItem =
  | {type: 'planned'; position: number; planned: PlannedRow}
  | ({type: 'skipped'; position: number} & ImportPlan['skippedRows'][number])
  | {type: 'unread'; position: number; unread: UnreadRow};

/** `attention` repeats rows of the other groups. */
export const REVIEW_GROUPS = [
  'attention',
  'new',
  'matched',
  'duplicate',
  'leftOut',
] as const;

export type ReviewGroup = (typeof REVIEW_GROUPS)[number];

/** A matched entry keeps its own splits and text, so a row's warning matters only when it is new. */
function needsAttention(planned: PlannedRow): boolean {
  return (
    planned.alert !== null ||
    planned.isPossibleDuplicate ||
    (planned.outcome === 'new' && planned.row.warning !== null)
  );
}

/** An unread row that belongs to no readable account is listed with every account, so that it is never hidden. */
export function listUnreadItems(
  file: ImportFile,
  accountName = '',
): ReviewItem[] {
  const otherNames = new Set(file.accounts.map(({name}) => name));
  otherNames.delete(accountName);
  return file.unreadRows
    .filter(unread => !otherNames.has(unread.accountName))
    .map(unread => ({type: 'unread', position: unread.position, unread}));
}

export function groupReviewItems(
  plan: ImportPlan,
  unreadItems: readonly ReviewItem[],
): Record<ReviewGroup, ReviewItem[]> {
  const skippedItems = plan.skippedRows.map((skipped): ReviewItem => ({
    type: 'skipped',
    position: skipped.row.position,
    ...skipped,
  }));
  const groups: Record<ReviewGroup, ReviewItem[]> = {
    attention: [],
    new: [],
    matched: [],
    duplicate: [],
    leftOut: skippedItems
      .concat(unreadItems)
      .sort((left, right) => left.position - right.position),
  };
  for (const planned of plan.rows) {
    const item = {
      type: 'planned',
      position: planned.row.position,
      planned,
    } as const;
    groups[planned.outcome].push(item);
    if (needsAttention(planned)) {
      groups.attention.push(item);
    }
  }
  return groups;
}
