import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet} from 'react-native';
import {useIsKeyboardVisible} from '../../hooks/useIsKeyboardVisible';
import {useIsShortScreen} from '../../hooks/useIsShortScreen';
import {useThemedStyles} from '../../hooks/useThemedStyles';
import {useTradeText} from '../../hooks/useTradeText';
import type {Trade} from '../../services/generatedApi';
import type {Theme} from '../../theme/theme';
import {joinDetails} from '../../utils/text';
import {getCurrentStep, isAwaitingMeetup} from '../../utils/tradeRules';
import Icon from '../shared/Icon';
import Touchable from '../shared/Touchable';
import MeetupSummary from './MeetupSummary';
import OfferPreview from './OfferPreview';
import TradeStateBadge from './TradeStateBadge';
import TradeSteps from './TradeSteps';

interface TradePanelProps {
  trade: Trade;
  serverTime: number;
  onOpenOffer: () => void;
  /** The controls for the trade's state. */
  children: ReactNode;
}

/** To leave room for the chat, it omits the steps on a short screen, and is one line while the keyboard is open. */
function TradePanel({
  trade,
  serverTime,
  onOpenOffer,
  children,
}: TradePanelProps) {
  const {t} = useTranslation('trade');
  const styles = useThemedStyles(createStyles);
  const {describeOffer} = useTradeText();
  const isKeyboardVisible = useIsKeyboardVisible();
  const isShortScreen = useIsShortScreen();
  const step = getCurrentStep(trade.state);
  const summaryProps = {
    'aria-label': joinDetails([t('room.viewOffer'), describeOffer(trade)]),
    onPress: onOpenOffer,
  };

  if (isKeyboardVisible) {
    return (
      <Touchable {...summaryProps} style={[styles.panel, styles.collapsed]}>
        <TradeStateBadge state={trade.state} />
        <MeetupSummary offer={trade} serverTime={serverTime} isCollapsed />
        <Icon name="chevron-right" size="md" color="secondary" />
      </Touchable>
    );
  }
  return (
    <ScrollView
      alwaysBounceVertical={false}
      style={styles.panel}
      contentContainerStyle={[styles.content, isShortScreen && styles.compact]}>
      {step !== null && !isShortScreen && <TradeSteps currentStep={step} />}
      <Touchable {...summaryProps} style={styles.summary}>
        <OfferPreview offer={trade}>
          <MeetupSummary
            offer={trade}
            serverTime={serverTime}
            isCollapsed={isShortScreen && !isAwaitingMeetup(trade.state)}
          />
          <Icon name="chevron-right" size="sm" color="secondary" />
        </OfferPreview>
      </Touchable>
      {children}
    </ScrollView>
  );
}

const createStyles = ({colors, sizes, spacing}: Theme) =>
  StyleSheet.create({
    panel: {
      maxHeight: '50%',
      flexGrow: 0,
      backgroundColor: colors.surface,
      borderBottomColor: colors.border,
      borderBottomWidth: StyleSheet.hairlineWidth,
    },
    collapsed: {
      minHeight: sizes.touchTarget,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
      paddingHorizontal: spacing.lg,
    },
    content: {
      gap: spacing.sm,
      paddingHorizontal: spacing.lg,
      paddingVertical: spacing.md,
    },
    compact: {gap: spacing.xs, paddingVertical: spacing.sm},
    summary: {minHeight: sizes.touchTarget, justifyContent: 'center'},
  });

export default TradePanel;
