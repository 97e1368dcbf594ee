import {FlashList, type ListRenderItemInfo} from '@shopify/flash-list';
import {useCallback, useMemo, type ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import type {IsoDate} from '../../domain/records';
import type {RegisterFilter, RegisterRow} from '../../services/register';
import {useRegisterInfiniteQuery} from '../../store/ledgerApi';
import {useCategoryLookup} from '../../store/useCategoryLookup';
import {spacing} from '../../theme/tokens';
import {FLOATING_BUTTON_CLEARANCE} from '../FloatingButton';
import {ErrorState, LoadingState} from '../QueryView';
import {DateHeading} from './DateHeading';
import {TransactionRow} from './TransactionRow';
import {useTransactionActions} from './useTransactionActions';

type ListItem =
  | {type: 'date'; date: IsoDate}
  | {type: 'row'; row: RegisterRow; isFirst: boolean; isLast: boolean};

function buildListItems(
  rows: RegisterRow[],
  hasDateHeadings: boolean,
): ListItem[] {
  return rows.flatMap((row, index): ListItem[] => {
    const {date} = row.transaction;
    const isFirst = rows[index - 1]?.transaction.date !== date;
    const item: ListItem = {
      type: 'row',
      row,
      isFirst,
      isLast: rows[index + 1]?.transaction.date !== date,
    };
    return isFirst && hasDateHeadings ? [{type: 'date', date}, item] : [item];
  });
}

const getItemKey = (item: ListItem) =>
  item.type === 'date' ? item.date : item.row.transaction.id;
const getItemType = (item: ListItem) => item.type;

// New entries appear at the top, and the user should see them rather than keep the scroll position.
const SCROLL_ANCHORING = {disabled: true};

interface Props {
  filter: RegisterFilter;
  /** Scrolls with the list. */
  header?: ReactElement;
  emptyState: ReactElement;
  hasDateHeadings?: boolean;
}

/** The transactions that match `filter`, newest first, read a page at a time. It fills a `ScreenFrame`. */
export function TransactionList({
  filter,
  header,
  emptyState,
  hasDateHeadings = true,
}: Props) {
  const query = useRegisterInfiniteQuery(filter);
  const categories = useCategoryLookup();
  const actions = useTransactionActions();
  // Rows from before a failed refetch may be out of date, so they give way to the error.
  const pages = query.error ? undefined : query.data?.pages;
  const items = useMemo(
    () =>
      buildListItems(pages?.flatMap(page => page.rows) ?? [], hasDateHeadings),
    [pages, hasDateHeadings],
  );

  // The balances of different accounts would not follow from one row to the next.
  const hasRunningBalance = filter.accountId !== undefined;
  const renderItem = useCallback(
    ({item}: ListRenderItemInfo<ListItem>) => {
      if (item.type === 'date') {
        return <DateHeading date={item.date} />;
      }
      const category = categories.get(
        item.row.transaction.splits[0]?.categoryId ?? '',
      );
      return (
        <TransactionRow
          row={item.row}
          category={category}
          hasRunningBalance={hasRunningBalance}
          actions={actions}
          isFirst={item.isFirst}
          isLast={item.isLast}
        />
      );
    },
    [categories, hasRunningBalance, actions],
  );

  const pendingState = query.error ? (
    <ErrorState message={query.error.message} onRetry={query.refetch} />
  ) : (
    <LoadingState />
  );
  return (
    <FlashList
      data={items}
      renderItem={renderItem}
      keyExtractor={getItemKey}
      getItemType={getItemType}
      ListHeaderComponent={header}
      ListEmptyComponent={pages ? emptyState : pendingState}
      ListFooterComponent={pages && query.hasNextPage ? <LoadingState /> : null}
      onEndReached={() => query.hasNextPage && query.fetchNextPage()}
      onEndReachedThreshold={2}
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: {
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.lg,
    paddingBottom: FLOATING_BUTTON_CLEARANCE,
  },
});
