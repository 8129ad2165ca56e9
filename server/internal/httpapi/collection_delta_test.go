package httpapi_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"trocarta/server/internal/api"
	"trocarta/server/internal/apitest"
	"trocarta/server/internal/catalog"
	"trocarta/server/internal/collectionsync"
)

// duplicateCardRow inserts rowCount copies of a row, with its version.
func duplicateCardRow(user *apitest.User, cardID uuid.UUID, rowCount int) {
	err := user.Server.App.DB.Exec(`INSERT INTO owned_cards
		SELECT duplicate.* FROM owned_cards AS original,
			(SELECT gen_random_uuid() AS id FROM generate_series(1, ?::integer)) AS generated,
			jsonb_populate_record(original, to_jsonb(generated)) AS duplicate
		WHERE original.id = ?`, rowCount, cardID).Error
	require.NoError(user.T, err)
}

func TestNewUsersCollectionHasEmptyLists(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	server.CreateUser().AddCard(apitest.CharizardID, 1)

	actual := server.CreateUser().Get("/collection")

	assert.JSONEq(t, `{"folders": [], "cards": [], "catalogCards": [], "deletedIds": [], "version": "0", "hasMore": false}`, string(actual.Body))
}

func TestCollectionRequiresSession(t *testing.T) {
	t.Parallel()
	client := apitest.StartServer(t).NewClient("")

	client.Get("/collection").AssertError(http.StatusUnauthorized, api.ErrorCodeUnauthorized)
}

func TestDeltaHoldsOnlyRowsChangedAfterVersion(t *testing.T) {
	t.Parallel()
	user := apitest.StartServer(t).CreateUser()
	user.AddFolder("Cambios")
	user.AddCard(apitest.PikachuID, 1)
	deletedCardID := user.AddCard(apitest.LightningBoltID, 1)
	previousVersion := user.GetCollection().Version
	addedCardID := user.AddCard(apitest.CharizardID, 1)
	user.ApplyEdits(user.NewDeleteCardEdit(deletedCardID))

	actual := getCollectionDelta(user, previousVersion)

	assert.Empty(t, actual.Folders)
	assert.Equal(t, []api.OwnedCard{user.GetOwnedCard(addedCardID)}, actual.Cards)
	assert.Equal(t, []uuid.UUID{deletedCardID}, actual.DeletedIds)
}

func TestDeltaHoldsEachCatalogCardOnce(t *testing.T) {
	t.Parallel()
	user := apitest.StartServer(t).CreateUser()
	user.AddCard(apitest.CharizardID, 1)
	user.AddCard(apitest.CharizardID, 2)

	actual := user.GetCollection().CatalogCards

	require.Len(t, actual, 1)
	assert.Equal(t, "Charizard", actual[0].Name)
}

func TestDeltaHoldsReservation(t *testing.T) {
	t.Parallel()
	user := apitest.StartServer(t).CreateUser()
	cardID := user.AddCard(apitest.CharizardID, 3)
	previousVersion := user.GetCollection().Version
	reserveLines(user, newCardLine(cardID, 2))

	actual := getCollectionDelta(user, previousVersion).Cards

	require.Len(t, actual, 1)
	assert.Equal(t, 2, actual[0].ReservedQty)
}

func TestDeltaPagesThroughRowsOfOneVersion(t *testing.T) {
	t.Parallel()
	user := apitest.StartServer(t).CreateUser()
	duplicateCardRow(user, user.AddCard(apitest.PikachuID, 1), collectionsync.DeltaPageSize)

	firstPage := user.GetCollection()
	secondPage := getCollectionDelta(user, firstPage.Version)

	assert.Equal(t, []bool{true, false}, []bool{firstPage.HasMore, secondPage.HasMore})
	assert.Len(t, firstPage.Cards, collectionsync.DeltaPageSize)
	require.Len(t, secondPage.Cards, 1)
	assert.NotContains(t, firstPage.Cards, secondPage.Cards[0])
}

func TestDeltaHoldsDeletionMadeBetweenPages(t *testing.T) {
	t.Parallel()
	user := apitest.StartServer(t).CreateUser()
	duplicateCardRow(user, user.AddCard(apitest.PikachuID, 1), collectionsync.DeltaPageSize)
	firstPage := user.GetCollection()
	user.ApplyEdits(user.NewDeleteCardEdit(firstPage.Cards[0].ID))

	actual := getCollectionDelta(user, firstPage.Version)

	assert.Equal(t, []uuid.UUID{firstPage.Cards[0].ID}, actual.DeletedIds)
}

func TestDeltaRefusesVersionThatServerNeverIssued(t *testing.T) {
	t.Parallel()
	user := apitest.StartServer(t).CreateUser()

	for _, sinceVersion := range []string{"text", "-1", "0:text", "7"} {
		actual := user.Get("/collection?sinceVersion="+sinceVersion).AssertError(http.StatusBadRequest, api.ErrorCodeInvalidInput)

		assert.Equal(t, new("sinceVersion"), actual.Field)
	}
}

func TestCollectionPricesCoverOnlyOwnedCards(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	require.NoError(t, server.App.DB.Exec(`INSERT INTO reference_prices SELECT id, 'foil', 3.5, 'import', now() FROM catalog_cards;
		UPDATE catalog_versions SET version = version + 1`).Error)
	require.NoError(t, server.App.Catalog.Refresh(t.Context()))
	user := server.CreateUser()
	user.AddCard(apitest.CharizardID, 1)
	user.ApplyEdits(user.NewDeleteCardEdit(user.AddCard(apitest.PikachuID, 1)))
	server.CreateUser().AddCard(apitest.LightningBoltID, 1)

	actual := apitest.DecodeBody[api.CollectionPrices](user.Get("/collection/prices")).Prices

	require.Len(t, actual, 1)
	expected := api.ReferencePrice{CatalogCardID: apitest.CharizardID, Finish: api.FinishFoil, PriceUsd: "3.50", Source: "import", FetchedAt: actual[0].FetchedAt}
	assert.Equal(t, expected, actual[0])
}

func TestCollectionPricesIncludeExchangeRates(t *testing.T) {
	t.Parallel()
	user := apitest.StartServer(t).CreateUser()
	fetchedAt := user.Server.Clock.Now()
	rate := catalog.ExchangeRate{Currency: "MXN", UnitsPerUSD: decimal.RequireFromString("17.25"), FetchedAt: fetchedAt}
	require.NoError(t, user.Server.App.Catalog.SaveExchangeRates(t.Context(), []catalog.ExchangeRate{rate}))

	actual := apitest.DecodeBody[api.CollectionPrices](user.Get("/collection/prices")).ExchangeRates

	assert.Contains(t, actual, api.ExchangeRate{Currency: api.CurrencyMXN, UnitsPerUsd: "17.25", FetchedAt: fetchedAt})
}
