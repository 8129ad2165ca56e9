package tcgcsv_test

import (
	"bytes"
	"log/slog"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"trocarta/server/internal/catalog"
	"trocarta/server/internal/provider/download"
	"trocarta/server/internal/provider/tcgcsv"
)

func fetchCardRecord(t *testing.T, gameID string, card object, prices ...object) catalog.Record {
	t.Helper()
	records := startProvider(t, gameID, groupFixture{id: 1, abbreviation: "AA", products: []object{card}, prices: prices}).requireRecords(t)
	require.Len(t, records, 1)
	return records[0]
}

func TestFetchRecordsMapsProduct(t *testing.T) {
	t.Parallel()
	expected := catalog.Record{
		GameID: catalog.GamePokemon, ProviderID: "7", SetCode: "AA", SetName: "Set 1", Number: "058/102", Name: "Pikachu",
		Rarity: "Rare", ImageURL: "https://images.test/7_200w.jpg", PriceUSD: 29, FoilPriceUSD: 1200, PricedAt: builtAt,
	}

	actual := fetchCardRecord(t, catalog.GamePokemon, buildCard(7, "Pikachu", "058/102"),
		buildPrice(7, "Normal", "0.29"), buildPrice(7, "Holofoil", "12"), buildPrice(8, "Normal", "5"))

	assert.Equal(t, expected, actual)
}

func TestFetchRecordsOmitsImageWhenImageCountIsZero(t *testing.T) {
	t.Parallel()
	card := buildCard(1, "Pikachu", "058/102")
	card["imageCount"] = 0

	actual := fetchCardRecord(t, catalog.GamePokemon, card)

	assert.Empty(t, actual.ImageURL)
}

func TestFetchRecordsOmitsProductsWithoutNumber(t *testing.T) {
	t.Parallel()
	group := buildGroup(1, "AA")
	group.products = append(group.products,
		object{"productId": 2, "name": "Booster Box", "extendedData": []object{}},
		object{"productId": 3, "name": "Code Card", "extendedData": []object{{"name": "Rarity", "value": "Code Card"}}})

	actual := startProvider(t, catalog.GamePokemon, group).requireRecords(t)

	assert.Equal(t, []string{"1"}, listProviderIDs(actual))
}

func TestFetchRecordsRequestsNoPricesForGroupWithoutCards(t *testing.T) {
	t.Parallel()
	provider := startProvider(t, catalog.GamePokemon, groupFixture{id: 1}, buildGroup(2, "BB"))

	provider.requireRecords(t)

	assert.NotContains(t, provider.listRequestedPaths(), firstPricesPath)
}

func TestFetchRecordsYieldsRepeatedProductForLowestGroupID(t *testing.T) {
	t.Parallel()
	olderGroup, newerGroup := buildGroup(1, "ZZ"), buildGroup(2, "AA")
	newerGroup.products = olderGroup.products

	for name, groups := range map[string][]groupFixture{"ascending": {olderGroup, newerGroup}, "descending": {newerGroup, olderGroup}} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()

			actual := startProvider(t, catalog.GamePokemon, groups...).requireRecords(t)

			require.Len(t, actual, 1)
			assert.Equal(t, "ZZ", actual[0].SetCode)
		})
	}
}

func TestFetchRecordsMakesSetCodesUnique(t *testing.T) {
	t.Parallel()
	provider := startProvider(t, catalog.GamePokemon, buildGroup(30, "PR"), buildGroup(20, ""), buildGroup(10, "PR"))

	var actual []string
	for _, record := range provider.requireRecords(t) {
		actual = append(actual, record.SetCode)
	}

	assert.Equal(t, []string{"PR", "20", "PR-30"}, actual)
}

func TestFetchRecordsRemovesNumberFromName(t *testing.T) {
	t.Parallel()
	for _, testCase := range []struct{ name, number, expected string }{
		{"Eevee - 051/064", "051/064", "Eevee"},
		{"Eevee - 51/64 (Staff)", "051/064", "Eevee (Staff)"},
		{"Eevee -  SM184", "SM184", "Eevee"},
		{"Eevee- 51/64", "051/064", "Eevee"},
		{"Eevee - 051/064 - 2024 (Ana R.)", "051/064", "Eevee - 2024 (Ana R.)"},
		{"Lugia - 11/12 + 12/12 (Jumbo)", "11/12 + 12/12", "Lugia (Jumbo)"},
		{"Eevee - 2016", "20", "Eevee - 2016"},
		{"Ho-Oh - Rainbow", "1", "Ho-Oh - Rainbow"},
	} {
		t.Run(testCase.name, func(t *testing.T) {
			t.Parallel()

			actual := fetchCardRecord(t, catalog.GamePokemon, buildCard(1, testCase.name, testCase.number))

			assert.Equal(t, testCase.expected, actual.Name)
		})
	}
}

func TestFetchRecordsConvertsLorcanaPrinting(t *testing.T) {
	t.Parallel()
	for _, testCase := range []struct{ name, number, expectedName, expectedNumber string }{
		{"Elsa - Snow Queen", "41/204", "Elsa - Snow Queen", "41"},
		{"Elsa - Spirit of Winter (Enchanted)", "207/204", "Elsa - Spirit of Winter", "207"},
		{"Dalmatian Puppy - Tail Wagger (4b/204)", "4b/204", "Dalmatian Puppy - Tail Wagger", "4b"},
		{"Hades - King of Olympus (Oversized)", "5/204", "Hades - King of Olympus (Oversized)", "5"},
		{"Stitch - Rock Star", "2", "Stitch - Rock Star", "2"},
	} {
		t.Run(testCase.name, func(t *testing.T) {
			t.Parallel()

			actual := fetchCardRecord(t, catalog.GameLorcana, buildCard(1, testCase.name, testCase.number))

			assert.Equal(t, testCase.expectedName, actual.Name)
			assert.Equal(t, testCase.expectedNumber, actual.Number)
		})
	}
}

func TestFetchRecordsChoosesOnePriceForEachFinish(t *testing.T) {
	t.Parallel()
	type marketPrices = map[string]string
	for name, testCase := range map[string]struct {
		gameID                       string
		prices                       marketPrices
		expectedNormal, expectedFoil catalog.Cents
	}{
		"no price row":                   {catalog.GamePokemon, nil, 0, 0},
		"null market price":              {catalog.GamePokemon, marketPrices{"Normal": "null"}, 0, 0},
		"negative market price":          {catalog.GamePokemon, marketPrices{"Normal": "-1"}, 0, 0},
		"fraction of a cent":             {catalog.GamePokemon, marketPrices{"Normal": "1.005"}, 101, 0},
		"unknown subtype":                {catalog.GamePokemon, marketPrices{"Etched": "1"}, 0, 0},
		"unlimited before first edition": {catalog.GamePokemon, marketPrices{"1st Edition": "9", "Unlimited": "1"}, 100, 0},
		"holofoil before reverse":        {catalog.GamePokemon, marketPrices{"Reverse Holofoil": "9", "Holofoil": "1"}, 0, 100},
		"next subtype after null":        {catalog.GamePokemon, marketPrices{"Reverse Holofoil": "9", "Holofoil": "null"}, 0, 900},
		"Yu-Gi-Oh! shares one price":     {catalog.GameYugioh, marketPrices{"1st Edition": "9", "Unlimited": "1"}, 100, 100},
		"One Piece":                      {catalog.GameOnePiece, marketPrices{"Normal": "1", "Foil": "2"}, 100, 200},
		"Lorcana":                        {catalog.GameLorcana, marketPrices{"Normal": "1", "Cold Foil": "2", "Holofoil": "3"}, 100, 200},
	} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			var prices []object
			for subtype, marketPrice := range testCase.prices {
				prices = append(prices, buildPrice(1, subtype, marketPrice))
			}

			actual := fetchCardRecord(t, testCase.gameID, buildCard(1, "Card", "1"), prices...)

			assert.Equal(t, testCase.expectedNormal, actual.PriceUSD)
			assert.Equal(t, testCase.expectedFoil, actual.FoilPriceUSD)
		})
	}
}

func TestFetchRecordsLogsUnknownPriceSubtype(t *testing.T) {
	t.Parallel()
	group := buildGroup(1, "AA")
	group.prices = append(group.prices, buildPrice(1, "Etched", "1"), buildPrice(2, "Etched", "1"))
	provider := startProvider(t, catalog.GamePokemon, group)
	var output bytes.Buffer
	client := tcgcsv.NewClient(provider.url, download.NewClient(download.Options{}), slog.New(slog.NewTextHandler(&output, nil)))

	_, err := collectRecords(client.FetchRecords(t.Context(), catalog.GamePokemon, builtAt))

	require.NoError(t, err)
	assert.Contains(t, output.String(), "subtypes=[Etched]")
}

func TestMalformedPriceLosesOnlyThatPrice(t *testing.T) {
	t.Parallel()
	provider := startProvider(t, catalog.GamePokemon, groupFixture{
		id: 1, products: []object{buildCard(1, "Onix", "9/12")},
		prices: []object{buildPrice(1, "Normal", `"N/A"`), buildPrice(1, "1st Edition", "90"), buildPrice(1, "Holofoil", "3.25")},
	})

	actual, err := provider.fetchRecords(t)

	require.NoError(t, err)
	require.Len(t, actual, 1)
	assert.Zero(t, actual[0].PriceUSD)
	assert.Equal(t, catalog.Cents(325), actual[0].FoilPriceUSD)
	assert.True(t, actual[0].HasMalformedPrice)
}
