import {v4 as createUuid} from 'uuid';
import type {CardFields, QueuedEdit} from '../../services/collection/types';
import type {
  CatalogCard,
  CollectionEdit,
  OwnedCard,
} from '../../services/generatedApi';
import {MAX_QUANTITY} from '../../utils/ownedCardRules';
import type {AppThunk} from '../types';
import {editsQueued} from './collectionSlice';
import {selectFolders, selectItems, selectViewedVersion} from './selectors';

interface EditDraft extends Pick<CollectionEdit, 'type' | 'card' | 'folder'> {
  viewedVersion: string | null;
  isNewRow?: boolean;
  catalogCard?: CatalogCard;
}

/** Stamps each edit later than the one before it, even if the clock moves back. */
const queueEdits =
  (drafts: EditDraft[]): AppThunk =>
  (dispatch, getState, {serverClock}) => {
    const {userId, lastEditTime} = getState().collection;
    if (userId === null) {
      throw new Error('cannot queue edits before the collection is restored');
    }
    const firstEditTime = Math.max(serverClock.getTime(), lastEditTime + 1);
    const entries = drafts.map(
      (
        {viewedVersion, isNewRow, catalogCard, ...change},
        index,
      ): QueuedEdit => ({
        edit: {
          ...change,
          id: createUuid(),
          editedAt: new Date(firstEditTime + index).toISOString(),
          baseVersion: isNewRow ? undefined : (viewedVersion ?? undefined),
        },
        viewedVersion,
        catalogCard: catalogCard ?? null,
        isAcknowledged: false,
      }),
    );
    dispatch(editsQueued(entries));
  };

/** Queues an edit that is made on the current snapshot. */
const queueEdit =
  (draft: Omit<EditDraft, 'viewedVersion'>): AppThunk =>
  (dispatch, getState) => {
    const viewedVersion = getState().collection.snapshot.version;
    dispatch(queueEdits([{...draft, viewedVersion}]));
  };

function canMergeInto(row: OwnedCard, card: CatalogCard, fields: CardFields) {
  return (
    row.catalogCardId === card.id &&
    row.folderId === fields.folderId &&
    row.condition === fields.condition &&
    row.finish === fields.finish &&
    row.language === fields.language &&
    row.estPrice?.amount === fields.estPrice?.amount &&
    row.estPrice?.currency === fields.estPrice?.currency &&
    row.quantity + fields.quantity <= MAX_QUANTITY
  );
}

/**
 * `changes` holds only the changed fields, since conflicts resolve per field.
 * A form passes the `selectViewedVersion` of the moment that it opened.
 */
export const updateCard =
  (
    id: string,
    changes: Partial<CardFields>,
    viewedVersion?: string | null,
  ): AppThunk =>
  (dispatch, getState) => {
    if (Object.keys(changes).length > 0) {
      dispatch(
        queueEdits([
          {
            type: 'saveCard',
            card: {id, ...changes},
            viewedVersion: viewedVersion ?? selectViewedVersion(getState(), id),
          },
        ]),
      );
    }
  };

/** Identical copies join their existing row. Returns the id of the row. */
export const addCard =
  (catalogCard: CatalogCard, fields: CardFields): AppThunk<string> =>
  (dispatch, getState) => {
    const row = selectItems(getState()).find(item =>
      canMergeInto(item, catalogCard, fields),
    );
    if (row !== undefined) {
      dispatch(updateCard(row.id, {quantity: row.quantity + fields.quantity}));
      return row.id;
    }
    const card = {id: createUuid(), catalogCardId: catalogCard.id, ...fields};
    dispatch(queueEdit({type: 'saveCard', card, catalogCard, isNewRow: true}));
    return card.id;
  };

export const deleteCard =
  (id: string, viewedVersion?: string | null): AppThunk =>
  (dispatch, getState) =>
    dispatch(
      queueEdits([
        {
          type: 'deleteCard',
          card: {id},
          viewedVersion: viewedVersion ?? selectViewedVersion(getState(), id),
        },
      ]),
    );

/** Appends a folder and returns its id. */
export const createFolder =
  (name: string): AppThunk<string> =>
  (dispatch, getState) => {
    const lastFolder = selectFolders(getState()).slice(-1)[0];
    const sortOrder = lastFolder ? lastFolder.sortOrder + 1 : 0;
    const folder = {id: createUuid(), name, sortOrder};
    dispatch(queueEdit({type: 'saveFolder', folder, isNewRow: true}));
    return folder.id;
  };

export const renameFolder = (id: string, name: string): AppThunk =>
  queueEdit({type: 'saveFolder', folder: {id, name}});

export const deleteFolder = (id: string): AppThunk =>
  queueEdit({type: 'deleteFolder', folder: {id}});
