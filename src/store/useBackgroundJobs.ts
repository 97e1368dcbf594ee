import {useEffect} from 'react';
import {AppState} from 'react-native';
import {startBackgroundJobs} from '../services/sync/backgroundJobs';
import {useServiceContext} from './ServiceProvider';

/** Runs sync and the daily backup while the calling component is mounted. Call it once in the app. */
export function useBackgroundJobs(): void {
  const context = useServiceContext();
  useEffect(() => {
    const jobs = startBackgroundJobs(context);
    const subscription = AppState.addEventListener('change', state => {
      if (state === 'active') {
        jobs.handleForeground();
      }
    });
    return () => {
      subscription.remove();
      jobs.stop();
    };
  }, [context]);
}
