package tcgcsv_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"trocarta/server/internal/catalog"
	"trocarta/server/internal/database/databasetest"
)

func TestLorcanaProductAdoptsStarterCard(t *testing.T) {
	t.Parallel()
	service := catalog.NewService(databasetest.Open(t, getNow), getNow)
	require.NoError(t, service.EnsureStarterCatalog(t.Context()))
	client := startProvider(t, catalog.GameLorcana, groupFixture{
		id: 1, abbreviation: "1",
		products: []object{buildCard(1, "Ariel - On Human Legs", "1/204")}, prices: []object{buildPrice(1, "Normal", "0.12")},
	}).createClient()

	actual, err := service.SaveRecords(t.Context(), client.FetchRecords(t.Context(), catalog.GameLorcana, builtAt), catalog.WriteOptions{})

	require.NoError(t, err)
	assert.Equal(t, catalog.WriteSummary{RecordCount: 1, UpdatedCardCount: 1, ChangedPriceCount: 1}, actual)
}
