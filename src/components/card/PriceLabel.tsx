import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useAppServices} from '../../hooks/useAppServices';
import {useFormatters} from '../../hooks/useFormatters';
import type {Money, ReferencePrice} from '../../services/generatedApi';
import type {ColorName} from '../../theme/colors';
import type {TextVariant} from '../../theme/typography';
import {isPriceStale} from '../../utils/cardAttributes';
import {joinDetails} from '../../utils/text';
import AppText from '../shared/AppText';

interface PriceLabelProps {
  /** Null when the price is unknown. */
  money: Money | null;
  /** The record that `money` derives from, if it is a reference price. */
  reference?: Pick<ReferencePrice, 'source' | 'fetchedAt'> | null;
  variant?: TextVariant;
  color?: ColorName;
  align?: 'left' | 'right';
  hasSource?: boolean;
}

function PriceLabel({
  money,
  reference,
  variant = 'rowTitle',
  color = 'text',
  align = 'left',
  hasSource = false,
}: PriceLabelProps) {
  const {t} = useTranslation('card');
  const {formatMoney, formatDayInline} = useFormatters();
  const now = useAppServices().serverClock.getTime();

  if (money === null) {
    return (
      <AppText
        aria-label={t('price.unknown')}
        variant={variant}
        color="secondary"
        align={align}>
        —
      </AppText>
    );
  }

  function getSourceName(source: string): string {
    return source === 'demo' || source === 'import'
      ? t(`price.sources.${source}`)
      : source;
  }

  const isStale = reference ? isPriceStale(reference, now) : false;
  return (
    <View>
      <AppText
        variant={variant}
        color={isStale ? 'secondary' : color}
        align={align}
        adjustsFontSizeToFit
        numberOfLines={1}>
        {formatMoney(money)}
      </AppText>
      {reference && (hasSource || isStale) && (
        <AppText variant="metadata" color="secondary" align={align}>
          {joinDetails([
            hasSource && getSourceName(reference.source),
            formatDayInline(reference.fetchedAt, now),
          ])}
        </AppText>
      )}
    </View>
  );
}

export default PriceLabel;
