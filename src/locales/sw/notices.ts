import type { Translation } from '@ayari/domain/languages';
import type { notices as english } from '../en/notices';

export const notices: Translation<typeof english> = {
  title: 'Arifa',
  bellUnread: 'Arifa, zipo ambazo hazijasomwa',
  unread: 'Mpya',
  emptyTitle: 'Bado hakuna jipya',
  emptyMessage: 'Majibu ya maombi yako, mabadiliko ya safari na malipo yataonekana hapa.',
  findRide: 'Tafuta safari',
};
