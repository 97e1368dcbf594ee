import {UnlockScreen} from '../../screens/unlock/UnlockScreen';
import type {ScreenDefinitions} from '../screenDefinitions';

export type PurchaseRoutes = {Unlock: undefined};

export const purchaseScreens: ScreenDefinitions<PurchaseRoutes> = {
  Unlock: {component: UnlockScreen, titleKey: 'unlock.title'},
};
