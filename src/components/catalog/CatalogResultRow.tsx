import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useAppSelector} from '../../hooks/useAppSelector';
import {usePricing} from '../../hooks/usePricing';
import {useThemedStyles} from '../../hooks/useThemedStyles';
import {getDefaultFinish} from '../../services/collection/cardForm';
import type {CatalogCard} from '../../services/generatedApi';
import {selectOwnedCounts} from '../../store/collection/selectors';
import type {Theme} from '../../theme/theme';
import {joinDetails} from '../../utils/text';
import CardLine from '../card/CardLine';
import PriceLabel from '../card/PriceLabel';
import Badge from '../shared/Badge';
import Icon from '../shared/Icon';
import Panel from '../shared/Panel';

interface CatalogResultRowProps {
  card: CatalogCard;
  onPress: (card: CatalogCard) => void;
}

function CatalogResultRow({card, onPress}: CatalogResultRowProps) {
  const {t} = useTranslation('catalog');
  const styles = useThemedStyles(createStyles);
  const price = usePricing().getReferencePrice(card, getDefaultFinish(card));
  const ownedCount = useAppSelector(
    state => selectOwnedCounts(state).get(card.id) ?? 0,
  );

  return (
    <Panel onPress={() => onPress(card)} style={styles.row}>
      <CardLine
        card={card}
        size="md"
        subtitle={joinDetails([card.setName, card.number, card.rarity])}
        trailing={
          <>
            <View style={styles.figures}>
              <PriceLabel {...price} align="right" />
              {ownedCount > 0 && (
                <Badge
                  tone="success"
                  icon="check"
                  label={t('owned', {count: ownedCount})}
                />
              )}
            </View>
            <Icon name="chevron-right" size="md" color="secondary" />
          </>
        }
      />
    </Panel>
  );
}

const createStyles = ({spacing}: Theme) =>
  StyleSheet.create({
    row: {
      marginHorizontal: spacing.lg,
      marginTop: spacing.sm,
      padding: spacing.sm,
    },
    figures: {alignItems: 'flex-end', gap: spacing.xs},
  });

export default memo(CatalogResultRow);
