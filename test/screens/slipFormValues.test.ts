import {
  createCheckRow,
  createSlipFormValues,
  findSlipFormIssues,
} from '../../src/screens/depositSlips/slipFormValues';

const EMPTY_FORM = createSlipFormValues('account', '2027-01-10');

test('an error is on its own row when an empty row comes before it', () => {
  const items = [createCheckRow(), createCheckRow('', '12,50')];

  expect(findSlipFormIssues({...EMPTY_FORM, items})[0]).toMatchObject({
    path: 'items.1.amount',
    code: 'validation.invalidAmount',
  });
});

test('an empty form has its error on the total', () => {
  expect(findSlipFormIssues(EMPTY_FORM)).toMatchObject([{path: 'total'}]);
});
