import type { Failure } from '@ayari/domain/errors';
import { SECOND_MS } from '@ayari/domain/time/durations';
import type { Observer, Subscription } from '../../services/listeners';
import { getNowMs } from '../../services/setup';
import { defineStoredValue, updateStoredValue } from '../storedValues';
import { api } from './api';

/** After this long without an answer the screen shows an error. The listener keeps trying. */
const FIRST_ANSWER_TIMEOUT_MS = 20 * SECOND_MS;

export interface ResourceState<Data> {
  data?: Data;
  failure: Failure | null;
  syncedAtMs: number | null;
  isStale: boolean;
  hasMore: boolean;
  isLoadingMore: boolean;
}

export const INITIAL_RESOURCE_STATE: ResourceState<never> = {
  failure: null,
  syncedAtMs: null,
  isStale: true,
  hasMore: false,
  isLoadingMore: false,
};

interface SavedCopy<Data> {
  key: string;
  data: Data;
  syncedAtMs: number;
  /** Set by `usePrefetch`. */
  version?: string;
}

interface ResourceDefinition<Arg, Data> {
  name: string;
  savedCount: number;
  subscribe: (arg: Arg, observer: Observer<Data>) => Subscription;
  toSavedData?: (data: Data) => Data;
}

interface ResourceControls {
  restart: () => void;
  loadMore: () => void;
  stop: () => void;
}

/** Turns a subscription's events into changes of a `ResourceState`. */
function connectSubscription<Data>(
  subscribe: (observer: Observer<Data>) => Subscription,
  patchState: (patch: Partial<ResourceState<Data>>) => void,
  saveCopy: (data: Data | undefined) => void,
): ResourceControls {
  let subscription: Subscription | undefined;
  let timeout: ReturnType<typeof setTimeout> | undefined;
  let isLive = false;

  const observer: Observer<Data> = {
    onData(data, hasMore) {
      clearTimeout(timeout);
      isLive = true;
      const syncedAtMs = getNowMs();
      patchState({ ...INITIAL_RESOURCE_STATE, data, hasMore, syncedAtMs, isStale: false });
      saveCopy(data);
    },
    onStale(cached) {
      // Live data was current until this moment, however long ago it last changed.
      if (isLive) patchState({ isStale: true, syncedAtMs: getNowMs() });
      else if (cached !== undefined) patchState({ data: cached });
      isLive = false;
    },
    onFailure(failure) {
      clearTimeout(timeout);
      patchState({ failure, isStale: true, isLoadingMore: false });
      if (failure.code !== 'not_found') return;
      patchState({ data: undefined });
      saveCopy(undefined);
    },
  };
  const reportLoadFailure = () => observer.onFailure({ code: 'load_failed', params: {} });

  function stop() {
    clearTimeout(timeout);
    subscription?.stop();
  }

  return {
    stop,
    restart() {
      stop();
      patchState({ failure: null });
      timeout = setTimeout(reportLoadFailure, FIRST_ANSWER_TIMEOUT_MS);
      try {
        subscription = subscribe(observer);
      } catch {
        // The SDK throws on a malformed id, which a mistyped link can supply.
        observer.onFailure({ code: 'not_found', params: {} });
      }
    },
    loadMore() {
      patchState({ isLoadingMore: true });
      subscription?.loadMore?.();
    },
  };
}

export type Resource<Arg, Data> = ReturnType<typeof defineResource<Arg, Data>>;

/** An RTK Query endpoint that is fed by a subscription and keeps offline copies. */
export function defineResource<Arg, Data>(definition: ResourceDefinition<Arg, Data>) {
  const { name, savedCount, subscribe, toSavedData = (data) => data } = definition;
  const savedCopies = defineStoredValue<SavedCopy<Data>[]>(`saved:${name}`, []);
  const controlsByKey = new Map<string, ResourceControls>();
  const getKey = (arg: Arg) => JSON.stringify(arg);

  function replaceSavedCopy(key: string, data: Data | undefined) {
    return updateStoredValue(savedCopies, (copies) => {
      const others = copies.filter((copy) => copy.key !== key);
      if (data === undefined) return others;
      const copy = { key, data: toSavedData(data), syncedAtMs: getNowMs() };
      return [copy, ...others].slice(0, savedCount);
    });
  }

  const { endpoints } = api.injectEndpoints({
    endpoints: (builder) => ({
      [name]: builder.query<ResourceState<unknown>, string>({
        queryFn: () => ({ data: INITIAL_RESOURCE_STATE }),
        async onCacheEntryAdded(key, entry) {
          await entry.cacheDataLoaded;
          const controls = connectSubscription<Data>(
            (observer) => subscribe(JSON.parse(key) as Arg, observer),
            (patch) => entry.updateCachedData((state) => void Object.assign(state, patch)),
            (data) => savedCount > 0 && void entry.dispatch(replaceSavedCopy(key, data)),
          );
          controlsByKey.set(key, controls);
          controls.restart();
          await entry.cacheEntryRemoved;
          controls.stop();
          if (controlsByKey.get(key) === controls) controlsByKey.delete(key);
        },
      }),
    }),
  });

  const endpoint = endpoints[name] as (typeof endpoints)[string];
  return { endpoint, savedCopies, controlsByKey, getKey };
}
