import {useTranslation} from 'react-i18next';
import {Chip, ChipRow} from '../../components/Chip';
import {UNCATEGORIZED_ID} from '../../domain/categories';
import {useCategoriesQuery} from '../../store/ledgerApi';

interface Props {
  /** `undefined` selects every category. */
  categoryId: string | undefined;
  onChange(categoryId: string | undefined): void;
}

export function CategoryChips({categoryId, onChange}: Props) {
  const {t} = useTranslation();
  const {data: categories = []} = useCategoriesQuery();
  return (
    <ChipRow>
      <Chip
        label={t('register.allCategories')}
        isSelected={categoryId === undefined}
        onPress={() => onChange(undefined)}
      />
      {[
        ...categories,
        {id: UNCATEGORIZED_ID, name: t('common.uncategorized')},
      ].map(({id, name}) => (
        <Chip
          key={id}
          label={name}
          isSelected={id === categoryId}
          onPress={() => onChange(id === categoryId ? undefined : id)}
        />
      ))}
    </ChipRow>
  );
}
