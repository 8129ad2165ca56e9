import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useCardText} from '../../hooks/useCardText';
import {usePricing} from '../../hooks/usePricing';
import {useTheme} from '../../hooks/useTheme';
import {useThemedStyles} from '../../hooks/useThemedStyles';
import {useWatchToggle} from '../../hooks/useWatchToggle';
import type {CatalogCard} from '../../services/generatedApi';
import type {Theme} from '../../theme/theme';
import {getDefaultFinish} from '../../services/collection/cardForm';
import {joinDetails} from '../../utils/text';
import CardImage from '../card/CardImage';
import PriceLabel from '../card/PriceLabel';
import AppText from '../shared/AppText';
import IconButton from '../shared/IconButton';
import Panel from '../shared/Panel';

interface MissingCardRowProps {
  card: CatalogCard;
  watchBatchIds: string;
}

function MissingCardRow({card, watchBatchIds}: MissingCardRowProps) {
  const {t} = useTranslation('watchlist');
  const {sizes} = useTheme();
  const styles = useThemedStyles(createStyles);
  const name = useCardText().getCardName(card);
  const price = usePricing().getReferencePrice(card, getDefaultFinish(card));
  const {isWatched, isBusy, toggleWatch} = useWatchToggle(card, {
    batchIds: watchBatchIds,
  });

  return (
    <Panel style={styles.row}>
      <CardImage card={card} width={sizes.card.sm} />
      <View style={styles.text}>
        <AppText variant="rowTitle" numberOfLines={2}>
          {name}
        </AppText>
        <AppText variant="metadata" color="secondary">
          {joinDetails([card.setCode.toUpperCase(), card.number])}
        </AppText>
        <PriceLabel {...price} variant="metadataStrong" />
      </View>
      <IconButton
        icon={isWatched ? 'eye-check' : 'eye-plus-outline'}
        label={t(isWatched ? 'toggle.remove' : 'toggle.add', {name})}
        variant={isWatched ? 'filled' : 'tinted'}
        isDisabled={isBusy}
        onPress={toggleWatch}
      />
    </Panel>
  );
}

const createStyles = ({spacing}: Theme) =>
  StyleSheet.create({
    row: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      paddingVertical: spacing.sm,
    },
    text: {flex: 1, gap: spacing.xxs},
  });

export default MissingCardRow;
