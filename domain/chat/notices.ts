import type { Language } from '../languages';
import type { NoticeDefinition } from '../notices/definition';

export const CHAT_NOTICES = {
  added_to_group: {
    tone: 'info',
    sendsSms: false,
    en: { title: 'You’re in a new group', body: '{{name}} added you to “{{subject}}”.' },
    fr: { title: 'Nouveau groupe', body: '{{name}} vous a fait rejoindre « {{subject}} ».' },
    sw: { title: 'Uko katika kikundi kipya', body: '{{name}} amekuongeza kwenye “{{subject}}”.' },
  },
} satisfies Record<string, NoticeDefinition>;

export const PHOTO_PUSH_TEXTS: Record<Language, string> = { en: 'Photo', fr: 'Photo', sw: 'Picha' };
