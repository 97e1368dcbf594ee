import {useTranslation} from 'react-i18next';
import {AppButton} from '../../components/AppButton';
import {EmptyState} from '../../components/EmptyState';
import {Notice} from '../../components/Notice';
import {QueryView} from '../../components/QueryView';
import {Screen} from '../../components/Screen';
import {useAppNavigation, useRouteParams} from '../../navigation/routes';
import {
  useSyncCredentialQuery,
  useSyncStatusQuery,
} from '../../store/backupApi';
import {PairingActions} from './PairingActions';
import {PairingCodeCard} from './PairingCodeCard';

export function PairingCodeScreen() {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {isNew} = useRouteParams<'PairingCode'>();
  const credentialQuery = useSyncCredentialQuery();
  const isCodeRefused = useSyncStatusQuery().data?.condition === 'codeRefused';
  return (
    <Screen
      footer={
        isNew && (
          <AppButton title={t('sync.code.done')} onPress={navigation.goBack} />
        )
      }>
      <QueryView query={credentialQuery}>
        {credential =>
          credential ? (
            <>
              {isCodeRefused ? (
                <Notice
                  tone="danger"
                  title={t('sync.conditions.codeRefused')}
                  message={t('sync.explanations.codeRefused')}
                  action={{
                    label: t('sync.enterNewCode'),
                    onPress: () => navigation.replace('EnterCode'),
                  }}
                />
              ) : (
                <>
                  <Notice
                    tone="warning"
                    icon="key"
                    title={t('sync.code.warningTitle')}
                    message={t('sync.code.warning')}
                  />
                  <PairingCodeCard credential={credential} />
                </>
              )}
              {!isNew && <PairingActions isCodeRefused={isCodeRefused} />}
            </>
          ) : (
            <EmptyState
              icon="devices"
              title={t('sync.conditions.unpaired')}
              message={t('sync.errors.notPaired')}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}
