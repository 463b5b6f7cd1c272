/** Settles like `promise`, or resolves with `fallback` after `timeoutMs`. */
export function resolveWithin<Value>(
  promise: Promise<Value>,
  timeoutMs: number,
  fallback: Value,
): Promise<Value> {
  return new Promise((resolve, reject) => {
    const timeout = setTimeout(() => resolve(fallback), timeoutMs);
    void promise.then(resolve, reject).finally(() => clearTimeout(timeout));
  });
}
