import {saveRecords} from '../../../src/database/recordQueries';
import {MAX_PUSH_RECORD_COUNT} from '../../../src/domain/sync/protocolLimits';
import {createId} from '../../../src/services/context';
import {saveTransaction} from '../../../src/services/transactions';
import {buildDeposit, getBalance} from '../../support/ledger';
import {
  createPairedDevices,
  dropConnection,
  syncInTurn,
} from '../../support/syncDevices';
import {setUpTestServer} from '../../support/testServer';

const server = setUpTestServer();
const DEPOSIT_COUNT = MAX_PUSH_RECORD_COUNT + 1;

/** Gives the phone more deposits, of one cent by default, than one request holds. */
async function createManyDeposits(overrides = {}) {
  const devices = await createPairedDevices(server.url);
  const {phone, accountId} = devices;
  const deposit = await saveTransaction(
    phone.context,
    buildDeposit({accountId, amount: 1, ...overrides}),
  );
  const copies = Array.from({length: DEPOSIT_COUNT - 1}, () => ({
    ...deposit,
    id: createId(),
  }));
  await phone.context.database.write(sql =>
    saveRecords(sql, 'transaction', copies),
  );
  phone.traffic.routes = [];
  return devices;
}

test('halves a batch whose body could exceed the server’s limit', async () => {
  const {phone, tablet, accountId} = await createManyDeposits({
    memo: '€'.repeat(1000),
    payee: '€'.repeat(200),
    payeeAddress: Array(5).fill('€'.repeat(200)),
    amount: 5,
    splits: Array(5).fill({categoryId: 'c'.repeat(64), amount: 1}),
  });

  await syncInTurn(phone, tablet);

  expect(phone.traffic.routes).toEqual([
    'POST /sync/pull',
    ...Array(3).fill('POST /sync/push'),
  ]);
  expect(await getBalance(tablet.context, accountId)).toBe(5 * DEPOSIT_COUNT);
});

test('resumes an interrupted pull after its last stored page', async () => {
  const {phone, tablet, accountId} = await createManyDeposits();
  await syncInTurn(phone);
  tablet.traffic.routes = [];
  tablet.traffic.afterResponse = () =>
    tablet.traffic.routes.length === 2 && dropConnection();
  await expect(syncInTurn(tablet)).rejects.toThrow('connection was reset');

  await syncInTurn(tablet);

  expect(tablet.traffic.routes).toHaveLength(3);
  expect(await getBalance(tablet.context, accountId)).toBe(DEPOSIT_COUNT);
});
