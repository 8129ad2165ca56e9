import type {
  CollectionDelta,
  CollectionEdit,
  CollectionEditResult,
} from '../../src/services/generatedApi';
import {buildCatalogCard, buildCollectionDelta} from './factories';
import type {FakeApi} from './fakeApi';

export const EDITS_ROUTE = 'POST /collection/edits';

/** Answers every delta request with these rows, which own the default catalog card. */
export function serveCollection(api: FakeApi, delta: Partial<CollectionDelta>) {
  api.respond(
    'GET /collection',
    buildCollectionDelta({catalogCards: [buildCatalogCard()], ...delta}),
  );
}

/** Answers each edit with `applied`, unless `getResult` returns another result. */
export function answerEdits(
  api: FakeApi,
  getResult: (
    edit: CollectionEdit,
  ) => Partial<CollectionEditResult> | false = () => false,
) {
  api.handle(EDITS_ROUTE, ({body}) => ({
    body: {
      results: body.edits.map(edit => ({
        id: edit.id,
        status: 'applied',
        ...getResult(edit),
      })),
    },
  }));
}

/** Leaves `route` pending. The promise resolves, on its first request, with a function that responds. */
export function holdRoute(api: FakeApi, route: string) {
  return new Promise<(response: object) => void>(onRequest =>
    api.handle(route, () => new Promise(respond => onRequest(respond))),
  );
}

export function getSentBatches(api: FakeApi): CollectionEdit[][] {
  return api.getRequests(EDITS_ROUTE).map(({body}) => body.edits);
}

export function getSentEdits(api: FakeApi): CollectionEdit[] {
  return getSentBatches(api).flat();
}
