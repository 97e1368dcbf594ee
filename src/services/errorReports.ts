import {AppError} from '../domain/AppError';
import type {ServiceContext} from './context';

/** Sends `error` to the crash reporter, unless it is an expected refusal. */
export function reportUnexpectedError(
  context: ServiceContext,
  error: unknown,
): void {
  if (!(error instanceof AppError)) {
    context.adapters.crashReporter.reportError(error);
  }
}
