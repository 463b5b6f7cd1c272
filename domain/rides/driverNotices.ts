import type { NoticeDefinition } from '../notices/definition';

export const DRIVER_NOTICES = {
  booking_requested: {
    tone: 'info',
    sendsSms: true,
    en: {
      title: 'New seat request',
      body: '{{name}} asks for {{seats}}, {{route}}, {{time}}. Accept or decline in My trips.',
    },
    fr: {
      title: 'Nouvelle demande',
      body: '{{name}} demande {{seats}}, {{route}}, {{time}}. Répondez dans Mes trajets.',
    },
    sw: {
      title: 'Ombi jipya la kiti',
      body: '{{name}} anaomba {{seats}}, {{route}}, {{time}}. Kubali au kataa kwenye Safari zangu.',
    },
  },
  booking_instant: {
    tone: 'success',
    sendsSms: true,
    en: {
      title: 'New passenger',
      body: '{{name}} booked and paid for {{seats}}, {{route}}, {{time}}.',
    },
    fr: {
      title: 'Nouvelle réservation',
      body: '{{name}} a réservé et payé {{seats}}, {{route}}, {{time}}.',
    },
    sw: {
      title: 'Abiria mpya',
      body: '{{name}} amehifadhi na kulipia {{seats}}, {{route}}, {{time}}.',
    },
  },
  booking_request_withdrawn: {
    tone: 'info',
    sendsSms: false,
    en: {
      title: 'Request withdrawn',
      body: 'The request from {{name}} for {{route}}, {{time}} was withdrawn.',
    },
    fr: {
      title: 'Demande retirée',
      body: 'La demande de {{name}} pour {{route}}, {{time}} a été retirée.',
    },
    sw: {
      title: 'Ombi limeondolewa',
      body: 'Ombi la {{name}} la {{route}}, {{time}} limeondolewa.',
    },
  },
  booking_withdrawn: {
    tone: 'warning',
    sendsSms: true,
    en: {
      title: 'Booking cancelled',
      body: '{{name}} is no longer travelling with you: {{seats}}, {{route}}, {{time}}.',
    },
    fr: {
      title: 'Réservation annulée',
      body: '{{name}} ne voyage plus avec vous : {{seats}}, {{route}}, {{time}}.',
    },
    sw: {
      title: 'Nafasi imeghairiwa',
      body: '{{name}} hatasafiri nawe tena: {{seats}}, {{route}}, {{time}}.',
    },
  },
  ride_earning_cleared: {
    tone: 'success',
    sendsSms: false,
    en: {
      title: 'Your earning is ready',
      body: '{{amount}} from {{name}} for {{route}} is yours to spend or withdraw.',
    },
    fr: {
      title: 'Votre gain est disponible',
      body: 'Vous pouvez dépenser ou retirer les {{amount}} de {{name}} pour {{route}}.',
    },
    sw: {
      title: 'Mapato yako yako tayari',
      body: 'Sasa unaweza kutumia au kutoa {{amount}} kutoka kwa {{name}} za {{route}}.',
    },
  },
  dispute_driver_no_show: {
    tone: 'danger',
    sendsSms: true,
    en: {
      title: 'A passenger says you did not come',
      body: '{{name}} says you did not come for {{route}}, {{time}}. {{amount}} is on hold. Refund it, or a moderator will decide.',
    },
    fr: {
      title: 'Absence signalée',
      body: '{{name}} signale votre absence pour {{route}}, {{time}}. {{amount}} en attente : remboursez, ou un modérateur décidera.',
    },
    sw: {
      title: 'Abiria anasema hukufika',
      body: '{{name}} anasema hukufika kwa {{route}}, {{time}}. {{amount}} zimezuiliwa. Zirejeshe, au msimamizi ataamua.',
    },
  },
  dispute_wrong_car_or_driver: {
    tone: 'danger',
    sendsSms: true,
    en: {
      title: 'A passenger reports the wrong car or driver',
      body: '{{name}} reports the wrong car or driver for {{route}}, {{time}}. {{amount}} is on hold. Refund it, or a moderator will decide.',
    },
    fr: {
      title: 'Autre voiture ou conducteur signalé',
      body: '{{name}} signale une autre voiture ou un autre conducteur pour {{route}}, {{time}}. {{amount}} en attente : remboursez, ou un modérateur décidera.',
    },
    sw: {
      title: 'Abiria ameripoti gari au dereva tofauti',
      body: '{{name}} ameripoti gari au dereva tofauti kwa {{route}}, {{time}}. {{amount}} zimezuiliwa. Zirejeshe, au msimamizi ataamua.',
    },
  },
  dispute_upheld: {
    tone: 'warning',
    sendsSms: false,
    en: {
      title: 'Fare refunded',
      body: 'A moderator refunded {{amount}} to {{name}} for {{route}}, {{time}}.',
    },
    fr: {
      title: 'Trajet remboursé',
      body: 'Un modérateur a remboursé {{amount}} à {{name}} pour {{route}}, {{time}}.',
    },
    sw: {
      title: 'Nauli imerejeshwa',
      body: 'Msimamizi amemrejeshea {{name}} {{amount}} za {{route}}, {{time}}.',
    },
  },
} satisfies Record<string, NoticeDefinition>;
