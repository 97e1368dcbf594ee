import uuid from 'react-native-uuid';
import {openDatabase, type Database} from '../database/database';
import type {BaseRecord} from '../domain/records';
import type {PlatformAdapters} from '../platform/adapters';
import {createChangeEvents, type ChangeEvents} from './changeEvents';

/** The first argument of every service function. */
export interface ServiceContext {
  adapters: PlatformAdapters;
  database: Database;
  changeEvents: ChangeEvents;
}

export async function createServiceContext(
  adapters: PlatformAdapters,
): Promise<ServiceContext> {
  const changeEvents = createChangeEvents();
  const database = await openDatabase(await adapters.openSqlDriver(), () =>
    changeEvents.emit('ledger'),
  );
  return {adapters, database, changeEvents};
}

export function getNow(context: ServiceContext): Date {
  return context.adapters.clock.getNow();
}

export function createId(): string {
  return uuid.v4();
}

const DERIVED_ID_NAMESPACE = '6f1d3c0e-8b52-4c7a-9d41-2e5a7b90c3f8';

/** Two offline devices that create a record from the same source derive the same id, so sync keeps one record. */
export function deriveId(sourceId: string): string {
  return String(uuid.v5(sourceId, DERIVED_ID_NAMESPACE));
}

/** Returns the common fields of a new record. */
export function createBaseRecord(now: Date): BaseRecord {
  return {id: createId(), updatedAt: now.toISOString(), deleted: false};
}

/** Returns a getter for in-memory state that `createState` builds on first use, once for each context. */
export function defineContextState<State>(
  createState: (context: ServiceContext) => State,
): (context: ServiceContext) => State {
  const states = new WeakMap<ServiceContext, State>();
  return context => {
    const state = states.get(context) ?? createState(context);
    states.set(context, state);
    return state;
  };
}
