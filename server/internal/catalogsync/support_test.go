package catalogsync_test

import (
	"context"
	"iter"
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"trocarta/server/internal/catalog"
	"trocarta/server/internal/catalogsync"
	"trocarta/server/internal/database/databasetest"
)

var (
	today     = time.Date(2027, 1, 10, 0, 0, 0, 0, time.UTC)
	yesterday = today.AddDate(0, 0, -1)
)

func getToday() time.Time { return today }

// fakeSource implements every source interface.
type fakeSource struct {
	builtAt      time.Time
	records      []catalog.Record
	rates        []catalog.ExchangeRate
	spanishNames map[string]string
	// finishDownload runs after the last record. Its error ends the download.
	finishDownload func() error
}

func (fakeSource) GetPriceSource() string { return "Fake" }

func (source fakeSource) FetchBuildTime(context.Context) (time.Time, error) {
	return source.builtAt, nil
}

func (source fakeSource) FetchRates(context.Context) ([]catalog.ExchangeRate, error) {
	return slices.Clone(source.rates), nil
}

func (source fakeSource) FetchSpanishNames(context.Context) (map[string]string, error) {
	return source.spanishNames, nil
}

func (source fakeSource) FetchRecords(_ context.Context, gameID string, builtAt time.Time) iter.Seq2[catalog.Record, error] {
	return func(yield func(catalog.Record, error) bool) {
		for _, record := range source.records {
			record.GameID, record.PricedAt = gameID, builtAt
			if !yield(record, nil) {
				return
			}
		}
		if source.finishDownload == nil {
			return
		}
		if err := source.finishDownload(); err != nil {
			yield(catalog.Record{}, err)
		}
	}
}

func buildRecord(providerID string, price catalog.Cents) catalog.Record {
	return catalog.Record{
		ProviderID: providerID, SetCode: "tst", SetName: "Test", Number: providerID, Name: "Moss Owl",
		ImageURL: "https://images.test/owl.jpg", PriceUSD: price,
	}
}

func buildSource(builtAt time.Time, records ...catalog.Record) fakeSource {
	return fakeSource{builtAt: builtAt, records: records}
}

type fixture struct {
	t       *testing.T
	db      *gorm.DB
	catalog *catalog.Service
	service *catalogsync.Service
}

func newFixture(t *testing.T, options ...catalog.Option) fixture {
	t.Helper()
	t.Parallel()
	db := databasetest.Open(t, getToday)
	catalogService := catalog.NewService(db, getToday, options...)
	return fixture{t: t, db: db, catalog: catalogService, service: catalogsync.NewService(db, catalogService, getToday)}
}

func (f fixture) trySyncMagic(source fakeSource) (catalogsync.GameSummary, error) {
	return f.service.SyncGame(f.t.Context(), source, catalog.GameMagic, func(int) {})
}

func (f fixture) syncMagic(source fakeSource) catalogsync.GameSummary {
	f.t.Helper()
	summary, err := f.trySyncMagic(source)
	require.NoError(f.t, err)
	return summary
}

func (f fixture) searchCards(gameID, text string) []*catalog.Card {
	f.t.Helper()
	page, err := f.catalog.SearchCards(catalog.SearchQuery{GameID: gameID, Text: text})
	require.NoError(f.t, err)
	return page.Items
}

func (f fixture) getOnlyMagicPrice() catalog.ReferencePrice {
	f.t.Helper()
	cards := f.searchCards(catalog.GameMagic, "moss owl")
	require.Len(f.t, cards, 1)
	require.Len(f.t, cards[0].Prices, 1)
	return cards[0].Prices[0]
}
