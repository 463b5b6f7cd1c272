import type { Language } from '../languages';

export interface NoticeText {
  title: string;
  body: string;
}

/**
 * One kind of notice. Its text lives in the domain because the inbox, push and SMS all show it.
 * Placeholders: {{name}}, {{route}}, {{town}}, {{time}}, {{seats}}, {{amount}}, {{dates}}, {{subject}}.
 */
export interface NoticeDefinition extends Record<Language, NoticeText> {
  tone: 'info' | 'success' | 'warning' | 'danger';
  sendsSms: boolean;
}
