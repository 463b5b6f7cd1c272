import type { NoticeDefinition } from '../notices/definition';

export const ALERT_NOTICES = {
  route_alert_matched: {
    tone: 'success',
    sendsSms: false,
    en: {
      title: 'A ride on your route',
      body: '{{name}} is driving {{route}}, {{time}}, at {{amount}} a seat.',
    },
    fr: {
      title: 'Un trajet sur votre itinéraire',
      body: '{{name}} propose {{route}}, {{time}}, à {{amount}} la place.',
    },
    sw: {
      title: 'Safari kwenye njia yako',
      body: '{{name}} anaendesha {{route}}, {{time}}, kwa {{amount}} kila kiti.',
    },
  },
} satisfies Record<string, NoticeDefinition>;
