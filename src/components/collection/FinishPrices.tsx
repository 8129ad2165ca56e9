import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {usePricing} from '../../hooks/usePricing';
import {useThemedStyles} from '../../hooks/useThemedStyles';
import type {CatalogCard, Finish} from '../../services/generatedApi';
import type {Theme} from '../../theme/theme';
import {FINISHES} from '../../utils/cardAttributes';
import PriceLabel from '../card/PriceLabel';
import AppText from '../shared/AppText';
import Icon from '../shared/Icon';
import Panel from '../shared/Panel';

interface FinishPricesProps {
  card: CatalogCard;
  ownedFinish: Finish;
}

function FinishPrices({card, ownedFinish}: FinishPricesProps) {
  const {t} = useTranslation('card');
  const styles = useThemedStyles(createStyles);
  const {getReferencePrice} = usePricing();

  return (
    <View style={styles.row}>
      {FINISHES.map(finish => (
        <Panel key={finish} style={styles.tile}>
          <View style={styles.title}>
            <AppText
              variant="label"
              color={finish === ownedFinish ? 'accent' : 'secondary'}>
              {t(`finishes.${finish}`)}
            </AppText>
            {finish === ownedFinish && (
              <Icon name="check-circle" size="xs" color="accent" />
            )}
          </View>
          <PriceLabel
            {...getReferencePrice(card, finish)}
            variant="heading"
            hasSource
          />
        </Panel>
      ))}
    </View>
  );
}

const createStyles = ({spacing}: Theme) =>
  StyleSheet.create({
    row: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md},
    // A tile is at least as wide as its amount, so long amounts stack the tiles.
    tile: {flexGrow: 1, minWidth: '45%', maxWidth: '100%', gap: spacing.xs},
    title: {flexDirection: 'row', alignItems: 'center', gap: spacing.xs},
  });

export default FinishPrices;
