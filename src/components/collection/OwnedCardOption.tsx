import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useCardText} from '../../hooks/useCardText';
import {usePricing} from '../../hooks/usePricing';
import {useThemedStyles} from '../../hooks/useThemedStyles';
import type {CollectionItem} from '../../services/collection/types';
import type {Theme} from '../../theme/theme';
import {getAvailableQuantity} from '../../utils/ownedCardRules';
import {joinDetails} from '../../utils/text';
import CardLine from '../card/CardLine';
import PriceLabel from '../card/PriceLabel';
import AppText from '../shared/AppText';
import Icon from '../shared/Icon';
import Stepper from '../shared/Stepper';
import Touchable from '../shared/Touchable';

interface OwnedCardOptionProps {
  item: CollectionItem;
  /** The selected copies. Undefined in a single-choice list. */
  quantity?: number;
  onChange: (item: CollectionItem, quantity: number) => void;
}

function OwnedCardOption({item, quantity, onChange}: OwnedCardOptionProps) {
  const {t} = useTranslation(['collection', 'card', 'errors']);
  const styles = useThemedStyles(createStyles);
  const {describeCopy, getCardName} = useCardText();
  const {getReferencePrice} = usePricing();
  const availableQuantity = getAvailableQuantity(item);
  const isCheckbox = quantity !== undefined;
  const isSelected = isCheckbox && quantity > 0;
  const isDisabled = availableQuantity === 0 && !isSelected;
  const checkboxIcon = isSelected ? 'check-circle' : 'circle-outline';

  const subtitle = [
    joinDetails([item.card.setName, item.card.number]),
    describeCopy({...item, quantity: availableQuantity}),
  ].join('\n');

  return (
    <View style={[styles.option, isSelected && styles.selected]}>
      <Touchable
        role={isCheckbox ? 'checkbox' : 'button'}
        aria-checked={isCheckbox ? isSelected : undefined}
        disabled={isDisabled}
        onPress={() => onChange(item, isSelected ? 0 : 1)}>
        <View style={isDisabled && styles.disabled}>
          <CardLine
            card={item.card}
            finish={item.finish}
            subtitle={subtitle}
            trailing={
              <>
                <PriceLabel
                  {...getReferencePrice(item.card, item.finish)}
                  align="right"
                />
                <Icon
                  name={isCheckbox ? checkboxIcon : 'chevron-right'}
                  color={isSelected ? 'accent' : 'secondary'}
                />
              </>
            }
          />
        </View>
        {availableQuantity === 0 && (
          <AppText variant="metadata" color="warning" style={styles.reserved}>
            {joinDetails([
              t('errors:insufficient_quantity'),
              t('picker.reserved'),
            ])}
          </AppText>
        )}
      </Touchable>
      {isSelected && availableQuantity > 1 && (
        <View style={styles.quantity}>
          <AppText variant="secondary" color="secondary" style={styles.label}>
            {t('picker.available', {count: availableQuantity})}
          </AppText>
          <Stepper
            label={t('picker.quantity', {name: getCardName(item.card)})}
            value={quantity}
            max={availableQuantity}
            onChange={value => onChange(item, value)}
          />
        </View>
      )}
    </View>
  );
}

const createStyles = ({colors, opacity, spacing}: Theme) =>
  StyleSheet.create({
    option: {paddingHorizontal: spacing.lg, paddingVertical: spacing.sm},
    selected: {backgroundColor: colors.accentTint},
    disabled: {opacity: opacity.disabled},
    reserved: {marginTop: spacing.xs},
    quantity: {flexDirection: 'row', alignItems: 'center'},
    label: {flex: 1},
  });

export default memo(OwnedCardOption);
