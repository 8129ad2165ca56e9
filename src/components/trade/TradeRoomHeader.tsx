import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useAppSelector} from '../../hooks/useAppSelector';
import {useChatBlock} from '../../hooks/useChatBlock';
import {useSafetyActions} from '../../hooks/useSafetyActions';
import {useThemedStyles} from '../../hooks/useThemedStyles';
import {useUserName} from '../../hooks/useUserName';
import type {Trade} from '../../services/generatedApi';
import {selectChannel} from '../../store/chat/chatSlice';
import type {Theme} from '../../theme/theme';
import type {TradeAction} from '../../utils/tradeRules';
import ActionMenu, {type MenuAction} from '../shared/ActionMenu';
import AppText from '../shared/AppText';
import ConfirmDialog from '../shared/ConfirmDialog';
import IconButton from '../shared/IconButton';
import ScreenHeader from '../shared/ScreenHeader';
import Touchable from '../shared/Touchable';
import Avatar from '../user/Avatar';
import RatingSummary from '../user/RatingSummary';
import UserName from '../user/UserName';

interface TradeRoomHeaderProps {
  trade: Trade;
  actions: TradeAction[];
  onOpenOffer: () => void;
  onAction: (action: TradeAction) => void;
}

function TradeRoomHeader({
  trade,
  actions,
  onOpenOffer,
  onAction,
}: TradeRoomHeaderProps) {
  const {t} = useTranslation(['trade', 'chat', 'common']);
  const styles = useThemedStyles(createStyles);
  const navigation = useNavigation();
  const [isMenuVisible, setIsMenuVisible] = useState(false);
  const {counterparty: partner, listingId} = trade;
  const profileLabel = t('room.viewProfile', {name: useUserName()(partner)});
  const isPartnerTyping = useAppSelector(
    state => selectChannel(state, trade.chatChannelId)?.isPartnerTyping,
  );
  const isBlocked = useChatBlock(trade) === 'own';
  const safety = useSafetyActions({
    user: partner,
    tradeId: trade.id,
    isBlocked,
  });
  const openProfile = () =>
    navigation.navigate('Profile', {userId: partner.id});

  const menuActions: MenuAction[] = [
    {label: t('room.viewOffer'), icon: 'cards-outline', onPress: onOpenOffer},
  ];
  if (listingId !== null) {
    menuActions.push({
      label: t('room.viewListing'),
      icon: 'tag-outline',
      onPress: () => navigation.navigate('ListingDetail', {listingId}),
    });
  }
  if (!partner.isDeleted) {
    menuActions.push({
      label: profileLabel,
      icon: 'account-outline',
      onPress: openProfile,
    });
  }
  for (const action of actions) {
    if (action === 'decline' || action === 'cancel') {
      menuActions.push({
        label: t(`actions.${action}`),
        icon: 'close-circle-outline',
        isDestructive: true,
        onPress: () => onAction(action),
      });
    }
  }

  return (
    <>
      <ScreenHeader
        titleContent={
          <Touchable
            aria-label={profileLabel}
            disabled={partner.isDeleted}
            onPress={openProfile}
            style={styles.partner}>
            <Avatar user={partner} size="md" />
            <View style={styles.identity}>
              <UserName user={partner} />
              {isPartnerTyping && (
                <AppText variant="metadata" color="accent">
                  {t('chat:typing')}
                </AppText>
              )}
              {!isPartnerTyping && !partner.isDeleted && (
                <RatingSummary user={partner} />
              )}
            </View>
          </Touchable>
        }
        actions={
          <IconButton
            icon="dots-horizontal"
            label={t('common:actions.more')}
            onPress={() => setIsMenuVisible(true)}
          />
        }
      />
      <ActionMenu
        isVisible={isMenuVisible}
        onClose={() => setIsMenuVisible(false)}
        actions={[...menuActions, ...safety.actions]}
      />
      <ConfirmDialog {...safety.dialogProps} />
    </>
  );
}

const createStyles = ({sizes, spacing}: Theme) =>
  StyleSheet.create({
    partner: {
      minHeight: sizes.touchTarget,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
    },
    identity: {flex: 1},
  });

export default TradeRoomHeader;
