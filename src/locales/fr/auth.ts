import type { Translation } from '@ayari/domain/languages';
import type { auth as english } from '../en/auth';

export const auth: Translation<typeof english> = {
  tagline: 'Allons plus loin, ensemble.',
  highlights: {
    rides: {
      title: 'Partagez la route',
      text: 'Entre villes, aussi entre femmes',
    },
    cars: {
      title: 'Empruntez une voiture',
      text: 'À un voisin, sans paperasse',
    },
    wallet: {
      title: 'Un seul portefeuille',
      text: 'Trajets, crédit et électricité',
    },
  },
  withPhone: 'Continuer par téléphone',
  withGoogle: 'Continuer avec Google',
  googleFailed: 'La connexion Google n’a pas abouti. Réessayez ou utilisez votre numéro.',
  unreachable: 'Ayari est injoignable. Vérifiez votre connexion et réessayez.',
  agreement: 'En continuant, vous acceptez nos conditions et notre politique de confidentialité.',
  links: {
    Terms: 'Conditions',
    Privacy: 'Confidentialité',
    Help: 'Aide',
  },
  language: {
    title: 'Langue',
    change: 'Langue : {{name}}',
    device: 'Comme mon téléphone',
  },
  signIn: {
    title: 'Connexion',
    message: 'Première visite ou retour, nous vous envoyons un code par SMS. Pas de mot de passe.',
  },
  phone: {
    heading: 'Quel est votre numéro ?',
    label: 'Numéro de téléphone',
    hint: 'Les autres membres ne le voient jamais.',
    send: 'Envoyer le code',
  },
  code: {
    heading: 'Saisissez votre code',
    sentTo: 'Nous avons envoyé {{digits}} chiffres par SMS au {{phone}}.',
    label: 'Code',
    hint: 'Ne le partagez jamais. Ayari ne vous le demandera pas.',
    incomplete: 'Saisissez les {{digits}} chiffres.',
    verify: 'Vérifier',
    resend: 'Envoyer un nouveau code',
    resendIn: 'Nouveau code dans {{seconds}} s',
    resent: 'Nouveau code envoyé. L’ancien ne fonctionne plus.',
    changeNumber: 'Changer de numéro',
  },
  verifyPhone: {
    title: 'Vérifier le numéro',
    message:
      'Un numéro vérifié ajoute une coche à votre profil. Il sert ensuite à vous connecter et à recevoir vos retraits.',
    changeTitle: 'Changer de numéro',
    changeMessage:
      'Votre nouveau numéro remplace le {{phone}} pour la connexion, les retraits et les SMS.',
    done: 'Votre numéro est vérifié',
    doneMessage: 'Le {{phone}} sert désormais à vous connecter et à recevoir vos retraits.',
  },
  signOut: {
    action: 'Se déconnecter',
    title: 'Se déconnecter d’Ayari ?',
    message:
      'Vos trajets et votre argent restent sur votre compte. Les brouillons, messages non envoyés et copies hors ligne sont effacés de ce téléphone.',
  },
  suspended: {
    title: 'Votre compte est suspendu',
    message:
      'Vous ne pouvez plus réserver, proposer, discuter ni payer pour le moment. Vos trajets et locations à venir ont été annulés. L’argent de votre portefeuille reste à vous.',
    reason: 'Motif',
    emergencyCall: 'Urgence : appeler le {{number}}',
    noReason: 'Aucun motif n’a été indiqué. Demandez-le-nous.',
    reference: 'Référence du compte : {{id}}',
    wallet: 'Voir mon portefeuille',
  },
  deletion: {
    title: 'Supprimer mon compte',
    warning: 'C’est définitif',
    conditions:
      'Terminez ou annulez d’abord vos trajets et locations, puis videz votre portefeuille.',
    removedTitle: 'Ce qui est supprimé',
    removed:
      'Votre profil, numéro, photo, vos voitures, alertes, contacts de confiance et les notes reçues.',
    keptTitle: 'Ce qui reste',
    kept: 'Vos messages envoyés, les relevés de paiement et les preuves des signalements. Les notes données restent, sans votre nom.',
    suspendedNote: 'Ce compte étant suspendu, son numéro ne pourra pas en ouvrir un autre.',
    confirmTitle: 'Supprimer définitivement votre compte ?',
    confirmMessage: 'Personne ne pourra le rétablir, pas même Ayari.',
    confirm: 'Supprimer définitivement',
    keep: 'Garder mon compte',
    forfeitTitle: 'Renoncer à {{amount}} ?',
    forfeitMessage:
      'Cette somme est trop faible pour un retrait. Elle sera perdue avec votre compte.',
    forfeit: 'Y renoncer et supprimer',
    blocked: 'Votre compte n’a pas été supprimé',
    open: {
      MyTrips: 'Ouvrir Mes trajets',
      RentalRequests: 'Ouvrir les locations',
      WalletHistory: 'Ouvrir l’historique',
      Withdraw: 'Retirer',
      TopUp: 'Déposer',
      Help: 'Contacter l’assistance',
    },
    done: 'Votre compte a été supprimé.',
  },
};
