import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useChatBlock} from '../../hooks/useChatBlock';
import {useThemedStyles} from '../../hooks/useThemedStyles';
import {useUserName} from '../../hooks/useUserName';
import type {Trade} from '../../services/generatedApi';
import type {Theme} from '../../theme/theme';
import type {Tone} from '../../theme/tones';
import type {ClosedTradeState} from '../../utils/tradeRules';
import AppText from '../shared/AppText';
import Button from '../shared/Button';
import type {IconName} from '../shared/Icon';
import IconTile from '../shared/IconTile';

const OUTCOMES = {
  completed: {icon: 'check-decagram', tone: 'success'},
  cancelled: {icon: 'cancel', tone: 'neutral'},
  declined: {icon: 'close-circle-outline', tone: 'error'},
  expired: {icon: 'timer-sand-complete', tone: 'neutral'},
} satisfies Record<ClosedTradeState, {icon: IconName; tone: Tone}>;

interface TradeOutcomeProps {
  trade: Trade;
  state: ClosedTradeState;
}

function TradeOutcome({trade, state}: TradeOutcomeProps) {
  const {t} = useTranslation('trade');
  const styles = useThemedStyles(createStyles);
  const navigation = useNavigation();
  const getUserName = useUserName();
  const {myRatingStars} = trade;
  const isBlocked = useChatBlock(trade) !== null;

  return (
    <>
      <View style={styles.outcome}>
        <IconTile {...OUTCOMES[state]} />
        <View style={styles.text}>
          <AppText role="heading" variant="rowTitle">
            {t(`outcome.${state}.title`)}
          </AppText>
          <AppText variant="metadata" color="secondary">
            {myRatingStars === null
              ? t(`outcome.${state}.message`)
              : t('outcome.rated', {count: myRatingStars})}
          </AppText>
        </View>
      </View>
      {trade.canRate && (
        <Button
          size="compact"
          icon="star"
          label={t('outcome.rate', {name: getUserName(trade.counterparty)})}
          onPress={() => navigation.navigate('Rate', {tradeId: trade.id})}
        />
      )}
      {state !== 'completed' && !trade.counterparty.isDeleted && !isBlocked && (
        <Button
          size="compact"
          variant="tinted"
          icon="refresh"
          label={t('outcome.proposeAgain')}
          onPress={() =>
            navigation.navigate('ProposeAgain', {tradeId: trade.id})
          }
        />
      )}
    </>
  );
}

const createStyles = ({spacing}: Theme) =>
  StyleSheet.create({
    outcome: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
    text: {flex: 1},
  });

export default TradeOutcome;
