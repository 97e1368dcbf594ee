import type {Split, Transaction} from '../../../../src/domain/records';
import type {DataSetConnection} from './connection';

/** Returns the splits by transaction id. */
export async function findSplits(
  {client, dataSetId}: DataSetConnection,
  transactionIds: string[],
): Promise<Map<string, Split[]>> {
  const {rows} = await client.query<{transactionId: string; splits: Split[]}>(
    `SELECT transaction_id AS "transactionId",
       json_agg(
         json_build_object('id', id, 'categoryId', category_id, 'amount', amount)
         ORDER BY split_index
       ) AS splits
     FROM splits
     WHERE data_set_id = $1 AND transaction_id = ANY($2)
     GROUP BY transaction_id`,
    [dataSetId, transactionIds],
  );
  return new Map(rows.map(row => [row.transactionId, row.splits]));
}

export async function replaceSplits(
  {client, dataSetId}: DataSetConnection,
  transactions: Transaction[],
): Promise<void> {
  const rows = transactions.flatMap(transaction =>
    transaction.splits.map((split, splitIndex) => ({
      data_set_id: dataSetId,
      transaction_id: transaction.id,
      split_index: splitIndex,
      id: split.id,
      updated_at: transaction.updatedAt,
      deleted: transaction.deleted,
      category_id: split.categoryId,
      amount: split.amount,
    })),
  );
  await client.query(
    'DELETE FROM splits WHERE data_set_id = $1 AND transaction_id = ANY($2)',
    [dataSetId, transactions.map(({id}) => id)],
  );
  await client.query(
    'INSERT INTO splits SELECT * FROM jsonb_populate_recordset(NULL::splits, $1)',
    [JSON.stringify(rows)],
  );
}
