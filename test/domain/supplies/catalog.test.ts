import {isProductCompatible, SKUS} from '../../../src/domain/supplies/catalog';

test.each([
  [
    'business',
    'standard',
    3,
    ['paper-business-3', 'slips-business', 'envelopes-business'],
  ],
  [
    'business',
    'standard',
    1,
    ['paper-business-1', 'slips-business', 'envelopes-business'],
  ],
  [
    'personal',
    'standard',
    3,
    ['paper-personal-3', 'slips-personal', 'envelopes-personal'],
  ],
  [
    'personal',
    'standard',
    1,
    ['paper-personal-1', 'slips-personal', 'envelopes-personal'],
  ],
  ['business', 'preprinted', 3, ['slips-business', 'envelopes-business']],
  ['personal', 'preprintedLined', 3, ['slips-personal', 'envelopes-personal']],
])(
  '%s size, %s format, %i per page fits %j',
  (size, format, perPage, expected) => {
    expect(
      SKUS.filter(sku => isProductCompatible(sku, {size, format, perPage})),
    ).toEqual(expected);
  },
);
