import { foldText } from '@ayari/domain/text/foldText';
import { expect, test } from 'vitest';

test.each([
  ['case and accents', 'YAOUNDÉ', 'yaounde'],
  ['stacked Yoruba marks', 'Ọ̀ṣọ́gbó', 'osogbo'],
  ['apostrophes', 'N’Djaména', 'ndjamena'],
  ['separators', '  Bobo–Dioulasso,\u00a0BF ', 'bobo dioulasso bf'],
  ['Hausa hooked letters', 'Ɗan Ƙano Ɓello', 'dan kano bello'],
  ['open vowels', 'Ɔsɛe', 'osee'],
  ['eng', 'Ŋom', 'ngom'],
  ['invisible characters', '\u200eLa\u200bgos', 'lagos'],
  ['full-width letters', 'Ｌａｇｏｓ', 'lagos'],
  ['Arabic vowels, hamza and teh marbuta', 'الإِسْكَنْدَرِيَّة', 'الاسكندريه'],
])('folds %s', (_, text, expected) => {
  expect(foldText(text)).toBe(expected);
});
