import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {AppButton} from '../../components/AppButton';
import {AppText} from '../../components/AppText';
import {FormScreen} from '../../components/form/FormScreen';
import {TextField} from '../../components/form/TextField';
import {useAppForm} from '../../components/form/useAppForm';
import {Notice} from '../../components/Notice';
import {QueryView} from '../../components/QueryView';
import {Section} from '../../components/Section';
import {showToast} from '../../components/Toast';
import {normalizePairingCode} from '../../domain/sync/pairingCode';
import type {ValidationIssue} from '../../domain/validation';
import {describeError} from '../../locales/describeError';
import {reportUnexpectedError} from '../../services/errorReports';
import {setServerUrl} from '../../services/server/serverAddress';
import {joinDataSet} from '../../services/sync/pairing';
import type {SyncStatus} from '../../services/sync/syncStatus';
import {useSyncStatusQuery} from '../../store/backupApi';
import {useServiceContext} from '../../store/ServiceProvider';
import {ServerUrlField} from './ServerUrlField';
import {findServerUrlIssues} from './serverUrlIssues';

function findCodeIssues(text: string): ValidationIssue[] {
  return normalizePairingCode(text) === null
    ? [{path: 'code', code: 'sync.validation.malformedCode', parameters: {}}]
    : [];
}

function EnterCodeForm({status}: {status: SyncStatus}) {
  const {t} = useTranslation();
  const {buildConfiguration} = useServiceContext().adapters;
  const [failureMessage, setFailureMessage] = useState<string | null>(null);
  const form = useAppForm({
    initialValues: {code: '', serverUrl: status.serverUrl},
    findIssues: ({code, serverUrl}) => [
      ...findCodeIssues(code),
      ...findServerUrlIssues(serverUrl, buildConfiguration),
    ],
  });

  const pairDevice = () =>
    form.submitWith(async (context, {code, serverUrl}) => {
      setFailureMessage(null);
      try {
        if (serverUrl !== status.serverUrl) {
          await setServerUrl(context, serverUrl);
        }
        await joinDataSet(context, code);
        showToast(t('sync.enterCode.paired'));
        form.leaveForm();
      } catch (error) {
        reportUnexpectedError(context, error);
        setFailureMessage(describeError(error));
      }
    });

  return (
    <FormScreen
      form={form}
      footer={
        <AppButton
          title={t('sync.enterCode.submit')}
          isLoading={form.isSubmitting}
          onPress={pairDevice}
        />
      }>
      <AppText color="secondaryText">{t('sync.enterCode.intro')}</AppText>
      {failureMessage !== null && (
        <Notice tone="danger" message={failureMessage} />
      )}
      <Section footer={t('sync.enterCode.mergeHint')}>
        <TextField
          name="code"
          icon="key"
          label={t('sync.pairingCode')}
          placeholder={t('sync.enterCode.placeholder')}
          autoFocus
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          returnKeyType="go"
          onSubmitEditing={pairDevice}
        />
        <ServerUrlField
          editable={status.condition === 'unpaired'}
          onSubmitEditing={pairDevice}
        />
      </Section>
    </FormScreen>
  );
}

export function EnterCodeScreen() {
  const statusQuery = useSyncStatusQuery();
  return (
    <QueryView query={statusQuery} keepsData>
      {status => <EnterCodeForm status={status} />}
    </QueryView>
  );
}
