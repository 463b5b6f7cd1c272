import type { NoticeDefinition } from '../notices/definition';

export const MODERATION_NOTICES = {
  account_suspended: {
    tone: 'danger',
    sendsSms: true,
    en: {
      title: 'Account suspended',
      body: 'Your account is suspended and any upcoming trips are cancelled. Open the app to see why and whom to contact.',
    },
    fr: {
      title: 'Compte suspendu',
      body: 'Votre compte est suspendu et vos trajets à venir sont annulés. Ouvrez l’appli pour voir le motif et qui contacter.',
    },
    sw: {
      title: 'Akaunti imesimamishwa',
      body: 'Akaunti yako imesimamishwa na safari zijazo zimeghairiwa. Fungua programu uone sababu na wa kuwasiliana naye.',
    },
  },
  account_restored: {
    tone: 'success',
    sendsSms: true,
    en: {
      title: 'Account restored',
      body: 'Your account is active again. Trips that were cancelled stay cancelled.',
    },
    fr: {
      title: 'Compte rétabli',
      body: 'Votre compte est de nouveau actif. Les trajets annulés le restent.',
    },
    sw: {
      title: 'Akaunti imerejeshwa',
      body: 'Akaunti yako inatumika tena. Safari zilizoghairiwa hazirudishwi.',
    },
  },
  gender_corrected: {
    tone: 'info',
    sendsSms: false,
    en: {
      title: 'Profile corrected',
      body: 'A moderator changed the gender on your account. If this is wrong, write to us from Help.',
    },
    fr: {
      title: 'Profil corrigé',
      body: 'Un modérateur a modifié le genre indiqué sur votre compte. En cas d’erreur, écrivez-nous depuis l’Aide.',
    },
    sw: {
      title: 'Wasifu umerekebishwa',
      body: 'Msimamizi amebadilisha jinsia kwenye akaunti yako. Kama si sahihi, tuandikie kupitia Msaada.',
    },
  },
} satisfies Record<string, NoticeDefinition>;
