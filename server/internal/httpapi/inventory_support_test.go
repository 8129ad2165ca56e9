package httpapi_test

import (
	"net/url"
	"testing"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"trocarta/server/internal/account"
	"trocarta/server/internal/api"
	"trocarta/server/internal/apitest"
	"trocarta/server/internal/database"
	"trocarta/server/internal/listing"
)

func newCardLine(ownedCardID uuid.UUID, quantity int) listing.Line {
	return listing.Line{OwnedCardID: ownedCardID, Quantity: quantity}
}

func newListingLine(published api.Listing, quantity int) listing.Line {
	return listing.Line{OwnedCardID: published.OwnedCardID, ListingID: &published.ID, Quantity: quantity}
}

// runInventoryOperation locks the users, as a trade does, and calls operation in that transaction.
func runInventoryOperation(operation func(*database.Tx, []listing.Line) error, lines []listing.Line, users ...*apitest.User) error {
	return database.Transact(users[0].T.Context(), users[0].Server.App.DB, func(tx *database.Tx) error {
		userIDs := lo.Map(users, func(user *apitest.User, _ int) uuid.UUID { return user.ID })
		if _, err := account.LockUsers(tx, userIDs...); err != nil {
			return err
		}
		return operation(tx, lines)
	})
}

func reserveLines(owner *apitest.User, lines ...listing.Line) {
	owner.T.Helper()
	require.NoError(owner.T, runInventoryOperation(owner.Server.App.Inventory.ReserveCards, lines, owner))
}

func releaseLines(owner *apitest.User, lines ...listing.Line) {
	owner.T.Helper()
	require.NoError(owner.T, runInventoryOperation(owner.Server.App.Inventory.ReleaseCards, lines, owner))
}

// transferLines reserves the lines, then moves each from its owner to the other user.
func transferLines(first, second *apitest.User, lines ...listing.Line) {
	first.T.Helper()
	inventory := first.Server.App.Inventory
	require.NoError(first.T, runInventoryOperation(inventory.ReserveCards, lines, first, second))
	require.NoError(first.T, runInventoryOperation(func(tx *database.Tx, lines []listing.Line) error {
		return inventory.TransferCards(tx, lines, first.ID, second.ID)
	}, lines, first, second))
}

// receiveCharizards gives receiver copies of apitest.NewCard's variant, from a new user.
func receiveCharizards(receiver *apitest.User, quantity int) {
	sender := receiver.Server.CreateUser()
	transferLines(sender, receiver, newCardLine(sender.AddCard(apitest.CharizardID, quantity), quantity))
}

func sendCopies(sender *apitest.User, ownedCardID uuid.UUID, quantity int) {
	transferLines(sender, sender.Server.CreateUser(), newCardLine(ownedCardID, quantity))
}

// newVersionedEdit returns an edit made now, on the user's current collection version.
func newVersionedEdit(user *apitest.User, card api.OwnedCardChanges) api.CollectionEdit {
	edit := user.NewSaveCardEdit(card)
	edit.BaseVersion = new(user.GetCollection().Version)
	return edit
}

func getCollectionDelta(user *apitest.User, sinceVersion string) api.CollectionDelta {
	user.T.Helper()
	return apitest.DecodeBody[api.CollectionDelta](user.Get("/collection?sinceVersion=" + url.QueryEscape(sinceVersion)))
}

func listCardQuantities(user *apitest.User) []int {
	return lo.Map(user.GetCollection().Cards, func(card api.OwnedCard, _ int) int { return card.Quantity })
}

func assertEditRejected(t *testing.T, expectedCode api.ErrorCode, actual api.CollectionEditResult) {
	t.Helper()
	assert.Equal(t, api.CollectionEditResult{ID: actual.ID, Status: api.CollectionEditResultStatusRejected, Code: &expectedCode}, actual)
}

// listListingIDs follows nextCursor through every page of path.
func listListingIDs(user *apitest.User, path string) []uuid.UUID {
	user.T.Helper()
	target, err := url.Parse(path)
	require.NoError(user.T, err)
	var listingIDs []uuid.UUID
	for {
		page := apitest.DecodeBody[api.ListingPage](user.Get(target.String()))
		for _, item := range page.Items {
			listingIDs = append(listingIDs, item.ID)
		}
		if page.NextCursor == nil {
			return listingIDs
		}
		query := target.Query()
		query.Set("cursor", *page.NextCursor)
		target.RawQuery = query.Encode()
	}
}

func insertBlock(blocker, blocked *apitest.User) {
	require.NoError(blocker.T, blocker.Server.App.DB.Create(&account.Block{BlockerID: blocker.ID, BlockedID: blocked.ID}).Error)
}
