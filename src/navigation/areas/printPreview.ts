import type {ScreenDefinitions} from '../screenDefinitions';

export type PrintPreviewRoutes = {PrintChecks: {transactionIds: string[]}};

export const printPreviewScreens: ScreenDefinitions<PrintPreviewRoutes> = {};
