import { useEffect } from 'react';
import type { Resource } from '../redux/api/defineResource';
import { useResource } from './useResource';
import { useStoredValue } from './useStoredValue';

interface PrefetchOptions<Data> {
  /** Derived from data that is live anyway, and changes whenever the resource may have changed. */
  version: string;
  /** True for data that can change under the same `version`, which keeps the listener open. */
  isPending?: (data: Data) => boolean;
}

/**
 * Keeps the offline copy of a resource current, and returns it. Unlike `useResource`, it reads
 * nothing while the copy has the present `version`. An `arg` of `null` skips it.
 */
export function usePrefetch<Arg, Data>(
  resource: Resource<Arg, Data>,
  arg: NoInfer<Arg> | null,
  { version, isPending }: PrefetchOptions<NoInfer<Data>>,
): Data | undefined {
  const key = arg === null ? null : resource.getKey(arg);
  const [copies, updateCopies] = useStoredValue(resource.savedCopies);
  const savedCopy = copies.find((copy) => copy.key === key);
  const isCurrent = savedCopy?.version === version && !isPending?.(savedCopy.data);
  const { isStale } = useResource(resource, isCurrent ? null : arg);

  useEffect(() => {
    if (isStale || !savedCopy || savedCopy.version === version) return;
    void updateCopies((current) =>
      current.map((copy) => (copy.key === savedCopy.key ? { ...copy, version } : copy)),
    );
  }, [isStale, savedCopy, version, updateCopies]);

  return savedCopy?.data;
}
