import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useDialogs} from '../../components/dialogs/useDialogs';
import {IconButton} from '../../components/IconButton';
import type {Account} from '../../domain/records';
import {useAppNavigation} from '../../navigation/routes';
import type {ColorName} from '../../theme/palette';

export type RegisterView = 'list' | 'calendar';

interface Props {
  account: Account;
  view: RegisterView;
  onChangeView(view: RegisterView): void;
  color: ColorName;
}

/** The register's view switch, favorites button and menu. */
export function RegisterButtons({
  account: {id: accountId, name},
  view,
  onChangeView,
  color,
}: Props) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const dialogs = useDialogs();

  function showAccountMenu() {
    dialogs.showMenu(name, [
      {
        icon: 'fact-check',
        title: t('register.menu.reconcile'),
        onPress: () => navigation.navigate('Reconcile', {accountId}),
      },
      {
        icon: 'file-download',
        title: t('register.menu.importFile'),
        onPress: () => navigation.navigate('ImportFile', {accountId}),
      },
      {
        icon: 'table-view',
        title: t('register.menu.exportCsv'),
        onPress: () => navigation.navigate('CsvExport', {accountId}),
      },
      {
        icon: 'edit',
        title: t('register.menu.editAccount'),
        onPress: () => navigation.navigate('AccountEdit', {accountId}),
      },
    ]);
  }

  return (
    <View style={styles.row}>
      {view === 'list' ? (
        <IconButton
          icon="calendar-month"
          color={color}
          label={t('register.showCalendar')}
          onPress={() => onChangeView('calendar')}
        />
      ) : (
        <IconButton
          icon="view-list"
          color={color}
          label={t('register.showList')}
          onPress={() => onChangeView('list')}
        />
      )}
      <IconButton
        icon="star-outline"
        color={color}
        label={t('register.favorites')}
        onPress={() => navigation.navigate('Favorites', {accountId})}
      />
      <IconButton
        icon="more-vert"
        color={color}
        label={t('common.more')}
        onPress={showAccountMenu}
      />
    </View>
  );
}

const styles = StyleSheet.create({row: {flexDirection: 'row'}});
