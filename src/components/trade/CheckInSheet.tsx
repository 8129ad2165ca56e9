import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {CheckIn} from '../../hooks/useCheckIn';
import {useCurrentUser} from '../../hooks/useCurrentUser';
import {useErrorMessage} from '../../hooks/useErrorMessage';
import {useIsOnline} from '../../hooks/useIsOnline';
import {useIsShortScreen} from '../../hooks/useIsShortScreen';
import {usePlatform} from '../../hooks/usePlatform';
import {useThemedStyles} from '../../hooks/useThemedStyles';
import {useTradeText} from '../../hooks/useTradeText';
import {useCheckInTradeMutation, type Trade} from '../../services/generatedApi';
import type {Theme} from '../../theme/theme';
import {getOfferSides} from '../../utils/tradeRules';
import AppText from '../shared/AppText';
import Banner from '../shared/Banner';
import BottomSheet from '../shared/BottomSheet';
import Button from '../shared/Button';
import IconTile from '../shared/IconTile';
import SectionLabel from '../shared/SectionLabel';
import CheckInAdvice from './CheckInAdvice';
import CheckInCountdown from './CheckInCountdown';
import OfferSideList from './OfferSideList';
import SideThumbnails from './SideThumbnails';

const MAX_THUMBNAIL_COUNT = 3;

interface CheckInSheetProps {
  isVisible: boolean;
  trade: Trade;
  checkIn: CheckIn;
  onMismatch: () => void;
  onClose: () => void;
}

function CheckInSheet({
  isVisible,
  trade,
  checkIn,
  onMismatch,
  onClose,
}: CheckInSheetProps) {
  const {t} = useTranslation('trade');
  const styles = useThemedStyles(createStyles);
  const {haptics} = usePlatform();
  const getErrorMessage = useErrorMessage();
  const {describeSide} = useTradeText();
  const isShortScreen = useIsShortScreen();
  const isOnline = useIsOnline();
  const [checkInTrade, {error, reset}] = useCheckInTradeMutation();
  const {given, received} = getOfferSides(trade, useCurrentUser().id);
  const {proximity} = checkIn;
  // The watch stops on success, while the sheet is still sliding out.
  const isInZone = proximity.status === 'inside' || !isVisible;
  const isBlocked = !isInZone || !isOnline;

  function closeSheet() {
    reset();
    onClose();
  }

  async function submitCheckIn() {
    if (proximity.status !== 'inside') {
      return;
    }
    const {lat, lng, accuracyMeters} = proximity.fix;
    const result = await checkInTrade({
      id: trade.id,
      checkInRequest: {lat, lng, accuracyMeters},
    });
    haptics.triggerFeedback(result.error === undefined ? 'success' : 'error');
    if (result.error === undefined) {
      closeSheet();
    }
  }

  return (
    <BottomSheet
      isVisible={isVisible}
      onClose={closeSheet}
      footer={
        <>
          {isBlocked && <CheckInAdvice checkIn={checkIn} />}
          {!isBlocked && error !== undefined && (
            <Banner tone="error" message={getErrorMessage(error)} />
          )}
          <Button
            label={t('checkIn.confirm')}
            icon="check"
            isDisabled={isBlocked}
            onPress={submitCheckIn}
          />
          <Button
            label={t('checkIn.mismatch')}
            variant="text"
            size="compact"
            onPress={onMismatch}
          />
        </>
      }>
      <View style={styles.header}>
        {!isShortScreen && (
          <IconTile
            size="large"
            icon={isInZone ? 'map-marker-check' : 'map-marker-question'}
            tone={isInZone ? 'success' : 'warning'}
          />
        )}
        <AppText role="heading" variant="heading" align="center">
          {t(isInZone ? 'checkIn.insideTitle' : 'checkIn.outsideTitle')}
        </AppText>
        <AppText variant="secondary" color="secondary" align="center">
          {t('checkIn.instructions')}
        </AppText>
      </View>
      <OfferSideList label={t('checkIn.inspect')} side={received} />
      <SectionLabel label={t('checkIn.handOver')} />
      <View style={styles.given}>
        <SideThumbnails items={given.items} maxCount={MAX_THUMBNAIL_COUNT} />
        <AppText variant="secondary" style={styles.givenText}>
          {describeSide(given)}
        </AppText>
      </View>
      <CheckInCountdown
        partner={trade.counterparty}
        minutesLeft={checkIn.minutesLeft}
      />
    </BottomSheet>
  );
}

const createStyles = ({spacing}: Theme) =>
  StyleSheet.create({
    header: {alignItems: 'center', gap: spacing.sm},
    given: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
    givenText: {flex: 1},
  });

export default CheckInSheet;
