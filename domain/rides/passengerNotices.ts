import type { NoticeDefinition } from '../notices/definition';

export const PASSENGER_NOTICES = {
  booking_accepted: {
    tone: 'success',
    sendsSms: true,
    en: {
      title: 'Your trip is confirmed',
      body: '{{name}} accepted: {{seats}}, {{route}}, {{time}}. You paid {{amount}}.',
    },
    fr: {
      title: 'Votre trajet est confirmé',
      body: '{{name}} a accepté : {{seats}}, {{route}}, {{time}}. Vous avez payé {{amount}}.',
    },
    sw: {
      title: 'Safari yako imethibitishwa',
      body: '{{name}} amekubali: {{seats}}, {{route}}, {{time}}. Umelipa {{amount}}.',
    },
  },
  booking_declined: {
    tone: 'warning',
    sendsSms: false,
    en: {
      title: 'Request declined',
      body: '{{name}} can’t take you on {{route}}, {{time}}. Nothing was charged. See other rides.',
    },
    fr: {
      title: 'Demande refusée',
      body: '{{name}} ne peut pas vous prendre pour {{route}}, {{time}}. Rien n’a été débité. Voyez les autres trajets.',
    },
    sw: {
      title: 'Ombi limekataliwa',
      body: '{{name}} hawezi kukuchukua {{route}}, {{time}}. Hujatozwa chochote. Angalia safari nyingine.',
    },
  },
  booking_expired: {
    tone: 'warning',
    sendsSms: false,
    en: {
      title: 'Request expired',
      body: 'Your request for {{route}}, {{time}} was not accepted in time. Nothing was charged. See other rides.',
    },
    fr: {
      title: 'Demande expirée',
      body: 'Votre demande pour {{route}}, {{time}} n’a pas été acceptée à temps. Rien n’a été débité. Voyez les autres trajets.',
    },
    sw: {
      title: 'Muda wa ombi umeisha',
      body: 'Ombi lako la {{route}}, {{time}} halikukubaliwa kwa wakati. Hujatozwa chochote. Angalia safari nyingine.',
    },
  },
  booking_needs_funds: {
    tone: 'warning',
    sendsSms: true,
    en: {
      title: 'Top up to keep your seat',
      body: '{{name}} wants to accept your request for {{route}}, but your wallet is {{amount}} short. Top up, then tell the driver.',
    },
    fr: {
      title: 'Faites un dépôt pour garder votre place',
      body: '{{name}} veut accepter votre demande pour {{route}}, mais il vous manque {{amount}}. Faites un dépôt, puis écrivez-lui.',
    },
    sw: {
      title: 'Ongeza pesa ubaki na kiti chako',
      body: '{{name}} anataka kukubali ombi lako la {{route}}, lakini pochi yako imepungukiwa {{amount}}. Ongeza pesa, kisha umjulishe.',
    },
  },
  booking_request_cancelled: {
    tone: 'warning',
    sendsSms: false,
    en: {
      title: 'Request cancelled',
      body: 'Your request for {{route}}, {{time}} was cancelled. Nothing was charged. See other rides.',
    },
    fr: {
      title: 'Demande annulée',
      body: 'Votre demande pour {{route}}, {{time}} a été annulée. Rien n’a été débité. Voyez les autres trajets.',
    },
    sw: {
      title: 'Ombi limeghairiwa',
      body: 'Ombi lako la {{route}}, {{time}} limeghairiwa. Hujatozwa chochote. Angalia safari nyingine.',
    },
  },
  booking_cancelled: {
    tone: 'danger',
    sendsSms: true,
    en: {
      title: 'Your trip was cancelled',
      body: 'Your trip {{route}}, {{time}} was cancelled. {{amount}} is back in your wallet. See other rides.',
    },
    fr: {
      title: 'Votre trajet est annulé',
      body: 'Votre trajet {{route}}, {{time}} est annulé. Nous vous avons remboursé {{amount}}. Voyez les autres trajets.',
    },
    sw: {
      title: 'Safari yako imeghairiwa',
      body: 'Safari yako {{route}}, {{time}} imeghairiwa. {{amount}} zimerudi kwenye pochi yako. Angalia safari nyingine.',
    },
  },
  booking_remainder_refunded: {
    tone: 'success',
    sendsSms: false,
    en: {
      title: 'The rest of your fare is back',
      body: 'The ride {{route}}, {{time}} was cancelled, so the other {{amount}} is back in your wallet.',
    },
    fr: {
      title: 'Le reste vous est remboursé',
      body: 'Le trajet {{route}}, {{time}} est annulé : nous vous avons remboursé les {{amount}} restants.',
    },
    sw: {
      title: 'Nauli iliyobaki imerudi',
      body: 'Safari {{route}}, {{time}} imeghairiwa, kwa hiyo {{amount}} zilizobaki zimerudi kwenye pochi yako.',
    },
  },
  ride_delayed: {
    tone: 'warning',
    sendsSms: false,
    en: {
      title: 'Your driver is running late',
      body: '{{name}} now expects to reach {{town}} on {{time}}.',
    },
    fr: {
      title: 'Votre trajet a du retard',
      body: '{{name}} prévoit maintenant d’être à {{town}} le {{time}}.',
    },
    sw: {
      title: 'Dereva wako amechelewa',
      body: '{{name}} sasa anatarajia kufika {{town}} {{time}}.',
    },
  },
  ride_meeting_point_changed: {
    tone: 'warning',
    sendsSms: false,
    en: {
      title: 'The meeting point changed',
      body: '{{name}} changed where you meet in {{town}} on {{time}}. Check your trip.',
    },
    fr: {
      title: 'Le lieu de rendez-vous a changé',
      body: '{{name}} a changé le lieu de rendez-vous à {{town}} pour le {{time}}. Consultez votre trajet.',
    },
    sw: {
      title: 'Mahali pa kukutana pamebadilika',
      body: '{{name}} amebadilisha mahali pa kukutana {{town}}, {{time}}. Angalia safari yako.',
    },
  },
  booking_completed: {
    tone: 'info',
    sendsSms: false,
    en: {
      title: 'How was your trip?',
      body: '{{route}} with {{name}} is marked complete. Confirm and rate it, or report a problem within 24 hours.',
    },
    fr: {
      title: 'Comment s’est passé le trajet ?',
      body: '{{route}} avec {{name}} est terminé. Confirmez et notez-le, ou signalez un problème sous 24 heures.',
    },
    sw: {
      title: 'Safari ilikuwaje?',
      body: 'Safari {{route}} na {{name}} imekamilika. Ithibitishe na uikadirie, au ripoti tatizo ndani ya saa 24.',
    },
  },
  dispute_refunded: {
    tone: 'success',
    sendsSms: true,
    en: {
      title: 'You were refunded',
      body: 'Your report about {{route}}, {{time}} was accepted. {{amount}} is back in your wallet.',
    },
    fr: {
      title: 'Remboursement effectué',
      body: 'Votre signalement pour {{route}}, {{time}} est accepté. Nous vous avons remboursé {{amount}}.',
    },
    sw: {
      title: 'Umerejeshewa pesa',
      body: 'Ripoti yako kuhusu {{route}}, {{time}} imekubaliwa. {{amount}} zimerudi kwenye pochi yako.',
    },
  },
  dispute_rejected: {
    tone: 'warning',
    sendsSms: false,
    en: {
      title: 'Your report was reviewed',
      body: 'A moderator reviewed {{route}}, {{time}} and paid the {{amount}} to the driver.',
    },
    fr: {
      title: 'Votre signalement a été examiné',
      body: 'Un modérateur a examiné {{route}}, {{time}} et a versé les {{amount}} au conducteur.',
    },
    sw: {
      title: 'Ripoti yako imekaguliwa',
      body: 'Msimamizi amekagua {{route}}, {{time}} na amemlipa dereva {{amount}}.',
    },
  },
} satisfies Record<string, NoticeDefinition>;
