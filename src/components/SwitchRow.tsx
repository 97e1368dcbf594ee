import {Switch} from '@rneui/themed';
import {useColors} from '../theme/theme';
import {ListRow, type ListRowProps} from './ListRow';

export interface SwitchRowProps extends Pick<
  ListRowProps,
  'title' | 'subtitle' | 'icon' | 'disabled'
> {
  value: boolean;
  onChange(value: boolean): void;
}

export function SwitchRow({
  value,
  onChange,
  disabled,
  ...rowProps
}: SwitchRowProps) {
  const colors = useColors();
  return (
    <ListRow
      {...rowProps}
      trailing={
        <Switch
          accessibilityLabel={rowProps.title}
          color={colors.primary}
          thumbColor={colors.paper}
          value={value}
          onValueChange={onChange}
          disabled={disabled}
        />
      }
    />
  );
}
