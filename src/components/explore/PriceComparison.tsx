import {useTranslation} from 'react-i18next';
import {useAppServices} from '../../hooks/useAppServices';
import {useFormatters} from '../../hooks/useFormatters';
import type {Money} from '../../services/generatedApi';
import {isPriceStale} from '../../utils/cardAttributes';
import {getPriceDifferencePercent} from '../../utils/listings';
import type {Price} from '../../utils/pricing';
import AppText from '../shared/AppText';

const RELATION_COLORS = {
  below: 'success',
  equal: 'secondary',
  above: 'warning',
} as const;

function getRelation(percent: number): keyof typeof RELATION_COLORS {
  if (percent === 0) {
    return 'equal';
  }
  return percent < 0 ? 'below' : 'above';
}

interface PriceComparisonProps {
  ask: Money | null;
  referencePrice: Price;
}

/** A stale reference is named as such and gets a neutral colour. */
function PriceComparison({ask, referencePrice}: PriceComparisonProps) {
  const {money, reference} = referencePrice;
  const {t} = useTranslation('market');
  const {formatNumber} = useFormatters();
  const now = useAppServices().serverClock.getTime();
  const percent = getPriceDifferencePercent(ask, money);

  if (percent === null) {
    return null;
  }
  const relation = getRelation(percent);
  const isStale = reference !== null && isPriceStale(reference, now);
  return (
    <AppText
      variant="metadataStrong"
      color={isStale ? 'secondary' : RELATION_COLORS[relation]}>
      {t(`comparison.${isStale ? 'stale' : 'current'}.${relation}`, {
        percent: formatNumber(Math.abs(percent)),
      })}
    </AppText>
  );
}

export default PriceComparison;
