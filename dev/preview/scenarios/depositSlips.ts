import {
  getLocalDate,
  ISO_DATE_FORMAT,
  parseIsoDate,
} from '../../../src/domain/dates';
import {listAccountSummaries} from '../../../src/services/accounts';
import {getNow, type ServiceContext} from '../../../src/services/context';
import {saveDepositSlip} from '../../../src/services/depositSlips';

const PAYERS = [
  'Lakeside Dental',
  'Oak Street Cafe',
  'Garden Club',
  'Hill Realty',
];

const SLIPS = [
  {daysAgo: 0, cash: 24_050, checkCount: 3, shouldRecord: true},
  {daysAgo: 6, cash: 0, checkCount: 20, shouldRecord: false},
  {daysAgo: 13, cash: 8_500, checkCount: 0, shouldRecord: true},
];

/** Three slips on the last account of an earlier scenario: a short one, one that continues, and one of cash. */
export default async function loadDepositSlips(
  context: ServiceContext,
): Promise<void> {
  const {account} = (await listAccountSummaries(context)).at(-1)!;
  const today = parseIsoDate(getLocalDate(getNow(context)));
  for (const {daysAgo, checkCount, ...fields} of SLIPS) {
    await saveDepositSlip(context, {
      ...fields,
      accountId: account.id,
      date: today.subtract(daysAgo, 'day').format(ISO_DATE_FORMAT),
      items: Array.from({length: checkCount}, (_, index) => ({
        label: PAYERS[index % PAYERS.length]!,
        amount: 7_500 + index * 13_325,
      })),
    });
  }
}
