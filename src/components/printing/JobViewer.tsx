import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {PAGE_BOUNDS, type Page} from '../../printing/page';
import type {JobPages} from '../../services/printing/printJob';
import {spacing} from '../../theme/tokens';
import {AppText} from '../AppText';
import {IconButton} from '../IconButton';
import {PageView} from './PageView';
import {ZoomablePageView} from './ZoomablePageView';

/** Of the window's height. It keeps the buttons under a whole sheet in view. */
const MAX_HEIGHT_SHARE = 0.55;

function listItemViews(pages: readonly Page[]) {
  return pages.flatMap(({elements, itemBounds}) =>
    itemBounds.map(region => ({elements, region})),
  );
}

/** Pages through a job's checks or slips, each with its copy, or through its whole sheets. */
export function JobViewer({
  pages,
  stockSheetCount,
}: Pick<JobPages, 'pages' | 'stockSheetCount'>) {
  const {t} = useTranslation();
  const maxHeight = useWindowDimensions().height * MAX_HEIGHT_SHARE;
  const [showsSheets, setShowsSheets] = useState(false);
  const [requestedIndex, setRequestedIndex] = useState(0);
  const [isZoomed, setIsZoomed] = useState(false);

  const views = showsSheets
    ? pages.map(({elements}) => ({elements, region: PAGE_BOUNDS}))
    : listItemViews(pages.slice(0, stockSheetCount));
  // Another start slot can leave the job with fewer sheets.
  const index = Math.min(requestedIndex, views.length - 1);
  const view = views[index];
  const copyView = showsSheets
    ? undefined
    : listItemViews(pages.slice(stockSheetCount))[index];

  function toggleSheets(): void {
    setShowsSheets(!showsSheets);
    setRequestedIndex(0);
    setIsZoomed(false);
  }

  return (
    <View style={styles.viewer}>
      {view && (
        <View
          style={[
            styles.picture,
            {maxWidth: (maxHeight * view.region.width) / view.region.height},
          ]}>
          <ZoomablePageView
            {...view}
            isZoomed={isZoomed}
            onZoomedChange={setIsZoomed}
          />
        </View>
      )}
      <View style={styles.toolbar}>
        <View style={styles.pager}>
          {views.length > 1 && (
            <>
              <IconButton
                icon="chevron-left"
                label={t('printing.viewer.previous')}
                disabled={index === 0}
                onPress={() => setRequestedIndex(index - 1)}
              />
              <AppText
                variant="label"
                color="secondaryText"
                aria-live="polite"
                style={styles.position}>
                {t(
                  showsSheets
                    ? 'printing.viewer.sheetPosition'
                    : 'printing.viewer.position',
                  {position: index + 1, total: views.length},
                )}
              </AppText>
              <IconButton
                icon="chevron-right"
                label={t('printing.viewer.next')}
                disabled={index === views.length - 1}
                onPress={() => setRequestedIndex(index + 1)}
              />
            </>
          )}
          {views.length === 1 && (
            <AppText
              variant="caption"
              color="secondaryText"
              style={styles.position}>
              {t('printing.viewer.pinchHint')}
            </AppText>
          )}
        </View>
        <IconButton
          icon={isZoomed ? 'zoom-out' : 'zoom-in'}
          label={t(
            isZoomed ? 'printing.viewer.zoomOut' : 'printing.viewer.zoomIn',
          )}
          onPress={() => setIsZoomed(!isZoomed)}
        />
        <IconButton
          icon={showsSheets ? 'crop-7-5' : 'article'}
          label={t(
            showsSheets
              ? 'printing.viewer.showItem'
              : 'printing.viewer.showSheet',
          )}
          onPress={toggleSheets}
        />
      </View>
      {copyView && (
        <View style={styles.copy}>
          <PageView {...copyView} style={styles.thumbnail} />
          <AppText
            variant="label"
            color="secondaryText"
            style={styles.position}>
            {t('printing.viewer.copy')}
          </AppText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  viewer: {gap: spacing.xs},
  picture: {width: '100%', alignSelf: 'center'},
  toolbar: {flexDirection: 'row', alignItems: 'center'},
  pager: {flex: 1, flexDirection: 'row', alignItems: 'center'},
  position: {flexShrink: 1},
  copy: {flexDirection: 'row', alignItems: 'center', gap: spacing.lg},
  thumbnail: {width: '45%'},
});
