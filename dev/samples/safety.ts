import type { Seeder } from './seeder';

/** Gives Amina's SOS its recipients, and the moderator one open report. */
export const seedSafety: Seeder = async (server, { amina, ngozi, thandi, sipho }) => {
  await server.call(amina.id, 'addTrustedContact', { name: 'Mama', phone: '+2348030000011' });
  await server.call(amina.id, 'addTrustedContact', { name: 'Ngozi', phone: ngozi.phone });
  await server.call(thandi.id, 'reportUser', {
    user_id: sipho.id,
    conversation_id: null,
    message_id: null,
    category: 'fraud',
    details: 'Asked me to pay a deposit outside the app.',
    also_block: false,
  });
};
