package catalog_test

import (
	"testing"
	"time"

	"github.com/shopspring/decimal"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"trocarta/server/internal/catalog"
	"trocarta/server/internal/database"
)

func TestGetCardsReadsCardThatReplicaHasNotIndexed(t *testing.T) {
	t.Parallel()
	writer, db := openService(t)
	replica := catalog.NewService(db, getToday)
	saveRecords(t, writer, buildProviderRecord("1"))

	actual, err := replica.GetCards(t.Context(), []string{"pokemon-1", "unknown"})

	require.NoError(t, err)
	assert.Equal(t, map[string]*catalog.Card{"pokemon-1": getCard(t, writer, "pokemon-1")}, actual)
}

func TestGetCardsInTransactionNeedsNoSecondConnection(t *testing.T) {
	t.Parallel()
	writer, db := openService(t)
	saveRecords(t, writer, buildProviderRecord("1"))
	pool, err := db.DB()
	require.NoError(t, err)
	pool.SetMaxOpenConns(1)

	var actual map[string]*catalog.Card
	err = database.Transact(t.Context(), db, func(tx *database.Tx) (err error) {
		actual, err = catalog.NewService(db, getToday).GetCardsInTransaction(tx, []string{"pokemon-1"})
		return err
	})

	require.NoError(t, err)
	assert.Contains(t, actual, "pokemon-1")
}

func TestListPrintingsIncludesCardThatReplicaHasNotIndexed(t *testing.T) {
	t.Parallel()
	writer, db := openService(t)
	saveRecords(t, writer, buildProviderRecord("1"))

	page, err := catalog.NewService(db, getToday).ListPrintings(t.Context(), "pokemon-1", nil)

	require.NoError(t, err)
	assert.Equal(t, []string{"pokemon-1"}, listCardIDs(page.Items))
}

func TestRefreshIndexesWriteOfAnotherReplica(t *testing.T) {
	t.Parallel()
	writer, db := openService(t)
	replica := catalog.NewService(db, getToday)
	saveRecords(t, writer, buildProviderRecord("1"))

	require.NoError(t, replica.Refresh(t.Context()))

	actual := searchCards(t, replica, catalog.SearchQuery{GameID: catalog.GamePokemon, Text: "charizard"})
	assert.Equal(t, []string{"pokemon-1"}, listCardIDs(actual))
}

func TestRefreshKeepsIndexOfUnchangedGame(t *testing.T) {
	t.Parallel()
	service, _ := openService(t)
	saveRecords(t, service, buildProviderRecord("1"))
	expected := getCard(t, service, "pokemon-1")
	otherGame := buildRecord("bolt", "161", "Lightning Bolt")
	otherGame.GameID = catalog.GameMagic

	saveRecords(t, service, otherGame)

	assert.Same(t, expected, getCard(t, service, "pokemon-1"))
}

func TestSaveExchangeRates(t *testing.T) {
	t.Parallel()
	buildRate := func(currency, unitsPerUSD string, fetchedAt time.Time) catalog.ExchangeRate {
		return catalog.ExchangeRate{Currency: currency, UnitsPerUSD: decimal.RequireFromString(unitsPerUSD), FetchedAt: fetchedAt}
	}

	for name, testCase := range map[string]struct {
		rates      []catalog.ExchangeRate
		isRejected bool
		expected   map[string]string
	}{
		"replaces a rate with a newer one": {
			rates: []catalog.ExchangeRate{buildRate("EUR", "0.91234", today.Add(time.Hour))}, expected: map[string]string{"EUR": "0.91234"},
		},
		"ignores an older rate": {
			rates: []catalog.ExchangeRate{buildRate("EUR", "0.5", yesterday)}, expected: map[string]string{"EUR": "0.9"},
		},
		"keeps an omitted currency": {
			rates: []catalog.ExchangeRate{buildRate("MXN", "18", today)}, expected: map[string]string{"EUR": "0.9", "MXN": "18"},
		},
		"stores nothing when a rate is zero": {
			rates:      []catalog.ExchangeRate{buildRate("MXN", "18", today), buildRate("EUR", "0", today)},
			isRejected: true, expected: map[string]string{"EUR": "0.9"},
		},
	} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			service, _ := openService(t)
			require.NoError(t, service.SaveExchangeRates(t.Context(), []catalog.ExchangeRate{buildRate("EUR", "0.9", today)}))

			saveErr := service.SaveExchangeRates(t.Context(), testCase.rates)

			rates, err := service.ListExchangeRates(t.Context())
			require.NoError(t, err)
			actual := map[string]string{}
			for _, rate := range rates {
				actual[rate.Currency] = rate.UnitsPerUSD.String()
			}
			assert.Equal(t, testCase.isRejected, saveErr != nil)
			assert.Equal(t, testCase.expected, actual)
		})
	}
}
