const FULL_TILT_DISTANCE = 140;

/** Maps a drag of `distance` points to a tilt from -1 to 1. */
export function getTiltFraction(distance: number): number {
  return Math.max(-1, Math.min(distance / FULL_TILT_DISTANCE, 1));
}
