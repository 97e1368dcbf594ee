import type {Timestamp} from '../domain/records';
import type {ServiceContext} from './context';
import {defineDeviceSetting} from './deviceSettings';

/** The purchase token is a secret, so it is in secure storage. */
export interface Entitlement {
  unlocked: boolean;
  checkedAt: Timestamp | null;
}

export const entitlementSetting = defineDeviceSetting<Entitlement>(
  'entitlement',
  {unlocked: false, checkedAt: null},
);

export async function isUnlocked(context: ServiceContext): Promise<boolean> {
  return (await entitlementSetting.read(context)).unlocked;
}
