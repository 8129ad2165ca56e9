import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useAppSelector} from '../../hooks/useAppSelector';
import {useCardText} from '../../hooks/useCardText';
import {usePricing} from '../../hooks/usePricing';
import {useTheme} from '../../hooks/useTheme';
import {useThemedStyles} from '../../hooks/useThemedStyles';
import {getDefaultFinish} from '../../services/collection/cardForm';
import type {CatalogCard} from '../../services/generatedApi';
import {selectOwnedCounts} from '../../store/collection/selectors';
import type {Theme} from '../../theme/theme';
import {joinDetails} from '../../utils/text';
import CardImage from '../card/CardImage';
import PriceLabel from '../card/PriceLabel';
import AppText from '../shared/AppText';
import Badge from '../shared/Badge';
import Panel from '../shared/Panel';
import Touchable from '../shared/Touchable';

interface CatalogCardPanelProps {
  card: CatalogCard;
  onPress: (card: CatalogCard) => void;
  /** Icon buttons, stacked at the right. */
  children: ReactNode;
}

function CatalogCardPanel({card, onPress, children}: CatalogCardPanelProps) {
  const {t} = useTranslation('catalog');
  const {sizes} = useTheme();
  const styles = useThemedStyles(createStyles);
  const name = useCardText().getCardName(card);
  const price = usePricing().getReferencePrice(card, getDefaultFinish(card));
  const ownedCount = useAppSelector(
    state => selectOwnedCounts(state).get(card.id) ?? 0,
  );

  return (
    <Panel style={styles.row}>
      <Touchable onPress={() => onPress(card)} style={styles.content}>
        <CardImage card={card} width={sizes.card.md} />
        <View style={styles.text}>
          <AppText variant="rowTitle" numberOfLines={2}>
            {name}
          </AppText>
          <AppText variant="metadata" color="secondary" numberOfLines={2}>
            {joinDetails([card.setName, card.number, card.rarity])}
          </AppText>
          <View style={styles.figures}>
            <PriceLabel {...price} />
            {ownedCount > 0 && (
              <Badge
                tone="success"
                icon="check"
                label={t('owned', {count: ownedCount})}
              />
            )}
          </View>
        </View>
      </Touchable>
      <View>{children}</View>
    </Panel>
  );
}

const createStyles = ({spacing}: Theme) =>
  StyleSheet.create({
    row: {
      flexDirection: 'row',
      alignItems: 'center',
      marginHorizontal: spacing.lg,
      marginTop: spacing.sm,
      padding: spacing.sm,
    },
    content: {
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
      marginTop: spacing.xxs,
    },
  });

export default CatalogCardPanel;
