import type {Category} from '../domain/records';
import {IconBadge, type IconName} from './Icon';

/** Shows the uncategorized icon when `category` is undefined. */
export function CategoryIcon({
  category,
}: {
  category: Pick<Category, 'icon' | 'color'> | undefined;
}) {
  if (!category) {
    return <IconBadge name="label-off" color="secondaryText" />;
  }
  return (
    <IconBadge name={category.icon as IconName} customColor={category.color} />
  );
}
