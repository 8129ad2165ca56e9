import auth from './auth.json';
import card from './card.json';
import cardDetail from './cardDetail.json';
import catalog from './catalog.json';
import chat from './chat.json';
import collection from './collection.json';
import common from './common.json';
import errors from './errors.json';
import folders from './folders.json';
import importing from './importing.json';
import listings from './listings.json';
import map from './map.json';
import market from './market.json';
import notifications from './notifications.json';
import offer from './offer.json';
import photos from './photos.json';
import pro from './pro.json';
import profile from './profile.json';
import safety from './safety.json';
import settings from './settings.json';
import stats from './stats.json';
import trade from './trade.json';
import watchlist from './watchlist.json';
import zones from './zones.json';

export default {
  auth,
  card,
  cardDetail,
  catalog,
  chat,
  collection,
  common,
  errors,
  folders,
  importing,
  listings,
  map,
  market,
  notifications,
  offer,
  photos,
  pro,
  profile,
  safety,
  settings,
  stats,
  trade,
  watchlist,
  zones,
};
