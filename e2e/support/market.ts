import {randomInt} from 'node:crypto';
import type {Page} from '@playwright/test';
import {addCard, publishCard} from './cards';
import {createUser} from './users';

/** Far from the demo data and from other tests, so that Explore starts empty. */
export function createRemoteRegion() {
  return {
    name: 'Isla',
    lat: randomInt(-70, -10),
    lng: randomInt(-170, 170),
    radiusKm: 25,
  };
}

/** Diego lists a Blastoise and a Sol Ring, and only Marta is in range. */
export async function seedMarket() {
  const region = createRemoteRegion();
  const [seller, buyer] = await Promise.all([
    createUser({region, displayName: 'Diego'}),
    createUser({region, displayName: 'Marta'}),
  ]);
  await publishCard(
    seller,
    await addCard(seller, {game: 'magic', query: 'Sol Ring'}),
    {mode: 'trade'},
  );
  await publishCard(
    seller,
    await addCard(seller, {query: 'Blastoise', finish: 'foil', quantity: 2}),
    {quantity: 2, askPrice: {amount: '85.00', currency: 'EUR'}},
  );
  return {seller, buyer};
}

/** Presses each button in turn, on the topmost screen that has it. */
export async function pressButtons(page: Page, ...names: (string | RegExp)[]) {
  for (const name of names) {
    await page.getByRole('button', {name, exact: true}).last().click();
  }
}
