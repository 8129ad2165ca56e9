package catalog_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"trocarta/server/internal/catalog"
)

func TestRestrictionsHideStoredData(t *testing.T) {
	t.Parallel()
	service, db := openService(t)
	saveRecords(t, service, buildProviderRecord("1"))
	pokemon, magic := catalog.GameList{catalog.GamePokemon}, catalog.GameList{catalog.GameMagic}
	withoutPrices, withoutImage := *getCard(t, service, "pokemon-1"), *getCard(t, service, "pokemon-1")
	withoutPrices.Prices, withoutImage.ImageURL = nil, ""

	for name, testCase := range map[string]struct {
		restrictions catalog.Restrictions
		expected     catalog.Card
	}{
		"prices": {catalog.Restrictions{GamesWithoutPrices: pokemon, GamesWithoutImages: magic}, withoutPrices},
		"images": {catalog.Restrictions{GamesWithoutPrices: magic, GamesWithoutImages: pokemon}, withoutImage},
	} {
		t.Run(name, func(t *testing.T) {
			replica := catalog.NewService(db, getToday, catalog.WithRestrictions(testCase.restrictions))

			actualFromDatabase := getCard(t, replica, "pokemon-1")
			require.NoError(t, replica.Refresh(t.Context()))
			actualFromIndex := getCard(t, replica, "pokemon-1")

			assert.Equal(t, testCase.expected, *actualFromDatabase)
			assert.Equal(t, testCase.expected, *actualFromIndex)
		})
	}
}
