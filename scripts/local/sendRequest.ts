/** Sends a request without a body, and throws unless the response's status is 2xx. */
export async function sendRequest(method: 'POST' | 'DELETE', url: string): Promise<void> {
  const response = await fetch(url, { method });
  if (!response.ok) {
    throw new Error(`${method} ${url} answered ${response.status}: ${await response.text()}`);
  }
}
