import {useTranslation} from 'react-i18next';
import type {Import} from '../services/generatedApi';
import {joinDetails} from '../utils/text';
import {useFormatters} from './useFormatters';

export function useImportText() {
  const {t} = useTranslation('importing');
  const {formatNumber} = useFormatters();
  const getCountOptions = (count: number) => ({
    count,
    formattedCount: formatNumber(count),
  });
  const getSourceName = ({fileName}: Import) => fileName || t('pastedText');

  return {
    getCountOptions,
    getSourceName,
    formatCardCount: (count: number) => t('cardCount', getCountOptions(count)),
    describeSource: (summary: Import) =>
      joinDetails([t(`formats.${summary.format}`), getSourceName(summary)]),
  };
}
