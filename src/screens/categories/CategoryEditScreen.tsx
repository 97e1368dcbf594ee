import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppButton} from '../../components/AppButton';
import {Columns} from '../../components/Columns';
import {FormScreen} from '../../components/form/FormScreen';
import {SegmentedField} from '../../components/form/SegmentedField';
import {TextField} from '../../components/form/TextField';
import {useAppForm} from '../../components/form/useAppForm';
import {IconBadge, type IconName} from '../../components/Icon';
import {IconButton} from '../../components/IconButton';
import {Section} from '../../components/Section';
import {useScreenHeader} from '../../components/useScreenHeader';
import {FALLBACK_CATEGORY_ICON} from '../../domain/categories';
import {selectUnusedColor} from '../../domain/categoryStyles';
import {CATEGORY_KINDS, type Category} from '../../domain/records';
import {categoryFieldsSchema} from '../../domain/schemas/categorySchema';
import {
  findValidationIssues,
  type ValidationIssue,
} from '../../domain/validation';
import {useRouteParams} from '../../navigation/routes';
import {
  findDuplicateCategory,
  saveCategory,
  type CategoryInput,
} from '../../services/categories';
import {useCategoriesQuery} from '../../store/ledgerApi';
import {ColorField, IconField} from './StyleFields';
import {useDeleteCategory} from './useDeleteCategory';

function findCategoryIssues(
  values: CategoryInput,
  categories: readonly Category[],
): ValidationIssue[] {
  const duplicate = findDuplicateCategory(categories, values);
  return duplicate
    ? [
        {
          path: 'name',
          code: 'categories.validation.duplicateName',
          parameters: {name: duplicate.name},
        },
      ]
    : findValidationIssues(categoryFieldsSchema, values);
}

export function CategoryEditScreen() {
  const {t} = useTranslation();
  const {category} = useRouteParams<'CategoryEdit'>();
  const {data: categories = []} = useCategoriesQuery();
  const form = useAppForm<CategoryInput>({
    initialValues: category ?? {
      name: '',
      kind: 'expense',
      icon: FALLBACK_CATEGORY_ICON,
      color: selectUnusedColor(categories.map(({color}) => color)),
    },
    findIssues: values => findCategoryIssues(values, categories),
  });
  const {icon, color} = form.values;
  const [requestDeletion, isDeleting] = useDeleteCategory(() =>
    form.leaveForm(),
  );
  useScreenHeader({
    title: t(category ? 'categories.editTitle' : 'categories.newTitle'),
    buttons: category && (
      <IconButton
        icon="delete-outline"
        color="onPrimary"
        label={t('categories.delete.action')}
        disabled={isDeleting}
        onPress={() => requestDeletion(category)}
      />
    ),
  });

  const submitForm = () =>
    form.submitWith(async (context, values) => {
      await saveCategory(context, values);
      form.leaveForm();
    });

  return (
    <FormScreen
      form={form}
      isWide
      footer={
        <AppButton
          title={t('common.save')}
          isLoading={form.isSubmitting || isDeleting}
          onPress={submitForm}
        />
      }>
      <Columns
        left={
          <>
            <View style={styles.preview}>
              <IconBadge name={icon as IconName} customColor={color} isLarge />
            </View>
            <SegmentedField
              name="kind"
              label={t('categories.kind')}
              options={CATEGORY_KINDS.map(value => ({
                value,
                label: t(`categories.kinds.${value}`),
              }))}
            />
            <Section>
              <TextField
                name="name"
                icon="edit"
                label={t('categories.name')}
                autoCapitalize="words"
                returnKeyType="done"
                autoFocus={!category}
              />
            </Section>
            <ColorField color={color} />
          </>
        }
        right={<IconField icon={icon} color={color} />}
      />
    </FormScreen>
  );
}

const styles = StyleSheet.create({preview: {alignItems: 'center'}});
