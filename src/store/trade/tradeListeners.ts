import {isAnyOf} from '@reduxjs/toolkit';
import {generatedApi} from '../../services/generatedApi';
import {syncCollection} from '../collection/syncCollection';
import type {AppStartListening} from '../types';

const {acceptTrade, cancelTrade, checkInTrade, counterTrade, declineTrade} =
  generatedApi.endpoints;

const isTradeResponse = isAnyOf(
  acceptTrade.matchFulfilled,
  cancelTrade.matchFulfilled,
  checkInTrade.matchFulfilled,
  counterTrade.matchFulfilled,
  declineTrade.matchFulfilled,
);

export function registerTradeListeners(startListening: AppStartListening) {
  startListening({
    matcher: isTradeResponse,
    effect: (action, {dispatch}) => {
      if (isTradeResponse(action)) {
        const trade = action.payload;
        // Otherwise the room would offer outdated actions until its refetch ends.
        dispatch(
          generatedApi.util.updateQueryData(
            'getTrade',
            {id: trade.id},
            () => trade,
          ),
        );
        // The socket event that also triggers this can be lost.
        dispatch(syncCollection());
      }
    },
  });
}
