import type {PublicUser} from '../services/generatedApi';

const MIN_RATING_COUNT = 3;

/** Returns null while the user has too few ratings, and is shown as new. */
export function getPublicAverage({
  ratingAvg,
  ratingCount,
}: Pick<PublicUser, 'ratingAvg' | 'ratingCount'>): number | null {
  return ratingCount >= MIN_RATING_COUNT ? ratingAvg : null;
}
