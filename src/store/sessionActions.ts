import {sendRequest} from '../api/sendRequest';
import {cardsReceived} from './cardsSlice';
import {removeByPrefix} from './jsonStorage';
import {readCachedCards} from './offlineCache/cardCache';
import {
  deleteOrphanedPhotos,
  eraseOutbox,
  loadOutbox,
} from './outbox/persistence';
import {signedIn, signedOut} from './sessionSlice';
import {getCacheKeyPrefix} from './storageKeys';
import type {AppThunk} from './types';

export function restoreUserData(userId: string): AppThunk<Promise<void>> {
  return async (dispatch, _getState, {deviceServices}) => {
    await dispatch(loadOutbox(userId));
    dispatch(
      cardsReceived(await readCachedCards(deviceServices.storage, userId)),
    );
  };
}

export function startSession(session: {
  token: string;
  userId: string;
}): AppThunk<Promise<void>> {
  return async dispatch => {
    await dispatch(restoreUserData(session.userId));
    dispatch(signedIn(session));
  };
}

/** Ends the session and erases the user's cached reads. The outbox is kept. */
function endSession(): AppThunk<Promise<void>> {
  return async (dispatch, getState, {deviceServices}) => {
    // The outbox still names the user if a 401 has already ended the session.
    const {userId} = getState().outbox;
    dispatch(signedOut());
    if (userId !== null) {
      await removeByPrefix(deviceServices.storage, getCacheKeyPrefix(userId));
    }
    await deviceServices.documents.deleteSharedFile();
  };
}

export function signOut(): AppThunk<Promise<void>> {
  return dispatch => {
    // Not awaited: signing out also works offline, and discards the only copy
    // of the token.
    const request = {url: '/auth/sign-out', method: 'POST'};
    dispatch(sendRequest(request, new AbortController().signal)).catch(
      () => undefined,
    );
    return dispatch(endSession());
  };
}

/** Erases everything stored for the account that the server has just deleted. */
export function clearDeletedAccount(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const {userId} = getState().outbox;
    await dispatch(endSession());
    if (userId !== null) {
      await dispatch(eraseOutbox(userId));
      await dispatch(deleteOrphanedPhotos());
    }
  };
}
