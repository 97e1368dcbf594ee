import type {ScreenDefinitions} from '../screenDefinitions';

export type ImportingRoutes = {ImportFile: {accountId: string}};

export const importingScreens: ScreenDefinitions<ImportingRoutes> = {};
