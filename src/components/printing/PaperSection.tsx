import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {SheetFeed} from '../../printing/pagination';
import type {JobPages} from '../../services/printing/printJob';
import {spacing} from '../../theme/tokens';
import {AppText} from '../AppText';
import {ListRow} from '../ListRow';
import {Section} from '../Section';
import {SwitchRow} from '../SwitchRow';
import {SlotPicker} from './SlotPicker';

export interface PaperSectionProps {
  preview: JobPages;
  /** Which paper to load, such as "Blank check paper, business size, 3 per page". */
  paperDescription: string;
  onFeedChange(feed: SheetFeed): void;
  /** A further row of the section. */
  paperRow?: ReactNode;
}

export function PaperSection({
  preview,
  paperDescription,
  onFeedChange,
  paperRow,
}: PaperSectionProps) {
  const {t} = useTranslation();
  const {paper, feed, pages, stockSheetCount, plainSheetCount} = preview;
  const hasSlots = paper.geometry.slots.length > 1;
  const title = t('printing.paper.load', {count: stockSheetCount});
  return (
    <Section footer={t('printing.paper.scaleHint')}>
      {hasSlots ? (
        <View style={styles.row}>
          <SlotPicker
            feed={feed}
            filledSlotCount={pages[0]?.itemBounds.length ?? 0}
            onChange={startSlotIndex => onFeedChange({...feed, startSlotIndex})}
          />
          <View style={styles.texts}>
            <AppText variant="heading">{title}</AppText>
            <AppText variant="label">{paperDescription}</AppText>
            <AppText variant="label" color="secondaryText">
              {t('printing.paper.slotHint')}
            </AppText>
          </View>
        </View>
      ) : (
        <ListRow
          icon="insert-drive-file"
          title={title}
          subtitle={paperDescription}
        />
      )}
      {feed.startSlotIndex > 0 && (
        <SwitchRow
          icon="content-cut"
          title={t('printing.paper.torn')}
          subtitle={feed.isTorn ? t('printing.paper.tornHint') : undefined}
          value={feed.isTorn}
          onChange={isTorn => onFeedChange({...feed, isTorn})}
        />
      )}
      {paperRow}
      {plainSheetCount > 0 && (
        <ListRow
          icon="file-copy"
          title={t('printing.paper.copies', {count: plainSheetCount})}
          subtitle={t('printing.paper.copiesHint')}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    padding: spacing.lg,
  },
  texts: {flex: 1, gap: spacing.xs},
});
