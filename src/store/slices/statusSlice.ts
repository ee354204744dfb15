import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

interface StatusState {
  isOnline: boolean;
  isForeground: boolean;
  isSigningIn: boolean;
  hasWriteFailure: boolean;
  /** True while an outage prevents the account's token refresh. */
  isAuthUnavailableByAccountId: Record<string, boolean>;
}

const initialState: StatusState = {
  isOnline: true,
  isForeground: false,
  isSigningIn: false,
  hasWriteFailure: false,
  isAuthUnavailableByAccountId: {},
};

export const statusSlice = createSlice({
  name: 'status',
  initialState,
  reducers: {
    statusChanged: (
      state,
      { payload }: PayloadAction<Partial<StatusState>>,
    ) => {
      Object.assign(state, payload);
    },
    authAvailabilityChanged: (
      state,
      { payload }: PayloadAction<{ accountId: string; isAvailable: boolean }>,
    ) => {
      state.isAuthUnavailableByAccountId[payload.accountId] =
        !payload.isAvailable;
    },
  },
});

export const { statusChanged, authAvailabilityChanged } = statusSlice.actions;
