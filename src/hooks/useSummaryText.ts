import {useTranslation} from 'react-i18next';
import type {CollectionSummary} from '../services/collection/summary';
import {useFormatters} from './useFormatters';

const UNKNOWN_VALUE = '—';

export function useSummaryText(summary: CollectionSummary) {
  const {t} = useTranslation('collection');
  const {formatMoney, formatNumber} = useFormatters();
  const {cardCount, unpricedCount, value} = summary;

  return {
    cardCountText: t('summary.cards', {
      count: cardCount,
      formattedCount: formatNumber(cardCount),
    }),
    unpricedText:
      unpricedCount > 0 &&
      t('summary.unpriced', {
        count: unpricedCount,
        formattedCount: formatNumber(unpricedCount),
      }),
    /** Cards that all lack a price have an unknown value, not a value of 0. */
    valueText:
      cardCount > 0 && unpricedCount === cardCount
        ? UNKNOWN_VALUE
        : formatMoney(value),
  };
}
