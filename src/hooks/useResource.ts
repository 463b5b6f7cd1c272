import type { Failure } from '@ayari/domain/errors';
import { skipToken } from '@reduxjs/toolkit/query';
import { useEffect, useEffectEvent, useMemo } from 'react';
import {
  INITIAL_RESOURCE_STATE,
  type Resource,
  type ResourceState,
} from '../redux/api/defineResource';
import { selectStoredValue } from '../redux/storedValues';
import type { LoadableList, Loadable } from '../types/loadable';
import { useIsOffline } from './useIsOffline';
import { useAppSelector } from './useStore';

const OFFLINE_FAILURE: Failure = { code: 'offline', params: {} };

type Paging = Omit<LoadableList<never>, keyof Loadable<never>>;

/** Subscribes to a resource, showing its offline copy until the server answers. `null` skips it. */
export function useResource<Arg, Data>(
  resource: Resource<Arg, Data>,
  arg: NoInfer<Arg> | null,
): Loadable<Data> & Paging {
  const key = arg === null ? '' : resource.getKey(arg);
  const isOffline = useIsOffline();
  const { state } = resource.endpoint.useQuery(arg === null ? skipToken : key, {
    selectFromResult: ({ currentData }) => ({
      state: (currentData ?? INITIAL_RESOURCE_STATE) as ResourceState<Data>,
    }),
  });
  const savedCopy = useAppSelector((root) =>
    state.syncedAtMs === null
      ? selectStoredValue(root, resource.savedCopies).find((copy) => copy.key === key)
      : undefined,
  );

  const loadable = useMemo(() => {
    const data = state.data === undefined ? savedCopy?.data : state.data;
    return {
      data,
      failure: data === undefined && isOffline ? OFFLINE_FAILURE : state.failure,
      syncedAtMs: state.syncedAtMs ?? savedCopy?.syncedAtMs ?? null,
      isStale: state.isStale || isOffline,
      hasMore: state.hasMore,
      isLoadingMore: state.isLoadingMore && !isOffline,
      retry: () => resource.controlsByKey.get(key)?.restart(),
      loadMore() {
        if (state.hasMore && !state.isLoadingMore) resource.controlsByKey.get(key)?.loadMore();
      },
    };
  }, [resource, key, state, savedCopy, isOffline]);

  const retryIfFailed = useEffectEvent(() => {
    if (state.failure) loadable.retry();
  });
  useEffect(() => {
    if (!isOffline) retryIfFailed();
  }, [isOffline, key]);

  return loadable;
}
