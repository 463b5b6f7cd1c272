import type { Failure } from '@ayari/domain/errors';

/** Server data as a screen sees it. */
export interface Loadable<Data> {
  /** `undefined` until the server or the offline copy has answered. */
  data: Data | undefined;
  /** Why the server has not answered. It can accompany an offline copy in `data`. */
  failure: Failure | null;
  /** When the server last confirmed `data`; `null` if it never has. */
  syncedAtMs: number | null;
  /** True while `data` is not confirmed by a live connection. */
  isStale: boolean;
  retry: () => void;
}

export interface LoadableList<Item> extends Loadable<Item[]> {
  hasMore: boolean;
  isLoadingMore: boolean;
  loadMore: () => void;
}
