import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useCurrentUser} from '../../hooks/useCurrentUser';
import {useFormatters} from '../../hooks/useFormatters';
import {useOfferPricing} from '../../hooks/useOfferPricing';
import {useServerTime} from '../../hooks/useServerTime';
import {useThemedStyles} from '../../hooks/useThemedStyles';
import type {Offer} from '../../services/generatedApi';
import type {Theme} from '../../theme/theme';
import {joinDetails} from '../../utils/text';
import {getOfferSides} from '../../utils/tradeRules';
import AppText from '../shared/AppText';
import IconTile from '../shared/IconTile';
import SectionLabel from '../shared/SectionLabel';
import OfferBalance from './OfferBalance';
import OfferSideList from './OfferSideList';

interface OfferDetailsProps {
  offer: Offer;
}

function OfferDetails({offer}: OfferDetailsProps) {
  const {t} = useTranslation('trade');
  const styles = useThemedStyles(createStyles);
  const {formatDayAndTime} = useFormatters();
  const serverTime = useServerTime();
  const {given, received} = getOfferSides(offer, useCurrentUser().id);
  const value = useOfferPricing().getOfferValue(offer);

  return (
    <View style={styles.details}>
      <OfferBalance value={value} />
      <OfferSideList label={t('offer.received')} side={received} hasPrices />
      <OfferSideList label={t('offer.given')} side={given} hasPrices />
      <View style={styles.section}>
        <SectionLabel label={t('offer.meetup')} />
        <View style={styles.meetup}>
          <IconTile icon="shield-check" tone="success" />
          <View style={styles.meetupText}>
            <AppText variant="rowTitle">{offer.safeZone.name}</AppText>
            <AppText variant="secondary" color="secondary">
              {joinDetails([
                formatDayAndTime(offer.meetAt, serverTime),
                t('offer.safeZone'),
              ])}
            </AppText>
          </View>
        </View>
      </View>
      <AppText variant="metadata" color="secondary">
        {t('offer.valuation')}
      </AppText>
    </View>
  );
}

const createStyles = ({spacing}: Theme) =>
  StyleSheet.create({
    details: {gap: spacing.lg},
    section: {gap: spacing.sm},
    meetup: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
    meetupText: {flex: 1},
  });

export default OfferDetails;
