import type {
  Action,
  ThunkAction,
  ThunkDispatch,
  TypedStartListening,
  UnknownAction,
  UnsubscribeListener,
} from '@reduxjs/toolkit';
import type {AppServices} from '../services/appServices';
import type {RootState} from './rootReducer';

export type {RootState};

/** Dispatching `addListener` returns the function that removes the listener. */
type ListenerDispatch = (
  action: Action<'listenerMiddleware/add'>,
) => UnsubscribeListener;

export type AppThunkDispatch = ThunkDispatch<
  RootState,
  AppServices,
  UnknownAction
>;

export type AppDispatch = ListenerDispatch & AppThunkDispatch;

export type AppThunk<Result = void> = ThunkAction<
  Result,
  RootState,
  AppServices,
  UnknownAction
>;

export type AppStartListening = TypedStartListening<
  RootState,
  AppThunkDispatch,
  AppServices
>;
