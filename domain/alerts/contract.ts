import { z } from 'zod/v3';
import { defineCallable } from '../callables';
import { seatCountSchema } from '../rides/contract';
import { idSchema } from '../schemas';
import type { SearchIssue } from '../search/criteria';
import { dateSchema } from '../time/calendar';
import { townIdSchema } from '../towns/towns';

export const alertContract = {
  createRouteAlert: defineCallable(
    'command',
    {
      from_town: townIdSchema,
      to_town: townIdSchema,
      date: dateSchema,
      seats: seatCountSchema,
      women_only: z.boolean(),
    },
    { alert_id: idSchema },
  ),
  removeRouteAlert: defineCallable('command', { alert_id: idSchema }, {}),
};

export type AlertRefusalCode = SearchIssue['code'];
