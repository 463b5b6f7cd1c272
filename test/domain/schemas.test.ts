import { createLineSchema, createTextSchema, idSchema } from '@ayari/domain/schemas';
import { expect, test } from 'vitest';

test.each(['', 'a/b', '..', '__name__', 'a'.repeat(129)])('refuses the id %j', (id) => {
  expect(idSchema.safeParse(id).success).toBe(false);
});

test('a line loses surplus whitespace and bidirectional overrides', () => {
  expect(createLineSchema(1, 60).parse('  Ada\u202e \n Obi ')).toBe('Ada Obi');
});

test('a combining accent counts as part of its letter', () => {
  expect(createLineSchema(1, 1).parse('e\u0301')).toBe('é');
});

test('a text keeps its line breaks', () => {
  expect(createTextSchema(0, 60).parse('one\r\ntwo')).toBe('one\ntwo');
});

test('a required text of invisible characters is refused', () => {
  expect(createTextSchema(1, 60).safeParse(' \u200b ').success).toBe(false);
});
