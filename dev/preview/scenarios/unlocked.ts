import {getNow, type ServiceContext} from '../../../src/services/context';
import {entitlementSetting} from '../../../src/services/entitlement';
import {setStandInSetting} from '../../standIns/standInSettings';

export default async function unlockPrinting(
  context: ServiceContext,
): Promise<void> {
  setStandInSetting('storeAccount', 'owned');
  await entitlementSetting.write(context, {
    unlocked: true,
    checkedAt: getNow(context).toISOString(),
  });
}
