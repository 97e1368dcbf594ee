import fc from 'fast-check';
import {adjustQuantity} from '../../../src/domain/supplies/cart';
import {SKUS} from '../../../src/domain/supplies/catalog';
import {orderRequestSchema} from '../../../src/domain/supplies/orderSchema';
import {findValidationIssues} from '../../../src/domain/validation';
import {DELIVERY_DETAILS} from '../../support/supplies';

test('removes a line whose quantity reaches 0', () => {
  expect(
    adjustQuantity([{sku: 'slips-business', qty: 1}], 'slips-business', -1),
  ).toEqual([]);
});

test('limits a quantity to 99', () => {
  expect(
    adjustQuantity([{sku: 'slips-business', qty: 99}], 'slips-business', 1),
  ).toEqual([{sku: 'slips-business', qty: 99}]);
});

test('any sequence of adjustments leaves a cart that the server accepts', () => {
  const adjustments = fc.array(
    fc.tuple(fc.constantFrom(...SKUS), fc.integer({min: -120, max: 120})),
  );

  fc.assert(
    fc.property(adjustments, steps => {
      const items = steps.reduce(
        (cart, [sku, change]) => adjustQuantity(cart, sku, change),
        [],
      );
      fc.pre(items.length > 0);

      expect(
        findValidationIssues(orderRequestSchema, {
          id: 'a',
          items,
          ...DELIVERY_DETAILS,
        }),
      ).toEqual([]);
    }),
  );
});
