import {buildCategorySlices} from '../../src/screens/reports/categorySlices';

test('gives distinct colors to categories that share one', () => {
  const ids = Array.from({length: 15}, (_, index) => `category-${index}`);

  const slices = buildCategorySlices(
    ids.map(categoryId => ({categoryId, amount: 1})),
    ids.map(id => ({id, color: '#607d8b'})),
    '#888888',
  );

  expect(new Set(slices.map(slice => slice.color)).size).toBe(15);
});
