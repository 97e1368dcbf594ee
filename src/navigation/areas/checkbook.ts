import type {IsoDate} from '../../domain/records';
import type {ScreenDefinitions} from '../screenDefinitions';

export type CheckbookRoutes = {
  AccountEdit: {accountId?: string} | undefined;
  Register: {accountId: string};
  /** Edits `transactionId`, or starts a new transaction from `favoriteId` or on `date`. */
  TransactionEdit: {
    accountId: string;
    transactionId?: string;
    favoriteId?: string;
    date?: IsoDate;
  };
};

export const checkbookScreens: ScreenDefinitions<CheckbookRoutes> = {};
