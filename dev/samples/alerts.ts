import { DAY_MS } from '@ayari/domain/time/durations';
import { getLocalDate } from '@ayari/domain/time/zonedTime';

import type { Seeder } from './seeder';

const ABUJA_ID = '2352778';

/** Offering a ride from Lagos to Abuja a week from now sends Amina a notice. */
export const seedAlerts: Seeder = async (server, { amina }) => {
  await server.call(amina.id, 'createRouteAlert', {
    from_town: amina.home_town_id,
    to_town: ABUJA_ID,
    date: getLocalDate(server.clock.now() + 7 * DAY_MS, 'Africa/Lagos'),
    seats: 1,
    women_only: false,
  });
};
