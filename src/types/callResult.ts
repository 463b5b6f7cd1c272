import type { Failure } from '@ayari/domain/errors';

export type CallResult<Output> = { ok: true; output: Output } | { ok: false; failure: Failure };
