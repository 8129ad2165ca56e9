import {expect, test} from '../support/test';
import {
  allowLocation,
  getLocationNearZone,
  openTradeRoom,
} from '../support/tradeRoom';
import {seedTrade} from '../support/trades';

test('check-in is disabled at 500 m from the zone and enabled at 40 m', async ({
  openApp,
}) => {
  const {owner, proposer, trade} = await seedTrade('accepted');
  const distantPage = await openApp(proposer, {
    location: getLocationNearZone(trade, 500),
  });
  const nearbyPage = await openApp(owner, {
    location: getLocationNearZone(trade, 40),
  });
  await openTradeRoom(distantPage, owner);
  await openTradeRoom(nearbyPage, proposer);

  await allowLocation(distantPage);
  await allowLocation(nearbyPage);

  await expect(
    distantPage.getByRole('button', {name: 'Check-in · estás a 500 m'}),
  ).toBeDisabled();
  await expect(
    distantPage.getByText('Acércate a menos de 200 m de la zona segura.'),
  ).toBeVisible();
  await expect(
    nearbyPage.getByRole('button', {name: 'Check-in · estás a 40 m'}),
  ).toBeEnabled();
});
