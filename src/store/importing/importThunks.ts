import type {RequestError} from '../../services/apiError';
import {
  generatedApi,
  type GameId,
  type Import,
  type ImportDefaults,
} from '../../services/generatedApi';
import type {FormRequest} from '../../services/httpClient';
import type {PickedDocument} from '../../types/platformServices';
import {requestForUser} from '../collection/requestForUser';
import {syncCollection} from '../collection/syncCollection';
import type {AppThunk} from '../types';

export interface ImportSource {
  document?: PickedDocument;
  text?: string;
  game?: GameId;
}

export type ImportOperation =
  {type: 'commit'; defaults: ImportDefaults} | {type: 'undo'};
export type ImportStep = 'flush' | ImportOperation['type'] | 'sync';

const {commitImport, undoImport} = generatedApi.endpoints;

/** Sends pending edits first, since the preview depends on the user's folders. */
export function uploadImport(
  {document, text, game}: ImportSource,
  onProgress: FormRequest['onProgress'],
  signal: AbortSignal,
): AppThunk<Promise<{importId: string} | {error: RequestError}>> {
  return async (dispatch, _getState, {httpClient}) => {
    const {error} = await dispatch(syncCollection());
    if (error !== null) {
      return {error};
    }
    const result = await httpClient.sendForm(
      {
        url: '/imports',
        fields: {game, text, file: document?.uploadPart},
        onProgress,
      },
      signal,
    );
    return 'data' in result ? {importId: (result.data as Import).id} : result;
  };
}

/**
 * Sends pending edits first, so that an undo sees which rows have changed. A
 * failure of the final sync is not returned: the collection retries it.
 */
export function applyImportOperation(
  id: string,
  operation: ImportOperation,
  onStep: (step: ImportStep) => void,
): AppThunk<Promise<RequestError | null>> {
  return async dispatch => {
    onStep('flush');
    const {error: flushError} = await dispatch(syncCollection());
    if (flushError !== null) {
      return flushError;
    }

    onStep(operation.type);
    const {data, error} = await dispatch(
      requestForUser<Import>(() =>
        operation.type === 'commit'
          ? dispatch(
              commitImport.initiate(
                {id, importDefaults: operation.defaults},
                {track: false},
              ),
            )
          : dispatch(undoImport.initiate({id}, {track: false})),
      ),
    );
    if (error !== null) {
      return error;
    }
    dispatch(generatedApi.util.updateQueryData('getImport', {id}, () => data));

    onStep('sync');
    await dispatch(syncCollection());
    return null;
  };
}
