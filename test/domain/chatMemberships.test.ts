import { applyMessage, applyReadMarker, MAX_UNREAD_COUNT } from '@ayari/domain/chat/memberships';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { BOOKING_TRIP, buildMembership, buildMessage } from '../support/chatDocuments';

/** A number stands for a read marker. */
function applyEvents(events) {
  return events.reduce(
    (membership, event) =>
      typeof event === 'number'
        ? applyReadMarker(membership, event)
        : applyMessage(membership, event),
    buildMembership(),
  );
}

const timeArbitrary = fc.integer({ min: 1, max: 1000 });
const messageArbitrary = fc
  .tuple(fc.constantFrom('amina', 'tunde', 'ngozi'), timeArbitrary)
  .map(([sender_id, created_at]) =>
    buildMessage({ id: `${sender_id}${created_at}`, sender_id, created_at }),
  );
const eventArbitrary = fc.oneof({ arbitrary: messageArbitrary, weight: 60 }, timeArbitrary);

test('repeated and reordered events give the same membership', () => {
  const deliveries = fc
    .array(eventArbitrary, { maxLength: 250, size: 'max' })
    .chain((events) =>
      fc.tuple(
        fc.constant(events),
        fc.shuffledSubarray([...events, ...events], { minLength: 2 * events.length }),
      ),
    );
  fc.assert(
    fc.property(deliveries, ([events, redelivered]) => {
      expect(applyEvents(redelivered)).toEqual(applyEvents(events));
    }),
    { seed: 12, numRuns: 100 },
  );
});

test('a read marker clears only the messages up to its time', () => {
  const messages = [10, 20, 30].map((created_at) => buildMessage({ created_at }));
  expect(applyEvents([...messages, 20])).toMatchObject({ unread_times_ms: [30], has_unread: true });
});

test('the unread set is bounded', () => {
  const messages = Array.from({ length: 150 }, (_, index) =>
    buildMessage({ created_at: index + 1 }),
  );
  expect(applyEvents(messages).unread_times_ms).toHaveLength(MAX_UNREAD_COUNT);
});

test.each([
  ['a text from another member', {}, true],
  ['a booking request', { event: BOOKING_TRIP }, true],
  ['the member’s own text', { sender_id: 'amina' }, false],
  ['a group event', { event: { kind: 'member_left' } }, false],
] as const)('%s sets has_unread as expected', (_, fields, expected) => {
  expect(applyEvents([buildMessage(fields)]).has_unread).toBe(expected);
});
