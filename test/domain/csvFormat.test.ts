import fc from 'fast-check';
import {
  decodeCategoriesCell,
  decodeTextCell,
  encodeCategoriesCell,
  encodeTextCell,
} from '../../src/domain/csvFormat';
import {MAX_AMOUNT} from '../../src/domain/limits';

const textArbitrary = fc.string({
  unit: fc.constantFrom(...'\'=+-@;:\\", é1.', 'Uncategorized'),
  maxLength: 6,
});

test.each(['=SUM(A1:A9)', '+1 555 0100', '-5', '@home', '＝1+1'])(
  'prefixes an apostrophe to %s',
  text => {
    expect(encodeTextCell(text)).toBe(`'${text}`);
  },
);

test.each(['City Water', "'Tis the Season", 'A=B', ''])(
  'leaves "%s" unchanged',
  text => {
    expect(encodeTextCell(text)).toBe(text);
  },
);

test('decodes every text cell to its original text', () => {
  fc.assert(
    fc.property(textArbitrary, text => {
      expect(decodeTextCell(encodeTextCell(text))).toBe(text);
    }),
    {numRuns: 1000},
  );
});

test('lists each category with its amount', () => {
  expect(
    encodeCategoriesCell([
      {categoryName: 'Groceries', amount: 6_000},
      {categoryName: null, amount: 120_540},
    ]),
  ).toBe('Groceries: 60.00; Uncategorized: 1205.40');
});

test('decodes every categories cell to its original splits', () => {
  const splitArbitrary = fc.record({
    categoryName: fc.option(
      textArbitrary.map(name => name.trim()).filter(name => name !== ''),
    ),
    amount: fc.integer({min: 1, max: MAX_AMOUNT}),
  });
  fc.assert(
    fc.property(fc.array(splitArbitrary, {maxLength: 4}), splits => {
      expect(decodeCategoriesCell(encodeCategoriesCell(splits))).toEqual(
        splits,
      );
    }),
    {numRuns: 1000},
  );
});

test.each(['Groceries', '12.00', 'Groceries: some', 'Groceries: -1.00'])(
  'rejects the categories cell "%s"',
  cell => {
    expect(decodeCategoriesCell(cell)).toBeNull();
  },
);
