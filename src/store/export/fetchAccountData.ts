import {
  generatedApi,
  type ExportAccountDataApiResponse,
} from '../../services/generatedApi';
import {requestForUser} from '../collection/requestForUser';
import {syncCollection} from '../collection/syncCollection';
import type {AppThunk} from '../types';

/** Sends the queued edits first, so that the document contains them. Rejects with a `RequestError`. */
export const fetchAccountData =
  (): AppThunk<Promise<ExportAccountDataApiResponse>> => async dispatch => {
    const {error: syncError} = await dispatch(syncCollection());
    if (syncError !== null) {
      throw syncError;
    }
    const request = generatedApi.endpoints.exportAccountData.initiate(
      undefined,
      {forceRefetch: true, subscribe: false},
    );
    const {data, error} = await dispatch(
      requestForUser(() => dispatch(request)),
    );
    if (error !== null) {
      throw error;
    }
    return data;
  };
