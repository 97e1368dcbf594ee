import {useTranslation} from 'react-i18next';
import {EmptyState} from '../../components/EmptyState';
import {ProgressBar} from '../../components/ProgressBar';
import {Screen} from '../../components/Screen';
import type {ImportProgress} from './useImportFlow';

export function ProgressStep({progress}: {progress: ImportProgress}) {
  const {t} = useTranslation();
  const stage = progress.task === 'saving' ? 'saving' : 'preparing';
  return (
    <Screen>
      <EmptyState
        icon="file-download"
        title={t(`importing.progress.${stage}Title`)}
        message={t(`importing.progress.${stage}Message`)}>
        <ProgressBar
          label={t(`importing.progress.tasks.${progress.task}`)}
          fraction={progress.fraction}
        />
      </EmptyState>
    </Screen>
  );
}
