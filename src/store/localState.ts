import type { z } from 'zod';
import type { CollectionName } from '@domain/records/collections';
import type { KeyValueStorage } from '@/services/storage';
import type { AppStore, LocalValues } from './appStore';
import { parseIntactPrefix, quarantineValue } from './corruptValues';
import { throwStorageError } from './errors';
import { emitEvent } from './events';
import {
  createStorageValue,
  DEVICE_STATE_PREFIX,
  getUserStatePrefix,
  readPrefixedValues,
} from './storageValues';
import { enqueueTask, enqueueUserTask } from './sessionScope';
import { useStoreValue } from './useStoreValue';

/** A JSON value that is persisted on this device and never synchronized. */
type LocalState<Value> = {
  /** Unique within `scope`. */
  name: string;
  scope: 'device' | 'user';
  schema: z.ZodType<Value>;
  defaultValue: NoInfer<Value>;
  /** Set for a list that is the only copy of entries that will become records of this collection. */
  draftCollection?: CollectionName;
};

type Updater<Value> = (previous: Value) => Value;

export function defineLocalState<Value>(definition: LocalState<Value>): LocalState<Value> {
  return definition;
}

export async function loadLocalValues(
  storage: KeyValueStorage,
  allKeys: readonly string[],
  prefix: string,
): Promise<LocalValues> {
  const values = await readPrefixedValues(storage, allKeys, prefix);
  return new Map(values.map(({ name, text }) => [name, { text }]));
}

/** Quarantines the corrupt `text` of a list of drafts, and returns those before the corrupt part. */
function recoverDrafts<Value>(
  { services, scope }: AppStore,
  { name, schema, draftCollection }: LocalState<Value>,
  text: string,
): Value | undefined {
  if (!draftCollection || !scope) return undefined;
  quarantineValue(services, scope.uid, draftCollection, text).catch((error) =>
    services.logger.logError(`Quarantine local state ${name}`, error),
  );
  return schema.safeParse(parseIntactPrefix<{ value: unknown }>(text, ']}')?.value).data;
}

function parseValue<Value>(store: AppStore, definition: LocalState<Value>, text: string): Value {
  try {
    return definition.schema.parse(JSON.parse(text).value);
  } catch (error) {
    store.services.logger.logError(`Parse local state ${definition.name}`, error);
    return recoverDrafts(store, definition, text) ?? definition.defaultValue;
  }
}

/** Returns `defaultValue` if no valid value is stored, or for a user's value when signed out. */
export function getLocalState<Value>(store: AppStore, definition: LocalState<Value>): Value {
  const values = definition.scope === 'device' ? store.deviceValues : store.scope?.localValues;
  const stored = values?.get(definition.name);
  if (!stored) return definition.defaultValue;
  if (!('value' in stored)) stored.value = parseValue(store, definition, stored.text);
  return stored.value as Value;
}

/** Stores the value, then publishes it. An updater receives the result of all earlier writes. */
export function setLocalState<Value>(
  store: AppStore,
  definition: LocalState<Value>,
  valueOrUpdater: NoInfer<Value | Updater<Value>>,
): Promise<void> {
  async function writeValue(values: LocalValues, prefix: string): Promise<void> {
    const value = definition.schema.parse(
      typeof valueOrUpdater === 'function'
        ? (valueOrUpdater as Updater<Value>)(getLocalState(store, definition))
        : valueOrUpdater,
    );
    const text = JSON.stringify({ value });
    if (text === values.get(definition.name)?.text.trimEnd()) return;
    await store.services.storage
      .setItem(prefix + definition.name, createStorageValue(text))
      .catch(throwStorageError);
    values.set(definition.name, { text, value });
    emitEvent(store, 'localState');
  }

  return definition.scope === 'device'
    ? enqueueTask(store, () => writeValue(store.deviceValues, DEVICE_STATE_PREFIX))
    : enqueueUserTask(store, ({ uid, localValues }) =>
        writeValue(localValues, getUserStatePrefix(uid)),
      );
}

export function useLocalState<Value>(definition: LocalState<Value>): Value {
  return useStoreValue('localState', (store) => getLocalState(store, definition));
}
