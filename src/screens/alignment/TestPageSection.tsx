import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppButton} from '../../components/AppButton';
import {AppText} from '../../components/AppText';
import {useDialogs} from '../../components/dialogs/useDialogs';
import {ListRow} from '../../components/ListRow';
import {describeCheckPaper} from '../../components/printing/describeCheckPaper';
import {usePrintAction} from '../../components/printing/usePrintAction';
import {Section} from '../../components/Section';
import {i18n} from '../../locales/i18n';
import {
  printAlignmentPage,
  type AlignablePaper,
} from '../../services/printing/alignment';
import {spacing} from '../../theme/tokens';
import {MeasurementDiagram} from './MeasurementDiagram';

export interface TestPageSectionProps {
  papers: AlignablePaper[];
  paper: AlignablePaper;
  onPaperChange(paperId: string): void;
}

function describePaper({stock}: AlignablePaper): string {
  return typeof stock === 'string'
    ? i18n.t(`depositSlips.papers.${stock}`)
    : describeCheckPaper(stock);
}

export function TestPageSection({
  papers,
  paper,
  onPaperChange,
}: TestPageSectionProps) {
  const {t} = useTranslation();
  const dialogs = useDialogs();
  const {startPrinting, isPrinting} = usePrintAction((context, interaction) =>
    printAlignmentPage(context, paper, 'test', interaction),
  );

  async function choosePaper() {
    const choices = papers.map(choice => ({
      value: choice.id,
      title: describePaper(choice),
      subtitle: choice.isCorrected ? t('alignment.corrected') : undefined,
    }));
    const paperId = await dialogs.chooseValue(
      t('alignment.paper'),
      choices,
      paper.id,
    );
    if (paperId !== undefined) {
      onPaperChange(paperId);
    }
  }

  return (
    <Section title={t('alignment.print.title')}>
      <ListRow
        icon="insert-drive-file"
        title={t('alignment.paper')}
        subtitle={describePaper(paper)}
        onPress={choosePaper}
      />
      <View style={styles.content}>
        <View style={styles.explanation}>
          <MeasurementDiagram />
          <AppText variant="label" color="secondaryText" style={styles.hint}>
            {t('alignment.print.hint')}
          </AppText>
        </View>
        <AppButton
          variant="secondary"
          icon="print"
          title={t('alignment.print.action')}
          onPress={startPrinting}
          isLoading={isPrinting}
        />
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  content: {padding: spacing.lg, gap: spacing.lg},
  explanation: {flexDirection: 'row', alignItems: 'center', gap: spacing.lg},
  hint: {flex: 1},
});
