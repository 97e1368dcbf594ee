import {saveAccount} from '../../../src/services/accounts';
import type {ServiceContext} from '../../../src/services/context';
import {buildAccount} from '../../../test/support/builders';
import {saveGeneratedHistory} from '../../benchmark/generatedHistory';

const ROW_COUNTS = {Operating: 10_000, Payroll: 2_000, Reserve: 300};

/** Three business accounts with ten years of entries. */
export default async function loadTenYears(
  context: ServiceContext,
): Promise<void> {
  for (const [name, rowCount] of Object.entries(ROW_COUNTS)) {
    const account = await saveAccount(
      context,
      buildAccount({name, nextCheckNo: rowCount}),
    );
    await saveGeneratedHistory(context, account.id, rowCount);
  }
}
