import { getPanelState, watchPanelState } from '../panel/panelClient';

/** The app's half of the movable clock: it follows the server's offset. */
export const appClock = {
  now: () => Date.now() + (getPanelState()?.clockOffsetMs ?? 0),
  subscribe: (onChange: () => void) =>
    watchPanelState((state, previousState) => {
      if (state.clockOffsetMs !== previousState?.clockOffsetMs) onChange();
    }),
};
