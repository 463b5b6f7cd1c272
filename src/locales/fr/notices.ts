import type { Translation } from '@ayari/domain/languages';
import type { notices as english } from '../en/notices';

export const notices: Translation<typeof english> = {
  title: 'Notifications',
  bellUnread: 'Notifications, certaines non lues',
  unread: 'Nouveau',
  emptyTitle: 'Rien de nouveau',
  emptyMessage:
    'Les réponses à vos demandes, les changements de trajet et les paiements s’afficheront ici.',
  findRide: 'Trouver un trajet',
};
