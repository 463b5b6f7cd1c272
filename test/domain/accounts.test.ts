import { PHONE_REPLACED_SMS, renderCodeSms } from '@ayari/domain/accounts/smsTexts';
import { LANGUAGES } from '@ayari/domain/languages';
import { expect, test } from 'vitest';

const SINGLE_GSM_SEGMENT = /^[A-Za-z0-9 .,:'àèéù]{1,160}$/;

test.each(LANGUAGES)('each account SMS in %s fits one segment', (language) => {
  expect(renderCodeSms('123456', language)).toMatch(SINGLE_GSM_SEGMENT);
  expect(PHONE_REPLACED_SMS[language]).toMatch(SINGLE_GSM_SEGMENT);
});
