import {defineContextState, type ServiceContext} from '../context';

/** The length of a pull is unknown until its last page. */
export type SyncProgress =
  | {phase: 'pull'; recordCount: number}
  | {phase: 'push'; recordCount: number; totalCount: number};

const getProgressState = defineContextState(() => ({
  progress: null as SyncProgress | null,
}));

/** Returns `null` when no sync is running. */
export function getSyncProgress(context: ServiceContext): SyncProgress | null {
  return getProgressState(context).progress;
}

export function setSyncProgress(
  context: ServiceContext,
  progress: SyncProgress | null,
): void {
  getProgressState(context).progress = progress;
  context.changeEvents.emit('sync');
}
