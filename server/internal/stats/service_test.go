package stats_test

import (
	"fmt"
	"testing"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"trocarta/server/internal/api"
	"trocarta/server/internal/apitest"
	"trocarta/server/internal/app"
	"trocarta/server/internal/catalog"
)

func TestEmptyCollectionHasOnlyTodaysPoint(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	server.CreateUser().AddCard("ten-1", 1)

	actual := server.CreateProUser().Get("/stats")

	expected := fmt.Sprintf(`{"totalValue": {"amount": "0.00", "currency": "EUR"}, "cardCount": 0, "unpricedCount": 0,
		"history": [{"date": %q, "amount": "0.00"}], "sets": [], "topCards": []}`, server.Clock.Now().Format("2006-01-02"))
	assert.JSONEq(t, expected, string(actual.Body))
}

func TestTotalAddsOwnAndReferencePrices(t *testing.T) {
	t.Parallel()
	user := startServer(t).CreateProUser()
	user.AddCard("ten-10", 2)
	card := apitest.NewCard("ten-1", 3)
	card.EstPrice.Set(api.Money{Amount: "1.50", Currency: api.CurrencyEUR})
	user.SaveCard(card)

	actual := getStats(user).TotalValue

	assert.Equal(t, api.Money{Amount: "21.90", Currency: api.CurrencyEUR}, actual)
}

func TestRestrictedPricesAreLeftOut(t *testing.T) {
	t.Parallel()
	user := startServer(t).StartReplica(func(config *app.Config, _ *app.Dependencies) {
		config.CatalogRestrictions.GamesWithoutPrices = catalog.GameList{catalog.GamePokemon}
	}).CreateProUser()
	user.AddCard("ten-10", 2)

	actual := getStats(user).UnpricedCount

	assert.Equal(t, 2, actual)
}

func TestTopCardsAreTenMostValuableRows(t *testing.T) {
	t.Parallel()
	user := startServer(t).CreateProUser()
	cardIDs := lo.Times(10, func(index int) uuid.UUID { return user.AddCard(fmt.Sprint("ten-", 10-index), 1) })
	bulkCardID := user.AddCard("ten-2", 50)

	actual := lo.Map(getStats(user).TopCards, func(card api.TopCard, _ int) uuid.UUID { return card.OwnedCardID })

	assert.Equal(t, append([]uuid.UUID{bulkCardID}, cardIDs[:9]...), actual)
}

func TestTopCardValueCoversAllCopies(t *testing.T) {
	t.Parallel()
	user := startServer(t).CreateProUser()
	user.AddCard("ten-10", 3)

	actual := getStats(user).TopCards[0].Value

	assert.Equal(t, api.Money{Amount: "26.10", Currency: api.CurrencyEUR}, actual)
}

func TestTopCardsOmitUnpricedRows(t *testing.T) {
	t.Parallel()
	user := startServer(t).CreateProUser()
	user.AddCard(apitest.PikachuID, 1)

	assert.Empty(t, getStats(user).TopCards)
}
