import {deliveryDetailsSchema} from '../../../src/domain/supplies/orderSchema';
import {
  findValidationIssues,
  parseWithSchema,
} from '../../../src/domain/validation';
import {DELIVERY_DETAILS} from '../../support/supplies';

function buildDetails(addressOverrides, email = DELIVERY_DETAILS.email) {
  return {
    email,
    shippingAddress: {...DELIVERY_DETAILS.shippingAddress, ...addressOverrides},
  };
}

test('normalizes details as people type them', () => {
  const typed = buildDetails(
    {state: 'il ', zip: '627011234', city: ' Springfield\n'},
    ' office@example.com ',
  );

  expect(parseWithSchema(deliveryDetailsSchema, typed)).toEqual(
    buildDetails({zip: '62701-1234'}),
  );
});

test.each([
  [
    buildDetails({state: 'ZZ'}),
    'shippingAddress.state',
    'store.validation.state',
  ],
  [buildDetails({zip: '6270'}), 'shippingAddress.zip', 'store.validation.zip'],
  [buildDetails({line1: '  '}), 'shippingAddress.line1', 'validation.required'],
  [buildDetails({}, 'office@example'), 'email', 'store.validation.email'],
])('case %#: names the invalid field', (details, path, code) => {
  expect(findValidationIssues(deliveryDetailsSchema, details)).toMatchObject([
    {path, code},
  ]);
});
