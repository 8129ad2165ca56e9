import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useCardText} from '../../hooks/useCardText';
import {useFormatters} from '../../hooks/useFormatters';
import {useThemedStyles} from '../../hooks/useThemedStyles';
import type {TradeItem} from '../../services/generatedApi';
import type {Theme} from '../../theme/theme';
import {joinDetails} from '../../utils/text';
import type {OfferSide} from '../../utils/tradeRules';
import CardLine from '../card/CardLine';
import OfferItemLine from '../offer/OfferItemLine';
import AppText from '../shared/AppText';
import IconTile from '../shared/IconTile';
import SectionLabel from '../shared/SectionLabel';

interface OfferSideListProps {
  label: string;
  side: OfferSide<TradeItem>;
  hasPrices?: boolean;
}

function OfferSideList({
  label,
  side: {items, cash},
  hasPrices = false,
}: OfferSideListProps) {
  const {t} = useTranslation('trade');
  const styles = useThemedStyles(createStyles);
  const {describeCopy, describePrinting} = useCardText();
  const {formatMoney} = useFormatters();

  function renderItem(item: TradeItem) {
    const {ownedCardId, card, finish} = item;
    const subtitle = joinDetails([describeCopy(item), describePrinting(card)]);
    return hasPrices ? (
      <OfferItemLine key={ownedCardId} item={item} subtitle={subtitle} />
    ) : (
      <CardLine
        key={ownedCardId}
        card={card}
        finish={finish}
        subtitle={subtitle}
      />
    );
  }

  return (
    <View style={styles.list}>
      <SectionLabel label={label} />
      {items.map(renderItem)}
      {cash && (
        <View style={styles.cash}>
          <IconTile icon="cash" tone="success" />
          <View style={styles.cashText}>
            <AppText variant="rowTitle">{t('offer.cash')}</AppText>
            <AppText variant="metadata" color="secondary">
              {t('offer.cashHint')}
            </AppText>
          </View>
          <AppText variant="rowTitle">{formatMoney(cash)}</AppText>
        </View>
      )}
      {items.length === 0 && !cash && (
        <AppText color="secondary">{t('offer.nothing')}</AppText>
      )}
    </View>
  );
}

const createStyles = ({spacing}: Theme) =>
  StyleSheet.create({
    list: {gap: spacing.sm},
    cash: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
    cashText: {flex: 1},
  });

export default OfferSideList;
