import { z } from 'zod/v3';

import {
  BEHAVIORS,
  getBehavior,
  setBehavior,
  STAND_IN_NAMES,
  type StandInName,
} from '../standIns/behaviors';
import { CLOCK_OFFSET_MS } from '../standIns/clock';
import { PUSH_LOG } from '../standIns/pushNotifier';
import { SMS_INBOX } from '../standIns/smsSender';
import type { StandInStore } from '../standIns/store';

const standInNameSchema = z.string().refine((name): name is StandInName => name in BEHAVIORS);

export const panelChangeSchema = z.union([
  z.object({ clockOffsetMs: z.number().int() }),
  z.object({ standIn: standInNameSchema, behavior: z.string() }),
]);

export type PanelChange = z.output<typeof panelChangeSchema>;
export type PanelState = ReturnType<typeof readPanelState>;

export function readPanelState(store: StandInStore) {
  return {
    clockOffsetMs: store.read(CLOCK_OFFSET_MS),
    smsInbox: store.read(SMS_INBOX),
    pushLog: store.read(PUSH_LOG),
    standIns: STAND_IN_NAMES.map((name) => ({ name, behavior: getBehavior(store, name) })),
  };
}

export function applyPanelChange(store: StandInStore, change: PanelChange): void {
  if ('clockOffsetMs' in change) {
    store.write(CLOCK_OFFSET_MS, change.clockOffsetMs);
    return;
  }
  const behavior = BEHAVIORS[change.standIn].find((name) => name === change.behavior);
  if (!behavior) throw new Error(`${change.standIn} has no behavior "${change.behavior}".`);
  setBehavior(store, change.standIn, behavior);
}
