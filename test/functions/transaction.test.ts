import { Refusal } from '@ayari/domain/errors';
import { expect, test, vi } from 'vitest';
import { redactNumbers } from '../../functions/src/core/log';
import { createRequestKey, runOnce } from '../../functions/src/core/replay';
import { runTransaction } from '../../functions/src/core/transaction';
import { createTestServer } from '../support/testServer';

const PRICE = { id: 'route', prices: [1] };
const KEY = createRequestKey('user', 'bookRide', 'request', { seats: 1 });

test('a read sees an earlier write of the same transaction', async () => {
  const document = await runTransaction(createTestServer(), (tx) => {
    tx.set('routePrices', PRICE);
    return tx.find('routePrices', PRICE.id);
  });
  expect(document).toEqual(PRICE);
});

test('a thrown refusal discards the writes and the effects', async () => {
  const server = createTestServer();
  const effect = vi.fn();
  const result = runOnce(server, KEY, (tx) => {
    tx.set('routePrices', PRICE);
    tx.afterCommit(effect);
    throw new Refusal('unavailable');
  });
  await expect(result).rejects.toMatchObject({ code: 'unavailable' });
  expect(await server.listDocuments('routePrices')).toEqual([]);
  expect(effect).not.toHaveBeenCalled();
});

test('a returned refusal commits the writes', async () => {
  const server = createTestServer();
  const result = runOnce(server, KEY, (tx) => {
    tx.set('routePrices', PRICE);
    return new Refusal('unavailable');
  });
  await expect(result).rejects.toMatchObject({ code: 'unavailable' });
  expect(await server.listDocuments('routePrices')).toEqual([PRICE]);
});

test('a failed effect does not fail the committed command', async () => {
  const result = await runTransaction(createTestServer(), (tx) => {
    tx.afterCommit(() => Promise.reject(new Error('SMS provider timeout')));
    return 'committed';
  });
  expect(result).toBe('committed');
});

test('a repeated request id replays the first output', async () => {
  const server = createTestServer();
  await runOnce(server, KEY, () => ({ attempt: 1 }));
  expect(await runOnce(server, KEY, () => ({ attempt: 2 }))).toEqual({ attempt: 1 });
});

test('a refusal is not replayed', async () => {
  const server = createTestServer();
  await expect(runOnce(server, KEY, () => new Refusal('busy'))).rejects.toThrow();
  expect(await runOnce(server, KEY, () => ({ attempt: 2 }))).toEqual({ attempt: 2 });
});

test('a request id that is reused with another input is refused', async () => {
  const server = createTestServer();
  await runOnce(server, KEY, () => ({}));
  const otherKey = createRequestKey('user', 'bookRide', 'request', { seats: 2 });
  await expect(runOnce(server, otherKey, () => ({}))).rejects.toMatchObject({
    code: 'request_id_reused',
  });
});

test.each(['+234 802 123 4567', '482913', '1234-5678-9012-3456-7890'])(
  'a logged error loses the number %s',
  (number) => {
    expect(redactNumbers(`rejected ${number}`)).not.toMatch(/\d/);
  },
);
