import {useTranslation} from 'react-i18next';
import {AppButton} from '../../components/AppButton';
import {FormScreen} from '../../components/form/FormScreen';
import {useAppForm} from '../../components/form/useAppForm';
import {Notice} from '../../components/Notice';
import {QueryView} from '../../components/QueryView';
import {Section} from '../../components/Section';
import {useAppNavigation} from '../../navigation/routes';
import {setServerUrl} from '../../services/server/serverAddress';
import type {SyncStatus} from '../../services/sync/syncStatus';
import {useSyncStatusQuery} from '../../store/backupApi';
import {useServiceContext} from '../../store/ServiceProvider';
import {ServerUrlField} from './ServerUrlField';
import {findServerUrlIssues} from './serverUrlIssues';

function ServerAddressForm({status}: {status: SyncStatus}) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {buildConfiguration} = useServiceContext().adapters;
  const isPaired = status.condition !== 'unpaired';
  const form = useAppForm({
    initialValues: {serverUrl: status.serverUrl},
    findIssues: ({serverUrl}) =>
      serverUrl.trim() === ''
        ? []
        : findServerUrlIssues(serverUrl, buildConfiguration),
  });
  const saveAddress = () =>
    form.submitWith(async (context, {serverUrl}) => {
      await setServerUrl(context, serverUrl);
      form.leaveForm();
    });

  return (
    <FormScreen
      form={form}
      footer={
        !isPaired && (
          <AppButton
            title={t('common.save')}
            isLoading={form.isSubmitting}
            onPress={saveAddress}
          />
        )
      }>
      <Section
        footer={t(
          buildConfiguration.serverUrl === '' || isPaired
            ? 'server.hint'
            : 'server.hintWithDefault',
        )}>
        <ServerUrlField editable={!isPaired} onSubmitEditing={saveAddress} />
      </Section>
      {isPaired && (
        <Notice
          message={t('server.errors.addressLocked')}
          action={{
            label: t('sync.pairingCode'),
            onPress: () => navigation.replace('PairingCode', {isNew: false}),
          }}
        />
      )}
    </FormScreen>
  );
}

export function ServerAddressScreen() {
  const statusQuery = useSyncStatusQuery();
  return (
    <QueryView query={statusQuery} keepsData>
      {status => <ServerAddressForm status={status} />}
    </QueryView>
  );
}
