import type { PushNotifier } from '@ayari/domain/notices/pushNotifier';

import { watchPanelState } from '../panel/panelClient';

/** The app's half of the local push service: it delivers each new entry of the server's log. */
export const appPushNotifier: Pick<PushNotifier, 'register'> = {
  register: (userId, onPush) =>
    watchPanelState((state, previousState) => {
      if (!previousState) return;
      const knownIds = new Set(previousState.pushLog.map((record) => record.id));
      for (const record of state.pushLog) {
        if (record.userId === userId && !knownIds.has(record.id)) {
          console.info('Push received', record.payload);
          onPush(record.payload);
        }
      }
    }),
};
