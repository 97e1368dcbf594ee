import {SwitchRow, type SwitchRowProps} from '../SwitchRow';
import {useFormField} from './useFormField';

export function SwitchField({
  name,
  ...rowProps
}: Omit<SwitchRowProps, 'value' | 'onChange'> & {name: string}) {
  const field = useFormField<boolean>(name);
  return (
    <SwitchRow {...rowProps} value={field.value} onChange={field.setValue} />
  );
}
