package httpapi_test

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/oapi-codegen/nullable"
	"github.com/stretchr/testify/assert"

	"trocarta/server/internal/api"
	"trocarta/server/internal/apitest"
)

func TestSaveCardStoresEveryField(t *testing.T) {
	t.Parallel()
	user := apitest.StartServer(t).CreateUser()
	folderID := user.AddFolder("Cambios")
	card := apitest.NewCard(apitest.CharizardID, 2)
	card.Finish = new(api.FinishFoil)
	card.FolderID.Set(folderID)
	card.EstPrice.Set(api.Money{Amount: "12.5", Currency: api.CurrencyMXN})
	edit := user.NewSaveCardEdit(card)

	user.ApplyEdits(edit)

	expected := api.OwnedCard{
		ID: card.ID, CatalogCardID: apitest.CharizardID, FolderID: &folderID, Quantity: 2, CreatedAt: edit.EditedAt,
		Condition: api.ConditionNM, Finish: api.FinishFoil, Language: api.CardLanguageEs,
		EstPrice: &api.Money{Amount: "12.50", Currency: api.CurrencyMXN},
	}
	assert.Equal(t, expected, user.GetOwnedCard(card.ID))
}

func TestNullClearsFolderAndEstimatedPrice(t *testing.T) {
	t.Parallel()
	user := apitest.StartServer(t).CreateUser()
	card := apitest.NewCard(apitest.CharizardID, 1)
	card.FolderID.Set(user.AddFolder("Cambios"))
	card.EstPrice.Set(api.Money{Amount: "1", Currency: api.CurrencyEUR})
	user.SaveCard(card)

	user.SaveCard(api.OwnedCardChanges{ID: card.ID, FolderID: nullable.NewNullNullable[uuid.UUID](), EstPrice: nullable.NewNullNullable[api.Money]()})

	actual := user.GetOwnedCard(card.ID)
	assert.Nil(t, actual.FolderID)
	assert.Nil(t, actual.EstPrice)
}

func TestOlderEditIsSupersededWhenItArrivesLast(t *testing.T) {
	t.Parallel()
	user := apitest.StartServer(t).CreateUser()
	cardID := user.AddCard(apitest.CharizardID, 1)
	olderEdit := user.NewSaveCardEdit(api.OwnedCardChanges{ID: cardID, Quantity: new(2)})
	user.SaveCard(api.OwnedCardChanges{ID: cardID, Quantity: new(3)})

	actual := user.SendEdits(olderEdit)

	assert.Equal(t, []api.CollectionEditResult{{ID: olderEdit.ID, Status: api.CollectionEditResultStatusSuperseded}}, actual)
	assert.Equal(t, 3, user.GetOwnedCard(cardID).Quantity)
}

func TestOlderEditWritesFieldsThatNewerEditLeftUnchanged(t *testing.T) {
	t.Parallel()
	user := apitest.StartServer(t).CreateUser()
	cardID := user.AddCard(apitest.CharizardID, 1)
	olderEdit := user.NewSaveCardEdit(api.OwnedCardChanges{ID: cardID, Quantity: new(2), Condition: new(api.ConditionHP)})
	user.SaveCard(api.OwnedCardChanges{ID: cardID, Quantity: new(3)})

	user.ApplyEdits(olderEdit)

	actual := user.GetOwnedCard(cardID)
	assert.Equal(t, 3, actual.Quantity)
	assert.Equal(t, api.ConditionHP, actual.Condition)
}

func TestEqualEditTimeGoesToLaterArrival(t *testing.T) {
	t.Parallel()
	user := apitest.StartServer(t).CreateUser()
	cardID := user.AddCard(apitest.CharizardID, 1)
	firstEdit := user.NewSaveCardEdit(api.OwnedCardChanges{ID: cardID, Quantity: new(2)})
	secondEdit := user.NewSaveCardEdit(api.OwnedCardChanges{ID: cardID, Quantity: new(3)})
	firstEdit.EditedAt = firstEdit.EditedAt.Add(999 * time.Nanosecond)
	secondEdit.EditedAt = firstEdit.EditedAt

	user.ApplyEdits(firstEdit)
	user.ApplyEdits(secondEdit)

	assert.Equal(t, 3, user.GetOwnedCard(cardID).Quantity)
}

func TestFutureEditTimeDoesNotLockField(t *testing.T) {
	t.Parallel()
	user := apitest.StartServer(t).CreateUser()
	cardID := user.AddCard(apitest.CharizardID, 1)
	futureEdit := user.NewSaveCardEdit(api.OwnedCardChanges{ID: cardID, Quantity: new(2)})
	futureEdit.EditedAt = futureEdit.EditedAt.AddDate(50, 0, 0)
	user.ApplyEdits(futureEdit)

	user.SaveCard(api.OwnedCardChanges{ID: cardID, Quantity: new(3)})

	assert.Equal(t, 3, user.GetOwnedCard(cardID).Quantity)
}

func TestEditTimeInYearZeroStillCreatesCard(t *testing.T) {
	t.Parallel()
	user := apitest.StartServer(t).CreateUser()
	edit := user.NewSaveCardEdit(apitest.NewCard(apitest.CharizardID, 2))
	edit.EditedAt = time.Date(0, time.January, 1, 0, 0, 0, 0, time.UTC)

	user.ApplyEdits(edit)

	assert.Equal(t, []int{2}, listCardQuantities(user))
}

func TestReplayedEditReturnsFirstResultAndChangesNothing(t *testing.T) {
	t.Parallel()
	user := apitest.StartServer(t).CreateUser()
	edit := user.NewSaveCardEdit(apitest.NewCard(apitest.CharizardID, 1))
	expectedResults := user.SendEdits(edit)
	user.SaveCard(api.OwnedCardChanges{ID: edit.Card.ID, Quantity: new(3)})
	expectedCollection := user.GetCollection()

	actualResults := user.SendEdits(edit)

	assert.Equal(t, expectedResults, actualResults)
	assert.Equal(t, expectedCollection, user.GetCollection())
}

func TestReplayedRejectionStaysRejected(t *testing.T) {
	t.Parallel()
	user := apitest.StartServer(t).CreateUser()
	card := apitest.NewCard(apitest.CharizardID, 1)
	earlyDeletion := user.NewDeleteCardEdit(card.ID)
	user.SendEdits(earlyDeletion)
	user.SaveCard(card)

	actual := user.SendEdits(earlyDeletion)[0]

	assertEditRejected(t, api.ErrorCodeNotFound, actual)
}

func TestEditRepeatedInOneBatchAppliesOnce(t *testing.T) {
	t.Parallel()
	user := apitest.StartServer(t).CreateUser()
	edit := user.NewSaveCardEdit(apitest.NewCard(apitest.CharizardID, 1))

	user.ApplyEdits(edit, user.NewSaveCardEdit(api.OwnedCardChanges{ID: edit.Card.ID, Quantity: new(3)}), edit)

	assert.Equal(t, []int{3}, listCardQuantities(user))
}

func TestDeletedCardIsRestoredByLaterQuantity(t *testing.T) {
	t.Parallel()
	user := apitest.StartServer(t).CreateUser()
	cardID := user.AddCard(apitest.CharizardID, 2)
	user.ApplyEdits(user.NewDeleteCardEdit(cardID))

	user.SaveCard(api.OwnedCardChanges{ID: cardID, Quantity: new(2)})

	assert.Equal(t, []int{2}, listCardQuantities(user))
}

func TestDeletedCardIsNotRestoredByAnotherField(t *testing.T) {
	t.Parallel()
	user := apitest.StartServer(t).CreateUser()
	cardID := user.AddCard(apitest.CharizardID, 2)
	user.ApplyEdits(user.NewDeleteCardEdit(cardID))

	user.SaveCard(api.OwnedCardChanges{ID: cardID, Condition: new(api.ConditionLP)})

	assert.Empty(t, user.GetCollection().Cards)
}
