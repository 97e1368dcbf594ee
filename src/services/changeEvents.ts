/**
 * `ledger`: a SQL transaction committed. `device`: a device setting or secret changed.
 * `sync`: the sync status or job queue changed. `backups`: the list of backup files changed.
 */
export const CHANGE_TOPICS = ['ledger', 'device', 'sync', 'backups'] as const;

export type ChangeTopic = (typeof CHANGE_TOPICS)[number];

export interface ChangeEvents {
  emit(topic: ChangeTopic): void;
  /** Returns the function that unsubscribes. */
  subscribe(listener: (topic: ChangeTopic) => void): () => void;
}

export function createChangeEvents(): ChangeEvents {
  const listeners = new Set<(topic: ChangeTopic) => void>();
  return {
    emit: topic => listeners.forEach(listener => listener(topic)),
    subscribe: listener => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
