/** Set by a browser test before the bundle runs. */
export interface TestSettings {
  portOffset: number;
  hasDevPanel: boolean;
  hasPush: boolean;
}

/** Published by the dev entry for a browser test to call. */
interface TestActions {
  signInWithToken: (customToken: string) => Promise<void>;
  refreshPanelState: () => Promise<void>;
}

declare global {
  var ayariTestSettings: TestSettings | undefined;
  var ayariTestActions: TestActions;
}
