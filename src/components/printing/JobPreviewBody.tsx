import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {useAppNavigation} from '../../navigation/routes';
import {usePaperSettingsQuery} from '../../store/printingApi';
import {sizes, spacing} from '../../theme/tokens';
import {AppButton} from '../AppButton';
import {Notice} from '../Notice';
import {ProgressBar} from '../ProgressBar';
import {Screen} from '../Screen';
import {useIsTablet} from '../useIsTablet';
import {JobViewer} from './JobViewer';
import {PaperSection, type PaperSectionProps} from './PaperSection';
import {usePrintAction, type PrintOperation} from './usePrintAction';

interface Props extends PaperSectionProps {
  /** Opens the alignment screen, which is offered before the first print on this paper. */
  onAlign(): void;
  /** Shown above the picture. */
  summary?: ReactNode;
  /** Warnings, shown first under the picture. */
  notices?: ReactNode;
  /** True while `preview` does not match the user's latest choices. */
  isStale?: boolean;
  onPrint: PrintOperation;
  onSubmitted(): void;
}

/** The whole screen that previews and prints a job of checks or deposit slips. */
export function JobPreviewBody({
  onAlign,
  summary,
  notices,
  isStale = false,
  onPrint,
  onSubmitted,
  ...paperProps
}: Props) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {width, height} = useWindowDimensions();
  // On an upright tablet, a pane beside the check would leave it no larger than on a phone.
  const isSideBySide = useIsTablet() && width > height;
  const {preview} = paperProps;
  const {data: paperSettings} = usePaperSettingsQuery(preview.paper);
  const {startPrinting, isPrinting, progress} = usePrintAction(
    onPrint,
    onSubmitted,
  );
  return (
    <Screen
      isWide={isSideBySide}
      footer={
        <>
          {progress !== null && (
            <ProgressBar label={t('printing.progress')} fraction={progress} />
          )}
          <AppButton
            icon="print"
            title={t('common.print')}
            onPress={startPrinting}
            isLoading={isPrinting}
            disabled={isStale}
          />
        </>
      }>
      <View style={isSideBySide ? styles.row : styles.stack}>
        <View style={[styles.stack, isSideBySide && styles.mainPane]}>
          {summary}
          <JobViewer
            pages={preview.pages}
            stockSheetCount={preview.stockSheetCount}
          />
        </View>
        <View style={[styles.stack, isSideBySide && styles.sidePane]}>
          {notices}
          {preview.isVoid && (
            <Notice
              icon="lock-outline"
              message={t('printing.locked.message')}
              action={{
                label: t('printing.locked.action'),
                onPress: () => navigation.navigate('Unlock'),
              }}
            />
          )}
          <PaperSection {...paperProps} />
          {paperSettings?.shouldOfferAlignment && (
            <Notice
              icon="straighten"
              message={t('printing.alignment.message')}
              action={{label: t('printing.alignment.action'), onPress: onAlign}}
            />
          )}
        </View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  stack: {gap: spacing.md},
  row: {flexDirection: 'row', alignItems: 'flex-start', gap: spacing.xl},
  mainPane: {flex: 1},
  sidePane: {width: sizes.sidePane},
});
