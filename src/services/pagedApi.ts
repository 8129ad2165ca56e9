import {
  generatedApi,
  type CatalogCardPage,
  type ExploreListingsApiArg,
  type ImportRowPage,
  type ListBlockedUsersApiArg,
  type ListCardPrintingsApiArg,
  type ListImportRowsApiArg,
  type ListMissingCardsApiArg,
  type ListMyListingsApiArg,
  type ListNotificationsApiArg,
  type ListReportsApiArg,
  type ListTradesApiArg,
  type ListUserListingsApiArg,
  type ListUserRatingsApiArg,
  type ListWatchItemListingsApiArg,
  type ListWatchItemsApiArg,
  type ListingPage,
  type NotificationPage,
  type PublicUserPage,
  type RatingPage,
  type ReportPage,
  type SearchCatalogApiArg,
  type TradePage,
  type WatchItemPage,
} from './generatedApi';
import type {HttpRequest} from './httpClient';

export interface CursorPage<Item> {
  items: Item[];
  nextCursor: string | null;
}

type Cursor = string | null;
type Filters<Arg> = Omit<Arg, 'cursor'>;

interface PageQueryArg {
  queryArg: object & {id?: string};
  pageParam: Cursor;
}

/** `path` is the operation's path in openapi.yaml. The `id` argument fills its `{id}`. */
function definePages(path: string) {
  return {
    infiniteQueryOptions: {
      initialPageParam: null,
      getNextPageParam: (page: CursorPage<unknown>) => page.nextCursor,
    },
    query: ({
      queryArg: {id = '', ...filters},
      pageParam,
    }: PageQueryArg): HttpRequest => ({
      url: path.replace('{id}', encodeURIComponent(id)),
      params: {...filters, cursor: pageParam ?? undefined},
    }),
  };
}

/** The cursor lists as infinite queries. Pass a hook's result to `usePagedList`. */
export const pagedApi = generatedApi.injectEndpoints({
  endpoints: build => ({
    catalogSearchPages: build.infiniteQuery<
      CatalogCardPage,
      Filters<SearchCatalogApiArg>,
      Cursor
    >(definePages('/catalog/search')),
    cardPrintingPages: build.infiniteQuery<
      CatalogCardPage,
      Filters<ListCardPrintingsApiArg>,
      Cursor
    >(definePages('/catalog/cards/{id}/printings')),
    explorePages: build.infiniteQuery<
      ListingPage,
      Filters<ExploreListingsApiArg>,
      Cursor
    >({...definePages('/explore'), providesTags: ['Explore']}),
    myListingPages: build.infiniteQuery<
      ListingPage,
      Filters<ListMyListingsApiArg>,
      Cursor
    >({...definePages('/listings'), providesTags: ['Listings']}),
    userListingPages: build.infiniteQuery<
      ListingPage,
      Filters<ListUserListingsApiArg>,
      Cursor
    >({...definePages('/users/{id}/listings'), providesTags: ['Listings']}),
    userRatingPages: build.infiniteQuery<
      RatingPage,
      Filters<ListUserRatingsApiArg>,
      Cursor
    >({...definePages('/users/{id}/ratings'), providesTags: ['Profiles']}),
    tradePages: build.infiniteQuery<
      TradePage,
      Filters<ListTradesApiArg>,
      Cursor
    >({...definePages('/trades'), providesTags: ['Trades']}),
    notificationPages: build.infiniteQuery<
      NotificationPage,
      Filters<ListNotificationsApiArg>,
      Cursor
    >({...definePages('/notifications'), providesTags: ['Notifications']}),
    blockedUserPages: build.infiniteQuery<
      PublicUserPage,
      Filters<ListBlockedUsersApiArg>,
      Cursor
    >({...definePages('/blocks'), providesTags: ['Blocks']}),
    reportPages: build.infiniteQuery<
      ReportPage,
      Filters<ListReportsApiArg>,
      Cursor
    >({...definePages('/reports'), providesTags: ['Reports']}),
    watchItemPages: build.infiniteQuery<
      WatchItemPage,
      Filters<ListWatchItemsApiArg>,
      Cursor
    >({...definePages('/watchlist'), providesTags: ['Watchlist']}),
    watchItemListingPages: build.infiniteQuery<
      ListingPage,
      Filters<ListWatchItemListingsApiArg>,
      Cursor
    >({...definePages('/watchlist/{id}/listings'), providesTags: ['Explore']}),
    missingCardPages: build.infiniteQuery<
      CatalogCardPage,
      Filters<ListMissingCardsApiArg>,
      Cursor
    >({...definePages('/stats/missing-cards'), providesTags: ['Stats']}),
    importRowPages: build.infiniteQuery<
      ImportRowPage,
      Filters<ListImportRowsApiArg>,
      Cursor
    >({...definePages('/imports/{id}/rows'), providesTags: ['Imports']}),
  }),
});

export const {
  useCatalogSearchPagesInfiniteQuery,
  useCardPrintingPagesInfiniteQuery,
  useExplorePagesInfiniteQuery,
  useMyListingPagesInfiniteQuery,
  useUserListingPagesInfiniteQuery,
  useUserRatingPagesInfiniteQuery,
  useTradePagesInfiniteQuery,
  useNotificationPagesInfiniteQuery,
  useBlockedUserPagesInfiniteQuery,
  useReportPagesInfiniteQuery,
  useWatchItemPagesInfiniteQuery,
  useWatchItemListingPagesInfiniteQuery,
  useMissingCardPagesInfiniteQuery,
  useImportRowPagesInfiniteQuery,
} = pagedApi;
