import type {IsoDate} from '../../domain/records';
import {AccountEditScreen} from '../../screens/accountEdit/AccountEditScreen';
import {RegisterScreen} from '../../screens/register/RegisterScreen';
import {TransactionEditScreen} from '../../screens/transactionEdit/TransactionEditScreen';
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

export const checkbookScreens: ScreenDefinitions<CheckbookRoutes> = {
  AccountEdit: {component: AccountEditScreen, titleKey: 'accounts.edit.title'},
  Register: {component: RegisterScreen, titleKey: 'register.title'},
  TransactionEdit: {
    component: TransactionEditScreen,
    titleKey: 'transactions.title',
  },
};
