import {StyleSheet, View} from 'react-native';
import {useCardText} from '../../hooks/useCardText';
import {useTheme} from '../../hooks/useTheme';
import {useThemedStyles} from '../../hooks/useThemedStyles';
import type {CollectionItem} from '../../services/collection/types';
import type {Theme} from '../../theme/theme';
import CardBadges from '../card/CardBadges';
import CardImage from '../card/CardImage';
import AppText from '../shared/AppText';
import Panel from '../shared/Panel';

interface ListingCardPanelProps {
  item: CollectionItem;
}

function ListingCardPanel({item}: ListingCardPanelProps) {
  const {sizes} = useTheme();
  const styles = useThemedStyles(createStyles);
  const {getCardName, describePrinting} = useCardText();
  const {card, condition, finish, language} = item;

  return (
    <Panel style={styles.panel}>
      <CardImage card={card} finish={finish} width={sizes.card.md} />
      <View style={styles.text}>
        <AppText variant="price" numberOfLines={2}>
          {getCardName(card)}
        </AppText>
        <AppText variant="metadata" color="secondary" numberOfLines={2}>
          {describePrinting(card)}
        </AppText>
        <CardBadges condition={condition} finish={finish} language={language} />
      </View>
    </Panel>
  );
}

const createStyles = ({spacing}: Theme) =>
  StyleSheet.create({
    panel: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
    text: {flex: 1, gap: spacing.xs},
  });

export default ListingCardPanel;
