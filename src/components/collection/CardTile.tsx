import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useCardText} from '../../hooks/useCardText';
import {useFormatters} from '../../hooks/useFormatters';
import {usePricing} from '../../hooks/usePricing';
import {useThemedStyles} from '../../hooks/useThemedStyles';
import type {CollectionItem} from '../../services/collection/types';
import type {Theme} from '../../theme/theme';
import CardImage from '../card/CardImage';
import PriceLabel from '../card/PriceLabel';
import AppText from '../shared/AppText';
import Icon from '../shared/Icon';
import Touchable from '../shared/Touchable';

interface CardTileProps {
  item: CollectionItem;
  width: number;
  onPress: (item: CollectionItem) => void;
}

function CardTile({item, width, onPress}: CardTileProps) {
  const {t} = useTranslation(['collection', 'card']);
  const styles = useThemedStyles(createStyles);
  const {describeCopy, getCardName} = useCardText();
  const {formatMoney} = useFormatters();
  const price = usePricing().getUnitPrice(item);
  const name = getCardName(item.card);
  const isReserved = item.reservedQty > 0;

  const label = [
    name,
    describeCopy(item),
    price.money ? formatMoney(price.money) : t('card:price.unknown'),
    isReserved && t('reserved'),
    item.isPending && t('sync.pending'),
  ];

  return (
    <Touchable
      aria-label={label.filter(Boolean).join(', ')}
      onPress={() => onPress(item)}
      style={[styles.tile, {width}]}>
      <CardImage card={item.card} finish={item.finish} width={width} />
      <View style={styles.title}>
        <AppText variant="metadataStrong" numberOfLines={1} style={styles.name}>
          {name}
        </AppText>
        {isReserved && <Icon name="lock" size="xs" color="warning" />}
        {item.isPending && (
          <Icon name="cloud-upload-outline" size="sm" color="accent" />
        )}
      </View>
      <AppText variant="metadata" color="secondary">
        {describeCopy(item)}
      </AppText>
      <PriceLabel {...price} variant="metadataStrong" color="success" />
    </Touchable>
  );
}

const createStyles = ({spacing}: Theme) =>
  StyleSheet.create({
    tile: {alignSelf: 'center', marginBottom: spacing.md},
    title: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.xxs,
      marginTop: spacing.xs,
    },
    name: {flex: 1},
  });

export default memo(CardTile);
