import {useTranslation} from 'react-i18next';
import {useDialogs} from '../../components/dialogs/useDialogs';
import {ListRow} from '../../components/ListRow';
import {Section} from '../../components/Section';
import {showToast} from '../../components/Toast';
import {useAction} from '../../components/useAction';
import {useAppNavigation} from '../../navigation/routes';
import {
  disconnectDevice,
  eraseServerData,
  replacePairingCode,
} from '../../services/sync/pairing';

const ACTIONS = [
  {name: 'replace', icon: 'autorenew', callService: replacePairingCode},
  {name: 'disconnect', icon: 'link-off', callService: disconnectDevice},
  {name: 'erase', icon: 'delete-forever', callService: eraseServerData},
] as const;

/** With a refused code, only disconnecting is possible. */
export function PairingActions({isCodeRefused}: {isCodeRefused: boolean}) {
  const {t} = useTranslation();
  const dialogs = useDialogs();
  const navigation = useAppNavigation();

  const [confirmAndRun, isRunning] = useAction(
    async (context, {name, callService}: (typeof ACTIONS)[number]) => {
      const isConfirmed = await dialogs.confirmAction({
        title: t(`sync.actions.${name}.question`),
        message: t(`sync.actions.${name}.message`),
        confirmLabel: t(`sync.actions.${name}.confirm`),
        isDestructive: true,
      });
      if (!isConfirmed) {
        return;
      }
      await callService(context);
      showToast(t(`sync.actions.${name}.done`));
      if (name !== 'replace' && navigation.isFocused()) {
        navigation.goBack();
      }
    },
  );

  return (
    <Section>
      {ACTIONS.filter(({name}) => !isCodeRefused || name === 'disconnect').map(
        action => (
          <ListRow
            key={action.name}
            icon={action.icon}
            title={t(`sync.actions.${action.name}.title`)}
            subtitle={t(`sync.actions.${action.name}.hint`)}
            color={action.name === 'erase' ? 'moneyOut' : undefined}
            trailing={null}
            disabled={isRunning}
            onPress={() => confirmAndRun(action)}
          />
        ),
      )}
    </Section>
  );
}
