import {generatedApi} from '../../services/generatedApi';
import {proExpired, selectCurrentUser} from '../session/sessionSlice';
import type {AppThunk} from '../types';

/** Ends Pro locally, which also works offline, then asks the server whether it has renewed. */
export const expirePro = (): AppThunk => (dispatch, getState) => {
  if (selectCurrentUser(getState())?.isPro) {
    dispatch(proExpired());
    dispatch(generatedApi.util.invalidateTags(['Me', 'Listings', 'Profiles']));
  }
};
