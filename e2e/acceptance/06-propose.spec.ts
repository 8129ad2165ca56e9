import {addCard, publishCard} from '../support/cards';
import {getButton, offerOwnCard, openProposal} from '../support/offer';
import {expect, test} from '../support/test';
import {createUser} from '../support/users';

test('offering one card at a chosen zone creates a proposed trade with a chat', async ({
  openApp,
}) => {
  const [owner, proposer] = await Promise.all([createUser(), createUser()]);
  const listing = await publishCard(owner, await addCard(owner));
  const offeredCard = await addCard(proposer, {query: 'Blastoise'});
  const {lat, lng} = proposer.regions[0];
  const zones = await proposer.api.get(`/safe-zones?lat=${lat}&lng=${lng}`);
  const expectedZone = zones.items[2];
  const page = await openApp(proposer);
  await openProposal(page, 'Charizard', owner);

  await offerOwnCard(page, 'Blastoise');
  await getButton(page, /Cambiar$/).click();
  await page.getByRole('radio', {name: expectedZone.name}).click();
  await getButton(page, 'Enviar propuesta').click();

  await expect(page.getByLabel('Paso 1 de 4: Propuesta')).toBeVisible();
  await expect(page.getByRole('textbox', {name: 'Mensaje'})).toBeVisible();
  const {items: actualTrades} = await owner.api.get('/trades');
  expect(actualTrades).toMatchObject([
    {
      state: 'proposed',
      safeZoneId: expectedZone.id,
      chatChannelId: expect.any(String),
      cash: null,
      items: [
        {listingId: listing.id, fromUserId: owner.id, quantity: 1},
        {ownedCardId: offeredCard.id, fromUserId: proposer.id, quantity: 1},
      ],
    },
  ]);
});
