import {captureScene} from '../support/captureScene';
import {setBillingAnswer, setConnected} from '../support/device';
import {failRoute} from '../support/interception';
import {getButton} from '../support/offer';
import {
  createUserAtFolderLimit,
  pressNewFolder,
  startTrial,
} from '../support/pro';
import {test} from '../support/test';

test('Go Pro, from the offer to the subscription', async ({openApp}) => {
  const page = await openApp(await createUserAtFolderLimit(), {
    billingAnswer: 'refuse',
  });
  await pressNewFolder(page);
  await page.getByText('3,99 € al mes').waitFor();
  await captureScene(page, 'pro-offer');

  await setConnected(page, false);
  await captureScene(page, 'pro-offline');
  await setConnected(page, true);

  await startTrial(page);
  await page.getByText(/rechazó el pago/).waitFor();
  await captureScene(page, 'pro-refused');

  await setBillingAnswer(page, 'grant');
  await failRoute(page, 'POST /billing/purchases', 503, 'unavailable');
  await startTrial(page);
  await page.getByText(/Tu compra está guardada/).waitFor();
  await captureScene(page, 'pro-undelivered');

  await page.unrouteAll();
  await getButton(page, 'Activar Pro').click();
  await page.getByText('Nombre de la carpeta').waitFor();
  await page.reload();
  await getButton(page, /perfil/i).click();
  await getButton(page, 'Ajustes').click();
  await getButton(page, /^Suscripción/).click();
  await getButton(page, 'Gestionar suscripción').waitFor();
  await captureScene(page, 'pro-active');
});

test('Go Pro with a pending payment', async ({openApp}) => {
  const page = await openApp(await createUserAtFolderLimit(), {
    billingAnswer: 'pending',
  });
  await pressNewFolder(page);
  await startTrial(page);
  await page.getByText(/Tu pago está pendiente/).waitFor();
  await captureScene(page, 'pro-pending');
});

test('Go Pro without a store', async ({openApp}) => {
  const page = await openApp(await createUserAtFolderLimit(), {
    billingAnswer: 'unavailable',
  });
  await pressNewFolder(page);
  await getButton(page, 'Entendido').waitFor();
  await captureScene(page, 'pro-unavailable');
});
