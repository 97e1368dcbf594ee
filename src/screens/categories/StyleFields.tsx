import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Card} from '../../components/Card';
import {useFormField} from '../../components/form/useFormField';
import {Icon} from '../../components/Icon';
import {Touchable} from '../../components/Touchable';
import {
  CATEGORY_COLORS,
  CATEGORY_ICONS,
  type CategoryColorName,
} from '../../domain/categoryStyles';
import {radius, sizes, spacing} from '../../theme/tokens';

const COLOR_NAMES = Object.keys(CATEGORY_COLORS) as CategoryColorName[];

interface GridProps {
  name: string;
  title: string;
  columnCount: number;
  options: {value: string; label: string; fill?: string; content: ReactNode}[];
}

function OptionGrid({name, title, columnCount, options}: GridProps) {
  const field = useFormField<string>(name);
  return (
    <Card title={title}>
      <View role="radiogroup" aria-label={title} style={styles.grid}>
        {options.map(({value, label, fill, content}) => (
          <Touchable
            key={value}
            role="radio"
            aria-label={label}
            aria-checked={value === field.value}
            onPress={() => field.setValue(value)}
            style={[
              styles.cell,
              {width: `${Math.floor(10_000 / columnCount) / 100}%`},
            ]}>
            <View style={[styles.circle, {backgroundColor: fill}]}>
              {content}
            </View>
          </Touchable>
        ))}
      </View>
    </Card>
  );
}

export function ColorField({color}: {color: string}) {
  const {t} = useTranslation();
  const options = COLOR_NAMES.map(colorName => {
    const value = CATEGORY_COLORS[colorName];
    return {
      value,
      label: t(`categories.colors.${colorName}`),
      fill: value,
      content: value === color && <Icon name="check" color="onPrimary" />,
    };
  });
  return (
    <OptionGrid
      name="color"
      title={t('categories.color')}
      columnCount={5}
      options={options}
    />
  );
}

export function IconField({icon, color}: {icon: string; color: string}) {
  const {t} = useTranslation();
  const options = CATEGORY_ICONS.map(value => ({
    value,
    label: value.replace(/-/g, ' '),
    fill: value === icon ? color : undefined,
    content: (
      <Icon
        name={value}
        color={value === icon ? 'onPrimary' : 'secondaryText'}
      />
    ),
  }));
  return (
    <OptionGrid
      name="icon"
      title={t('categories.icon')}
      columnCount={6}
      options={options}
    />
  );
}

const styles = StyleSheet.create({
  grid: {flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -spacing.sm},
  cell: {height: sizes.button, alignItems: 'center', justifyContent: 'center'},
  circle: {
    width: sizes.iconBadge,
    height: sizes.iconBadge,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
