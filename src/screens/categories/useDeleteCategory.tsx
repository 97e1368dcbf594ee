import {useTranslation} from 'react-i18next';
import {CategoryIcon} from '../../components/CategoryIcon';
import {useDialogs} from '../../components/dialogs/useDialogs';
import {showToast} from '../../components/Toast';
import {useAction} from '../../components/useAction';
import {AppError} from '../../domain/AppError';
import type {Category} from '../../domain/records';
import {i18n} from '../../locales/i18n';
import {
  deleteCategory,
  getCategoryUsage,
  listCategories,
  type CategoryUsage,
} from '../../services/categories';
import type {ServiceContext} from '../../services/context';

/** Returns an empty string for a category that nothing uses. */
function describeUsage({
  transactionCount,
  favoriteCount,
}: CategoryUsage): string {
  const transactions = i18n.t('categories.delete.transactionCount', {
    count: transactionCount,
  });
  const favorites = i18n.t('categories.delete.favoriteCount', {
    count: favoriteCount,
  });
  if (favoriteCount === 0) {
    return transactionCount === 0 ? '' : transactions;
  }
  return transactionCount === 0
    ? favorites
    : i18n.t('categories.delete.usage', {transactions, favorites});
}

/** Asks where the splits of a category in use go, asks for confirmation, and deletes the category. */
export function useDeleteCategory(onDeleted: () => void) {
  const {t} = useTranslation();
  const dialogs = useDialogs();

  async function chooseReplacement(
    context: ServiceContext,
    category: Category,
    usage: string,
  ) {
    const others = (await listCategories(context)).filter(
      ({id}) => id !== category.id,
    );
    if (others.length === 0) {
      throw new AppError(
        'categories.errors.noReplacement',
        `Category ${category.id} is in use and is the only category`,
      );
    }
    const sameKindFirst = [
      ...others.filter(({kind}) => kind === category.kind),
      ...others.filter(({kind}) => kind !== category.kind),
    ];
    return dialogs.chooseValue(
      t('categories.delete.chooseReplacement', {usage}),
      sameKindFirst.map(other => ({
        value: other,
        title: other.name,
        leading: <CategoryIcon category={other} />,
      })),
    );
  }

  return useAction(async (context, category: Category) => {
    const {id, name} = category;
    const usage = describeUsage(await getCategoryUsage(context, id));
    const replacement =
      usage === '' ? null : await chooseReplacement(context, category, usage);
    if (replacement === undefined) {
      return;
    }
    const isConfirmed = await dialogs.confirmAction({
      title: t('categories.delete.title', {name}),
      message: replacement
        ? t('categories.delete.reassignMessage', {
            usage,
            replacement: replacement.name,
          })
        : t('categories.delete.unusedMessage'),
      confirmLabel: t(
        replacement ? 'categories.delete.reassign' : 'common.delete',
      ),
      isDestructive: true,
    });
    if (isConfirmed) {
      await deleteCategory(context, id, replacement?.id ?? null);
      showToast(t('categories.delete.done', {name}));
      onDeleted();
    }
  });
}
