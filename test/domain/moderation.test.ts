import { parseAction, readActionInput } from '@ayari/domain/moderation/actions';
import { expect, test } from 'vitest';

const parseFields = (fields) => parseAction(readActionInput(fields));

test.each([
  { action: 'hide rating', target: 'ratings/aB3' },
  { action: ' Hide_Rating ', target: ' /Ratings / aB3/ ' },
  { 'Action ': 'HIDE-RATING', ' TARGET': 'ratings aB3' },
  { action: 'hideRating', target: 'ratings/aB3', note: 'Abusive comment' },
])('%j hides the rating aB3', (fields) => {
  expect(parseFields(fields)).toEqual({
    name: 'hide rating',
    target: { collection: 'ratings', id: 'aB3' },
  });
});

test('a gender is read in any case', () => {
  expect(
    parseFields({ action: 'set gender', target: 'users/u1', gender: ' Female' }),
  ).toMatchObject({ gender: 'female' });
});

test.each([
  [{}, '"action" to one of: refund, release, hide rating, set gender'],
  [{ action: 'refnud', target: 'bookings/b1' }, '"action"'],
  [{ action: 7, target: 'bookings/b1' }, '"action"'],
  [{ action: 'refund' }, '"target" to bookings/<id> or rentals/<id>'],
  [{ action: 'refund', target: 'b1' }, '"target"'],
  [{ action: 'refund', target: 'users/b1' }, '"target"'],
  [{ action: 'refund', target: 'bookings/b1/b2' }, '"target"'],
  [{ action: 'refund', target: 'bookings/..' }, '"target"'],
  [{ action: 'set gender', target: 'users/u1', gender: 'woman' }, '"gender" to one of: female'],
])('%j gives an error that names the field', (fields, expected) => {
  expect(parseFields(fields)).toEqual({ error: expect.stringContaining(expected) });
});
