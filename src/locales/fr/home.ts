import type { Translation } from '@ayari/domain/languages';
import type { home as english } from '../en/home';

export const home: Translation<typeof english> = {
  greeting: 'Bonjour, {{name}}',
  request: 'Demande à traiter',
  nextRental: 'Votre prochaine location',
  trip: {
    driving: 'Vous conduisez bientôt',
    riding: 'Votre prochain trajet',
    requested: 'En attente du conducteur',
    current: 'Votre trajet en cours',
    latest: 'Votre dernier trajet',
    awaitingCompletion: 'Trajet à terminer',
  },
  tiles: {
    FindRide: {
      title: 'Trouver un trajet',
      description: 'De ville en ville',
    },
    OfferRide: {
      title: 'Proposer un trajet',
      description: 'Partagez les frais',
    },
    BorrowCar: {
      title: 'Emprunter une voiture',
      description: 'Sans paperasse',
    },
    ListCar: {
      title: 'Louer ma voiture',
      description: 'Gagnez un revenu',
    },
  },
  myTrips: 'Mes trajets',
  myCars: 'Mes voitures',
  rentalRequests: 'Demandes de location',
  loadFailed: 'Impossible de vérifier vos trajets et demandes.',
};
