import {makeStyles} from '@rneui/themed';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppButton} from '../../components/AppButton';
import {AppText} from '../../components/AppText';
import {ButtonRow} from '../../components/ButtonRow';
import {Card} from '../../components/Card';
import {showToast} from '../../components/Toast';
import {useAction} from '../../components/useAction';
import {formatPairingCode} from '../../domain/sync/pairingCode';
import type {PairingCredential} from '../../services/server/credential';
import {
  printPairingCode,
  savePairingCode,
} from '../../services/sync/pairingCodeCopies';
import {radius, spacing} from '../../theme/tokens';

// Three groups with their hyphens fit the narrowest phone.
const FIRST_LINE_LENGTH = 15;

export function PairingCodeCard({credential}: {credential: PairingCredential}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const code = formatPairingCode(credential.code);

  const [copyCode] = useAction(async ({adapters}) => {
    adapters.clipboard.setText(code);
    showToast(t('sync.code.copied'));
  });
  const [saveCode, isSaving] = useAction(async context => {
    if ((await savePairingCode(context, credential)) === 'saved') {
      showToast(t('sync.code.saved'));
    }
  });
  const [printCode, isPrinting] = useAction(async context => {
    if ((await printPairingCode(context, credential)) === 'failed') {
      showToast(t('sync.code.printFailed'), 'danger');
    }
  });

  return (
    <Card>
      <View style={styles.codeBox}>
        <AppText
          variant="title"
          color="accent"
          align="center"
          selectable
          aria-label={[...code].join(' ')}
          style={styles.code}>
          {`${code.slice(0, FIRST_LINE_LENGTH)}\n${code.slice(FIRST_LINE_LENGTH)}`}
        </AppText>
        <AppText variant="caption" color="secondaryText" align="center">
          {credential.serverUrl}
        </AppText>
      </View>
      <ButtonRow>
        <AppButton
          variant="secondary"
          title={t('sync.code.copy')}
          onPress={copyCode}
        />
        <AppButton
          variant="secondary"
          title={t('common.save')}
          isLoading={isSaving}
          onPress={saveCode}
        />
        <AppButton
          variant="secondary"
          title={t('common.print')}
          isLoading={isPrinting}
          onPress={printCode}
        />
      </ButtonRow>
      <AppText variant="label" color="secondaryText">
        {t('sync.code.instructions')}
      </AppText>
    </Card>
  );
}

const useStyles = makeStyles(({colors}) => ({
  code: {letterSpacing: 1},
  codeBox: {
    gap: spacing.xs,
    paddingVertical: spacing.xl,
    paddingHorizontal: spacing.sm,
    borderRadius: radius.card,
    backgroundColor: colors.inset,
  },
}));
