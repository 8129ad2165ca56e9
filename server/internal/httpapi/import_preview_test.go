package httpapi_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"trocarta/server/internal/api"
	"trocarta/server/internal/apitest"
	"trocarta/server/internal/importer"
)

func TestPreviewTotalIsMatchedPlusUnresolvedPlusSkipped(t *testing.T) {
	t.Parallel()
	user := apitest.StartServer(t).CreateUser()
	preview := user.PreviewImport(buildImportFile(charizardRow{quantity: 2}, unknownCardRow, charizardRow{quantity: 3}))

	actual := correctImportRow(user, preview, 2, nil)

	assert.Equal(t, []int{10, 2, 5, 3}, []int{actual.TotalQuantity, actual.MatchedQuantity, actual.UnresolvedQuantity, actual.SkippedQuantity})
}

func TestPreviewLeavesTheCollectionUnchanged(t *testing.T) {
	t.Parallel()
	user := apitest.StartServer(t).CreateUser()
	user.PreviewImport(buildImportFile(charizardRow{quantity: 2, folder: "Binder"}))

	assert.Empty(t, listCardQuantities(user))
	assert.Empty(t, listFolderNames(user))
}

func TestPreviewAcceptsTheGameBeforeOrAfterTheText(t *testing.T) {
	t.Parallel()
	user := apitest.StartServer(t).CreateUser()
	text, game := apitest.FormField{Name: "text", Value: "4 Lightning Bolt"}, apitest.FormField{Name: "game", Value: "magic"}

	for _, fields := range [][]apitest.FormField{{text, game}, {game, text}} {
		actual := apitest.DecodeBody[api.Import](user.PostImportFields(fields...))

		assert.Equal(t, 4, actual.MatchedQuantity)
		assert.Empty(t, actual.FileName)
	}
}

func TestPreviewMarksAMatchByNameAsUnconfirmed(t *testing.T) {
	t.Parallel()
	user := apitest.StartServer(t).CreateUser()
	actual := user.PreviewImport(buildImportFile(",pokemon,Charizard,,,,3,NM,normal,es,,,"))

	assert.Equal(t, []int{3, 3}, []int{actual.MatchedQuantity, actual.UnconfirmedQuantity})
}

func TestPreviewRefusesAnUnknownGame(t *testing.T) {
	t.Parallel()
	user := apitest.StartServer(t).CreateUser()
	response := user.PostImportFields(apitest.FormField{Name: "text", Value: "4 Lightning Bolt"}, apitest.FormField{Name: "game", Value: "chess"})

	assert.Equal(t, new("game"), response.AssertError(http.StatusBadRequest, api.ErrorCodeInvalidInput).Field)
}

func TestPreviewRefusesABodyWithoutContent(t *testing.T) {
	t.Parallel()
	user := apitest.StartServer(t).CreateUser()
	response := user.PostImportFields(apitest.FormField{Name: "game", Value: "magic"})

	assert.Equal(t, new("file"), response.AssertError(http.StatusBadRequest, api.ErrorCodeInvalidInput).Field)
}

func TestPreviewRefusesAnEmptyFile(t *testing.T) {
	t.Parallel()
	user := apitest.StartServer(t).CreateUser()
	user.PostFile("/imports", "file", nil).AssertError(http.StatusBadRequest, api.ErrorCodeEmptyFile)
}

func TestPreviewRefusesAnOversizedFile(t *testing.T) {
	t.Parallel()
	user := apitest.StartServer(t).CreateUser()
	user.PostFile("/imports", "file", make([]byte, importer.MaxFileBytes+1)).AssertError(http.StatusRequestEntityTooLarge, api.ErrorCodeTooLarge)
}

func TestUnresolvedImportRowNamesItsLineAndCause(t *testing.T) {
	t.Parallel()
	user := apitest.StartServer(t).CreateUser()
	preview := user.PreviewImport(buildImportFile(charizardRow{quantity: 2}, unknownCardRow))

	actual := user.ListImportRows(preview, api.ImportRowStatusUnresolved).Items

	expected := api.ImportRow{
		Index: 1, Line: 3, Name: "Qwzxv Kkjh", GameID: new(api.GameIDPokemon), Quantity: 5,
		Status: api.ImportRowStatusUnresolved, Cause: new(api.ImportRowCauseCardNotFound),
	}
	assert.Equal(t, []api.ImportRow{expected}, actual)
}

func TestImportRowsContinueAfterTheCursor(t *testing.T) {
	t.Parallel()
	user := apitest.StartServer(t).CreateUser()
	preview := user.PreviewImport(buildImportFile(lo.RepeatBy(51, func(int) any { return unknownCardRow })...))
	cursor := user.ListImportRows(preview, api.ImportRowStatusUnresolved).NextCursor

	actual := apitest.DecodeBody[api.ImportRowPage](user.Get("/imports/" + preview.ID.String() + "/rows?status=unresolved&cursor=" + *cursor))

	require.Len(t, actual.Items, 1)
	assert.Equal(t, 50, actual.Items[0].Index)
}

func TestCorrectedImportRowIsCommitted(t *testing.T) {
	t.Parallel()
	user := apitest.StartServer(t).CreateUser()
	preview := user.PreviewImport(buildImportFile(unknownCardRow))

	user.CommitImport(correctImportRow(user, preview, 0, new(apitest.PikachuID)))

	assert.Equal(t, []int{5}, listCardQuantities(user))
	assert.Equal(t, apitest.PikachuID, user.GetCollection().Cards[0].CatalogCardID)
}

func TestCorrectionReplacesAnInvalidCellWithTheDefault(t *testing.T) {
	t.Parallel()
	user := apitest.StartServer(t).CreateUser()
	preview := user.PreviewImport(buildImportFile(charizardRow{quantity: 2, condition: "shiny"}))
	require.Equal(t, 2, preview.UnresolvedQuantity)

	actual := correctImportRow(user, preview, 0, new(apitest.CharizardID))

	assert.Equal(t, []int{2, 2}, []int{actual.MatchedQuantity, actual.DefaultedConditionQuantity})
}

func TestCorrectionRefusesAnUnknownRowOrCard(t *testing.T) {
	t.Parallel()
	user := apitest.StartServer(t).CreateUser()
	preview := user.PreviewImport(buildCharizardFile(1))

	for _, correction := range []api.ImportRowCorrection{{Index: 1 << 40}, {CatalogCardID: new("pokemon-unknown")}} {
		user.PostImportAction(preview, "corrections", correction).AssertError(http.StatusNotFound, api.ErrorCodeNotFound)
	}
}

func TestCorrectionRefusesACommittedImport(t *testing.T) {
	t.Parallel()
	user := apitest.StartServer(t).CreateUser()
	committed := user.ImportContent(buildCharizardFile(1))

	user.PostImportAction(committed, "corrections", api.ImportRowCorrection{}).AssertError(http.StatusConflict, api.ErrorCodeInvalidImportState)
}

func TestPreviewNoticesARepeatedFile(t *testing.T) {
	t.Parallel()
	user := apitest.StartServer(t).CreateUser()
	user.ImportContent(buildCharizardFile(1))

	assert.NotNil(t, user.PreviewImport(buildCharizardFile(1)).PreviouslyImportedAt)
	assert.Nil(t, user.PreviewImport(buildCharizardFile(2)).PreviouslyImportedAt)
	assert.Nil(t, user.Server.CreateUser().PreviewImport(buildCharizardFile(1)).PreviouslyImportedAt)
}

func TestUndoneFileIsNotARepeat(t *testing.T) {
	t.Parallel()
	user := apitest.StartServer(t).CreateUser()
	user.UndoImport(user.ImportContent(buildCharizardFile(1)))

	assert.Nil(t, user.PreviewImport(buildCharizardFile(1)).PreviouslyImportedAt)
}

func TestOnlyExpiredPreviewsAreDeleted(t *testing.T) {
	t.Parallel()
	user := apitest.StartServer(t).CreateUser()
	committed, expired := user.ImportContent(buildCharizardFile(1)), user.PreviewImport(buildCharizardFile(2))
	user.Server.Clock.Advance(25 * time.Hour)
	recent := user.PreviewImport(buildCharizardFile(3))

	require.NoError(t, user.Server.App.Imports.DeleteExpiredPreviews(t.Context()))

	getImport(user, expired).RequireStatus(http.StatusNotFound)
	getImport(user, committed).RequireStatus(http.StatusOK)
	getImport(user, recent).RequireStatus(http.StatusOK)
}

func TestSixthPreviewDeletesTheOldest(t *testing.T) {
	t.Parallel()
	user := apitest.StartServer(t).CreateUser()
	previews := lo.Times(6, func(int) api.Import { return user.PreviewImport(buildCharizardFile(1)) })

	getImport(user, previews[0]).RequireStatus(http.StatusNotFound)
	getImport(user, previews[1]).RequireStatus(http.StatusOK)
}

func TestAnotherUsersImportIsNotFound(t *testing.T) {
	t.Parallel()
	user := apitest.StartServer(t).CreateUser()
	preview := user.Server.CreateUser().PreviewImport(buildCharizardFile(1))

	responses := []apitest.Response{
		getImport(user, preview),
		user.Get("/imports/" + preview.ID.String() + "/rows?status=matched"),
		user.PostImportAction(preview, "corrections", api.ImportRowCorrection{}),
		user.PostImportAction(preview, "commit", nil),
		user.PostImportAction(preview, "undo", nil),
	}

	for _, response := range responses {
		response.AssertError(http.StatusNotFound, api.ErrorCodeNotFound)
	}
}

func TestImportHistoryListsOwnCommitsNewestFirst(t *testing.T) {
	t.Parallel()
	user := apitest.StartServer(t).CreateUser()
	older := user.UndoImport(user.ImportContent(buildCharizardFile(1)))
	newer := user.ImportContent(buildCharizardFile(2))
	user.PreviewImport(buildCharizardFile(3))
	user.Server.CreateUser().ImportContent(buildCharizardFile(4))

	actual := apitest.DecodeBody[api.ImportPage](user.Get("/imports")).Items

	assert.Equal(t, []api.Import{newer, older}, actual)
}

func TestPreviewDecodesTheFileName(t *testing.T) {
	t.Parallel()
	user := apitest.StartServer(t).CreateUser()
	for sentName, expected := range map[string]string{"colecci%C3%B3n%201.csv": "colección 1.csv", "100%.csv": "100%.csv", "a%00%FF.csv": "a.csv"} {
		body := "--b\r\nContent-Disposition: form-data; name=file; filename=\"" + sentName + "\"\r\n\r\n" + buildCharizardFile(1) + "\r\n--b--"

		response := user.SendRequest(http.MethodPost, "/imports", "multipart/form-data; boundary=b", strings.NewReader(body))

		assert.Equal(t, expected, apitest.DecodeBody[api.Import](response).FileName)
	}
}

func TestPreviewCountsARowWithAnInvalidQuantityAsOneUnresolvedCopy(t *testing.T) {
	t.Parallel()
	user := apitest.StartServer(t).CreateUser()

	actual := user.PreviewImport(buildImportFile(",pokemon,Charizard,,,,many,NM,normal,es,,,"))

	assert.Equal(t, 1, actual.UnresolvedQuantity)
}
