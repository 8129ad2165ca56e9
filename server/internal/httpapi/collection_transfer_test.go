package httpapi_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"trocarta/server/internal/api"
	"trocarta/server/internal/apitest"
	"trocarta/server/internal/apperror"
	"trocarta/server/internal/listing"
)

func TestReserveCardsAddsUpLinesOfOneCard(t *testing.T) {
	t.Parallel()
	user := apitest.StartServer(t).CreateUser()
	cardID := user.AddCard(apitest.CharizardID, 3)

	err := runInventoryOperation(user.Server.App.Inventory.ReserveCards, []listing.Line{newCardLine(cardID, 2), newCardLine(cardID, 2)}, user)

	assert.Equal(t, "insufficient_quantity", apperror.GetCode(err))
	assert.Zero(t, user.GetOwnedCard(cardID).ReservedQty)
}

func TestReserveCardsRefusesMoreThanListingOffers(t *testing.T) {
	t.Parallel()
	user := apitest.StartServer(t).CreateUser()
	published := user.PublishCard(user.AddCard(apitest.CharizardID, 3), 1)

	err := runInventoryOperation(user.Server.App.Inventory.ReserveCards, []listing.Line{newListingLine(published, 2)}, user)

	assert.Equal(t, "insufficient_quantity", apperror.GetCode(err))
}

func TestReleaseCardsRestoresCardAndListing(t *testing.T) {
	t.Parallel()
	user := apitest.StartServer(t).CreateUser()
	expected := user.AddListedCard(apitest.CharizardID, 2)
	reserveLines(user, newListingLine(expected, 2))

	releaseLines(user, newListingLine(expected, 2))

	assert.Equal(t, expected, user.GetListing(expected.ID))
	assert.Zero(t, user.GetOwnedCard(expected.OwnedCardID).ReservedQty)
}

func TestTransferCreatesUnfiledRowWithoutSendersEstimate(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	sender, receiver := server.CreateUser(), server.CreateUser()
	receiver.AddCard(apitest.CharizardID, 1)
	previousVersion := receiver.GetCollection().Version
	card := apitest.NewCard(apitest.CharizardID, 3)
	card.Finish = new(api.FinishFoil)
	card.FolderID.Set(sender.AddFolder("Cambios"))
	card.EstPrice.Set(api.Money{Amount: "9", Currency: api.CurrencyEUR})

	transferLines(sender, receiver, newCardLine(sender.SaveCard(card), 2))

	actual := getCollectionDelta(receiver, previousVersion).Cards
	require.Len(t, actual, 1)
	expected := api.OwnedCard{
		ID: actual[0].ID, CreatedAt: actual[0].CreatedAt, CatalogCardID: apitest.CharizardID, Quantity: 2,
		Condition: api.ConditionNM, Finish: api.FinishFoil, Language: api.CardLanguageEs,
	}
	assert.Equal(t, expected, actual[0])
	assert.Equal(t, []int{1}, listCardQuantities(sender))
}

func addCardToFolder(user *apitest.User, folderID uuid.UUID) uuid.UUID {
	card := apitest.NewCard(apitest.CharizardID, 1)
	card.FolderID.Set(folderID)
	return user.SaveCard(card)
}

func TestTransferMergesIntoUnfiledRowFirst(t *testing.T) {
	t.Parallel()
	user := apitest.StartServer(t).CreateUser()
	addCardToFolder(user, user.AddFolder("Cambios"))
	unfiledCardID := user.AddCard(apitest.CharizardID, 1)

	receiveCharizards(user, 2)

	assert.Equal(t, 3, user.GetOwnedCard(unfiledCardID).Quantity)
}

func TestTransferMergesIntoOldestRowWhenNoneIsUnfiled(t *testing.T) {
	t.Parallel()
	user := apitest.StartServer(t).CreateUser()
	folderID := user.AddFolder("Cambios")
	oldestCardID := addCardToFolder(user, folderID)
	addCardToFolder(user, folderID)

	receiveCharizards(user, 2)

	assert.Equal(t, 3, user.GetOwnedCard(oldestCardID).Quantity)
}

func TestTransferPutsExcessOver999InNewRow(t *testing.T) {
	t.Parallel()
	user := apitest.StartServer(t).CreateUser()
	user.AddCard(apitest.CharizardID, 998)

	receiveCharizards(user, 3)

	assert.ElementsMatch(t, []int{999, 2}, listCardQuantities(user))
}

func TestTransferMergesLinesOfOneVariant(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	sender, receiver := server.CreateUser(), server.CreateUser()

	transferLines(sender, receiver, newCardLine(sender.AddCard(apitest.CharizardID, 1), 1), newCardLine(sender.AddCard(apitest.CharizardID, 2), 2))

	assert.Equal(t, []int{3}, listCardQuantities(receiver))
}

func TestTransferOfOneVariantInBothDirectionsConservesCopies(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	first, second := server.CreateUser(), server.CreateUser()

	transferLines(first, second, newCardLine(first.AddCard(apitest.CharizardID, 5), 1), newCardLine(second.AddCard(apitest.CharizardID, 2), 2))

	assert.Equal(t, []int{6}, listCardQuantities(first))
	assert.Equal(t, []int{1}, listCardQuantities(second))
}
