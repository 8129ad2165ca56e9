import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useCardText} from '../../hooks/useCardText';
import {useThemedStyles} from '../../hooks/useThemedStyles';
import type {Listing} from '../../services/generatedApi';
import type {Theme} from '../../theme/theme';
import {buildListedItem} from '../../utils/offerDraft';
import {joinDetails} from '../../utils/text';
import Icon from '../shared/Icon';
import Touchable from '../shared/Touchable';
import OfferItemLine from './OfferItemLine';
import QuantityRow from './QuantityRow';

interface ListingOptionProps {
  listing: Listing;
  quantity: number;
  onChange: (quantity: number) => void;
}

function ListingOption({listing, quantity, onChange}: ListingOptionProps) {
  const {t} = useTranslation('market');
  const styles = useThemedStyles(createStyles);
  const {describeCopy, getCardName} = useCardText();
  const {card, availableQty} = listing;
  const isSelected = quantity > 0;
  const subtitle = [
    joinDetails([card.setName, card.number]),
    joinDetails([
      describeCopy({...listing, quantity: availableQty}),
      listing.mode !== 'either' && t(`modes.${listing.mode}`),
    ]),
  ].join('\n');

  return (
    <View style={[styles.option, isSelected && styles.selected]}>
      <Touchable
        role="checkbox"
        aria-checked={isSelected}
        onPress={() => onChange(isSelected ? 0 : 1)}>
        <OfferItemLine
          item={buildListedItem(listing)}
          subtitle={subtitle}
          trailing={
            <Icon
              name={isSelected ? 'check-circle' : 'circle-outline'}
              color={isSelected ? 'accent' : 'secondary'}
            />
          }
        />
      </Touchable>
      {isSelected && availableQty > 1 && (
        <QuantityRow
          cardName={getCardName(card)}
          quantity={quantity}
          availableQuantity={availableQty}
          onChange={onChange}
        />
      )}
    </View>
  );
}

const createStyles = ({colors, spacing}: Theme) =>
  StyleSheet.create({
    option: {paddingHorizontal: spacing.lg, paddingVertical: spacing.sm},
    selected: {backgroundColor: colors.accentTint},
  });

export default ListingOption;
