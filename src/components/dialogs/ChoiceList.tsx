import {StyleSheet, View} from 'react-native';
import {spacing} from '../../theme/tokens';
import {Icon} from '../Icon';
import {ListRow, type ListRowProps} from '../ListRow';

export interface Choice<Value> extends Pick<
  ListRowProps,
  'title' | 'subtitle' | 'icon' | 'leading' | 'color'
> {
  value: Value;
}

interface Props<Value> {
  choices: readonly Choice<Value>[];
  selectedValue?: Value;
  onChoose(value: Value): void;
}

export function ChoiceList<Value>({
  choices,
  selectedValue,
  onChoose,
}: Props<Value>) {
  return (
    <View style={styles.list}>
      {choices.map(({value, ...rowProps}, index) => (
        <ListRow
          key={index}
          {...rowProps}
          trailing={value === selectedValue ? <Icon name="check" /> : null}
          onPress={() => onChoose(value)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({list: {marginHorizontal: -spacing.lg}});
