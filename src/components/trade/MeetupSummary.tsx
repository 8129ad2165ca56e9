import {StyleSheet, View} from 'react-native';
import {useFormatters} from '../../hooks/useFormatters';
import type {Offer} from '../../services/generatedApi';
import AppText from '../shared/AppText';

interface MeetupSummaryProps {
  offer: Offer;
  serverTime: number;
  /** Truncates the zone's name, which otherwise wraps. */
  isCollapsed?: boolean;
}

function MeetupSummary({
  offer,
  serverTime,
  isCollapsed = false,
}: MeetupSummaryProps) {
  const {formatDayAndTime} = useFormatters();
  return (
    <View style={styles.summary}>
      <AppText variant="secondaryStrong" align="right">
        {formatDayAndTime(offer.meetAt, serverTime)}
      </AppText>
      <AppText
        variant="metadata"
        color="secondary"
        align="right"
        numberOfLines={isCollapsed ? 1 : undefined}>
        {offer.safeZone.name}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({summary: {flex: 1}});

export default MeetupSummary;
