import {createTaskQueue} from '../domain/taskQueue';
import type {ChangeTopic} from './changeEvents';
import {defineContextState, type ServiceContext} from './context';

/** A JSON value that belongs to this device: it is never in a backup and never synced. */
export interface DeviceSetting<Value> {
  /** Rejects on a storage failure; it returns the default only when nothing is stored. */
  read(context: ServiceContext): Promise<Value>;
  write(context: ServiceContext, value: Value): Promise<void>;
  /** Replaces the value atomically with respect to other writes. */
  update(
    context: ServiceContext,
    getNextValue: (value: Value) => Value,
  ): Promise<void>;
}

const getWriteQueue = defineContextState(createTaskQueue);

/** `key` is part of the stored format. `topic` is emitted after each write. */
export function defineDeviceSetting<Value>(
  key: string,
  defaultValue: Value,
  topic: ChangeTopic = 'device',
): DeviceSetting<Value> {
  async function readValue(context: ServiceContext): Promise<Value> {
    const json = await context.adapters.keyValueStorage.getItem(key);
    return json === null ? defaultValue : JSON.parse(json);
  }

  async function storeValue(
    context: ServiceContext,
    value: Value,
  ): Promise<void> {
    await context.adapters.keyValueStorage.setItem(key, JSON.stringify(value));
    context.changeEvents.emit(topic);
  }

  return {
    read: readValue,
    write: (context, value) =>
      getWriteQueue(context)(() => storeValue(context, value)),
    update: (context, getNextValue) =>
      getWriteQueue(context)(async () =>
        storeValue(context, getNextValue(await readValue(context))),
      ),
  };
}
