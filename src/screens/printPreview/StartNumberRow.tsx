import {makeStyles} from '@rneui/themed';
import {useTranslation} from 'react-i18next';
import {TextInput} from 'react-native';
import {FieldRow} from '../../components/form/FieldRow';
import {fontSize, sizes} from '../../theme/tokens';

interface Props {
  text: string;
  onChangeText(text: string): void;
  error?: string;
}

export function StartNumberRow({text, onChangeText, error}: Props) {
  const {t} = useTranslation();
  const styles = useStyles();
  const label = t('printing.paper.startNumber');
  return (
    <FieldRow
      icon="tag"
      label={label}
      hint={t('printing.paper.startNumberHint')}
      error={error}>
      <TextInput
        aria-label={label}
        inputMode="numeric"
        returnKeyType="done"
        selectTextOnFocus
        value={text}
        onChangeText={onChangeText}
        style={styles.input}
      />
    </FieldRow>
  );
}

const useStyles = makeStyles(({colors}) => ({
  input: {
    minHeight: sizes.touchTarget,
    padding: 0,
    fontSize: fontSize.heading,
    color: colors.text,
  },
}));
