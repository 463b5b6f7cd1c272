import { expect, it } from 'vitest';
import { normalizeDigits } from '@ayari/domain/text/normalizeDigits';

it.each([
  ' 045 190 ',
  '045-190',
  '04.51.90',
  '\u200e045\u00a0190',
  '٠٤٥١٩٠',
  '۰۴۵۱۹۰',
  '０４５１９０',
])('normalizes %j to ASCII digits', (text) => {
  expect(normalizeDigits(text)).toBe('045190');
});

it('keeps a letter so that validation can reject it', () => {
  expect(normalizeDigits('O45 190')).toBe('O45190');
});
