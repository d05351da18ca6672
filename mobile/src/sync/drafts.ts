import { createStore, type StoreApi } from 'zustand/vanilla';

import type { DeviceAdapters } from '@/device/types';
import { createMutex } from '@/lib/mutex';

import type { UserStorage } from './storage/userStorage';

const FORMAT_VERSION = 1;
const UUID_PATTERN = /[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}/g;

/** Names a kind of draft. Raise `version` when the shape of `Value` changes. */
export interface DraftType<Value> {
  name: string;
  version: number;
  /** Never set; it ties `Value` to the type. */
  valueType?: Value;
}

export interface Draft<Value = unknown> {
  typeName: string;
  typeVersion: number;
  companyId: string;
  /** Chosen by the caller; unique within the type and the company. */
  id: string;
  /** Tells this draft from an earlier or later one with the same `id`. */
  instanceId: string;
  updatedAt: string;
  value: Value;
}

export interface DraftAddress<Value = unknown> {
  type: DraftType<Value>;
  companyId: string;
  id: string;
}

interface DraftsState {
  draftsByKey: ReadonlyMap<string, Draft>;
}

/** Unsaved work that survives a restart. A file is kept for as long as a draft's value holds its fileRef. */
export interface DraftStore {
  store: StoreApi<DraftsState>;
  get<Value>(address: DraftAddress<Value>): Draft<Value> | undefined;
  list<Value>(type: DraftType<Value>, companyId: string): Draft<Value>[];
  /** `get` returns `value` at once; the promise settles with the write. `value` is JSON, under 500 KB. */
  save<Value>(address: DraftAddress<Value>, value: Value): Promise<void>;
  remove(address: DraftAddress): Promise<void>;
  removeInstances(instanceIds: readonly string[]): Promise<void>;
  /** Every UUID in the drafts' values, their fileRefs among them. */
  listUuids(): string[];
  /** Replaces a record id in the ids and values of all drafts. */
  replaceRecordId(fromId: string, toId: string): Promise<void>;
}

function toDraftKey(companyId: string, typeName: string, id: string): string {
  return `${companyId}/${typeName}/${id}`;
}

function getKeyOfDraft(draft: Draft): string {
  return toDraftKey(draft.companyId, draft.typeName, draft.id);
}

function isDraftOfType<Value>(draft: Draft, type: DraftType<Value>): draft is Draft<Value> {
  return draft.typeName === type.name && draft.typeVersion === type.version;
}

export async function openDraftStore(
  storage: UserStorage,
  {
    clock,
    uuidGenerator,
    crashReporter,
  }: Pick<DeviceAdapters, 'clock' | 'uuidGenerator' | 'crashReporter'>,
): Promise<DraftStore> {
  const draftStorage = storage.openNamespace<Draft>('drafts', FORMAT_VERSION);
  const storedDrafts = await draftStorage.readAllIntact(crashReporter.recordError);
  const store = createStore<DraftsState>(() => ({
    draftsByKey: new Map(storedDrafts.map((draft) => [getKeyOfDraft(draft), draft])),
  }));
  const runExclusive = createMutex();
  const listAllDrafts = () => [...store.getState().draftsByKey.values()];

  function get<Value>({ type, companyId, id }: DraftAddress<Value>): Draft<Value> | undefined {
    const draft = store.getState().draftsByKey.get(toDraftKey(companyId, type.name, id));
    return draft && isDraftOfType(draft, type) ? draft : undefined;
  }

  function writeDraft(draft: Draft): Promise<void> {
    const key = getKeyOfDraft(draft);
    store.setState({ draftsByKey: new Map(store.getState().draftsByKey).set(key, draft) });
    return runExclusive(() => draftStorage.write(key, draft));
  }

  async function removeKeys(keys: readonly string[]): Promise<void> {
    if (keys.length === 0) return;
    const draftsByKey = new Map(store.getState().draftsByKey);
    for (const key of keys) draftsByKey.delete(key);
    store.setState({ draftsByKey });
    await runExclusive(() => draftStorage.removeMany(keys));
  }

  return {
    store,
    get,
    list: (type, companyId) =>
      listAllDrafts()
        .filter((draft) => isDraftOfType(draft, type))
        .filter((draft) => draft.companyId === companyId),
    save: (address, value) =>
      writeDraft({
        typeName: address.type.name,
        typeVersion: address.type.version,
        companyId: address.companyId,
        id: address.id,
        instanceId: get(address)?.instanceId ?? uuidGenerator.createUuid(),
        updatedAt: clock.now().toISOString(),
        value,
      }),
    remove: ({ type, companyId, id }) => removeKeys([toDraftKey(companyId, type.name, id)]),
    removeInstances(instanceIds) {
      const removedIds = new Set(instanceIds);
      return removeKeys(
        listAllDrafts()
          .filter((draft) => removedIds.has(draft.instanceId))
          .map(getKeyOfDraft),
      );
    },
    listUuids: () =>
      listAllDrafts().flatMap(({ value }) => JSON.stringify([value]).match(UUID_PATTERN) ?? []),
    async replaceRecordId(fromId, toId) {
      for (const draft of listAllDrafts()) {
        const json = JSON.stringify(draft);
        if (!json.includes(fromId)) continue;
        const remappedDraft: Draft = JSON.parse(json.replaceAll(fromId, toId));
        const isKeyChanged = remappedDraft.id !== draft.id;
        // The existing record's own draft is not overwritten.
        if (isKeyChanged && store.getState().draftsByKey.has(getKeyOfDraft(remappedDraft)))
          continue;
        await writeDraft(remappedDraft);
        if (isKeyChanged) await removeKeys([getKeyOfDraft(draft)]);
      }
    },
  };
}
