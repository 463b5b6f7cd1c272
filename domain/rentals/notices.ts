import type { NoticeDefinition } from '../notices/definition';

export const RENTAL_NOTICES = {
  rental_requested: {
    tone: 'info',
    sendsSms: true,
    en: {
      title: 'New rental request',
      body: '{{name}} asks for your {{subject}}, {{dates}}. Approve or decline in Rental requests.',
    },
    fr: {
      title: 'Nouvelle demande de location',
      body: '{{name}} demande votre {{subject}} ({{dates}}). Répondez dans Demandes de location.',
    },
    sw: {
      title: 'Ombi jipya la kukodi',
      body: '{{name}} anaomba {{subject}} yako, {{dates}}. Kubali au kataa kwenye Maombi ya kukodi.',
    },
  },
  rental_approved: {
    tone: 'success',
    sendsSms: true,
    en: {
      title: 'Rental approved',
      body: '{{name}} approved the {{subject}} for {{dates}}. You paid {{amount}}.',
    },
    fr: {
      title: 'Location acceptée',
      body: '{{name}} a accepté : {{subject}} ({{dates}}). Vous avez payé {{amount}}.',
    },
    sw: {
      title: 'Ombi limekubaliwa',
      body: '{{name}} amekubali {{subject}} kwa {{dates}}. Umelipa {{amount}}.',
    },
  },
  rental_funds_needed: {
    tone: 'warning',
    sendsSms: true,
    en: {
      title: 'Top up to get the car',
      body: '{{name}} wants to approve the {{subject}}, but your wallet needs to hold {{amount}}. Top up, then tell them.',
    },
    fr: {
      title: 'Faites un dépôt pour avoir la voiture',
      body: '{{name}} veut accepter ({{subject}}), mais il faut {{amount}} dans votre portefeuille. Faites un dépôt, puis prévenez cette personne.',
    },
    sw: {
      title: 'Ongeza pesa upate gari',
      body: '{{name}} anataka kukubali {{subject}}, lakini pochi yako inahitaji kuwa na {{amount}}. Ongeza pesa, kisha umjulishe.',
    },
  },
  rental_declined: {
    tone: 'warning',
    sendsSms: true,
    en: {
      title: 'Request declined',
      body: 'The {{subject}} is not available to you for {{dates}}. You paid nothing.',
    },
    fr: {
      title: 'Demande refusée',
      body: '{{subject}} : pas disponible pour vous ({{dates}}). Vous n’avez rien payé.',
    },
    sw: {
      title: 'Ombi limekataliwa',
      body: '{{subject}} haipatikani kwako {{dates}}. Hujalipa chochote.',
    },
  },
  rental_expired: {
    tone: 'warning',
    sendsSms: false,
    en: {
      title: 'Request expired',
      body: 'Your request for the {{subject}}, {{dates}}, was not approved in time. You paid nothing.',
    },
    fr: {
      title: 'Demande expirée',
      body: 'Votre demande ({{subject}}, {{dates}}) n’a pas été acceptée à temps. Vous n’avez rien payé.',
    },
    sw: {
      title: 'Muda wa ombi umeisha',
      body: 'Ombi lako la {{subject}}, {{dates}}, halikukubaliwa kwa wakati. Hujalipa chochote.',
    },
  },
  rental_request_cancelled: {
    tone: 'info',
    sendsSms: false,
    en: {
      title: 'Request cancelled',
      body: 'The request for the {{subject}}, {{dates}}, was cancelled. Nothing was paid.',
    },
    fr: {
      title: 'Demande annulée',
      body: 'La demande ({{subject}}, {{dates}}) a été annulée. Rien n’a été payé.',
    },
    sw: {
      title: 'Ombi limeghairiwa',
      body: 'Ombi la {{subject}}, {{dates}}, limeghairiwa. Hakuna kilicholipwa.',
    },
  },
  rental_refunded: {
    tone: 'danger',
    sendsSms: true,
    en: {
      title: 'Rental cancelled',
      body: 'Your rental of the {{subject}}, {{dates}}, was cancelled. {{amount}} is back in your wallet.',
    },
    fr: {
      title: 'Location annulée',
      body: 'Votre location ({{subject}}, {{dates}}) a été annulée. Remboursement : {{amount}}.',
    },
    sw: {
      title: 'Ukodishaji umeghairiwa',
      body: 'Ukodishaji wako wa {{subject}}, {{dates}}, umeghairiwa. {{amount}} zimerudi kwenye pochi yako.',
    },
  },
  rental_cancelled: {
    tone: 'warning',
    sendsSms: true,
    en: {
      title: 'Rental cancelled',
      body: 'The rental of your {{subject}} to {{name}}, {{dates}}, was cancelled and refunded.',
    },
    fr: {
      title: 'Location annulée',
      body: 'La location de votre {{subject}} à {{name}}, {{dates}}, a été annulée et remboursée.',
    },
    sw: {
      title: 'Ukodishaji umeghairiwa',
      body: 'Ukodishaji wa {{subject}} yako kwa {{name}}, {{dates}}, umeghairiwa na pesa zimerudishwa.',
    },
  },
  rental_handed_over: {
    tone: 'success',
    sendsSms: true,
    en: {
      title: 'Handover confirmed',
      body: '{{name}} confirmed receiving your {{subject}}. You can give the keys.',
    },
    fr: {
      title: 'Remise confirmée',
      body: '{{name}} a confirmé la remise de votre {{subject}}. Vous pouvez donner les clés.',
    },
    sw: {
      title: 'Makabidhiano yamethibitishwa',
      body: '{{name}} amethibitisha kupokea {{subject}} yako. Unaweza kumpa funguo.',
    },
  },
  rental_condition_recorded: {
    tone: 'info',
    sendsSms: false,
    en: {
      title: 'Condition recorded',
      body: '{{name}} recorded the photos, fuel and odometer of the {{subject}}. Check them.',
    },
    fr: {
      title: 'État des lieux enregistré',
      body: '{{name}} a enregistré les photos, le carburant et le compteur ({{subject}}). Vérifiez-les.',
    },
    sw: {
      title: 'Hali ya gari imerekodiwa',
      body: '{{name}} amerekodi picha, mafuta na odomita ya {{subject}}. Zikague.',
    },
  },
  rental_return_claimed: {
    tone: 'info',
    sendsSms: true,
    en: {
      title: 'Is your car back?',
      body: '{{name}} says your {{subject}} is back. Answer within 48 hours, or the rental closes by itself.',
    },
    fr: {
      title: 'Votre voiture est-elle rendue ?',
      body: '{{name}} dit avoir rendu votre {{subject}}. Sans réponse sous 48 heures, la location sera close.',
    },
    sw: {
      title: 'Je, gari lako limerudi?',
      body: '{{name}} anasema amerudisha {{subject}} yako. Jibu ndani ya saa 48, la sivyo ukodishaji utafungwa.',
    },
  },
  rental_return_denied: {
    tone: 'danger',
    sendsSms: true,
    en: {
      title: 'Return not confirmed',
      body: '{{name}} says the {{subject}} is not back. Contact them now.',
    },
    fr: {
      title: 'Retour non confirmé',
      body: '{{name}} dit ne pas avoir récupéré sa voiture ({{subject}}). Prenez contact maintenant.',
    },
    sw: {
      title: 'Urejeshaji haujathibitishwa',
      body: '{{name}} anasema {{subject}} haijarudi. Wasiliana naye sasa.',
    },
  },
  rental_returned: {
    tone: 'success',
    sendsSms: false,
    en: {
      title: 'Rental finished',
      body: 'Your rental of the {{subject}} is finished. Rate {{name}}.',
    },
    fr: {
      title: 'Location terminée',
      body: 'Votre location ({{subject}}) est terminée. Notez {{name}}.',
    },
    sw: {
      title: 'Ukodishaji umekamilika',
      body: 'Ukodishaji wako wa {{subject}} umekamilika. Mpe {{name}} alama.',
    },
  },
  rental_released: {
    tone: 'warning',
    sendsSms: false,
    en: {
      title: 'Rental closed by Ayari',
      body: 'Ayari closed the overdue rental of the {{subject}} and paid {{amount}} to {{name}}.',
    },
    fr: {
      title: 'Location close par Ayari',
      body: 'Ayari a clos la location en retard ({{subject}}) et versé {{amount}} à {{name}}.',
    },
    sw: {
      title: 'Ayari imefunga ukodishaji',
      body: 'Ayari imefunga ukodishaji uliochelewa wa {{subject}} na kumlipa {{name}} {{amount}}.',
    },
  },
  rental_earned: {
    tone: 'success',
    sendsSms: false,
    en: {
      title: 'You earned {{amount}}',
      body: '{{amount}} for lending your {{subject}} to {{name}} is in your wallet.',
    },
    fr: {
      title: 'Vous avez gagné {{amount}}',
      body: 'La location de votre {{subject}} à {{name}} vous a rapporté {{amount}}.',
    },
    sw: {
      title: 'Umepata {{amount}}',
      body: '{{amount}} za kumkodisha {{name}} {{subject}} yako ziko kwenye pochi yako.',
    },
  },
  rental_overdue_borrower: {
    tone: 'danger',
    sendsSms: true,
    en: {
      title: 'The car is overdue',
      body: 'Return the {{subject}} to {{name}} now. Ayari reviews any car that is 48 hours late.',
    },
    fr: {
      title: 'La voiture est en retard',
      body: 'Rendez la voiture ({{subject}}) à {{name}} maintenant. Ayari examine tout retard de 48 heures.',
    },
    sw: {
      title: 'Gari limechelewa',
      body: 'Mrudishie {{name}} {{subject}} sasa. Ayari hukagua gari lolote lililochelewa saa 48.',
    },
  },
  rental_overdue_owner: {
    tone: 'danger',
    sendsSms: true,
    en: {
      title: 'Your car is overdue',
      body: 'Your {{subject}} is due back from {{name}}. If you have it, confirm the return. A report opens once it is 48 hours late.',
    },
    fr: {
      title: 'Votre voiture est en retard',
      body: '{{name}} devait rendre votre {{subject}}. Si vous l’avez, confirmez le retour. Un signalement s’ouvre après 48 heures de retard.',
    },
    sw: {
      title: 'Gari lako limechelewa',
      body: '{{name}} alipaswa kurudisha {{subject}} yako. Ikiwa unalo, thibitisha. Ripoti hufunguliwa likichelewa saa 48.',
    },
  },
  rental_car_delayed: {
    tone: 'warning',
    sendsSms: true,
    en: {
      title: 'Your car may be late',
      body: 'The {{subject}} you booked for {{dates}} is not back from its last rental. Ask {{name}}, or cancel for a full refund.',
    },
    fr: {
      title: 'Votre voiture risque un retard',
      body: 'La voiture réservée ({{subject}}, {{dates}}) n’est pas encore rendue. Contactez {{name}}, ou annulez avec remboursement total.',
    },
    sw: {
      title: 'Gari lako huenda likachelewa',
      body: '{{subject}} uliyohifadhi kwa {{dates}} bado haijarudishwa. Muulize {{name}}, au ghairi urudishiwe pesa zote.',
    },
  },
  rental_reported: {
    tone: 'danger',
    sendsSms: false,
    en: {
      title: 'Overdue car reported',
      body: 'The {{subject}} is 48 hours late. A report has gone to Ayari’s moderators.',
    },
    fr: {
      title: 'Retard signalé',
      body: 'La voiture ({{subject}}) a 48 heures de retard. Un signalement a été transmis aux modérateurs d’Ayari.',
    },
    sw: {
      title: 'Gari lililochelewa limeripotiwa',
      body: '{{subject}} imechelewa saa 48. Ripoti imetumwa kwa wasimamizi wa Ayari.',
    },
  },
} satisfies Record<string, NoticeDefinition>;

export type RentalNoticeKind = keyof typeof RENTAL_NOTICES;
