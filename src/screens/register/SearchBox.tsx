import {makeStyles} from '@rneui/themed';
import {useTranslation} from 'react-i18next';
import {TextInput, View} from 'react-native';
import {Icon} from '../../components/Icon';
import {IconButton} from '../../components/IconButton';
import {useColors} from '../../theme/theme';
import {fontSize, radius, sizes, spacing} from '../../theme/tokens';

export function SearchBox({
  text,
  onChange,
}: {
  text: string;
  onChange(text: string): void;
}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  return (
    <View style={styles.box}>
      <Icon name="search" size="md" color="secondaryText" />
      <TextInput
        aria-label={t('register.search')}
        placeholder={t('register.searchPlaceholder')}
        placeholderTextColor={colors.secondaryText}
        value={text}
        onChangeText={onChange}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        style={styles.input}
      />
      {text !== '' && (
        <IconButton
          icon="close"
          color="secondaryText"
          label={t('register.clearSearch')}
          onPress={() => onChange('')}
        />
      )}
    </View>
  );
}

const useStyles = makeStyles(({colors}) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.md,
    borderRadius: radius.card,
    backgroundColor: colors.card,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    padding: 0,
    fontSize: fontSize.body,
    color: colors.text,
  },
}));
