import type { ChatRefusalCode } from '@ayari/domain/chat/contract';
import type { RefusalTexts } from './refusalTexts';

export const chatRefusals: RefusalTexts<ChatRefusalCode> = {
  not_group_admin: {
    en: 'Only the group’s admin can do this.',
    fr: 'Cette action est réservée à l’admin du groupe.',
    sw: 'Ni msimamizi wa kikundi pekee anayeweza kufanya hivi.',
  },
  group_full: {
    en: 'A group can have up to {{max}} members.',
    fr: 'Un groupe compte au plus {{max}} membres.',
    sw: 'Kikundi kinaweza kuwa na hadi wanachama {{max}}.',
  },
};
