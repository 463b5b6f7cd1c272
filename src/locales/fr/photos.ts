import type { Translation } from '@ayari/domain/languages';
import type { photos as english } from '../en/photos';

export const photos: Translation<typeof english> = {
  photo: 'Photo',
  position: 'Photo {{position}} sur {{total}}',
  add: 'Ajouter une photo',
  change: 'Changer la photo',
  camera: 'Prendre une photo',
  library: 'Choisir dans la galerie',
  remove: 'Retirer la photo',
  cover: 'Principale',
  makeCover: 'Choisir comme photo principale',
  moveEarlier: 'Déplacer avant',
  moveLater: 'Déplacer après',
  previous: 'Photo précédente',
  next: 'Photo suivante',
  preparing: 'Réduction pour économiser vos données…',
  sending: 'Envoi en cours',
  notSent: 'Non envoyée',
  notSentTitle_one: '{{count}} photo n’a pas été envoyée',
  notSentTitle_other: '{{count}} photos n’ont pas été envoyées',
  sendAgain: 'Renvoyer',
  loadFailed: 'Cette photo n’a pas pu être chargée',
  pickError: {
    unreadable: 'Ce fichier n’est pas une photo lisible. Choisissez-en un autre.',
    tooMany: 'Il n’y avait pas de place pour toutes : les premières ont été ajoutées.',
    cameraDenied:
      'Autorisez Ayari à utiliser l’appareil photo dans les réglages, ou choisissez dans votre galerie.',
    cameraFailed:
      'L’appareil photo n’a pas fourni de photo. Réessayez ou choisissez dans votre galerie.',
  },
  openSettings: 'Ouvrir les réglages',
};
