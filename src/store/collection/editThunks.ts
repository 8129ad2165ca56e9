import {v4 as createUuid} from 'uuid';
import type {CardFields} from '../../services/collection/types';
import type {CatalogCard, OwnedCard} from '../../services/generatedApi';
import {MAX_QUANTITY} from '../../utils/ownedCardRules';
import type {AppThunk} from '../types';
import {queueEdit, queueEdits, type EditDraft} from './queueEdits';
import {
  selectFolders,
  selectFoldersById,
  selectItem,
  selectItems,
  selectViewedVersion,
} from './selectors';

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

/**
 * Undoes an `addCard` of `quantity` copies to row `id`. It subtracts from the
 * current quantity, so copies added since then stay, and deletes an emptied row.
 */
export const removeCopies =
  (id: string, quantity: number): AppThunk =>
  (dispatch, getState) => {
    const row = selectItem(getState(), id);
    if (row === undefined) {
      return;
    }
    dispatch(
      row.quantity > quantity
        ? updateCard(id, {quantity: row.quantity - quantity})
        : deleteCard(id),
    );
  };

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

/** Orders the folders as in `folderIds`. Only those whose position changes get an edit. */
export const reorderFolders =
  (folderIds: string[]): AppThunk =>
  (dispatch, getState) => {
    const folders = selectFoldersById(getState());
    const viewedVersion = getState().collection.snapshot.version;
    const drafts = folderIds
      .map((id, sortOrder) => ({id, sortOrder}))
      .filter(
        ({id, sortOrder}) =>
          id in folders && folders[id]?.sortOrder !== sortOrder,
      )
      .map((folder): EditDraft => ({
        type: 'saveFolder',
        folder,
        viewedVersion,
      }));
    dispatch(queueEdits(drafts));
  };
