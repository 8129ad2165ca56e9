import {addCard, publishCard} from './support/cards';
import {getButton, openListing, openProposeAgain} from './support/offer';
import {expect, test} from './support/test';
import {seedTrade} from './support/trades';
import {createUser} from './support/users';

const askPrice = {amount: '30.00', currency: 'EUR'};

// The product's limit is 4 taps from the listing's detail screen.
for (const {mode, buttonNames} of [
  {mode: 'sell', buttonNames: ['Proponer', 'Enviar propuesta']},
  {
    mode: 'trade',
    buttonNames: ['Proponer', 'Ofrecer Blastoise', 'Enviar propuesta'],
  },
] as const) {
  test(`a default proposal for a ${mode} listing takes ${buttonNames.length} taps`, async ({
    openApp,
  }) => {
    const [owner, proposer] = await Promise.all([createUser(), createUser()]);
    await publishCard(owner, await addCard(owner), {
      mode,
      askPrice: mode === 'sell' ? askPrice : null,
    });
    await addCard(proposer, {query: 'Blastoise'});
    const page = await openApp(proposer);
    await openListing(page, 'Charizard', owner);

    for (const name of buttonNames) {
      await getButton(page, name).click();
    }

    await expect(page.getByLabel('Paso 1 de 4: Propuesta')).toBeVisible();
    const {items: actualTrades} = await owner.api.get('/trades');
    expect(actualTrades).toMatchObject([{state: 'proposed'}]);
  });
}

test('proposing a cancelled trade again creates a trade with the same terms', async ({
  openApp,
}) => {
  const {owner, proposer, trade} = await seedTrade('accepted');
  const page = await openApp(proposer);
  await openProposeAgain(page, owner, () =>
    owner.api.post(`/trades/${trade.id}/cancel`),
  );

  await getButton(page, 'Enviar propuesta').click();

  await expect(page.getByLabel('Paso 1 de 4: Propuesta')).toBeVisible();
  const {items: actualTrades} = await owner.api.get('/trades?scope=open');
  expect(actualTrades).toMatchObject([
    {state: 'proposed', items: trade.items, safeZoneId: trade.safeZoneId},
  ]);
  expect(actualTrades[0].meetAt).not.toBe(trade.meetAt);
});

test('a seller proposes again to a buyer without a listing', async ({
  openApp,
}) => {
  const {owner, proposer, trade} = await seedTrade('accepted');
  const page = await openApp(owner);
  await openProposeAgain(page, proposer, () =>
    proposer.api.post(`/trades/${trade.id}/cancel`),
  );

  await getButton(page, 'Enviar propuesta').click();

  await expect(page.getByLabel('Paso 1 de 4: Propuesta')).toBeVisible();
  const {items: actualTrades} = await proposer.api.get('/trades?scope=open');
  expect(actualTrades).toMatchObject([
    {proposerId: owner.id, items: expect.arrayContaining(trade.items)},
  ]);
});

test('the refusal of a listing that closed meanwhile names its card', async ({
  openApp,
  allowedConsoleMessages,
}) => {
  allowedConsoleMessages.push(/status of 409/);
  const [owner, proposer] = await Promise.all([createUser(), createUser()]);
  const listing = await publishCard(owner, await addCard(owner), {askPrice});
  const page = await openApp(proposer);
  await openListing(page, 'Charizard', owner);
  await getButton(page, 'Proponer').click();
  await getButton(page, /Cambiar$/).waitFor();
  await owner.api.post(`/listings/${listing.id}/close`);

  await getButton(page, 'Enviar propuesta').click();

  await expect(
    page.getByText('«Charizard» ya no está anunciada'),
  ).toBeVisible();
});
