import { setImmediate } from 'node:timers/promises';

import { GrpcStatus } from 'firebase-admin/firestore';
import { expect, test, vi } from 'vitest';

import { isContentionError, runInQueue } from '../../functions/src/core/contention';
import { createTestServer } from '../support/testServer';

const runForever = () => new Promise(() => {});

test.each([
  [GrpcStatus.ABORTED, 'Transaction lock timeout.', true],
  [GrpcStatus.INVALID_ARGUMENT, 'Transaction is invalid or closed.', true],
  [GrpcStatus.INVALID_ARGUMENT, 'The referenced transaction has expired.', true],
  [GrpcStatus.INVALID_ARGUMENT, 'The document is too large.', false],
  [GrpcStatus.DEADLINE_EXCEEDED, 'Deadline exceeded.', false],
])('isContentionError for code %i and "%s" is %s', (code, message, expected) => {
  expect(isContentionError(Object.assign(new Error(message), { code }))).toBe(expected);
});

test('a task waits for an earlier one with the same key', async () => {
  const server = createTestServer();
  const task = vi.fn();
  void runInQueue(server, 'ride', runForever);
  void runInQueue(server, 'ride', task);
  await setImmediate();
  expect(task).not.toHaveBeenCalled();
});

test('a task does not wait for another key', async () => {
  const server = createTestServer();
  void runInQueue(server, 'ride', runForever);
  expect(await runInQueue(server, 'car', async () => 'done')).toBe('done');
});

test('a rejected task does not fail the next one', async () => {
  const server = createTestServer();
  const results = await Promise.allSettled([
    runInQueue(server, 'ride', () => Promise.reject(new Error('Refused'))),
    runInQueue(server, 'ride', async () => 'done'),
  ]);
  expect(results.map(({ status }) => status)).toEqual(['rejected', 'fulfilled']);
});
