import {useIsFocused, useNavigation} from '@react-navigation/native';
import {useEffect} from 'react';
import type {Trade} from '../services/generatedApi';
import {recordCompletionShown} from '../store/trade/recordCompletionShown';
import {useAppDispatch} from './useAppDispatch';
import {useCurrentUser} from './useCurrentUser';
import {usePlatform} from './usePlatform';

/** Opens TradeCompleted once per trade. `canRate` excludes old and already rated trades. */
export function useCompletionScreen({id: tradeId, canRate}: Trade) {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const {crashReporter, haptics} = usePlatform();
  const {id: userId} = useCurrentUser();
  const isFocused = useIsFocused();

  useEffect(() => {
    async function openScreenOnce() {
      if (await dispatch(recordCompletionShown(userId, tradeId))) {
        haptics.triggerFeedback('success');
        navigation.navigate('TradeCompleted', {tradeId});
      }
    }
    if (canRate && isFocused) {
      openScreenOnce().catch(error => crashReporter.reportError(error));
    }
  }, [
    canRate,
    isFocused,
    userId,
    tradeId,
    dispatch,
    navigation,
    haptics,
    crashReporter,
  ]);
}
