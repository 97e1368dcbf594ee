import {voidAndRewriteChecks} from '../../../src/services/printing/rewriteChecks';
import {getTransaction} from '../../../src/services/transactions';
import {runWithEachFault} from '../../support/faultInjection';
import {
  createLedgerWithChecks,
  DECLINING_USER,
  previewAndPrint,
} from '../../support/printing';

const createFixture = () =>
  createLedgerWithChecks({account: {format: 'preprinted'}, checks: [{}, {}]});

async function describeChecks({context, transactionIds}) {
  const checks = await Promise.all(
    transactionIds.map(id => getTransaction(context, id)),
  );
  return checks.map(({checkNo, state}) => `${checkNo} ${state}`).join(', ');
}

const UNPRINTED = '1043 recorded, 1044 recorded';
const PRINTED = '2001 printed, 2002 printed';

test('whichever call fails, the checks of a job are all printed or all unchanged', async () => {
  const runs = await runWithEachFault(
    createFixture,
    ({context, transactionIds}) =>
      previewAndPrint(context, {transactionIds, startCheckNo: 2001}),
  );

  for (const {fixture, error} of runs) {
    expect(error === undefined ? [PRINTED] : [UNPRINTED, PRINTED]).toContain(
      await describeChecks(fixture),
    );
  }
});

test('whichever call fails, a user who retries ends with a register that matches the paper', async () => {
  const retryingUser = {...DECLINING_USER, confirmRetry: async () => true};

  const runs = await runWithEachFault(
    createFixture,
    ({context, transactionIds}) =>
      previewAndPrint(
        context,
        {transactionIds, startCheckNo: 2001},
        retryingUser,
      ),
  );

  for (const {fixture, failedCall} of runs) {
    expect([failedCall, await describeChecks(fixture)]).toEqual([
      failedCall,
      fixture.adapters.printer.jobs.length === 1 ? PRINTED : UNPRINTED,
    ]);
  }
});

test('whichever call fails, a rewrite changes nothing', async () => {
  const runs = await runWithEachFault(
    async () => {
      const fixture = await createFixture();
      await previewAndPrint(fixture.context, {
        transactionIds: fixture.transactionIds,
      });
      return fixture;
    },
    ({context, transactionIds}) =>
      voidAndRewriteChecks(context, transactionIds),
  );

  for (const {error, tablesBefore, tablesAfter} of runs) {
    expect(error).toBeDefined();
    expect(tablesAfter).toEqual(tablesBefore);
  }
});
