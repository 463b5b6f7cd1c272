import type { Translation } from '@ayari/domain/languages';
import type { tabs as english } from '../en/tabs';

export const tabs: Translation<typeof english> = {
  Home: 'Mwanzo',
  Chat: 'Gumzo',
  Wallet: 'Pochi',
  Profile: 'Wasifu',
};
