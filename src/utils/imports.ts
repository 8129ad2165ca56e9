import type {Import, ImportRowStatus} from '../services/generatedApi';

export const MAX_IMPORT_MEGABYTES = 25;
export const MAX_IMPORT_BYTES = MAX_IMPORT_MEGABYTES * 1024 * 1024;

/** The API's `matchedQuantity` includes the unconfirmed rows, but its `matched` status does not. */
export function getStatusQuantity(
  summary: Import,
  status: ImportRowStatus,
): number {
  return {
    matched: summary.matchedQuantity - summary.unconfirmedQuantity,
    unconfirmed: summary.unconfirmedQuantity,
    unresolved: summary.unresolvedQuantity,
    skipped: summary.skippedQuantity,
    kept: summary.keptQuantity,
  }[status];
}
