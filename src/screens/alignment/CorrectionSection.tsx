import {useTranslation} from 'react-i18next';
import {useDialogs} from '../../components/dialogs/useDialogs';
import {Icon} from '../../components/Icon';
import {ListRow} from '../../components/ListRow';
import {Section} from '../../components/Section';
import {useAction} from '../../components/useAction';
import {
  resetAlignment,
  type AlignablePaper,
} from '../../services/printing/alignment';

interface Props {
  paper: AlignablePaper;
  onPrint(): void;
  isPrinting: boolean;
}

function formatPercent(scale: number): string {
  return (scale * 100).toFixed(1);
}

export function CorrectionSection({paper, onPrint, isPrinting}: Props) {
  const {t} = useTranslation();
  const {confirmAction} = useDialogs();
  const [removeCorrection] = useAction(async context => {
    const isConfirmed = await confirmAction({
      title: t('alignment.reset.title'),
      message: t('alignment.reset.message'),
      confirmLabel: t('alignment.reset.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await resetAlignment(context, paper.id);
    }
  });
  const sectionProps = {
    title: t('alignment.confirm.title'),
    footer: t('alignment.confirm.footer'),
  };
  if (!paper.isCorrected) {
    return (
      <Section {...sectionProps}>
        <ListRow
          leading={<Icon name="straighten" color="secondaryText" />}
          title={t('alignment.confirm.none')}
          subtitle={t('alignment.confirm.noneHint')}
        />
      </Section>
    );
  }
  return (
    <Section {...sectionProps}>
      <ListRow
        leading={<Icon name="check-circle" color="moneyIn" />}
        title={t('alignment.confirm.active')}
        subtitle={t('alignment.confirm.activeHint', {
          widthPercent: formatPercent(paper.calibration.scaleX),
          heightPercent: formatPercent(paper.calibration.scaleY),
        })}
      />
      <ListRow
        icon="print"
        color="accent"
        title={t('alignment.confirm.action')}
        trailing={null}
        disabled={isPrinting}
        onPress={onPrint}
      />
      <ListRow
        icon="restart-alt"
        color="moneyOut"
        title={t('alignment.reset.action')}
        trailing={null}
        onPress={removeCorrection}
      />
    </Section>
  );
}
