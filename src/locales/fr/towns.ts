import type { Translation } from '@ayari/domain/languages';
import type { towns as english } from '../en/towns';

export const towns: Translation<typeof english> = {
  placeholder: 'Choisir une ville',
  search: 'Rechercher une ville',
  recent: 'Récentes',
  largest: 'Villes principales',
  suburbOf: '{{city}} et environs',
  noMatch: {
    title: 'Aucune ville trouvée',
    message: 'Vérifiez l’orthographe ou essayez la grande ville la plus proche.',
  },
  nearest: {
    title: 'Près de vous',
    action: 'Utiliser ma position',
    idle: 'Trouver la ville la plus proche',
    locating: 'Recherche de votre ville…',
    denied:
      'La localisation n’est pas autorisée. Cherchez par nom ou autorisez-la dans les réglages.',
    unavailable:
      'Position introuvable. Vérifiez que la localisation est activée ou cherchez par nom.',
    out_of_range: 'Aucune ville Ayari près de vous. Cherchez par nom.',
  },
  routeMap: 'Carte du trajet : {{towns}}',
};
