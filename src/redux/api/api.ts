import type { Failure } from '@ayari/domain/errors';
import { createApi, fakeBaseQuery } from '@reduxjs/toolkit/query/react';

/** Features add their endpoints through the functions in resources.ts. */
export const api = createApi({
  baseQuery: fakeBaseQuery<Failure>(),
  // A listener outlives its last screen by this many seconds, so that going back costs no reads.
  keepUnusedDataFor: 120,
  endpoints: () => ({}),
});
