import { baseApi as api } from "./baseApi";
export const addTagTypes = [
  "Me",
  "Explore",
  "Listings",
  "Stats",
  "Profiles",
  "Imports",
  "SafeZones",
  "Trades",
  "Notifications",
  "Watchlist",
  "Matches",
  "Blocks",
  "Reports",
] as const;
const injectedRtkApi = api
  .enhanceEndpoints({
    addTagTypes,
  })
  .injectEndpoints({
    endpoints: (build) => ({
      getHealth: build.query<GetHealthApiResponse, GetHealthApiArg>({
        query: () => ({ url: `/healthz` }),
        providesTags: [],
      }),
      getAbout: build.query<GetAboutApiResponse, GetAboutApiArg>({
        query: () => ({ url: `/about` }),
        providesTags: [],
      }),
      requestSignInCode: build.mutation<
        RequestSignInCodeApiResponse,
        RequestSignInCodeApiArg
      >({
        query: (queryArg) => ({
          url: `/auth/email/code`,
          method: "POST",
          body: queryArg.signInCodeRequest,
        }),
        invalidatesTags: [],
      }),
      verifySignInCode: build.mutation<
        VerifySignInCodeApiResponse,
        VerifySignInCodeApiArg
      >({
        query: (queryArg) => ({
          url: `/auth/email/verify`,
          method: "POST",
          body: queryArg.signInCodeVerification,
        }),
        invalidatesTags: [],
      }),
      createAppleNonce: build.mutation<
        CreateAppleNonceApiResponse,
        CreateAppleNonceApiArg
      >({
        query: () => ({ url: `/auth/apple/nonce`, method: "POST" }),
        invalidatesTags: [],
      }),
      signInWithApple: build.mutation<
        SignInWithAppleApiResponse,
        SignInWithAppleApiArg
      >({
        query: (queryArg) => ({
          url: `/auth/apple`,
          method: "POST",
          body: queryArg.appleCredential,
        }),
        invalidatesTags: [],
      }),
      signInWithGoogle: build.mutation<
        SignInWithGoogleApiResponse,
        SignInWithGoogleApiArg
      >({
        query: (queryArg) => ({
          url: `/auth/google`,
          method: "POST",
          body: queryArg.googleCredential,
        }),
        invalidatesTags: [],
      }),
      renewSession: build.mutation<RenewSessionApiResponse, RenewSessionApiArg>(
        {
          query: () => ({ url: `/auth/renew`, method: "POST" }),
          invalidatesTags: [],
        },
      ),
      signOut: build.mutation<SignOutApiResponse, SignOutApiArg>({
        query: () => ({ url: `/auth/sign-out`, method: "POST" }),
        invalidatesTags: [],
      }),
      getMe: build.query<GetMeApiResponse, GetMeApiArg>({
        query: () => ({ url: `/me` }),
        providesTags: ["Me"],
      }),
      updateMe: build.mutation<UpdateMeApiResponse, UpdateMeApiArg>({
        query: (queryArg) => ({
          url: `/me`,
          method: "PATCH",
          body: queryArg.userChanges,
        }),
        invalidatesTags: ["Me", "Explore", "Listings", "Stats"],
      }),
      deleteMe: build.mutation<DeleteMeApiResponse, DeleteMeApiArg>({
        query: () => ({ url: `/me`, method: "DELETE" }),
        invalidatesTags: [],
      }),
      exportAccountData: build.query<
        ExportAccountDataApiResponse,
        ExportAccountDataApiArg
      >({
        query: () => ({ url: `/me/export` }),
        providesTags: [],
      }),
      completeOnboarding: build.mutation<
        CompleteOnboardingApiResponse,
        CompleteOnboardingApiArg
      >({
        query: (queryArg) => ({
          url: `/me/onboarding`,
          method: "POST",
          body: queryArg.onboardingRequest,
        }),
        invalidatesTags: ["Me"],
      }),
      saveRegion: build.mutation<SaveRegionApiResponse, SaveRegionApiArg>({
        query: (queryArg) => ({
          url: `/me/regions/${encodeURIComponent(String(queryArg.id))}`,
          method: "PUT",
          body: queryArg.regionInput,
        }),
        invalidatesTags: ["Me", "Explore", "Listings"],
      }),
      deleteRegion: build.mutation<DeleteRegionApiResponse, DeleteRegionApiArg>(
        {
          query: (queryArg) => ({
            url: `/me/regions/${encodeURIComponent(String(queryArg.id))}`,
            method: "DELETE",
          }),
          invalidatesTags: ["Me", "Explore"],
        },
      ),
      setAvatar: build.mutation<SetAvatarApiResponse, SetAvatarApiArg>({
        query: (queryArg) => ({
          url: `/me/avatar`,
          method: "PUT",
          body: queryArg.photo,
        }),
        invalidatesTags: ["Me", "Profiles", "Listings"],
      }),
      deleteAvatar: build.mutation<DeleteAvatarApiResponse, DeleteAvatarApiArg>(
        {
          query: () => ({ url: `/me/avatar`, method: "DELETE" }),
          invalidatesTags: ["Me", "Profiles", "Listings"],
        },
      ),
      savePushToken: build.mutation<
        SavePushTokenApiResponse,
        SavePushTokenApiArg
      >({
        query: (queryArg) => ({
          url: `/me/push-token`,
          method: "PUT",
          body: queryArg.pushRegistration,
        }),
        invalidatesTags: [],
      }),
      getUser: build.query<GetUserApiResponse, GetUserApiArg>({
        query: (queryArg) => ({
          url: `/users/${encodeURIComponent(String(queryArg.id))}`,
        }),
        providesTags: ["Profiles"],
      }),
      listUserRatings: build.query<
        ListUserRatingsApiResponse,
        ListUserRatingsApiArg
      >({
        query: (queryArg) => ({
          url: `/users/${encodeURIComponent(String(queryArg.id))}/ratings`,
          params: {
            cursor: queryArg.cursor,
          },
        }),
        providesTags: ["Profiles"],
      }),
      listUserListings: build.query<
        ListUserListingsApiResponse,
        ListUserListingsApiArg
      >({
        query: (queryArg) => ({
          url: `/users/${encodeURIComponent(String(queryArg.id))}/listings`,
          params: {
            cursor: queryArg.cursor,
            q: queryArg.q,
          },
        }),
        providesTags: ["Listings"],
      }),
      searchCatalog: build.query<SearchCatalogApiResponse, SearchCatalogApiArg>(
        {
          query: (queryArg) => ({
            url: `/catalog/search`,
            params: {
              game: queryArg.game,
              q: queryArg.q,
              set: queryArg["set"],
              cursor: queryArg.cursor,
            },
          }),
          providesTags: [],
        },
      ),
      listCatalogSets: build.query<
        ListCatalogSetsApiResponse,
        ListCatalogSetsApiArg
      >({
        query: (queryArg) => ({
          url: `/catalog/sets`,
          params: {
            game: queryArg.game,
          },
        }),
        providesTags: [],
      }),
      listCardPrintings: build.query<
        ListCardPrintingsApiResponse,
        ListCardPrintingsApiArg
      >({
        query: (queryArg) => ({
          url: `/catalog/cards/${encodeURIComponent(String(queryArg.id))}/printings`,
          params: {
            cursor: queryArg.cursor,
          },
        }),
        providesTags: [],
      }),
      listPrices: build.query<ListPricesApiResponse, ListPricesApiArg>({
        query: (queryArg) => ({
          url: `/prices`,
          params: {
            ids: queryArg.ids,
          },
        }),
        providesTags: [],
      }),
      getCollection: build.query<GetCollectionApiResponse, GetCollectionApiArg>(
        {
          query: (queryArg) => ({
            url: `/collection`,
            params: {
              sinceVersion: queryArg.sinceVersion,
            },
          }),
          providesTags: [],
        },
      ),
      getCollectionPrices: build.query<
        GetCollectionPricesApiResponse,
        GetCollectionPricesApiArg
      >({
        query: () => ({ url: `/collection/prices` }),
        providesTags: [],
      }),
      applyCollectionEdits: build.mutation<
        ApplyCollectionEditsApiResponse,
        ApplyCollectionEditsApiArg
      >({
        query: (queryArg) => ({
          url: `/collection/edits`,
          method: "POST",
          body: queryArg.collectionEditBatch,
        }),
        invalidatesTags: [],
      }),
      createImport: build.mutation<CreateImportApiResponse, CreateImportApiArg>(
        {
          query: (queryArg) => ({
            url: `/imports`,
            method: "POST",
            body: queryArg.body,
          }),
          invalidatesTags: ["Imports"],
        },
      ),
      listImports: build.query<ListImportsApiResponse, ListImportsApiArg>({
        query: () => ({ url: `/imports` }),
        providesTags: ["Imports"],
      }),
      getImport: build.query<GetImportApiResponse, GetImportApiArg>({
        query: (queryArg) => ({
          url: `/imports/${encodeURIComponent(String(queryArg.id))}`,
        }),
        providesTags: ["Imports"],
      }),
      listImportRows: build.query<
        ListImportRowsApiResponse,
        ListImportRowsApiArg
      >({
        query: (queryArg) => ({
          url: `/imports/${encodeURIComponent(String(queryArg.id))}/rows`,
          params: {
            status: queryArg.status,
            cursor: queryArg.cursor,
          },
        }),
        providesTags: ["Imports"],
      }),
      correctImportRow: build.mutation<
        CorrectImportRowApiResponse,
        CorrectImportRowApiArg
      >({
        query: (queryArg) => ({
          url: `/imports/${encodeURIComponent(String(queryArg.id))}/corrections`,
          method: "POST",
          body: queryArg.importRowCorrection,
        }),
        invalidatesTags: ["Imports"],
      }),
      commitImport: build.mutation<CommitImportApiResponse, CommitImportApiArg>(
        {
          query: (queryArg) => ({
            url: `/imports/${encodeURIComponent(String(queryArg.id))}/commit`,
            method: "POST",
            body: queryArg.importDefaults,
          }),
          invalidatesTags: ["Imports", "Me", "Stats"],
        },
      ),
      undoImport: build.mutation<UndoImportApiResponse, UndoImportApiArg>({
        query: (queryArg) => ({
          url: `/imports/${encodeURIComponent(String(queryArg.id))}/undo`,
          method: "POST",
        }),
        invalidatesTags: ["Imports", "Me", "Stats", "Listings"],
      }),
      listMyListings: build.query<
        ListMyListingsApiResponse,
        ListMyListingsApiArg
      >({
        query: (queryArg) => ({
          url: `/listings`,
          params: {
            ownedCardId: queryArg.ownedCardId,
            cursor: queryArg.cursor,
          },
        }),
        providesTags: ["Listings"],
      }),
      createListing: build.mutation<
        CreateListingApiResponse,
        CreateListingApiArg
      >({
        query: (queryArg) => ({
          url: `/listings`,
          method: "POST",
          body: queryArg.newListing,
        }),
        invalidatesTags: ["Listings", "Me"],
      }),
      getListing: build.query<GetListingApiResponse, GetListingApiArg>({
        query: (queryArg) => ({
          url: `/listings/${encodeURIComponent(String(queryArg.id))}`,
        }),
        providesTags: ["Listings"],
      }),
      updateListing: build.mutation<
        UpdateListingApiResponse,
        UpdateListingApiArg
      >({
        query: (queryArg) => ({
          url: `/listings/${encodeURIComponent(String(queryArg.id))}`,
          method: "PUT",
          body: queryArg.listingTerms,
        }),
        invalidatesTags: ["Listings"],
      }),
      closeListing: build.mutation<CloseListingApiResponse, CloseListingApiArg>(
        {
          query: (queryArg) => ({
            url: `/listings/${encodeURIComponent(String(queryArg.id))}/close`,
            method: "POST",
          }),
          invalidatesTags: ["Listings", "Me"],
        },
      ),
      setListingBoost: build.mutation<
        SetListingBoostApiResponse,
        SetListingBoostApiArg
      >({
        query: (queryArg) => ({
          url: `/listings/${encodeURIComponent(String(queryArg.id))}/boost`,
          method: "PUT",
          body: queryArg.boostRequest,
        }),
        invalidatesTags: ["Listings"],
      }),
      exploreListings: build.query<
        ExploreListingsApiResponse,
        ExploreListingsApiArg
      >({
        query: (queryArg) => ({
          url: `/explore`,
          params: {
            game: queryArg.game,
            q: queryArg.q,
            condition: queryArg.condition,
            finish: queryArg.finish,
            set: queryArg["set"],
            regionId: queryArg.regionId,
            lat: queryArg.lat,
            lng: queryArg.lng,
            cursor: queryArg.cursor,
          },
        }),
        providesTags: ["Explore"],
      }),
      getExploreMap: build.query<GetExploreMapApiResponse, GetExploreMapApiArg>(
        {
          query: (queryArg) => ({
            url: `/explore/map`,
            params: {
              game: queryArg.game,
              q: queryArg.q,
              condition: queryArg.condition,
              finish: queryArg.finish,
              set: queryArg["set"],
              regionId: queryArg.regionId,
              south: queryArg.south,
              north: queryArg.north,
              west: queryArg.west,
              east: queryArg.east,
            },
          }),
          providesTags: ["Explore"],
        },
      ),
      listSafeZones: build.query<ListSafeZonesApiResponse, ListSafeZonesApiArg>(
        {
          query: (queryArg) => ({
            url: `/safe-zones`,
            params: {
              lat: queryArg.lat,
              lng: queryArg.lng,
              counterpartyId: queryArg.counterpartyId,
            },
          }),
          providesTags: ["SafeZones"],
        },
      ),
      suggestSafeZone: build.mutation<
        SuggestSafeZoneApiResponse,
        SuggestSafeZoneApiArg
      >({
        query: (queryArg) => ({
          url: `/safe-zones`,
          method: "POST",
          body: queryArg.safeZoneSuggestion,
        }),
        invalidatesTags: [],
      }),
      listTrades: build.query<ListTradesApiResponse, ListTradesApiArg>({
        query: (queryArg) => ({
          url: `/trades`,
          params: {
            scope: queryArg.scope,
            cursor: queryArg.cursor,
          },
        }),
        providesTags: ["Trades"],
      }),
      proposeTrade: build.mutation<ProposeTradeApiResponse, ProposeTradeApiArg>(
        {
          query: (queryArg) => ({
            url: `/trades`,
            method: "POST",
            body: queryArg.newTrade,
          }),
          invalidatesTags: ["Trades", "Me"],
        },
      ),
      getTrade: build.query<GetTradeApiResponse, GetTradeApiArg>({
        query: (queryArg) => ({
          url: `/trades/${encodeURIComponent(String(queryArg.id))}`,
        }),
        providesTags: ["Trades"],
      }),
      counterTrade: build.mutation<CounterTradeApiResponse, CounterTradeApiArg>(
        {
          query: (queryArg) => ({
            url: `/trades/${encodeURIComponent(String(queryArg.id))}/counter`,
            method: "POST",
            body: queryArg.counteroffer,
          }),
          invalidatesTags: ["Trades", "Me"],
        },
      ),
      acceptTrade: build.mutation<AcceptTradeApiResponse, AcceptTradeApiArg>({
        query: (queryArg) => ({
          url: `/trades/${encodeURIComponent(String(queryArg.id))}/accept`,
          method: "POST",
          body: queryArg.acceptance,
        }),
        invalidatesTags: ["Trades", "Me", "Listings", "Explore"],
      }),
      declineTrade: build.mutation<DeclineTradeApiResponse, DeclineTradeApiArg>(
        {
          query: (queryArg) => ({
            url: `/trades/${encodeURIComponent(String(queryArg.id))}/decline`,
            method: "POST",
          }),
          invalidatesTags: ["Trades", "Me"],
        },
      ),
      cancelTrade: build.mutation<CancelTradeApiResponse, CancelTradeApiArg>({
        query: (queryArg) => ({
          url: `/trades/${encodeURIComponent(String(queryArg.id))}/cancel`,
          method: "POST",
        }),
        invalidatesTags: ["Trades", "Me", "Listings", "Explore"],
      }),
      checkInTrade: build.mutation<CheckInTradeApiResponse, CheckInTradeApiArg>(
        {
          query: (queryArg) => ({
            url: `/trades/${encodeURIComponent(String(queryArg.id))}/check-in`,
            method: "POST",
            body: queryArg.checkInRequest,
          }),
          invalidatesTags: ["Trades", "Me", "Listings", "Explore", "Profiles"],
        },
      ),
      rateTrade: build.mutation<RateTradeApiResponse, RateTradeApiArg>({
        query: (queryArg) => ({
          url: `/trades/${encodeURIComponent(String(queryArg.id))}/rating`,
          method: "POST",
          body: queryArg.newRating,
        }),
        invalidatesTags: ["Trades", "Profiles"],
      }),
      getUnreadMessageCount: build.query<
        GetUnreadMessageCountApiResponse,
        GetUnreadMessageCountApiArg
      >({
        query: () => ({ url: `/unread-messages` }),
        providesTags: ["Trades"],
      }),
      listMessages: build.query<ListMessagesApiResponse, ListMessagesApiArg>({
        query: (queryArg) => ({
          url: `/chats/${encodeURIComponent(String(queryArg.id))}`,
          params: {
            after: queryArg.after,
            before: queryArg.before,
          },
        }),
        providesTags: [],
      }),
      markChatRead: build.mutation<MarkChatReadApiResponse, MarkChatReadApiArg>(
        {
          query: (queryArg) => ({
            url: `/chats/${encodeURIComponent(String(queryArg.id))}/read`,
            method: "POST",
            body: queryArg.readMarker,
          }),
          invalidatesTags: ["Trades", "Notifications"],
        },
      ),
      submitPurchase: build.mutation<
        SubmitPurchaseApiResponse,
        SubmitPurchaseApiArg
      >({
        query: (queryArg) => ({
          url: `/billing/purchases`,
          method: "POST",
          body: queryArg.purchaseReceipt,
        }),
        invalidatesTags: [
          "Me",
          "Explore",
          "Listings",
          "Profiles",
          "Watchlist",
          "Matches",
          "Stats",
        ],
      }),
      listWatchItems: build.query<
        ListWatchItemsApiResponse,
        ListWatchItemsApiArg
      >({
        query: (queryArg) => ({
          url: `/watchlist`,
          params: {
            cursor: queryArg.cursor,
          },
        }),
        providesTags: ["Watchlist"],
      }),
      getWatchStatus: build.query<
        GetWatchStatusApiResponse,
        GetWatchStatusApiArg
      >({
        query: (queryArg) => ({
          url: `/watchlist/${encodeURIComponent(String(queryArg.id))}`,
        }),
        providesTags: ["Watchlist"],
      }),
      saveWatchItem: build.mutation<
        SaveWatchItemApiResponse,
        SaveWatchItemApiArg
      >({
        query: (queryArg) => ({
          url: `/watchlist/${encodeURIComponent(String(queryArg.id))}`,
          method: "PUT",
          body: queryArg.watchOptions,
        }),
        invalidatesTags: ["Watchlist", "Matches"],
      }),
      deleteWatchItem: build.mutation<
        DeleteWatchItemApiResponse,
        DeleteWatchItemApiArg
      >({
        query: (queryArg) => ({
          url: `/watchlist/${encodeURIComponent(String(queryArg.id))}`,
          method: "DELETE",
        }),
        invalidatesTags: ["Watchlist", "Matches"],
      }),
      listWatchItemListings: build.query<
        ListWatchItemListingsApiResponse,
        ListWatchItemListingsApiArg
      >({
        query: (queryArg) => ({
          url: `/watchlist/${encodeURIComponent(String(queryArg.id))}/listings`,
          params: {
            cursor: queryArg.cursor,
          },
        }),
        providesTags: ["Explore"],
      }),
      listWatchedPrintings: build.query<
        ListWatchedPrintingsApiResponse,
        ListWatchedPrintingsApiArg
      >({
        query: (queryArg) => ({
          url: `/watched-printings`,
          params: {
            ids: queryArg.ids,
          },
        }),
        providesTags: ["Watchlist"],
      }),
      listMatches: build.query<ListMatchesApiResponse, ListMatchesApiArg>({
        query: () => ({ url: `/matches` }),
        providesTags: ["Matches", "Explore"],
      }),
      getStats: build.query<GetStatsApiResponse, GetStatsApiArg>({
        query: () => ({ url: `/stats` }),
        providesTags: ["Stats"],
      }),
      listMissingCards: build.query<
        ListMissingCardsApiResponse,
        ListMissingCardsApiArg
      >({
        query: (queryArg) => ({
          url: `/stats/missing-cards`,
          params: {
            game: queryArg.game,
            set: queryArg["set"],
            cursor: queryArg.cursor,
          },
        }),
        providesTags: ["Stats"],
      }),
      uploadPhoto: build.mutation<UploadPhotoApiResponse, UploadPhotoApiArg>({
        query: (queryArg) => ({
          url: `/photos`,
          method: "POST",
          body: queryArg.body,
          params: {
            purpose: queryArg.purpose,
          },
        }),
        invalidatesTags: [],
      }),
      getPhoto: build.query<GetPhotoApiResponse, GetPhotoApiArg>({
        query: (queryArg) => ({
          url: `/photos/${encodeURIComponent(String(queryArg.id))}`,
        }),
        providesTags: [],
      }),
      listNotifications: build.query<
        ListNotificationsApiResponse,
        ListNotificationsApiArg
      >({
        query: (queryArg) => ({
          url: `/notifications`,
          params: {
            cursor: queryArg.cursor,
          },
        }),
        providesTags: ["Notifications"],
      }),
      getUnreadNotificationCount: build.query<
        GetUnreadNotificationCountApiResponse,
        GetUnreadNotificationCountApiArg
      >({
        query: () => ({ url: `/notifications/unread-count` }),
        providesTags: ["Notifications"],
      }),
      markNotificationsRead: build.mutation<
        MarkNotificationsReadApiResponse,
        MarkNotificationsReadApiArg
      >({
        query: (queryArg) => ({
          url: `/notifications/read`,
          method: "POST",
          body: queryArg.notificationReadMarker,
        }),
        invalidatesTags: ["Notifications"],
      }),
      listBlockedUsers: build.query<
        ListBlockedUsersApiResponse,
        ListBlockedUsersApiArg
      >({
        query: (queryArg) => ({
          url: `/blocks`,
          params: {
            cursor: queryArg.cursor,
          },
        }),
        providesTags: ["Blocks"],
      }),
      blockUser: build.mutation<BlockUserApiResponse, BlockUserApiArg>({
        query: (queryArg) => ({
          url: `/blocks/${encodeURIComponent(String(queryArg.id))}`,
          method: "PUT",
        }),
        invalidatesTags: [
          "Blocks",
          "Explore",
          "Listings",
          "Trades",
          "Me",
          "Profiles",
          "Notifications",
        ],
      }),
      unblockUser: build.mutation<UnblockUserApiResponse, UnblockUserApiArg>({
        query: (queryArg) => ({
          url: `/blocks/${encodeURIComponent(String(queryArg.id))}`,
          method: "DELETE",
        }),
        invalidatesTags: ["Blocks", "Explore", "Listings", "Profiles"],
      }),
      listReports: build.query<ListReportsApiResponse, ListReportsApiArg>({
        query: (queryArg) => ({
          url: `/reports`,
          params: {
            cursor: queryArg.cursor,
          },
        }),
        providesTags: ["Reports"],
      }),
      createReport: build.mutation<CreateReportApiResponse, CreateReportApiArg>(
        {
          query: (queryArg) => ({
            url: `/reports`,
            method: "POST",
            body: queryArg.newReport,
          }),
          invalidatesTags: ["Reports"],
        },
      ),
      openSocket: build.query<OpenSocketApiResponse, OpenSocketApiArg>({
        query: () => ({ url: `/socket.io/` }),
        providesTags: [],
      }),
    }),
    overrideExisting: false,
  });
export { injectedRtkApi as generatedApi };
export type GetHealthApiResponse = unknown;
export type GetHealthApiArg = void;
export type GetAboutApiResponse =
  /** status 200 The operator's public details. */ About;
export type GetAboutApiArg = void;
export type RequestSignInCodeApiResponse = unknown;
export type RequestSignInCodeApiArg = {
  signInCodeRequest: SignInCodeRequest;
};
export type VerifySignInCodeApiResponse =
  /** status 200 A new session. */ SessionToken;
export type VerifySignInCodeApiArg = {
  signInCodeVerification: SignInCodeVerification;
};
export type CreateAppleNonceApiResponse =
  /** status 200 A single-use nonce, valid for 10 minutes. */ Nonce;
export type CreateAppleNonceApiArg = void;
export type SignInWithAppleApiResponse =
  /** status 200 A new session. */ SessionToken;
export type SignInWithAppleApiArg = {
  appleCredential: AppleCredential;
};
export type SignInWithGoogleApiResponse =
  /** status 200 A new session. */ SessionToken;
export type SignInWithGoogleApiArg = {
  googleCredential: GoogleCredential;
};
export type RenewSessionApiResponse =
  /** status 200 A token for the same session, valid for another 30 days. */ SessionToken;
export type RenewSessionApiArg = void;
export type SignOutApiResponse = unknown;
export type SignOutApiArg = void;
export type GetMeApiResponse = /** status 200 The signed-in user. */ User;
export type GetMeApiArg = void;
export type UpdateMeApiResponse = /** status 200 The updated user. */ User;
export type UpdateMeApiArg = {
  userChanges: UserChanges;
};
export type DeleteMeApiResponse = unknown;
export type DeleteMeApiArg = void;
export type ExportAccountDataApiResponse =
  /** status 200 Everything that the server stores about the user, described in docs/export.md. */ {
    [key: string]: any;
  };
export type ExportAccountDataApiArg = void;
export type CompleteOnboardingApiResponse =
  /** status 200 The user. Repeating the request returns the first result. */ User;
export type CompleteOnboardingApiArg = {
  onboardingRequest: OnboardingRequest;
};
export type SaveRegionApiResponse = /** status 200 The updated user. */ User;
export type SaveRegionApiArg = {
  id: string;
  regionInput: RegionInput;
};
export type DeleteRegionApiResponse = /** status 200 The updated user. */ User;
export type DeleteRegionApiArg = {
  id: string;
};
export type SetAvatarApiResponse = /** status 200 The updated user. */ User;
export type SetAvatarApiArg = {
  photo: Photo;
};
export type DeleteAvatarApiResponse = /** status 200 The updated user. */ User;
export type DeleteAvatarApiArg = void;
export type SavePushTokenApiResponse = unknown;
export type SavePushTokenApiArg = {
  pushRegistration: PushRegistration;
};
export type GetUserApiResponse = /** status 200 A public profile. */ PublicUser;
export type GetUserApiArg = {
  id: string;
};
export type ListUserRatingsApiResponse =
  /** status 200 Received ratings, newest first. */ RatingPage;
export type ListUserRatingsApiArg = {
  id: string;
  cursor?: string;
};
export type ListUserListingsApiResponse =
  /** status 200 The user's active listings, newest first. */ ListingPage;
export type ListUserListingsApiArg = {
  id: string;
  cursor?: string;
  q?: string;
};
export type SearchCatalogApiResponse =
  /** status 200 Printings, best match first. */ CatalogCardPage;
export type SearchCatalogApiArg = {
  game: GameId;
  q: string;
  set?: string;
  cursor?: string;
};
export type ListCatalogSetsApiResponse =
  /** status 200 Every set of the game, by name. */ CatalogSetPage;
export type ListCatalogSetsApiArg = {
  game: GameId;
};
export type ListCardPrintingsApiResponse =
  /** status 200 Every printing of the same card, this one included. */ CatalogCardPage;
export type ListCardPrintingsApiArg = {
  id: CatalogCardId;
  cursor?: string;
};
export type ListPricesApiResponse =
  /** status 200 The known prices of those cards. */ ReferencePricePage;
export type ListPricesApiArg = {
  /** Up to 200 catalog card ids, comma-separated. */
  ids: string;
};
export type GetCollectionApiResponse =
  /** status 200 The rows changed after `sinceVersion`, or all rows. Repeat with `version` while `hasMore`. */ CollectionDelta;
export type GetCollectionApiArg = {
  sinceVersion?: CollectionVersion;
};
export type GetCollectionPricesApiResponse =
  /** status 200 The prices of the user's cards, and the exchange rates. */ CollectionPrices;
export type GetCollectionPricesApiArg = void;
export type ApplyCollectionEditsApiResponse =
  /** status 200 One result for each edit, in order. */ CollectionEditResults;
export type ApplyCollectionEditsApiArg = {
  collectionEditBatch: CollectionEditBatch;
};
export type CreateImportApiResponse = /** status 200 The preview. */ Import;
export type CreateImportApiArg = {
  body: {
    file?: Blob;
    /** Instead of `file`. */
    text?: string;
    /** For rows that name no game. */
    game?: GameId;
  };
};
export type ListImportsApiResponse =
  /** status 200 The latest committed and undone imports, newest first. */ ImportPage;
export type ListImportsApiArg = void;
export type GetImportApiResponse = /** status 200 The import. */ Import;
export type GetImportApiArg = {
  id: string;
};
export type ListImportRowsApiResponse =
  /** status 200 The rows with that status, in the file's order. */ ImportRowPage;
export type ListImportRowsApiArg = {
  id: string;
  status: ImportRowStatus;
  cursor?: string;
};
export type CorrectImportRowApiResponse =
  /** status 200 The preview with new totals. */ Import;
export type CorrectImportRowApiArg = {
  id: string;
  importRowCorrection: ImportRowCorrection;
};
export type CommitImportApiResponse = /** status 200 The import. */ Import;
export type CommitImportApiArg = {
  id: string;
  importDefaults: ImportDefaults;
};
export type UndoImportApiResponse = /** status 200 The import. */ Import;
export type UndoImportApiArg = {
  id: string;
};
export type ListMyListingsApiResponse =
  /** status 200 The user's active and reserved listings, newest first. */ ListingPage;
export type ListMyListingsApiArg = {
  ownedCardId?: string;
  cursor?: string;
};
export type CreateListingApiResponse = /** status 200 The listing. */ Listing;
export type CreateListingApiArg = {
  newListing: NewListing;
};
export type GetListingApiResponse = /** status 200 The listing. */ Listing;
export type GetListingApiArg = {
  id: string;
};
export type UpdateListingApiResponse = /** status 200 The listing. */ Listing;
export type UpdateListingApiArg = {
  id: string;
  listingTerms: ListingTerms;
};
export type CloseListingApiResponse = /** status 200 The listing. */ Listing;
export type CloseListingApiArg = {
  id: string;
};
export type SetListingBoostApiResponse = /** status 200 The listing. */ Listing;
export type SetListingBoostApiArg = {
  id: string;
  boostRequest: BoostRequest;
};
export type ExploreListingsApiResponse =
  /** status 200 Other users' active listings in range, boosted first, then newest. */ ListingPage;
export type ExploreListingsApiArg = {
  game?: GameId;
  q?: string;
  condition?: Condition;
  finish?: Finish;
  set?: string;
  regionId?: string;
  /** With `lng`, keeps only the listings at that position of `/explore/map`. */
  lat?: Latitude;
  lng?: Longitude;
  cursor?: string;
};
export type GetExploreMapApiResponse =
  /** status 200 The number of listings at each rounded position in the viewport. */ MapPinPage;
export type GetExploreMapApiArg = {
  game?: GameId;
  q?: string;
  condition?: Condition;
  finish?: Finish;
  set?: string;
  regionId?: string;
  south: Latitude;
  north: Latitude;
  west: Longitude;
  east: Longitude;
};
export type ListSafeZonesApiResponse =
  /** status 200 Up to 50 approved zones within 100 km, nearest first. */ NearbySafeZonePage;
export type ListSafeZonesApiArg = {
  lat: Latitude;
  lng: Longitude;
  counterpartyId?: string;
};
export type SuggestSafeZoneApiResponse = unknown;
export type SuggestSafeZoneApiArg = {
  safeZoneSuggestion: SafeZoneSuggestion;
};
export type ListTradesApiResponse =
  /** status 200 The user's trades, most recently changed first. */ TradePage;
export type ListTradesApiArg = {
  scope?: TradeScope;
  cursor?: string;
};
export type ProposeTradeApiResponse = /** status 200 The trade. */ Trade;
export type ProposeTradeApiArg = {
  newTrade: NewTrade;
};
export type GetTradeApiResponse = /** status 200 The trade. */ Trade;
export type GetTradeApiArg = {
  id: string;
};
export type CounterTradeApiResponse = /** status 200 The trade. */ Trade;
export type CounterTradeApiArg = {
  id: string;
  counteroffer: Counteroffer;
};
export type AcceptTradeApiResponse = /** status 200 The trade. */ Trade;
export type AcceptTradeApiArg = {
  id: string;
  acceptance: Acceptance;
};
export type DeclineTradeApiResponse = /** status 200 The trade. */ Trade;
export type DeclineTradeApiArg = {
  id: string;
};
export type CancelTradeApiResponse = /** status 200 The trade. */ Trade;
export type CancelTradeApiArg = {
  id: string;
};
export type CheckInTradeApiResponse = /** status 200 The trade. */ Trade;
export type CheckInTradeApiArg = {
  id: string;
  checkInRequest: CheckInRequest;
};
export type RateTradeApiResponse = /** status 200 The rating. */ Rating;
export type RateTradeApiArg = {
  id: string;
  newRating: NewRating;
};
export type GetUnreadMessageCountApiResponse =
  /** status 200 The sum of `unreadCount` over all of the user's trades. */ UnreadCount;
export type GetUnreadMessageCountApiArg = void;
export type ListMessagesApiResponse =
  /** status 200 Messages in ascending sequence order. */ MessagePage;
export type ListMessagesApiArg = {
  id: string;
  after?: number;
  before?: number;
};
export type MarkChatReadApiResponse = unknown;
export type MarkChatReadApiArg = {
  id: string;
  readMarker: ReadMarker;
};
export type SubmitPurchaseApiResponse =
  /** status 200 The updated user. */ User;
export type SubmitPurchaseApiArg = {
  purchaseReceipt: PurchaseReceipt;
};
export type ListWatchItemsApiResponse =
  /** status 200 Watched cards, latest first. */ WatchItemPage;
export type ListWatchItemsApiArg = {
  cursor?: string;
};
export type GetWatchStatusApiResponse =
  /** status 200 The watch item that matches this printing, if any. */ WatchStatus;
export type GetWatchStatusApiArg = {
  id: CatalogCardId;
};
export type SaveWatchItemApiResponse =
  /** status 200 The watch item. */ WatchItem;
export type SaveWatchItemApiArg = {
  id: CatalogCardId;
  watchOptions: WatchOptions;
};
export type DeleteWatchItemApiResponse = unknown;
export type DeleteWatchItemApiArg = {
  id: CatalogCardId;
};
export type ListWatchItemListingsApiResponse =
  /** status 200 The matching listings in the user's regions. */ ListingPage;
export type ListWatchItemListingsApiArg = {
  id: CatalogCardId;
  cursor?: string;
};
export type ListWatchedPrintingsApiResponse =
  /** status 200 Those of the printings that a watch item matches. */ WatchedPrintingPage;
export type ListWatchedPrintingsApiArg = {
  /** Up to 200 catalog card ids, comma-separated. */
  ids: string;
};
export type ListMatchesApiResponse =
  /** status 200 Up to 30 nearby collectors, best match first. */ MatchPage;
export type ListMatchesApiArg = void;
export type GetStatsApiResponse =
  /** status 200 The collection's statistics, in the user's currency. */ CollectionStats;
export type GetStatsApiArg = void;
export type ListMissingCardsApiResponse =
  /** status 200 One printing for each number of the set that the user lacks, by number. */ CatalogCardPage;
export type ListMissingCardsApiArg = {
  game: GameId;
  set: string;
  cursor?: string;
};
export type UploadPhotoApiResponse = /** status 200 The stored photo. */ Photo;
export type UploadPhotoApiArg = {
  purpose: PhotoPurpose;
  body: {
    file: Blob;
  };
};
export type GetPhotoApiResponse =
  /** status 200 The image, without metadata. */ Blob;
export type GetPhotoApiArg = {
  id: string;
};
export type ListNotificationsApiResponse =
  /** status 200 The inbox, newest first. */ NotificationPage;
export type ListNotificationsApiArg = {
  cursor?: string;
};
export type GetUnreadNotificationCountApiResponse =
  /** status 200 The number on the badge. */ UnreadCount;
export type GetUnreadNotificationCountApiArg = void;
export type MarkNotificationsReadApiResponse = unknown;
export type MarkNotificationsReadApiArg = {
  notificationReadMarker: NotificationReadMarker;
};
export type ListBlockedUsersApiResponse =
  /** status 200 The users whom this user blocked, latest first. */ PublicUserPage;
export type ListBlockedUsersApiArg = {
  cursor?: string;
};
export type BlockUserApiResponse = unknown;
export type BlockUserApiArg = {
  id: string;
};
export type UnblockUserApiResponse = unknown;
export type UnblockUserApiArg = {
  id: string;
};
export type ListReportsApiResponse =
  /** status 200 The reports that this user filed, newest first. */ ReportPage;
export type ListReportsApiArg = {
  cursor?: string;
};
export type CreateReportApiResponse = /** status 200 The report. */ Report;
export type CreateReportApiArg = {
  newReport: NewReport;
};
export type OpenSocketApiResponse =
  /** status 200 The payload of each event, by event name. */ SocketEvents;
export type OpenSocketApiArg = void;
export type ErrorCode =
  | "invalid_input"
  | "unauthorized"
  | "not_found"
  | "too_large"
  | "rate_limited"
  | "internal_error"
  | "unavailable"
  | "limit_reached"
  | "pro_required"
  | "invalid_code"
  | "account_suspended"
  | "onboarding_required"
  | "user_blocked"
  | "card_reserved"
  | "card_changed"
  | "collection_full"
  | "trade_collection_full"
  | "watchlist_full"
  | "insufficient_quantity"
  | "already_listed"
  | "listing_unavailable"
  | "own_listing"
  | "cash_required"
  | "cards_required"
  | "empty_offer"
  | "invalid_trade_state"
  | "stale_revision"
  | "own_offer"
  | "meeting_time_passed"
  | "outside_check_in_radius"
  | "outside_check_in_window"
  | "inaccurate_location"
  | "already_rated"
  | "rating_window_closed"
  | "invalid_credential"
  | "email_code_required"
  | "abusive_text"
  | "empty_file"
  | "unsupported_file"
  | "unknown_columns"
  | "malformed_file"
  | "too_many_rows"
  | "game_required"
  | "invalid_import_state"
  | "invalid_image"
  | "invalid_receipt"
  | "purchase_expired"
  | "purchase_pending"
  | "purchase_already_claimed";
export type LimitName = "folders" | "regions" | "listings" | "trades";
export type ApiError = {
  code: ErrorCode;
  /** Technical English. The app translates `code`. */
  message: string;
  field?: string;
  /** With `unauthorized`, tells the app to erase its copy of the user's data. */
  isAccountDeleted?: boolean;
  /** The line of an import file that caused the error. */
  line?: number;
  limit?: LimitName;
  /** The card of an offer that caused the refusal. */
  ownedCardId?: string;
};
export type About = {
  operatorName: string;
  supportEmail: string;
};
export type AppLanguage = "es" | "en";
export type SignInCodeRequest = {
  email: string;
  language?: AppLanguage;
};
export type SessionToken = {
  /** A JWT whose `sub` is the user id. */
  token: string;
};
export type SignInCodeVerification = {
  email: string;
  code: string;
};
export type Nonce = {
  nonce: string;
};
export type AppleCredential = {
  identityToken: string;
  authorizationCode: string;
  /** The raw nonce. The token holds its SHA-256. */
  nonce: string;
};
export type GoogleCredential = {
  idToken: string;
};
export type PublicUser = {
  id: string;
  /** Empty for a deleted user. */
  displayName: string;
  /** A path under `/photos`. */
  avatarUrl: string | null;
  isPro: boolean;
  isDeleted: boolean;
  ratingAvg: number | null;
  ratingCount: number;
  tradeCount: number;
  createdAt: string;
};
export type GameId = "magic" | "pokemon" | "yugioh" | "lorcana" | "onepiece";
export type Currency =
  | "USD"
  | "EUR"
  | "ARS"
  | "BOB"
  | "CLP"
  | "COP"
  | "CRC"
  | "CUP"
  | "DOP"
  | "GTQ"
  | "HNL"
  | "MXN"
  | "NIO"
  | "PAB"
  | "PEN"
  | "PYG"
  | "UYU"
  | "VES";
export type Latitude = number;
export type Longitude = number;
export type RegionInput = {
  name: string;
  lat: Latitude;
  lng: Longitude;
  radiusKm: number;
};
export type Region = RegionInput & {
  id: string;
};
export type Store = "app_store" | "google_play";
export type Subscription = {
  store: Store;
  productId: string;
  isTrial: boolean;
  willRenew: boolean;
};
export type NotificationTopic =
  "trades" | "messages" | "reminders" | "ratings" | "watchlist";
export type NotificationTopics = NotificationTopic[];
export type LimitCounts = {
  folders: number;
  regions: number;
  listings: number;
  trades: number;
};
export type User = PublicUser & {
  email: string;
  isOnboarded: boolean;
  gameIds: GameId[];
  currency: Currency;
  homeRegionId: string | null;
  regions: Region[];
  proExpiresAt: string | null;
  /** The app passes it to the store with a purchase. */
  billingAccountId: string;
  hasUsedTrial: boolean;
  subscription: Subscription | null;
  /** Whether another collector's matches show which of their listings this user watches. */
  sharesWatchlistOverlap: boolean;
  /** These topics reach the inbox, without a push or an in-app notice. */
  mutedTopics: NotificationTopics;
  /** The free tier's limits. They do not apply while `isPro`. */
  limits: LimitCounts;
  usage: LimitCounts;
};
export type DisplayName = string;
export type GameIds = GameId[];
export type UserChanges = {
  displayName?: DisplayName;
  gameIds?: GameIds;
  currency?: Currency;
  /** One of the user's regions. Their listings move to it. */
  homeRegionId?: string;
  sharesWatchlistOverlap?: boolean;
  mutedTopics?: NotificationTopics;
};
export type OnboardingRequest = {
  displayName: DisplayName;
  gameIds: GameIds;
  currency: Currency;
  /** The user accepts the terms, and is an adult or meets only with a responsible adult. */
  hasAcceptedTerms: boolean;
  region: RegionInput;
};
export type Photo = {
  /** The image is at `/photos/{key}`. */
  key: string;
};
export type PushRegistration = {
  token: string;
  language: AppLanguage;
};
export type Rating = {
  id: string;
  /** Null once the author has deleted their account. */
  rater: PublicUser | null;
  rateeId: string;
  stars: number;
  comment: string | null;
  createdAt: string;
};
export type RatingPage = {
  items: Rating[];
  nextCursor: string | null;
};
export type CatalogCardId = string;
export type Finish = "normal" | "foil";
export type Amount = string;
export type ReferencePrice = {
  catalogCardId: CatalogCardId;
  finish: Finish;
  priceUsd: Amount;
  /** The provider's name, `import` for a catalog file, or `demo`. */
  source: string;
  fetchedAt: string;
};
export type CatalogCard = {
  id: CatalogCardId;
  gameId: GameId;
  setCode: string;
  setName: string;
  number: string;
  name: string;
  nameEs: string | null;
  imageUrl: string | null;
  rarity: string;
  prices: ReferencePrice[];
};
export type Condition = "M" | "NM" | "LP" | "MP" | "HP" | "DMG";
export type CardLanguage =
  | "es"
  | "en"
  | "ja"
  | "fr"
  | "de"
  | "it"
  | "pt"
  | "ko"
  | "ru"
  | "zh-Hans"
  | "zh-Hant";
export type ListingMode = "trade" | "sell" | "either";
export type Money = {
  amount: Amount;
  currency: Currency;
};
export type ListingState = "active" | "reserved" | "closed";
export type Listing = {
  id: string;
  userId: string;
  owner: PublicUser;
  ownedCardId: string;
  card: CatalogCard;
  condition: Condition;
  finish: Finish;
  language: CardLanguage;
  mode: ListingMode;
  quantity: number;
  reservedQty: number;
  /** The copies that a new proposal can request. */
  availableQty: number;
  /** For one copy. */
  askPrice: Money | null;
  note: string;
  photoKeys: string[];
  boostRequested: boolean;
  /** Boost is requested and the owner is Pro. */
  boosted: boolean;
  state: ListingState;
  regionLat: Latitude;
  regionLng: Longitude;
  /** From the viewer's nearest region, between rounded positions. */
  distanceKm: number;
  /** The owner's active listings. Absent in a page of listings. */
  ownerListingCount?: number;
  createdAt: string;
};
export type ListingPage = {
  items: Listing[];
  nextCursor: string | null;
};
export type CatalogCardPage = {
  items: CatalogCard[];
  nextCursor: string | null;
};
export type CatalogSet = {
  code: string;
  name: string;
  /** Distinct card numbers. */
  cardCount: number;
};
export type CatalogSetPage = {
  items: CatalogSet[];
  nextCursor: string | null;
};
export type ReferencePricePage = {
  items: ReferencePrice[];
  nextCursor: string | null;
};
export type FolderName = string;
export type Folder = {
  id: string;
  name: FolderName;
  sortOrder: number;
};
export type Quantity = number;
export type OwnedCard = {
  id: string;
  catalogCardId: CatalogCardId;
  folderId: string | null;
  condition: Condition;
  finish: Finish;
  language: CardLanguage;
  quantity: Quantity;
  estPrice: Money | null;
  reservedQty: number;
  createdAt: string;
};
export type CollectionVersion = string;
export type CollectionDelta = {
  folders: Folder[];
  cards: OwnedCard[];
  catalogCards: CatalogCard[];
  deletedIds: string[];
  version: CollectionVersion;
  hasMore: boolean;
};
export type ExchangeRate = {
  currency: Currency;
  /** A positive decimal. */
  unitsPerUsd: string;
  fetchedAt: string;
};
export type CollectionPrices = {
  prices: ReferencePrice[];
  exchangeRates: ExchangeRate[];
};
export type CollectionEditResult = {
  id: string;
  status: "applied" | "superseded" | "rejected";
  code?: ErrorCode;
};
export type CollectionEditResults = {
  results: CollectionEditResult[];
};
export type OwnedCardChanges = {
  id: string;
  catalogCardId?: CatalogCardId;
  folderId?: string | null;
  condition?: Condition;
  finish?: Finish;
  language?: CardLanguage;
  quantity?: Quantity;
  estPrice?: Money | null;
};
export type FolderChanges = {
  id: string;
  name?: FolderName;
  sortOrder?: number;
};
export type CollectionEdit = {
  id: string;
  editedAt: string;
  baseVersion?: CollectionVersion;
  type: "saveCard" | "deleteCard" | "saveFolder" | "deleteFolder";
  card?: OwnedCardChanges;
  folder?: FolderChanges;
};
export type CollectionEditBatch = {
  edits: CollectionEdit[];
};
export type ImportFormat =
  | "trocarta"
  | "manabox"
  | "moxfield"
  | "deckbox"
  | "tcgplayer"
  | "dragonshield"
  | "sorted"
  | "collectr"
  | "archidekt"
  | "delverlens"
  | "dreamborn"
  | "decklist"
  | "spreadsheet";
export type ImportFolder = {
  sourceName: string;
  /** Differs from `sourceName` when that is too long. */
  name: string;
  quantity: number;
  /** `unfiled` is a folder over the free limit. */
  destination: "existing" | "created" | "unfiled";
};
export type Import = {
  id: string;
  state: "preview" | "committed" | "undone";
  /** Empty for pasted text. */
  fileName: string;
  format: ImportFormat;
  totalQuantity: number;
  matchedQuantity: number;
  /** The part of `matchedQuantity` that matched by name alone. */
  unconfirmedQuantity: number;
  unresolvedQuantity: number;
  skippedQuantity: number;
  /** Matched copies that take `ImportDefaults.condition`. */
  defaultedConditionQuantity: number;
  /** Matched copies that take `ImportDefaults.language`. */
  defaultedLanguageQuantity: number;
  /** Matched copies that become normal, or foil if the printing is foil only. */
  defaultedFinishQuantity: number;
  folders: ImportFolder[];
  /** When the same content was committed and not undone. */
  previouslyImportedAt: string | null;
  /** The copies that an undo left because their rows had changed. */
  keptQuantity: number;
  createdAt: string;
};
export type ImportPage = {
  items: Import[];
  nextCursor: string | null;
};
export type ImportRowStatus =
  "matched" | "unconfirmed" | "unresolved" | "skipped" | "kept";
export type ImportRowCause =
  | "card_not_found"
  | "ambiguous_card"
  | "missing_name"
  | "invalid_quantity"
  | "invalid_condition"
  | "invalid_language"
  | "invalid_finish"
  | "invalid_price"
  | "unreadable_line"
  | "unsupported_game"
  | "proxy"
  | "wish_list"
  | "user_skipped";
export type ImportRow = {
  index: number;
  line: number;
  /** As the file has it. */
  name: string;
  /** The set and number, as the file has them. */
  printing: string;
  gameId: GameId | null;
  quantity: number;
  status: ImportRowStatus;
  cause: ImportRowCause | null;
  /** The cell that an `invalid_` cause refers to. */
  invalidValue: string;
  card: CatalogCard | null;
};
export type ImportRowPage = {
  items: ImportRow[];
  nextCursor: string | null;
};
export type ImportRowCorrection = {
  index: number;
  catalogCardId?: CatalogCardId;
};
export type ImportDefaults = {
  condition?: Condition;
  language?: CardLanguage;
};
export type ListingTerms = {
  mode: ListingMode;
  quantity: Quantity;
  askPrice?: Money | null;
  note?: string;
  /** Adding a photo needs Pro. When absent, the listing keeps its photos. */
  photoKeys?: string[];
  /** Switching it on needs Pro. When absent, it is unchanged. */
  boostRequested?: boolean;
};
export type NewListing = ListingTerms & {
  id: string;
  ownedCardId: string;
};
export type BoostRequest = {
  boostRequested: boolean;
};
export type MapPin = {
  lat: Latitude;
  lng: Longitude;
  count: number;
};
export type MapPinPage = {
  items: MapPin[];
  nextCursor: string | null;
};
export type SafeZoneCategory = "store" | "mall" | "police" | "library";
export type SafeZone = {
  id: string;
  name: string;
  placeRef: string;
  lat: Latitude;
  lng: Longitude;
  category: SafeZoneCategory;
};
export type NearbySafeZone = SafeZone & {
  distanceMeters: number;
  counterpartyDistanceKm?: number;
};
export type NearbySafeZonePage = {
  items: NearbySafeZone[];
  nextCursor: string | null;
};
export type SafeZoneSuggestion = {
  id: string;
  name: string;
  lat: Latitude;
  lng: Longitude;
  category: SafeZoneCategory;
};
export type TradeItem = {
  ownedCardId: string;
  listingId: string | null;
  fromUserId: string;
  quantity: Quantity;
  card: CatalogCard;
  condition: Condition;
  finish: Finish;
  language: CardLanguage;
  /** The asking price of one copy when the offer was made. */
  askPrice: Money | null;
};
export type Cash = Money & {
  payerId: string;
};
export type Offer = {
  revision: number;
  offerAuthorId: string;
  items: TradeItem[];
  cash: Cash | null;
  safeZoneId: string;
  safeZone: SafeZone;
  meetAt: string;
};
export type TradeState =
  | "proposed"
  | "countered"
  | "accepted"
  | "checking_in"
  | "completed"
  | "cancelled"
  | "expired"
  | "declined";
export type MessageKind =
  | "text"
  | "proposed"
  | "countered"
  | "accepted"
  | "declined"
  | "cancelled"
  | "unfulfillable"
  | "expired"
  | "checked_in"
  | "completed";
export type Message = {
  id: string;
  channelId: string;
  /** Starts at 1 in each channel. Only the deletion of a member leaves gaps. */
  sequence: number;
  /** Null when the server acted. */
  senderId: string | null;
  kind: MessageKind;
  text: string;
  /** The text holds a phone number or a link. */
  isFlagged: boolean;
  createdAt: string;
};
export type Trade = Offer & {
  id: string;
  listingId: string | null;
  proposerId: string;
  ownerId: string;
  counterparty: PublicUser;
  state: TradeState;
  /** The offer that the current one replaced, while the state is `countered`. */
  previousOffer: Offer | null;
  proposerCheckInAt: string | null;
  ownerCheckInAt: string | null;
  completedAt: string | null;
  myRatingStars: number | null;
  canRate: boolean;
  chatChannelId: string;
  lastMessage: Message | null;
  unreadCount: number;
  createdAt: string;
  updatedAt: string;
};
export type TradePage = {
  items: Trade[];
  nextCursor: string | null;
};
export type TradeScope = "open" | "closed";
export type TradeLine = {
  listingId?: string;
  ownedCardId?: string;
  quantity: Quantity;
};
export type TradeTerms = {
  requestedItems: TradeLine[];
  offeredItems: TradeLine[];
  cash?: Cash | null;
  safeZoneId: string;
  meetAt: string;
};
export type NewTrade = TradeTerms & {
  id: string;
  /** A listing of the other party. Excludes previousTradeId. */
  listingId?: string;
  /** A cancelled, declined or expired trade with the other party. */
  previousTradeId?: string;
};
export type Acceptance = {
  /** The revision that the user is answering. */
  revision: number;
};
export type Counteroffer = TradeTerms & Acceptance;
export type CheckInRequest = {
  lat: Latitude;
  lng: Longitude;
  accuracyMeters: number;
};
export type NewRating = {
  stars: number;
  comment?: string;
};
export type UnreadCount = {
  unreadCount: number;
};
export type MessagePage = {
  items: Message[];
  nextCursor: string | null;
};
export type ReadMarker = {
  sequence: number;
};
export type PurchaseReceipt = {
  store: Store;
  /** The App Store's signed transaction, or Google Play's purchase token. */
  receipt: string;
};
export type WatchItem = {
  catalogCardId: CatalogCardId;
  card: CatalogCard;
  alertsOn: boolean;
  isPrintingPinned: boolean;
  /** Counts up to 100. */
  nearbyListingCount: number;
};
export type WatchItemPage = {
  items: WatchItem[];
  nextCursor: string | null;
};
export type WatchStatus = {
  item: WatchItem | null;
};
export type WatchOptions = {
  alertsOn: boolean;
  /** Matches only this printing instead of any. */
  isPrintingPinned?: boolean;
};
export type WatchedPrinting = {
  catalogCardId: CatalogCardId;
  item: WatchItem;
};
export type WatchedPrintingPage = {
  items: WatchedPrinting[];
};
export type Match = {
  user: PublicUser;
  distanceKm: number;
  /** Their listings of cards that I watch, one for each card. Never empty. */
  theirListings: Listing[];
  /** My listings of cards that they watch. Empty when they hide the overlap. */
  myListings: Listing[];
};
export type MatchPage = {
  items: Match[];
  nextCursor: string | null;
};
export type ValueSnapshot = {
  date: string;
  amount: Amount;
};
export type SetCompletion = {
  gameId: GameId;
  setCode: string;
  setName: string;
  /** Distinct numbers. */
  ownedCount: number;
  /** Distinct numbers. */
  cardCount: number;
  /** The catalog has only a sample of the set, so `cardCount` is too low. */
  isPartial: boolean;
};
export type TopCard = {
  ownedCardId: string;
  card: CatalogCard;
  finish: Finish;
  quantity: Quantity;
  /** Of all copies. */
  value: Money;
};
export type CollectionStats = {
  totalValue: Money;
  cardCount: number;
  unpricedCount: number;
  /** Daily values, oldest first. The last one is today's `totalValue`. */
  history: ValueSnapshot[];
  /** The sets of the user's cards, most complete first. */
  sets: SetCompletion[];
  topCards: TopCard[];
};
export type PhotoPurpose = "listing" | "avatar";
export type NotificationKind =
  | "trade_proposed"
  | "trade_countered"
  | "trade_accepted"
  | "trade_declined"
  | "trade_cancelled"
  | "trade_expired"
  | "trade_checked_in"
  | "trade_completed"
  | "meeting_reminder"
  | "message"
  | "rating_received"
  | "watch_alert";
export type NotificationTarget = {
  id: string;
  kind: NotificationKind;
  tradeId: string | null;
  listingId: string | null;
};
export type Notification = NotificationTarget & {
  /** The other user. */
  actor: PublicUser | null;
  card: CatalogCard | null;
  isRead: boolean;
  createdAt: string;
};
export type NotificationPage = {
  items: Notification[];
  nextCursor: string | null;
};
export type NotificationReadMarker = {
  ids?: string[];
  createdUntil?: string;
};
export type PublicUserPage = {
  items: PublicUser[];
  nextCursor: string | null;
};
export type ReportReason =
  | "no_show"
  | "counterfeit"
  | "not_as_described"
  | "scam"
  | "harassment"
  | "spam"
  | "inappropriate"
  | "other";
export type Report = {
  id: string;
  targetUser: PublicUser;
  reason: ReportReason;
  details: string;
  state: "open" | "upheld" | "dismissed";
  createdAt: string;
};
export type ReportPage = {
  items: Report[];
  nextCursor: string | null;
};
export type NewReport = {
  id: string;
  targetUserId: string;
  reason: ReportReason;
  details?: string;
  listingId?: string;
  tradeId?: string;
  messageId?: string;
  ratingId?: string;
};
export type ChannelReference = {
  channelId: string;
};
export type NewMessage = {
  id: string;
  channelId: string;
  text: string;
};
export type TradeStateEvent = {
  tradeId: string;
  state: TradeState;
  revision: number;
};
export type SocketAck = {
  error?: ApiError;
  message?: Message;
};
export type SocketEvents = {
  join: ChannelReference;
  typing: ChannelReference;
  "message:send": NewMessage;
  "message:new": Message;
  "trade:state": TradeStateEvent;
  "notification:new": Notification;
  ack: SocketAck;
};
export const {
  useGetHealthQuery,
  useGetAboutQuery,
  useRequestSignInCodeMutation,
  useVerifySignInCodeMutation,
  useCreateAppleNonceMutation,
  useSignInWithAppleMutation,
  useSignInWithGoogleMutation,
  useRenewSessionMutation,
  useSignOutMutation,
  useGetMeQuery,
  useUpdateMeMutation,
  useDeleteMeMutation,
  useExportAccountDataQuery,
  useCompleteOnboardingMutation,
  useSaveRegionMutation,
  useDeleteRegionMutation,
  useSetAvatarMutation,
  useDeleteAvatarMutation,
  useSavePushTokenMutation,
  useGetUserQuery,
  useListUserRatingsQuery,
  useListUserListingsQuery,
  useSearchCatalogQuery,
  useListCatalogSetsQuery,
  useListCardPrintingsQuery,
  useListPricesQuery,
  useGetCollectionQuery,
  useGetCollectionPricesQuery,
  useApplyCollectionEditsMutation,
  useCreateImportMutation,
  useListImportsQuery,
  useGetImportQuery,
  useListImportRowsQuery,
  useCorrectImportRowMutation,
  useCommitImportMutation,
  useUndoImportMutation,
  useListMyListingsQuery,
  useCreateListingMutation,
  useGetListingQuery,
  useUpdateListingMutation,
  useCloseListingMutation,
  useSetListingBoostMutation,
  useExploreListingsQuery,
  useGetExploreMapQuery,
  useListSafeZonesQuery,
  useSuggestSafeZoneMutation,
  useListTradesQuery,
  useProposeTradeMutation,
  useGetTradeQuery,
  useCounterTradeMutation,
  useAcceptTradeMutation,
  useDeclineTradeMutation,
  useCancelTradeMutation,
  useCheckInTradeMutation,
  useRateTradeMutation,
  useGetUnreadMessageCountQuery,
  useListMessagesQuery,
  useMarkChatReadMutation,
  useSubmitPurchaseMutation,
  useListWatchItemsQuery,
  useGetWatchStatusQuery,
  useSaveWatchItemMutation,
  useDeleteWatchItemMutation,
  useListWatchItemListingsQuery,
  useListWatchedPrintingsQuery,
  useListMatchesQuery,
  useGetStatsQuery,
  useListMissingCardsQuery,
  useUploadPhotoMutation,
  useGetPhotoQuery,
  useListNotificationsQuery,
  useGetUnreadNotificationCountQuery,
  useMarkNotificationsReadMutation,
  useListBlockedUsersQuery,
  useBlockUserMutation,
  useUnblockUserMutation,
  useListReportsQuery,
  useCreateReportMutation,
  useOpenSocketQuery,
} = injectedRtkApi;
