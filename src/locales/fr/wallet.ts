import type { Translation } from '@ayari/domain/languages';
import type { wallet as english } from '../en/wallet';

export const wallet: Translation<typeof english> = {
  title: 'Portefeuille',
  amount: 'Montant',
  currency: 'Devise',
  available: 'Disponible : {{amount}}',
  presets: 'Choix rapides',
  amountTooLarge: 'Le maximum par opération est de {{amount}}.',
  offlineReason: 'Les paiements nécessitent une connexion.',
  balance: {
    title: 'Solde disponible',
    debt: 'Un paiement a été repris. Faites un dépôt pour réutiliser votre portefeuille.',
    clearing: '{{amount}} de plus en validation',
    clearingHint:
      'Les gains d’un trajet sont disponibles dès que le passager le confirme, ou après 24 heures.',
  },
  history: {
    emptyTitle: 'Rien pour le moment',
    emptyMessage: 'Vos dépôts, paiements et gains s’afficheront ici.',
    tokens: 'Codes d’électricité',
    noTokens: 'Aucun code pour le moment',
  },
  row: {
    booking: '{{seats}}, {{from}} → {{to}}',
    rental: '{{car}}, {{days}}',
    topup: 'Dépôt',
    airtime: 'Crédit {{provider}}',
    electricity: 'Code {{provider}}',
    withdrawal: 'Retrait',
    forfeit: 'Solde abandonné',
    payment: 'Paiement',
    earning: 'Gain',
    refund: 'Remboursement',
    refundGiven: 'Remboursé au passager',
    reversal: 'Repris par le service de paiement',
  },
  state: { pending: 'En attente', succeeded: 'Réussi', failed: 'Échec', reversed: 'Annulé' },
  topUp: {
    title: 'Déposer',
    submit: 'Déposer {{amount}}',
    note: 'Aucuns frais. L’argent est ajouté dès que votre paiement est confirmé.',
    tryAgain: 'Recommencer',
    sheetTitle: 'Paiement',
    promptTitle: 'Validez sur votre téléphone',
    promptMessage:
      'Une demande mobile money a été envoyée à votre téléphone. Saisissez-y votre code secret.',
    checkoutTitle: 'Réglez sur la page de paiement',
    checkoutMessage: 'Terminez le paiement sur cette page, puis revenez.',
    openCheckout: 'Ouvrir la page',
    unsafeCheckout:
      'Le lien de paiement n’est pas sécurisé : Ayari ne l’ouvrira pas. Faites un nouveau dépôt.',
    checkoutFailed:
      'La page de paiement n’a pas pu s’ouvrir. Vérifiez que ce téléphone a un navigateur.',
    pending:
      'Le paiement attend sa confirmation. Vous pouvez quitter cet écran : nous vous donnerons le résultat.',
    succeeded: 'L’argent est dans votre portefeuille.',
    failed: 'Le paiement n’a pas abouti, et rien n’a été ajouté.',
    reversed: 'Le service de paiement a repris ce paiement.',
    differentAmount:
      'Vous avez demandé {{requested}}, et le service de paiement a confirmé {{confirmed}}.',
  },
  pay: {
    submit: 'Payer {{amount}}',
    viewTopUp: 'Voir le dépôt en attente',
    topUpAndContinue: 'Déposer {{amount}} et continuer',
  },
  recharge: {
    title: 'Recharger',
    airtime: 'Crédit',
    electricity: 'Électricité',
    ownNumber: 'Mon numéro',
    country: 'Pays',
    target: { airtime: 'Numéro de téléphone', electricity: 'Numéro de compteur' },
    provider: { airtime: 'Opérateur', electricity: 'Fournisseur' },
    chooseProvider: {
      airtime: 'Choisissez un opérateur.',
      electricity: 'Choisissez un fournisseur.',
    },
    notOffered: {
      airtime: 'Le crédit n’est pas encore proposé dans ce pays.',
      electricity: 'L’électricité n’est pas encore proposée dans ce pays.',
    },
    confirmHint: {
      airtime: 'Vérifiez le numéro : un crédit envoyé ne peut pas être repris.',
      electricity: 'Vérifiez le nom : le code ne fonctionne que sur ce compteur.',
    },
    invalidMeter: 'Saisissez les chiffres inscrits sur le compteur ou sur sa carte.',
    confirmTitle: 'Vérifier et payer',
    customer: 'Client',
  },
  withdraw: {
    title: 'Retirer',
    submit: 'Retirer {{amount}}',
    destination: 'Vers votre mobile money',
    hint: 'Aucuns frais. Le retrait minimum est de {{amount}}.',
    verifyTitle: 'Vérifiez d’abord votre téléphone',
    verifyMessage:
      'Les retraits vont uniquement sur le compte mobile money de votre propre numéro vérifié.',
    verifyAction: 'Vérifier mon téléphone',
  },
  receipt: {
    title: 'Reçu',
    shareTitle: 'Reçu Ayari',
    date: 'Date',
    type: 'Type',
    reference: 'Référence',
    token: 'Code',
    numberedToken: 'Code {{number}} sur {{total}}',
    tokenHint: 'Saisissez ce code sur le compteur {{meter}}.',
    tokenOrderHint: 'Saisissez les codes dans cet ordre sur le compteur {{meter}}.',
    viewTrip: 'Voir le trajet',
    viewRental: 'Voir la location',
    debitPending:
      'En attente du fournisseur. Ne payez pas à nouveau : nous vous donnerons le résultat, et vous rembourserons en cas d’échec.',
    debitFailed: 'L’opération n’a pas abouti. L’argent est revenu dans votre portefeuille.',
    partlyDelivered:
      'Le fournisseur a livré {{confirmed}}. Le reste est revenu dans votre portefeuille.',
  },
};
