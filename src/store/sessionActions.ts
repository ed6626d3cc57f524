import {sendSessionEndRequest} from '../api/sendRequest';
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

/** Erases the cached reads and the export of the last session. The outbox is kept. */
export function eraseCachedData(): AppThunk<Promise<void>> {
  return async (_dispatch, getState, {deviceServices}) => {
    // Unlike the session, the outbox still names the user.
    const {userId} = getState().outbox;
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
    dispatch(sendSessionEndRequest(request)).catch(() => undefined);
    dispatch(signedOut());
    return dispatch(eraseCachedData());
  };
}

/** Deletes the account on the server, then everything stored for it here. */
export function deleteAccount(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const {userId} = getState().outbox;
    // Another request's 401 can end the session before this response arrives.
    await dispatch(sendSessionEndRequest({url: '/me', method: 'DELETE'}));
    dispatch(signedOut());
    await dispatch(eraseCachedData());
    if (userId !== null) {
      await dispatch(eraseOutbox(userId));
      await dispatch(deleteOrphanedPhotos());
    }
  };
}
