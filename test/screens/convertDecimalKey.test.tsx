import {convertDecimalKey} from '../../src/components/form/convertDecimalKey';

// React Native's Jest preset runs as iOS.
test('a comma from the iOS keypad is the decimal point', () => {
  expect(convertDecimalKey('12', '12,')).toBe('12.');
});

test('a pasted comma stays a comma', () => {
  expect(convertDecimalKey('', '1,205.40')).toBe('1,205.40');
});
