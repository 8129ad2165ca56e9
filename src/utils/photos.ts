export const MAX_LISTING_PHOTO_COUNT = 4;

const PHOTO_PATH_PREFIX = '/photos/';

export function getPhotoPath(key: string): string {
  return PHOTO_PATH_PREFIX + key;
}

/** Null for a `path` outside `/photos/`, which could send the token to another host. */
export function getPhotoUrl(apiBaseUrl: string, path: string): string | null {
  return path.startsWith(PHOTO_PATH_PREFIX)
    ? apiBaseUrl.replace(/\/$/, '') + path
    : null;
}
