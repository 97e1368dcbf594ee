import type {ScreenDefinitions} from '../screenDefinitions';

export type LedgerToolsRoutes = {
  Favorites: {accountId: string};
  Categories: undefined;
  Reconcile: {accountId: string};
  CsvExport: {accountId?: string} | undefined;
};

export const ledgerToolsScreens: ScreenDefinitions<LedgerToolsRoutes> = {};
