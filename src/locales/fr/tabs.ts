import type { Translation } from '@ayari/domain/languages';
import type { tabs as english } from '../en/tabs';

export const tabs: Translation<typeof english> = {
  Home: 'Accueil',
  Chat: 'Messages',
  Wallet: 'Portefeuille',
  Profile: 'Profil',
};
