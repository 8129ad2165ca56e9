import {useTranslation} from 'react-i18next';
import type {CheckIn} from '../../hooks/useCheckIn';
import {useFormatters} from '../../hooks/useFormatters';
import {useIsOnline} from '../../hooks/useIsOnline';
import type {PublicUser} from '../../services/generatedApi';
import Banner from '../shared/Banner';
import Button from '../shared/Button';
import CheckInAdvice from './CheckInAdvice';
import CheckInCountdown from './CheckInCountdown';
import CheckInHint from './CheckInHint';

interface CheckInControlsProps {
  partner: PublicUser;
  checkIn: CheckIn;
  onCheckIn: () => void;
  onCancel: () => void;
}

function CheckInControls({
  partner,
  checkIn,
  onCheckIn,
  onCancel,
}: CheckInControlsProps) {
  const {t} = useTranslation('trade');
  const {formatDistance} = useFormatters();
  const isOnline = useIsOnline();
  const {timeWindow, proximity} = checkIn;
  const countdown = (
    <CheckInCountdown partner={partner} minutesLeft={checkIn.minutesLeft} />
  );

  function getButtonLabel() {
    if ('distanceMeters' in proximity) {
      return t('checkIn.withDistance', {
        distance: formatDistance(proximity.distanceMeters),
      });
    }
    return t(
      checkIn.isDue && proximity.status === 'locating'
        ? 'checkIn.locating'
        : 'checkIn.label',
    );
  }

  if (timeWindow === 'late') {
    return (
      <>
        <Banner icon="clock-alert-outline" message={t('checkIn.hints.late')} />
        <Button
          size="compact"
          variant="secondary"
          label={t('actions.cancel')}
          onPress={onCancel}
        />
      </>
    );
  }
  if (checkIn.isCheckedIn) {
    return countdown;
  }
  if (checkIn.isDue && checkIn.needsConsent) {
    return (
      <>
        {countdown}
        <Button
          size="compact"
          icon="crosshairs-gps"
          label={t('checkIn.enableLocation')}
          onPress={checkIn.grantConsent}
        />
        <CheckInHint text={t('checkIn.hints.consent')} />
      </>
    );
  }
  return (
    <>
      {countdown}
      <Button
        size="compact"
        icon="map-marker-distance"
        label={getButtonLabel()}
        isDisabled={proximity.status !== 'inside' || !isOnline}
        onPress={onCheckIn}
      />
      {checkIn.isDue ? (
        <CheckInAdvice checkIn={checkIn} />
      ) : (
        <CheckInHint text={t('checkIn.hints.early')} />
      )}
    </>
  );
}

export default CheckInControls;
