import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useCardText} from '../../hooks/useCardText';
import {useListingText} from '../../hooks/useListingText';
import {useTheme} from '../../hooks/useTheme';
import {useThemedStyles} from '../../hooks/useThemedStyles';
import type {Listing} from '../../services/generatedApi';
import type {Theme} from '../../theme/theme';
import {joinDetails} from '../../utils/text';
import CardBadges from '../card/CardBadges';
import CardImage from '../card/CardImage';
import PhotoCountBadge from '../photo/PhotoCountBadge';
import AppText from '../shared/AppText';
import Badge from '../shared/Badge';
import Panel from '../shared/Panel';
import Touchable from '../shared/Touchable';

interface ListingRowProps {
  listing: Listing;
  /** Shows the state and the reserved copies, which concern only the owner. */
  isOwn?: boolean;
  trailing?: ReactNode;
  footer?: ReactNode;
}

function ListingRow({
  listing,
  isOwn = false,
  trailing,
  footer,
}: ListingRowProps) {
  const {
    card,
    condition,
    finish,
    language,
    mode,
    state,
    availableQty,
    reservedQty,
  } = listing;
  const {t} = useTranslation('market');
  const navigation = useNavigation();
  const {sizes} = useTheme();
  const styles = useThemedStyles(createStyles);
  const {getCardName} = useCardText();
  const {describeAsk} = useListingText();

  return (
    <Panel padding="none">
      <View style={styles.row}>
        <Touchable
          onPress={() =>
            navigation.navigate('ListingDetail', {listingId: listing.id})
          }
          style={styles.content}>
          <CardImage card={card} finish={finish} width={sizes.card.md} />
          <View style={styles.text}>
            <View>
              <AppText variant="rowTitle" numberOfLines={2}>
                {getCardName(card)}
              </AppText>
              <AppText variant="metadata" color="secondary" numberOfLines={1}>
                {joinDetails([card.setName, card.number])}
              </AppText>
            </View>
            <CardBadges
              condition={condition}
              finish={finish}
              language={language}>
              {availableQty > 1 && <Badge label={`×${availableQty}`} />}
              {(mode !== 'trade' || listing.askPrice !== null) && (
                <Badge label={t(`modes.${mode}`)} tone="accent" />
              )}
              <PhotoCountBadge count={listing.photoKeys.length} />
            </CardBadges>
            <View style={styles.priceRow}>
              <AppText variant="price">{describeAsk(listing)}</AppText>
              {isOwn && (
                <Badge
                  label={t(`states.${state}`)}
                  tone={state === 'active' ? 'success' : 'warning'}
                />
              )}
              {isOwn && state === 'active' && reservedQty > 0 && (
                <Badge
                  label={t('detail.reserved', {count: reservedQty})}
                  tone="warning"
                />
              )}
            </View>
          </View>
        </Touchable>
        {trailing}
      </View>
      {footer && <View style={styles.footer}>{footer}</View>}
    </Panel>
  );
}

const createStyles = ({colors, spacing}: Theme) =>
  StyleSheet.create({
    footer: {
      borderTopColor: colors.border,
      borderTopWidth: StyleSheet.hairlineWidth,
    },
    row: {flexDirection: 'row', alignItems: 'center'},
    content: {
      flex: 1,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      padding: spacing.md,
    },
    text: {flex: 1, gap: spacing.xs},
    priceRow: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      columnGap: spacing.sm,
    },
  });

export default ListingRow;
