import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {AppButton} from '../../components/AppButton';
import {ButtonRow} from '../../components/ButtonRow';
import {EmptyState} from '../../components/EmptyState';
import {Screen} from '../../components/Screen';
import {ScreenFrame} from '../../components/ScreenFrame';
import type {ImportFile} from '../../importing/fileModel';
import {findReadFailure} from '../../importing/readImportFile';
import {describeError} from '../../locales/describeError';
import {CardList} from './CardList';
import {UnreadRowView} from './review/LeftOutRows';

interface Props {
  file: ImportFile;
  onEditColumns(): void;
  onPickFile(): void;
}

/** A file that was recognized, but holds no readable transaction. */
export function NoRowsStep({file, onEditColumns, onPickFile}: Props) {
  const {t} = useTranslation();
  const failure = useMemo(() => findReadFailure(file), [file]);
  const canEditColumns = failure !== null && file.csvLayout !== null;
  const hasRowReasons = failure?.code === 'importing.errors.noReadableRows';
  const footer = (
    <ButtonRow>
      <AppButton
        variant={canEditColumns ? 'secondary' : 'primary'}
        title={t('importing.chooseAnother')}
        onPress={onPickFile}
      />
      {canEditColumns && (
        <AppButton
          title={t('importing.columns.change')}
          onPress={onEditColumns}
        />
      )}
    </ButtonRow>
  );
  const explanation = (
    <EmptyState
      icon={failure ? 'error-outline' : 'inbox'}
      tone={failure ? 'warning' : 'info'}
      title={t(failure ? 'importing.refusedTitle' : 'importing.noRows.title')}
      message={failure ? describeError(failure) : t('importing.noRows.message')}
    />
  );
  return hasRowReasons ? (
    <ScreenFrame footer={footer}>
      <CardList
        items={file.unreadRows}
        renderRow={unread => (
          <UnreadRowView unread={unread} format={file.format} />
        )}
        header={explanation}
      />
    </ScreenFrame>
  ) : (
    <Screen footer={footer}>{explanation}</Screen>
  );
}
