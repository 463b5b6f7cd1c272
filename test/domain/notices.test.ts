import { NOTICE_DEFINITIONS } from '@ayari/domain/notices/kinds';
import { renderNotice } from '@ayari/domain/notices/renderNotice';
import { expect, test } from 'vitest';

function listPlaceholders({ title, body }) {
  return [...new Set(`${title} ${body}`.match(/{{\w+}}/g))].sort();
}

test.each(Object.entries(NOTICE_DEFINITIONS))(
  'the notice %s has the same placeholders in every language',
  (_, { en, fr, sw }) => {
    expect([listPlaceholders(fr), listPlaceholders(sw)]).toEqual([
      listPlaceholders(en),
      listPlaceholders(en),
    ]);
  },
);

test('a placeholder inside a name stays text', () => {
  const params = { name: '{{seats}}', seats: 2 };
  expect(renderNotice({ kind: 'booking_requested', params }, 'en').body).toContain('{{seats}}');
});
