import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export const connectionSlice = createSlice({
  name: 'connection',
  initialState: { hasNetwork: true, isBackendReachable: true },
  reducers: {
    setHasNetwork(state, action: PayloadAction<boolean>) {
      state.hasNetwork = action.payload;
    },
    setBackendReachable(state, action: PayloadAction<boolean>) {
      state.isBackendReachable = action.payload;
    },
  },
  selectors: {
    selectIsOffline: (state) => !state.hasNetwork || !state.isBackendReachable,
  },
});

export const { setHasNetwork, setBackendReachable } = connectionSlice.actions;
export const { selectIsOffline } = connectionSlice.selectors;
