package httpapi_test

import (
	"net/http"
	"strings"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"trocarta/server/internal/api"
	"trocarta/server/internal/apitest"
	"trocarta/server/internal/collection"
)

func TestCommitMergesIdenticalRowsOfTheFile(t *testing.T) {
	t.Parallel()
	user := apitest.StartServer(t).CreateUser()
	user.ImportContent(buildImportFile(charizardRow{quantity: 2}, unknownCardRow, charizardRow{quantity: 4}))

	assert.Equal(t, []int{6}, listCardQuantities(user))
}

func TestCommitMergesIntoAnExistingRow(t *testing.T) {
	t.Parallel()
	user := apitest.StartServer(t).CreateUser()
	cardID := user.AddCard(apitest.CharizardID, 1)

	user.ImportContent(buildCharizardFile(2))

	assert.Equal(t, 3, user.GetOwnedCard(cardID).Quantity)
}

func TestCommitMergesEqualPricesOfDifferentScale(t *testing.T) {
	t.Parallel()
	user := apitest.StartServer(t).CreateUser()
	user.ImportContent(buildImportFile(charizardRow{quantity: 1, price: "1.5"}))

	user.ImportContent(buildImportFile(charizardRow{quantity: 2, price: "1.50"}))

	assert.Equal(t, []int{3}, listCardQuantities(user))
}

func TestCommitSeparatesFoldersPricesAndConditions(t *testing.T) {
	t.Parallel()
	user := apitest.StartServer(t).CreateUser()
	user.AddCard(apitest.CharizardID, 1)

	user.ImportContent(buildImportFile(
		charizardRow{quantity: 2, folder: "Binder"}, charizardRow{quantity: 3, price: "1.50"}, charizardRow{quantity: 4, condition: "LP"},
	))

	assert.ElementsMatch(t, []int{1, 2, 3, 4}, listCardQuantities(user))
}

func TestCommitSplitsCopiesOverTheRowMaximum(t *testing.T) {
	t.Parallel()
	user := apitest.StartServer(t).CreateUser()
	user.AddCard(apitest.CharizardID, 900)

	user.ImportContent(buildImportFile(charizardRow{quantity: 600}, charizardRow{quantity: 600}))

	assert.ElementsMatch(t, []int{999, 999, 102}, listCardQuantities(user))
}

func TestCommitFillsOnlyEmptyCellsWithTheDefaults(t *testing.T) {
	t.Parallel()
	user := apitest.StartServer(t).CreateUser()
	preview := user.PreviewImport(buildImportFile(apitest.CharizardID + ",pokemon,Charizard,,,,1,,,ja,,,"))

	user.PostImportAction(preview, "commit", api.ImportDefaults{Condition: new(api.ConditionLP), Language: new(api.CardLanguageEs)}).RequireStatus(http.StatusOK)

	actual := user.GetCollection().Cards[0]
	assert.Equal(t, []any{api.ConditionLP, api.FinishNormal, api.CardLanguageJa}, []any{actual.Condition, actual.Finish, actual.Language})
}

func TestImportedPriceWithoutCurrencyTakesTheUsers(t *testing.T) {
	t.Parallel()
	user := apitest.StartServer(t).CreateUser()
	user.ImportContent(buildImportFile(apitest.CharizardID + ",pokemon,Charizard,,,,1,NM,normal,es,,1.50,"))

	assert.Equal(t, &api.Money{Amount: "1.50", Currency: user.GetMe().Currency}, user.GetCollection().Cards[0].EstPrice)
}

func TestConcurrentCommitsAddTheCopiesOnce(t *testing.T) {
	t.Parallel()
	user := apitest.StartServer(t).CreateUser()
	preview := user.PreviewImport(buildCharizardFile(2))
	responses := make([]apitest.Response, 3)

	var requests sync.WaitGroup
	for index := range responses {
		requests.Go(func() { responses[index] = user.PostImportAction(preview, "commit", nil) })
	}
	requests.Wait()

	assert.Equal(t, []int{2}, listCardQuantities(user))
	for _, response := range responses {
		assert.Equal(t, user.CommitImport(preview), apitest.DecodeBody[api.Import](response))
	}
}

func TestOfflineEditCannotOverwriteAnImport(t *testing.T) {
	t.Parallel()
	user := apitest.StartServer(t).CreateUser()
	cardID := user.AddCard(apitest.CharizardID, 4)
	offlineEdit := newVersionedEdit(user, api.OwnedCardChanges{ID: cardID, Quantity: new(5)})
	user.ImportContent(buildCharizardFile(2))

	user.ApplyEdits(offlineEdit)

	assert.Equal(t, 7, user.GetOwnedCard(cardID).Quantity)
}

func TestCommitOverTheRowLimitChangesNothing(t *testing.T) {
	t.Parallel()
	user := apitest.StartServer(t).CreateUser()
	duplicateCardRow(user, user.AddCard(apitest.PikachuID, 1), collection.MaxRowCount-2)
	preview := user.PreviewImport(buildImportFile(charizardRow{quantity: 1, folder: "Binder"}, charizardRow{quantity: 1}))

	user.PostImportAction(preview, "commit", nil).AssertError(http.StatusConflict, api.ErrorCodeCollectionFull)

	actualRowCount, err := collection.CountCards(user.Server.App.DB, user.ID)
	require.NoError(t, err)
	assert.Equal(t, collection.MaxRowCount-1, actualRowCount)
	assert.Empty(t, listFolderNames(user))
}

func TestPreviewSendsFoldersOverTheFreeLimitToUnfiled(t *testing.T) {
	t.Parallel()
	user := apitest.StartServer(t).CreateUser()
	user.AddFolder("A")
	user.AddFolder("B")

	actual := user.PreviewImport(buildImportFile(
		charizardRow{quantity: 1, folder: "D"}, charizardRow{quantity: 2, folder: "C"}, charizardRow{quantity: 3, folder: "A"},
	))

	assert.Equal(t, []api.ImportFolderDestination{"created", "unfiled", "existing"}, listImportDestinations(actual))
}

func TestCommitAppliesTheFolderLimitAtCommitTime(t *testing.T) {
	t.Parallel()
	user := apitest.StartServer(t).CreateUser()
	preview := user.PreviewImport(buildImportFile(charizardRow{quantity: 1, folder: "D"}))
	for _, name := range []string{"A", "B", "C"} {
		user.AddFolder(name)
	}

	actual := user.CommitImport(preview)

	assert.Equal(t, []api.ImportFolderDestination{"unfiled"}, listImportDestinations(actual))
	assert.Nil(t, user.GetCollection().Cards[0].FolderID)
}

func TestCommitCreatesEveryFolderOfAProUser(t *testing.T) {
	t.Parallel()
	user := apitest.StartServer(t).CreateProUser()

	user.ImportContent(buildImportFile(
		charizardRow{quantity: 1, folder: "A"}, charizardRow{quantity: 1, folder: "B"}, charizardRow{quantity: 1, folder: "C"}, ",,,,,,,,,,Empty,,",
	))

	assert.ElementsMatch(t, []string{"A", "B", "C", "Empty"}, listFolderNames(user))
}

func TestCommitMergesFolderNamesThatDifferInCase(t *testing.T) {
	t.Parallel()
	user := apitest.StartServer(t).CreateUser()

	user.ImportContent(buildImportFile(charizardRow{quantity: 1, folder: "Rojas"}, charizardRow{quantity: 2, folder: "rojas"}))

	assert.Equal(t, []string{"Rojas"}, listFolderNames(user))
	assert.Equal(t, []int{3}, listCardQuantities(user))
}

func TestCommitJoinsAnExistingFolderIgnoringCaseAndAccents(t *testing.T) {
	t.Parallel()
	user := apitest.StartServer(t).CreateUser()
	user.AddFolder("Pokémon")

	user.ImportContent(buildImportFile(charizardRow{quantity: 1, folder: "POKEMON"}))

	actual := user.GetCollection()
	assert.Len(t, actual.Folders, 1)
	assert.Equal(t, &actual.Folders[0].ID, actual.Cards[0].FolderID)
}

func TestShortenedFolderNamesStayDistinctAcrossImports(t *testing.T) {
	t.Parallel()
	user := apitest.StartServer(t).CreateUser()
	prefix := strings.Repeat("ñ", collection.MaxFolderNameLength)
	user.ImportContent(buildImportFile(charizardRow{quantity: 1, folder: prefix + "1"}, charizardRow{quantity: 2, folder: prefix + "2"}))

	user.ImportContent(buildImportFile(charizardRow{quantity: 4, folder: prefix + "2"}))

	assert.ElementsMatch(t, []int{1, 6}, listCardQuantities(user))
}

func TestCommitRefusesAnUndoneImport(t *testing.T) {
	t.Parallel()
	user := apitest.StartServer(t).CreateUser()
	undone := user.UndoImport(user.ImportContent(buildCharizardFile(1)))

	user.PostImportAction(undone, "commit", nil).AssertError(http.StatusConflict, api.ErrorCodeInvalidImportState)
}

func TestImportedEmptyFolderKeepsItsPosition(t *testing.T) {
	t.Parallel()
	user := apitest.StartServer(t).CreateUser()

	user.ImportContent(buildImportFile(charizardRow{quantity: 1, folder: "Z"}, ",,,,,,,,,,Empty,,", charizardRow{quantity: 1, folder: "A"}))

	actual := map[string]int{}
	for _, folder := range user.GetCollection().Folders {
		actual[folder.Name] = folder.SortOrder
	}
	assert.Equal(t, map[string]int{"Z": 0, "Empty": 1, "A": 2}, actual)
}
