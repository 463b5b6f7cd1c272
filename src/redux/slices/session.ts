import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export type StorageScope = 'device' | 'account';
type Values = Record<string, unknown>;

interface SessionState {
  isRestored: boolean;
  uid: string | null;
  /** The in-memory copy of what is saved on the phone. See storedValues.ts. */
  stored: Record<StorageScope, Values>;
  /** A write has failed since the app started. */
  hasStorageFailed: boolean;
}

const initialState: SessionState = {
  isRestored: false,
  uid: null,
  stored: { device: {}, account: {} },
  hasStorageFailed: false,
};

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    restoreSession: (state, action: PayloadAction<Pick<SessionState, 'uid' | 'stored'>>) => ({
      ...state,
      ...action.payload,
      isRestored: true,
    }),
    switchAccount(state, action: PayloadAction<string | null>) {
      state.uid = action.payload;
      state.stored.account = {};
    },
    setStoredValue(
      state,
      { payload }: PayloadAction<{ scope: StorageScope; name: string; value: unknown }>,
    ) {
      state.stored[payload.scope][payload.name] = payload.value;
    },
    recordStorageFailure(state) {
      state.hasStorageFailed = true;
    },
  },
  selectors: {
    selectUid: (state) => state.uid,
    selectIsRestored: (state) => state.isRestored,
    selectHasStorageFailed: (state) => state.hasStorageFailed,
  },
});

export const { restoreSession, switchAccount, setStoredValue, recordStorageFailure } =
  sessionSlice.actions;
export const { selectUid, selectIsRestored, selectHasStorageFailed } = sessionSlice.selectors;
