import {splitIntoChunks} from '../../domain/collections';
import type {DepositSlip} from '../../domain/records';
import {calculateDepositTotal} from '../../domain/schemas/depositSlipSchema';

export type SlipContent = Pick<
  DepositSlip,
  'date' | 'cash' | 'items' | 'total'
>;

/**
 * Divides a deposit among as many slips as its checks need. The cash is on the first.
 * A bank posts each slip as a deposit of its own, so each totals only its own lines.
 */
export function splitDeposit(
  {date, cash, items}: SlipContent,
  checksPerSlip: number,
): SlipContent[] {
  const [firstItems = [], ...laterItems] = splitIntoChunks(
    items,
    checksPerSlip,
  );
  return [
    {cash, items: firstItems},
    ...laterItems.map(partItems => ({cash: 0, items: partItems})),
  ].map(part => ({...part, date, total: calculateDepositTotal(part)}));
}
