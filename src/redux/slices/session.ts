import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export type StorageScope = 'device' | 'account';
type Values = Record<string, unknown>;

interface SessionState {
  isRestored: boolean;
  uid: string | null;
  /** The in-memory copy of what is saved on the phone. See storedValues.ts. */
  stored: Record<StorageScope, Values>;
}

const initialState: SessionState = {
  isRestored: false,
  uid: null,
  stored: { device: {}, account: {} },
};

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    restoreSession: (_, action: PayloadAction<Omit<SessionState, 'isRestored'>>) => ({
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
  },
  selectors: {
    selectUid: (state) => state.uid,
    selectIsRestored: (state) => state.isRestored,
  },
});

export const { restoreSession, switchAccount, setStoredValue } = sessionSlice.actions;
export const { selectUid, selectIsRestored } = sessionSlice.selectors;
