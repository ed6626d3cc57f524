import {createSlice, isAnyOf, type PayloadAction} from '@reduxjs/toolkit';

export interface SessionState {
  token: string | null;
  userId: string | null;
  /** True from a rejected token until the next sign-in. */
  hasExpired: boolean;
  /** True from a `reauth` response until the seller answers the prompt. */
  isReconnectPromptVisible: boolean;
}

const initialState: SessionState = {
  token: null,
  userId: null,
  hasExpired: false,
  isReconnectPromptVisible: false,
};

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    signedIn: (
      _state,
      action: PayloadAction<{token: string; userId: string}>,
    ) => ({...initialState, ...action.payload}),
    signedOut: () => initialState,
    sessionExpired: () => ({...initialState, hasExpired: true}),
    reconnectRequired(state) {
      state.isReconnectPromptVisible = true;
    },
    reconnectPromptDismissed(state) {
      state.isReconnectPromptVisible = false;
    },
  },
});

export const {
  signedIn,
  signedOut,
  sessionExpired,
  reconnectRequired,
  reconnectPromptDismissed,
} = sessionSlice.actions;

export const isSessionEndAction = isAnyOf(signedOut, sessionExpired);
