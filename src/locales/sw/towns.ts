import type { Translation } from '@ayari/domain/languages';
import type { towns as english } from '../en/towns';

export const towns: Translation<typeof english> = {
  placeholder: 'Chagua mji',
  search: 'Tafuta mji',
  recent: 'Ya hivi karibuni',
  largest: 'Miji mikubwa',
  suburbOf: 'Karibu na {{city}}',
  noMatch: {
    title: 'Hakuna mji uliopatikana',
    message: 'Angalia tahajia, au jaribu mji mkubwa ulio karibu.',
  },
  nearest: {
    title: 'Karibu nawe',
    action: 'Tumia mahali nilipo',
    idle: 'Pata mji ulio karibu nawe',
    locating: 'Tunatafuta mji wako…',
    denied: 'Ruhusa ya mahali haijatolewa. Tafuta kwa jina, au iruhusu kwenye mipangilio.',
    unavailable: 'Hatujapata mahali ulipo. Washa huduma ya mahali, au tafuta kwa jina.',
    out_of_range: 'Hakuna mji wa Ayari karibu nawe. Tafuta kwa jina.',
  },
  routeMap: 'Ramani ya njia: {{towns}}',
};
