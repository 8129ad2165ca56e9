import {isProError, type RequestError} from '../../services/apiError';
import type {Photo, PhotoPurpose} from '../../services/generatedApi';
import type {UploadRequest} from '../../services/httpClient';
import {expirePro} from '../pro/expirePro';
import {proRequired} from '../pro/proRequired';
import type {AppThunk} from '../types';

export function uploadPhoto(
  purpose: PhotoPurpose,
  upload: Pick<UploadRequest, 'file' | 'onProgress'>,
  signal?: AbortSignal,
): AppThunk<Promise<{photo: Photo} | {error: RequestError}>> {
  return async (dispatch, _getState, {httpClient}) => {
    const result = await httpClient.uploadFile(
      {url: '/photos', params: {purpose}, ...upload},
      signal,
    );
    if ('data' in result) {
      return {photo: result.data as Photo};
    }
    if (isProError(result.error)) {
      dispatch(expirePro());
      dispatch(proRequired({}));
    }
    return result;
  };
}
