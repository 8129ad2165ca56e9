import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import AppText from '../shared/AppText';
import Stepper from '../shared/Stepper';

interface QuantityRowProps {
  cardName: string;
  quantity: number;
  availableQuantity: number;
  onChange: (quantity: number) => void;
}

function QuantityRow({
  cardName,
  quantity,
  availableQuantity,
  onChange,
}: QuantityRowProps) {
  const {t} = useTranslation('offer');

  return (
    <View style={styles.row}>
      <AppText
        variant="secondary"
        color={quantity > availableQuantity ? 'error' : 'secondary'}
        style={styles.label}>
        {t('item.available', {count: availableQuantity})}
      </AppText>
      <Stepper
        label={t('item.quantity', {name: cardName})}
        value={quantity}
        max={availableQuantity}
        onChange={onChange}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center'},
  label: {flex: 1},
});

export default QuantityRow;
