import {useTranslation} from 'react-i18next';
import {AppButton} from '../../../components/AppButton';
import {ButtonRow} from '../../../components/ButtonRow';
import {useAction} from '../../../components/useAction';
import {canReinstateVersion} from '../../../domain/sync/concurrentVersions';
import {
  dismissConflicts,
  reinstateLosingVersion,
} from '../../../services/sync/reviewActions';
import type {SyncConflict} from '../../../services/sync/syncReview';
import {DifferenceTable} from './DifferenceTable';
import {listDifferences, type NamesById} from './recordDifferences';
import {ReviewCard} from './ReviewCard';

interface Props {
  conflict: SyncConflict;
  names: NamesById;
}

export function ConflictCard({conflict, names}: Props) {
  const {t} = useTranslation();
  const {id, origin, losingRecord} = conflict;
  const currentRecord = conflict.currentRecord ?? {
    ...losingRecord,
    deleted: true,
  };
  const differences = listDifferences(currentRecord, losingRecord, names);
  const canReinstate = canReinstateVersion(losingRecord, currentRecord);
  const [keepCurrent] = useAction(context => dismissConflicts(context, [id]));
  const [reinstate] = useAction(context =>
    reinstateLosingVersion(context, conflict),
  );
  return (
    <ReviewCard
      record={currentRecord}
      icon="call-split"
      explanation={t(
        canReinstate ? 'sync.review.conflict' : 'sync.review.printedConflict',
      )}>
      {differences.length > 0 && (
        <DifferenceTable
          differences={differences}
          losingHeading={t(`sync.review.origins.${origin}`)}
        />
      )}
      <ButtonRow>
        {canReinstate && (
          <AppButton
            variant="text"
            title={t(`sync.review.reinstate.${origin}`)}
            onPress={reinstate}
          />
        )}
        <AppButton
          variant="secondary"
          title={t('sync.review.keepCurrent')}
          onPress={keepCurrent}
        />
      </ButtonRow>
    </ReviewCard>
  );
}
