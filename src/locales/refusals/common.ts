import type { CommonRefusalCode, DeviceFailureCode } from '@ayari/domain/errors';
import type { RefusalTexts } from './refusalTexts';

export const commonRefusals: RefusalTexts<CommonRefusalCode | DeviceFailureCode> = {
  offline: {
    en: 'You are offline. Connect and try again.',
    fr: 'Vous êtes hors ligne. Connectez-vous puis réessayez.',
    sw: 'Huna mtandao. Unganisha kisha ujaribu tena.',
  },
  outcome_unknown: {
    en: 'We don’t know yet whether that went through. It is safe to retry: it will not happen twice.',
    fr: 'Nous ne savons pas encore si l’opération a abouti. Réessayez sans risque : elle ne sera pas faite deux fois.',
    sw: 'Bado hatujui kama imefanikiwa. Ni salama kujaribu tena: haitafanyika mara mbili.',
  },
  storage_full: {
    en: 'Ayari can’t save anything on this phone. Free up some storage space.',
    fr: 'Ayari ne peut rien enregistrer sur ce téléphone. Libérez de l’espace de stockage.',
    sw: 'Ayari haiwezi kuhifadhi chochote kwenye simu hii. Futa baadhi ya vitu upate nafasi.',
  },
  load_failed: {
    en: 'We couldn’t load this. Check your connection and try again.',
    fr: 'Chargement impossible. Vérifiez votre connexion puis réessayez.',
    sw: 'Imeshindwa kupakia. Angalia mtandao wako kisha ujaribu tena.',
  },
  unauthenticated: {
    en: 'Your session has ended. Sign in again.',
    fr: 'Votre session a expiré. Reconnectez-vous.',
    sw: 'Muda wako umeisha. Ingia tena.',
  },
  profile_required: {
    en: 'Save your profile first.',
    fr: 'Enregistrez d’abord votre profil.',
    sw: 'Hifadhi wasifu wako kwanza.',
  },
  suspended: {
    en: 'Your account is suspended.',
    fr: 'Votre compte est suspendu.',
    sw: 'Akaunti yako imesimamishwa.',
  },
  invalid_input: {
    en: 'Some details are not valid. Check them and try again.',
    fr: 'Certaines informations ne sont pas valides. Vérifiez-les puis réessayez.',
    sw: 'Baadhi ya maelezo si sahihi. Yakague kisha ujaribu tena.',
  },
  request_id_reused: {
    en: 'This was already sent with other details. Check what happened before trying again.',
    fr: 'Cette demande a déjà été envoyée avec d’autres informations. Vérifiez avant de réessayer.',
    sw: 'Ombi hili lilishatumwa na maelezo mengine. Kagua kabla ya kujaribu tena.',
  },
  not_found: {
    en: 'This is no longer available.',
    fr: 'Cet élément n’est plus disponible.',
    sw: 'Hiki hakipatikani tena.',
  },
  invalid_state: {
    en: 'This has just changed, so that is no longer possible.',
    fr: 'La situation vient de changer : ce n’est plus possible.',
    sw: 'Hali imebadilika, kwa hiyo haiwezekani tena.',
  },
  unavailable: {
    en: 'That is not possible right now.',
    fr: 'Ce n’est pas possible pour le moment.',
    sw: 'Hilo haliwezekani kwa sasa.',
  },
  insufficient_funds: {
    en: 'Your wallet is {{amount}} short.',
    fr: 'Il manque {{amount}} dans votre portefeuille.',
    sw: 'Pochi yako imepungukiwa {{amount}}.',
  },
  amount_changed: {
    en: 'The amount has changed to {{amount}}. Nothing was charged. Check it and confirm again.',
    fr: 'Le montant est maintenant de {{amount}}. Rien n’a été débité. Vérifiez puis confirmez à nouveau.',
    sw: 'Kiasi kimebadilika kuwa {{amount}}. Hujatozwa chochote. Kagua kisha uthibitishe tena.',
  },
  provider_unavailable: {
    en: 'This service is not available right now. Nothing was charged.',
    fr: 'Ce service n’est pas disponible pour le moment. Rien n’a été débité.',
    sw: 'Huduma hii haipatikani kwa sasa. Hujatozwa chochote.',
  },
  busy: {
    en: 'Many people are trying at once, and nothing was changed. Try again.',
    fr: 'Beaucoup de personnes essaient en même temps et rien n’a changé. Réessayez.',
    sw: 'Watu wengi wanajaribu kwa wakati mmoja, na hakuna kilichobadilika. Jaribu tena.',
  },
  too_many_requests: {
    en: 'You can have {{max}} requests waiting at a time. Cancel one or wait for an answer.',
    fr: 'Vous pouvez avoir {{max}} demandes en attente. Annulez-en une ou attendez une réponse.',
    sw: 'Unaweza kuwa na maombi {{max}} yanayosubiri. Ghairi moja au subiri jibu.',
  },
  too_many_rides: {
    en: 'You can offer up to {{max}} upcoming rides.',
    fr: 'Vous pouvez proposer jusqu’à {{max}} trajets à venir.',
    sw: 'Unaweza kutoa hadi safari {{max}} zijazo.',
  },
  too_many_cars: {
    en: 'You can list up to {{max}} cars.',
    fr: 'Vous pouvez proposer jusqu’à {{max}} voitures.',
    sw: 'Unaweza kuorodhesha hadi magari {{max}}.',
  },
  too_many_alerts: {
    en: 'You can keep up to {{max}} alerts. Remove one first.',
    fr: 'Vous pouvez garder jusqu’à {{max}} alertes. Supprimez-en une d’abord.',
    sw: 'Unaweza kuwa na hadi arifa {{max}} za njia. Ondoa moja kwanza.',
  },
  too_many_chats_today: {
    en: 'You can start {{max}} new chats a day. Try again tomorrow.',
    fr: 'Vous pouvez lancer {{max}} discussions par jour. Réessayez demain.',
    sw: 'Unaweza kuanzisha mazungumzo {{max}} kwa siku. Jaribu tena kesho.',
  },
  too_many_photos_today: {
    en: 'You can send {{max}} photos a day. Try again tomorrow.',
    fr: 'Vous pouvez envoyer {{max}} photos par jour. Réessayez demain.',
    sw: 'Unaweza kutuma picha {{max}} kwa siku. Jaribu tena kesho.',
  },
  too_many_reports_today: {
    en: 'You can send {{max}} reports a day. Try again tomorrow.',
    fr: 'Vous pouvez envoyer {{max}} signalements par jour. Réessayez demain.',
    sw: 'Unaweza kutuma ripoti {{max}} kwa siku. Jaribu tena kesho.',
  },
};
