import type {RequestError} from '../../services/apiError';
import type {SyncResult} from '../../services/collection/collectionServices';
import {
  applyDelta,
  applyPrices,
  removeRows,
} from '../../services/collection/snapshot';
import type {CollectionSnapshot} from '../../services/collection/types';
import {generatedApi, type CollectionDelta} from '../../services/generatedApi';
import {selectIsNetworkAvailable} from '../connection/connectionSlice';
import {selectSignedInUserId} from '../session/sessionSlice';
import type {AppThunk} from '../types';
import {
  collectionRestored,
  deltaApplied,
  pricesApplied,
  syncFinished,
} from './collectionSlice';
import {pushEdits} from './pushEdits';
import {requestForUser, SESSION_ENDED} from './requestForUser';

const MAX_PRICE_AGE_MS = 24 * 60 * 60 * 1000;
const MAX_CLOCK_ERROR_MS = 60_000;
const UNCACHED_QUERY = {subscribe: false, forceRefetch: true};

const {getCollection, getCollectionPrices} = generatedApi.endpoints;

type SyncStep = AppThunk<Promise<RequestError | null>>;

const restoreCollection =
  (userId: string): SyncStep =>
  async (dispatch, getState, {collection}) => {
    if (getState().collection.userId === userId) {
      return null;
    }
    const storedCollection = await collection.storage.readCollection(userId);
    if (selectSignedInUserId(getState()) !== userId) {
      return SESSION_ENDED;
    }
    dispatch(collectionRestored({userId, ...storedCollection}));
    return null;
  };

/**
 * The acknowledged edits leave the queue here, so `snapshot` takes over their
 * latest time: after a restart with the clock set back, a new edit must still
 * win. The server clamps times in the future, and so does this.
 */
const commitSnapshot =
  (snapshot: CollectionSnapshot): AppThunk =>
  (dispatch, getState, {serverClock}) => {
    const {queue, lastEditTime} = getState().collection;
    const maxEditTime = serverClock.getTime() + MAX_CLOCK_ERROR_MS;
    dispatch(
      deltaApplied(
        queue.some(entry => entry.isAcknowledged)
          ? {...snapshot, lastEditTime: Math.min(lastEditTime, maxEditTime)}
          : snapshot,
      ),
    );
  };

/**
 * Applies the pages together. Between two pages some rows are older than the
 * cursor, so an edit made then would have no valid `baseVersion`.
 */
const pullDelta =
  (sinceVersion: string | null): SyncStep =>
  async (dispatch, getState) => {
    const pages: CollectionDelta[] = [];
    let cursor = sinceVersion ?? undefined;
    let hasMore = true;
    while (hasMore) {
      const {data, error} = await dispatch(
        requestForUser(() =>
          dispatch(
            getCollection.initiate({sinceVersion: cursor}, UNCACHED_QUERY),
          ),
        ),
      );
      if (error !== null) {
        // The server refuses a version that it never issued, as after a database restore.
        const isUnknownVersion =
          error.code === 'invalid_input' && sinceVersion !== null;
        return isUnknownVersion ? dispatch(pullDelta(null)) : error;
      }
      pages.push(data);
      cursor = data.version;
      hasMore = data.hasMore;
    }
    const {snapshot} = getState().collection;
    const baseSnapshot =
      sinceVersion === null ? removeRows(snapshot) : snapshot;
    dispatch(commitSnapshot(applyDelta(baseSnapshot, pages)));
    return null;
  };

/** A failure keeps the last prices, and the next sync tries again. */
export const refreshPrices =
  (): AppThunk<Promise<void>> =>
  async (dispatch, getState, {serverClock}) => {
    const {data} = await dispatch(
      requestForUser(() =>
        dispatch(getCollectionPrices.initiate(undefined, UNCACHED_QUERY)),
      ),
    );
    if (data !== null) {
      const {snapshot} = getState().collection;
      dispatch(
        pricesApplied(applyPrices(snapshot, data, serverClock.getTime())),
      );
    }
  };

const exchangeChanges =
  (): SyncStep =>
  async (dispatch, getState, {serverClock}) => {
    if (!selectIsNetworkAvailable(getState())) {
      return {code: 'network', message: 'the device is offline'};
    }
    const pushError = await dispatch(pushEdits());
    if (pushError !== null) {
      return pushError;
    }
    // Prices come before rows, so that the first total already has its exchange rate.
    const {pricesFetchedAt, exchangeRates} = getState().collection.snapshot;
    const priceAgeMs = serverClock.getTime() - (pricesFetchedAt ?? 0);
    if (priceAgeMs >= MAX_PRICE_AGE_MS || exchangeRates.length === 0) {
      await dispatch(refreshPrices());
    }
    return dispatch(pullDelta(getState().collection.snapshot.version));
  };

const runSync =
  (): AppThunk<Promise<SyncResult>> =>
  async (dispatch, getState, {platform}) => {
    const userId = selectSignedInUserId(getState());
    if (userId === null) {
      return {error: SESSION_ENDED};
    }
    let error: RequestError | null;
    try {
      error =
        (await dispatch(restoreCollection(userId))) ??
        (await dispatch(exchangeChanges()));
    } catch (exception) {
      platform.crashReporter.reportError(exception);
      error = {code: 'internal_error', message: String(exception)};
    }
    if (error !== SESSION_ENDED) {
      dispatch(syncFinished(error));
    }
    return {error};
  };

/**
 * Sends the queue, then fetches the server's changes. It never rejects, and
 * resolves after a sync that began after the call: with a null `error`, the
 * server has answered every edit that was queued before the call.
 */
export const syncCollection =
  (): AppThunk<Promise<SyncResult>> =>
  (dispatch, _getState, {collection}) =>
    collection.scheduleSync(() => dispatch(runSync()));
