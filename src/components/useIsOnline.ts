import {useEffect, useState} from 'react';
import {reportUnexpectedError} from '../services/errorReports';
import {useServiceContext} from '../store/ServiceProvider';

/** Returns true until the device has reported that it is offline. */
export function useIsOnline(): boolean {
  const context = useServiceContext();
  const [isOnline, setIsOnline] = useState(true);
  useEffect(() => {
    const {network} = context.adapters;
    network
      .isOnline()
      .then(setIsOnline, error => reportUnexpectedError(context, error));
    return network.subscribe(setIsOnline);
  }, [context]);
  return isOnline;
}
