import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useCardText} from '../../hooks/useCardText';
import {usePendingAction} from '../../hooks/usePendingAction';
import {usePricing} from '../../hooks/usePricing';
import {useTheme} from '../../hooks/useTheme';
import {useThemedStyles} from '../../hooks/useThemedStyles';
import {useWatchActions} from '../../hooks/useWatchActions';
import {getDefaultFinish} from '../../services/collection/cardForm';
import type {WatchItem} from '../../services/generatedApi';
import type {Theme} from '../../theme/theme';
import CardImage from '../card/CardImage';
import PriceLabel from '../card/PriceLabel';
import AppText from '../shared/AppText';
import Badge from '../shared/Badge';
import IconButton from '../shared/IconButton';
import Panel from '../shared/Panel';
import Touchable from '../shared/Touchable';
import WatchItemOptions from './WatchItemOptions';

/** The server stops counting at this number. */
const MAX_LISTING_COUNT = 100;

interface WatchItemRowProps {
  item: WatchItem;
}

function WatchItemRow({item}: WatchItemRowProps) {
  const {card, nearbyListingCount: count} = item;
  const {t} = useTranslation('watchlist');
  const navigation = useNavigation();
  const {sizes} = useTheme();
  const styles = useThemedStyles(createStyles);
  const {describePrinting, getCardName} = useCardText();
  const price = usePricing().getReferencePrice(card, getDefaultFinish(card));
  const {removeItem, updateItem} = useWatchActions();
  const removal = usePendingAction(() => removeItem(item));
  const name = getCardName(card);
  const countKey =
    count < MAX_LISTING_COUNT ? 'item.nearby' : 'item.manyNearby';

  return (
    <Panel padding="none">
      <View style={styles.summary}>
        <Touchable
          onPress={() => navigation.navigate('WatchItemListings', {card})}
          style={styles.card}>
          <CardImage card={card} width={sizes.card.md} />
          <View style={styles.text}>
            <AppText variant="rowTitle" numberOfLines={2}>
              {name}
            </AppText>
            <AppText variant="metadata" color="secondary" numberOfLines={2}>
              {describePrinting(card)}
            </AppText>
            <View style={styles.figures}>
              <PriceLabel {...price} />
              {count > 0 ? (
                <Badge
                  tone="success"
                  icon="map-marker"
                  label={t(countKey, {count})}
                />
              ) : (
                <Badge label={t('item.noneNearby')} />
              )}
            </View>
          </View>
        </Touchable>
        <IconButton
          icon="trash-can-outline"
          iconSize="md"
          color="secondary"
          label={t('toggle.remove', {name})}
          isDisabled={removal.isPending}
          onPress={removal.runAction}
        />
      </View>
      <WatchItemOptions
        item={item}
        onChange={changes => updateItem(item, changes)}
      />
    </Panel>
  );
}

const createStyles = ({spacing}: Theme) =>
  StyleSheet.create({
    summary: {
      flexDirection: 'row',
      alignItems: 'center',
      padding: spacing.md,
      paddingRight: spacing.xs,
    },
    card: {
      flex: 1,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
    },
    text: {flex: 1, gap: spacing.xxs},
    figures: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      columnGap: spacing.sm,
      rowGap: spacing.xxs,
      marginTop: spacing.xxs,
    },
  });

export default WatchItemRow;
