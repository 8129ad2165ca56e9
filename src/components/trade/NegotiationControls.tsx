import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useCurrentUser} from '../../hooks/useCurrentUser';
import {useIsShortScreen} from '../../hooks/useIsShortScreen';
import {useOfferPricing} from '../../hooks/useOfferPricing';
import {useThemedStyles} from '../../hooks/useThemedStyles';
import {useUserName} from '../../hooks/useUserName';
import type {Trade} from '../../services/generatedApi';
import type {Theme} from '../../theme/theme';
import {getOfferChanges} from '../../utils/offerChanges';
import {
  getTradeActions,
  hasMeetingTimePassed,
  isUsersTurn,
  type TradeAction,
} from '../../utils/tradeRules';
import AppText from '../shared/AppText';
import Badge from '../shared/Badge';
import Button from '../shared/Button';
import Icon from '../shared/Icon';
import IconButton from '../shared/IconButton';
import OfferBalance from './OfferBalance';
import OfferChangeSummary from './OfferChangeSummary';

interface NegotiationControlsProps {
  trade: Trade;
  serverTime: number;
  onAction: (action: TradeAction) => void;
  onOpenOffer: () => void;
}

function NegotiationControls({
  trade,
  serverTime,
  onAction,
  onOpenOffer,
}: NegotiationControlsProps) {
  const {t} = useTranslation('trade');
  const styles = useThemedStyles(createStyles);
  const {id: userId} = useCurrentUser();
  const getUserName = useUserName();
  const isShortScreen = useIsShortScreen();
  const changeCount = getOfferChanges(trade.previousOffer, trade).length;
  const value = useOfferPricing().getOfferValue(trade);
  const actions = getTradeActions(trade, userId, serverTime);
  const closingAction = actions.includes('decline') ? 'decline' : 'cancel';
  const isOverdue = hasMeetingTimePassed(trade, serverTime);
  const statusColor = isOverdue ? 'warning' : 'secondary';
  const counterButton = {
    label: t(isUsersTurn(trade, userId) ? 'actions.counter' : 'actions.revise'),
    onPress: () => onAction('counter'),
  };

  return (
    <>
      {changeCount > 0 && !isShortScreen && (
        <OfferChangeSummary changeCount={changeCount} onPress={onOpenOffer} />
      )}
      <OfferBalance value={value}>
        {changeCount > 0 && isShortScreen && (
          <Badge
            tone="warning"
            icon="pencil-outline"
            label={t('changes.shortCount', {count: changeCount})}
          />
        )}
      </OfferBalance>
      {actions.includes('accept') ? (
        <View style={styles.buttons}>
          <IconButton
            icon="close"
            variant="tinted"
            color="error"
            label={t(`actions.${closingAction}`)}
            onPress={() => onAction(closingAction)}
          />
          <Button
            {...counterButton}
            variant="secondary"
            size="compact"
            style={styles.button}
          />
          <Button
            label={t('actions.accept')}
            size="compact"
            style={styles.button}
            onPress={() => onAction('accept')}
          />
        </View>
      ) : (
        <View style={styles.status}>
          <Icon name="clock-outline" size="sm" color={statusColor} />
          <AppText
            variant="metadata"
            color={statusColor}
            style={styles.statusText}>
            {isOverdue
              ? t('room.meetingTimePassed')
              : t('room.awaitingAnswer', {
                  name: getUserName(trade.counterparty),
                })}
          </AppText>
          <Button {...counterButton} variant="tinted" size="compact" />
        </View>
      )}
    </>
  );
}

const createStyles = ({spacing}: Theme) =>
  StyleSheet.create({
    buttons: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
    button: {flexGrow: 1},
    status: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
    statusText: {flex: 1},
  });

export default NegotiationControls;
