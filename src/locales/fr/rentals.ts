import type { Translation } from '@ayari/domain/languages';
import type { rentals as english } from '../en/rentals';

export const rentals: Translation<typeof english> = {
  title: 'Location',
  roles: {
    owner: 'Propriétaire',
    borrower: 'Emprunteur',
  },
  tripsCompleted: 'Trajets effectués',
  tripsCancelled: 'Trajets annulés',
  returnDenied:
    'Le propriétaire dit ne pas avoir la voiture. La location reste ouverte jusqu’à sa confirmation.',
  deletedAccount: 'Compte supprimé',
  firstDay: 'Premier jour',
  lastDay: 'Dernier jour',
  held: 'Gardé par Ayari jusqu’au retour',
  refunded: 'Remboursé',
  shareText:
    'Ma location Ayari : {{car}}, {{dates}}, à {{town}}. Propriétaire : {{owner}}. Emprunteur : {{borrower}}.',
  list: {
    title: 'Demandes de location',
    lending: 'Je prête',
    borrowing: 'J’emprunte',
    live: 'En cours et à venir',
    past: 'Passées',
    empty: {
      owner: {
        title: 'Aucune demande pour vos voitures',
        message: 'Quand on demande une de vos voitures, vous acceptez ou refusez ici.',
      },
      borrower: {
        title: 'Vous n’avez demandé aucune voiture',
        message: 'Empruntez la voiture d’un voisin, sans carte ni paperasse.',
      },
    },
  },
  phases: {
    requested: {
      title: 'En attente d’accord',
      owner: 'Répondez avant le {{deadline}}. {{name}} paie {{amount}} dès que vous acceptez.',
      borrower:
        '{{name}} peut répondre jusqu’au {{deadline}}. Gardez {{amount}} dans votre portefeuille.',
    },
    awaiting_funds: {
      title: 'Dépôt nécessaire',
      owner: 'Nous avons demandé à {{name}} de faire un dépôt. Réessayez avant le {{deadline}}.',
      borrower:
        'Dès que vous avez {{amount}}, demandez à {{name}} d’accepter avant le {{deadline}}.',
    },
    approved: {
      title: 'Acceptée',
      owner:
        '{{name}} a payé. Le {{start}}, gardez les clés tant que sa confirmation de remise n’apparaît pas ici.',
      borrower:
        'Convenez d’un lieu pour le {{start}} avec {{name}}. Vous confirmerez la remise ici.',
    },
    handover_due: {
      title: 'Prête pour la remise',
      owner:
        'Gardez les clés tant que la confirmation de {{name}} n’apparaît pas ici. Sans elle, vous ne recevrez rien.',
      borrower:
        'Vérifiez la voiture et sa plaque avec {{name}}, puis confirmez la remise pour avoir les clés.',
    },
    active: {
      title: 'Remise confirmée',
      owner:
        '{{name}} a confirmé la remise : vous pouvez donner les clés. Retour prévu le {{end}} au plus tard.',
      borrower: 'Rendez la voiture à {{name}} le {{end}} au plus tard.',
    },
    overdue: {
      title: 'En retard',
      owner:
        'La voiture était attendue le {{end}} : contactez {{name}}. À 48 heures de retard, elle est signalée à Ayari.',
      borrower:
        'La voiture était attendue le {{end}} : rendez-la à {{name}}. À 48 heures de retard, elle est signalée à Ayari.',
    },
    return_claimed: {
      title: 'Retour à confirmer',
      owner:
        '{{name}} dit avoir rendu la voiture. Sans réponse avant le {{deadline}}, la location sera close.',
      borrower: 'Sans réponse de {{name}} avant le {{deadline}}, la location sera close.',
    },
    returned: {
      title: 'Rendue',
      owner: 'Vous avez gagné {{amount}}.',
      borrower: 'Merci d’avoir rendu la voiture.',
    },
    released: {
      title: 'Close par Ayari',
      owner: 'La voiture était en retard : Ayari vous a versé {{amount}}.',
      borrower: 'La voiture était en retard : Ayari a versé {{amount}} à {{name}}.',
    },
    declined: {
      title: 'Refusée',
    },
    dates_taken: {
      title: 'Dates déjà prises',
    },
    expired: {
      title: 'Demande expirée',
    },
    no_handover: {
      title: 'Jamais remise',
    },
    cancelled_by_owner: {
      title: 'Annulée par le propriétaire',
    },
    cancelled_by_borrower: {
      title: 'Annulée par l’emprunteur',
    },
    cancelled_by_moderation: {
      title: 'Annulée par Ayari',
    },
  },
  outcome: {
    unpaid: 'Rien n’a été payé.',
    owner: '{{name}} a reçu un remboursement total.',
    borrower: 'La totalité ({{amount}}) est remboursée dans votre portefeuille.',
  },
  actions: {
    approve: 'Accepter',
    topUp: 'Déposer {{amount}}',
    rate: 'Noter {{name}}',
    approveTitle: 'Prêter à {{name}} ?',
    approveMessage:
      '{{amount}} sont payés maintenant, et vous les recevez au retour de la voiture. Ayari ne fournit aucune assurance.',
    declineTitle: 'Refuser cette demande ?',
  },
  commands: {
    cancelRental: {
      label: 'Annuler la location',
      title: 'Annuler cette location ?',
      message:
        'Tout paiement est remboursé en totalité. Annuler une location acceptée compte sur votre profil.',
      confirm: 'Oui, annuler',
    },
    confirmHandover: {
      label: 'Confirmer la remise',
      title: 'Êtes-vous devant la voiture ?',
      message:
        'Confirmez seulement si la voiture et ses clés sont devant vous. Ensuite, plus d’annulation ni de remboursement.',
      confirm: 'Oui, je la prends',
    },
    claimReturn: {
      label: 'Je l’ai rendue',
      title: '{{name}} a la voiture ?',
      message:
        'Nous lui demanderons de confirmer. Sans réponse sous 48 heures, la location sera close.',
      confirm: 'Oui, elle est rendue',
    },
    returnRental: {
      label: 'Confirmer le retour',
      title: 'Votre voiture est-elle rendue ?',
      message: 'La location se termine et vous recevez {{amount}}.',
      confirm: 'Oui, je l’ai récupérée',
    },
    denyReturn: {
      label: 'Je n’ai pas la voiture',
      title: 'La voiture n’est pas rendue ?',
      message:
        'La location reste ouverte et nous prévenons {{name}}. À 48 heures de retard, elle est signalée à Ayari.',
      confirm: 'Elle n’est pas rendue',
    },
  },
  condition: {
    title: 'État de la voiture',
    intro:
      'Quatre photos, le carburant et le compteur vous protègent tous les deux. Chacun les voit, personne ne peut les modifier.',
    stages: {
      handover: 'Remise',
      return: 'Retour',
    },
    record: {
      handover: 'Noter l’état à la remise',
      return: 'Noter l’état au retour',
    },
    authors: {
      owner: 'Par le propriétaire',
      borrower: 'Par l’emprunteur',
    },
    sides: {
      front: 'Avant',
      back: 'Arrière',
      left: 'Côté gauche',
      right: 'Côté droit',
    },
    fuel: 'Carburant ou charge',
    fuelLevels: {
      empty: 'Vide',
      quarter: '1/4',
      half: '1/2',
      three_quarters: '3/4',
      full: 'Plein',
    },
    odometer: 'Compteur',
    odometerHint: 'En kilomètres entiers',
    kilometres: '{{distance}} km',
    driven: 'Distance parcourue',
    missing: 'Non enregistré',
    photoRequired: 'Ajoutez cette photo.',
    save: 'Enregistrer',
  },
};
