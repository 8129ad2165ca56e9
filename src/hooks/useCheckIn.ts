import {useIsFocused} from '@react-navigation/native';
import {useEffect} from 'react';
import type {Trade} from '../services/generatedApi';
import {
  getCheckInMinutes,
  getCheckInWindow,
  getProximity,
} from '../utils/checkInStatus';
import {isAwaitingMeetup} from '../utils/tradeRules';
import {useCurrentUser} from './useCurrentUser';
import {useLocationConsent} from './useLocationConsent';
import {usePlatform} from './usePlatform';
import {usePreciseLocation} from './usePreciseLocation';

export type CheckIn = ReturnType<typeof useCheckIn>;

/** Watches the location only while the user can check in to `trade` and the screen is focused. */
export function useCheckIn(trade: Trade, serverTime: number) {
  const {haptics} = usePlatform();
  const isFocused = useIsFocused();
  const {hasConsent, grantConsent} = useLocationConsent();
  const timeWindow = getCheckInWindow(trade.meetAt, serverTime);
  const minutesLeft = getCheckInMinutes(trade, useCurrentUser().id, serverTime);
  const isCheckedIn = (minutesLeft.own ?? 0) > 0;
  const isDue =
    isAwaitingMeetup(trade.state) && timeWindow === 'open' && !isCheckedIn;
  const {result, restartWatch, openSettings} = usePreciseLocation(
    isDue && isFocused && hasConsent === true,
  );
  const proximity = getProximity(result, trade.safeZone, Date.now());
  const isInside = proximity.status === 'inside';

  useEffect(() => {
    if (isInside) {
      haptics.triggerFeedback('selection');
    }
  }, [isInside, haptics]);

  return {
    timeWindow,
    minutesLeft,
    isCheckedIn,
    isDue,
    proximity,
    needsConsent: hasConsent === false,
    grantConsent,
    restartWatch,
    openSettings,
  };
}
