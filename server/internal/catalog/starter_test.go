package catalog_test

import (
	"context"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"trocarta/server/internal/catalog"
)

func TestStarterCatalogHasAtLeast100CardsOfEachGame(t *testing.T) {
	t.Parallel()
	cardCounts := map[string]int{}

	for record, err := range catalog.ReadStarterRecords() {
		require.NoError(t, err)
		cardCounts[record.GameID]++
	}

	assert.Len(t, cardCounts, 5)
	for gameID, cardCount := range cardCounts {
		assert.GreaterOrEqual(t, cardCount, 100, gameID)
	}
}

func TestStarterCatalogHasNoProviderData(t *testing.T) {
	t.Parallel()
	for record, err := range catalog.ReadStarterRecords() {
		require.NoError(t, err)
		assert.Empty(t, record.ProviderID+record.ImageURL, record.ID)
		assert.Zero(t, record.PriceUSD+record.FoilPriceUSD, record.ID)
	}
}

func TestEnsureStarterCatalogLoadsWholeBaseSet(t *testing.T) {
	t.Parallel()
	service, _ := openService(t)

	require.NoError(t, service.EnsureStarterCatalog(t.Context()))

	assert.Contains(t, service.ListSets(catalog.GamePokemon), catalog.Set{Code: "BS", Name: "Base Set", CardCount: 102})
}

func TestEnsureStarterCatalogKeepsAdoptedCard(t *testing.T) {
	t.Parallel()
	service, db := openService(t)
	require.NoError(t, service.EnsureStarterCatalog(t.Context()))
	saveRecords(t, service, buildProviderRecord("1"))
	expectedVersions := readVersions(t, db)

	require.NoError(t, service.EnsureStarterCatalog(t.Context()))

	assert.Equal(t, "Rare", getCard(t, service, "pokemon-bs-4").Rarity)
	assert.Equal(t, expectedVersions, readVersions(t, db))
}

func TestEnsureStarterCatalogDoesNotDuplicateImportedCard(t *testing.T) {
	t.Parallel()
	service, _ := openService(t)
	saveRecords(t, service, buildProviderRecord("1"))

	require.NoError(t, service.EnsureStarterCatalog(t.Context()))

	actual := searchCards(t, service, catalog.SearchQuery{GameID: catalog.GamePokemon, Text: "charizard 4/102"})
	assert.Equal(t, []string{"pokemon-1"}, listCardIDs(actual))
}

func TestDeckExclusiveMachampAdoptsBaseSetCard(t *testing.T) {
	t.Parallel()
	service, _ := openService(t)
	require.NoError(t, service.EnsureStarterCatalog(t.Context()))
	record := buildProviderRecord("42425")
	record.SetCode, record.SetName, record.Number, record.Name = "PR-1840", "Deck Exclusives", "008/102", "Machamp"

	saveRecords(t, service, record)

	actual := getCard(t, service, "pokemon-bs-8")
	assert.NotEmpty(t, actual.Prices)
	assert.Equal(t, "BS", actual.SetCode)
}

func TestEnsureStarterCatalogDoesNotWaitForWriterWhenComplete(t *testing.T) {
	t.Parallel()
	service, db := openService(t)
	require.NoError(t, service.EnsureStarterCatalog(t.Context()))
	writer := db.Begin()
	defer writer.Rollback()
	require.NoError(t, writer.Exec("LOCK TABLE catalog_versions IN EXCLUSIVE MODE").Error)
	ctx, cancel := context.WithTimeout(t.Context(), 30*time.Second)
	defer cancel()

	assert.NoError(t, catalog.NewService(db, getToday).EnsureStarterCatalog(ctx))
}
