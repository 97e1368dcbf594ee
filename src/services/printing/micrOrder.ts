import {getLiveRecord, saveRecords} from '../../database/recordQueries';
import type {MicrOrder} from '../../domain/records';
import {reviseRecord} from '../../domain/revisions';
import {getNow, type ServiceContext} from '../context';

export function saveMicrOrder(
  context: ServiceContext,
  accountId: string,
  micrOrder: MicrOrder,
): Promise<void> {
  return context.database.write(async sql => {
    const account = await getLiveRecord(sql, 'account', accountId);
    await saveRecords(sql, 'account', [
      reviseRecord(account, {micrOrder}, getNow(context)),
    ]);
  });
}
