import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useFormatLocale} from '../../hooks/useFormatLocale';
import {usePricing} from '../../hooks/usePricing';
import {useThemedStyles} from '../../hooks/useThemedStyles';
import type {CollectionItem} from '../../services/collection/types';
import type {Currency} from '../../services/generatedApi';
import type {Theme} from '../../theme/theme';
import {formatAmountInput, parseAmount} from '../../utils/money';
import PriceLabel from '../card/PriceLabel';
import AmountField from '../shared/AmountField';
import Button from '../shared/Button';
import FieldError from '../shared/FieldError';
import FormField from '../shared/FormField';
import Panel from '../shared/Panel';
import PriceComparison from './PriceComparison';

interface AskPriceFieldProps {
  item: CollectionItem;
  currency: Currency;
  value: string;
  error?: string;
  onChangeText: (text: string) => void;
  onBlur: () => void;
}

function AskPriceField({item, error, ...fieldProps}: AskPriceFieldProps) {
  const {currency, value, onChangeText} = fieldProps;
  const {t} = useTranslation(['market', 'common']);
  const styles = useThemedStyles(createStyles);
  const locale = useFormatLocale();
  const price = usePricing().getReferencePrice(item.card, item.finish);
  const referenceMoney = price.money;
  const parsedAsk = parseAmount(value, currency);
  const ask =
    parsedAsk.status === 'valid' ? {amount: parsedAsk.amount, currency} : null;

  return (
    <Panel>
      <View style={styles.row}>
        <View style={styles.ask}>
          <AmountField
            label={t('publish.askPrice')}
            placeholder={t('common:optional')}
            isInvalid={error !== undefined}
            {...fieldProps}
          />
        </View>
        <View style={styles.reference}>
          <FormField label={t('detail.reference')}>
            <PriceLabel {...price} variant="heading" hasSource />
          </FormField>
        </View>
      </View>
      {error !== undefined && (
        <View style={styles.error}>
          <FieldError message={error} />
        </View>
      )}
      {referenceMoney?.currency === currency && (
        <View style={styles.footer}>
          {ask === null ? (
            <Button
              label={t('publish.useReference')}
              variant="text"
              size="compact"
              onPress={() =>
                onChangeText(formatAmountInput(referenceMoney.amount, locale))
              }
            />
          ) : (
            <PriceComparison ask={ask} referencePrice={price} />
          )}
        </View>
      )}
    </Panel>
  );
}

const createStyles = ({sizes, spacing}: Theme) =>
  StyleSheet.create({
    row: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.lg},
    ask: {flex: 1, minWidth: '45%'},
    reference: {minWidth: '45%'},
    error: {marginTop: spacing.sm},
    footer: {
      minHeight: sizes.touchTarget,
      flexDirection: 'row',
      alignItems: 'center',
      marginBottom: -spacing.sm,
    },
  });

export default AskPriceField;
