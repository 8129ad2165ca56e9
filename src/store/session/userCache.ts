import * as v from 'valibot';
import type {User} from '../../services/generatedApi';
import {readStoredJson} from '../../services/storedJson';
import type {KeyValueStorage} from '../../types/platformServices';
import {CURRENCIES} from '../../utils/currencies';

const STORAGE_KEY = 'currentUser';

const limitCountsSchema = v.object({
  folders: v.number(),
  regions: v.number(),
  listings: v.number(),
  trades: v.number(),
});

const userSchema: v.GenericSchema<unknown, User> = v.object({
  id: v.string(),
  displayName: v.string(),
  avatarUrl: v.nullable(v.string()),
  isPro: v.boolean(),
  isDeleted: v.boolean(),
  ratingAvg: v.nullable(v.number()),
  ratingCount: v.number(),
  tradeCount: v.number(),
  createdAt: v.string(),
  email: v.string(),
  isOnboarded: v.boolean(),
  gameIds: v.array(
    v.picklist(['magic', 'pokemon', 'yugioh', 'lorcana', 'onepiece']),
  ),
  currency: v.picklist(CURRENCIES),
  homeRegionId: v.nullable(v.string()),
  regions: v.array(
    v.object({
      id: v.string(),
      name: v.string(),
      lat: v.number(),
      lng: v.number(),
      radiusKm: v.number(),
    }),
  ),
  proExpiresAt: v.nullable(v.string()),
  billingAccountId: v.string(),
  hasUsedTrial: v.boolean(),
  subscription: v.nullable(
    v.object({
      store: v.picklist(['app_store', 'google_play']),
      productId: v.string(),
      isTrial: v.boolean(),
      willRenew: v.boolean(),
    }),
  ),
  sharesWatchlistOverlap: v.boolean(),
  mutedTopics: v.array(
    v.picklist(['trades', 'messages', 'reminders', 'ratings', 'watchlist']),
  ),
  limits: limitCountsSchema,
  usage: limitCountsSchema,
});

/** Returns null unless the cache holds a valid user whose id is `userId`. */
export async function readCachedUser(
  storage: KeyValueStorage,
  userId: string,
): Promise<User | null> {
  const user = await readStoredJson(storage, STORAGE_KEY, userSchema);
  return user?.id === userId ? user : null;
}

export function writeCachedUser(
  storage: KeyValueStorage,
  user: User,
): Promise<void> {
  return storage.setItem(STORAGE_KEY, JSON.stringify(user));
}

export function removeCachedUser(storage: KeyValueStorage): Promise<void> {
  return storage.removeItem(STORAGE_KEY);
}
