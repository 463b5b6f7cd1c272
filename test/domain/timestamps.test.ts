import { decodeTimestamps, encodeTimestamps } from '@ayari/domain/timestamps';
import { expect, test } from 'vitest';

test('encodes a numeric *_at field as a date at any depth', () => {
  const encoded = encodeTimestamps({ due_at: 5, stops: [{ stop_at: 7 }] });
  expect(encoded).toEqual({ due_at: new Date(5), stops: [{ stop_at: new Date(7) }] });
});

test('leaves other numbers and null timestamps unchanged', () => {
  expect(encodeTimestamps({ lat: 5, due_at: null })).toEqual({ lat: 5, due_at: null });
});

test('decodes a timestamp to whole milliseconds', () => {
  class Timestamp {
    toMillis = () => 1000.75;
  }
  expect(decodeTimestamps({ last: { created_at: new Timestamp() } })).toEqual({
    last: { created_at: 1000 },
  });
});
