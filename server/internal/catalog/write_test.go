package catalog_test

import (
	"errors"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"trocarta/server/internal/catalog"
)

func TestSaveRecordsAdoptsCardWithSameNormalizedPrinting(t *testing.T) {
	t.Parallel()
	service, db := openService(t)
	starter := buildRecord("starter", "4/102", "CHARIZARD")
	starter.SetCode = "bs"
	saveRecords(t, service, starter)

	saveRecords(t, service, buildProviderRecord("1"))

	assert.Equal(t, []string{"starter"}, listStoredIDs(t, db))
	assert.Equal(t, "https://images.test/4.jpg", getCard(t, service, "starter").ImageURL)
}

func TestSaveRecordsKeepsProductsOfOnePrintingDistinct(t *testing.T) {
	t.Parallel()
	service, db := openService(t)
	saveRecords(t, service, buildRecord("starter", "4/102", "Charizard"))

	saveRecords(t, service, buildProviderRecord("1"), buildProviderRecord("2"))
	saveRecords(t, service, buildProviderRecord("3"))

	assert.Equal(t, []string{"pokemon-2", "pokemon-3", "starter"}, listStoredIDs(t, db))
}

func TestSaveRecordsKeepsIDWhenProviderRenamesProduct(t *testing.T) {
	t.Parallel()
	service, db := openService(t)
	saveRecords(t, service, buildRecord("starter", "4/102", "Charizard"))
	record := buildProviderRecord("1")
	saveRecords(t, service, record)

	record.Name, record.SetCode = "Charizard (Unlimited)", "BS1"
	saveRecords(t, service, record)

	assert.Equal(t, []string{"starter"}, listStoredIDs(t, db))
	assert.Equal(t, record.Name, getCard(t, service, "starter").Name)
}

func TestSaveRecordsChoosesSameSetForRepeatedProductInAnyOrder(t *testing.T) {
	t.Parallel()
	service, _ := openService(t)
	baseSet, promos := buildProviderRecord("1"), buildProviderRecord("1")
	promos.SetCode = "PR"
	saveRecords(t, service, baseSet, promos)

	actual := saveRecords(t, service, promos, baseSet)

	assert.Equal(t, catalog.WriteSummary{RecordCount: 2}, actual)
}

func TestSaveRecordsKeepsValuesThatRecordLacks(t *testing.T) {
	t.Parallel()
	service, _ := openService(t)
	saveRecords(t, service, buildProviderRecord("1"))
	expected := *getCard(t, service, "pokemon-1")
	expected.SetName = "Renamed"
	sparse := buildRecord("pokemon-1", "004/102", "Charizard")
	sparse.SetName, sparse.Rarity = "Renamed", ""

	saveRecords(t, service, sparse)

	assert.Equal(t, &expected, getCard(t, service, "pokemon-1"))
}

func TestSaveRecordsUpdatesPrice(t *testing.T) {
	t.Parallel()
	for name, testCase := range map[string]struct {
		dayOffset      int
		expectedPrice  string
		expectedSource string
	}{
		"ignores an older price":               {-1, "10.50", "import"},
		"accepts a correction of the same day": {0, "0.07", "TCGplayer"},
		"accepts a newer price":                {1, "0.07", "TCGplayer"},
	} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			service, _ := openService(t)
			record := buildProviderRecord("1")
			saveRecords(t, service, record)
			record.PriceUSD, record.PricedAt = 7, today.AddDate(0, 0, testCase.dayOffset)

			_, err := service.SaveRecords(t.Context(), streamRecords(record), catalog.WriteOptions{PriceSource: "TCGplayer"})

			require.NoError(t, err)
			actual, _ := getCard(t, service, "pokemon-1").FindPrice(catalog.FinishNormal)
			assert.Equal(t, testCase.expectedPrice, actual.PriceUSD.String())
			assert.Equal(t, testCase.expectedSource, actual.Source)
		})
	}
}

func TestSaveRecordsChangesNothingWhenRepeated(t *testing.T) {
	t.Parallel()
	service, db := openService(t)
	saveRecords(t, service, buildRecord("starter-4", "4/102", "Charizard"), buildRecord("starter-5", "5/102", "Clefairy"))
	records := []catalog.Record{
		buildProviderRecord("1"), buildProviderRecord("2"),
		buildRecord("file-1", "005/102", "Clefairy"), buildRecord("file-2", "005/102", "Clefairy"),
	}
	saveRecords(t, service, records...)
	expectedVersions := readVersions(t, db)

	actual := saveRecords(t, service, records...)

	assert.Equal(t, catalog.WriteSummary{RecordCount: 4}, actual)
	assert.Equal(t, expectedVersions, readVersions(t, db))
}

func TestSaveRecordsRejectsConflictingID(t *testing.T) {
	t.Parallel()
	otherProduct, otherGame := buildProviderRecord("2"), buildRecord("pokemon-1", "1", "Shock")
	otherProduct.ID, otherGame.GameID = "pokemon-1", catalog.GameMagic

	for name, conflicting := range map[string]catalog.Record{
		"of an earlier record": buildRecord("valid", "7", "Hitmonchan"),
		"of another product":   otherProduct,
		"of another game":      otherGame,
	} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			service, db := openService(t)
			saveRecords(t, service, buildProviderRecord("1"))

			_, err := service.SaveRecords(t.Context(), streamRecords(buildRecord("valid", "6", "Gyarados"), conflicting), catalog.WriteOptions{})

			require.ErrorContains(t, err, "line 2: id")
			assert.Equal(t, []string{"pokemon-1"}, listStoredIDs(t, db))
		})
	}
}

func TestSaveRecordsChangesNothingWhenSourceFails(t *testing.T) {
	t.Parallel()
	service, db := openService(t)
	expectedErr := errors.New("connection reset")
	records := func(yield func(catalog.Record, error) bool) {
		if yield(buildProviderRecord("1"), nil) {
			yield(catalog.Record{}, expectedErr)
		}
	}

	_, err := service.SaveRecords(t.Context(), records, catalog.WriteOptions{})

	require.ErrorIs(t, err, expectedErr)
	assert.Empty(t, listStoredIDs(t, db))
}

func TestConcurrentWritesCreateCardOnce(t *testing.T) {
	t.Parallel()
	_, db := openService(t)

	var writers sync.WaitGroup
	for range 8 {
		writers.Go(func() {
			_, err := catalog.NewService(db, getToday).SaveRecords(t.Context(), streamRecords(buildProviderRecord("1")), catalog.WriteOptions{})
			assert.NoError(t, err)
		})
	}
	writers.Wait()

	assert.Equal(t, int64(1), readVersions(t, db)[catalog.GamePokemon])
}
