import fc from 'fast-check';
import {MICR_ORDERS} from '../../src/domain/records';
import {
  findPersonalMicrLine,
  getCheckMicrLine,
  getDepositMicrLine,
} from '../../src/printing/micrLine';
import {buildAccount} from '../support/builders';

function getPersonalText(micrOrder, accountNo, checkNo = 1043) {
  return getCheckMicrLine(
    buildAccount({size: 'personal', micrOrder, accountNo}),
    checkNo,
  ).text;
}

test('a business line ignores the personal order and keeps leading zeros', () => {
  expect(
    getCheckMicrLine(
      buildAccount({micrOrder: 'serialLast', accountNo: '0012'}),
      7,
    ),
  ).toEqual({text: '⑈07⑈ ⑆123456780⑆ 0012⑈', startPosition: 48});
});

test.each([
  ['serialLast', '12345678901', '⑆123456780⑆ 12345678901⑈ 01043'],
  ['serialLast', '123456789012', '⑆123456780⑆ 123456789012⑈01043'],
  ['serialLast', '1234567890123', '⑆123456780⑆1234567890123⑈01043'],
  ['serialFirst', '1234567890', '⑈01043⑈ ⑆123456780⑆ 1234567890⑈'],
  ['serialFirst', '123456789012', '⑈01043⑈⑆123456780⑆123456789012⑈'],
])(
  '%s omits only the blanks that account %s needs',
  (order, accountNo, expected) => {
    expect(getPersonalText(order, accountNo)).toBe(expected);
  },
);

test.each([
  [null, '1234', 'printing.errors.micrOrderMissing'],
  ['serialFirst', '1234567890123', 'printing.errors.micrTooLongForOrder'],
  ['serialLast', '12345678901234', 'printing.errors.micrTooLongForSize'],
])('order %s with account %s is refused with %s', (order, accountNo, code) => {
  expect(() => getPersonalText(order, accountNo)).toThrow(
    expect.objectContaining({code}),
  );
});

test('a personal line has every digit and stays out of the amount field', () => {
  fc.assert(
    fc.property(
      fc.stringMatching(/^\d{4,12}$/),
      fc.integer({min: 1, max: 999_999}),
      fc.constantFrom(...MICR_ORDERS),
      (accountNo, checkNo, order) => {
        const line = findPersonalMicrLine(
          {routing: '123456780', accountNo, checkNo},
          order,
        );
        fc.pre(line !== null);
        const routingAndAccount = `⑆123456780⑆${accountNo}⑈`;

        expect(line.text.replaceAll(' ', '')).toBe(
          order === 'serialFirst'
            ? `⑈0${checkNo}⑈${routingAndAccount}`
            : `${routingAndAccount}0${checkNo}`,
        );
        expect(
          line.startPosition - line.text.length + 1,
        ).toBeGreaterThanOrEqual(14);
      },
    ),
  );
});

test('a deposit line prefers the deposit routing number', () => {
  expect(
    getDepositMicrLine(buildAccount({depositRouting: '512345678'})).text,
  ).toBe('⑆512345678⑆ 9876543210⑈');
});
