import type {ScreenDefinitions} from '../screenDefinitions';

export type PurchaseRoutes = {Unlock: undefined};

export const purchaseScreens: ScreenDefinitions<PurchaseRoutes> = {};
