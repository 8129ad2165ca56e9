import {useTranslation} from 'react-i18next';
import {
  countStaleCopies,
  type CollectionSummary,
} from '../services/collection/summary';
import {useAppServices} from './useAppServices';
import {useFormatters} from './useFormatters';

const UNKNOWN_VALUE = '—';

export function useSummaryText(summary: CollectionSummary) {
  const {t} = useTranslation(['collection', 'card']);
  const {formatMoney, formatNumber} = useFormatters();
  const {cardCount, unpricedCount, value} = summary;
  const staleCount = countStaleCopies(
    summary,
    useAppServices().serverClock.getTime(),
  );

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
    staleText:
      staleCount > 0 &&
      t('card:price.stale', {
        count: staleCount,
        formattedCount: formatNumber(staleCount),
      }),
    /** Every price in the value is stale, so it is shown in grey. */
    isValueStale: staleCount > 0 && staleCount === cardCount - unpricedCount,
    /** Cards that all lack a price have an unknown value, not a value of 0. */
    valueText:
      cardCount > 0 && unpricedCount === cardCount
        ? UNKNOWN_VALUE
        : formatMoney(value),
  };
}
