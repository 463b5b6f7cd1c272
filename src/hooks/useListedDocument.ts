import type { Resource } from '../redux/api/defineResource';
import type { Loadable } from '../types/loadable';
import { useResource } from './useResource';
import { useStoredValue } from './useStoredValue';

/**
 * A live document that falls back on its row in a saved list, so that it opens at once, and opens
 * offline even if it was never opened before. An `id` of `null` skips it.
 */
export function useListedDocument<Arg, Item extends { id: string }>(
  documentResource: Resource<string, Item | null>,
  listResource: Resource<Arg, Item[]>,
  id: string | null,
): Loadable<Item | null> {
  const document = useResource(documentResource, id);
  const [savedLists] = useStoredValue(listResource.savedCopies);
  if (!document.isStale || document.failure?.code === 'not_found') return document;

  const hasId = (item: Item) => item.id === id;
  const savedList = savedLists.find((list) => list.data.some(hasId));
  if (!savedList || savedList.syncedAtMs < (document.syncedAtMs ?? 0)) return document;
  return { ...document, data: savedList.data.find(hasId), syncedAtMs: savedList.syncedAtMs };
}
