import {randomUUID} from 'node:crypto';
import type {
  CatalogCard,
  CollectionEdit,
  GameId,
  Listing,
  ListingTerms,
  OwnedCardChanges,
} from '../../src/services/generatedApi';
import type {TestUser} from './users';

/** `query` is a catalog search in `game`; its first result is the card. */
export type CardOptions = Partial<OwnedCardChanges> & {
  game?: GameId;
  query?: string;
};

export type SeededCard = OwnedCardChanges & {catalogCard: CatalogCard};

async function applyEdit(user: TestUser, edit: Partial<CollectionEdit>) {
  const {results} = await user.api.post('/collection/edits', {
    edits: [{id: randomUUID(), editedAt: new Date().toISOString(), ...edit}],
  });
  if (results[0].status !== 'applied') {
    throw new Error(
      `edit ${edit.type} was not applied: ${JSON.stringify(results[0])}`,
    );
  }
}

export async function createFolder(user: TestUser, name: string) {
  const folder = {id: randomUUID(), name, sortOrder: 0};
  await applyEdit(user, {type: 'saveFolder', folder});
  return folder;
}

export async function addCard(
  user: TestUser,
  {game = 'pokemon', query = 'Charizard', ...overrides}: CardOptions = {},
): Promise<SeededCard> {
  const search = new URLSearchParams({game, q: query});
  const {items} = await user.api.get(`/catalog/search?${search}`);
  if (items.length === 0) {
    throw new Error(`game "${game}" has no card for query "${query}"`);
  }
  const card: OwnedCardChanges = {
    id: randomUUID(),
    catalogCardId: items[0].id,
    condition: 'NM',
    finish: 'normal',
    language: 'es',
    quantity: 1,
    ...overrides,
  };
  await applyEdit(user, {type: 'saveCard', card});
  return {...card, catalogCard: items[0]};
}

export function publishCard(
  user: TestUser,
  card: {id: string},
  overrides: Partial<ListingTerms> = {},
): Promise<Listing> {
  return user.api.post('/listings', {
    id: randomUUID(),
    ownedCardId: card.id,
    mode: 'either',
    quantity: 1,
    ...overrides,
  });
}
