import type { Failure } from '@ayari/domain/errors';
import type { Language } from '@ayari/domain/languages';
import { accountRefusals } from './refusals/accounts';
import { alertRefusals } from './refusals/alerts';
import { chatRefusals } from './refusals/chat';
import { commonRefusals } from './refusals/common';
import { photoRefusals } from './refusals/photos';
import { ratingRefusals } from './refusals/ratings';
import { rentalRefusals } from './refusals/rentals';
import { rideRefusals } from './refusals/rides';
import { safetyRefusals } from './refusals/safety';
import { walletRefusals } from './refusals/wallet';
import type { RefusalTexts } from './refusals/refusalTexts';

const TEXTS: RefusalTexts<Failure['code']> = {
  ...accountRefusals,
  ...alertRefusals,
  ...chatRefusals,
  ...commonRefusals,
  ...photoRefusals,
  ...ratingRefusals,
  ...rentalRefusals,
  ...rideRefusals,
  ...safetyRefusals,
  ...walletRefusals,
};

export function getFailureTexts(language: Language): Record<Failure['code'], string> {
  const entries = Object.entries(TEXTS).map(([code, texts]) => [code, texts[language]]);
  return Object.fromEntries(entries) as Record<Failure['code'], string>;
}
