import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useCardText} from '../../hooks/useCardText';
import {useAppSelector} from '../../hooks/useAppSelector';
import {useThemedStyles} from '../../hooks/useThemedStyles';
import type {CatalogCard} from '../../services/generatedApi';
import {selectOwnedCounts} from '../../store/collection/selectors';
import type {Theme} from '../../theme/theme';
import {joinDetails} from '../../utils/text';
import PricedCardLine from '../card/PricedCardLine';
import Badge from '../shared/Badge';
import Panel from '../shared/Panel';

interface CatalogCardPanelProps {
  card: CatalogCard;
  onPress: (card: CatalogCard) => void;
  /** Icon buttons, stacked at the right. */
  children: ReactNode;
}

function CatalogCardPanel({card, onPress, children}: CatalogCardPanelProps) {
  const {describeRarity} = useCardText();
  const {t} = useTranslation('catalog');
  const styles = useThemedStyles(createStyles);
  const ownedCount = useAppSelector(
    state => selectOwnedCounts(state).get(card.id) ?? 0,
  );

  return (
    <Panel style={styles.panel}>
      <PricedCardLine
        card={card}
        subtitle={joinDetails([
          card.setName,
          card.number,
          describeRarity(card),
        ])}
        badge={
          ownedCount > 0 && (
            <Badge
              tone="success"
              icon="check"
              label={t('owned', {count: ownedCount})}
            />
          )
        }
        trailing={<View>{children}</View>}
        onPress={() => onPress(card)}
      />
    </Panel>
  );
}

const createStyles = ({spacing}: Theme) =>
  StyleSheet.create({
    panel: {
      marginHorizontal: spacing.lg,
      marginTop: spacing.sm,
      padding: spacing.sm,
    },
  });

export default CatalogCardPanel;
