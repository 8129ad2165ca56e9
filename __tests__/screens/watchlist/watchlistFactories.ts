import type {Match, WatchItem} from '../../../src/services/generatedApi';
import {
  buildCatalogCard,
  buildListing,
  buildPublicUser,
  USER_ID,
} from '../../support/factories';
import {BLASTOISE, OWNED_CARD} from '../offer/offerEditor';

export function buildWatchItem(overrides: Partial<WatchItem> = {}): WatchItem {
  const card = overrides.card ?? buildCatalogCard();
  return {
    catalogCardId: card.id,
    card,
    alertsOn: true,
    isPrintingPinned: false,
    nearbyListingCount: 0,
    ...overrides,
  };
}

/** Their Charizard at 30 euros for the user's Blastoise, whose reference price is 9. */
export function buildMatch(overrides: Partial<Match> = {}): Match {
  return {
    user: buildPublicUser(),
    distanceKm: 3,
    theirListings: [
      buildListing({askPrice: {amount: '30.00', currency: 'EUR'}}),
    ],
    myListings: [
      buildListing({
        owner: buildPublicUser({id: USER_ID}),
        ownedCardId: OWNED_CARD.id,
        card: BLASTOISE,
      }),
    ],
    ...overrides,
  };
}
