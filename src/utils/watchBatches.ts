import type {CatalogCard} from '../services/generatedApi';

/** The page size of a catalog search, so that a further page leaves the earlier batches unchanged. */
const BATCH_SIZE = 20;

/**
 * Returns the comma-separated ids of the batch that holds `cards[index]`. The
 * rows of a batch pass the same query argument, so they share one request.
 */
export function getWatchBatchIds(cards: CatalogCard[], index: number): string {
  const startIndex = index - (index % BATCH_SIZE);
  return cards
    .slice(startIndex, startIndex + BATCH_SIZE)
    .map(card => card.id)
    .join(',');
}
