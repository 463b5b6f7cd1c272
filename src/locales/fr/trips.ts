import type { Translation } from '@ayari/domain/languages';
import type { trips as english } from '../en/trips';

export const trips: Translation<typeof english> = {
  title: 'Mes trajets',
  tabs: {
    driving: 'Conducteur',
    riding: 'Passager',
  },
  periodLabel: 'Quels trajets',
  periods: {
    upcoming: 'À venir',
    past: 'Passés',
  },
  empty: {
    upcomingRides: 'Aucun trajet prévu',
    pastRides: 'Aucun trajet passé',
    drivingMessage: 'Vous prenez la route ? Proposez vos places libres et partagez les frais.',
    upcomingBookings: 'Aucune réservation',
    pastBookings: 'Aucun voyage passé',
    ridingMessage: 'Trouvez un conducteur sur votre route et réservez une place.',
  },
  seatsTaken_one: 'Place prise : {{taken}} sur {{count}}',
  seatsTaken_other: 'Places prises : {{taken}} sur {{count}}',
  seatsTakenShort: 'Prises : {{taken}}/{{total}}',
  repeats: 'Régulier',
  needsFunds: 'Dépôt nécessaire',
  needsRating: 'Pas encore noté',
  itinerary: 'Itinéraire',
  tripText:
    'Je conduis avec Ayari : {{route}}. Départ {{departure}}, arrivée vers {{arrival}}. Voiture : {{car}}. Passagers : {{names}}.',
  status: {
    open: 'Ouvert aux réservations',
    full: 'Trajet complet',
    departed: 'En route',
    completed: 'Trajet terminé',
    cancelled: 'Trajet annulé',
  },
  request: {
    title: 'Demandes à traiter',
    deadline: 'Expire : {{time}}',
    awaitsFunds:
      'Nous avons demandé à ce passager de faire un dépôt. Réessayez d’accepter un peu plus tard.',
    declineTitle: 'Refuser cette demande ?',
    declineMessage: 'Nous préviendrons {{name}} et les places seront libérées.',
    declineConfirm: 'Refuser la demande',
    done: {
      accept: '{{name}} a payé : réservation confirmée.',
      decline: 'Vous avez refusé la demande de {{name}}.',
    },
  },
  passenger: {
    title: 'Passagers',
    emptyTitle: 'Pas encore de passagers',
    emptyMessage: 'Nous vous préviendrons dès la première réservation.',
    message: 'Écrire à {{name}}',
    rate: 'Noter ce passager',
    cancel: 'Annuler la réservation',
    cancelTitle: 'Annuler cette réservation ?',
    cancelMessage: '{{name}} récupère {{amount}}. L’annulation figurera sur votre profil.',
    cancelConfirm: 'Annuler et rembourser',
    keep: 'Garder la réservation',
    refunded: '{{name}} a récupéré {{amount}}.',
    lateCancellation:
      'Annulation dans les 24 heures avant le départ : {{amount}} s’ajoute à vos gains.',
  },
  boarding: {
    enter: 'Saisir son code',
    title: 'Code d’embarquement',
    prompt:
      'Demandez à {{name}} le code de sa réservation. Facultatif, il atteste votre rencontre.',
    checking: 'Vérification…',
    attemptsLeft_one: '{{count}} essai restant',
    attemptsLeft_other: '{{count}} essais restants',
    wrong_one: 'Le dernier code était faux. {{count}} essai restant.',
    wrong_other: 'Le dernier code était faux. {{count}} essais restants.',
    locked: 'Il ne reste aucun essai. Le passager peut voyager sans le code.',
    pending:
      'Le code {{code}} est enregistré, mais pas encore vérifié. Il le sera au retour du réseau.',
    verified: 'Le code de {{name}} est correct.',
    refused: '{{name}} : {{reason}}',
    boarded: 'À bord',
  },
  dispute: {
    reasons: {
      driver_no_show: 'Ce passager signale votre absence',
      wrong_car_or_driver: 'Ce passager signale une autre voiture ou un autre conducteur',
    },
    message:
      'Le montant est bloqué. Si vous êtes d’accord, remboursez-le. Sinon, un modérateur tranchera.',
    refund: 'Accepter et rembourser {{amount}}',
    contest: 'Je conteste : contacter l’assistance',
    confirmTitle: 'Rembourser {{amount}} ?',
    confirmMessage: '{{name}} récupère la totalité et le signalement est clos. C’est définitif.',
    confirm: 'Rembourser',
  },
  earnings: {
    title: 'Gains',
    held: 'Payé par les passagers',
    frozen: 'Bloqué pour examen',
    clearing: 'En cours de validation',
    available: 'Versé sur votre portefeuille',
    heldNote: 'Ayari garde ces sommes jusqu’à ce que vous terminiez le trajet.',
    clearingNote:
      'Chaque somme est disponible dès que le passager confirme le trajet, ou à partir du {{time}}.',
  },
  delay: {
    label: 'En retard ?',
    hint: 'Un geste suffit pour donner à chaque passager sa nouvelle heure.',
    done: 'La nouvelle heure a été envoyée à vos passagers.',
  },
  complete: {
    open: 'Terminer le trajet',
    title: 'Tout le monde est arrivé ?',
    message:
      'Les sommes passent sur votre portefeuille. Chacune est disponible dès la confirmation du passager, ou après 24 heures.',
    confirm: 'Oui, terminer',
    done: 'Merci d’avoir conduit.',
  },
  cancel: {
    open: 'Annuler le trajet',
    title: 'Annuler ce trajet ?',
    scopeLabel: 'Ce trajet est régulier',
    scopes: {
      single: 'Cette date seulement',
      following: 'Cette date et les suivantes',
    },
    emptyMessage: 'Les passagers ne le trouveront plus. C’est définitif.',
    bookedMessage:
      'Chaque passager est prévenu et remboursé en totalité. Annuler un trajet avec des passagers confirmés figure sur votre profil.',
    confirm: {
      single: 'Annuler ce trajet',
      following: 'Annuler ces trajets',
    },
    keep: 'Garder le trajet',
    done_one: 'Votre trajet est annulé.',
    done_other: '{{count}} trajets sont annulés.',
  },
};
