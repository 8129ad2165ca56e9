import type {NavigatorScreenParams} from '@react-navigation/native';
import type {NativeStackScreenProps} from '@react-navigation/native-stack';
import type {
  CatalogCard,
  ImportRowStatus,
  LimitName,
  Match,
  NewReport,
  SetCompletion,
} from '../services/generatedApi';

export type TabParamList = {
  Collection: undefined;
  Explore: undefined;
  Trades: undefined;
};

export type RootStackParamList = {
  Welcome: undefined;
  SignInCode: {email: string};
  Onboarding: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;

  /** `folderKey` is a folder id, `all` or `unfiled`. */
  Folder: {folderKey: string; isSearchFocused?: boolean};
  /** With `isForWatchlist`, a result is watched instead of added to `folderId`. */
  CatalogSearch: {folderId: string | null; isForWatchlist?: boolean};
  AddCard: {card: CatalogCard; folderId: string | null};
  CardDetail: {ownedCardId: string};
  EditCard: {ownedCardId: string};

  Import: undefined;
  ImportPreview: {importId: string};
  ImportRows: {importId: string; status: ImportRowStatus};

  /** Without `ownedCardId`, the user picks the card first. */
  PublishListing: {ownedCardId?: string};
  ListingDetail: {listingId: string};
  MyListings: undefined;

  /** With `match`, the offer starts with its listings on both sides. */
  Propose: {listingId: string; match?: Match};
  Counteroffer: {tradeId: string};
  /** Starts a new proposal from the terms of a closed trade. */
  ProposeAgain: {tradeId: string};
  TradeRoom: {tradeId: string};
  TradeCompleted: {tradeId: string};
  Rate: {tradeId: string};
  Inbox: undefined;

  Report: Omit<NewReport, 'id' | 'reason' | 'details'>;
  ReportHistory: undefined;
  BlockedUsers: undefined;

  Profile: {userId: string};
  Settings: undefined;
  EditProfile: undefined;
  NotificationSettings: undefined;
  About: undefined;
  DeleteAccount: undefined;

  Watchlist: undefined;
  WatchItemListings: {card: CatalogCard};
  Matches: undefined;
  Stats: undefined;
  MissingCards: {set: SetCompletion};
  GoPro: {limit?: LimitName};
};

export type RootScreenProps<Name extends keyof RootStackParamList> =
  NativeStackScreenProps<RootStackParamList, Name>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}
