import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useListingText} from '../../hooks/useListingText';
import {useThemedStyles} from '../../hooks/useThemedStyles';
import type {Listing} from '../../services/generatedApi';
import type {Theme} from '../../theme/theme';
import {joinDetails} from '../../utils/text';
import CardBadges from '../card/CardBadges';
import CardLine from '../card/CardLine';
import PhotoCountBadge from '../photo/PhotoCountBadge';
import AppText from '../shared/AppText';
import Badge from '../shared/Badge';
import Panel from '../shared/Panel';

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
  const styles = useThemedStyles(createStyles);
  const {describeAsk} = useListingText();

  return (
    <Panel padding="none">
      <View
        style={[styles.summary, trailing !== undefined && styles.withTrailing]}>
        <CardLine
          card={card}
          finish={finish}
          size="md"
          subtitle={joinDetails([card.setName, card.number])}
          trailing={trailing}
          onPress={() =>
            navigation.navigate('ListingDetail', {listingId: listing.id})
          }>
          <CardBadges condition={condition} finish={finish} language={language}>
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
        </CardLine>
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
    summary: {padding: spacing.md},
    withTrailing: {paddingRight: 0},
    priceRow: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      columnGap: spacing.sm,
      rowGap: spacing.xxs,
    },
  });

export default ListingRow;
