import type { AccountRefusalCode } from '@ayari/domain/accounts/contract';
import type { RefusalTexts } from './refusalTexts';

export const accountRefusals: RefusalTexts<AccountRefusalCode> = {
  sms_failed: {
    en: 'We couldn’t send the SMS. Check the number and try again.',
    fr: 'Le SMS n’a pas pu être envoyé. Vérifiez le numéro et réessayez.',
    sw: 'Hatukuweza kutuma SMS. Kagua namba kisha ujaribu tena.',
  },
  too_many_codes: {
    en: 'A number can get {{max}} codes an hour. Try again in {{minutes}} min.',
    fr: 'Un numéro peut recevoir {{max}} codes par heure. Réessayez dans {{minutes}} min.',
    sw: 'Namba moja inaweza kupata misimbo {{max}} kwa saa. Jaribu tena baada ya dakika {{minutes}}.',
  },
  too_many_network_codes: {
    en: 'Your network has reached its limit of {{max}} codes an hour. Try later, or use another connection.',
    fr: 'Votre réseau a atteint sa limite de {{max}} codes par heure. Réessayez plus tard ou changez de connexion.',
    sw: 'Mtandao wako umefikia kikomo cha misimbo {{max}} kwa saa. Jaribu baadaye au tumia mtandao mwingine.',
  },
  too_many_codes_today: {
    en: 'Ayari has reached its daily limit of codes. Try again tomorrow.',
    fr: 'Ayari a atteint sa limite quotidienne de codes. Réessayez demain.',
    sw: 'Ayari imefikia kikomo cha misimbo cha leo. Jaribu tena kesho.',
  },
  code_incorrect: {
    en: 'That code isn’t right. Tries left: {{remaining}}.',
    fr: 'Ce code est incorrect. Essais restants : {{remaining}}.',
    sw: 'Msimbo huo si sahihi. Majaribio yaliyobaki: {{remaining}}.',
  },
  code_expired: {
    en: 'That code has expired or was already used. Ask for a new one.',
    fr: 'Ce code a expiré ou a déjà servi. Demandez-en un nouveau.',
    sw: 'Msimbo huo umeisha muda au umeshatumika. Omba mwingine.',
  },
  code_locked: {
    en: 'This code stopped working after {{max}} wrong tries. Ask for a new one.',
    fr: 'Ce code est bloqué après {{max}} essais incorrects. Demandez-en un nouveau.',
    sw: 'Msimbo huu umefungwa baada ya majaribio {{max}} yasiyo sahihi. Omba mwingine.',
  },
  phone_taken: {
    en: 'This number already opens another Ayari account. Use another number, or sign out and sign in with this one.',
    fr: 'Ce numéro ouvre déjà un autre compte Ayari. Utilisez-en un autre, ou déconnectez-vous et connectez-vous avec celui-ci.',
    sw: 'Namba hii tayari inafungua akaunti nyingine ya Ayari. Tumia namba nyingine, au toka kisha uingie kwa namba hii.',
  },
  phone_suspended: {
    en: 'This number belonged to a suspended account and cannot open a new one. Contact support through Help.',
    fr: 'Ce numéro appartenait à un compte suspendu et ne peut pas en ouvrir un autre. Contactez l’assistance depuis l’Aide.',
    sw: 'Namba hii ilikuwa ya akaunti iliyosimamishwa na haiwezi kufungua nyingine. Wasiliana nasi kupitia Msaada.',
  },
  rides_remain: {
    en: 'You still have a ride or booking that isn’t finished or paid out. Finish or cancel it first.',
    fr: 'Un trajet ou une réservation n’est pas encore terminé ou réglé. Terminez-le ou annulez-le d’abord.',
    sw: 'Bado una safari au nafasi ambayo haijakamilika au kulipwa. Imalize au uighairi kwanza.',
  },
  rentals_remain: {
    en: 'You still have a car rental or request. Finish or cancel it first.',
    fr: 'Il vous reste une location ou une demande. Terminez-la ou annulez-la d’abord.',
    sw: 'Bado una ukodishaji wa gari au ombi. Umalize au ughairi kwanza.',
  },
  payment_remains: {
    en: 'A payment is still pending. Wait for its result first.',
    fr: 'Un paiement est encore en attente. Attendez d’abord son résultat.',
    sw: 'Kuna malipo yanayosubiri. Subiri matokeo yake kwanza.',
  },
  balance_remains: {
    en: 'Your wallet still holds {{amount}}. It has to be withdrawn or spent first.',
    fr: 'Votre portefeuille contient encore {{amount}}. Il faut d’abord les retirer ou les dépenser.',
    sw: 'Pochi yako bado ina {{amount}}. Lazima zitolewe au zitumike kwanza.',
  },
  small_balance_remains: {
    en: 'Your wallet holds {{amount}}, which is too little to withdraw.',
    fr: 'Votre portefeuille contient {{amount}}, trop peu pour un retrait.',
    sw: 'Pochi yako ina {{amount}}, kiasi kidogo mno kutolewa.',
  },
  debt_remains: {
    en: 'Your wallet owes {{amount}}. That has to be paid first.',
    fr: 'Votre portefeuille doit {{amount}}. Il faut d’abord régler cette somme.',
    sw: 'Pochi yako inadaiwa {{amount}}. Lazima deni hilo lilipwe kwanza.',
  },
  gender_locked: {
    en: 'You can’t change this while you have a women-only ride or booking.',
    fr: 'Impossible de le modifier tant que vous avez un trajet ou une réservation entre femmes.',
    sw: 'Huwezi kubadilisha hili ukiwa na safari au nafasi ya wanawake pekee.',
  },
  gender_needs_moderator: {
    en: 'After your first ride or booking, only support can change this to Female. Contact us through Help.',
    fr: 'Après un premier trajet ou une première réservation, seule l’assistance peut choisir « Femme ». Contactez-nous depuis l’Aide.',
    sw: 'Baada ya safari au nafasi yako ya kwanza, ni timu ya msaada pekee inayoweza kuweka Mwanamke. Wasiliana nasi kupitia Msaada.',
  },
};
