import type {Category, Favorite} from '../../domain/records';
import {CategoriesScreen} from '../../screens/categories/CategoriesScreen';
import {CategoryEditScreen} from '../../screens/categories/CategoryEditScreen';
import {CsvExportScreen} from '../../screens/csvExport/CsvExportScreen';
import {FavoriteEditScreen} from '../../screens/favorites/FavoriteEditScreen';
import {FavoritesScreen} from '../../screens/favorites/FavoritesScreen';
import {ReconcileScreen} from '../../screens/reconcile/ReconcileScreen';
import {ReportTransactionsScreen} from '../../screens/reports/ReportTransactionsScreen';
import type {RegisterFilter} from '../../services/register';
import type {ScreenDefinitions} from '../screenDefinitions';

export type LedgerToolsRoutes = {
  Favorites: {accountId: string};
  FavoriteEdit: {accountId: string; favorite?: Favorite};
  Categories: undefined;
  CategoryEdit: {category?: Category};
  Reconcile: {accountId: string};
  ReportTransactions: {title: string; filter: RegisterFilter};
  CsvExport: {accountId?: string} | undefined;
};

export const ledgerToolsScreens: ScreenDefinitions<LedgerToolsRoutes> = {
  Favorites: {component: FavoritesScreen, titleKey: 'favorites.title'},
  FavoriteEdit: {
    component: FavoriteEditScreen,
    titleKey: 'favorites.editTitle',
  },
  Categories: {component: CategoriesScreen, titleKey: 'categories.title'},
  CategoryEdit: {
    component: CategoryEditScreen,
    titleKey: 'categories.editTitle',
  },
  Reconcile: {component: ReconcileScreen, titleKey: 'reconcile.title'},
  ReportTransactions: {
    component: ReportTransactionsScreen,
    titleKey: 'common.tabs.reports',
  },
  CsvExport: {component: CsvExportScreen, titleKey: 'csvExport.title'},
};
