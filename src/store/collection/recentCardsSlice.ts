import {
  createSelector,
  createSlice,
  original,
  type PayloadAction,
} from '@reduxjs/toolkit';
import {
  mergeRecentCards,
  removeDuplicateCards,
} from '../../services/collection/recentCatalogCards';
import type {CatalogCard} from '../../services/generatedApi';
import type {RootState} from '../types';
import {selectItems} from './selectors';

const initialState: CatalogCard[] = [];

/** The catalog cards that the user saw last, most recent first. */
export const recentCardsSlice = createSlice({
  name: 'recentCards',
  initialState,
  reducers: {
    recentCardsRestored: (state, {payload}: PayloadAction<CatalogCard[]>) =>
      mergeRecentCards(original(state) ?? state, payload),
    catalogCardsSeen: (state, {payload}: PayloadAction<CatalogCard[]>) =>
      mergeRecentCards(payload, original(state) ?? state),
  },
});

export const {recentCardsRestored, catalogCardsSeen} = recentCardsSlice.actions;

export const selectRecentCards = (state: RootState) => state.recentCards;

/** Every catalog card that is known without a connection: the recent ones, then the owned ones. */
export const selectCachedCatalogCards = createSelector(
  [selectRecentCards, selectItems],
  (recentCards, items) =>
    removeDuplicateCards([...recentCards, ...items.map(item => item.card)]),
);
