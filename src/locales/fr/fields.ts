import type { Translation } from '@ayari/domain/languages';
import type { fields as english } from '../en/fields';

export const fields: Translation<typeof english> = {
  country: {
    choose: 'Choisir un pays',
    search: 'Pays ou indicatif',
    noMatchTitle: 'Aucun pays trouvé',
    noMatchMessage: 'Ayari fonctionne dans les 54 pays d’Afrique. Vérifiez l’orthographe.',
  },
  phone: {
    changeCountry: '{{country}}, {{callingCode}}. Changer de pays',
  },
  picker: {
    choose: 'Choisir',
    clear: 'Effacer : {{label}}',
  },
  validation: {
    required: 'Remplissez ce champ pour continuer.',
    invalid: 'Cette valeur semble incorrecte. Vérifiez-la.',
    too_long: 'Utilisez {{max}} caractères au maximum.',
    too_small: 'Saisissez au moins {{min}}.',
    too_big: 'Ne dépassez pas {{max}}.',
    too_many: 'Choisissez-en {{max}} au maximum.',
    town_required: 'Choisissez une ville dans la liste.',
    date_invalid: 'Choisissez une date.',
    date_too_early: 'Choisissez le {{min}} ou plus tard.',
    date_too_late: 'Choisissez le {{max}} ou plus tôt.',
    time_invalid: 'Choisissez une heure.',
    amount_required: 'Saisissez un montant.',
    amount_invalid: 'Saisissez le montant en chiffres, par exemple 2500.',
    amount_ambiguous:
      'Ce montant peut se lire de deux façons. Écrivez-le sans lettres ni séparateur de milliers, par exemple 2500.',
    amount_not_positive: 'Saisissez un montant supérieur à zéro.',
    amount_not_whole: 'Saisissez un montant entier, sans décimales.',
    amount_too_large: 'Ce montant est trop élevé.',
    amount_wrong_currency:
      'Il s’agit d’une autre devise. Saisissez le montant dans celle indiquée.',
    phone_required: 'Saisissez un numéro de mobile.',
    phone_invalid: 'Le numéro ne doit contenir que des chiffres.',
    phone_too_short: 'Ce numéro est trop court. Vérifiez les chiffres et le pays.',
    phone_too_long: 'Ce numéro est trop long. Vérifiez les chiffres et le pays.',
    phone_unknown_country: 'Cet indicatif n’existe pas. Vérifiez les chiffres après le +.',
    phone_not_african: 'Utilisez un numéro de mobile d’un pays africain.',
    phone_not_mobile:
      'Ce n’est pas un numéro de mobile. Vérifiez les premiers chiffres et le pays.',
  },
};
