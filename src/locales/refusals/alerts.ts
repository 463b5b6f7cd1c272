import type { AlertRefusalCode } from '@ayari/domain/alerts/contract';
import type { RefusalTexts } from './refusalTexts';

export const alertRefusals: RefusalTexts<AlertRefusalCode> = {
  search_same_city: {
    en: 'Both ends of this trip are in {{town}}. Choose another town.',
    fr: 'Le départ et l’arrivée sont tous deux à {{town}}. Choisissez une autre ville.',
    sw: 'Mwanzo na mwisho wa safari hii ni {{town}}. Chagua mji mwingine.',
  },
  search_date_out_of_range: {
    en: 'Choose a day from {{min_date}} to {{max_date}}.',
    fr: 'Seuls les jours du {{min_date}} au {{max_date}} sont possibles.',
    sw: 'Chagua siku kuanzia {{min_date}} hadi {{max_date}}.',
  },
};
