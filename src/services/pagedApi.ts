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

const infiniteQueryOptions = {
  initialPageParam: null,
  getNextPageParam: (page: CursorPage<unknown>) => page.nextCursor,
};

function buildPageRequest(
  url: string,
  filters: object,
  cursor: Cursor,
): HttpRequest {
  return {url, params: {...filters, cursor: cursor ?? undefined}};
}

/** The cursor lists as infinite queries. Pass a hook's result to `usePagedList`. */
export const pagedApi = generatedApi.injectEndpoints({
  endpoints: build => ({
    catalogSearchPages: build.infiniteQuery<
      CatalogCardPage,
      Filters<SearchCatalogApiArg>,
      Cursor
    >({
      infiniteQueryOptions,
      query: ({queryArg, pageParam}) =>
        buildPageRequest('/catalog/search', queryArg, pageParam),
    }),
    cardPrintingPages: build.infiniteQuery<
      CatalogCardPage,
      Filters<ListCardPrintingsApiArg>,
      Cursor
    >({
      infiniteQueryOptions,
      query: ({queryArg: {id, ...filters}, pageParam}) =>
        buildPageRequest(
          `/catalog/cards/${encodeURIComponent(id)}/printings`,
          filters,
          pageParam,
        ),
    }),
    explorePages: build.infiniteQuery<
      ListingPage,
      Filters<ExploreListingsApiArg>,
      Cursor
    >({
      infiniteQueryOptions,
      query: ({queryArg, pageParam}) =>
        buildPageRequest('/explore', queryArg, pageParam),
      providesTags: ['Explore'],
    }),
    myListingPages: build.infiniteQuery<
      ListingPage,
      Filters<ListMyListingsApiArg>,
      Cursor
    >({
      infiniteQueryOptions,
      query: ({queryArg, pageParam}) =>
        buildPageRequest('/listings', queryArg, pageParam),
      providesTags: ['Listings'],
    }),
    userListingPages: build.infiniteQuery<
      ListingPage,
      Filters<ListUserListingsApiArg>,
      Cursor
    >({
      infiniteQueryOptions,
      query: ({queryArg: {id, ...filters}, pageParam}) =>
        buildPageRequest(
          `/users/${encodeURIComponent(id)}/listings`,
          filters,
          pageParam,
        ),
      providesTags: ['Listings'],
    }),
    userRatingPages: build.infiniteQuery<
      RatingPage,
      Filters<ListUserRatingsApiArg>,
      Cursor
    >({
      infiniteQueryOptions,
      query: ({queryArg: {id, ...filters}, pageParam}) =>
        buildPageRequest(
          `/users/${encodeURIComponent(id)}/ratings`,
          filters,
          pageParam,
        ),
      providesTags: ['Profiles'],
    }),
    tradePages: build.infiniteQuery<
      TradePage,
      Filters<ListTradesApiArg>,
      Cursor
    >({
      infiniteQueryOptions,
      query: ({queryArg, pageParam}) =>
        buildPageRequest('/trades', queryArg, pageParam),
      providesTags: ['Trades'],
    }),
    notificationPages: build.infiniteQuery<
      NotificationPage,
      Filters<ListNotificationsApiArg>,
      Cursor
    >({
      infiniteQueryOptions,
      query: ({queryArg, pageParam}) =>
        buildPageRequest('/notifications', queryArg, pageParam),
      providesTags: ['Notifications'],
    }),
    blockedUserPages: build.infiniteQuery<
      PublicUserPage,
      Filters<ListBlockedUsersApiArg>,
      Cursor
    >({
      infiniteQueryOptions,
      query: ({queryArg, pageParam}) =>
        buildPageRequest('/blocks', queryArg, pageParam),
      providesTags: ['Blocks'],
    }),
    reportPages: build.infiniteQuery<
      ReportPage,
      Filters<ListReportsApiArg>,
      Cursor
    >({
      infiniteQueryOptions,
      query: ({queryArg, pageParam}) =>
        buildPageRequest('/reports', queryArg, pageParam),
      providesTags: ['Reports'],
    }),
    watchItemPages: build.infiniteQuery<
      WatchItemPage,
      Filters<ListWatchItemsApiArg>,
      Cursor
    >({
      infiniteQueryOptions,
      query: ({queryArg, pageParam}) =>
        buildPageRequest('/watchlist', queryArg, pageParam),
      providesTags: ['Watchlist'],
    }),
    watchItemListingPages: build.infiniteQuery<
      ListingPage,
      Filters<ListWatchItemListingsApiArg>,
      Cursor
    >({
      infiniteQueryOptions,
      query: ({queryArg: {id, ...filters}, pageParam}) =>
        buildPageRequest(
          `/watchlist/${encodeURIComponent(id)}/listings`,
          filters,
          pageParam,
        ),
      providesTags: ['Explore'],
    }),
    missingCardPages: build.infiniteQuery<
      CatalogCardPage,
      Filters<ListMissingCardsApiArg>,
      Cursor
    >({
      infiniteQueryOptions,
      query: ({queryArg, pageParam}) =>
        buildPageRequest('/stats/missing-cards', queryArg, pageParam),
      providesTags: ['Stats'],
    }),
    importRowPages: build.infiniteQuery<
      ImportRowPage,
      Filters<ListImportRowsApiArg>,
      Cursor
    >({
      infiniteQueryOptions,
      query: ({queryArg: {id, ...filters}, pageParam}) =>
        buildPageRequest(
          `/imports/${encodeURIComponent(id)}/rows`,
          filters,
          pageParam,
        ),
      providesTags: ['Imports'],
    }),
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
