import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useCurrentUser} from '../../hooks/useCurrentUser';
import {useFormatters} from '../../hooks/useFormatters';
import {useServerTime} from '../../hooks/useServerTime';
import {useThemedStyles} from '../../hooks/useThemedStyles';
import type {Offer, Trade} from '../../services/generatedApi';
import type {Theme} from '../../theme/theme';
import type {Tone} from '../../theme/tones';
import {
  getOfferChanges,
  type ItemChange,
  type OfferChange,
  type TermChange,
} from '../../utils/offerChanges';
import {joinDetails} from '../../utils/text';
import CardLine from '../card/CardLine';
import AppText from '../shared/AppText';
import Badge from '../shared/Badge';
import type {IconName} from '../shared/Icon';
import IconTile from '../shared/IconTile';
import SectionLabel from '../shared/SectionLabel';

const APPEARANCES: Record<OfferChange['type'], {icon: IconName; tone: Tone}> = {
  added: {icon: 'plus', tone: 'success'},
  removed: {icon: 'minus', tone: 'error'},
  quantity: {icon: 'swap-vertical', tone: 'warning'},
  cash: {icon: 'cash', tone: 'warning'},
  zone: {icon: 'map-marker', tone: 'warning'},
  time: {icon: 'clock-outline', tone: 'warning'},
};

interface OfferChangeListProps {
  trade: Trade;
}

/** Lists how a counteroffer differs from the offer that it replaced. */
function OfferChangeList({trade}: OfferChangeListProps) {
  const {t} = useTranslation('trade');
  const styles = useThemedStyles(createStyles);
  const {formatDayAndTime, formatMoney} = useFormatters();
  const serverTime = useServerTime();
  const {id: userId} = useCurrentUser();
  const {previousOffer} = trade;
  const changes = getOfferChanges(previousOffer, trade);
  if (previousOffer === null || changes.length === 0) {
    return null;
  }

  function describeItemChange(change: ItemChange): string {
    const isGiven = change.item.fromUserId === userId;
    if (change.type === 'removed') {
      return t(isGiven ? 'changes.noLongerGiven' : 'changes.noLongerReceived');
    }
    return joinDetails([
      t(isGiven ? 'changes.given' : 'changes.received', {
        count: change.item.quantity,
      }),
      change.type === 'quantity' &&
        t('changes.before', {value: String(change.previousQuantity)}),
    ]);
  }

  function describeTerm(
    {type}: TermChange,
    {cash, safeZone, meetAt}: Offer,
  ): string {
    if (type === 'zone') {
      return safeZone.name;
    }
    if (type === 'time') {
      return formatDayAndTime(meetAt, serverTime);
    }
    return cash === null
      ? t('changes.noCash')
      : t(
          cash.payerId === userId ? 'changes.cashPaid' : 'changes.cashReceived',
          {amount: formatMoney(cash)},
        );
  }

  return (
    <View style={styles.list}>
      <SectionLabel label={t('changes.title')} />
      {changes.map(change => {
        const {icon, tone} = APPEARANCES[change.type];
        const label = t(`changes.${change.type}`);
        return 'item' in change ? (
          <CardLine
            key={change.item.ownedCardId}
            card={change.item.card}
            finish={change.item.finish}
            subtitle={describeItemChange(change)}
            trailing={<Badge label={label} icon={icon} tone={tone} />}
          />
        ) : (
          <View key={change.type} style={styles.term}>
            <IconTile icon={icon} tone={tone} />
            <View style={styles.termText}>
              <AppText variant="rowTitle">
                {describeTerm(change, trade)}
              </AppText>
              <AppText variant="metadata" color="secondary">
                {t('changes.before', {
                  value: describeTerm(change, previousOffer),
                })}
              </AppText>
            </View>
            <Badge label={label} tone={tone} />
          </View>
        );
      })}
    </View>
  );
}

const createStyles = ({colors, radii, sizes, spacing}: Theme) =>
  StyleSheet.create({
    list: {
      gap: spacing.sm,
      padding: spacing.md,
      borderRadius: radii.row,
      borderWidth: sizes.border,
      borderColor: colors.warning,
    },
    term: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
    termText: {flex: 1},
  });

export default OfferChangeList;
