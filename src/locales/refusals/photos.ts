import type { PhotoRefusalCode } from '@ayari/domain/photos/contract';
import type { RefusalTexts } from './refusalTexts';

export const photoRefusals: RefusalTexts<PhotoRefusalCode> = {
  photo_unreadable: {
    en: 'We couldn’t read that file as a photo. Choose another one.',
    fr: 'Ce fichier n’a pas pu être lu comme une photo. Choisissez-en un autre.',
    sw: 'Hatukuweza kusoma faili hilo kama picha. Chagua jingine.',
  },
  photo_too_large: {
    en: 'That photo is too large. The limit is {{megabytes}} MB and {{megapixels}} megapixels.',
    fr: 'Cette photo est trop grande. La limite est de {{megabytes}} Mo et {{megapixels}} mégapixels.',
    sw: 'Picha hiyo ni kubwa mno. Kikomo ni MB {{megabytes}} na megapikseli {{megapixels}}.',
  },
  photo_not_found: {
    en: 'A photo is no longer available. Remove it and add it again.',
    fr: 'Une photo n’est plus disponible. Retirez-la puis ajoutez-la de nouveau.',
    sw: 'Picha moja haipatikani tena. Iondoe kisha uiongeze upya.',
  },
};
