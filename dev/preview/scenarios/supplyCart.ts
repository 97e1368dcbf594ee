import type {ServiceContext} from '../../../src/services/context';
import {adjustCartQuantity} from '../../../src/services/supplies/suppliesState';

export default async function fillSupplyCart(
  context: ServiceContext,
): Promise<void> {
  await adjustCartQuantity(context, 'paper-business-3', 2);
  await adjustCartQuantity(context, 'envelopes-business', 1);
}
