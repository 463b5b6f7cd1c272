import { z } from 'zod/v3';

/**
 * - `command`: an active user; one transaction; a repeated request id replays the first result.
 * - `payment`: a command that moves money, so the phone keeps its request id for longer.
 * - `account`: a command open to any signed-in user, with or without a profile or good standing.
 * - `query`: an active user; changes nothing and is never replayed.
 * - `public`: no sign-in; never replayed.
 */
export type CallableKind = 'command' | 'payment' | 'account' | 'query' | 'public';

/**
 * Unknown input fields are refused. The Firebase client sends `undefined` as `null`, so an
 * omissible field is `.nullable()`, never `.optional()`.
 */
export function defineCallable<
  Kind extends CallableKind,
  Input extends z.ZodRawShape,
  Output extends z.ZodRawShape,
>(kind: Kind, input: Input, output: Output) {
  return { kind, input: z.object(input).strict(), output: z.object(output) };
}
