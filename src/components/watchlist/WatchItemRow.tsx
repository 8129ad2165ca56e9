import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useCardText} from '../../hooks/useCardText';
import {usePendingAction} from '../../hooks/usePendingAction';
import {useThemedStyles} from '../../hooks/useThemedStyles';
import {useWatchActions} from '../../hooks/useWatchActions';
import type {WatchItem} from '../../services/generatedApi';
import type {Theme} from '../../theme/theme';
import PricedCardLine from '../card/PricedCardLine';
import Badge from '../shared/Badge';
import IconButton from '../shared/IconButton';
import Panel from '../shared/Panel';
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
  const styles = useThemedStyles(createStyles);
  const {describePrinting, getCardName} = useCardText();
  const {removeItem, updateItem} = useWatchActions();
  const removal = usePendingAction(() => removeItem(item));
  const name = getCardName(card);
  const countKey =
    count < MAX_LISTING_COUNT ? 'item.nearby' : 'item.manyNearby';

  return (
    <Panel padding="none">
      <View style={styles.summary}>
        <PricedCardLine
          card={card}
          subtitle={describePrinting(card)}
          badge={
            count > 0 ? (
              <Badge
                tone="success"
                icon="map-marker"
                label={t(countKey, {count})}
              />
            ) : (
              <Badge label={t('item.noneNearby')} />
            )
          }
          trailing={
            <IconButton
              icon="trash-can-outline"
              iconSize="md"
              color="secondary"
              label={t('toggle.remove', {name})}
              isDisabled={removal.isPending}
              onPress={removal.runAction}
            />
          }
          onPress={() => navigation.navigate('WatchItemListings', {card})}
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
    summary: {padding: spacing.md, paddingRight: spacing.xs},
  });

export default WatchItemRow;
