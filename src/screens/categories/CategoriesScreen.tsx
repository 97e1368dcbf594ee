import {useTranslation} from 'react-i18next';
import {CategoryIcon} from '../../components/CategoryIcon';
import {Columns} from '../../components/Columns';
import {EmptyState} from '../../components/EmptyState';
import {IconButton} from '../../components/IconButton';
import {ListRow} from '../../components/ListRow';
import {QueryView} from '../../components/QueryView';
import {Screen} from '../../components/Screen';
import {Section} from '../../components/Section';
import {useScreenHeader} from '../../components/useScreenHeader';
import type {Category, CategoryKind} from '../../domain/records';
import {useAppNavigation} from '../../navigation/routes';
import {useCategoriesQuery} from '../../store/ledgerApi';

function CategoryGroup({
  kind,
  categories,
}: {
  kind: CategoryKind;
  categories: readonly Category[];
}) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const members = categories.filter(category => category.kind === kind);
  return members.length === 0 ? null : (
    <Section title={t(`categories.groups.${kind}`)}>
      {members.map(category => (
        <ListRow
          key={category.id}
          leading={<CategoryIcon category={category} />}
          title={category.name}
          onPress={() => navigation.navigate('CategoryEdit', {category})}
        />
      ))}
    </Section>
  );
}

export function CategoriesScreen() {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const query = useCategoriesQuery();
  const addAction = {
    label: t('categories.add'),
    onPress: () => navigation.navigate('CategoryEdit', {}),
  };
  useScreenHeader({
    buttons: <IconButton icon="add" color="onPrimary" {...addAction} />,
  });
  return (
    <Screen isWide>
      <QueryView query={query}>
        {categories =>
          categories.length === 0 ? (
            <EmptyState
              icon="category"
              title={t('categories.empty.title')}
              message={t('categories.empty.message')}
              action={addAction}
            />
          ) : (
            <Columns
              left={<CategoryGroup kind="expense" categories={categories} />}
              right={<CategoryGroup kind="income" categories={categories} />}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}
