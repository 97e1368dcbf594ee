import fc from 'fast-check';
import {AppError} from '../../../src/domain/AppError';
import {getCategoryNameKey} from '../../../src/domain/categories';
import {sumAmounts} from '../../../src/domain/money';
import {getSyncStatus} from '../../../src/services/sync/syncStatus';
import {
  createDevice,
  createPairedDevices,
  joinDevice,
  readRecords,
  syncInTurn,
  takeBackup,
} from '../../support/syncDevices';
import {setUpTestServer} from '../../support/testServer';
import {DEVICE_ACTIONS} from './deviceActions';

const server = setUpTestServer({storage: 'postgres'});

const FREQUENT_ACTIONS = ['addCheck', 'editCheck', 'printCheck', 'sync'];

const stepsArbitrary = fc.array(
  fc.record({
    deviceIndex: fc.nat(2),
    action: fc.oneof(
      fc.constantFrom(...FREQUENT_ACTIONS),
      fc.noBias(fc.constantFrom(...Object.keys(DEVICE_ACTIONS))),
    ),
    seed: fc.noBias(fc.nat(1000)),
  }),
  {minLength: 40, maxLength: 120, size: 'max'},
);

async function createHistory() {
  const {phone, tablet} = await createPairedDevices(server.url);
  const slowPhone = await createDevice(server.url);
  slowPhone.adapters.clock.advanceBy(-7 * 86_400_000);
  await joinDevice(slowPhone, phone);
  return {
    devices: [phone, tablet, slowPhone],
    backups: [await takeBackup(phone.context)],
    createdIds: new Set(),
    printedIds: new Set(),
  };
}

async function runSteps(history, steps) {
  for (const {deviceIndex, action, seed} of steps) {
    try {
      await DEVICE_ACTIONS[action](history.devices[deviceIndex], seed, history);
    } catch (error) {
      // The app may refuse an action, such as clearing a void check, but must accept every backup that it wrote.
      if (!(error instanceof AppError) || error.code.startsWith('backup.')) {
        throw error;
      }
    }
  }
}

async function reconnectAndSync(devices) {
  for (const {adapters, traffic} of devices) {
    adapters.network.setOnline(true);
    traffic.afterResponse = () => undefined;
  }
  await syncInTurn(...devices, ...devices, ...devices);
}

async function readComparableRecords({context}) {
  const records = await readRecords(context);
  const account = records.account.map(record => ({...record, nextCheckNo: 0}));
  return {...records, account};
}

test('three devices converge after any history of edits, failures and restores', () =>
  fc.assert(
    fc.asyncProperty(stepsArbitrary, async steps => {
      const history = await createHistory();
      const {devices, createdIds, printedIds} = history;

      await runSteps(history, steps);
      await reconnectAndSync(devices);

      const records = await readComparableRecords(devices[0]);
      for (const device of devices) {
        expect(await readComparableRecords(device)).toEqual(records);
        expect(device.adapters.crashReporter.errors).toEqual([]);
        expect((await getSyncStatus(device.context)).unsentRecordCount).toBe(0);
      }
      expect(new Set(records.transaction.map(({id}) => id))).toEqual(
        createdIds,
      );
      for (const {
        id,
        splits,
        amount,
        printedAt,
        state,
      } of records.transaction) {
        expect(sumAmounts(splits)).toBe(amount);
        expect(printedAt !== null).toBe(printedIds.has(id));
        expect(printedAt !== null && state === 'recorded').toBe(false);
      }
      const nameKeys = records.category
        .filter(({deleted}) => !deleted)
        .map(({name}) => getCategoryNameKey(name));
      expect(nameKeys).toEqual([...new Set(nameKeys)]);
    }),
    {numRuns: Number(process.env.PROPERTY_RUN_COUNT ?? 12), endOnFailure: true},
  ));
