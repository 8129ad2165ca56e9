import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {PurchaseReceipt} from '../../services/generatedApi';

/** `pending`: the store awaits the payment. `paid`: the server has not yet accepted the receipt. */
export type UnfinishedPurchase =
  | {status: 'pending'; requestedAt: number}
  | {status: 'paid'; receipt: PurchaseReceipt};

interface PurchaseState {
  unfinishedPurchase: UnfinishedPurchase | null;
}

const initialState: PurchaseState = {unfinishedPurchase: null};

export const purchaseSlice = createSlice({
  name: 'purchase',
  initialState,
  reducers: {
    unfinishedPurchaseChanged(
      state,
      action: PayloadAction<UnfinishedPurchase | null>,
    ) {
      state.unfinishedPurchase = action.payload;
    },
  },
  selectors: {selectUnfinishedPurchase: state => state.unfinishedPurchase},
});

export const {unfinishedPurchaseChanged} = purchaseSlice.actions;
export const {selectUnfinishedPurchase} = purchaseSlice.selectors;
