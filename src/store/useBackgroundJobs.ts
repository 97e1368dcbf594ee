import {useEffect, useRef} from 'react';
import {
  startBackgroundJobs,
  type BackgroundJobs,
} from '../services/sync/backgroundJobs';
import {useServiceContext} from './ServiceProvider';
import {useAppStateChange} from './useAppStateChange';

/** Runs sync and the daily backup while the calling component is mounted. Call it once in the app. */
export function useBackgroundJobs(): void {
  const context = useServiceContext();
  const jobsRef = useRef<BackgroundJobs>(null);
  useEffect(() => {
    jobsRef.current = startBackgroundJobs(context);
    return jobsRef.current.stop;
  }, [context]);
  useAppStateChange(state => {
    if (state === 'active') {
      jobsRef.current?.handleForeground();
    }
  });
}
