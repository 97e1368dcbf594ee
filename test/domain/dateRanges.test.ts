import {
  getPeriodRange,
  getPresetRange,
  intersectRanges,
} from '../../src/domain/dateRanges';

test.each([
  ['thisMonth', '2024-03-01', '2024-03-31'],
  ['lastMonth', '2024-02-01', '2024-02-29'],
  ['last12Months', '2023-04-01', '2024-03-31'],
  ['thisYear', '2024-01-01', '2024-12-31'],
  ['lastYear', '2023-01-01', '2023-12-31'],
  ['allTime', undefined, undefined],
])('resolves %s on March 31, 2024', (preset, startDate, endDate) => {
  expect(getPresetRange(preset, '2024-03-31')).toEqual({startDate, endDate});
});

test.each([
  ['2026', '2026-01-01', '2026-12-31'],
  ['2026-02', '2026-02-01', '2026-02-28'],
])('returns the range of the period %s', (period, startDate, endDate) => {
  expect(getPeriodRange(period)).toEqual({startDate, endDate});
});

test('intersects a period with a range that has one end', () => {
  expect(
    intersectRanges(getPeriodRange('2026-02'), {startDate: '2026-02-10'}),
  ).toEqual({
    startDate: '2026-02-10',
    endDate: '2026-02-28',
  });
});
