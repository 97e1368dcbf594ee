import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AmountText} from '../../components/AmountText';
import {AppButton} from '../../components/AppButton';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {Notice} from '../../components/Notice';
import {SegmentedControl} from '../../components/SegmentedControl';
import {formatCurrency} from '../../domain/money';
import {
  CATEGORY_KINDS,
  type Category,
  type CategoryKind,
} from '../../domain/records';
import type {Report} from '../../domain/reports';
import {useColors} from '../../theme/theme';
import {CategoryShareRow} from './CategoryShareRow';
import {buildCategorySlices} from './categorySlices';
import {DonutChart} from './DonutChart';

const COLLAPSED_ROW_COUNT = 8;
/** The longest total that fits the donut's center in the title size. */
const MAX_LARGE_TOTAL_LENGTH = 13;

interface Props {
  report: Report;
  categories: readonly Category[];
  onSelect(categoryId: string, direction: CategoryKind): void;
}

export function CategoryCard({report, categories, onSelect}: Props) {
  const {t} = useTranslation();
  const colors = useColors();
  const [chosenDirection, setDirection] = useState<CategoryKind>();
  const [isExpanded, setIsExpanded] = useState(false);
  const direction =
    chosenDirection ?? (report.total.expense > 0 ? 'expense' : 'income');
  const total = report.total[direction];
  const slices = buildCategorySlices(
    report.shares[direction],
    categories,
    colors.outline,
  );
  const visibleSlices = isExpanded
    ? slices
    : slices.slice(0, COLLAPSED_ROW_COUNT);
  return (
    <Card title={t('reports.byCategory')}>
      <SegmentedControl
        label={t('reports.direction')}
        options={CATEGORY_KINDS.map(value => ({
          value,
          label: t(`reports.${value}`),
        }))}
        value={direction}
        onChange={setDirection}
      />
      {slices.length === 0 ? (
        <Notice tone="neutral" message={t(`reports.noShares.${direction}`)} />
      ) : (
        <View>
          <DonutChart
            slices={slices}
            onSelect={categoryId => onSelect(categoryId, direction)}>
            <AppText variant="label" color="secondaryText" align="center">
              {t('reports.total')}
            </AppText>
            <AmountText
              amount={total}
              variant={
                formatCurrency(total).length > MAX_LARGE_TOTAL_LENGTH
                  ? 'label'
                  : 'title'
              }
              weight="bold"
              align="center"
            />
          </DonutChart>
          {visibleSlices.map(slice => (
            <CategoryShareRow
              key={slice.categoryId}
              slice={slice}
              onPress={() => onSelect(slice.categoryId, direction)}
            />
          ))}
          {slices.length > COLLAPSED_ROW_COUNT && (
            <AppButton
              variant="text"
              title={
                isExpanded
                  ? t('reports.showFewer')
                  : t('reports.showAll', {count: slices.length})
              }
              onPress={() => setIsExpanded(!isExpanded)}
            />
          )}
        </View>
      )}
    </Card>
  );
}
