import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {useCardText} from '../../hooks/useCardText';
import {useFormatters} from '../../hooks/useFormatters';
import {useTheme} from '../../hooks/useTheme';
import {useThemedStyles} from '../../hooks/useThemedStyles';
import type {TopCard} from '../../services/generatedApi';
import {medalColors} from '../../theme/stats';
import type {Theme} from '../../theme/theme';
import {joinDetails} from '../../utils/text';
import CardImage from '../card/CardImage';
import AppText from '../shared/AppText';
import Panel from '../shared/Panel';

interface TopCardRowProps {
  topCard: TopCard;
  /** Starts at 1. */
  rank: number;
}

function TopCardRow({topCard, rank}: TopCardRowProps) {
  const {t} = useTranslation('card');
  const navigation = useNavigation();
  const {colors, sizes} = useTheme();
  const styles = useThemedStyles(createStyles);
  const {getCardName} = useCardText();
  const {formatMoney} = useFormatters();
  const {width, fontScale} = useWindowDimensions();
  const isCompact = width / fontScale < sizes.compactWidth;
  const {ownedCardId, card, finish, quantity, value} = topCard;
  const medalColor = medalColors[rank - 1];
  const valueLabel = <AppText variant="rowTitle">{formatMoney(value)}</AppText>;

  return (
    <Panel
      onPress={() => navigation.navigate('CardDetail', {ownedCardId})}
      style={styles.row}>
      <View
        style={[
          styles.rank,
          {backgroundColor: medalColor ?? colors.neutralTint},
        ]}>
        <AppText variant="metadataStrong" color={medalColor ? 'onPro' : 'text'}>
          {rank}
        </AppText>
      </View>
      <CardImage card={card} finish={finish} width={sizes.card.sm} />
      <View style={styles.text}>
        <AppText variant="rowTitle" numberOfLines={2}>
          {getCardName(card)}
        </AppText>
        <AppText variant="metadata" color="secondary" numberOfLines={2}>
          {joinDetails([
            card.setName,
            finish === 'foil' && t('foil'),
            quantity > 1 && `×${quantity}`,
          ])}
        </AppText>
        {isCompact && valueLabel}
      </View>
      {!isCompact && valueLabel}
    </Panel>
  );
}

const createStyles = ({radii, sizes, spacing}: Theme) =>
  StyleSheet.create({
    row: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      paddingVertical: spacing.sm,
    },
    rank: {
      minWidth: sizes.icon.lg,
      minHeight: sizes.icon.lg,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radii.pill,
    },
    text: {flex: 1, gap: spacing.xxs},
  });

export default TopCardRow;
