export const validation = {
  required: 'This is required',
  invalid: 'This isn’t a valid value',
  tooLong: 'Use at most {{limit}} characters',
  tooManyItems: 'Use at most {{limit}} lines',
  tooManyLines: 'An address can have at most {{limit}} lines',
  invalidDate: 'This isn’t a valid date',
  invalidAmount: 'Enter dollars and cents, like 1,205.40',
  amountTooLarge: 'The most you can enter is 999,999,999.99',
  amountNotPositive: 'Enter an amount above zero',
  amountNegative: 'The amount can’t be negative',
  invalidCheckNo: 'Enter a number from 1 to 999999999',
  splitSum: 'Splits must equal amount',
  depositTotal: 'The total must equal the cash plus the checks',
  routingLength: 'A routing number has 9 digits',
  routingChecksum:
    'This isn’t a valid routing number. Compare each digit with your check.',
  routingPrefix:
    'A routing number for checks starts with 01–12 or 21–32. Copy it from a check, not a deposit slip.',
  accountNoLength: 'An account number has 4 to 17 digits',
} as const;
