import type { NoticeDefinition } from '../notices/definition';

export const RATING_NOTICES = {
  rating_received: {
    tone: 'info',
    sendsSms: false,
    en: { title: 'New rating', body: '{{name}} rated you. See it on your profile.' },
    fr: {
      title: 'Nouvelle note',
      body: '{{name}} vous a laissé une note. Elle figure sur votre profil.',
    },
    sw: { title: 'Tathmini mpya', body: '{{name}} amekutathmini. Iangalie kwenye wasifu wako.' },
  },
} satisfies Record<string, NoticeDefinition>;
