import {useCallback, useLayoutEffect, useRef, useState} from 'react';
import {describeError} from '../locales/describeError';
import type {ServiceContext} from '../services/context';
import {reportUnexpectedError} from '../services/errorReports';
import {useServiceContext} from '../store/ServiceProvider';
import {showToast} from './Toast';

export function showErrorToast(context: ServiceContext, error: unknown): void {
  reportUnexpectedError(context, error);
  showToast(describeError(error), 'danger');
}

/**
 * Wraps a user action. Returns a stable function that runs it, and whether it is running.
 * A call during a run does nothing, and a failure is shown to the user.
 */
export function useAction<Parameters extends unknown[]>(
  action: (
    context: ServiceContext,
    ...parameters: Parameters
  ) => Promise<unknown>,
): [
  runAction: (...parameters: Parameters) => Promise<void>,
  isRunning: boolean,
] {
  const context = useServiceContext();
  const [isRunning, setIsRunning] = useState(false);
  // State changes only on the next render, which is too late to stop a double tap.
  const isRunningRef = useRef(false);
  const actionRef = useRef(action);
  useLayoutEffect(() => {
    actionRef.current = action;
  });

  const runAction = useCallback(
    async (...parameters: Parameters) => {
      if (isRunningRef.current) {
        return;
      }
      isRunningRef.current = true;
      setIsRunning(true);
      try {
        await actionRef.current(context, ...parameters);
      } catch (error) {
        showErrorToast(context, error);
      } finally {
        isRunningRef.current = false;
        setIsRunning(false);
      }
    },
    [context],
  );
  return [runAction, isRunning];
}
