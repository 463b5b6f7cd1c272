import type { Translation } from '@ayari/domain/languages';
import type { safety as english } from '../en/safety';

export const safety: Translation<typeof english> = {
  panel: {
    title: 'Votre sécurité',
    share: 'Partager mon trajet',
    tips: 'Conseils',
    addContacts: 'Ajouter un contact de confiance',
    addContactsHint: 'Pour que SOS sache à qui écrire',
  },
  location: {
    allow: 'Autoriser la position pour SOS',
    reason: 'Elle ne figure que dans un SMS que vous envoyez',
    denied: 'La position est désactivée pour Ayari',
    deniedHint: 'Autorisez-la dans vos réglages. SOS fonctionne sans elle.',
  },
  sos: {
    title: 'SOS',
    hold: 'Maintenir pour SOS',
    holding: 'Maintenez encore',
    confirmTitle: 'Avez-vous besoin d’aide maintenant\u00a0?',
    confirmMessage: 'SOS prépare un appel d’urgence et un SMS pour vos proches.',
    confirm: 'Ouvrir SOS',
    notSent:
      'Ayari n’a appelé ni prévenu personne. C’est à vous d’appeler et d’envoyer le SMS, sans données mobiles.',
    numberLabel: 'Numéro d’urgence · {{country}}',
    call: 'Appeler le {{number}}',
    callFallback: 'Pas de réponse\u00a0? Essayez le {{number}}',
    dialFailed:
      'Le téléphone ne s’est pas ouvert. Composez le {{number}} sur n’importe quel appareil.',
    recipients: 'À {{names}}',
    noRecipients: 'Vous choisissez le destinataire',
    textContacts: 'Écrire à mes contacts',
    textAnyone: 'Écrire à quelqu’un',
    textFailed: 'L’application SMS ne s’est pas ouverte. Utilisez une autre application.',
    shareMessage: 'Utiliser une autre appli',
    message: {
      opening: 'SOS. J’ai besoin d’aide. C’est {{name}}.',
      position: 'Ma position {{age}}\u00a0: {{url}}',
      noPosition: 'Mon téléphone n’a pas de position à envoyer.',
      closing: 'Si je ne réponds pas, appelez le {{numbers}}.',
    },
    age: {
      now: 'à l’instant',
      minutes: 'il y a {{count}} min',
      hours: 'il y a {{count}} h',
      days: 'il y a {{count}} jours',
    },
  },
  contacts: {
    title: 'Contacts de confiance',
    intro:
      'SOS prépare pour ces personnes un SMS avec votre trajet et votre dernière position connue. Dites-leur que vous les avez choisies.',
    count: '{{count}} sur {{max}}',
    privacy:
      'Les autres membres ne voient pas cette liste et Ayari ne contacte jamais ces personnes. Une copie reste sur ce téléphone, même sans données.',
    emptyTitle: 'Qui prévenir en cas de besoin\u00a0?',
    emptyMessage:
      'Ajoutez jusqu’à {{max}} personnes. SOS leur prépare un SMS avec votre trajet et votre dernière position connue.',
    add: 'Ajouter un contact',
    full: 'Votre liste est pleine. Retirez un contact pour en ajouter un autre.',
    name: 'Nom',
    phone: 'Numéro de mobile',
    added: '{{name}} fait partie de vos contacts de confiance',
    remove: 'Retirer {{name}}',
    removeTitle: 'Retirer {{name}}\u00a0?',
    removeMessage: 'Votre SMS de SOS ne sera plus adressé à ce numéro.',
  },
  menu: {
    open: 'Signaler ou bloquer',
    report: 'Signaler',
    reportHint: 'Expliquez les faits à un modérateur',
    blockHint: 'Plus de messages ni de réservations entre vous',
    unblockHint: 'Autoriser à nouveau messages et réservations',
  },
  block: {
    action: 'Bloquer',
    title: 'Bloquer {{name}}\u00a0?',
    message:
      'Vous ne pourrez plus vous écrire ni réserver ensemble, et cette personne ne sera pas prévenue. Un trajet déjà prévu reste valable tant que vous ne l’annulez pas.',
    done: 'Vous avez bloqué {{name}}',
  },
  unblock: {
    action: 'Débloquer',
    label: 'Débloquer {{name}}',
    title: 'Débloquer {{name}}\u00a0?',
    message:
      'Cette personne pourra de nouveau vous écrire et demander vos trajets et vos voitures.',
    done: 'Vous avez débloqué {{name}}',
  },
  blocked: {
    title: 'Personnes bloquées',
    intro:
      'Ces personnes ne peuvent ni vous écrire ni réserver avec vous. Elles n’en ont pas été informées.',
    emptyTitle: 'Vous n’avez bloqué personne',
    emptyMessage:
      'Pour bloquer quelqu’un, ouvrez le menu en haut de son profil ou de votre discussion.',
  },
  deletedAccount: 'Compte supprimé',
  report: {
    title: {
      person: 'Signaler une personne',
      chat: 'Signaler une discussion',
      message: 'Signaler un message',
    },
    evidence: {
      person:
        'Un modérateur reçoit vos derniers messages et votre dernier trajet avec cette personne. Elle ne saura pas qui l’a signalée.',
      chat: 'Un modérateur reçoit les derniers messages de cette discussion. Ses membres ne sauront pas qui l’a signalée.',
      message:
        'Un modérateur reçoit ce message et ceux qui le précèdent. Son auteur ne saura pas qui l’a signalé.',
    },
    category: 'Quel est le problème\u00a0?',
    categories: {
      harassment: 'Harcèlement ou menaces',
      unsafe_driving: 'Conduite dangereuse',
      fraud: 'Arnaque ou vol',
      false_identity: 'Fausse identité',
      inappropriate_content: 'Contenu choquant',
      other: 'Autre chose',
    },
    details: 'Que s’est-il passé\u00a0?',
    detailsHint: 'Facultatif. Précisez si possible où et quand.',
    alsoBlock: 'Bloquer aussi {{name}}',
    urgent:
      'En danger maintenant\u00a0? Un signalement n’est pas lu tout de suite. Appelez le {{number}} ({{country}}).',
    send: 'Envoyer le signalement',
    sentTitle: 'Signalement envoyé',
    sentMessage: 'Merci. Un modérateur le lira et pourra suspendre le compte.',
  },
};
