import type {ServiceContext} from '../context';
import {attemptSync} from './attemptSync';

const TIMEOUT_MS = 4_000;

/**
 * Fetches other devices' changes, so that a check that one of them has printed is not printed again.
 * It never rejects, and resolves at once when the device is offline or unpaired.
 */
export async function syncBeforePrinting(
  context: ServiceContext,
): Promise<void> {
  await attemptSync(context, TIMEOUT_MS);
}
