import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {selectCollectionStatus} from '../../../src/store/collection/selectors';
import {
  buildCatalogCard,
  buildCollectionDelta,
  buildOwnedCard,
  buildPage,
  buildSafeZone,
} from '../../support/factories';
import type {FakeApi} from '../../support/fakeApi';
import {pressButton} from '../trade/buttons';

/** Its reference price is 9 euros. */
export const BLASTOISE = buildCatalogCard({id: 'base1-2', name: 'Blastoise'});
export const OWNED_CARD = buildOwnedCard({
  catalogCardId: BLASTOISE.id,
  quantity: 2,
});
export const ZONES = [
  buildSafeZone({counterpartyDistanceKm: 2}),
  buildSafeZone({
    name: 'Comisaría Norte',
    category: 'police',
    distanceMeters: 300,
    counterpartyDistanceKm: 7,
  }),
];

export function respondWithEditorData(api: FakeApi) {
  api.respondByDefault('GET /safe-zones', buildPage(ZONES));
  api.respondByDefault(
    'GET /collection',
    buildCollectionDelta({cards: [OWNED_CARD], catalogCards: [BLASTOISE]}),
  );
}

export function waitForCollection(store) {
  return waitFor(() =>
    expect(selectCollectionStatus(store.getState())).toBe('ready'),
  );
}

export async function submitCash(amount: string, payerLabel = 'Pago yo') {
  await pressButton('Se paga en persona');
  fireEvent.changeText(await screen.findByLabelText('Importe'), amount);
  fireEvent.press(screen.getByRole('radio', {name: payerLabel}));
  await pressButton('Guardar');
}

export async function setCash(amount: string, payerLabel?: string) {
  await submitCash(amount, payerLabel);
  await waitFor(() =>
    expect(screen.queryByLabelText('Importe')).not.toBeOnTheScreen(),
  );
}

export async function waitForBodies(api: FakeApi, route: string, count = 1) {
  await waitFor(() => expect(api.getRequests(route)).toHaveLength(count));
  return api.getRequests(route).map(request => request.body);
}
