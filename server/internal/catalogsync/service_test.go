package catalogsync_test

import (
	"io"
	"log/slog"
	"testing"
	"time"

	"github.com/shopspring/decimal"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"trocarta/server/internal/catalog"
	"trocarta/server/internal/catalogsync"
	"trocarta/server/internal/jobrun"
)

func failDownload() error { return io.ErrUnexpectedEOF }

func TestSearchShowsSyncedPriceWithSourceAndBuildTime(t *testing.T) {
	f := newFixture(t)

	f.syncMagic(buildSource(yesterday, buildRecord("1", 150)))

	expected := catalog.ReferencePrice{CatalogCardID: "magic-1", Finish: "normal", PriceUSD: 150, Source: "Fake", FetchedAt: yesterday}
	assert.Equal(t, expected, f.getOnlyMagicPrice())
}

func TestUnchangedBuildIsNotDownloaded(t *testing.T) {
	f := newFixture(t)
	source := buildSource(today, buildRecord("1", 150))
	f.syncMagic(source)
	source.finishDownload = failDownload

	actual := f.syncMagic(source)

	assert.Equal(t, catalogsync.GameSummary{IsBuildUnchanged: true}, actual)
}

func TestTruncatedDownloadKeepsLastPrice(t *testing.T) {
	f := newFixture(t)
	f.syncMagic(buildSource(yesterday, buildRecord("1", 150)))
	source := buildSource(today, buildRecord("1", 999), buildRecord("2", 5))
	source.finishDownload = failDownload

	_, err := f.trySyncMagic(source)

	require.ErrorIs(t, err, io.ErrUnexpectedEOF)
	require.NoError(t, f.catalog.Refresh(t.Context()))
	assert.Equal(t, catalog.Cents(150), f.getOnlyMagicPrice().PriceUSD)
}

func TestFailedBuildIsDownloadedAgain(t *testing.T) {
	f := newFixture(t)
	_, err := f.trySyncMagic(buildSource(today))
	require.ErrorContains(t, err, "0 valid")

	actual := f.syncMagic(buildSource(today, buildRecord("1", 150)))

	assert.EqualValues(t, 1, actual.CreatedCardCount)
}

func TestNullPriceKeepsLastPriceAndDate(t *testing.T) {
	f := newFixture(t)
	f.syncMagic(buildSource(yesterday, buildRecord("1", 150)))
	expected := f.getOnlyMagicPrice()

	f.syncMagic(buildSource(today, buildRecord("1", 0)))

	assert.Equal(t, expected, f.getOnlyMagicPrice())
}

func TestInvalidRecordIsSkipped(t *testing.T) {
	f := newFixture(t)

	actual := f.syncMagic(buildSource(today, buildRecord("1", 150), buildRecord("2", -1), buildRecord("3", 150)))

	assert.Equal(t, 1, actual.SkippedRecordCount)
	assert.EqualValues(t, 2, actual.CreatedCardCount)
}

func TestRecordWithMalformedPriceIsWrittenAndCounted(t *testing.T) {
	f := newFixture(t)
	malformed := buildRecord("2", 0)
	malformed.HasMalformedPrice = true

	actual := f.syncMagic(buildSource(today, buildRecord("1", 150), malformed))

	assert.Equal(t, 1, actual.MalformedPriceCount)
	assert.EqualValues(t, 2, actual.CreatedCardCount)
}

func TestBuildTimeInFutureIsRejected(t *testing.T) {
	f := newFixture(t)

	_, err := f.trySyncMagic(buildSource(today.AddDate(1, 0, 0), buildRecord("1", 0)))

	require.ErrorContains(t, err, "build time 2028-01-10T00:00:00Z is in the future")
}

func TestDownloadHoldsNoConnection(t *testing.T) {
	f := newFixture(t)
	pool, err := f.db.DB()
	require.NoError(t, err)
	actualConnectionCount := -1
	source := buildSource(today, buildRecord("1", 150))
	source.finishDownload = func() error {
		actualConnectionCount = pool.Stats().InUse
		return nil
	}

	f.syncMagic(source)

	assert.Zero(t, actualConnectionCount)
}

func TestFailedJobsDoNotStopLaterGame(t *testing.T) {
	f := newFixture(t)
	queue := f.service.BuildQueue(catalogsync.Sources{
		Rates: fakeSource{}, MagicSpanishNames: fakeSource{},
		Games: []catalogsync.GameSource{
			{GameID: catalog.GameMagic, Source: fakeSource{builtAt: today, finishDownload: failDownload}},
			{GameID: catalog.GamePokemon, Source: buildSource(today, buildRecord("1", 150))},
		},
	}, slog.New(slog.DiscardHandler))

	err := jobrun.NewRunner(f.db, getToday).RunDueJobs(t.Context(), queue)

	require.ErrorIs(t, err, io.ErrUnexpectedEOF)
	assert.Len(t, f.searchCards(catalog.GamePokemon, "moss owl"), 1)
}

func TestRestrictedDataIsNotStored(t *testing.T) {
	games := catalog.GameList{catalog.GameMagic}
	f := newFixture(t, catalog.WithRestrictions(catalog.Restrictions{GamesWithoutPrices: games, GamesWithoutImages: games}))

	f.syncMagic(buildSource(today, buildRecord("1", 150)))

	actual, err := catalog.NewService(f.db, getToday).GetCards(t.Context(), []string{"magic-1"})
	require.NoError(t, err)
	assert.Empty(t, actual["magic-1"].Prices)
	assert.Empty(t, actual["magic-1"].ImageURL)
}

func syncSpanishName(t *testing.T, f fixture) {
	t.Helper()
	_, err := f.service.SyncSpanishNames(t.Context(), fakeSource{spanishNames: map[string]string{"Moss Owl": "Búho de musgo"}}, catalog.GameMagic)
	require.NoError(t, err)
}

func TestSpanishNameFindsStoredCard(t *testing.T) {
	f := newFixture(t)
	f.syncMagic(buildSource(today, buildRecord("1", 150)))

	syncSpanishName(t, f)

	assert.Len(t, f.searchCards(catalog.GameMagic, "buho"), 1)
}

func TestSpanishNameFindsCardThatIsSyncedLater(t *testing.T) {
	f := newFixture(t)
	syncSpanishName(t, f)

	f.syncMagic(buildSource(today, buildRecord("1", 150)))

	assert.Len(t, f.searchCards(catalog.GameMagic, "buho"), 1)
}

func TestOnlySupportedCurrenciesAreStored(t *testing.T) {
	f := newFixture(t)
	source := fakeSource{rates: []catalog.ExchangeRate{
		{Currency: "JPY", UnitsPerUSD: decimal.NewFromInt(150)}, {Currency: "MXN", UnitsPerUSD: decimal.NewFromInt(18)},
	}}

	_, err := f.service.SyncExchangeRates(t.Context(), source)

	require.NoError(t, err)
	actual, err := f.catalog.ListExchangeRates(t.Context())
	require.NoError(t, err)
	assert.Equal(t, []catalog.ExchangeRate{{Currency: "MXN", UnitsPerUSD: decimal.NewFromInt(18), FetchedAt: today}}, actual)
}

func TestRateKeepsProviderDateUnlessItIsAhead(t *testing.T) {
	f := newFixture(t)
	source := fakeSource{rates: []catalog.ExchangeRate{
		{Currency: "EUR", UnitsPerUSD: decimal.NewFromInt(1), FetchedAt: today.AddDate(0, 0, 1)},
		{Currency: "VES", UnitsPerUSD: decimal.NewFromInt(300), FetchedAt: yesterday},
	}}

	_, err := f.service.SyncExchangeRates(t.Context(), source)

	require.NoError(t, err)
	actual, err := f.catalog.ListExchangeRates(t.Context())
	require.NoError(t, err)
	require.Len(t, actual, 2)
	assert.Equal(t, []time.Time{today, yesterday}, []time.Time{actual[0].FetchedAt, actual[1].FetchedAt})
}
