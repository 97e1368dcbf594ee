import type {ScreenDefinitions} from '../screenDefinitions';

export type PrintToolsRoutes = {
  DepositSlips: undefined;
  BulkPrint: undefined;
  PrinterAlignment: {accountId?: string} | undefined;
};

export const printToolsScreens: ScreenDefinitions<PrintToolsRoutes> = {};
