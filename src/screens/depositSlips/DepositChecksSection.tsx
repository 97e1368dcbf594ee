import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AmountField} from '../../components/form/AmountField';
import {TextField} from '../../components/form/TextField';
import {useFormField} from '../../components/form/useFormField';
import {IconButton} from '../../components/IconButton';
import {ListRow} from '../../components/ListRow';
import {Section} from '../../components/Section';
import {useLargeTextStyle} from '../../components/useLargeTextStyle';
import {MAX_DEPOSIT_ITEM_COUNT} from '../../domain/limits';
import {spacing} from '../../theme/tokens';
import {createCheckRow, type CheckRowValues} from './slipFormValues';

export function DepositChecksSection() {
  const {t} = useTranslation();
  const {value: rows, setValue: setRows} =
    useFormField<CheckRowValues[]>('items');
  const largeTextStyle = useLargeTextStyle();
  const [addedKey, setAddedKey] = useState<string>();

  function addRow() {
    const row = createCheckRow();
    setAddedKey(row.key);
    setRows([...rows, row]);
  }

  return (
    <Section title={t('depositSlips.form.checks')}>
      {rows.map((row, index) => {
        const position = index + 1;
        return (
          <View key={row.key} style={styles.row}>
            <View style={[styles.label, largeTextStyle]}>
              <TextField
                name={`items.${index}.label`}
                label={t('depositSlips.form.check', {position})}
                placeholder={t('depositSlips.form.checkPlaceholder')}
                autoCapitalize="words"
                autoFocus={row.key === addedKey}
              />
            </View>
            <View style={styles.amount}>
              <AmountField
                name={`items.${index}.amount`}
                label={t('depositSlips.form.amount')}
                aria-label={t('depositSlips.form.checkAmount', {position})}
              />
            </View>
            <View style={styles.remove}>
              <IconButton
                icon="close"
                color="secondaryText"
                label={t('depositSlips.form.removeCheck', {position})}
                onPress={() => setRows(rows.filter(other => other !== row))}
              />
            </View>
          </View>
        );
      })}
      {rows.length < MAX_DEPOSIT_ITEM_COUNT && (
        <ListRow
          icon="add"
          color="accent"
          title={t('depositSlips.form.addCheck')}
          trailing={null}
          onPress={addRow}
        />
      )}
    </Section>
  );
}

// The negative margins merge the paddings of adjacent fields.
const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap'},
  label: {flexGrow: 5, flexBasis: 0, marginRight: -spacing.lg},
  amount: {flexGrow: 4, flexBasis: 0, marginRight: -spacing.lg},
  remove: {paddingTop: spacing.sm},
});
