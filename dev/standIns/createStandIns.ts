import type { Clock, Ports } from '../../functions/src/ports';
import { createPushNotifier } from './pushNotifier';
import { createSmsSender } from './smsSender';
import type { StandInStore } from './store';

export function createStandIns(store: StandInStore, clock: Clock): Ports {
  return {
    clock,
    smsSender: createSmsSender(store),
    pushNotifier: createPushNotifier(store),
  };
}
