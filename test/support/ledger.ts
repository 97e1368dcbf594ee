import {
  getAccountSummary,
  saveAccount,
  type AccountInput,
} from '../../src/services/accounts';
import {
  createServiceContext,
  type ServiceContext,
} from '../../src/services/context';
import {createFakeAdapters} from '../fakes/fakeAdapters';
import {buildAccount} from './builders';

export * from './builders';

/** Returns a fresh install. */
export async function createTestContext() {
  const adapters = await createFakeAdapters();
  return {adapters, context: await createServiceContext(adapters)};
}

/** Returns a fresh install with one account. */
export async function createTestLedger(
  accountOverrides: Partial<AccountInput> = {},
) {
  const {adapters, context} = await createTestContext();
  const account = await saveAccount(context, buildAccount(accountOverrides));
  return {adapters, context, account, accountId: account.id};
}

export async function getBalance(
  context: ServiceContext,
  accountId: string,
): Promise<number> {
  return (await getAccountSummary(context, accountId)).balance;
}
