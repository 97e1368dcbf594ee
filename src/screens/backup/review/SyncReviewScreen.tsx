import {useTranslation} from 'react-i18next';
import {AppButton} from '../../../components/AppButton';
import {AppText} from '../../../components/AppText';
import {EmptyState} from '../../../components/EmptyState';
import {QueryView} from '../../../components/QueryView';
import {Screen} from '../../../components/Screen';
import {useAction} from '../../../components/useAction';
import {useAppNavigation} from '../../../navigation/routes';
import {retrySyncJobs} from '../../../services/sync/jobRunner';
import {dismissConflicts} from '../../../services/sync/reviewActions';
import type {SyncReview} from '../../../services/sync/syncReview';
import {useSyncReviewQuery} from '../../../store/backupApi';
import {
  useAccountSummariesQuery,
  useCategoriesQuery,
} from '../../../store/ledgerApi';
import {ConflictCard} from './ConflictCard';
import {OrphanCard} from './OrphanCard';
import {ReviewCard} from './ReviewCard';

function ReviewList({review}: {review: SyncReview}) {
  const {t} = useTranslation();
  const {conflicts, rejectedRecords, orphans, itemCount} = review;
  const {data: summaries = []} = useAccountSummariesQuery();
  const {data: categories = []} = useCategoriesQuery();
  const accounts = summaries.map(summary => summary.account);
  const names = new Map(
    [...accounts, ...categories].map(({id, name}) => [id, name]),
  );
  const [retry, isRetrying] = useAction(retrySyncJobs);
  const [keepAll] = useAction(context =>
    dismissConflicts(
      context,
      conflicts.map(conflict => conflict.id),
    ),
  );
  const hiddenCount =
    itemCount - conflicts.length - rejectedRecords.length - orphans.length;

  return (
    <>
      {orphans.map(orphan => (
        <OrphanCard
          key={`${orphan.type} ${orphan.id}`}
          orphan={orphan}
          accounts={accounts}
        />
      ))}
      {rejectedRecords.map(({record, reason}) => (
        <ReviewCard
          key={`${record.type} ${record.id}`}
          record={record}
          icon="cloud-off"
          explanation={t('sync.review.rejected')}>
          <AppText variant="caption" color="secondaryText" selectable>
            {t('sync.review.rejectedDetails', {reason})}
          </AppText>
          <AppButton
            variant="secondary"
            title={t('common.tryAgain')}
            isLoading={isRetrying}
            onPress={retry}
          />
        </ReviewCard>
      ))}
      {conflicts.map(conflict => (
        <ConflictCard key={conflict.id} conflict={conflict} names={names} />
      ))}
      {conflicts.length > 1 && (
        <AppButton title={t('sync.review.keepAll')} onPress={keepAll} />
      )}
      {hiddenCount > 0 && (
        <AppText variant="label" color="secondaryText" align="center">
          {t('sync.review.moreItems', {count: hiddenCount})}
        </AppText>
      )}
    </>
  );
}

export function SyncReviewScreen() {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const reviewQuery = useSyncReviewQuery();
  return (
    <Screen>
      <QueryView query={reviewQuery}>
        {review =>
          review.itemCount > 0 ? (
            <ReviewList review={review} />
          ) : (
            <EmptyState
              icon="task-alt"
              tone="success"
              title={t('sync.review.emptyTitle')}
              message={t('sync.review.emptyMessage')}
              action={{label: t('common.done'), onPress: navigation.goBack}}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}
