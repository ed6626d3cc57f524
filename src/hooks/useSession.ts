import {useMemo} from 'react';

import {api} from '../api/tags';
import type {User} from '../api/types';
import {useAppDispatch, useAppSelector} from '../store/hooks';
import {deleteAccount, signOut, startSession} from '../store/sessionActions';
import {reconnectPromptDismissed} from '../store/sessionSlice';

export function useIsSignedIn(): boolean {
  return useAppSelector(state => state.session.token !== null);
}

/** True on the sign-in screen when the server ended the previous session. */
export function useHasSessionExpired(): boolean {
  return useAppSelector(state => state.session.hasExpired);
}

/** Undefined until the profile has loaded from the offline cache or the server. */
export function useCurrentUser(): User | undefined {
  return api.useGetMeQuery(undefined, {
    skip: !useIsSignedIn(),
    selectFromResult: ({currentData}) => ({user: currentData}),
  }).user;
}

/** `signIn` and `deleteAccount` reject with an `ApiError`. */
export function useSessionActions() {
  const dispatch = useAppDispatch();
  return useMemo(
    () => ({
      async signIn(email: string, code: string): Promise<void> {
        const {timeZone} = Intl.DateTimeFormat().resolvedOptions();
        const session = await dispatch(
          api.endpoints.verifyCode.initiate({
            codeVerification: {email, code, timeZone},
          }),
        ).unwrap();
        await dispatch(startSession(session));
      },
      /** Unsent work stays on the phone until the same user signs in again. */
      signOut: () => dispatch(signOut()),
      deleteAccount: () => dispatch(deleteAccount()),
    }),
    [dispatch],
  );
}

/** Visible once any request has answered 401 `reauth`. */
export function useReconnectPrompt() {
  const dispatch = useAppDispatch();
  return {
    isVisible: useAppSelector(state => state.session.isReconnectPromptVisible),
    dismiss: () => dispatch(reconnectPromptDismissed()),
  };
}
