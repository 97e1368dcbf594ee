import type {BlankJobFields} from '../../domain/schemas/blankJobSchema';
import {PrinterAlignmentScreen} from '../../screens/alignment/PrinterAlignmentScreen';
import {BulkPreviewScreen} from '../../screens/bulkPrint/BulkPreviewScreen';
import {BulkPrintScreen} from '../../screens/bulkPrint/BulkPrintScreen';
import {DepositSlipEditScreen} from '../../screens/depositSlips/DepositSlipEditScreen';
import {DepositSlipPreviewScreen} from '../../screens/depositSlips/DepositSlipPreviewScreen';
import {DepositSlipsScreen} from '../../screens/depositSlips/DepositSlipsScreen';
import type {ScreenDefinitions} from '../screenDefinitions';

export type PrintToolsRoutes = {
  DepositSlips: undefined;
  DepositSlipEdit: {slipId: string} | undefined;
  DepositSlipPreview: {slipId: string};
  BulkPrint: undefined;
  BulkPreview: BlankJobFields;
  /** Starts on the paper `paperId`, or on the check paper of `accountId`. */
  PrinterAlignment: {accountId?: string; paperId?: string} | undefined;
};

export const printToolsScreens: ScreenDefinitions<PrintToolsRoutes> = {
  DepositSlips: {component: DepositSlipsScreen, titleKey: 'depositSlips.title'},
  DepositSlipEdit: {
    component: DepositSlipEditScreen,
    titleKey: 'depositSlips.form.title',
  },
  DepositSlipPreview: {
    component: DepositSlipPreviewScreen,
    titleKey: 'printing.title',
  },
  BulkPrint: {component: BulkPrintScreen, titleKey: 'bulkPrint.title'},
  BulkPreview: {component: BulkPreviewScreen, titleKey: 'printing.title'},
  PrinterAlignment: {
    component: PrinterAlignmentScreen,
    titleKey: 'alignment.shortTitle',
  },
};
