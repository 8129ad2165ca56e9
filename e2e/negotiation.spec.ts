import type {Page} from '@playwright/test';
import {addCard, publishCard} from './support/cards';
import {setLocation} from './support/device';
import {
  getButton,
  getCardOption,
  openProposal,
  pickTimeInOneHour,
  setCash,
} from './support/offer';
import {expect, test} from './support/test';
import {
  getLocationNearZone,
  openTradeRoom,
  submitCheckIn,
} from './support/tradeRoom';
import {createUser, type TestUser} from './support/users';

/** Adds each card in its owned quantity, and lists it unless the listed quantity is 0. */
async function seedInventory(
  user: TestUser,
  rows: [query: string, ownedQuantity: number, listedQuantity: number][],
) {
  const listingIds: Record<string, string> = {};
  for (const [query, quantity, listedQuantity] of rows) {
    const card = await addCard(user, {query, quantity});
    if (listedQuantity > 0) {
      listingIds[query] = (
        await publishCard(user, card, {quantity: listedQuantity})
      ).id;
    }
  }
  return listingIds;
}

/** The copies that `user` owns, by card name. A reserved copy fails the test. */
async function getOwnedQuantities(user: TestUser) {
  const {cards, catalogCards} = await user.api.get('/collection');
  const quantities: Record<string, number> = {};
  for (const card of cards.filter(({quantity}) => quantity > 0)) {
    const {name} = catalogCards.find(({id}) => id === card.catalogCardId);
    expect(card.reservedQty).toBe(0);
    quantities[name] = (quantities[name] ?? 0) + card.quantity;
  }
  return quantities;
}

async function getListings(user: TestUser, listingIds: Record<string, string>) {
  const entries = await Promise.all(
    Object.entries(listingIds).map(async ([name, id]) => [
      name,
      await user.api.get(`/listings/${id}`),
    ]),
  );
  return Object.fromEntries(entries);
}

function buildActiveListing(quantity: number) {
  return {state: 'active', quantity, availableQty: quantity, reservedQty: 0};
}

const CLOSED_LISTING = {state: 'closed', availableQty: 0, reservedQty: 0};

/** Opens a card picker and selects each card in its quantity. */
async function addCards(
  page: Page,
  pickerLabel: string,
  quantities: Record<string, number>,
) {
  await getButton(page, pickerLabel).click();
  for (const [name, quantity] of Object.entries(quantities)) {
    await getCardOption(page, name).click();
    for (let count = 1; count < quantity; count += 1) {
      await getButton(page, new RegExp(`^Aumentar: .*${name}`)).click();
    }
  }
  await getButton(page, /^Listo/).click();
}

test('6 cards are traded for 4 plus cash after two counteroffers', async ({
  openApp,
}) => {
  test.slow();
  const [owner, proposer] = await Promise.all([createUser(), createUser()]);
  const [ownerListingIds, proposerListingIds] = await Promise.all([
    seedInventory(owner, [
      ['Charizard', 1, 1],
      ['Mewtwo', 5, 4],
      ['Gyarados', 3, 2],
      ['Alakazam', 1, 1],
    ]),
    seedInventory(proposer, [
      ['Blastoise', 1, 1],
      ['Pikachu', 3, 3],
      ['Venusaur', 2, 2],
      ['Machamp', 1, 0],
    ]),
  ]);
  const [ownerPage, proposerPage] = await Promise.all([
    openApp(owner),
    openApp(proposer),
  ]);

  await test.step('the proposer offers 3 cards for 5', async () => {
    await openProposal(proposerPage, 'Charizard', owner);
    await addCards(proposerPage, 'Sus anuncios', {Mewtwo: 3, Alakazam: 1});
    await addCards(proposerPage, 'Mis cartas', {Blastoise: 1, Pikachu: 2});
    await getButton(proposerPage, 'Enviar propuesta').click();
    await proposerPage.getByLabel('Paso 1 de 4: Propuesta').waitFor();
  });

  await test.step('the owner withdraws a card and asks for another and cash', async () => {
    await openTradeRoom(ownerPage, proposer);
    await getButton(ownerPage, 'Contraofertar').click();
    await getButton(ownerPage, /^Alakazam/).click();
    await getButton(ownerPage, 'Quitar de la oferta').click();
    await addCards(ownerPage, 'Sus anuncios', {Venusaur: 1});
    await setCash(ownerPage, '40', `Paga ${proposer.displayName}`);
    await getButton(ownerPage, 'Enviar contraoferta').click();
  });

  await test.step('the proposer asks for 2 more cards and lowers the cash', async () => {
    await getButton(proposerPage, 'Aceptar').waitFor();
    await getButton(proposerPage, 'Contraofertar').click();
    await addCards(proposerPage, 'Sus anuncios', {Gyarados: 2});
    await setCash(proposerPage, '25,50', 'Pago yo');
    await pickTimeInOneHour(proposerPage);
    await getButton(proposerPage, 'Enviar contraoferta').click();
  });

  await test.step('the owner accepts and both check in', async () => {
    await getButton(ownerPage, 'Aceptar').click();
    await expect(ownerPage.getByRole('dialog')).toContainText('25,50 €');
    await getButton(ownerPage, 'Aceptar y reservar').click();
    const {items: trades} = await owner.api.get('/trades');
    for (const page of [ownerPage, proposerPage]) {
      await setLocation(page, getLocationNearZone(trades[0], 40));
      await submitCheckIn(page);
    }
    await expect(proposerPage.getByText('¡Trato hecho!')).toBeVisible();
  });

  await test.step('the third revision is completed', async () => {
    const {items: actualTrades} = await owner.api.get('/trades');
    expect(actualTrades).toMatchObject([
      {
        state: 'completed',
        revision: 3,
        cash: {amount: '25.50', currency: 'EUR', payerId: proposer.id},
      },
    ]);
  });

  await test.step('exactly 10 cards have moved', async () => {
    const receivedByOwner = {Blastoise: 1, Pikachu: 2, Venusaur: 1};
    const receivedByProposer = {Charizard: 1, Mewtwo: 3, Gyarados: 2};
    expect(await getOwnedQuantities(owner)).toEqual({
      ...receivedByOwner,
      Mewtwo: 2,
      Gyarados: 1,
      Alakazam: 1,
    });
    expect(await getOwnedQuantities(proposer)).toEqual({
      ...receivedByProposer,
      Pikachu: 1,
      Venusaur: 1,
      Machamp: 1,
    });
  });

  await test.step("both parties' listings match what remains", async () => {
    expect(await getListings(owner, ownerListingIds)).toMatchObject({
      Charizard: CLOSED_LISTING,
      Mewtwo: buildActiveListing(1),
      Gyarados: CLOSED_LISTING,
      Alakazam: buildActiveListing(1),
    });
    expect(await getListings(proposer, proposerListingIds)).toMatchObject({
      Blastoise: CLOSED_LISTING,
      Pikachu: buildActiveListing(1),
      Venusaur: buildActiveListing(1),
    });
  });
});
