import type {RequestError} from '../../services/apiError';
import {
  generatedApi,
  type CollectionEdit,
  type CollectionEditResult,
} from '../../services/generatedApi';
import {proRequired} from '../pro/proRequired';
import type {AppThunk, RootState} from '../types';
import {noticeChanged, resultsReceived} from './collectionSlice';
import {selectFoldersById, selectItem, selectUnsentEdits} from './selectors';
import {requestForUser} from './requestForUser';

const MAX_BATCH_SIZE = 500;

function getRowName(state: RootState, edit: CollectionEdit): string | null {
  if (edit.folder !== undefined) {
    return selectFoldersById(state)[edit.folder.id]?.name ?? null;
  }
  return (edit.card && selectItem(state, edit.card.id)?.card.name) ?? null;
}

const applyResults =
  (batch: CollectionEdit[], results: CollectionEditResult[]): AppThunk =>
  (dispatch, getState) => {
    const previousState = getState();
    dispatch(resultsReceived(results));
    // Edits shrink or close listings, and change the folder usage.
    dispatch(generatedApi.util.invalidateTags(['Listings', 'Me']));

    const rejections = results.filter(({status}) => status === 'rejected');
    const [rejection] = rejections;
    const edit = batch.find(({id}) => id === rejection?.id);
    if (rejection === undefined || edit === undefined) {
      return;
    }
    dispatch(
      noticeChanged({
        type: 'editsRejected',
        count: rejections.length,
        code: rejection.code ?? 'internal_error',
        // A rejected new row exists only before the rollback; a rejected deletion, only after.
        rowName:
          getRowName(getState(), edit) ?? getRowName(previousState, edit),
      }),
    );
    if (rejections.some(({code}) => code === 'limit_reached')) {
      dispatch(proRequired({limit: 'folders'}));
    } else if (rejections.some(({code}) => code === 'pro_required')) {
      dispatch(proRequired({}));
    }
  };

/** A body that the server refuses as a whole is halved until the offending edit is alone. */
const pushBatch =
  (batch: CollectionEdit[]): AppThunk<Promise<RequestError | null>> =>
  async dispatch => {
    const {data, error} = await dispatch(
      requestForUser(() =>
        dispatch(
          generatedApi.endpoints.applyCollectionEdits.initiate(
            {collectionEditBatch: {edits: batch}},
            {track: false},
          ),
        ),
      ),
    );
    if (error === null) {
      // Without a result for each edit, the same batch would be sent forever.
      if (!batch.every(({id}, index) => data.results?.[index]?.id === id)) {
        return {code: 'unavailable', message: 'results do not match edits'};
      }
      dispatch(applyResults(batch, data.results));
      return null;
    }
    const {code} = error;
    if (code !== 'invalid_input' && code !== 'too_large') {
      return error;
    }
    if (batch.length === 1) {
      const status = 'rejected' as const;
      dispatch(
        applyResults(
          batch,
          batch.map(({id}) => ({id, status, code})),
        ),
      );
      return null;
    }
    const middleIndex = Math.ceil(batch.length / 2);
    return (
      (await dispatch(pushBatch(batch.slice(0, middleIndex)))) ??
      dispatch(pushBatch(batch.slice(middleIndex)))
    );
  };

/** Sends the unsent edits in order. After an error, the rest stay queued. */
export const pushEdits =
  (): AppThunk<Promise<RequestError | null>> => async (dispatch, getState) => {
    let error: RequestError | null = null;
    while (error === null && selectUnsentEdits(getState()).length > 0) {
      const batch = selectUnsentEdits(getState()).slice(0, MAX_BATCH_SIZE);
      error = await dispatch(pushBatch(batch));
    }
    return error;
  };
