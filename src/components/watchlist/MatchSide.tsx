import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {useCardText} from '../../hooks/useCardText';
import {useOfferPricing} from '../../hooks/useOfferPricing';
import {useTheme} from '../../hooks/useTheme';
import {useThemedStyles} from '../../hooks/useThemedStyles';
import type {CatalogCard} from '../../services/generatedApi';
import type {Theme} from '../../theme/theme';
import {hasKnownValue, type SideValue} from '../../utils/offerValue';
import CardFan from '../card/CardFan';
import AppText from '../shared/AppText';

const MAX_NAME_COUNT = 3;

interface MatchSideProps {
  title: string;
  cards: CatalogCard[];
  value: SideValue;
}

function MatchSide({title, cards, value}: MatchSideProps) {
  const {t} = useTranslation(['watchlist', 'trade']);
  const {sizes} = useTheme();
  const styles = useThemedStyles(createStyles);
  const {getCardName} = useCardText();
  const {formatAmount} = useOfferPricing();
  const isCompact = useWindowDimensions().width < sizes.compactWidth;
  const unnamedCount = cards.length - MAX_NAME_COUNT;
  const lines = [
    ...cards.slice(0, MAX_NAME_COUNT).map(card => getCardName(card)),
    ...(unnamedCount > 0
      ? [t('matches.moreCards', {count: unnamedCount})]
      : []),
    ...(value.unpricedCount > 0
      ? [t('trade:balance.unpriced', {count: value.unpricedCount})]
      : []),
  ];

  return (
    <View accessible style={styles.side}>
      <AppText variant="metadataStrong" color="pro" align="center">
        {title}
      </AppText>
      <CardFan
        cards={cards}
        cardWidth={isCompact ? sizes.card.sm : sizes.card.md}
      />
      <AppText variant="price" align="center">
        {formatAmount(hasKnownValue(value) ? value.total : null)}
      </AppText>
      <View style={styles.names}>
        {lines.map((line, index) => (
          <AppText
            key={index}
            variant="metadata"
            color="secondary"
            align="center"
            numberOfLines={1}>
            {line}
          </AppText>
        ))}
      </View>
    </View>
  );
}

const createStyles = ({spacing}: Theme) =>
  StyleSheet.create({
    side: {flex: 1, alignItems: 'center', gap: spacing.xs},
    names: {alignSelf: 'stretch'},
  });

export default MatchSide;
