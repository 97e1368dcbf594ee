import {
  SegmentedControl,
  type SegmentedControlProps,
} from '../SegmentedControl';
import {useFormField} from './useFormField';

export function SegmentedField<Value>({
  name,
  ...controlProps
}: Omit<SegmentedControlProps<Value>, 'value' | 'onChange'> & {name: string}) {
  const field = useFormField<Value>(name);
  return (
    <SegmentedControl
      {...controlProps}
      value={field.value}
      onChange={field.setValue}
    />
  );
}
