import type {ScreenDefinitions} from '../screenDefinitions';

export type SuppliesRoutes = {Store: undefined};

export const suppliesScreens: ScreenDefinitions<SuppliesRoutes> = {};
