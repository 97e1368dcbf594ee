import {PrintChecksScreen} from '../../screens/printPreview/PrintChecksScreen';
import type {ScreenDefinitions} from '../screenDefinitions';

export type PrintPreviewRoutes = {PrintChecks: {transactionIds: string[]}};

export const printPreviewScreens: ScreenDefinitions<PrintPreviewRoutes> = {
  PrintChecks: {component: PrintChecksScreen, titleKey: 'printing.title'},
};
