import {useTranslation} from 'react-i18next';
import {useDialogs} from '../../components/dialogs/useDialogs';
import {ListRow} from '../../components/ListRow';
import {useAction} from '../../components/useAction';
import {
  THEME_PREFERENCES,
  themePreferenceSetting,
} from '../../services/themePreference';
import {useThemePreferenceQuery} from '../../store/settingsApi';

const ICONS = {
  system: 'brightness-auto',
  light: 'light-mode',
  dark: 'dark-mode',
} as const;

export function ThemeSettingRow() {
  const {t} = useTranslation();
  const dialogs = useDialogs();
  const {data: preference = 'system'} = useThemePreferenceQuery();
  const [changeTheme] = useAction(async context => {
    const choices = THEME_PREFERENCES.map(value => ({
      value,
      icon: ICONS[value],
      title: t(`settings.themes.${value}`),
    }));
    const choice = await dialogs.chooseValue(
      t('settings.theme'),
      choices,
      preference,
    );
    if (choice) {
      await themePreferenceSetting.write(context, choice);
    }
  });
  return (
    <ListRow
      icon="palette"
      title={t('settings.theme')}
      value={t(`settings.themes.${preference}`)}
      onPress={changeTheme}
    />
  );
}
