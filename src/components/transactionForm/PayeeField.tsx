import {useFormikContext} from 'formik';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {UNCATEGORIZED_ID} from '../../domain/categories';
import {getPayeeDefaults} from '../../services/payees';
import {usePayeeSuggestionsQuery} from '../../store/formApi';
import {spacing} from '../../theme/tokens';
import {Chip, ChipRow} from '../Chip';
import {TextField} from '../form/TextField';
import {IconButton} from '../IconButton';
import {Notice} from '../Notice';
import {useAction} from '../useAction';
import {EMPTY_SPLIT, type PaymentValues} from './paymentValues';

/** The field `payee`, with the contacts picker and suggestions from earlier transactions. */
export function PayeeField() {
  const {t} = useTranslation();
  const {values, setValues} = useFormikContext<PaymentValues>();
  const [isContactsDenied, setIsContactsDenied] = useState(false);
  // Suggestions show only while the text differs from the payee that was loaded or picked.
  const [settledPayee, setSettledPayee] = useState(values.payee);
  const isTyping = values.payee !== settledPayee;
  const {data: suggestions = []} = usePayeeSuggestionsQuery(values.payee, {
    skip: !isTyping,
  });

  // Picking a payee always replaces the address, so that a check never carries the previous payee's.
  const [fillPayee] = useAction(
    async (context, payee: string, contactAddress: string[] = []) => {
      const defaults = await getPayeeDefaults(context, payee);
      const address =
        contactAddress.length > 0 ? contactAddress : defaults.payeeAddress;
      setSettledPayee(payee);
      setValues(current => {
        const hasCategory =
          current.splits.length > 1 ||
          current.splits[0]?.categoryId !== UNCATEGORIZED_ID;
        return {
          ...current,
          payee,
          payeeAddress: address.join('\n'),
          splits: hasCategory
            ? current.splits
            : [{...EMPTY_SPLIT, categoryId: defaults.categoryId}],
        };
      });
    },
  );

  const [pickContact] = useAction(async context => {
    const result = await context.adapters.contacts.pickContact();
    setIsContactsDenied(result.status === 'denied');
    if (result.status === 'selected') {
      await fillPayee(result.name, result.addressLines);
    }
  });

  return (
    <View>
      <TextField
        name="payee"
        label={t(`transactions.payees.${values.kind}`)}
        icon="person-outline"
        autoCapitalize="words"
        autoCorrect={false}
        trailing={
          <IconButton
            icon="contacts"
            label={t('transactions.pickContact')}
            onPress={pickContact}
          />
        }
      />
      {isTyping && suggestions.length > 0 && (
        <View style={styles.extra}>
          <ChipRow>
            {suggestions.map(payee => (
              <Chip
                key={payee}
                label={payee}
                icon="history"
                onPress={() => fillPayee(payee)}
              />
            ))}
          </ChipRow>
        </View>
      )}
      {isContactsDenied && (
        <View style={styles.extra}>
          <Notice tone="warning" message={t('transactions.contactsDenied')} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  extra: {paddingHorizontal: spacing.lg, paddingBottom: spacing.sm},
});
