import {useEffect} from 'react';
import type {ServiceContext} from '../services/context';
import {reportUnexpectedError} from '../services/errorReports';
import {refreshEntitlement} from '../services/purchase';
import {useServiceContext} from './ServiceProvider';
import {useAppStateChange} from './useAppStateChange';

function startRefresh(context: ServiceContext): void {
  refreshEntitlement(context).catch(error =>
    reportUnexpectedError(context, error),
  );
}

/** Asks the store about the purchase at launch and on each return to the foreground. */
export function useEntitlementRefresh(): void {
  const context = useServiceContext();
  useEffect(() => startRefresh(context), [context]);
  useAppStateChange(appState => {
    if (appState === 'active') {
      startRefresh(context);
    }
  });
}
