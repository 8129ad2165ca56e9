openapi: 3.0.3
info:
  title: Trocarta API
  version: 1.0.0
  description: |
    Lists are `{items, nextCursor}` with opaque cursors. Times are RFC 3339 in UTC. Text lengths count
    Unicode code points. A create request carries a client-generated `id`; repeating it returns the
    first result. Every response has an `X-Server-Time` header with the server's clock.

    Errors: 400 invalid input; 401 no valid session; 402 a free limit or a Pro feature; 404 missing or
    another user's; 409 a state conflict; 413 too large; 429 rate limit.
security:
  - bearerAuth: []

paths:
  /healthz:
    get:
      operationId: getHealth
      security: []
      responses:
        '200': {description: The database answers and the search index is built.}
        default: {$ref: '#/components/responses/Error'}

  /about:
    get:
      operationId: getAbout
      description: |
        The server also has the HTML pages `/terms`, `/privacy` and `/delete-account`, in the language of `?lang=`.
      security: []
      responses:
        '200':
          description: The operator's public details.
          content: {application/json: {schema: {$ref: '#/components/schemas/About'}}}
        default: {$ref: '#/components/responses/Error'}

  /auth/email/code:
    post:
      operationId: requestSignInCode
      security: []
      requestBody:
        required: true
        content: {application/json: {schema: {$ref: '#/components/schemas/SignInCodeRequest'}}}
      responses:
        '204': {description: 'The code was sent, whether or not the account exists.'}
        default: {$ref: '#/components/responses/Error'}
  /auth/email/verify:
    post:
      operationId: verifySignInCode
      security: []
      requestBody:
        required: true
        content: {application/json: {schema: {$ref: '#/components/schemas/SignInCodeVerification'}}}
      responses:
        '200':
          description: A new session.
          content: {application/json: {schema: {$ref: '#/components/schemas/SessionToken'}}}
        default: {$ref: '#/components/responses/Error'}
  /auth/apple/nonce:
    post:
      operationId: createAppleNonce
      security: []
      responses:
        '200':
          description: A single-use nonce, valid for 10 minutes.
          content: {application/json: {schema: {$ref: '#/components/schemas/Nonce'}}}
        default: {$ref: '#/components/responses/Error'}
  /auth/apple:
    post:
      operationId: signInWithApple
      requestBody:
        required: true
        content: {application/json: {schema: {$ref: '#/components/schemas/AppleCredential'}}}
      security: []
      responses:
        '200':
          description: A new session.
          content: {application/json: {schema: {$ref: '#/components/schemas/SessionToken'}}}
        default: {$ref: '#/components/responses/Error'}
  /auth/google:
    post:
      operationId: signInWithGoogle
      description: |
        Answers `email_code_required` when Google does not prove that the user owns the address.
      requestBody:
        required: true
        content: {application/json: {schema: {$ref: '#/components/schemas/GoogleCredential'}}}
      security: []
      responses:
        '200':
          description: A new session.
          content: {application/json: {schema: {$ref: '#/components/schemas/SessionToken'}}}
        default: {$ref: '#/components/responses/Error'}
  /auth/renew:
    post:
      operationId: renewSession
      responses:
        '200':
          description: A token for the same session, valid for another 30 days.
          content: {application/json: {schema: {$ref: '#/components/schemas/SessionToken'}}}
        default: {$ref: '#/components/responses/Error'}
  /auth/sign-out:
    post:
      operationId: signOut
      responses:
        '204': {description: The session is revoked.}
        default: {$ref: '#/components/responses/Error'}

  /me:
    get:
      operationId: getMe
      tags: [Me]
      responses:
        '200':
          description: The signed-in user.
          content: {application/json: {schema: {$ref: '#/components/schemas/User'}}}
        default: {$ref: '#/components/responses/Error'}
    patch:
      operationId: updateMe
      tags: [Me, Explore, Listings, Stats]
      requestBody:
        required: true
        content: {application/json: {schema: {$ref: '#/components/schemas/UserChanges'}}}
      responses:
        '200':
          description: The updated user.
          content: {application/json: {schema: {$ref: '#/components/schemas/User'}}}
        default: {$ref: '#/components/responses/Error'}
    delete:
      operationId: deleteMe
      description: |
        Cancels open trades and removes the records and files of the user. A store subscription continues.
      responses:
        '204':
          description: The account is deleted and its sessions have ended.
        default: {$ref: '#/components/responses/Error'}
  /me/export:
    get:
      operationId: exportAccountData
      responses:
        '200':
          description: Everything that the server stores about the user, described in docs/export.md.
          content: {application/json: {schema: {type: object, additionalProperties: true}}}
        default: {$ref: '#/components/responses/Error'}
  /me/onboarding:
    post:
      operationId: completeOnboarding
      tags: [Me]
      requestBody:
        required: true
        content: {application/json: {schema: {$ref: '#/components/schemas/OnboardingRequest'}}}
      responses:
        '200':
          description: The user. Repeating the request returns the first result.
          content: {application/json: {schema: {$ref: '#/components/schemas/User'}}}
        default: {$ref: '#/components/responses/Error'}
  /me/regions/{id}:
    parameters: [{$ref: '#/components/parameters/Id'}]
    put:
      operationId: saveRegion
      tags: [Me, Explore, Listings]
      description: Creates or replaces a region. The user's listings follow the home region.
      requestBody:
        required: true
        content: {application/json: {schema: {$ref: '#/components/schemas/RegionInput'}}}
      responses:
        '200':
          description: The updated user.
          content: {application/json: {schema: {$ref: '#/components/schemas/User'}}}
        default: {$ref: '#/components/responses/Error'}
    delete:
      operationId: deleteRegion
      tags: [Me, Explore]
      description: |
        The home region cannot be deleted.
      responses:
        '200':
          description: The updated user.
          content: {application/json: {schema: {$ref: '#/components/schemas/User'}}}
        default: {$ref: '#/components/responses/Error'}
  /me/avatar:
    put:
      operationId: setAvatar
      tags: [Me, Profiles, Listings]
      requestBody:
        required: true
        content: {application/json: {schema: {$ref: '#/components/schemas/Photo'}}}
      responses:
        '200':
          description: The updated user.
          content: {application/json: {schema: {$ref: '#/components/schemas/User'}}}
        default: {$ref: '#/components/responses/Error'}
    delete:
      operationId: deleteAvatar
      tags: [Me, Profiles, Listings]
      responses:
        '200':
          description: The updated user.
          content: {application/json: {schema: {$ref: '#/components/schemas/User'}}}
        default: {$ref: '#/components/responses/Error'}
  /me/push-token:
    put:
      operationId: savePushToken
      description: |
        Binds the device's token to this session, so that signing out stops its pushes.
      requestBody:
        required: true
        content: {application/json: {schema: {$ref: '#/components/schemas/PushRegistration'}}}
      responses:
        '204':
          description: The token is stored.
        default: {$ref: '#/components/responses/Error'}

  /users/{id}:
    parameters: [{$ref: '#/components/parameters/Id'}]
    get:
      operationId: getUser
      tags: [Profiles]
      responses:
        '200':
          description: A public profile.
          content: {application/json: {schema: {$ref: '#/components/schemas/PublicUser'}}}
        default: {$ref: '#/components/responses/Error'}
  /users/{id}/ratings:
    parameters: [{$ref: '#/components/parameters/Id'}]
    get:
      operationId: listUserRatings
      tags: [Profiles]
      parameters: [{$ref: '#/components/parameters/Cursor'}]
      responses:
        '200':
          description: Received ratings, newest first.
          content: {application/json: {schema: {$ref: '#/components/schemas/RatingPage'}}}
        default: {$ref: '#/components/responses/Error'}
  /users/{id}/listings:
    parameters: [{$ref: '#/components/parameters/Id'}]
    get:
      operationId: listUserListings
      tags: [Listings]
      parameters: [{$ref: '#/components/parameters/Cursor'}, {$ref: '#/components/parameters/NameQuery'}]
      responses:
        '200':
          description: The user's active listings, newest first.
          content: {application/json: {schema: {$ref: '#/components/schemas/ListingPage'}}}
        default: {$ref: '#/components/responses/Error'}

  /catalog/search:
    get:
      operationId: searchCatalog
      description: One character finds only an exact name.
      parameters:
        - {name: game, in: query, required: true, schema: {$ref: '#/components/schemas/GameId'}}
        - {name: q, in: query, required: true, schema: {type: string, minLength: 1, maxLength: 200}}
        - {$ref: '#/components/parameters/SetCode'}
        - {$ref: '#/components/parameters/Cursor'}
      responses:
        '200':
          description: Printings, best match first.
          content: {application/json: {schema: {$ref: '#/components/schemas/CatalogCardPage'}}}
        default: {$ref: '#/components/responses/Error'}
  /catalog/sets:
    get:
      operationId: listCatalogSets
      parameters:
        - {name: game, in: query, required: true, schema: {$ref: '#/components/schemas/GameId'}}
      responses:
        '200':
          description: Every set of the game, by name.
          content: {application/json: {schema: {$ref: '#/components/schemas/CatalogSetPage'}}}
        default: {$ref: '#/components/responses/Error'}
  /catalog/cards/{id}/printings:
    get:
      operationId: listCardPrintings
      parameters:
        - {name: id, in: path, required: true, schema: {$ref: '#/components/schemas/CatalogCardId'}}
        - {$ref: '#/components/parameters/Cursor'}
      responses:
        '200':
          description: Every printing of the same card, this one included.
          content: {application/json: {schema: {$ref: '#/components/schemas/CatalogCardPage'}}}
        default: {$ref: '#/components/responses/Error'}
  /prices:
    get:
      operationId: listPrices
      parameters:
        - name: ids
          in: query
          required: true
          description: Up to 200 catalog card ids, comma-separated.
          schema: {type: string, minLength: 1, maxLength: 16000}
      responses:
        '200':
          description: The known prices of those cards.
          content: {application/json: {schema: {$ref: '#/components/schemas/ReferencePricePage'}}}
        default: {$ref: '#/components/responses/Error'}

  /collection:
    get:
      operationId: getCollection
      parameters:
        - {name: sinceVersion, in: query, schema: {$ref: '#/components/schemas/CollectionVersion'}}
      responses:
        '200':
          description: The rows changed after `sinceVersion`, or all rows. Repeat with `version` while `hasMore`.
          content: {application/json: {schema: {$ref: '#/components/schemas/CollectionDelta'}}}
        default: {$ref: '#/components/responses/Error'}
  /collection/prices:
    get:
      operationId: getCollectionPrices
      responses:
        '200':
          description: The prices of the user's cards, and the exchange rates.
          content: {application/json: {schema: {$ref: '#/components/schemas/CollectionPrices'}}}
        default: {$ref: '#/components/responses/Error'}
  /collection/edits:
    post:
      operationId: applyCollectionEdits
      requestBody:
        required: true
        content: {application/json: {schema: {$ref: '#/components/schemas/CollectionEditBatch'}}}
      responses:
        '200':
          description: One result for each edit, in order.
          content: {application/json: {schema: {$ref: '#/components/schemas/CollectionEditResults'}}}
        default: {$ref: '#/components/responses/Error'}

  /imports:
    post:
      operationId: createImport
      tags: [Imports]
      description: Reads a file or pasted text of up to 25 MB and 50,000 rows. The collection changes only on commit.
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema:
              type: object
              properties:
                file: {type: string, format: binary}
                text: {type: string, description: Instead of `file`.}
                game: {description: For rows that name no game., allOf: [{$ref: '#/components/schemas/GameId'}]}
      responses:
        '200':
          description: The preview.
          content: {application/json: {schema: {$ref: '#/components/schemas/Import'}}}
        default: {$ref: '#/components/responses/Error'}
    get:
      operationId: listImports
      tags: [Imports]
      responses:
        '200':
          description: The latest committed and undone imports, newest first.
          content: {application/json: {schema: {$ref: '#/components/schemas/ImportPage'}}}
        default: {$ref: '#/components/responses/Error'}
  /imports/{id}:
    parameters: [{$ref: '#/components/parameters/Id'}]
    get:
      operationId: getImport
      tags: [Imports]
      responses:
        '200':
          description: The import.
          content: {application/json: {schema: {$ref: '#/components/schemas/Import'}}}
        default: {$ref: '#/components/responses/Error'}
  /imports/{id}/rows:
    parameters: [{$ref: '#/components/parameters/Id'}]
    get:
      operationId: listImportRows
      tags: [Imports]
      parameters:
        - {name: status, in: query, required: true, schema: {$ref: '#/components/schemas/ImportRowStatus'}}
        - {$ref: '#/components/parameters/Cursor'}
      responses:
        '200':
          description: The rows with that status, in the file's order.
          content: {application/json: {schema: {$ref: '#/components/schemas/ImportRowPage'}}}
        default: {$ref: '#/components/responses/Error'}
  /imports/{id}/corrections:
    parameters: [{$ref: '#/components/parameters/Id'}]
    post:
      operationId: correctImportRow
      tags: [Imports]
      requestBody:
        required: true
        content: {application/json: {schema: {$ref: '#/components/schemas/ImportRowCorrection'}}}
      responses:
        '200':
          description: The preview with new totals.
          content: {application/json: {schema: {$ref: '#/components/schemas/Import'}}}
        default: {$ref: '#/components/responses/Error'}
  /imports/{id}/commit:
    parameters: [{$ref: '#/components/parameters/Id'}]
    post:
      operationId: commitImport
      tags: [Imports, Me, Stats]
      description: |
        Adds the matched rows in one transaction. Repeating it returns the first result.
      requestBody:
        required: false
        content: {application/json: {schema: {$ref: '#/components/schemas/ImportDefaults'}}}
      responses:
        '200':
          description: The import.
          content: {application/json: {schema: {$ref: '#/components/schemas/Import'}}}
        default: {$ref: '#/components/responses/Error'}
  /imports/{id}/undo:
    parameters: [{$ref: '#/components/parameters/Id'}]
    post:
      operationId: undoImport
      tags: [Imports, Me, Stats, Listings]
      description: |
        Reverts the owned rows that have not changed since the commit.
      responses:
        '200':
          description: The import.
          content: {application/json: {schema: {$ref: '#/components/schemas/Import'}}}
        default: {$ref: '#/components/responses/Error'}

  /listings:
    get:
      operationId: listMyListings
      tags: [Listings]
      parameters:
        - {name: ownedCardId, in: query, schema: {type: string, format: uuid}}
        - {$ref: '#/components/parameters/Cursor'}
      responses:
        '200':
          description: The user's active and reserved listings, newest first.
          content: {application/json: {schema: {$ref: '#/components/schemas/ListingPage'}}}
        default: {$ref: '#/components/responses/Error'}
    post:
      operationId: createListing
      tags: [Listings, Me]
      requestBody:
        required: true
        content: {application/json: {schema: {$ref: '#/components/schemas/NewListing'}}}
      responses:
        '200':
          description: The listing.
          content: {application/json: {schema: {$ref: '#/components/schemas/Listing'}}}
        default: {$ref: '#/components/responses/Error'}
  /listings/{id}:
    parameters: [{$ref: '#/components/parameters/Id'}]
    get:
      operationId: getListing
      tags: [Listings]
      responses:
        '200':
          description: The listing.
          content: {application/json: {schema: {$ref: '#/components/schemas/Listing'}}}
        default: {$ref: '#/components/responses/Error'}
    put:
      operationId: updateListing
      tags: [Listings]
      description: Replaces the terms. `quantity` includes the reserved copies and cannot go below them.
      requestBody:
        required: true
        content: {application/json: {schema: {$ref: '#/components/schemas/ListingTerms'}}}
      responses:
        '200':
          description: The listing.
          content: {application/json: {schema: {$ref: '#/components/schemas/Listing'}}}
        default: {$ref: '#/components/responses/Error'}
  /listings/{id}/close:
    parameters: [{$ref: '#/components/parameters/Id'}]
    post:
      operationId: closeListing
      tags: [Listings, Me]
      description: Withdraws the unreserved copies.
      responses:
        '200':
          description: The listing.
          content: {application/json: {schema: {$ref: '#/components/schemas/Listing'}}}
        default: {$ref: '#/components/responses/Error'}
  /listings/{id}/boost:
    parameters: [{$ref: '#/components/parameters/Id'}]
    put:
      operationId: setListingBoost
      tags: [Listings]
      description: |
        Switching it on needs Pro.
      requestBody:
        required: true
        content: {application/json: {schema: {$ref: '#/components/schemas/BoostRequest'}}}
      responses:
        '200':
          description: The listing.
          content: {application/json: {schema: {$ref: '#/components/schemas/Listing'}}}
        default: {$ref: '#/components/responses/Error'}
  /explore:
    get:
      operationId: exploreListings
      tags: [Explore]
      description: '`condition`, `finish` and `set` need Pro. Without `regionId`, covers all of the user''s regions.'
      parameters:
        - {$ref: '#/components/parameters/GameFilter'}
        - {$ref: '#/components/parameters/NameQuery'}
        - {$ref: '#/components/parameters/ConditionFilter'}
        - {$ref: '#/components/parameters/FinishFilter'}
        - {$ref: '#/components/parameters/SetCode'}
        - {$ref: '#/components/parameters/RegionFilter'}
        - name: lat
          in: query
          description: With `lng`, keeps only the listings at that position of `/explore/map`.
          schema: {$ref: '#/components/schemas/Latitude'}
        - {name: lng, in: query, schema: {$ref: '#/components/schemas/Longitude'}}
        - {$ref: '#/components/parameters/Cursor'}
      responses:
        '200':
          description: Other users' active listings in range, boosted first, then newest.
          content: {application/json: {schema: {$ref: '#/components/schemas/ListingPage'}}}
        default: {$ref: '#/components/responses/Error'}
  /explore/map:
    get:
      operationId: getExploreMap
      tags: [Explore]
      description: |
        Takes the filters of `/explore`. Across the antimeridian, `west` is greater than `east`.
      parameters:
        - {$ref: '#/components/parameters/GameFilter'}
        - {$ref: '#/components/parameters/NameQuery'}
        - {$ref: '#/components/parameters/ConditionFilter'}
        - {$ref: '#/components/parameters/FinishFilter'}
        - {$ref: '#/components/parameters/SetCode'}
        - {$ref: '#/components/parameters/RegionFilter'}
        - {name: south, in: query, required: true, schema: {$ref: '#/components/schemas/Latitude'}}
        - {name: north, in: query, required: true, schema: {$ref: '#/components/schemas/Latitude'}}
        - {name: west, in: query, required: true, schema: {$ref: '#/components/schemas/Longitude'}}
        - {name: east, in: query, required: true, schema: {$ref: '#/components/schemas/Longitude'}}
      responses:
        '200':
          description: The number of listings at each rounded position in the viewport.
          content: {application/json: {schema: {$ref: '#/components/schemas/MapPinPage'}}}
        default: {$ref: '#/components/responses/Error'}

  /safe-zones:
    get:
      operationId: listSafeZones
      tags: [SafeZones]
      description: With `counterpartyId`, ranks by the longer of the two parties' distances instead.
      parameters:
        - {name: lat, in: query, required: true, schema: {$ref: '#/components/schemas/Latitude'}}
        - {name: lng, in: query, required: true, schema: {$ref: '#/components/schemas/Longitude'}}
        - {name: counterpartyId, in: query, schema: {type: string, format: uuid}}
      responses:
        '200':
          description: Up to 50 approved zones within 100 km, nearest first.
          content: {application/json: {schema: {$ref: '#/components/schemas/NearbySafeZonePage'}}}
        default: {$ref: '#/components/responses/Error'}
    post:
      operationId: suggestSafeZone
      requestBody:
        required: true
        content: {application/json: {schema: {$ref: '#/components/schemas/SafeZoneSuggestion'}}}
      responses:
        '204':
          description: The zone waits for the moderator.
        default: {$ref: '#/components/responses/Error'}

  /trades:
    get:
      operationId: listTrades
      tags: [Trades]
      parameters:
        - {name: scope, in: query, schema: {$ref: '#/components/schemas/TradeScope'}}
        - {$ref: '#/components/parameters/Cursor'}
      responses:
        '200':
          description: The user's trades, most recently changed first.
          content: {application/json: {schema: {$ref: '#/components/schemas/TradePage'}}}
        default: {$ref: '#/components/responses/Error'}
    post:
      operationId: proposeTrade
      tags: [Trades, Me]
      requestBody:
        required: true
        content: {application/json: {schema: {$ref: '#/components/schemas/NewTrade'}}}
      responses:
        '200': {$ref: '#/components/responses/Trade'}
        default: {$ref: '#/components/responses/Error'}
  /trades/{id}:
    parameters: [{$ref: '#/components/parameters/Id'}]
    get:
      operationId: getTrade
      tags: [Trades]
      responses:
        '200': {$ref: '#/components/responses/Trade'}
        default: {$ref: '#/components/responses/Error'}
  /trades/{id}/counter:
    parameters: [{$ref: '#/components/parameters/Id'}]
    post:
      operationId: counterTrade
      tags: [Trades, Me]
      requestBody:
        required: true
        content: {application/json: {schema: {$ref: '#/components/schemas/Counteroffer'}}}
      responses:
        '200': {$ref: '#/components/responses/Trade'}
        default: {$ref: '#/components/responses/Error'}
  /trades/{id}/accept:
    parameters: [{$ref: '#/components/parameters/Id'}]
    post:
      operationId: acceptTrade
      tags: [Trades, Me, Listings, Explore]
      requestBody:
        required: true
        content: {application/json: {schema: {$ref: '#/components/schemas/Acceptance'}}}
      responses:
        '200': {$ref: '#/components/responses/Trade'}
        default: {$ref: '#/components/responses/Error'}
  /trades/{id}/decline:
    parameters: [{$ref: '#/components/parameters/Id'}]
    post:
      operationId: declineTrade
      tags: [Trades, Me]
      responses:
        '200': {$ref: '#/components/responses/Trade'}
        default: {$ref: '#/components/responses/Error'}
  /trades/{id}/cancel:
    parameters: [{$ref: '#/components/parameters/Id'}]
    post:
      operationId: cancelTrade
      tags: [Trades, Me, Listings, Explore]
      responses:
        '200': {$ref: '#/components/responses/Trade'}
        default: {$ref: '#/components/responses/Error'}
  /trades/{id}/check-in:
    parameters: [{$ref: '#/components/parameters/Id'}]
    post:
      operationId: checkInTrade
      tags: [Trades, Me, Listings, Explore, Profiles]
      requestBody:
        required: true
        content: {application/json: {schema: {$ref: '#/components/schemas/CheckInRequest'}}}
      responses:
        '200': {$ref: '#/components/responses/Trade'}
        default: {$ref: '#/components/responses/Error'}
  /trades/{id}/rating:
    parameters: [{$ref: '#/components/parameters/Id'}]
    post:
      operationId: rateTrade
      tags: [Trades, Profiles]
      requestBody:
        required: true
        content: {application/json: {schema: {$ref: '#/components/schemas/NewRating'}}}
      responses:
        '200':
          description: The rating.
          content: {application/json: {schema: {$ref: '#/components/schemas/Rating'}}}
        default: {$ref: '#/components/responses/Error'}

  /unread-messages:
    get:
      operationId: getUnreadMessageCount
      tags: [Trades]
      responses:
        '200':
          description: The sum of `unreadCount` over all of the user's trades.
          content: {application/json: {schema: {$ref: '#/components/schemas/UnreadCount'}}}
        default: {$ref: '#/components/responses/Error'}
  /chats/{id}:
    parameters: [{$ref: '#/components/parameters/Id'}]
    get:
      operationId: listMessages
      description: |
        Without a parameter, the latest page. `nextCursor` is the value of the same parameter for the
        next page (`before`, when none was given).
      parameters:
        - {name: after, in: query, schema: {type: integer, minimum: 0}}
        - {name: before, in: query, schema: {type: integer, minimum: 1}}
      responses:
        '200':
          description: Messages in ascending sequence order.
          content: {application/json: {schema: {$ref: '#/components/schemas/MessagePage'}}}
        default: {$ref: '#/components/responses/Error'}
  /chats/{id}/read:
    parameters: [{$ref: '#/components/parameters/Id'}]
    post:
      operationId: markChatRead
      tags: [Trades, Notifications]
      requestBody:
        required: true
        content: {application/json: {schema: {$ref: '#/components/schemas/ReadMarker'}}}
      responses:
        '204': {description: Messages up to `sequence` no longer count as unread.}
        default: {$ref: '#/components/responses/Error'}

  /billing/purchases:
    post:
      operationId: submitPurchase
      tags: [Me, Explore, Listings, Profiles, Watchlist, Matches, Stats]
      description: |
        Validates a receipt with its store and sets `proExpiresAt`. A purchase belongs to one account.
      requestBody:
        required: true
        content: {application/json: {schema: {$ref: '#/components/schemas/PurchaseReceipt'}}}
      responses:
        '200':
          description: The updated user.
          content: {application/json: {schema: {$ref: '#/components/schemas/User'}}}
        default: {$ref: '#/components/responses/Error'}

  /watchlist:
    get:
      operationId: listWatchItems
      tags: [Watchlist]
      description: |
        Needs Pro.
      parameters:
        - {$ref: '#/components/parameters/Cursor'}
      responses:
        '200':
          description: Watched cards, latest first.
          content: {application/json: {schema: {$ref: '#/components/schemas/WatchItemPage'}}}
        default: {$ref: '#/components/responses/Error'}
  /watchlist/{id}:
    parameters: [{name: id, in: path, required: true, schema: {$ref: '#/components/schemas/CatalogCardId'}}]
    get:
      operationId: getWatchStatus
      tags: [Watchlist]
      description: |
        Needs Pro.
      responses:
        '200':
          description: The watch item that matches this printing, if any.
          content: {application/json: {schema: {$ref: '#/components/schemas/WatchStatus'}}}
        default: {$ref: '#/components/responses/Error'}
    put:
      operationId: saveWatchItem
      tags: [Watchlist, Matches]
      description: |
        Needs Pro. Creates or replaces the item of this catalog card.
      requestBody:
        required: true
        content: {application/json: {schema: {$ref: '#/components/schemas/WatchOptions'}}}
      responses:
        '200':
          description: The watch item.
          content: {application/json: {schema: {$ref: '#/components/schemas/WatchItem'}}}
        default: {$ref: '#/components/responses/Error'}
    delete:
      operationId: deleteWatchItem
      tags: [Watchlist, Matches]
      description: |
        `id` is the item's own `catalogCardId`.
      responses:
        '204':
          description: The card is not watched.
        default: {$ref: '#/components/responses/Error'}
  /watchlist/{id}/listings:
    parameters: [{name: id, in: path, required: true, schema: {$ref: '#/components/schemas/CatalogCardId'}}]
    get:
      operationId: listWatchItemListings
      tags: [Explore]
      description: |
        Needs Pro.
      parameters:
        - {$ref: '#/components/parameters/Cursor'}
      responses:
        '200':
          description: The matching listings in the user's regions.
          content: {application/json: {schema: {$ref: '#/components/schemas/ListingPage'}}}
        default: {$ref: '#/components/responses/Error'}
  /watched-printings:
    get:
      operationId: listWatchedPrintings
      tags: [Watchlist]
      description: |
        Needs Pro.
      parameters:
        - name: ids
          in: query
          required: true
          description: Up to 200 catalog card ids, comma-separated.
          schema: {type: string, minLength: 1, maxLength: 16000}
      responses:
        '200':
          description: Those of the printings that a watch item matches.
          content: {application/json: {schema: {$ref: '#/components/schemas/WatchedPrintingPage'}}}
        default: {$ref: '#/components/responses/Error'}
  /matches:
    get:
      operationId: listMatches
      tags: [Matches, Explore]
      description: |
        Needs Pro.
      responses:
        '200':
          description: Up to 30 nearby collectors, best match first.
          content: {application/json: {schema: {$ref: '#/components/schemas/MatchPage'}}}
        default: {$ref: '#/components/responses/Error'}

  /stats:
    get:
      operationId: getStats
      tags: [Stats]
      description: |
        Needs Pro.
      responses:
        '200':
          description: The collection's statistics, in the user's currency.
          content: {application/json: {schema: {$ref: '#/components/schemas/CollectionStats'}}}
        default: {$ref: '#/components/responses/Error'}
  /stats/missing-cards:
    get:
      operationId: listMissingCards
      tags: [Stats]
      description: |
        Needs Pro.
      parameters:
        - {name: game, in: query, required: true, schema: {$ref: '#/components/schemas/GameId'}}
        - {name: set, in: query, required: true, schema: {type: string, maxLength: 40}}
        - {$ref: '#/components/parameters/Cursor'}
      responses:
        '200':
          description: One printing for each number of the set that the user lacks, by number.
          content: {application/json: {schema: {$ref: '#/components/schemas/CatalogCardPage'}}}
        default: {$ref: '#/components/responses/Error'}

  /photos:
    post:
      operationId: uploadPhoto
      description: |
        A JPEG, PNG or WebP of up to 10 MB and 50 megapixels. A listing photo needs Pro. A photo that no
        listing or avatar names within a day is removed.
      parameters:
        - {name: purpose, in: query, required: true, schema: {$ref: '#/components/schemas/PhotoPurpose'}}
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema:
              type: object
              required: [file]
              properties:
                file: {type: string, format: binary}
      responses:
        '200':
          description: The stored photo.
          content: {application/json: {schema: {$ref: '#/components/schemas/Photo'}}}
        default: {$ref: '#/components/responses/Error'}
  /photos/{id}:
    parameters: [{$ref: '#/components/parameters/Id'}]
    get:
      operationId: getPhoto
      description: Only its owner can read a photo that no open listing or avatar names.
      responses:
        '200':
          description: The image, without metadata.
          content: {image/jpeg: {schema: {type: string, format: binary}}}
        default: {$ref: '#/components/responses/Error'}

  /notifications:
    get:
      operationId: listNotifications
      tags: [Notifications]
      parameters:
        - {$ref: '#/components/parameters/Cursor'}
      responses:
        '200':
          description: The inbox, newest first.
          content: {application/json: {schema: {$ref: '#/components/schemas/NotificationPage'}}}
        default: {$ref: '#/components/responses/Error'}
  /notifications/unread-count:
    get:
      operationId: getUnreadNotificationCount
      tags: [Notifications]
      responses:
        '200':
          description: The number on the badge.
          content: {application/json: {schema: {$ref: '#/components/schemas/UnreadCount'}}}
        default: {$ref: '#/components/responses/Error'}
  /notifications/read:
    post:
      operationId: markNotificationsRead
      tags: [Notifications]
      requestBody:
        required: true
        content: {application/json: {schema: {$ref: '#/components/schemas/NotificationReadMarker'}}}
      responses:
        '204':
          description: They no longer count as unread.
        default: {$ref: '#/components/responses/Error'}

  /blocks:
    get:
      operationId: listBlockedUsers
      tags: [Blocks]
      parameters:
        - {$ref: '#/components/parameters/Cursor'}
      responses:
        '200':
          description: The users whom this user blocked, latest first.
          content: {application/json: {schema: {$ref: '#/components/schemas/PublicUserPage'}}}
        default: {$ref: '#/components/responses/Error'}
  /blocks/{id}:
    parameters: [{$ref: '#/components/parameters/Id'}]
    put:
      operationId: blockUser
      tags: [Blocks, Explore, Listings, Trades, Me, Profiles, Notifications]
      description: |
        Also cancels the open trades between the two users.
      responses:
        '204':
          description: The user is blocked.
        default: {$ref: '#/components/responses/Error'}
    delete:
      operationId: unblockUser
      tags: [Blocks, Explore, Listings, Profiles]
      responses:
        '204':
          description: The user is not blocked.
        default: {$ref: '#/components/responses/Error'}
  /reports:
    get:
      operationId: listReports
      tags: [Reports]
      parameters:
        - {$ref: '#/components/parameters/Cursor'}
      responses:
        '200':
          description: The reports that this user filed, newest first.
          content: {application/json: {schema: {$ref: '#/components/schemas/ReportPage'}}}
        default: {$ref: '#/components/responses/Error'}
    post:
      operationId: createReport
      tags: [Reports]
      requestBody:
        required: true
        content: {application/json: {schema: {$ref: '#/components/schemas/NewReport'}}}
      responses:
        '200':
          description: The report.
          content: {application/json: {schema: {$ref: '#/components/schemas/Report'}}}
        default: {$ref: '#/components/responses/Error'}

  /socket.io/:
    get:
      operationId: openSocket
      description: |
        Socket.IO, on the WebSocket transport only, with the JWT in the handshake's `auth.token`. The
        client emits only after `ready`, and refetches its data on every `ready`.
      responses:
        '200':
          description: The payload of each event, by event name.
          content: {application/json: {schema: {$ref: '#/components/schemas/SocketEvents'}}}

components:
  securitySchemes:
    bearerAuth: {type: http, scheme: bearer, bearerFormat: JWT}

  parameters:
    Id: {name: id, in: path, required: true, schema: {type: string, format: uuid}}
    Cursor: {name: cursor, in: query, schema: {type: string, maxLength: 300}}
    NameQuery: {name: q, in: query, schema: {type: string, maxLength: 200}}
    SetCode: {name: set, in: query, schema: {type: string, maxLength: 40}}
    GameFilter: {name: game, in: query, schema: {$ref: '#/components/schemas/GameId'}}
    ConditionFilter: {name: condition, in: query, schema: {$ref: '#/components/schemas/Condition'}}
    FinishFilter: {name: finish, in: query, schema: {$ref: '#/components/schemas/Finish'}}
    RegionFilter: {name: regionId, in: query, schema: {type: string, format: uuid}}

  responses:
    Error:
      description: An error.
      content: {application/json: {schema: {$ref: '#/components/schemas/ApiError'}}}
    Trade:
      description: The trade.
      content: {application/json: {schema: {$ref: '#/components/schemas/Trade'}}}

  schemas:
    # Shared values
    ApiError:
      type: object
      required: [code, message]
      properties:
        code: {$ref: '#/components/schemas/ErrorCode'}
        message: {type: string, description: Technical English. The app translates `code`.}
        field: {type: string}
        isAccountDeleted: {type: boolean, description: 'With `unauthorized`, tells the app to erase its copy of the user''s data.'}
        line: {type: integer, description: The line of an import file that caused the error.}
        limit: {$ref: '#/components/schemas/LimitName'}
        ownedCardId: {type: string, format: uuid, description: The card of an offer that caused the refusal.}
    ErrorCode:
      type: string
      enum:
        - invalid_input
        - unauthorized
        - not_found
        - too_large
        - rate_limited
        - internal_error
        - unavailable
        - limit_reached
        - pro_required
        - invalid_code
        - account_suspended
        - onboarding_required
        - user_blocked
        - card_reserved
        - card_changed
        - collection_full
        - trade_collection_full
        - watchlist_full
        - insufficient_quantity
        - already_listed
        - listing_unavailable
        - own_listing
        - cash_required
        - cards_required
        - empty_offer
        - invalid_trade_state
        - stale_revision
        - own_offer
        - meeting_time_passed
        - outside_check_in_radius
        - outside_check_in_window
        - inaccurate_location
        - already_rated
        - rating_window_closed
        - invalid_credential
        - email_code_required
        - abusive_text
        - empty_file
        - unsupported_file
        - unknown_columns
        - malformed_file
        - too_many_rows
        - game_required
        - invalid_import_state
        - invalid_image
        - invalid_receipt
        - purchase_expired
        - purchase_pending
        - purchase_already_claimed
    LimitName: {type: string, enum: [folders, regions, listings, trades]}
    GameId: {type: string, enum: [magic, pokemon, yugioh, lorcana, onepiece]}
    Condition: {type: string, enum: [M, NM, LP, MP, HP, DMG]}
    Finish: {type: string, enum: [normal, foil]}
    CardLanguage: {type: string, enum: [es, en, ja, fr, de, it, pt, ko, ru, zh-Hans, zh-Hant]}
    Currency:
      type: string
      enum: [USD, EUR, ARS, BOB, CLP, COP, CRC, CUP, DOP, GTQ, HNL, MXN, NIO, PAB, PEN, PYG, UYU, VES]
    Amount: {type: string, pattern: '^[0-9]{1,12}(\.[0-9]{1,2})?$'}
    Money:
      type: object
      required: [amount, currency]
      properties:
        amount: {$ref: '#/components/schemas/Amount'}
        currency: {$ref: '#/components/schemas/Currency'}
    Latitude: {type: number, format: double, minimum: -80, maximum: 80}
    Longitude: {type: number, format: double, minimum: -180, maximum: 180}
    Quantity: {type: integer, minimum: 1, maximum: 999}

    # Accounts
    SignInCodeRequest:
      type: object
      required: [email]
      properties:
        email: {type: string, maxLength: 254}
        language: {$ref: '#/components/schemas/AppLanguage'}
    AppLanguage: {type: string, enum: [es, en]}
    SignInCodeVerification:
      type: object
      required: [email, code]
      properties:
        email: {type: string, maxLength: 254}
        code: {type: string, pattern: '^[0-9]{6}$'}
    Nonce:
      type: object
      required: [nonce]
      properties:
        nonce: {type: string}
    AppleCredential:
      type: object
      required: [identityToken, authorizationCode, nonce]
      properties:
        identityToken: {type: string, minLength: 1, maxLength: 8192}
        authorizationCode: {type: string, minLength: 1, maxLength: 1024}
        nonce: {type: string, minLength: 1, maxLength: 200, description: The raw nonce. The token holds its SHA-256.}
    GoogleCredential:
      type: object
      required: [idToken]
      properties:
        idToken: {type: string, minLength: 1, maxLength: 8192}
    About:
      type: object
      required: [operatorName, supportEmail]
      properties:
        operatorName: {type: string}
        supportEmail: {type: string}
    NotificationTopic: {type: string, enum: [trades, messages, reminders, ratings, watchlist]}
    NotificationTopics: {type: array, uniqueItems: true, items: {$ref: '#/components/schemas/NotificationTopic'}}
    SessionToken:
      type: object
      required: [token]
      properties:
        token: {type: string, description: A JWT whose `sub` is the user id.}
    DisplayName: {type: string, minLength: 3, maxLength: 24}
    GameIds: {type: array, minItems: 1, uniqueItems: true, items: {$ref: '#/components/schemas/GameId'}}
    RegionInput:
      type: object
      required: [name, lat, lng, radiusKm]
      properties:
        name: {type: string, minLength: 1, maxLength: 80}
        lat: {$ref: '#/components/schemas/Latitude'}
        lng: {$ref: '#/components/schemas/Longitude'}
        radiusKm: {type: integer, minimum: 5, maximum: 100}
    Region:
      allOf:
        - {$ref: '#/components/schemas/RegionInput'}
        - type: object
          required: [id]
          properties:
            id: {type: string, format: uuid}
    OnboardingRequest:
      type: object
      required: [displayName, gameIds, currency, hasAcceptedTerms, region]
      properties:
        displayName: {$ref: '#/components/schemas/DisplayName'}
        gameIds: {$ref: '#/components/schemas/GameIds'}
        currency: {$ref: '#/components/schemas/Currency'}
        hasAcceptedTerms:
          type: boolean
          description: The user accepts the terms, and is an adult or meets only with a responsible adult.
        region: {$ref: '#/components/schemas/RegionInput'}
    UserChanges:
      type: object
      properties:
        displayName: {$ref: '#/components/schemas/DisplayName'}
        gameIds: {$ref: '#/components/schemas/GameIds'}
        currency: {$ref: '#/components/schemas/Currency'}
        homeRegionId: {type: string, format: uuid, description: One of the user's regions. Their listings move to it.}
        sharesWatchlistOverlap: {type: boolean}
        mutedTopics: {$ref: '#/components/schemas/NotificationTopics'}
    PublicUser:
      type: object
      required: [id, displayName, avatarUrl, isPro, isDeleted, ratingAvg, ratingCount, tradeCount, createdAt]
      properties:
        id: {type: string, format: uuid}
        displayName: {type: string, description: Empty for a deleted user.}
        avatarUrl: {type: string, nullable: true, description: A path under `/photos`.}
        isPro: {type: boolean}
        isDeleted: {type: boolean}
        ratingAvg: {type: number, format: double, nullable: true}
        ratingCount: {type: integer}
        tradeCount: {type: integer}
        createdAt: {type: string, format: date-time}
    User:
      allOf:
        - {$ref: '#/components/schemas/PublicUser'}
        - type: object
          required:
            - email
            - isOnboarded
            - gameIds
            - currency
            - homeRegionId
            - regions
            - proExpiresAt
            - billingAccountId
            - hasUsedTrial
            - subscription
            - sharesWatchlistOverlap
            - mutedTopics
            - limits
            - usage
          properties:
            email: {type: string}
            isOnboarded: {type: boolean}
            gameIds: {type: array, items: {$ref: '#/components/schemas/GameId'}}
            currency: {$ref: '#/components/schemas/Currency'}
            homeRegionId: {type: string, format: uuid, nullable: true}
            regions: {type: array, items: {$ref: '#/components/schemas/Region'}}
            proExpiresAt: {type: string, format: date-time, nullable: true}
            billingAccountId: {type: string, format: uuid, description: The app passes it to the store with a purchase.}
            hasUsedTrial: {type: boolean}
            subscription: {nullable: true, allOf: [{$ref: '#/components/schemas/Subscription'}]}
            sharesWatchlistOverlap:
              type: boolean
              description: Whether another collector's matches show which of their listings this user watches.
            mutedTopics:
              description: These topics reach the inbox, without a push or an in-app notice.
              allOf: [{$ref: '#/components/schemas/NotificationTopics'}]
            limits:
              description: The free tier's limits. They do not apply while `isPro`.
              allOf: [{$ref: '#/components/schemas/LimitCounts'}]
            usage: {$ref: '#/components/schemas/LimitCounts'}
    LimitCounts:
      type: object
      required: [folders, regions, listings, trades]
      properties:
        folders: {type: integer}
        regions: {type: integer}
        listings: {type: integer}
        trades: {type: integer}

    # Catalog
    CatalogCardId: {type: string, minLength: 1, maxLength: 80}
    CatalogCard:
      type: object
      required: [id, gameId, setCode, setName, number, name, nameEs, imageUrl, rarity, prices]
      properties:
        id: {$ref: '#/components/schemas/CatalogCardId'}
        gameId: {$ref: '#/components/schemas/GameId'}
        setCode: {type: string}
        setName: {type: string}
        number: {type: string}
        name: {type: string}
        nameEs: {type: string, nullable: true}
        imageUrl: {type: string, nullable: true}
        rarity: {type: string}
        prices: {type: array, items: {$ref: '#/components/schemas/ReferencePrice'}}
    CatalogCardPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/CatalogCard'}}
        nextCursor: {type: string, nullable: true}
    CatalogSet:
      type: object
      required: [code, name, cardCount]
      properties:
        code: {type: string}
        name: {type: string}
        cardCount: {type: integer, description: Distinct card numbers.}
    CatalogSetPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/CatalogSet'}}
        nextCursor: {type: string, nullable: true}
    ReferencePrice:
      type: object
      required: [catalogCardId, finish, priceUsd, source, fetchedAt]
      properties:
        catalogCardId: {$ref: '#/components/schemas/CatalogCardId'}
        finish: {$ref: '#/components/schemas/Finish'}
        priceUsd: {$ref: '#/components/schemas/Amount'}
        source: {type: string, description: 'The provider''s name, `import` for a catalog file, or `demo`.'}
        fetchedAt: {type: string, format: date-time}
    ReferencePricePage:
      type: object
      required: [items, nextCursor]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/ReferencePrice'}}
        nextCursor: {type: string, nullable: true}
    ExchangeRate:
      type: object
      required: [currency, unitsPerUsd, fetchedAt]
      properties:
        currency: {$ref: '#/components/schemas/Currency'}
        unitsPerUsd: {type: string, description: A positive decimal.}
        fetchedAt: {type: string, format: date-time}

    # Collection
    CollectionVersion: {type: string, maxLength: 100, description: Opaque.}
    FolderName: {type: string, minLength: 1, maxLength: 40}
    Folder:
      type: object
      required: [id, name, sortOrder]
      properties:
        id: {type: string, format: uuid}
        name: {$ref: '#/components/schemas/FolderName'}
        sortOrder: {type: integer}
    OwnedCard:
      type: object
      required: [id, catalogCardId, folderId, condition, finish, language, quantity, estPrice, reservedQty, createdAt]
      properties:
        id: {type: string, format: uuid}
        catalogCardId: {$ref: '#/components/schemas/CatalogCardId'}
        folderId: {type: string, format: uuid, nullable: true}
        condition: {$ref: '#/components/schemas/Condition'}
        finish: {$ref: '#/components/schemas/Finish'}
        language: {$ref: '#/components/schemas/CardLanguage'}
        quantity: {$ref: '#/components/schemas/Quantity'}
        estPrice: {nullable: true, allOf: [{$ref: '#/components/schemas/Money'}]}
        reservedQty: {type: integer}
        createdAt: {type: string, format: date-time}
    CollectionDelta:
      type: object
      required: [folders, cards, catalogCards, deletedIds, version, hasMore]
      properties:
        folders: {type: array, items: {$ref: '#/components/schemas/Folder'}}
        cards: {type: array, items: {$ref: '#/components/schemas/OwnedCard'}}
        catalogCards: {type: array, items: {$ref: '#/components/schemas/CatalogCard'}}
        deletedIds: {type: array, items: {type: string, format: uuid}}
        version: {$ref: '#/components/schemas/CollectionVersion'}
        hasMore: {type: boolean}
    CollectionPrices:
      type: object
      required: [prices, exchangeRates]
      properties:
        prices: {type: array, items: {$ref: '#/components/schemas/ReferencePrice'}}
        exchangeRates: {type: array, items: {$ref: '#/components/schemas/ExchangeRate'}}
    OwnedCardChanges:
      description: The changed fields. A new card needs all but `folderId` and `estPrice`; null clears those two.
      type: object
      required: [id]
      properties:
        id: {type: string, format: uuid}
        catalogCardId: {$ref: '#/components/schemas/CatalogCardId'}
        folderId:
          type: string
          format: uuid
          nullable: true
          x-go-type: nullable.Nullable[openapi_types.UUID]
          x-go-type-import: {path: github.com/oapi-codegen/nullable}
          x-go-type-skip-optional-pointer: true
          x-omitempty: true
        condition: {$ref: '#/components/schemas/Condition'}
        finish: {$ref: '#/components/schemas/Finish'}
        language: {$ref: '#/components/schemas/CardLanguage'}
        quantity: {$ref: '#/components/schemas/Quantity'}
        estPrice:
          nullable: true
          allOf: [{$ref: '#/components/schemas/Money'}]
          x-go-type: nullable.Nullable[Money]
          x-go-type-skip-optional-pointer: true
          x-omitempty: true
    FolderChanges:
      type: object
      required: [id]
      properties:
        id: {type: string, format: uuid}
        name: {$ref: '#/components/schemas/FolderName'}
        sortOrder: {type: integer, minimum: -1000000, maximum: 1000000}
    CollectionEdit:
      type: object
      required: [id, editedAt, type]
      properties:
        id: {type: string, format: uuid}
        editedAt: {type: string, format: date-time}
        baseVersion: {$ref: '#/components/schemas/CollectionVersion'}
        type: {type: string, enum: [saveCard, deleteCard, saveFolder, deleteFolder]}
        card: {$ref: '#/components/schemas/OwnedCardChanges'}
        folder: {$ref: '#/components/schemas/FolderChanges'}
    CollectionEditBatch:
      type: object
      required: [edits]
      properties:
        edits: {type: array, maxItems: 500, items: {$ref: '#/components/schemas/CollectionEdit'}}
    CollectionEditResult:
      type: object
      required: [id, status]
      properties:
        id: {type: string, format: uuid}
        status: {type: string, enum: [applied, superseded, rejected]}
        code: {$ref: '#/components/schemas/ErrorCode'}
    CollectionEditResults:
      type: object
      required: [results]
      properties:
        results: {type: array, items: {$ref: '#/components/schemas/CollectionEditResult'}}

    # Imports
    ImportFormat:
      type: string
      enum: [trocarta, manabox, moxfield, deckbox, tcgplayer, dragonshield, sorted, collectr, archidekt, delverlens, dreamborn, decklist, spreadsheet]
    Import:
      description: '`totalQuantity` is the sum of the matched, unresolved and skipped quantities.'
      type: object
      required:
        - id
        - state
        - fileName
        - format
        - totalQuantity
        - matchedQuantity
        - unconfirmedQuantity
        - unresolvedQuantity
        - skippedQuantity
        - defaultedConditionQuantity
        - defaultedLanguageQuantity
        - defaultedFinishQuantity
        - folders
        - previouslyImportedAt
        - keptQuantity
        - createdAt
      properties:
        id: {type: string, format: uuid}
        state: {type: string, enum: [preview, committed, undone]}
        fileName: {type: string, description: Empty for pasted text.}
        format: {$ref: '#/components/schemas/ImportFormat'}
        totalQuantity: {type: integer}
        matchedQuantity: {type: integer}
        unconfirmedQuantity: {type: integer, description: The part of `matchedQuantity` that matched by name alone.}
        unresolvedQuantity: {type: integer}
        skippedQuantity: {type: integer}
        defaultedConditionQuantity: {type: integer, description: Matched copies that take `ImportDefaults.condition`.}
        defaultedLanguageQuantity: {type: integer, description: Matched copies that take `ImportDefaults.language`.}
        defaultedFinishQuantity: {type: integer, description: 'Matched copies that become normal, or foil if the printing is foil only.'}
        folders: {type: array, items: {$ref: '#/components/schemas/ImportFolder'}}
        previouslyImportedAt: {type: string, format: date-time, nullable: true, description: When the same content was committed and not undone.}
        keptQuantity: {type: integer, description: The copies that an undo left because their rows had changed.}
        createdAt: {type: string, format: date-time}
    ImportPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/Import'}}
        nextCursor: {type: string, nullable: true}
    ImportFolder:
      type: object
      required: [sourceName, name, quantity, destination]
      properties:
        sourceName: {type: string}
        name: {type: string, description: 'Differs from `sourceName` when that is too long.'}
        quantity: {type: integer}
        destination:
          description: '`unfiled` is a folder over the free limit.'
          type: string
          enum: [existing, created, unfiled]
    ImportRowStatus:
      description: '`unconfirmed` matched by name alone. `kept` is a row that an undo left.'
      type: string
      enum: [matched, unconfirmed, unresolved, skipped, kept]
    ImportRowCause:
      type: string
      enum:
        - card_not_found
        - ambiguous_card
        - missing_name
        - invalid_quantity
        - invalid_condition
        - invalid_language
        - invalid_finish
        - invalid_price
        - unreadable_line
        - unsupported_game
        - proxy
        - wish_list
        - user_skipped
    ImportRow:
      type: object
      required: [index, line, name, printing, gameId, quantity, status, cause, invalidValue, card]
      properties:
        index: {type: integer}
        line: {type: integer}
        name: {type: string, description: As the file has it.}
        printing: {type: string, description: 'The set and number, as the file has them.'}
        gameId: {nullable: true, allOf: [{$ref: '#/components/schemas/GameId'}]}
        quantity: {type: integer}
        status: {$ref: '#/components/schemas/ImportRowStatus'}
        cause: {nullable: true, allOf: [{$ref: '#/components/schemas/ImportRowCause'}]}
        invalidValue: {type: string, description: The cell that an `invalid_` cause refers to.}
        card: {nullable: true, allOf: [{$ref: '#/components/schemas/CatalogCard'}]}
    ImportRowPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/ImportRow'}}
        nextCursor: {type: string, nullable: true}
    ImportRowCorrection:
      description: Matches the row to a printing, with defaults for its invalid cells. Without `catalogCardId`, skips it.
      type: object
      required: [index]
      properties:
        index: {type: integer, minimum: 0}
        catalogCardId: {$ref: '#/components/schemas/CatalogCardId'}
    ImportDefaults:
      description: For empty cells. NM and English when absent.
      type: object
      properties:
        condition: {$ref: '#/components/schemas/Condition'}
        language: {$ref: '#/components/schemas/CardLanguage'}

    # Listings
    ListingMode: {type: string, enum: [trade, sell, either]}
    ListingState: {type: string, enum: [active, reserved, closed]}
    ListingTerms:
      type: object
      required: [mode, quantity]
      properties:
        mode: {$ref: '#/components/schemas/ListingMode'}
        quantity: {$ref: '#/components/schemas/Quantity'}
        askPrice: {nullable: true, allOf: [{$ref: '#/components/schemas/Money'}]}
        note: {type: string, maxLength: 300}
        photoKeys:
          description: Adding a photo needs Pro. When absent, the listing keeps its photos.
          type: array
          maxItems: 4
          uniqueItems: true
          items: {type: string, format: uuid}
        boostRequested: {type: boolean, description: 'Switching it on needs Pro. When absent, it is unchanged.'}
    NewListing:
      allOf:
        - {$ref: '#/components/schemas/ListingTerms'}
        - type: object
          required: [id, ownedCardId]
          properties:
            id: {type: string, format: uuid}
            ownedCardId: {type: string, format: uuid}
    Listing:
      type: object
      required:
        - id
        - userId
        - owner
        - ownedCardId
        - card
        - condition
        - finish
        - language
        - mode
        - quantity
        - reservedQty
        - availableQty
        - askPrice
        - note
        - photoKeys
        - boostRequested
        - boosted
        - state
        - regionLat
        - regionLng
        - distanceKm
        - createdAt
      properties:
        id: {type: string, format: uuid}
        userId: {type: string, format: uuid}
        owner: {$ref: '#/components/schemas/PublicUser'}
        ownedCardId: {type: string, format: uuid}
        card: {$ref: '#/components/schemas/CatalogCard'}
        condition: {$ref: '#/components/schemas/Condition'}
        finish: {$ref: '#/components/schemas/Finish'}
        language: {$ref: '#/components/schemas/CardLanguage'}
        mode: {$ref: '#/components/schemas/ListingMode'}
        quantity: {type: integer}
        reservedQty: {type: integer}
        availableQty: {type: integer, description: The copies that a new proposal can request.}
        askPrice: {description: For one copy., nullable: true, allOf: [{$ref: '#/components/schemas/Money'}]}
        note: {type: string}
        photoKeys: {type: array, items: {type: string, format: uuid}}
        boostRequested: {type: boolean}
        boosted: {type: boolean, description: 'Boost is requested and the owner is Pro.'}
        state: {$ref: '#/components/schemas/ListingState'}
        regionLat: {$ref: '#/components/schemas/Latitude'}
        regionLng: {$ref: '#/components/schemas/Longitude'}
        distanceKm: {type: integer, description: 'From the viewer''s nearest region, between rounded positions.'}
        ownerListingCount: {type: integer, description: 'The owner''s active listings. Absent in a page of listings.'}
        createdAt: {type: string, format: date-time}
    ListingPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/Listing'}}
        nextCursor: {type: string, nullable: true}
    BoostRequest:
      type: object
      required: [boostRequested]
      properties:
        boostRequested: {type: boolean}
    MapPin:
      type: object
      required: [lat, lng, count]
      properties:
        lat: {$ref: '#/components/schemas/Latitude'}
        lng: {$ref: '#/components/schemas/Longitude'}
        count: {type: integer}
    MapPinPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/MapPin'}}
        nextCursor: {type: string, nullable: true}

    # Safe zones
    SafeZoneCategory: {type: string, enum: [store, mall, police, library]}
    SafeZone:
      type: object
      required: [id, name, placeRef, lat, lng, category]
      properties:
        id: {type: string, format: uuid}
        name: {type: string}
        placeRef: {type: string}
        lat: {$ref: '#/components/schemas/Latitude'}
        lng: {$ref: '#/components/schemas/Longitude'}
        category: {$ref: '#/components/schemas/SafeZoneCategory'}
    SafeZoneSuggestion:
      type: object
      required: [id, name, lat, lng, category]
      properties:
        id: {type: string, format: uuid}
        name: {type: string, minLength: 3, maxLength: 80}
        lat: {$ref: '#/components/schemas/Latitude'}
        lng: {$ref: '#/components/schemas/Longitude'}
        category: {$ref: '#/components/schemas/SafeZoneCategory'}
    NearbySafeZone:
      allOf:
        - {$ref: '#/components/schemas/SafeZone'}
        - type: object
          required: [distanceMeters]
          properties:
            distanceMeters: {type: integer}
            counterpartyDistanceKm: {type: integer}
    NearbySafeZonePage:
      type: object
      required: [items, nextCursor]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/NearbySafeZone'}}
        nextCursor: {type: string, nullable: true}

    # Trades
    TradeState:
      type: string
      enum: [proposed, countered, accepted, checking_in, completed, cancelled, expired, declined]
    TradeScope: {type: string, enum: [open, closed]}
    Cash:
      allOf:
        - {$ref: '#/components/schemas/Money'}
        - type: object
          required: [payerId]
          properties:
            payerId: {type: string, format: uuid}
    TradeLine:
      description: |
        Names a listing or an owned card, and moves from its owner to the other party. An owned card is
        the author's own, or one that the current offer, or the last offer of previousTradeId, holds.
      type: object
      required: [quantity]
      properties:
        listingId: {type: string, format: uuid}
        ownedCardId: {type: string, format: uuid}
        quantity: {$ref: '#/components/schemas/Quantity'}
    TradeTerms:
      type: object
      required: [requestedItems, offeredItems, safeZoneId, meetAt]
      properties:
        requestedItems: {type: array, maxItems: 100, items: {$ref: '#/components/schemas/TradeLine'}}
        offeredItems: {type: array, maxItems: 100, items: {$ref: '#/components/schemas/TradeLine'}}
        cash: {nullable: true, allOf: [{$ref: '#/components/schemas/Cash'}]}
        safeZoneId: {type: string, format: uuid}
        meetAt: {type: string, format: date-time}
    NewTrade:
      allOf:
        - {$ref: '#/components/schemas/TradeTerms'}
        - type: object
          required: [id]
          properties:
            id: {type: string, format: uuid}
            listingId: {type: string, format: uuid, description: A listing of the other party. Excludes previousTradeId.}
            previousTradeId: {type: string, format: uuid, description: 'A cancelled, declined or expired trade with the other party.'}
    Counteroffer:
      allOf:
        - {$ref: '#/components/schemas/TradeTerms'}
        - {$ref: '#/components/schemas/Acceptance'}
    Acceptance:
      type: object
      required: [revision]
      properties:
        revision: {type: integer, minimum: 1, description: The revision that the user is answering.}
    CheckInRequest:
      type: object
      required: [lat, lng, accuracyMeters]
      properties:
        lat: {$ref: '#/components/schemas/Latitude'}
        lng: {$ref: '#/components/schemas/Longitude'}
        accuracyMeters: {type: number, format: double, minimum: 0}
    TradeItem:
      type: object
      required: [ownedCardId, listingId, fromUserId, quantity, card, condition, finish, language, askPrice]
      properties:
        ownedCardId: {type: string, format: uuid}
        listingId: {type: string, format: uuid, nullable: true}
        fromUserId: {type: string, format: uuid}
        quantity: {$ref: '#/components/schemas/Quantity'}
        card: {$ref: '#/components/schemas/CatalogCard'}
        condition: {$ref: '#/components/schemas/Condition'}
        finish: {$ref: '#/components/schemas/Finish'}
        language: {$ref: '#/components/schemas/CardLanguage'}
        askPrice:
          description: The asking price of one copy when the offer was made.
          nullable: true
          allOf: [{$ref: '#/components/schemas/Money'}]
    Offer:
      type: object
      required: [revision, offerAuthorId, items, cash, safeZoneId, safeZone, meetAt]
      properties:
        revision: {type: integer}
        offerAuthorId: {type: string, format: uuid}
        items: {type: array, items: {$ref: '#/components/schemas/TradeItem'}}
        cash: {nullable: true, allOf: [{$ref: '#/components/schemas/Cash'}]}
        safeZoneId: {type: string, format: uuid}
        safeZone: {$ref: '#/components/schemas/SafeZone'}
        meetAt: {type: string, format: date-time}
    Trade:
      allOf:
        - {$ref: '#/components/schemas/Offer'}
        - type: object
          required:
            - id
            - listingId
            - proposerId
            - ownerId
            - counterparty
            - state
            - previousOffer
            - proposerCheckInAt
            - ownerCheckInAt
            - completedAt
            - myRatingStars
            - canRate
            - chatChannelId
            - lastMessage
            - unreadCount
            - createdAt
            - updatedAt
          properties:
            id: {type: string, format: uuid}
            listingId: {type: string, format: uuid, nullable: true}
            proposerId: {type: string, format: uuid}
            ownerId: {type: string, format: uuid}
            counterparty: {$ref: '#/components/schemas/PublicUser'}
            state: {$ref: '#/components/schemas/TradeState'}
            previousOffer:
              description: The offer that the current one replaced, while the state is `countered`.
              nullable: true
              allOf: [{$ref: '#/components/schemas/Offer'}]
            proposerCheckInAt: {type: string, format: date-time, nullable: true}
            ownerCheckInAt: {type: string, format: date-time, nullable: true}
            completedAt: {type: string, format: date-time, nullable: true}
            myRatingStars: {type: integer, nullable: true}
            canRate: {type: boolean}
            chatChannelId: {type: string, format: uuid}
            lastMessage: {nullable: true, allOf: [{$ref: '#/components/schemas/Message'}]}
            unreadCount: {type: integer}
            createdAt: {type: string, format: date-time}
            updatedAt: {type: string, format: date-time}
    TradePage:
      type: object
      required: [items, nextCursor]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/Trade'}}
        nextCursor: {type: string, nullable: true}

    # Ratings
    NewRating:
      type: object
      required: [stars]
      properties:
        stars: {type: integer, minimum: 1, maximum: 5}
        comment: {type: string, maxLength: 200}
    Rating:
      type: object
      required: [id, rater, rateeId, stars, comment, createdAt]
      properties:
        id: {type: string, format: uuid}
        rater:
          description: Null once the author has deleted their account.
          nullable: true
          allOf: [{$ref: '#/components/schemas/PublicUser'}]
        rateeId: {type: string, format: uuid}
        stars: {type: integer}
        comment: {type: string, nullable: true}
        createdAt: {type: string, format: date-time}
    RatingPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/Rating'}}
        nextCursor: {type: string, nullable: true}

    # Chat
    MessageKind:
      description: '`text` is written by a user; the rest record trade events. `unfulfillable` is a proposal that can no longer be met.'
      type: string
      enum: [text, proposed, countered, accepted, declined, cancelled, unfulfillable, expired, checked_in, completed]
    Message:
      type: object
      required: [id, channelId, sequence, senderId, kind, text, isFlagged, createdAt]
      properties:
        id: {type: string, format: uuid}
        channelId: {type: string, format: uuid}
        sequence: {type: integer, description: Starts at 1 in each channel. Only the deletion of a member leaves gaps.}
        senderId: {type: string, format: uuid, nullable: true, description: Null when the server acted.}
        kind: {$ref: '#/components/schemas/MessageKind'}
        text: {type: string}
        isFlagged: {type: boolean, description: The text holds a phone number or a link.}
        createdAt: {type: string, format: date-time}
    MessagePage:
      type: object
      required: [items, nextCursor]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/Message'}}
        nextCursor: {type: string, nullable: true}
    ReadMarker:
      type: object
      required: [sequence]
      properties:
        sequence: {type: integer, minimum: 0}

    # Pro
    Store: {type: string, enum: [app_store, google_play]}
    PurchaseReceipt:
      type: object
      required: [store, receipt]
      properties:
        store: {$ref: '#/components/schemas/Store'}
        receipt:
          type: string
          minLength: 1
          maxLength: 20000
          description: The App Store's signed transaction, or Google Play's purchase token.
    Subscription:
      description: The user's purchase that expires last.
      type: object
      required: [store, productId, isTrial, willRenew]
      properties:
        store: {$ref: '#/components/schemas/Store'}
        productId: {type: string}
        isTrial: {type: boolean}
        willRenew: {type: boolean}
    WatchOptions:
      type: object
      required: [alertsOn]
      properties:
        alertsOn: {type: boolean}
        isPrintingPinned: {type: boolean, description: Matches only this printing instead of any.}
    WatchItem:
      type: object
      required: [catalogCardId, card, alertsOn, isPrintingPinned, nearbyListingCount]
      properties:
        catalogCardId: {$ref: '#/components/schemas/CatalogCardId'}
        card: {$ref: '#/components/schemas/CatalogCard'}
        alertsOn: {type: boolean}
        isPrintingPinned: {type: boolean}
        nearbyListingCount: {type: integer, description: Counts up to 100.}
    WatchItemPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/WatchItem'}}
        nextCursor: {type: string, nullable: true}
    WatchStatus:
      type: object
      required: [item]
      properties:
        item: {nullable: true, allOf: [{$ref: '#/components/schemas/WatchItem'}]}
    WatchedPrinting:
      type: object
      required: [catalogCardId, item]
      properties:
        catalogCardId: {$ref: '#/components/schemas/CatalogCardId'}
        item: {$ref: '#/components/schemas/WatchItem'}
    WatchedPrintingPage:
      type: object
      required: [items]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/WatchedPrinting'}}
    Match:
      type: object
      required: [user, distanceKm, theirListings, myListings]
      properties:
        user: {$ref: '#/components/schemas/PublicUser'}
        distanceKm: {type: integer}
        theirListings:
          description: Their listings of cards that I watch, one for each card. Never empty.
          type: array
          items: {$ref: '#/components/schemas/Listing'}
        myListings:
          description: My listings of cards that they watch. Empty when they hide the overlap.
          type: array
          items: {$ref: '#/components/schemas/Listing'}
    MatchPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/Match'}}
        nextCursor: {type: string, nullable: true}
    CollectionStats:
      type: object
      required: [totalValue, cardCount, unpricedCount, history, sets, topCards]
      properties:
        totalValue: {$ref: '#/components/schemas/Money'}
        cardCount: {type: integer}
        unpricedCount: {type: integer}
        history:
          description: Daily values, oldest first. The last one is today's `totalValue`.
          type: array
          items: {$ref: '#/components/schemas/ValueSnapshot'}
        sets:
          description: The sets of the user's cards, most complete first.
          type: array
          items: {$ref: '#/components/schemas/SetCompletion'}
        topCards: {type: array, maxItems: 10, items: {$ref: '#/components/schemas/TopCard'}}
    ValueSnapshot:
      type: object
      required: [date, amount]
      properties:
        date: {type: string, format: date}
        amount: {$ref: '#/components/schemas/Amount'}
    SetCompletion:
      type: object
      required: [gameId, setCode, setName, ownedCount, cardCount, isPartial]
      properties:
        gameId: {$ref: '#/components/schemas/GameId'}
        setCode: {type: string}
        setName: {type: string}
        ownedCount: {type: integer, description: Distinct numbers.}
        cardCount: {type: integer, description: Distinct numbers.}
        isPartial: {type: boolean, description: 'The catalog has only a sample of the set, so `cardCount` is too low.'}
    TopCard:
      type: object
      required: [ownedCardId, card, finish, quantity, value]
      properties:
        ownedCardId: {type: string, format: uuid}
        card: {$ref: '#/components/schemas/CatalogCard'}
        finish: {$ref: '#/components/schemas/Finish'}
        quantity: {$ref: '#/components/schemas/Quantity'}
        value: {description: Of all copies., allOf: [{$ref: '#/components/schemas/Money'}]}
    PhotoPurpose: {type: string, enum: [listing, avatar]}
    Photo:
      type: object
      required: [key]
      properties:
        key: {type: string, format: uuid, description: 'The image is at `/photos/{key}`.'}

    # Notifications
    NotificationKind:
      type: string
      enum:
        - trade_proposed
        - trade_countered
        - trade_accepted
        - trade_declined
        - trade_cancelled
        - trade_expired
        - trade_checked_in
        - trade_completed
        - meeting_reminder
        - message
        - rating_received
        - watch_alert
    NotificationTarget:
      description: What a tap opens. It is also the data of a push.
      type: object
      required: [id, kind, tradeId, listingId]
      properties:
        id: {type: string, format: uuid}
        kind: {$ref: '#/components/schemas/NotificationKind'}
        tradeId: {type: string, format: uuid, nullable: true}
        listingId: {type: string, format: uuid, nullable: true}
    Notification:
      allOf:
        - {$ref: '#/components/schemas/NotificationTarget'}
        - type: object
          required: [actor, card, isRead, createdAt]
          properties:
            actor: {description: The other user., nullable: true, allOf: [{$ref: '#/components/schemas/PublicUser'}]}
            card: {nullable: true, allOf: [{$ref: '#/components/schemas/CatalogCard'}]}
            isRead: {type: boolean}
            createdAt: {type: string, format: date-time}
    NotificationPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/Notification'}}
        nextCursor: {type: string, nullable: true}
    UnreadCount:
      type: object
      required: [unreadCount]
      properties:
        unreadCount: {type: integer}
    NotificationReadMarker:
      description: Names the notifications by id, or all those created up to a time.
      type: object
      properties:
        ids: {type: array, maxItems: 100, items: {type: string, format: uuid}}
        createdUntil: {type: string, format: date-time}
    PushRegistration:
      type: object
      required: [token, language]
      properties:
        token: {type: string, minLength: 1, maxLength: 4096}
        language: {$ref: '#/components/schemas/AppLanguage'}

    # Safety
    PublicUserPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/PublicUser'}}
        nextCursor: {type: string, nullable: true}
    ReportReason: {type: string, enum: [no_show, counterfeit, not_as_described, scam, harassment, spam, inappropriate, other]}
    NewReport:
      description: Each of the four optional ids names content of the target user that the reporter can see.
      type: object
      required: [id, targetUserId, reason]
      properties:
        id: {type: string, format: uuid}
        targetUserId: {type: string, format: uuid}
        reason: {$ref: '#/components/schemas/ReportReason'}
        details: {type: string, maxLength: 500}
        listingId: {type: string, format: uuid}
        tradeId: {type: string, format: uuid}
        messageId: {type: string, format: uuid}
        ratingId: {type: string, format: uuid}
    Report:
      type: object
      required: [id, targetUser, reason, details, state, createdAt]
      properties:
        id: {type: string, format: uuid}
        targetUser: {$ref: '#/components/schemas/PublicUser'}
        reason: {$ref: '#/components/schemas/ReportReason'}
        details: {type: string}
        state: {type: string, enum: [open, upheld, dismissed]}
        createdAt: {type: string, format: date-time}
    ReportPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/Report'}}
        nextCursor: {type: string, nullable: true}

    # Socket.IO
    SocketEvents:
      description: |
        The client emits `join` and `message:send`, both acknowledged with `ack`, and `typing`. The server
        emits `ready` and `collection:changed` without a payload, `message:new` and `trade:state` to every
        socket of both parties, `notification:new` to its recipient's sockets, and `typing` to the other party's sockets that joined the channel.
      type: object
      required: [join, typing, 'message:send', 'message:new', 'trade:state', 'notification:new', ack]
      properties:
        join: {$ref: '#/components/schemas/ChannelReference'}
        typing: {$ref: '#/components/schemas/ChannelReference'}
        'message:send': {$ref: '#/components/schemas/NewMessage'}
        'message:new': {$ref: '#/components/schemas/Message'}
        'trade:state': {$ref: '#/components/schemas/TradeStateEvent'}
        'notification:new': {$ref: '#/components/schemas/Notification'}
        ack: {$ref: '#/components/schemas/SocketAck'}
    ChannelReference:
      type: object
      required: [channelId]
      properties:
        channelId: {type: string, format: uuid}
    NewMessage:
      type: object
      required: [id, channelId, text]
      properties:
        id: {type: string, format: uuid}
        channelId: {type: string, format: uuid}
        text: {type: string, minLength: 1, maxLength: 1000}
    TradeStateEvent:
      type: object
      required: [tradeId, state, revision]
      properties:
        tradeId: {type: string, format: uuid}
        state: {$ref: '#/components/schemas/TradeState'}
        revision: {type: integer}
    SocketAck:
      description: Holds `error` on failure, and the stored `message` after `message:send`.
      type: object
      properties:
        error: {$ref: '#/components/schemas/ApiError'}
        message: {$ref: '#/components/schemas/Message'}
