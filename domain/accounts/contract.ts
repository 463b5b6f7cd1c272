import { z } from 'zod/v3';
import { defineCallable } from '../callables';
import { LANGUAGES } from '../languages';
import { LIMITS } from '../limits';
import { CURRENCIES, currencySchema } from '../money/currencies';
import { phoneSchema } from '../phones/parsePhone';
import { photoUrlSchema } from '../photos/photoUrl';
import { countryCodeSchema } from '../places/countries';
import { amountSchema, createLineSchema } from '../schemas';
import { townIdSchema } from '../towns/towns';
import { GENDERS } from './documents';
import type { GenderRefusalCode } from './genderChange';

const languageSchema = z.enum(LANGUAGES);

const codeFields = {
  phone: phoneSchema,
  code: z.string().length(LIMITS.signInCodeDigits).regex(/^\d+$/),
};

/** A balance too small to withdraw, which the user has seen and agreed to give up. */
const forfeitSchema = z.object({ amount: amountSchema, currency: currencySchema }).strict();

export const accountContract = {
  sendSignInCode: defineCallable('public', { phone: phoneSchema, language: languageSchema }, {}),
  verifySignInCode: defineCallable('public', codeFields, { token: z.string() }),
  verifyPhone: defineCallable('command', codeFields, {}),
  saveProfile: defineCallable(
    'account',
    {
      display_name: createLineSchema(1, LIMITS.nameLength).refine((name) => /\p{L}/u.test(name)),
      phone: phoneSchema,
      gender: z.enum(GENDERS),
      country: countryCodeSchema,
      home_town_id: townIdSchema,
      photo_url: photoUrlSchema.nullable(),
      language: languageSchema,
    },
    {},
  ),
  setLanguage: defineCallable('command', { language: languageSchema }, {}),
  setSmsNotices: defineCallable('command', { sms_notices: z.boolean() }, {}),
  deleteAccount: defineCallable(
    'account',
    { forfeits: z.array(forfeitSchema).max(CURRENCIES.length) },
    {},
  ),
};

export type AccountRefusalCode =
  | GenderRefusalCode
  | 'sms_failed'
  | 'too_many_codes'
  | 'too_many_network_codes'
  | 'too_many_codes_today'
  | 'code_incorrect'
  /** Also the answer for a used code, and for a number that was sent none. */
  | 'code_expired'
  | 'code_locked'
  | 'phone_taken'
  | 'phone_suspended'
  | 'rides_remain'
  | 'rentals_remain'
  | 'payment_remains'
  | 'balance_remains'
  | 'small_balance_remains'
  | 'debt_remains';
