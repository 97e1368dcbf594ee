import {isIsoDate} from '../../src/domain/dates';

test('accepts a leap day', () => {
  expect(isIsoDate('2028-02-29')).toBe(true);
});

test.each([
  '2027-02-29',
  '2027-04-31',
  '2027-13-01',
  '2027-1-5',
  '01/10/2027',
  '0027-01-10',
  '2027-01-10T00:00',
])('refuses %s', text => {
  expect(isIsoDate(text)).toBe(false);
});
