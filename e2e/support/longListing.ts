import type {Listing} from '../../src/services/generatedApi';

export const LONG_DISPLAY_NAME = 'María Fernanda Rodríguez';

/** Gives `listing` a 140-character card name, a 24-character owner name and an amount in COP. */
export function buildLongListing(listing: Listing): Listing {
  return {
    ...listing,
    card: {
      ...listing.card,
      nameEs: 'Dragón ancestral de las siete lunas '.repeat(4).slice(0, 140),
      setName: 'Legend of Blue Eyes White Dragon',
    },
    owner: {...listing.owner, displayName: LONG_DISPLAY_NAME, isPro: true},
    askPrice: {amount: '12496000', currency: 'COP'},
  };
}
