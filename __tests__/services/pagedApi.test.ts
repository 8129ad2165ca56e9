import {configureStore} from '@reduxjs/toolkit';
import {generatedApi} from '../../src/services/generatedApi';
import {pagedApi} from '../../src/services/pagedApi';

const OPERATION_NAMES = {
  catalogSearchPages: 'searchCatalog',
  cardPrintingPages: 'listCardPrintings',
  explorePages: 'exploreListings',
  myListingPages: 'listMyListings',
  userListingPages: 'listUserListings',
  userRatingPages: 'listUserRatings',
  tradePages: 'listTrades',
  notificationPages: 'listNotifications',
  blockedUserPages: 'listBlockedUsers',
  reportPages: 'listReports',
  watchItemPages: 'listWatchItems',
  watchItemListingPages: 'listWatchItemListings',
  missingCardPages: 'listMissingCards',
  importRowPages: 'listImportRows',
};

/** Runs one endpoint, and returns the URL that it requests and the tags that it provides. */
async function observeEndpoint(name) {
  const sendRequest = jest.fn(async () => ({
    data: {items: [], nextCursor: null},
  }));
  const store = configureStore({
    reducer: {[generatedApi.reducerPath]: generatedApi.reducer},
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: {extraArgument: {httpClient: {sendRequest}}},
      }).concat(generatedApi.middleware),
  });
  await store.dispatch(pagedApi.endpoints[name].initiate({id: 'a/b'}));
  const {tags} = store.getState()[generatedApi.reducerPath].provided;
  return {url: sendRequest.mock.calls[0][0].url, tags: Object.keys(tags)};
}

test.each(Object.entries(OPERATION_NAMES))(
  '%s matches the generated %s',
  async (pagedName, operationName) => {
    const expected = await observeEndpoint(operationName);

    expect(await observeEndpoint(pagedName)).toEqual(expected);
  },
);

test('every paged endpoint is compared with its operation', () => {
  const pagedNames = Object.keys(pagedApi.endpoints).filter(name =>
    name.endsWith('Pages'),
  );

  expect(pagedNames).toEqual(Object.keys(OPERATION_NAMES));
});
