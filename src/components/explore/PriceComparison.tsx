import {useTranslation} from 'react-i18next';
import {useFormatters} from '../../hooks/useFormatters';
import type {Money} from '../../services/generatedApi';
import {getPriceDifferencePercent} from '../../utils/listings';
import AppText from '../shared/AppText';

interface PriceComparisonProps {
  ask: Money | null;
  reference: Money | null;
}

function PriceComparison({ask, reference}: PriceComparisonProps) {
  const {t} = useTranslation('market');
  const {formatNumber} = useFormatters();
  const percent = getPriceDifferencePercent(ask, reference);

  if (percent === null) {
    return null;
  }
  if (percent === 0) {
    return (
      <AppText variant="metadataStrong" color="secondary">
        {t('detail.equal')}
      </AppText>
    );
  }
  return (
    <AppText
      variant="metadataStrong"
      color={percent < 0 ? 'success' : 'warning'}>
      {t(percent < 0 ? 'detail.below' : 'detail.above', {
        percent: formatNumber(Math.abs(percent)),
      })}
    </AppText>
  );
}

export default PriceComparison;
