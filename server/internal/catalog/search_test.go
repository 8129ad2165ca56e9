package catalog_test

import (
	"fmt"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"trocarta/server/internal/apperror"
	"trocarta/server/internal/catalog"
)

func openSearchService(t *testing.T) *catalog.Service {
	t.Helper()
	reprint := buildRecord("charizard-reprint", "11/108", "Charizard (Prerelease) [Staff]")
	reprint.SetCode, reprint.SetName = "EVO", "Evolutions"
	translated := buildRecord("gust", "093/102", "Gust of Wind")
	translated.NameEs = "Ráfaga de Viento"
	otherGame := buildRecord("wind-drake", "1", "Wind Drake")
	otherGame.GameID = catalog.GameMagic

	service, _ := openService(t)
	saveRecords(t, service, reprint, translated, otherGame,
		buildRecord("charizard", "004/102", "Charizard"),
		buildRecord("charizard-ex", "199/165", "Charizard ex"),
		buildRecord("dark-charizard", "21/82", "Dark Charizard"),
		buildRecord("n", "92/101", "N"),
		buildRecord("ninetales", "012/102", "Ninetales"),
		buildRecord("split", "128", "Fire // Ice"),
		buildRecord("ice-beam", "129", "Ice Beam"),
		buildRecord("wand", "130", "Wand"),
	)
	return service
}

func TestSearchCards(t *testing.T) {
	t.Parallel()
	service := openSearchService(t)

	for name, testCase := range map[string]struct {
		text        string
		setCode     string
		expectedIDs []string
	}{
		"ranks exact names, then prefixes, then words": {"charizard", "", []string{"charizard", "charizard-reprint", "charizard-ex", "dark-charizard"}},
		"ranks each name before a second printing":     {"chari", "", []string{"charizard", "charizard-ex", "charizard-reprint", "dark-charizard"}},
		"ignores case and punctuation":                 {"GUST-of-wind!", "", []string{"gust"}},
		"ignores spaces":                               {"nine tales", "", []string{"ninetales"}},
		"matches a Spanish name without accents":       {"rafaga de viento", "", []string{"gust"}},
		"matches any word of a name":                   {"viento", "", []string{"gust"}},
		"matches words in any order":                   {"charizard dark", "", []string{"dark-charizard"}},
		"matches the last word as a prefix":            {"wind gu", "", []string{"gust"}},
		"accepts a repeated word":                      {"gust gust", "", []string{"gust"}},
		"treats a face as an exact name":               {"ice", "", []string{"split", "ice-beam"}},
		"matches a name and a whole number":            {"charizard 4/102", "", []string{"charizard"}},
		"matches a name and a numerator":               {"charizard 11", "", []string{"charizard-reprint"}},
		"matches a number alone":                       {"199/165", "", []string{"charizard-ex"}},
		"matches only an exact name for one character": {"n", "", []string{"n"}},
		"corrects a missing letter":                    {"ninetles", "", []string{"ninetales"}},
		"corrects an extra letter":                     {"ninetaless", "", []string{"ninetales"}},
		"corrects a wrong letter":                      {"minetales", "", []string{"ninetales"}},
		"corrects transposed letters":                  {"ninetalse", "", []string{"ninetales"}},
		"corrects a typo in one of several words":      {"vinto rafaga", "", []string{"gust"}},
		"does not correct two typos in a word":         {"minetalez", "", nil},
		"does not correct a short word":                {"ica", "", nil},
		"does not correct a query that matches":        {"wind", "", []string{"gust"}},
		"filters by set":                               {"charizard", "evo", []string{"charizard-reprint"}},
		"omits other games":                            {"drake", "", nil},
		"finds nothing for punctuation":                {"?!", "", nil},
	} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			query := catalog.SearchQuery{GameID: catalog.GamePokemon, Text: testCase.text, SetCode: testCase.setCode}

			actualIDs := listCardIDs(searchCards(t, service, query))

			assert.Equal(t, testCase.expectedIDs, actualIDs)
		})
	}
}

func TestSearchCardsPagesThroughEachResultOnce(t *testing.T) {
	t.Parallel()
	service, db := openService(t)
	var records []catalog.Record
	for number := range 2 * catalog.PageSize {
		name := []string{"Pikachu", "Pikachu ex", "Flying Pikachu"}[number%3]
		records = append(records, buildRecord(fmt.Sprint("card-", number), fmt.Sprint(number), name))
	}
	saveRecords(t, service, records...)

	firstPage, err := service.SearchCards(catalog.SearchQuery{GameID: catalog.GamePokemon, Text: "pikachu"})
	require.NoError(t, err)
	lastPage, err := service.SearchCards(catalog.SearchQuery{GameID: catalog.GamePokemon, Text: "pikachu", Cursor: firstPage.NextCursor})
	require.NoError(t, err)

	assert.ElementsMatch(t, listStoredIDs(t, db), append(listCardIDs(firstPage.Items), listCardIDs(lastPage.Items)...))
	assert.Nil(t, lastPage.NextCursor)
}

func TestSearchCardsRejectsNegativeOffset(t *testing.T) {
	t.Parallel()
	service, _ := openService(t)
	encodedMinusOne := "LTE"

	_, err := service.SearchCards(catalog.SearchQuery{GameID: catalog.GamePokemon, Text: "pikachu", Cursor: &encodedMinusOne})

	assert.Equal(t, "invalid_input", apperror.GetCode(err))
}

func TestFindNameKeys(t *testing.T) {
	t.Parallel()
	service := openSearchService(t)

	for name, testCase := range map[string]struct {
		gameID   string
		text     string
		expected []string
	}{
		"returns one key for all printings":         {catalog.GamePokemon, "charizard", []string{"charizard", "charizardex", "darkcharizard"}},
		"returns the English key of a Spanish name": {catalog.GamePokemon, "ráfaga", []string{"gustofwind"}},
		"searches every game without a game id":     {"", "wind", []string{"gustofwind", "winddrake"}},
		"corrects no typo when any game matches":    {"", "wand", []string{"wand"}},
		"corrects a typo when no game matches":      {"", "drkae", []string{"winddrake"}},
		"returns no key without a match":            {"", "zzzz", []string{}},
	} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			assert.Equal(t, testCase.expected, service.FindNameKeys(testCase.gameID, testCase.text))
		})
	}
}

func TestListPrintingsIncludesVariantsOfTheSameName(t *testing.T) {
	t.Parallel()
	service := openSearchService(t)

	page, err := service.ListPrintings(t.Context(), "charizard-reprint", nil)

	require.NoError(t, err)
	assert.Equal(t, []string{"charizard", "charizard-reprint"}, listCardIDs(page.Items))
}

func TestListPrintingsTreatsMagicParenthesesAsPartOfTheName(t *testing.T) {
	t.Parallel()
	service, _ := openService(t)
	original, parody := buildRecord("original", "1", "Erase"), buildRecord("parody", "2", "Erase (Not the Urza's Legacy One)")
	original.GameID, parody.GameID = catalog.GameMagic, catalog.GameMagic
	saveRecords(t, service, original, parody)

	page, err := service.ListPrintings(t.Context(), "original", nil)

	require.NoError(t, err)
	assert.Equal(t, []string{"original"}, listCardIDs(page.Items))
}

func TestListSetsCountsDistinctNumbers(t *testing.T) {
	t.Parallel()
	service, _ := openService(t)
	otherSet := buildRecord("other-set", "1", "Ampharos")
	otherSet.SetCode, otherSet.SetName = "ZZ", "Aquapolis"
	saveRecords(t, service, otherSet,
		buildRecord("regular", "4", "Charizard"), buildRecord("variant", "4", "Charizard (Error)"), buildRecord("next", "5", "Clefairy"))

	actual := service.ListSets(catalog.GamePokemon)

	assert.Equal(t, []catalog.Set{{Code: "ZZ", Name: "Aquapolis", CardCount: 1}, {Code: "BS", Name: "Base Set", CardCount: 2}}, actual)
}

func TestSearchRanksBundledPrintingBeforeOtherPrintings(t *testing.T) {
	t.Parallel()
	service, _ := openService(t)
	saveRecords(t, service, buildRecord("pokemon-1", "11/108", "Charizard"), buildRecord("pokemon-bs-4", "004/102", "Charizard"))

	page, err := service.SearchCards(catalog.SearchQuery{GameID: catalog.GamePokemon, Text: "char"})

	require.NoError(t, err)
	assert.Equal(t, "pokemon-bs-4", page.Items[0].ID)
}
