import {
  isEditable,
  isWaitingToPrint,
} from '../../../src/domain/transactionRules';
import {deleteAccount, saveAccount} from '../../../src/services/accounts';
import {
  previewRestore,
  restoreBackup,
} from '../../../src/services/backup/restoreBackup';
import {deleteCategory, saveCategory} from '../../../src/services/categories';
import {createServiceContext} from '../../../src/services/context';
import {runSyncJobs} from '../../../src/services/sync/jobRunner';
import {reinstateLosingVersion} from '../../../src/services/sync/reviewActions';
import {getSyncReview} from '../../../src/services/sync/syncReview';
import {
  deleteTransaction,
  saveTransaction,
  setTransactionCleared,
  voidTransaction,
} from '../../../src/services/transactions';
import {buildAccount, buildCheck} from '../../support/ledger';
import {
  dropConnection,
  joinDevice,
  markPrinted,
  readRecords,
  runOnce,
  takeBackup,
} from '../../support/syncDevices';

function pickItem(items, seed) {
  return items[seed % items.length];
}

/** Calls `action` with one of the device's live records of `type`, if it has any. Ids are random, so order is by age. */
async function withRecord({context}, type, seed, action, isEligible) {
  const records = (await readRecords(context))[type]
    .filter(record => !record.deleted && (isEligible?.(record) ?? true))
    .sort((first, second) => first.updatedAt.localeCompare(second.updatedAt));
  return records.length > 0 && action(pickItem(records, seed));
}

async function buildSplitAmount(device, seed) {
  const splits = [];
  for (let index = 0; index <= seed % 3; index++) {
    await withRecord(device, 'category', seed + index, ({id}) =>
      splits.push({categoryId: id, amount: 1 + seed + index}),
    );
  }
  return {splits, amount: splits.reduce((sum, {amount}) => sum + amount, 0)};
}

/** What a user or the network can do to one device. `history` is shared by all devices; `seed` selects the details. */
export const DEVICE_ACTIONS = {
  addAccount: device => saveAccount(device.context, buildAccount()),
  editAccount: (device, seed) =>
    withRecord(device, 'account', seed, account =>
      saveAccount(device.context, {...account, name: `Account ${seed}`}),
    ),
  deleteAccount: (device, seed) =>
    withRecord(device, 'account', seed, ({id}) =>
      deleteAccount(device.context, id),
    ),
  addCategory: ({context}, seed) =>
    saveCategory(context, {name: `Category ${seed % 2}`, kind: 'expense'}),
  deleteCategory: (device, seed) =>
    withRecord(device, 'category', seed, ({id}) =>
      withRecord(device, 'category', seed + 1, replacement =>
        deleteCategory(device.context, id, replacement.id),
      ),
    ),
  addCheck: (device, seed, history) =>
    withRecord(device, 'account', seed, async ({id: accountId}) => {
      const check = buildCheck({
        accountId,
        ...(await buildSplitAmount(device, seed)),
      });
      history.createdIds.add((await saveTransaction(device.context, check)).id);
    }),
  editCheck: (device, seed) =>
    withRecord(
      device,
      'transaction',
      seed,
      async check =>
        saveTransaction(device.context, {
          ...check,
          ...(await buildSplitAmount(device, seed)),
        }),
      isEditable,
    ),
  printCheck: (device, seed, history) =>
    withRecord(
      device,
      'transaction',
      seed,
      async check => {
        await markPrinted(device.context, check);
        const {transaction} = await readRecords(device.context);
        transaction
          .filter(({printedAt}) => printedAt !== null)
          .forEach(({id}) => history.printedIds.add(id));
      },
      isWaitingToPrint,
    ),
  toggleCleared: (device, seed) =>
    withRecord(device, 'transaction', seed, ({id, state}) =>
      setTransactionCleared(device.context, id, state !== 'cleared'),
    ),
  voidCheck: (device, seed) =>
    withRecord(device, 'transaction', seed, ({id}) =>
      voidTransaction(device.context, id),
    ),
  deleteCheck: (device, seed) =>
    withRecord(device, 'transaction', seed, ({id}) =>
      deleteTransaction(device.context, id),
    ),
  reinstateVersion: async ({context}, seed) => {
    const {conflicts} = await getSyncReview(context);
    if (conflicts.length > 0) {
      await reinstateLosingVersion(context, pickItem(conflicts, seed));
    }
  },
  backUp: async ({context}, _seed, history) =>
    history.backups.push(await takeBackup(context)),
  restore: async ({context}, seed, history) => {
    const file = pickItem(history.backups, seed);
    await previewRestore(context, file);
    await restoreBackup(context, file);
  },
  sync: ({context}) => runSyncJobs(context),
  loseResponse: ({context, traffic}, seed) => {
    const route = pickItem(['POST /sync/pull', 'POST /sync/push'], seed);
    traffic.afterResponse = runOnce(route, dropConnection);
    return runSyncJobs(context);
  },
  interleaveSyncs: (device, seed, history) => {
    const others = history.devices.filter(other => other !== device);
    device.traffic.beforeRequest = runOnce('POST /sync/push', () =>
      runSyncJobs(pickItem(others, seed).context),
    );
    return runSyncJobs(device.context).finally(() => {
      device.traffic.beforeRequest = () => undefined;
    });
  },
  reenterCode: device => joinDevice(device, device),
  setNetwork: ({adapters}, seed) => adapters.network.setOnline(seed % 2 === 0),
  skewClock: ({adapters}, seed) =>
    adapters.clock.advanceBy((seed - 500) * 600_000),
  restart: async device => {
    device.context = await createServiceContext(device.adapters);
  },
};
