import type {AxiosInstance} from 'axios';
import {selectSnapshot} from '../../src/database/snapshotQueries';
import {parseBackupFile} from '../../src/domain/backup/parseBackupFile';
import type {Transaction} from '../../src/domain/records';
import {saveAccount} from '../../src/services/accounts';
import {createBackup} from '../../src/services/backup/createBackup';
import {
  createServiceContext,
  type ServiceContext,
} from '../../src/services/context';
import {markChecksPrinted} from '../../src/services/printing/markChecksPrinted';
import {getSyncCredential} from '../../src/services/sync/pairedRequests';
import {joinDataSet, startSync} from '../../src/services/sync/pairing';
import {synchronizeRecords} from '../../src/services/sync/synchronizeRecords';
import {createFakeAdapters} from '../fakes/fakeAdapters';
import {buildAccount} from './builders';

/** Records each request's route, and runs a test's hooks. A hook that throws loses the request or the response. */
function observeRequests(http: AxiosInstance) {
  const traffic = {
    routes: [] as string[],
    beforeRequest: (_route: string): unknown => undefined,
    afterResponse: (_route: string): unknown => undefined,
  };
  const getRoute = ({method = '', url = ''}) =>
    `${method.toUpperCase()} ${new URL(url).pathname}`;
  http.interceptors.request.use(async request => {
    traffic.routes.push(getRoute(request));
    await traffic.beforeRequest(getRoute(request));
    return request;
  });
  http.interceptors.response.use(async response => {
    await traffic.afterResponse(getRoute(response.config));
    return response;
  });
  return traffic;
}

/** Returns a hook for `traffic` that runs `action` on the next request to `route` only. */
export function runOnce(route: string, action: () => unknown) {
  let hasRun = false;
  return async (currentRoute: string) => {
    if (currentRoute === route && !hasRun) {
      hasRun = true;
      await action();
    }
  };
}

export function dropConnection(): never {
  throw new Error('The connection was reset');
}

/** Returns an unpaired install whose default server is `serverUrl`. `databaseBytes` is a SQLite file. */
export async function createDevice(
  serverUrl: string,
  databaseBytes?: Uint8Array,
) {
  const adapters = await createFakeAdapters(databaseBytes);
  const context = await createServiceContext(adapters);
  adapters.buildConfiguration.serverUrl = serverUrl;
  return {adapters, context, traffic: observeRequests(adapters.http)};
}

export type Device = Awaited<ReturnType<typeof createDevice>>;

export async function syncInTurn(...devices: Device[]): Promise<void> {
  for (const device of devices) {
    await synchronizeRecords(device.context);
  }
}

export async function joinDevice(device: Device, pairedDevice: Device) {
  const {code} = await getSyncCredential(pairedDevice.context);
  await joinDataSet(device.context, code);
}

/** Returns two devices that share one account and have synced. The tablet's clock is an hour ahead, so its edits win. */
export async function createPairedDevices(serverUrl: string) {
  const phone = await createDevice(serverUrl);
  const tablet = await createDevice(serverUrl);
  tablet.adapters.clock.advanceBy(3_600_000);
  const account = await saveAccount(phone.context, buildAccount());
  await startSync(phone.context);
  await joinDevice(tablet, phone);
  await syncInTurn(phone, tablet);
  return {phone, tablet, account, accountId: account.id};
}

export function readRecords(context: ServiceContext) {
  return context.database.read(selectSnapshot);
}

export function markPrinted(context: ServiceContext, check: Transaction) {
  return markChecksPrinted(context, check.accountId, [
    {...check, checkNo: check.checkNo!},
  ]);
}

/** Takes a manual backup and returns it parsed. */
export async function takeBackup(context: ServiceContext) {
  const fileName = await createBackup(context);
  return parseBackupFile(await context.adapters.files.readBackupFile(fileName));
}
