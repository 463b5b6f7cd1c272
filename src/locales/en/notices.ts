export const notices = {
  title: 'Notices',
  bellUnread: 'Notices, some unread',
  unread: 'New',
  emptyTitle: 'Nothing new yet',
  emptyMessage: 'Answers to your requests, changes to your trips and payments will show here.',
  findRide: 'Find a ride',
} as const;
