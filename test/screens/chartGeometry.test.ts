import {
  findArcAt,
  getAxisTicks,
  layOutArcs,
} from '../../src/screens/reports/chartGeometry';

test.each([
  [0, [0, 100]],
  [1, [0, 100]],
  [400_000, [0, 100_000, 200_000, 300_000, 400_000]],
  [400_001, [0, 200_000, 400_000, 600_000]],
  [1_234_567, [0, 500_000, 1_000_000, 1_500_000]],
  [99_999_999_999, [0, 50_000_000_000, 100_000_000_000]],
])('covers %d cents with round ticks', (maxAmount, expectedTicks) => {
  expect(getAxisTicks(maxAmount)).toEqual(expectedTicks);
});

test.each([
  ['right', 205, 110, 'large'],
  ['bottom', 110, 205, 'large'],
  ['upper left', 43, 43, 'small'],
  ['center', 110, 110, undefined],
  ['corner', 0, 0, undefined],
])('finds the slice at the %s of the donut', (_, x, y, expectedName) => {
  const arcs = layOutArcs([
    {name: 'large', amount: 75},
    {name: 'small', amount: 25},
  ]);

  expect(findArcAt(arcs, x, y)?.name).toBe(expectedName);
});
