import {useTranslation} from 'react-i18next';
import {AppButton} from '../../components/AppButton';
import {EmptyState} from '../../components/EmptyState';
import {IconBadge} from '../../components/Icon';
import {ListRow} from '../../components/ListRow';
import {ScreenFrame} from '../../components/ScreenFrame';
import type {Account} from '../../domain/records';
import type {FileAccount, ImportFile} from '../../importing/fileModel';
import {CardList} from './CardList';
import {describeFileRows, getFileAccountName} from './importTexts';

interface Props {
  file: ImportFile;
  account: Account;
  onChoose(fileAccount: FileAccount): void;
  onEditColumns(): void;
}

export function AccountChoiceStep({
  file,
  account,
  onChoose,
  onEditColumns,
}: Props) {
  const {t} = useTranslation();
  return (
    <ScreenFrame
      footer={
        file.csvLayout && (
          <AppButton
            variant="secondary"
            title={t('importing.columns.change')}
            onPress={onEditColumns}
          />
        )
      }>
      <CardList
        items={file.accounts}
        header={
          <EmptyState
            icon="account-balance"
            title={t('importing.accounts.title')}
            message={t('importing.accounts.message', {
              accountCount: file.accounts.length,
              account: account.name,
            })}
          />
        }
        renderRow={fileAccount => (
          <ListRow
            leading={<IconBadge name="account-balance-wallet" />}
            title={getFileAccountName(fileAccount)}
            subtitle={describeFileRows(fileAccount)}
            onPress={() => onChoose(fileAccount)}
          />
        )}
      />
    </ScreenFrame>
  );
}
