import {useTranslation} from 'react-i18next';
import {AppButton} from '../../../components/AppButton';
import {ButtonRow} from '../../../components/ButtonRow';
import {useDialogs} from '../../../components/dialogs/useDialogs';
import {useAction} from '../../../components/useAction';
import type {Account} from '../../../domain/records';
import {discardOrphan, moveOrphan} from '../../../services/sync/reviewActions';
import type {Orphan} from '../../../services/sync/syncReview';
import {ReviewCard} from './ReviewCard';

interface Props {
  orphan: Orphan;
  accounts: Account[];
}

export function OrphanCard({orphan, accounts}: Props) {
  const {t} = useTranslation();
  const dialogs = useDialogs();
  const [chooseAccount] = useAction(async context => {
    const accountId = await dialogs.chooseValue(
      t('sync.review.move'),
      accounts.map(({id, name}) => ({value: id, title: name})),
    );
    if (accountId !== undefined) {
      await moveOrphan(context, orphan, accountId);
    }
  });
  const [confirmDiscard] = useAction(async context => {
    const isConfirmed = await dialogs.confirmAction({
      title: t('sync.review.discardTitle'),
      message: t('sync.review.discardMessage'),
      confirmLabel: t('sync.review.discard'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await discardOrphan(context, orphan);
    }
  });
  const hasAccount = accounts.length > 0;
  return (
    <ReviewCard
      record={orphan}
      icon="folder-off"
      explanation={t(
        hasAccount ? 'sync.review.orphan' : 'sync.review.orphanWithoutAccount',
      )}>
      <ButtonRow>
        <AppButton
          variant="text"
          title={t('sync.review.discard')}
          onPress={confirmDiscard}
        />
        <AppButton
          variant="secondary"
          title={t('sync.review.move')}
          disabled={!hasAccount}
          onPress={chooseAccount}
        />
      </ButtonRow>
    </ReviewCard>
  );
}
