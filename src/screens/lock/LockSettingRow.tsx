import {useTranslation} from 'react-i18next';
import {SwitchRow} from '../../components/SwitchRow';
import {useAction} from '../../components/useAction';
import {setLockEnabled} from '../../services/lock';
import {
  useAuthenticationMethodQuery,
  useIsLockEnabledQuery,
} from '../../store/lockApi';

export function LockSettingRow() {
  const {t} = useTranslation();
  // An unreadable setting locks the app, so it shows as on.
  const {data: isEnabled = true} = useIsLockEnabledQuery();
  const {data: method} = useAuthenticationMethodQuery();
  const [changeLock, isChanging] = useAction(setLockEnabled);
  return (
    <SwitchRow
      icon="lock"
      title={t('lock.setting.label')}
      subtitle={method && t(`lock.setting.methods.${method}`)}
      value={isEnabled}
      onChange={changeLock}
      disabled={isChanging}
    />
  );
}
