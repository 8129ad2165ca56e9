import {serveCollection} from '../support/collectionApi';
import {
  buildCatalogCard,
  buildFolder,
  buildListing,
  buildMessage,
  buildOwnedCard,
  buildPage,
  buildPublicUser,
  buildRating,
  buildSafeZone,
  buildTrade,
  buildTradeItem,
  buildUser,
  COUNTERPARTY_ID,
  getTimeFromNow,
  USER_ID,
} from '../support/factories';
import type {FakeApi} from '../support/fakeApi';
import {buildSubscriber} from '../support/pro';
import {
  buildImport,
  buildImportRow,
  IMPORT_ID,
} from '../screens/importing/importFactories';
import {
  buildMatch,
  buildWatchItem,
} from '../screens/watchlist/watchlistFactories';

const card = buildCatalogCard();
const folder = buildFolder();
const ownedCard = buildOwnedCard({folderId: folder.id, finish: 'foil'});
const listing = buildListing({askPrice: {amount: '30.00', currency: 'EUR'}});
const ownListing = buildListing({owner: buildPublicUser({id: USER_ID})});
const openTrade = buildTrade({
  listingId: listing.id,
  offerAuthorId: COUNTERPARTY_ID,
});
const declinedTrade = buildTrade({
  state: 'declined',
  items: [buildTradeItem({ownedCardId: listing.ownedCardId})],
});
const completedTrade = buildTrade({
  state: 'completed',
  completedAt: getTimeFromNow(0),
  canRate: true,
});
const trades = [openTrade, declinedTrade, completedTrade];
const set = {
  gameId: 'pokemon',
  setCode: card.setCode,
  setName: card.setName,
  ownedCount: 1,
  cardCount: 2,
};

const RESPONSES = {
  'GET /about': {operatorName: 'Cartas SL', supportEmail: 'ayuda@example.com'},
  'GET /blocks': buildPage([
    buildPublicUser({id: 'blocked', displayName: 'Lucía'}),
  ]),
  'GET /catalog/cards/:id/printings': buildPage([card]),
  'GET /catalog/search': buildPage([card]),
  'GET /catalog/sets': buildPage([]),
  'GET /chats/:id': buildPage([
    buildMessage({channelId: openTrade.chatChannelId}),
  ]),
  'GET /explore': buildPage([listing]),
  'GET /imports': buildPage([buildImport({state: 'committed'})]),
  'GET /imports/:id': buildImport(),
  'GET /imports/:id/rows': buildPage([buildImportRow()]),
  'GET /listings': buildPage([ownListing]),
  'GET /listings/:id': listing,
  'GET /matches': buildPage([buildMatch()]),
  'GET /notifications': buildPage([
    {
      id: 'notification-1',
      kind: 'message',
      tradeId: openTrade.id,
      listingId: null,
      actor: buildPublicUser(),
      card: null,
      isRead: true,
      createdAt: getTimeFromNow(-5),
    },
  ]),
  'GET /notifications/unread-count': {unreadCount: 0},
  'GET /reports': buildPage([
    {
      id: 'report-1',
      targetUser: buildPublicUser(),
      reason: 'no_show',
      details: '',
      state: 'open',
      createdAt: getTimeFromNow(0),
    },
  ]),
  'GET /safe-zones': buildPage([buildSafeZone()]),
  'GET /stats': {
    totalValue: {amount: '120.00', currency: 'EUR'},
    cardCount: 1,
    unpricedCount: 0,
    history: [
      {date: '2027-01-01', amount: '100.00'},
      {date: '2027-01-31', amount: '120.00'},
    ],
    sets: [set],
    topCards: [],
  },
  'GET /stats/missing-cards': buildPage([card]),
  'GET /trades': buildPage(trades),
  'GET /users/:id': buildPublicUser(),
  'GET /users/:id/listings': buildPage([listing]),
  'GET /users/:id/ratings': buildPage([buildRating()]),
  'GET /watched-printings': {items: []},
  'GET /watchlist': buildPage([buildWatchItem()]),
  'GET /watchlist/:id': {item: null},
  'GET /watchlist/:id/listings': buildPage([listing]),
  'POST /chats/:id/read': undefined,
  ...Object.fromEntries(
    trades.map(trade => [`GET /trades/${trade.id}`, trade]),
  ),
};

export function serveScreenContent(api: FakeApi) {
  serveCollection(api, {folders: [folder], cards: [ownedCard]});
  Object.entries(RESPONSES).forEach(([route, body]) =>
    api.respond(route, body),
  );
}

export const USERS = {
  signedOut: null,
  onboarding: buildUser({isOnboarded: false}),
  free: buildUser(),
  pro: buildSubscriber(),
};

interface ScreenCase {
  /** A text that the screen shows only with its content. */
  text: RegExp;
  params?: object;
  /** Defaults to `pro`. */
  user?: keyof typeof USERS;
}

/** By route name, for the routes of the tab navigator. */
export const TAB_CASES: Record<string, ScreenCase> = {
  Collection: {text: /Favoritas/},
  Explore: {text: /Charizard/},
  Trades: {text: /Diego/},
};

/** By route name, for the routes of the root stack except `Tabs`. */
export const STACK_CASES: Record<string, ScreenCase> = {
  Welcome: {text: /correo/i, user: 'signedOut'},
  SignInCode: {
    text: /ana@example.com/,
    params: {email: 'ana@example.com'},
    user: 'signedOut',
  },
  Onboarding: {text: /Crea tu perfil/, user: 'onboarding'},

  Folder: {text: /Charizard/, params: {folderKey: folder.id}},
  CatalogSearch: {text: /Pokémon/, params: {folderId: null}},
  AddCard: {text: /Charizard/, params: {card, folderId: null}},
  CardDetail: {text: /Charizard/, params: {ownedCardId: ownedCard.id}},
  EditCard: {text: /Charizard/, params: {ownedCardId: ownedCard.id}},

  Import: {text: /cartas\.csv/},
  ImportPreview: {text: /cartas\.csv/, params: {importId: IMPORT_ID}},
  ImportRows: {
    text: /Charisard/,
    params: {importId: IMPORT_ID, status: 'unresolved'},
  },

  PublishListing: {text: /Charizard/, params: {ownedCardId: ownedCard.id}},
  ListingDetail: {text: /Diego/, params: {listingId: listing.id}},
  MyListings: {text: /Charizard/},

  Propose: {text: /Charizard/, params: {listingId: listing.id}},
  Counteroffer: {text: /Charizard/, params: {tradeId: openTrade.id}},
  ProposeAgain: {text: /Charizard/, params: {tradeId: declinedTrade.id}},
  TradeRoom: {text: /^Hola/, params: {tradeId: openTrade.id}},
  TradeCompleted: {text: /Diego/, params: {tradeId: completedTrade.id}},
  Rate: {text: /Diego/, params: {tradeId: completedTrade.id}},
  Inbox: {text: /Diego/},

  Report: {text: /Diego/, params: {targetUserId: COUNTERPARTY_ID}},
  ReportHistory: {text: /Diego/},
  BlockedUsers: {text: /Lucía/},

  Profile: {text: /Charizard/, params: {userId: COUNTERPARTY_ID}},
  Settings: {text: /Marta/},
  EditProfile: {text: /Pokémon/},
  NotificationSettings: {text: /Mensajes/},
  About: {text: /ayuda@example.com/},
  DeleteAccount: {text: /Eliminar/},

  Watchlist: {text: /Charizard/},
  WatchItemListings: {text: /30,00/, params: {card}},
  Matches: {text: /Diego/},
  Stats: {text: /Base Set/},
  MissingCards: {text: /Charizard/, params: {set}},
  GoPro: {text: /7 días gratis/, params: {}, user: 'free'},
};
