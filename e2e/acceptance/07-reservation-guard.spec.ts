import {randomUUID} from 'node:crypto';
import {addCard, publishCard} from '../support/cards';
import {getCardTile, openFolder} from '../support/collection';
import {getButton, getCardOption, openProposal} from '../support/offer';
import {expect, test} from '../support/test';
import {seedTrade} from '../support/trades';
import {createUser} from '../support/users';

const EXPECTED_MESSAGE = 'No hay suficientes disponibles';
const EXPECTED_REFUSAL = {status: 409, body: {code: 'insufficient_quantity'}};

test('a reserved only copy can be neither published nor offered again', async ({
  openApp,
}) => {
  const {proposer: user, offeredCard, trade} = await seedTrade('accepted');
  const otherOwner = await createUser();
  const listing = await publishCard(otherOwner, await addCard(otherOwner));

  await test.step('publishing', async () => {
    const page = await openApp(user);
    await openFolder(page, 'Todas las cartas');

    await getCardTile(page, 'Blastoise').click();
    const actualResponse = await user.api.send('POST', '/listings', {
      id: randomUUID(),
      ownedCardId: offeredCard.id,
      mode: 'either',
      quantity: 1,
    });

    await expect(page.getByText(EXPECTED_MESSAGE)).toBeVisible();
    await expect(getButton(page, 'Publicar')).toBeHidden();
    expect(actualResponse).toMatchObject(EXPECTED_REFUSAL);
  });

  await test.step('offering', async () => {
    const page = await openApp(user);
    await openProposal(page, 'Charizard', otherOwner);

    await getButton(page, 'Mis cartas').click();
    const actualResponse = await user.api.send('POST', '/trades', {
      id: randomUUID(),
      listingId: listing.id,
      requestedItems: [{listingId: listing.id, quantity: 1}],
      offeredItems: [{ownedCardId: offeredCard.id, quantity: 1}],
      safeZoneId: trade.safeZoneId,
      meetAt: trade.meetAt,
    });

    const option = getCardOption(page, 'Blastoise');
    await expect(option).toContainText(EXPECTED_MESSAGE);
    await expect(option).toBeDisabled();
    expect(actualResponse).toMatchObject(EXPECTED_REFUSAL);
  });
});
