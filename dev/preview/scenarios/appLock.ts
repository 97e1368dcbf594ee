import type {ServiceContext} from '../../../src/services/context';
import {lockSetting} from '../../../src/services/lock';

export default function enableAppLock(context: ServiceContext): Promise<void> {
  return lockSetting.write(context, true);
}
