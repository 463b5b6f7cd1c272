const TIMEOUT_MS = 120_000;

/** Sends a request without a body, and throws unless the response's status is 2xx. */
export async function sendRequest(method: 'POST' | 'PUT' | 'DELETE', url: string): Promise<void> {
  const response = await fetch(url, { method, signal: AbortSignal.timeout(TIMEOUT_MS) });
  if (!response.ok) {
    throw new Error(`${method} ${url} answered ${response.status}: ${await response.text()}`);
  }
}
