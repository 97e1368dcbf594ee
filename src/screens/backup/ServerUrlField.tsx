import {useTranslation} from 'react-i18next';
import {TextField, type TextFieldProps} from '../../components/form/TextField';

export function ServerUrlField(props: Partial<TextFieldProps>) {
  const {t} = useTranslation();
  return (
    <TextField
      name="serverUrl"
      icon="dns"
      label={t('server.address')}
      placeholder={t('server.placeholder')}
      keyboardType="url"
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="done"
      {...props}
    />
  );
}
