package httpapi_test

import (
	"net/http"
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"trocarta/server/internal/api"
	"trocarta/server/internal/apitest"
)

func TestUndoRevertsCreatedAndMergedRows(t *testing.T) {
	t.Parallel()
	user := apitest.StartServer(t).CreateUser()
	user.AddCard(apitest.CharizardID, 1)
	committed := user.ImportContent(buildImportFile(charizardRow{quantity: 2}, charizardRow{quantity: 3, price: "1.5"}))

	actual := user.UndoImport(committed)

	assert.Equal(t, []int{1}, listCardQuantities(user))
	assert.Zero(t, actual.KeptQuantity)
}

func TestRepeatedUndoChangesNothing(t *testing.T) {
	t.Parallel()
	user := apitest.StartServer(t).CreateUser()
	user.AddCard(apitest.CharizardID, 5)
	expected := user.UndoImport(user.ImportContent(buildCharizardFile(2)))

	actual := user.UndoImport(expected)

	assert.Equal(t, expected, actual)
	assert.Equal(t, []int{5}, listCardQuantities(user))
}

func TestUndoKeepsAndReportsAChangedRow(t *testing.T) {
	t.Parallel()
	user := apitest.StartServer(t).CreateUser()
	cardID := user.AddCard(apitest.CharizardID, 1)
	committed := user.ImportContent(buildImportFile(charizardRow{quantity: 3, condition: "LP"}, charizardRow{quantity: 2}))
	user.ApplyEdits(newVersionedEdit(user, api.OwnedCardChanges{ID: cardID, Condition: new(api.ConditionHP)}))

	actual := user.UndoImport(committed)

	assert.Equal(t, []int{3}, listCardQuantities(user))
	assert.Equal(t, 2, actual.KeptQuantity)
	keptRows := user.ListImportRows(actual, api.ImportRowStatusKept).Items
	require.Len(t, keptRows, 1)
	assert.Equal(t, []int{3, 2}, []int{keptRows[0].Line, keptRows[0].Quantity})
}

func TestUndoReportsOnlyTheCopiesThatRemain(t *testing.T) {
	t.Parallel()
	user := apitest.StartServer(t).CreateUser()
	committed := user.ImportContent(buildCharizardFile(5))
	sendCopies(user, user.GetCollection().Cards[0].ID, 3)

	assert.Equal(t, 2, user.UndoImport(committed).KeptQuantity)
}

func TestUndoKeepsReservedCopies(t *testing.T) {
	t.Parallel()
	user := apitest.StartServer(t).CreateUser()
	committed := user.ImportContent(buildCharizardFile(2))
	reserveLines(user, newCardLine(user.GetCollection().Cards[0].ID, 1))

	actual := user.UndoImport(committed)

	assert.Equal(t, 2, actual.KeptQuantity)
	assert.Equal(t, []int{2}, listCardQuantities(user))
}

func TestUndoShrinksAListing(t *testing.T) {
	t.Parallel()
	user := apitest.StartServer(t).CreateUser()
	cardID := user.AddCard(apitest.CharizardID, 1)
	committed := user.ImportContent(buildCharizardFile(2))
	published := user.PublishCard(cardID, 3)

	user.UndoImport(committed)

	assert.Equal(t, 1, user.GetListing(published.ID).Quantity)
}

func TestUndoInReverseOrderRevertsBothImports(t *testing.T) {
	t.Parallel()
	user := apitest.StartServer(t).CreateUser()
	first, second := user.ImportContent(buildCharizardFile(1)), user.ImportContent(buildCharizardFile(2))

	user.UndoImport(second)
	user.UndoImport(first)

	assert.Empty(t, listCardQuantities(user))
}

func TestUndoDeletesOnlyTheEmptyFoldersThatItCreated(t *testing.T) {
	t.Parallel()
	user := apitest.StartServer(t).CreateUser()
	user.AddFolder("Existing")
	committed := user.ImportContent(buildImportFile(
		charizardRow{quantity: 1, folder: "Existing"}, charizardRow{quantity: 2, folder: "Used"}, charizardRow{quantity: 3, folder: "Emptied"},
	))
	usedFolder, _ := lo.Find(user.GetCollection().Folders, func(folder api.Folder) bool { return folder.Name == "Used" })
	card := apitest.NewCard(apitest.PikachuID, 1)
	card.FolderID.Set(usedFolder.ID)
	user.SaveCard(card)

	user.UndoImport(committed)

	assert.ElementsMatch(t, []string{"Existing", "Used"}, listFolderNames(user))
}

func TestUndoRefusesAPreview(t *testing.T) {
	t.Parallel()
	user := apitest.StartServer(t).CreateUser()
	user.PostImportAction(user.PreviewImport(buildCharizardFile(1)), "undo", nil).AssertError(http.StatusConflict, api.ErrorCodeInvalidImportState)
}
