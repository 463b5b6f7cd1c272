import type { Translation } from '@ayari/domain/languages';
import type { photos as english } from '../en/photos';

export const photos: Translation<typeof english> = {
  photo: 'Picha',
  position: 'Picha {{position}} kati ya {{total}}',
  add: 'Ongeza picha',
  change: 'Badilisha picha',
  camera: 'Piga picha',
  library: 'Chagua kwenye matunzio',
  remove: 'Ondoa picha',
  cover: 'Picha kuu',
  makeCover: 'Tumia kama picha kuu',
  moveEarlier: 'Sogeza kuelekea mwanzo',
  moveLater: 'Sogeza kuelekea mwisho',
  previous: 'Picha iliyotangulia',
  next: 'Picha inayofuata',
  preparing: 'Inapunguza ukubwa ili kuokoa data…',
  sending: 'Inatuma',
  notSent: 'Haijatumwa',
  notSentTitle_one: 'Picha {{count}} haijatumwa',
  notSentTitle_other: 'Picha {{count}} hazijatumwa',
  sendAgain: 'Tuma tena',
  loadFailed: 'Picha hii haikupakia',
  pickError: {
    unreadable: 'Faili hilo si picha tunayoweza kufungua. Chagua jingine.',
    tooMany: 'Hakukuwa na nafasi ya zote, kwa hiyo za kwanza zimeongezwa.',
    cameraDenied:
      'Ruhusu Ayari kutumia kamera kwenye mipangilio ya simu, au chagua kwenye matunzio.',
    cameraFailed: 'Kamera haikutoa picha. Jaribu tena, au chagua kwenye matunzio.',
  },
  openSettings: 'Fungua mipangilio',
};
