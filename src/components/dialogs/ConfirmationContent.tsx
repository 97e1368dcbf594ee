import {useTranslation} from 'react-i18next';
import {AppButton} from '../AppButton';
import {AppText} from '../AppText';
import {ButtonRow} from '../ButtonRow';

export interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

interface Props extends Confirmation {
  onAnswer(isConfirmed: boolean): void;
}

export function ConfirmationContent({
  message,
  confirmLabel,
  cancelLabel,
  isDestructive,
  onAnswer,
}: Props) {
  const {t} = useTranslation();
  return (
    <>
      <AppText color="secondaryText">{message}</AppText>
      <ButtonRow>
        <AppButton
          variant="secondary"
          title={cancelLabel ?? t('common.cancel')}
          onPress={() => onAnswer(false)}
        />
        <AppButton
          variant={isDestructive ? 'danger' : 'primary'}
          title={confirmLabel}
          onPress={() => onAnswer(true)}
        />
      </ButtonRow>
    </>
  );
}
