import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useCardText} from '../../hooks/useCardText';
import {usePricing} from '../../hooks/usePricing';
import {useTheme} from '../../hooks/useTheme';
import {useThemedStyles} from '../../hooks/useThemedStyles';
import type {CatalogCard, Finish} from '../../services/generatedApi';
import type {Theme} from '../../theme/theme';
import CardImage from '../card/CardImage';
import PriceLabel from '../card/PriceLabel';
import AppText from '../shared/AppText';
import Panel from '../shared/Panel';

interface CardPreviewProps {
  card: CatalogCard;
  finish: Finish;
}

/** The card that a form is about, with the reference price of `finish`. */
function CardPreview({card, finish}: CardPreviewProps) {
  const {t} = useTranslation('card');
  const {sizes} = useTheme();
  const styles = useThemedStyles(createStyles);
  const {describePrinting, getCardName} = useCardText();
  const price = usePricing().getReferencePrice(card, finish);

  return (
    <Panel style={styles.panel}>
      <CardImage card={card} finish={finish} width={sizes.card.lg} />
      <View style={styles.text}>
        <AppText variant="heading" numberOfLines={3}>
          {getCardName(card)}
        </AppText>
        <AppText variant="secondary" color="secondary">
          {describePrinting(card)}
        </AppText>
        <AppText variant="label" color="secondary" style={styles.priceLabel}>
          {t('price.reference')}
        </AppText>
        <PriceLabel {...price} variant="heading" hasSource />
      </View>
    </Panel>
  );
}

const createStyles = ({spacing}: Theme) =>
  StyleSheet.create({
    panel: {flexDirection: 'row', gap: spacing.lg},
    text: {flex: 1, gap: spacing.xxs},
    priceLabel: {marginTop: spacing.sm},
  });

export default memo(CardPreview);
