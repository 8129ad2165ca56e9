import {expect, test} from '../support/test';
import {openTradesTab} from '../support/tradeRoom';
import {seedTrade} from '../support/trades';

test('each party rates a completed trade exactly once', async ({openApp}) => {
  const {owner, proposer, trade} = await seedTrade('completed');

  for (const [rater, ratee] of [
    [owner, proposer],
    [proposer, owner],
  ]) {
    const page = await openApp(rater);
    await openTradesTab(page);
    await page
      .getByRole('button', {name: new RegExp(`^${ratee.displayName} ·`)})
      .click();
    await page.getByText('¡Trato hecho!').waitFor();
    const rateButton = page.getByRole('button', {
      name: `Valorar a ${ratee.displayName}`,
    });

    await rateButton.click();
    await page.getByRole('radio', {name: '4 estrellas'}).click();
    await page.getByRole('button', {name: 'Enviar valoración'}).click();

    await expect(page.getByText('Lo valoraste con 4 estrellas.')).toBeVisible();
    await expect(rateButton).toBeHidden();
    const secondAttempt = await rater.api.send(
      'POST',
      `/trades/${trade.id}/rating`,
      {stars: 1},
    );
    expect(secondAttempt).toMatchObject({
      status: 409,
      body: {code: 'already_rated'},
    });
    await page
      .getByRole('button', {name: `Ver el perfil de ${ratee.displayName}`})
      .click();
    await expect(page.getByLabel('Valoración: 1', {exact: true})).toBeVisible();
  }
});
