package httpapi_test

import (
	"fmt"
	"math/rand/v2"
	"reflect"
	"slices"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"trocarta/server/internal/api"
	"trocarta/server/internal/apitest"
)

func TestOfflineQuantityArrivingAfterTradeKeepsMovement(t *testing.T) {
	t.Parallel()
	user := apitest.StartServer(t).CreateUser()
	cardID := user.AddCard(apitest.CharizardID, 4)
	offlineEdit := newVersionedEdit(user, api.OwnedCardChanges{ID: cardID, Quantity: new(5)})
	sendCopies(user, cardID, 2)

	user.ApplyEdits(offlineEdit)

	assert.Equal(t, []int{3}, listCardQuantities(user))
}

func TestOfflineQuantityArrivingBeforeTradeKeepsMovement(t *testing.T) {
	t.Parallel()
	user := apitest.StartServer(t).CreateUser()
	cardID := user.AddCard(apitest.CharizardID, 4)
	user.ApplyEdits(newVersionedEdit(user, api.OwnedCardChanges{ID: cardID, Quantity: new(5)}))

	sendCopies(user, cardID, 2)

	assert.Equal(t, []int{3}, listCardQuantities(user))
}

func TestMovementBeforeBaseVersionIsNotAppliedAgain(t *testing.T) {
	t.Parallel()
	user := apitest.StartServer(t).CreateUser()
	cardID := user.AddCard(apitest.CharizardID, 4)
	sendCopies(user, cardID, 2)

	user.ApplyEdits(newVersionedEdit(user, api.OwnedCardChanges{ID: cardID, Quantity: new(5)}))

	assert.Equal(t, []int{5}, listCardQuantities(user))
}

func TestEditWithoutBaseVersionKeepsEveryMovement(t *testing.T) {
	t.Parallel()
	user := apitest.StartServer(t).CreateUser()
	cardID := user.AddCard(apitest.CharizardID, 4)
	offlineEdit := user.NewSaveCardEdit(api.OwnedCardChanges{ID: cardID, Quantity: new(5)})
	sendCopies(user, cardID, 2)

	user.ApplyEdits(offlineEdit)

	assert.Equal(t, []int{3}, listCardQuantities(user))
}

func TestEditedQuantityPlusMovementsIsAtLeastZero(t *testing.T) {
	t.Parallel()
	user := apitest.StartServer(t).CreateUser()
	cardID := user.AddCard(apitest.CharizardID, 4)
	offlineEdit := newVersionedEdit(user, api.OwnedCardChanges{ID: cardID, Quantity: new(1)})
	sendCopies(user, cardID, 2)

	user.ApplyEdits(offlineEdit)

	assert.Empty(t, user.GetCollection().Cards)
}

func TestOfflineDeletionKeepsReceivedCopies(t *testing.T) {
	t.Parallel()
	user := apitest.StartServer(t).CreateUser()
	deletion := user.NewDeleteCardEdit(user.AddCard(apitest.CharizardID, 4))
	deletion.BaseVersion = new(user.GetCollection().Version)
	receiveCharizards(user, 2)

	user.ApplyEdits(deletion)

	assert.Equal(t, []int{2}, listCardQuantities(user))
}

func TestRegradeIsRejectedAfterUnseenReceipt(t *testing.T) {
	t.Parallel()
	user := apitest.StartServer(t).CreateUser()
	cardID := user.AddCard(apitest.CharizardID, 4)
	regrade := newVersionedEdit(user, api.OwnedCardChanges{ID: cardID, Condition: new(api.ConditionHP)})
	receiveCharizards(user, 1)
	sendCopies(user, cardID, 2)

	actual := user.SendEdits(regrade)[0]

	assertEditRejected(t, api.ErrorCodeCardChanged, actual)
}

func TestRegradeIsAppliedAfterUnseenSending(t *testing.T) {
	t.Parallel()
	user := apitest.StartServer(t).CreateUser()
	cardID := user.AddCard(apitest.CharizardID, 4)
	regrade := newVersionedEdit(user, api.OwnedCardChanges{ID: cardID, Condition: new(api.ConditionHP)})
	sendCopies(user, cardID, 1)

	user.ApplyEdits(regrade)

	assert.Equal(t, api.ConditionHP, user.GetOwnedCard(cardID).Condition)
}

func TestQuantityOver999WithUnseenReceiptIsRejected(t *testing.T) {
	t.Parallel()
	user := apitest.StartServer(t).CreateUser()
	cardID := user.AddCard(apitest.CharizardID, 4)
	offlineEdit := newVersionedEdit(user, api.OwnedCardChanges{ID: cardID, Quantity: new(999)})
	receiveCharizards(user, 1)

	actual := user.SendEdits(offlineEdit)[0]

	assertEditRejected(t, api.ErrorCodeCardChanged, actual)
	assert.Equal(t, []int{5}, listCardQuantities(user))
}

// Two accounts receive the same edits: one in edit order, one shuffled, split into batches and retried.
func TestEditsConvergeInAnyArrivalOrder(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	for seed := range uint64(10) {
		orderedUser, shuffledUser := server.CreateUser(), server.CreateUser()
		orderedCardIDs, orderedEdits := generateEdits(orderedUser, seed)
		shuffledCardIDs, shuffledEdits := generateEdits(shuffledUser, seed)
		shuffledEdits = append(shuffledEdits, shuffledEdits[:10]...)
		rand.New(rand.NewPCG(seed, 1)).Shuffle(len(shuffledEdits), reflect.Swapper(shuffledEdits))

		orderedUser.SendEdits(orderedEdits...)
		for edits := range slices.Chunk(shuffledEdits, 9) {
			shuffledUser.SendEdits(edits...)
		}

		assert.Equal(t, describeCards(orderedUser, orderedCardIDs), describeCards(shuffledUser, shuffledCardIDs), "seed %d", seed)
	}
}

// generateEdits adds four cards and a folder, and returns random edits of them, one second apart.
func generateEdits(user *apitest.User, seed uint64) ([]uuid.UUID, []api.CollectionEdit) {
	random := rand.New(rand.NewPCG(seed, 0))
	folderID := user.AddFolder("Cambios")
	cardIDs := lo.Times(4, func(int) uuid.UUID { return user.AddCard(apitest.PikachuID, 1) })
	return cardIDs, lo.Times(30, func(int) api.CollectionEdit {
		user.Server.Clock.Advance(time.Second)
		card := api.OwnedCardChanges{ID: cardIDs[random.IntN(len(cardIDs))]}
		if random.IntN(2) == 0 {
			card.Quantity = new(1 + random.IntN(9))
		}
		switch choice := random.IntN(30); {
		case choice == 0:
			return user.NewDeleteFolderEdit(folderID)
		case choice < 6:
			return user.NewDeleteCardEdit(card.ID)
		case choice < 12:
			card.FolderID.Set(folderID)
		case choice < 18:
			card.FolderID.SetNull()
		default:
			card.Condition = &[]api.Condition{api.ConditionM, api.ConditionLP, api.ConditionHP}[random.IntN(3)]
		}
		return user.NewSaveCardEdit(card)
	})
}

func describeCards(user *apitest.User, cardIDs []uuid.UUID) []string {
	cards := lo.KeyBy(user.GetCollection().Cards, func(card api.OwnedCard) uuid.UUID { return card.ID })
	return lo.Map(cardIDs, func(cardID uuid.UUID, _ int) string {
		card := cards[cardID]
		return fmt.Sprintf("quantity=%d condition=%s unfiled=%t", card.Quantity, card.Condition, card.FolderID == nil)
	})
}
