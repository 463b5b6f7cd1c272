import type { CollectionName, Collections } from '@ayari/domain/collections';
import type { CallableName, CallInput, CallOutput } from '@ayari/domain/contract';
import { LIMITS } from '@ayari/domain/limits';
import { randomUUID } from 'expo-crypto';
import { callFunction } from '../../services/calls';
import { watchDocument, watchPages } from '../../services/listeners';
import {
  createReferenceBuilder,
  type QueryBuilder,
  type ReferenceBuilder,
} from '../../services/queries/references';
import { defineResource, type Resource } from './defineResource';

interface ResourceOptions {
  /** How many of the most recently used arguments keep an offline copy on the phone. */
  savedCount?: number;
}

/** A live document of a root collection, by id. Its data is `null` if it does not exist. */
export function defineLiveDocument<Name extends CollectionName>(
  collection: Name,
  options?: ResourceOptions,
): Resource<string, Collections[Name] | null> {
  return defineLiveReference(`${collection}ById`, createReferenceBuilder(collection), options);
}

export function defineLiveReference<Arg, Data>(
  name: string,
  buildReference: ReferenceBuilder<Arg, Data>,
  { savedCount = 0 }: ResourceOptions = {},
): Resource<Arg, Data | null> {
  return defineResource({
    name,
    savedCount,
    subscribe: (arg, observer) => watchDocument(buildReference, arg, observer),
  });
}

/** A live, paged query. Its offline copy is its first page. */
export function defineLiveList<Arg, Item>(
  name: string,
  buildQuery: QueryBuilder<Arg, Item>,
  { savedCount = 0, pageSize = LIMITS.pageSize }: ResourceOptions & { pageSize?: number } = {},
): Resource<Arg, Item[]> {
  return defineResource({
    name,
    savedCount,
    subscribe: (arg, observer) => watchPages(buildQuery, arg, pageSize, observer),
    toSavedData: (items) => items.slice(0, pageSize),
  });
}

/** The answer of a `query` callable, fetched once per input. */
export function defineCallResource<Name extends CallableName>(
  name: Name,
  { savedCount = 0 }: ResourceOptions = {},
): Resource<CallInput<Name>, CallOutput<Name>> {
  return defineResource({
    name,
    savedCount,
    subscribe(input, observer) {
      let isStopped = false;
      void callFunction(name, input, randomUUID()).then((result) => {
        if (isStopped) return;
        if (result.ok) observer.onData(result.output, false);
        else if (result.failure.code !== 'outcome_unknown') observer.onFailure(result.failure);
        else observer.onFailure({ code: 'load_failed', params: {} });
      });
      return { stop: () => (isStopped = true) };
    },
  });
}
