import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {useDialogs} from '../../../components/dialogs/useDialogs';
import {Touchable} from '../../../components/Touchable';

import type {PlannedRow, RegisterEntry} from '../../../importing/planImport';
import {getAlertValues} from '../CheckAlerts';
import {formatUnbrokenDate, joinDetails} from '../importTexts';
import {describeRow, getRowTitle, RowLayout, RowNote} from './RowLayout';

interface Props {
  planned: PlannedRow;
  isAdded: boolean;
  onToggle(position: number): void;
}

function RowWarnings({planned, isAdded}: Omit<Props, 'onToggle'>) {
  const {t} = useTranslation();
  const {row, alert, entry, isPossibleDuplicate} = planned;
  const isAlertConfirmed = isAdded === (entry === null);
  return (
    <>
      {alert && isAlertConfirmed && (
        <RowNote
          color="moneyOut"
          text={t(`importing.alerts.${alert.type}.note`, getAlertValues(alert))}
        />
      )}
      {isPossibleDuplicate && (
        <RowNote
          color="warning"
          text={t('importing.review.possibleDuplicate')}
        />
      )}
      {isAdded && row.warning && (
        <RowNote
          color="warning"
          text={t(`importing.warnings.${row.warning}`)}
        />
      )}
    </>
  );
}

function NewRow({planned, isAdded, onToggle}: Props) {
  const {row} = planned;
  return (
    <Touchable
      role="checkbox"
      aria-checked={isAdded}
      feedback="highlight"
      onPress={() => onToggle(row.position)}>
      <RowLayout
        icon={isAdded ? 'check-box' : 'check-box-outline-blank'}
        iconColor={isAdded ? 'accent' : 'outline'}
        title={getRowTitle(row)}
        details={describeRow(row)}
        amount={row.amount}
        isMuted={!isAdded}>
        <RowWarnings planned={planned} isAdded={isAdded} />
      </RowLayout>
    </Touchable>
  );
}

function PairedRow({
  planned,
  entry,
  isAdded,
  onToggle,
}: Props & {entry: RegisterEntry}) {
  const {t} = useTranslation();
  const dialogs = useDialogs();
  const {row, outcome, alert} = planned;
  const entryText = joinDetails([
    getRowTitle(entry),
    entry.checkNo !== null && `#${entry.checkNo}`,
    formatUnbrokenDate(entry.date),
  ]);
  const pairedIcon = outcome === 'matched' ? 'link' : 'done-all';

  async function chooseOutcome() {
    const shouldAdd = await dialogs.chooseValue(
      getRowTitle(row),
      [
        {
          value: false,
          icon: 'link',
          title: t('importing.review.keepMatch'),
          subtitle: entryText,
        },
        {
          value: true,
          icon: 'add',
          title: t('importing.review.addInstead'),
          subtitle: t('importing.review.addInsteadHint'),
        },
      ],
      isAdded,
    );
    if (shouldAdd === !isAdded) {
      onToggle(row.position);
    }
  }

  return (
    <Touchable feedback="highlight" onPress={chooseOutcome}>
      <RowLayout
        icon={isAdded ? 'add-circle' : pairedIcon}
        iconColor={alert && !isAdded ? 'moneyOut' : 'accent'}
        title={getRowTitle(row)}
        details={describeRow(row)}
        amount={row.amount}>
        <RowNote
          color="accent"
          text={
            isAdded
              ? t('importing.review.addedInstead')
              : t('importing.review.matches', {entry: entryText})
          }
        />
        <RowWarnings planned={planned} isAdded={isAdded} />
      </RowLayout>
    </Touchable>
  );
}

export const PlannedRowView = memo(function PlannedRowContent(props: Props) {
  const {entry} = props.planned;
  return entry ? <PairedRow {...props} entry={entry} /> : <NewRow {...props} />;
});
