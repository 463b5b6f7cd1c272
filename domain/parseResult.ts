/** The outcome of parsing typed text: the clean value, or a code that names the cause. */
export type ParseResult<Value, Code extends string> =
  { ok: true; value: Value } | { ok: false; code: Code };
