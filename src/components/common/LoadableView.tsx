import type { ReactNode } from 'react';
import type { Loadable } from '../../types/loadable';
import { LoadableFallback } from './LoadableFallback';
import { RefreshFailure } from './RefreshFailure';

interface LoadableViewProps<Data> {
  loadable: Loadable<Data>;
  /** Defaults to a SkeletonCard. */
  skeleton?: ReactNode;
  children: (data: Data) => ReactNode;
}

export function LoadableView<Data>({ loadable, skeleton, children }: LoadableViewProps<Data>) {
  if (loadable.data === undefined) {
    return <LoadableFallback loadable={loadable} skeleton={skeleton} />;
  }
  return (
    <>
      <RefreshFailure loadable={loadable} />
      {children(loadable.data)}
    </>
  );
}
