import {makeStyles} from '@rneui/themed';
import {FlashList} from '@shopify/flash-list';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import {radius, spacing} from '../../theme/tokens';

// The rows are replaced as a whole, so there is no scroll position to keep.
const SCROLL_ANCHORING = {disabled: true};

interface Props<Item> {
  items: readonly Item[];
  renderRow(item: Item): ReactNode;
  /** Scrolls with the list. */
  header: ReactNode;
}

/** A virtualized list that looks like one card of rows. It fills a `ScreenFrame`. */
export function CardList<Item>({items, renderRow, header}: Props<Item>) {
  const styles = useStyles();
  return (
    <FlashList
      data={items}
      renderItem={({item, index}) => (
        <View
          style={[
            styles.row,
            index === 0 ? styles.first : styles.divided,
            index === items.length - 1 && styles.last,
          ]}>
          {renderRow(item)}
        </View>
      )}
      ListHeaderComponent={<View style={styles.header}>{header}</View>}

      maintainVisibleContentPosition={SCROLL_ANCHORING}
      contentContainerStyle={styles.content}
    />
  );
}

const useStyles = makeStyles(({colors}) => ({
  content: {padding: spacing.lg},
  header: {gap: spacing.md, paddingBottom: spacing.sm},
  row: {backgroundColor: colors.card, overflow: 'hidden'},
  divided: {borderTopWidth: 1, borderTopColor: colors.inset},
  first: {borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card},
  last: {
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
  },
}));
