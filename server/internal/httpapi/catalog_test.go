package httpapi_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"trocarta/server/internal/api"
	"trocarta/server/internal/apitest"
	"trocarta/server/internal/app"
	"trocarta/server/internal/catalog"
)

func importCharizardPrice(t *testing.T, server *apitest.Server) {
	t.Helper()
	line := `{"providerId":"1","gameId":"pokemon","setCode":"BS","setName":"Base Set","number":"004/102",` +
		`"name":"Charizard","foilPriceUsd":"310","pricedAt":"2025-01-10"}`
	_, err := server.App.Catalog.Import(t.Context(), strings.NewReader(line), catalog.WriteOptions{PriceSource: "TCGplayer"})
	require.NoError(t, err)
}

const charizardPriceJSON = `{"catalogCardId":"pokemon-bs-4","finish":"foil","priceUsd":"310.00","source":"TCGplayer","fetchedAt":"2025-01-10T00:00:00Z"}`

func TestSearchCatalogReturnsCardWithPrices(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	importCharizardPrice(t, server)

	actual := server.CreateUser().Get("/catalog/search?game=pokemon&q=charizard+4/102")

	expected := `{"nextCursor":null,"items":[{"id":"pokemon-bs-4","gameId":"pokemon","setCode":"BS","setName":"Base Set",
		"number":"004/102","name":"Charizard","nameEs":null,"imageUrl":null,"rarity":"Holo Rare","prices":[` + charizardPriceJSON + `]}]}`
	assert.JSONEq(t, expected, string(actual.Body))
}

func TestResponsesOmitStoredPricesOfRestrictedGame(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t, func(config *app.Config, _ *app.Dependencies) {
		config.CatalogRestrictions.GamesWithoutPrices = catalog.GameList{catalog.GamePokemon}
	})
	importCharizardPrice(t, server)
	user := server.CreateUser()
	user.AddCard(apitest.CharizardID, 1)

	for _, path := range []string{"/catalog/search?game=pokemon&q=charizard", "/collection", "/collection/prices"} {
		actual := user.Get(path)

		actual.RequireStatus(http.StatusOK)
		assert.NotContains(t, string(actual.Body), "310.00", path)
	}
}

func TestSearchCatalogFiltersSpanishNameBySet(t *testing.T) {
	t.Parallel()
	user := apitest.StartServer(t).CreateUser()

	actual := apitest.DecodeBody[api.CatalogCardPage](user.Get("/catalog/search?game=yugioh&q=mago+oscuro&set=SDY"))

	require.Len(t, actual.Items, 1)
	assert.Equal(t, "SDY-006", actual.Items[0].Number)
}

func TestSearchCatalogContinuesAtCursor(t *testing.T) {
	t.Parallel()
	user := apitest.StartServer(t).CreateUser()
	const path = "/catalog/search?game=onepiece&q=op01"
	firstPage := apitest.DecodeBody[api.CatalogCardPage](user.Get(path))
	require.NotNil(t, firstPage.NextCursor)

	secondPage := apitest.DecodeBody[api.CatalogCardPage](user.Get(path + "&cursor=" + *firstPage.NextCursor))

	require.NotEmpty(t, secondPage.Items)
	assert.NotContains(t, firstPage.Items, secondPage.Items[0])
}

func TestSearchCatalogReturnsEmptyArrayWithoutMatch(t *testing.T) {
	t.Parallel()
	user := apitest.StartServer(t).CreateUser()

	actual := user.Get("/catalog/search?game=magic&q=zzzzzz")

	assert.JSONEq(t, `{"items":[],"nextCursor":null}`, string(actual.Body))
}

func TestSearchCatalogRequiresToken(t *testing.T) {
	t.Parallel()
	client := apitest.StartServer(t).NewClient("")

	client.Get("/catalog/search?game=magic&q=bolt").AssertError(http.StatusUnauthorized, api.ErrorCodeUnauthorized)
}

func TestCatalogRoutesRejectInvalidInput(t *testing.T) {
	t.Parallel()
	user := apitest.StartServer(t).CreateUser()

	for name, path := range map[string]string{
		"unknown game":         "/catalog/search?game=digimon&q=agumon",
		"long query":           "/catalog/search?game=magic&q=" + strings.Repeat("a", 201),
		"malformed cursor":     "/catalog/search?game=magic&q=bolt&cursor=x",
		"too many ids":         "/prices?ids=" + strings.Repeat("a,", 200) + "a",
		"NUL in ids":           "/prices?ids=a%00",
		"invalid UTF-8 in ids": "/prices?ids=a%FF",
		"NUL in id":            "/catalog/cards/a%00/printings",
	} {
		t.Run(name, func(t *testing.T) {
			assert.Equal(t, http.StatusBadRequest, user.Get(path).Status)
		})
	}
}

func TestListCatalogSetsCountsCards(t *testing.T) {
	t.Parallel()
	user := apitest.StartServer(t).CreateUser()

	actual := apitest.DecodeBody[api.CatalogSetPage](user.Get("/catalog/sets?game=pokemon"))

	assert.Contains(t, actual.Items, api.CatalogSet{Code: "BS", Name: "Base Set", CardCount: 102})
}

func TestListCardPrintingsOrdersBySetName(t *testing.T) {
	t.Parallel()
	user := apitest.StartServer(t).CreateUser()

	page := apitest.DecodeBody[api.CatalogCardPage](user.Get("/catalog/cards/magic-m10-146/printings"))

	var actual []string
	for _, card := range page.Items {
		actual = append(actual, card.SetName)
	}
	assert.Equal(t, []string{"Limited Edition Alpha", "Magic 2010", "Magic 2011"}, actual)
}

func TestListCardPrintingsRejectsUnknownCard(t *testing.T) {
	t.Parallel()
	user := apitest.StartServer(t).CreateUser()

	user.Get("/catalog/cards/unknown/printings").AssertError(http.StatusNotFound, api.ErrorCodeNotFound)
}

func TestListPricesReturnsEachKnownPriceOnce(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	importCharizardPrice(t, server)

	actual := server.CreateUser().Get("/prices?ids=pokemon-bs-4,pokemon-bs-5,unknown,pokemon-bs-4")

	assert.JSONEq(t, `{"items":[`+charizardPriceJSON+`],"nextCursor":null}`, string(actual.Body))
}
