import {
  useNavigation,
  useRoute,
  type NavigatorScreenParams,
  type RouteProp,
} from '@react-navigation/native';
import type {NativeStackNavigationProp} from '@react-navigation/native-stack';
import type {BackupRoutes} from './areas/backup';
import type {CheckbookRoutes} from './areas/checkbook';
import type {ImportingRoutes} from './areas/importing';
import type {LedgerToolsRoutes} from './areas/ledgerTools';
import type {PrintPreviewRoutes} from './areas/printPreview';
import type {PrintToolsRoutes} from './areas/printTools';
import type {PurchaseRoutes} from './areas/purchase';
import type {SuppliesRoutes} from './areas/supplies';

export type TabRoutes = {
  Accounts: undefined;
  Print: undefined;
  Reports: undefined;
  Settings: undefined;
};

export type StackRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
} & CheckbookRoutes &
  LedgerToolsRoutes &
  PrintPreviewRoutes &
  PrintToolsRoutes &
  ImportingRoutes &
  BackupRoutes &
  PurchaseRoutes &
  SuppliesRoutes;

export function useAppNavigation(): NativeStackNavigationProp<StackRoutes> {
  return useNavigation<NativeStackNavigationProp<StackRoutes>>();
}

/** Returns the parameters of the route `Name`, which must be the route of the calling screen. */
export function useRouteParams<
  Name extends keyof StackRoutes,
>(): StackRoutes[Name] {
  return useRoute<RouteProp<StackRoutes, Name>>().params as StackRoutes[Name];
}
