package httpapi_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"trocarta/server/internal/api"
	"trocarta/server/internal/apitest"
	"trocarta/server/internal/collection"
)

func TestRejectedEditDoesNotAffectItsBatch(t *testing.T) {
	t.Parallel()
	user := apitest.StartServer(t).CreateUser()
	invalidBaseVersionEdit := user.NewSaveCardEdit(apitest.NewCard(apitest.CharizardID, 1))
	invalidBaseVersionEdit.BaseVersion = new("unknown")
	cardlessEdit := user.NewSaveCardEdit(api.OwnedCardChanges{})
	cardlessEdit.Card = nil
	testCases := map[string]struct {
		edit         api.CollectionEdit
		expectedCode api.ErrorCode
	}{
		"unknown catalog card": {user.NewSaveCardEdit(apitest.NewCard("unknown", 1)), api.ErrorCodeNotFound},
		"incomplete new card":  {user.NewSaveCardEdit(api.OwnedCardChanges{ID: uuid.New(), Quantity: new(1)}), api.ErrorCodeNotFound},
		"unknown card":         {user.NewDeleteCardEdit(uuid.New()), api.ErrorCodeNotFound},
		"unknown folder":       {user.NewDeleteFolderEdit(uuid.New()), api.ErrorCodeNotFound},
		"blank folder name":    {user.NewSaveFolderEdit(uuid.New(), "  "), api.ErrorCodeInvalidInput},
		"invalid baseVersion":  {invalidBaseVersionEdit, api.ErrorCodeInvalidInput},
		"missing card":         {cardlessEdit, api.ErrorCodeInvalidInput},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			previousVersion := user.GetCollection().Version
			validEdit := user.NewSaveCardEdit(apitest.NewCard(apitest.PikachuID, 7))

			results := user.SendEdits(testCase.edit, validEdit)

			assertEditRejected(t, testCase.expectedCode, results[0])
			actual := getCollectionDelta(user, previousVersion)
			require.Len(t, actual.Cards, 1)
			assert.Equal(t, validEdit.Card.ID, actual.Cards[0].ID)
			assert.Empty(t, actual.Folders)
		})
	}
}

func TestEditsOfAnotherUsersRowsAreRejectedAsUnknown(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	owner, otherUser := server.CreateUser(), server.CreateUser()
	card, folderID := apitest.NewCard(apitest.CharizardID, 1), owner.AddFolder("Cambios")
	owner.SaveCard(card)
	expected := owner.GetCollection()
	card.Quantity = new(9)

	results := otherUser.SendEdits(
		otherUser.NewSaveCardEdit(card), otherUser.NewDeleteCardEdit(card.ID),
		otherUser.NewSaveFolderEdit(folderID, "Otra"), otherUser.NewDeleteFolderEdit(folderID),
	)

	require.Len(t, results, 4)
	for _, result := range results {
		assertEditRejected(t, api.ErrorCodeNotFound, result)
	}
	assert.Equal(t, expected, owner.GetCollection())
}

func TestAnotherUsersEditIDIsNotReplay(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	owner, otherUser := server.CreateUser(), server.CreateUser()
	rejectedEdit := owner.NewDeleteCardEdit(uuid.New())
	owner.SendEdits(rejectedEdit)
	edit := otherUser.NewSaveCardEdit(apitest.NewCard(apitest.CharizardID, 2))
	edit.ID = rejectedEdit.ID

	otherUser.ApplyEdits(edit)

	assert.Equal(t, []int{2}, listCardQuantities(otherUser))
}

func TestBatchOver500EditsIsRefused(t *testing.T) {
	t.Parallel()
	user := apitest.StartServer(t).CreateUser()
	edits := lo.Times(501, func(int) api.CollectionEdit { return user.NewSaveCardEdit(apitest.NewCard(apitest.PikachuID, 1)) })

	user.Post("/collection/edits", api.CollectionEditBatch{Edits: edits}).AssertError(http.StatusBadRequest, api.ErrorCodeInvalidInput)

	assert.Empty(t, user.GetCollection().Cards)
}

func TestEmptyBatchHasNoResults(t *testing.T) {
	t.Parallel()
	user := apitest.StartServer(t).CreateUser()

	response := user.Post("/collection/edits", api.CollectionEditBatch{Edits: []api.CollectionEdit{}})

	assert.JSONEq(t, `{"results": []}`, string(response.Body))
}

func TestFullCollectionAcceptsNewCardOnlyAfterDeletion(t *testing.T) {
	t.Parallel()
	user := apitest.StartServer(t).CreateUser()
	cardID := user.AddCard(apitest.PikachuID, 1)
	duplicateCardRow(user, cardID, collection.MaxRowCount-1)

	actual := user.SendEdits(
		user.NewSaveCardEdit(apitest.NewCard(apitest.CharizardID, 1)),
		user.NewDeleteCardEdit(cardID),
		user.NewSaveCardEdit(apitest.NewCard(apitest.CharizardID, 1)),
	)

	assertEditRejected(t, api.ErrorCodeCollectionFull, actual[0])
	assert.Equal(t, api.CollectionEditResultStatusApplied, actual[2].Status)
}

func TestReservedCardRejectsEdit(t *testing.T) {
	t.Parallel()
	user := apitest.StartServer(t).CreateUser()
	cardID := user.AddCard(apitest.CharizardID, 3)
	reserveLines(user, newCardLine(cardID, 2))
	expected := user.GetCollection()
	edits := map[string]api.CollectionEdit{
		"deletion":                   user.NewDeleteCardEdit(cardID),
		"quantity below reservation": user.NewSaveCardEdit(api.OwnedCardChanges{ID: cardID, Quantity: new(1)}),
		"condition":                  user.NewSaveCardEdit(api.OwnedCardChanges{ID: cardID, Quantity: new(5), Condition: new(api.ConditionHP)}),
		"finish":                     user.NewSaveCardEdit(api.OwnedCardChanges{ID: cardID, Finish: new(api.FinishFoil)}),
		"language":                   user.NewSaveCardEdit(api.OwnedCardChanges{ID: cardID, Language: new(api.CardLanguageEn)}),
		"printing":                   user.NewSaveCardEdit(api.OwnedCardChanges{ID: cardID, CatalogCardID: new(apitest.PikachuID)}),
	}
	for name, edit := range edits {
		t.Run(name, func(t *testing.T) {
			actual := user.SendEdits(edit)[0]

			assertEditRejected(t, api.ErrorCodeCardReserved, actual)
			assert.Equal(t, expected, user.GetCollection())
		})
	}
}

func TestReservedCardCanBeLoweredToItsReservation(t *testing.T) {
	t.Parallel()
	user := apitest.StartServer(t).CreateUser()
	card := apitest.NewCard(apitest.CharizardID, 3)
	reserveLines(user, newCardLine(user.SaveCard(card), 2))
	card.Quantity = new(2)

	user.SaveCard(card)

	assert.Equal(t, []int{2}, listCardQuantities(user))
}
