import {isRequestError, type RequestError} from '../../services/apiError';
import type {AppThunk} from '../types';

export const SESSION_ENDED: RequestError = {
  code: 'unauthorized',
  message: 'the session ended during the sync',
};

type Response<Data> =
  {data: Data; error: null} | {data: null; error: RequestError};

/**
 * Sends an RTK Query request for the user whose collection is loaded. If that
 * session is over, nothing is sent or the response is discarded, so that one
 * user's edits and rows never reach the next user.
 */
export const requestForUser =
  <Data>(
    sendRequest: () => {unwrap(): Promise<Data>},
  ): AppThunk<Promise<Response<Data>>> =>
  async (_dispatch, getState) => {
    const {userId} = getState().collection;
    if (userId === null) {
      return {data: null, error: SESSION_ENDED};
    }
    const response = await sendRequest()
      .unwrap()
      .then(
        (data): Response<Data> => ({data, error: null}),
        (error: unknown): Response<Data> => ({
          data: null,
          error: isRequestError(error)
            ? error
            : {code: 'internal_error', message: 'the request was aborted'},
        }),
      );
    return getState().collection.userId === userId
      ? response
      : {data: null, error: SESSION_ENDED};
  };
