import {useMemo} from 'react';
import type {AppServices} from '../services/appServices';
import type {AppThunk} from '../store/types';
import {useAppDispatch} from './useAppDispatch';

const getServices: AppThunk<AppServices> = (_dispatch, _getState, services) =>
  services;

export function useAppServices(): AppServices {
  const dispatch = useAppDispatch();
  return useMemo(() => dispatch(getServices), [dispatch]);
}
