import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useCardText} from '../../hooks/useCardText';
import {usePricing} from '../../hooks/usePricing';
import {useTheme} from '../../hooks/useTheme';
import {useThemedStyles} from '../../hooks/useThemedStyles';
import {getDefaultFinish} from '../../services/collection/cardForm';
import type {CatalogCard} from '../../services/generatedApi';
import type {Theme} from '../../theme/theme';
import {joinDetails} from '../../utils/text';
import CardImage from '../card/CardImage';
import PriceLabel from '../card/PriceLabel';
import AppText from '../shared/AppText';
import Touchable from '../shared/Touchable';

interface PrintingTileProps {
  card: CatalogCard;
  onPress: (card: CatalogCard) => void;
}

function PrintingTile({card, onPress}: PrintingTileProps) {
  const {describeRarity} = useCardText();
  const {t} = useTranslation('cardDetail');
  const {sizes} = useTheme();
  const styles = useThemedStyles(createStyles);
  const price = usePricing().getReferencePrice(card, getDefaultFinish(card));

  return (
    <Touchable
      aria-label={t('printings.add', {
        printing: joinDetails([card.setName, card.number]),
      })}
      onPress={() => onPress(card)}
      style={styles.tile}>
      <CardImage card={card} width={sizes.card.xl} />
      <AppText variant="metadataStrong" numberOfLines={1}>
        {card.setName}
      </AppText>
      <AppText variant="metadata" color="secondary" numberOfLines={1}>
        {joinDetails([card.number, describeRarity(card)])}
      </AppText>
      <PriceLabel {...price} />
    </Touchable>
  );
}

const createStyles = ({sizes, spacing}: Theme) =>
  StyleSheet.create({tile: {width: sizes.card.xl, gap: spacing.xxs}});

export default memo(PrintingTile);
