import type { Translation } from '@ayari/domain/languages';
import type { legal as english } from '../en/legal';

export const legal: Translation<typeof english> = {
  contact: {
    title: 'Écrivez-nous',
    reference: 'Compte {{id}}',
  },
  openFailed: 'Aucune application ne peut ouvrir ce lien.',
  tips: {
    title: 'Conseils de sécurité',
    intro: 'Si quelque chose vous inquiète, ne montez pas. Aucun trajet ne vaut votre sécurité.',
    sections: {
      choose: {
        title: 'Sachez avec qui vous partez',
        body: 'Lisez les avis et le nombre de trajets. La coche verte indique seulement qu’un numéro a été vérifié\u00a0: Ayari ne contrôle ni pièce d’identité ni permis.',
      },
      share: {
        title: 'Prévenez un proche',
        body: 'Utilisez «\u00a0Partager mon trajet\u00a0» avant de partir et ajoutez des contacts de confiance. Partez avec un téléphone chargé et du crédit pour un SMS.',
      },
      check: {
        title: 'Vérifiez avant de monter',
        body: 'Retrouvez-vous dans un lieu fréquenté et éclairé. Comparez la plaque, la voiture et le conducteur à votre réservation. Ne donnez votre code d’embarquement que sur place, si tout correspond.',
      },
      women: {
        title: 'Trajets entre femmes',
        body: 'Chaque membre déclare son genre. Si un homme est au volant, ne montez pas et signalez-le depuis votre réservation. Vous n’avez jamais à donner votre numéro ni votre adresse.',
      },
      road: {
        title: 'En route',
        body: 'Attachez votre ceinture, gardez votre téléphone sur vous et apportez de quoi boire et manger. En cas de doute, demandez à descendre dans un lieu fréquenté. En danger, maintenez SOS sur votre trajet.',
      },
      money: {
        title: 'Payez et discutez dans Ayari',
        body: 'Nous ne pouvons rembourser que ce qui a été payé avec votre portefeuille. Personne chez Ayari ne vous demandera votre code de connexion ni votre code secret mobile money.',
      },
      cars: {
        title: 'Prêter ou emprunter une voiture',
        body: 'Ayari ne fournit aucune assurance\u00a0: vérifiez que celle de la voiture couvre l’emprunteur. Photographiez la voiture ensemble. Ne donnez les clés que si votre appli affiche la remise comme confirmée.',
      },
    },
  },
  help: {
    title: 'Aide',
    sections: {
      code: {
        title: 'Je n’ai pas reçu mon code',
        body: 'Vérifiez le pays et le numéro, puis demandez un nouveau code. Seul le dernier code est valable, pendant {{codeMinutes}} minutes.',
      },
      pay: {
        title: 'Quand ma place est-elle payée\u00a0?',
        body: 'Quand le conducteur accepte. Avant cela, rien ne quitte votre portefeuille. Une demande sans réponse expire après {{requestHours}} heures, ou au départ.',
      },
      cancel: {
        title: 'Que récupérer si j’annule\u00a0?',
        body: 'Tout, si vous annulez plus de {{cancellationHours}} heures avant le départ. Ensuite, la moitié. Si le conducteur annule, tout vous est remboursé.',
      },
      dispute: {
        title: 'Le conducteur n’est pas venu',
        body: 'Ouvrez la réservation et choisissez «\u00a0Signaler un problème\u00a0» dans les {{clearingHours}} heures suivant le trajet. La somme est gelée. Elle vous est rendue si le conducteur accepte\u00a0; sinon, un modérateur tranche.',
      },
      earnings: {
        title: 'Quand utiliser mes gains\u00a0?',
        body: 'Quand le passager confirme le trajet, ou {{clearingHours}} heures après sa fin. Le prix d’une location vous revient au retour de la voiture. Les retraits se font en mobile money, vers votre numéro vérifié.',
      },
      pending: {
        title: 'Un paiement reste en attente',
        body: 'Ne payez pas une seconde fois. Nous relançons le prestataire et vous donnons le résultat. Une recharge ou un retrait qui échoue revient dans votre portefeuille. Les codes d’électricité restent sur le reçu.',
      },
      report: {
        title: 'Quelqu’un m’importune',
        body: 'Ouvrez le menu en haut de son profil ou de votre discussion, puis choisissez Signaler ou Bloquer. Pour signaler un message, appuyez longuement dessus. La personne n’est pas prévenue.',
      },
      gender: {
        title: 'Je ne peux pas modifier mon genre',
        body: 'Pour protéger les trajets entre femmes, il est verrouillé tant que vous en avez un, et ne peut passer à «\u00a0femme\u00a0» qu’avant votre premier trajet. Écrivez-nous\u00a0: un modérateur peut le corriger.',
      },
      offline: {
        title: 'Que faire sans connexion\u00a0?',
        body: 'Votre réservation, votre dernière recherche, votre solde et SOS restent disponibles. Vos messages attendent le retour du réseau. Réserver et payer demandent une connexion.',
      },
    },
  },
  terms: {
    title: 'Conditions',
    intro:
      'En utilisant Ayari, vous acceptez ces conditions. Elles ne limitent pas les droits que vous donne la loi de votre pays.',
    sections: {
      service: {
        title: 'Ce qu’est Ayari',
        body: 'Ayari met en relation des personnes qui partagent des trajets ou prêtent des voitures, et conserve leurs paiements. Chaque trajet ou location est un accord entre ces personnes. Ayari n’est pas un transporteur, ne contrôle ni identités, ni permis, ni véhicules, et ne fournit aucune assurance.',
      },
      account: {
        title: 'Votre compte',
        body: 'Vous devez avoir au moins 18 ans. Vous n’avez qu’un compte, avec votre vrai nom, votre propre numéro et votre genre réel. Ne communiquez jamais vos codes de connexion.',
      },
      rides: {
        title: 'Trajets',
        body: 'Le conducteur doit avoir un permis valide, un véhicule en bon état et les assurances ou autorisations exigées par la loi. Le prix est prélevé à l’acceptation et versé au conducteur à la fin du trajet. Seules les femmes peuvent proposer ou rejoindre un trajet entre femmes.',
      },
      refunds: {
        title: 'Annulations et litiges',
        body: 'Le remboursement est total si le conducteur annule, ou si vous annulez plus de {{cancellationHours}} heures avant le départ. Ensuite, jusqu’au départ, il est de moitié. Si le conducteur n’est pas venu, ou si la voiture ou le conducteur ne correspondait pas, vous pouvez contester jusqu’à votre confirmation du trajet ou {{clearingHours}} heures après sa fin. Sans accord du conducteur, un modérateur tranche.',
      },
      rentals: {
        title: 'Emprunter une voiture',
        body: 'Le prix est prélevé à l’accord du propriétaire et lui est versé au retour de la voiture. Chacun peut annuler avant la remise des clés, avec remboursement total. L’emprunteur doit avoir un permis valide et rendre la voiture à temps. Carburant, amendes, dommages et assurance se règlent entre eux.',
      },
      wallet: {
        title: 'Votre portefeuille',
        body: 'Ayari ne prend pas de frais, ne verse pas d’intérêts et ne convertit aucune devise. Les retraits vont uniquement vers votre numéro vérifié. Le crédit ou l’électricité livrés ne sont pas remboursables\u00a0: vérifiez le numéro. Si un prestataire annule un dépôt, il est déduit de votre portefeuille et tout solde négatif reste dû.',
      },
      conduct: {
        title: 'Comportement et suspension',
        body: 'Le harcèlement, les menaces, la fraude, la conduite dangereuse et les contenus sexuels, haineux ou illégaux sont interdits. Un modérateur peut retirer un contenu et suspendre un compte. Ses trajets et locations à venir sont alors annulés et l’autre partie est remboursée. Le membre suspendu voit le motif, peut consulter son portefeuille et nous écrire pour contester.',
      },
      sos: {
        title: 'SOS',
        body: 'SOS ouvre le téléphone et l’application SMS de votre appareil. Ayari n’est pas un service d’urgence, n’est pas prévenu quand vous utilisez SOS et ne peut garantir qu’un appel ou un SMS aboutisse.',
      },
    },
  },
  privacy: {
    title: 'Confidentialité',
    intro:
      'Ayari conserve ce qu’il faut pour organiser les trajets, gérer votre argent et protéger les membres. Il n’affiche aucune publicité et ne vend pas vos données.',
    sections: {
      stored: {
        title: 'Ce que nous conservons',
        body: 'Vos nom, numéro, genre, pays, ville, langue et photo. Vos trajets, réservations, voitures, locations, alertes, avis, messages et photos. Vos paiements, avec les numéros de téléphone et de compteur rechargés. Vos contacts de confiance, blocages et signalements. Contre les abus, nous comptons les codes de connexion par adresse réseau.',
      },
      visible: {
        title: 'Ce que voient les autres membres',
        body: 'Vos nom, photo, ville, date d’inscription, avis et nombres de trajets, la vérification de votre numéro, et vos annonces. Une plaque n’apparaît qu’après acceptation d’une demande. Ils ne voient jamais votre numéro, votre genre, votre portefeuille ni vos contacts de confiance, même si un trajet entre femmes montre que vous vous déclarez femme.',
      },
      location: {
        title: 'Position et photos',
        body: 'Avec votre accord, votre téléphone utilise sa position pour proposer la ville la plus proche et compléter le SMS de SOS. Votre position n’est jamais envoyée à Ayari. Nous ne recevons que les photos choisies et en retirons la localisation. Toute personne qui a le lien d’une photo peut l’ouvrir.',
      },
      moderators: {
        title: 'Messages et modérateurs',
        body: 'Les messages ne sont pas chiffrés de bout en bout. Les modérateurs peuvent lire les données des comptes et les messages pour traiter signalements, litiges et paiements. Un signalement garde une copie des messages, des photos et du trajet concernés.',
      },
      providers: {
        title: 'Qui d’autre traite vos données',
        body: 'Ayari est hébergé par Firebase (Google), éventuellement hors de votre pays. Les prestataires de SMS et de notifications reçoivent les textes que nous vous envoyons. Ceux de paiement et de recharge reçoivent le nécessaire. Les cartes viennent d’Apple ou de Google. Nous transmettons des données aux autorités quand la loi l’exige.',
      },
      phone: {
        title: 'Sur votre téléphone',
        body: 'Vos trajets, votre solde, vos discussions récentes et vos contacts de confiance sont enregistrés sur votre téléphone pour rester disponibles hors connexion. La déconnexion les efface.',
      },
      deletion: {
        title: 'Suppression et vos droits',
        body: 'Supprimez votre compte depuis Profil, une fois vos trajets et votre argent réglés. Profil, annonces, alertes et contacts de confiance disparaissent. Les messages envoyés, les avis donnés, l’historique des trajets et paiements et les signalements restent, car ils concernent aussi d’autres personnes. Le numéro d’un compte suspendu est gardé sous forme codée pour empêcher une réinscription. Écrivez-nous pour une copie de vos données, une correction ou une réclamation.',
      },
    },
  },
  credits: {
    title: 'Sources des données',
    intro:
      'Ayari s’appuie sur des données et des polices libres. Aucun de ces projets ne le cautionne.',
    uses: {
      towns: 'Noms et positions des villes, sélectionnés et corrigés pour Ayari',
      outlines: 'Contours des pays, via world-atlas',
      phones: 'Formats des numéros et numéros d’urgence',
      police: 'Le numéro d’urgence qui joint la police',
      timeZones: 'L’heure locale de chaque ville',
      typeface: 'Police, par les auteurs du projet Inter',
      icons: 'Icônes, par Pictogrammers',
    },
    publicDomain: 'Domaine public',
  },
};
