import {useFormikContext} from 'formik';
import {useTranslation} from 'react-i18next';
import {UNCATEGORIZED_ID} from '../../domain/categories';
import {useCategoryLookup} from '../../store/useCategoryLookup';
import {CategoryIcon} from '../CategoryIcon';
import {useDialogs} from '../dialogs/useDialogs';
import {SelectField} from '../form/SelectField';
import type {IconName} from '../Icon';
import type {PaymentValues} from './paymentValues';

interface Props {
  name: string;
  label: string;
  /** A line of a split transaction must have a category, and has no room for an icon. */
  isSplitLine?: boolean;
}

export function CategoryField({name, label, isSplitLine = false}: Props) {
  const {t} = useTranslation();
  const dialogs = useDialogs();
  const categories = useCategoryLookup();
  const {values} = useFormikContext<PaymentValues>();

  function pickCategory(selectedId: string) {
    // The kind that fits the transaction comes first; a refund can still take an expense category.
    const firstKind = values.kind === 'deposit' ? 'income' : 'expense';
    const choices = [...categories.values()]
      .sort(
        (left, right) =>
          Number(right.kind === firstKind) - Number(left.kind === firstKind),
      )
      .map(category => ({
        value: category.id,
        title: category.name,
        subtitle:
          category.kind === firstKind
            ? undefined
            : t(`transactions.categoryKinds.${category.kind}`),
        leading: <CategoryIcon category={category} />,
      }));
    const noCategory = {
      value: UNCATEGORIZED_ID,
      title: t('common.uncategorized'),
      leading: <CategoryIcon category={undefined} />,
    };
    return dialogs.chooseValue(
      t('transactions.category'),
      isSplitLine ? choices : [...choices, noCategory],
      selectedId,
    );
  }

  const icon = (categories.get(values.splits[0]?.categoryId ?? '')?.icon ??
    'label-outline') as IconName;
  return (
    <SelectField<string>
      name={name}
      label={label}
      icon={isSplitLine ? undefined : icon}
      formatValue={id =>
        categories.get(id)?.name ??
        t(
          isSplitLine && id === UNCATEGORIZED_ID
            ? 'transactions.splits.choose'
            : 'common.uncategorized',
        )
      }
      pickValue={pickCategory}
    />
  );
}
