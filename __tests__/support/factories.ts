import {randomUUID} from 'node:crypto';
import {MADRID_CENTER} from '../../dev/standIns/location';
import type {
  CatalogCard,
  CollectionDelta,
  CollectionPrices,
  Folder,
  Listing,
  Message,
  NearbySafeZone,
  OwnedCard,
  PublicUser,
  Rating,
  ReferencePrice,
  Trade,
  TradeItem,
  User,
} from '../../src/services/generatedApi';

/** The default signed-in user, who proposes the default trade. */
export const USER_ID = '00000000-0000-4000-8000-000000000001';
/** The owner of the default listing. */
export const COUNTERPARTY_ID = '00000000-0000-4000-8000-000000000002';

const REGION_ID = '00000000-0000-4000-8000-000000000003';
const CATALOG_CARD_ID = 'base1-4';
const CREATED_AT = '2026-03-01T10:00:00Z';

export function getTimeFromNow(offsetMinutes: number): string {
  return new Date(Date.now() + offsetMinutes * 60_000).toISOString();
}

export function buildPage<Item>(
  items: Item[],
  nextCursor: string | null = null,
) {
  return {items, nextCursor};
}

/** Builds an unsigned JWT. The app reads its claims and never verifies it. */
export function buildToken(userId = USER_ID, lifetimeDays = 30): string {
  const issuedAt = Math.floor(Date.now() / 1000);
  const claims = {
    sub: userId,
    iat: issuedAt,
    exp: issuedAt + lifetimeDays * 86_400,
  };
  const segments = [{alg: 'HS256', typ: 'JWT'}, claims].map(segment =>
    Buffer.from(JSON.stringify(segment)).toString('base64url'),
  );
  return [...segments, 'signature'].join('.');
}

export function buildPublicUser(
  overrides: Partial<PublicUser> = {},
): PublicUser {
  return {
    id: COUNTERPARTY_ID,
    displayName: 'Diego',
    avatarUrl: null,
    isPro: false,
    isDeleted: false,
    ratingAvg: null,
    ratingCount: 0,
    tradeCount: 0,
    createdAt: CREATED_AT,
    ...overrides,
  };
}

export function buildUser(overrides: Partial<User> = {}): User {
  return {
    ...buildPublicUser({id: USER_ID, displayName: 'Marta'}),
    email: 'marta@trocarta.test',
    isOnboarded: true,
    gameIds: ['pokemon', 'magic'],
    currency: 'EUR',
    homeRegionId: REGION_ID,
    regions: [{id: REGION_ID, name: 'Madrid', ...MADRID_CENTER, radiusKm: 25}],
    proExpiresAt: null,
    billingAccountId: '00000000-0000-4000-8000-0000000000b1',
    hasUsedTrial: false,
    subscription: null,
    sharesWatchlistOverlap: true,
    mutedTopics: [],
    limits: {folders: 3, regions: 1, listings: 10, trades: 3},
    usage: {folders: 0, regions: 1, listings: 0, trades: 0},
    ...overrides,
  };
}

export function buildRating(overrides: Partial<Rating> = {}): Rating {
  return {
    id: randomUUID(),
    rater: buildPublicUser(),
    rateeId: USER_ID,
    stars: 5,
    comment: null,
    createdAt: CREATED_AT,
    ...overrides,
  };
}

export function buildReferencePrice(
  overrides: Partial<ReferencePrice> = {},
): ReferencePrice {
  return {
    catalogCardId: CATALOG_CARD_ID,
    finish: 'normal',
    priceUsd: '10.00',
    source: 'demo',
    fetchedAt: getTimeFromNow(0),
    ...overrides,
  };
}

export function buildCatalogCard(
  overrides: Partial<CatalogCard> = {},
): CatalogCard {
  const id = overrides.id ?? CATALOG_CARD_ID;
  return {
    id,
    gameId: 'pokemon',
    setCode: 'base1',
    setName: 'Base Set',
    number: '4',
    name: 'Charizard',
    nameEs: null,
    imageUrl: null,
    rarity: 'Rare',
    prices: [buildReferencePrice({catalogCardId: id})],
    ...overrides,
  };
}

export function buildFolder(overrides: Partial<Folder> = {}): Folder {
  return {id: randomUUID(), name: 'Favoritas', sortOrder: 0, ...overrides};
}

export function buildOwnedCard(overrides: Partial<OwnedCard> = {}): OwnedCard {
  return {
    id: randomUUID(),
    catalogCardId: CATALOG_CARD_ID,
    folderId: null,
    condition: 'NM',
    finish: 'normal',
    language: 'es',
    quantity: 1,
    estPrice: null,
    reservedQty: 0,
    createdAt: CREATED_AT,
    ...overrides,
  };
}

export function buildCollectionDelta(
  overrides: Partial<CollectionDelta> = {},
): CollectionDelta {
  return {
    folders: [],
    cards: [],
    catalogCards: [],
    deletedIds: [],
    version: '1',
    hasMore: false,
    ...overrides,
  };
}

/** One US dollar is 0.90 euros by default. */
export function buildCollectionPrices(
  overrides: Partial<CollectionPrices> = {},
): CollectionPrices {
  const fetchedAt = getTimeFromNow(0);
  return {
    prices: [],
    exchangeRates: [
      {currency: 'USD', unitsPerUsd: '1', fetchedAt},
      {currency: 'EUR', unitsPerUsd: '0.9', fetchedAt},
    ],
    ...overrides,
  };
}

export function buildListing(overrides: Partial<Listing> = {}): Listing {
  const owner = overrides.owner ?? buildPublicUser();
  return {
    id: randomUUID(),
    userId: owner.id,
    owner,
    ownedCardId: randomUUID(),
    card: buildCatalogCard(),
    condition: 'NM',
    finish: 'normal',
    language: 'es',
    mode: 'either',
    quantity: 1,
    reservedQty: 0,
    availableQty: 1,
    askPrice: null,
    note: '',
    photoKeys: [],
    boostRequested: false,
    boosted: false,
    state: 'active',
    regionLat: 40.42,
    regionLng: -3.7,
    distanceKm: 2,
    createdAt: CREATED_AT,
    ...overrides,
  };
}

export function buildSafeZone(
  overrides: Partial<NearbySafeZone> = {},
): NearbySafeZone {
  return {
    id: randomUUID(),
    name: 'Biblioteca Central',
    placeRef: 'Calle Mayor, 1',
    ...MADRID_CENTER,
    category: 'library',
    distanceMeters: 800,
    ...overrides,
  };
}

export function buildTradeItem(overrides: Partial<TradeItem> = {}): TradeItem {
  return {
    ownedCardId: randomUUID(),
    listingId: null,
    fromUserId: COUNTERPARTY_ID,
    quantity: 1,
    card: buildCatalogCard(),
    condition: 'NM',
    finish: 'normal',
    language: 'es',
    askPrice: null,
    ...overrides,
  };
}

/** By default the user has offered 20 euros for one card, to meet in an hour. */
export function buildTrade(overrides: Partial<Trade> = {}): Trade {
  const listingId = overrides.listingId ?? randomUUID();
  const safeZone = overrides.safeZone ?? buildSafeZone();
  return {
    id: randomUUID(),
    listingId,
    proposerId: USER_ID,
    ownerId: COUNTERPARTY_ID,
    counterparty: buildPublicUser(),
    state: 'proposed',
    revision: 1,
    offerAuthorId: USER_ID,
    items: [buildTradeItem({listingId})],
    cash: {amount: '20.00', currency: 'EUR', payerId: USER_ID},
    safeZoneId: safeZone.id,
    safeZone,
    meetAt: getTimeFromNow(60),
    previousOffer: null,
    proposerCheckInAt: null,
    ownerCheckInAt: null,
    completedAt: null,
    myRatingStars: null,
    canRate: false,
    chatChannelId: randomUUID(),
    lastMessage: null,
    unreadCount: 0,
    createdAt: CREATED_AT,
    updatedAt: CREATED_AT,
    ...overrides,
  };
}

export function buildMessage(overrides: Partial<Message> = {}): Message {
  return {
    id: randomUUID(),
    channelId: randomUUID(),
    sequence: 1,
    senderId: COUNTERPARTY_ID,
    kind: 'text',
    text: 'Hola',
    isFlagged: false,
    createdAt: getTimeFromNow(0),
    ...overrides,
  };
}
