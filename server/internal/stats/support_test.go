package stats_test

import (
	"strconv"
	"testing"
	"time"

	"github.com/samber/lo"
	"github.com/shopspring/decimal"
	"github.com/stretchr/testify/require"

	"trocarta/server/internal/api"
	"trocarta/server/internal/apitest"
	"trocarta/server/internal/catalog"
)

const day = 24 * time.Hour

// startServer has the rate 0.87 EUR per USD, and a set "ten" whose cards "ten-1" to "ten-10" cost their
// number in USD.
func startServer(t testing.TB) *apitest.Server {
	server := apitest.StartServer(t)
	saveRate(t, server, "EUR", "0.87")
	saveRecords(t, server, buildSet("ten", 10)...)
	return server
}

func buildSet(setCode string, cardCount int) []catalog.Record {
	return lo.Times(cardCount, func(index int) catalog.Record { return buildRecord(setCode, index+1) })
}

func buildRecord(setCode string, number int) catalog.Record {
	id := setCode + "-" + strconv.Itoa(number)
	return catalog.Record{
		ID: id, GameID: catalog.GamePokemon, SetCode: setCode, SetName: setCode, Number: strconv.Itoa(number), Name: id,
		PriceUSD: catalog.Cents(number * 100),
	}
}

func buildAlternateArt(setCode string, number int) catalog.Record {
	record := buildRecord(setCode, number)
	record.ID, record.Name = "alternate-"+record.ID, record.Name+" (Alternate Art)"
	return record
}

func saveRecords(t testing.TB, server *apitest.Server, records ...catalog.Record) {
	pricedAt := server.Clock.Now()
	_, err := server.App.Catalog.SaveRecords(t.Context(), func(yield func(catalog.Record, error) bool) {
		for index, record := range records {
			record.Position, record.PricedAt = index+1, pricedAt
			if !yield(record, nil) {
				return
			}
		}
	}, catalog.WriteOptions{})
	require.NoError(t, err)
}

func saveRate(t testing.TB, server *apitest.Server, currency, unitsPerUSD string) {
	rate := catalog.ExchangeRate{Currency: currency, UnitsPerUSD: decimal.RequireFromString(unitsPerUSD), FetchedAt: server.Clock.Now()}
	require.NoError(t, server.App.Catalog.SaveExchangeRates(t.Context(), []catalog.ExchangeRate{rate}))
}

func getStats(user *apitest.User) api.CollectionStats {
	return apitest.DecodeBody[api.CollectionStats](user.Get("/stats"))
}
