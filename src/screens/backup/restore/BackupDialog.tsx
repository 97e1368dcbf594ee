import {useTranslation} from 'react-i18next';
import {AppButton} from '../../../components/AppButton';
import {ButtonRow} from '../../../components/ButtonRow';
import {Notice} from '../../../components/Notice';
import {ProgressBar} from '../../../components/ProgressBar';
import {BackupContents} from './BackupContents';
import {ImportEffects, RestoreEffects} from './BackupEffects';
import {useBackupFlow, type BackupFlowOptions} from './useBackupFlow';

export function BackupDialog(options: BackupFlowOptions) {
  const {t} = useTranslation();
  const {mode, onClose} = options;
  const {state, applyBackup} = useBackupFlow(options);

  if (state.step === 'refused') {
    return (
      <>
        <Notice
          tone="danger"
          title={t('backup.nothingChanged')}
          message={state.message}
        />
        <AppButton
          variant="secondary"
          title={t('common.done')}
          onPress={onClose}
        />
      </>
    );
  }
  if (state.step !== 'confirming') {
    return (
      <ProgressBar
        label={t(`backup.steps.${state.step}`)}
        fraction={state.fraction}
      />
    );
  }

  const {preview} = state;
  const hasEffect = preview.mode === 'restore' || preview.recordCount > 0;
  return (
    <>
      <BackupContents file={preview.file} />
      {preview.mode === 'restore' ? (
        <RestoreEffects preview={preview} />
      ) : (
        <ImportEffects summary={preview} />
      )}
      <ButtonRow>
        <AppButton
          variant="secondary"
          title={t(hasEffect ? 'common.cancel' : 'common.done')}
          onPress={onClose}
        />
        {hasEffect && (
          <AppButton
            variant={mode === 'restore' ? 'danger' : 'primary'}
            title={t(`backup.${mode}.confirm`)}
            onPress={() => applyBackup(preview)}
          />
        )}
      </ButtonRow>
    </>
  );
}
