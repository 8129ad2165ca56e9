import {useTranslation} from 'react-i18next';
import type {CheckIn} from '../../hooks/useCheckIn';
import {useIsOnline} from '../../hooks/useIsOnline';
import {CHECK_IN_RADIUS_METERS} from '../../utils/checkInStatus';
import Banner from '../shared/Banner';
import CheckInHint from './CheckInHint';

interface CheckInAdviceProps {
  checkIn: CheckIn;
}

/** Says what stands between the user and a check-in whose window is open. */
function CheckInAdvice({checkIn}: CheckInAdviceProps) {
  const {t} = useTranslation(['trade', 'common']);
  const isOnline = useIsOnline();
  const {status} = checkIn.proximity;

  if (!isOnline) {
    return <CheckInHint text={t('checkIn.hints.offline')} />;
  }
  switch (status) {
    case 'locating':
    case 'outside':
      return (
        <CheckInHint
          text={t('checkIn.hints.outside', {radius: CHECK_IN_RADIUS_METERS})}
        />
      );
    case 'inside':
      return (
        <CheckInHint
          text={t(
            checkIn.minutesLeft.own === 0
              ? 'checkIn.hints.lapsed'
              : 'checkIn.hints.inside',
          )}
        />
      );
    default:
      return (
        <Banner
          icon="map-marker-alert-outline"
          message={t(`checkIn.problems.${status}`)}
          action={
            status === 'denied' || status === 'inaccurate'
              ? {
                  label: t('checkIn.openSettings'),
                  onPress: checkIn.openSettings,
                }
              : {
                  label: t('common:actions.retry'),
                  onPress: checkIn.restartWatch,
                }
          }
        />
      );
  }
}

export default CheckInAdvice;
