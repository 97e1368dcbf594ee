import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {SegmentedField} from '../../components/form/SegmentedField';
import {TextField} from '../../components/form/TextField';
import {Section} from '../../components/Section';
import {
  MARK_EDGES,
  MARK_NAMES,
  NOMINAL_POSITIONS,
} from '../../printing/alignment/alignmentMarks';
import {
  formatLength,
  LENGTH_UNITS,
  type LengthUnit,
} from '../../printing/alignment/lengths';
import {spacing} from '../../theme/tokens';

export function MeasurementSection({unit}: {unit: LengthUnit}) {
  const {t} = useTranslation();
  return (
    <Section
      title={t('alignment.measure.title')}
      footer={t('alignment.measure.hint')}>
      <View style={styles.unit}>
        <SegmentedField
          name="unit"
          label={t('alignment.measure.unit')}
          options={LENGTH_UNITS.map(value => ({
            value,
            label: t(`alignment.measure.units.${value}`),
          }))}
        />
      </View>
      {MARK_NAMES.map(mark => (
        <TextField
          key={mark}
          name={mark}
          icon={MARK_EDGES[mark] === 'left' ? 'east' : 'south'}
          label={t(`alignment.measure.field.${MARK_EDGES[mark]}`, {mark})}
          placeholder={t(`alignment.measure.expected.${unit}`, {
            expected: formatLength(NOMINAL_POSITIONS[mark], unit),
          })}
          // A fraction needs the space and the slash, which the decimal keypad lacks.
          keyboardType={
            unit === 'inches' ? 'numbers-and-punctuation' : 'decimal-pad'
          }
          autoCorrect={false}
        />
      ))}
    </Section>
  );
}

const styles = StyleSheet.create({unit: {padding: spacing.md}});
