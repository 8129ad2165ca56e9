import {randomInt} from 'node:crypto';
import {expect, type Page} from '@playwright/test';
import {addCard, publishCard} from './cards';
import {getButton} from './offer';
import {createUser, type TestUser} from './users';

export async function watchCard(user: TestUser, query: string) {
  const search = new URLSearchParams({game: 'pokemon', q: query});
  const {items} = await user.api.get(`/catalog/search?${search}`);
  const response = await user.api.send(
    'PUT',
    `/watchlist/${encodeURIComponent(items[0].id)}`,
    {
      alertsOn: true,
    },
  );
  expect(response.status).toBe(200);
}

/** Returns a factory of Pro users who share a region that no other test lists cards in. */
export function createNeighborFactory() {
  const region = {
    name: 'Pampa',
    lat: -randomInt(25, 50),
    lng: -randomInt(55, 70),
    radiusKm: 10,
  };
  return (displayName: string) =>
    createUser({displayName, region, isPro: true});
}

/** `owner` lists each card of `queries`, and `watcher` watches it. */
export async function seedOverlap(
  owner: TestUser,
  watcher: TestUser,
  queries: string[],
) {
  for (const query of queries) {
    await publishCard(owner, await addCard(owner, {query}));
    await watchCard(watcher, query);
  }
}

export function openWatchlist(page: Page) {
  return getButton(page, 'Cartas que sigo').click();
}
