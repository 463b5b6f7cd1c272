import type { CallInput } from '@ayari/domain/contract';

import { buildRideDraft, TOWN_IDS } from './rides';
import type { ServerHelpers } from './serverHelpers';

/** One seat from Sagamu to Ore on the date of `buildRideDraft`. Returns the alert's id. */
export async function createAlert(
  server: ServerHelpers,
  uid: string,
  overrides: Partial<CallInput<'createRouteAlert'>> = {},
): Promise<string> {
  const { alert_id } = await server.call(uid, 'createRouteAlert', {
    from_town: TOWN_IDS.sagamu,
    to_town: TOWN_IDS.ore,
    date: buildRideDraft(server.clock.now()).date,
    seats: 1,
    women_only: false,
    ...overrides,
  });
  return alert_id;
}
