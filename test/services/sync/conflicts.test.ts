import {
  deleteAccount,
  getAccountSummary,
  saveAccount,
} from '../../../src/services/accounts';
import {
  discardOrphan,
  dismissConflicts,
  moveOrphan,
  reinstateLosingVersion,
} from '../../../src/services/sync/reviewActions';
import {getSyncReview} from '../../../src/services/sync/syncReview';
import {
  getTransaction,
  saveTransaction,
} from '../../../src/services/transactions';
import {buildAccount, buildCheck, getBalance} from '../../support/ledger';
import {
  createPairedDevices,
  markPrinted,
  syncInTurn,
} from '../../support/syncDevices';
import {setUpTestServer} from '../../support/testServer';

const server = setUpTestServer();

async function createSharedCheck() {
  const devices = await createPairedDevices(server.url);
  const {phone, tablet, accountId} = devices;
  const check = await saveTransaction(phone.context, buildCheck({accountId}));
  await syncInTurn(phone, tablet);
  return {...devices, check};
}

async function editOnBothDevices(phoneAmount, tabletAmount) {
  const devices = await createSharedCheck();
  const {phone, tablet, check} = devices;
  await saveTransaction(phone.context, {...check, amount: phoneAmount});
  await saveTransaction(tablet.context, {...check, amount: tabletAmount});
  return devices;
}

async function listConflicts(device) {
  return (await getSyncReview(device.context)).conflicts;
}

test('lists a local edit that loses to a newer one', async () => {
  const {phone, tablet} = await editOnBothDevices(100, 200);

  await syncInTurn(tablet, phone);

  expect(await listConflicts(phone)).toMatchObject([
    {
      origin: 'thisDevice',
      losingRecord: {amount: 100},
      currentRecord: {amount: 200},
    },
  ]);
});

test('lists the synced edit of another device that a local edit overwrites', async () => {
  const {phone, tablet} = await editOnBothDevices(100, 200);

  await syncInTurn(phone, tablet);

  expect(await listConflicts(tablet)).toMatchObject([
    {origin: 'otherDevice', losingRecord: {amount: 100}},
  ]);
});

test('lists no conflict when both devices made the same edit', async () => {
  const {phone, tablet} = await editOnBothDevices(100, 100);

  await syncInTurn(tablet, phone);

  expect(await listConflicts(phone)).toEqual([]);
});

test('lets an edit win over its base version from a device whose clock is ahead', async () => {
  const {phone, tablet, accountId} = await createPairedDevices(server.url);
  const check = await saveTransaction(tablet.context, buildCheck({accountId}));
  await syncInTurn(tablet, phone);
  await saveTransaction(phone.context, {...check, amount: 100});

  await syncInTurn(phone, tablet);

  expect(await getBalance(tablet.context, accountId)).toBe(-100);
});

test('spreads a reinstated version to the other device', async () => {
  const {phone, tablet, accountId} = await editOnBothDevices(100, 200);
  await syncInTurn(tablet, phone);
  const [conflict] = await listConflicts(phone);

  await reinstateLosingVersion(phone.context, conflict);
  await syncInTurn(phone, tablet);

  expect(await getBalance(tablet.context, accountId)).toBe(-100);
  expect(await listConflicts(phone)).toEqual([]);
});

test('keeps the current version of a dismissed conflict', async () => {
  const {phone, tablet, accountId} = await editOnBothDevices(100, 200);
  await syncInTurn(tablet, phone);
  const [conflict] = await listConflicts(phone);

  await dismissConflicts(phone.context, [conflict.id]);

  expect(await getBalance(phone.context, accountId)).toBe(-200);
  expect(await listConflicts(phone)).toEqual([]);
});

test('keeps the check numbers that a losing account edit had used', async () => {
  const {phone, tablet, account} = await createPairedDevices(server.url);
  await saveAccount(phone.context, {...account, nextCheckNo: 1301});
  await saveAccount(tablet.context, {...account, name: 'Renamed'});

  await syncInTurn(phone, tablet, phone);

  expect(await getAccountSummary(phone.context, account.id)).toMatchObject({
    account: {name: 'Renamed', nextCheckNo: 1301},
  });
});

describe('a check printed on one device and edited later on another', () => {
  async function printAndEdit() {
    const devices = await createSharedCheck();
    const {phone, tablet, check} = devices;
    await markPrinted(phone.context, check);
    await saveTransaction(tablet.context, {...check, amount: 9_900});
    await syncInTurn(phone, tablet);
    return devices;
  }

  test('stays as printed', async () => {
    const {tablet, check} = await printAndEdit();

    expect(await getTransaction(tablet.context, check.id)).toMatchObject({
      state: 'printed',
      amount: 2_500,
    });
  });

  test('cannot be reinstated as unprinted', async () => {
    const {tablet} = await printAndEdit();
    const [conflict] = await listConflicts(tablet);

    await expect(
      reinstateLosingVersion(tablet.context, conflict),
    ).rejects.toMatchObject({code: 'transactions.errors.notEditable'});
  });
});

describe('an entry whose account was deleted on another device', () => {
  async function createOrphan() {
    const {phone, tablet, accountId} = await createPairedDevices(server.url);
    await deleteAccount(tablet.context, accountId);
    const check = await saveTransaction(phone.context, buildCheck({accountId}));
    await syncInTurn(tablet, phone);
    const {orphans} = await getSyncReview(phone.context);
    return {phone, tablet, check, orphans};
  }

  test('is listed unchanged', async () => {
    const {check, orphans} = await createOrphan();

    expect(orphans).toEqual([{...check, type: 'transaction'}]);
  });

  test('takes the next check number of the account that it is moved to', async () => {
    const {phone, orphans} = await createOrphan();
    const savings = await saveAccount(
      phone.context,
      buildAccount({nextCheckNo: 50}),
    );

    await moveOrphan(phone.context, orphans[0], savings.id);

    expect(await getTransaction(phone.context, orphans[0].id)).toMatchObject({
      accountId: savings.id,
      checkNo: 50,
    });
  });

  test('leaves the list of every device when it is discarded', async () => {
    const {phone, tablet, orphans} = await createOrphan();
    await syncInTurn(tablet);

    await discardOrphan(phone.context, orphans[0]);
    await syncInTurn(phone, tablet);

    expect((await getSyncReview(tablet.context)).itemCount).toBe(0);
  });
});
