import fc from 'fast-check';
import {formatAmountInWords} from '../../src/domain/amountInWords';
import {MAX_AMOUNT} from '../../src/domain/limits';

const WORD_VALUES = {
  zero: 0,
  one: 1,
  two: 2,
  three: 3,
  four: 4,
  five: 5,
  six: 6,
  seven: 7,
  eight: 8,
  nine: 9,
  ten: 10,
  eleven: 11,
  twelve: 12,
  thirteen: 13,
  fourteen: 14,
  fifteen: 15,
  sixteen: 16,
  seventeen: 17,
  eighteen: 18,
  nineteen: 19,
  twenty: 20,
  thirty: 30,
  forty: 40,
  fifty: 50,
  sixty: 60,
  seventy: 70,
  eighty: 80,
  ninety: 90,
};
const SCALE_VALUES = {thousand: 1_000, million: 1_000_000};

/** Reads the words from left to right, as a teller does. */
function parseAmountInWords(text) {
  const [words, fraction] = text.toLowerCase().split(' and ');
  let dollars = 0;
  let group = 0;
  for (const word of words.split(/[ -]/)) {
    if (word in SCALE_VALUES) {
      dollars += group * SCALE_VALUES[word];
      group = 0;
    } else {
      group = word === 'hundred' ? group * 100 : group + WORD_VALUES[word];
    }
  }
  return (dollars + group) * 100 + Number(fraction.slice(0, 2));
}

test.each([
  [120_540, 'One thousand two hundred five and 40/100'],
  [100_000_000, 'One million and 00/100'],
  [101_900, 'One thousand nineteen and 00/100'],
  [
    MAX_AMOUNT,
    'Nine hundred ninety-nine million nine hundred ninety-nine thousand nine hundred ninety-nine and 99/100',
  ],
])('writes %d cents as %s', (cents, expectedWords) => {
  expect(formatAmountInWords(cents)).toBe(expectedWords);
});

test('refuses an amount above the cap', () => {
  expect(() => formatAmountInWords(MAX_AMOUNT + 1)).toThrow(RangeError);
});

test('the words read back as the same cents', () => {
  fc.assert(
    fc.property(
      fc.oneof(fc.nat(200_000), fc.integer({min: 0, max: MAX_AMOUNT})),
      cents => {
        expect(parseAmountInWords(formatAmountInWords(cents))).toBe(cents);
      },
    ),
    {numRuns: 2000},
  );
});
