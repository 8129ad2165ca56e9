import {
  readRecentCards,
  writeRecentCards,
} from '../../services/collection/recentCatalogCards';
import type {CatalogCardPage} from '../../services/generatedApi';
import {pagedApi} from '../../services/pagedApi';
import {sessionStarted} from '../session/sessionActions';
import {selectSignedInUserId} from '../session/sessionSlice';
import type {AppStartListening, AppThunk} from '../types';
import {
  catalogCardsSeen,
  recentCardsRestored,
  selectRecentCards,
} from './recentCardsSlice';

const {catalogSearchPages, cardPrintingPages} = pagedApi.endpoints;

const recordPages =
  (pages: CatalogCardPage[]): AppThunk<Promise<void>> =>
  async (dispatch, getState, {platform}) => {
    const userId = selectSignedInUserId(getState());
    if (userId !== null) {
      dispatch(catalogCardsSeen(pages.flatMap(page => page.items)));
      await writeRecentCards(
        platform.keyValueStorage,
        userId,
        selectRecentCards(getState()),
      );
    }
  };

export function registerRecentCardsListeners(
  startListening: AppStartListening,
) {
  startListening({
    actionCreator: sessionStarted,
    effect: async ({payload: {userId}}, {dispatch, getState, extra}) => {
      const cards = await readRecentCards(
        extra.platform.keyValueStorage,
        userId,
      );
      if (selectSignedInUserId(getState()) === userId) {
        dispatch(recentCardsRestored(cards));
      }
    },
  });

  startListening({
    matcher: catalogSearchPages.matchFulfilled,
    effect: ({payload}, {dispatch}) => dispatch(recordPages(payload.pages)),
  });
  startListening({
    matcher: cardPrintingPages.matchFulfilled,
    effect: ({payload}, {dispatch}) => dispatch(recordPages(payload.pages)),
  });
}
