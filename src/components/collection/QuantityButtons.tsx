import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useAppDispatch} from '../../hooks/useAppDispatch';
import {useThemedStyles} from '../../hooks/useThemedStyles';
import type {OwnedCard} from '../../services/generatedApi';
import {updateCard} from '../../store/collection/editThunks';
import type {Theme} from '../../theme/theme';
import {MAX_QUANTITY} from '../../utils/ownedCardRules';
import AppText from '../shared/AppText';
import IconButton from '../shared/IconButton';

interface QuantityButtonsProps {
  item: OwnedCard;
}

/**
 * Saves on each tap. Unlike `Stepper` it accepts no typing, since saving the
 * `1` of `12` would shrink the card's listing.
 */
function QuantityButtons({item}: QuantityButtonsProps) {
  const {t} = useTranslation(['common', 'card']);
  const styles = useThemedStyles(createStyles);
  const dispatch = useAppDispatch();
  const {id, quantity, reservedQty} = item;
  const label = t('card:fields.quantity');

  return (
    <View style={styles.row}>
      <IconButton
        icon="minus-circle-outline"
        iconSize="xl"
        label={t('stepper.decrease', {label})}
        isDisabled={quantity <= Math.max(1, reservedQty)}
        onPress={() => dispatch(updateCard(id, {quantity: quantity - 1}))}
      />
      <AppText
        aria-live="polite"
        variant="price"
        align="center"
        style={styles.quantity}>
        {quantity}
      </AppText>
      <IconButton
        icon="plus-circle"
        iconSize="xl"
        label={t('stepper.increase', {label})}
        isDisabled={quantity >= MAX_QUANTITY}
        onPress={() => dispatch(updateCard(id, {quantity: quantity + 1}))}
      />
    </View>
  );
}

const createStyles = ({sizes, spacing}: Theme) =>
  StyleSheet.create({
    row: {flexDirection: 'row', alignItems: 'center', marginRight: -spacing.sm},
    quantity: {minWidth: sizes.iconTile},
  });

export default QuantityButtons;
