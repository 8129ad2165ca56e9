package accountdata_test

import (
	"net/http"
	"sync"
	"testing"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"trocarta/server/dev/standin"
	"trocarta/server/internal/api"
	"trocarta/server/internal/apitest"
)

func deleteAccount(user *apitest.User) { user.Delete("/me").RequireStatus(http.StatusNoContent) }

func TestDeletionRevokesToken(t *testing.T) {
	t.Parallel()
	user := apitest.StartServer(t).CreateUser()

	deleteAccount(user)

	user.Get("/me").AssertError(http.StatusUnauthorized, api.ErrorCodeUnauthorized)
}

func TestDeletionDisconnectsSocketOnAnotherReplica(t *testing.T) {
	t.Parallel()
	user := apitest.StartServer(t).CreateUser()
	connection := user.Server.StartReplica().NewClient(user.Token).ConnectSocket()

	deleteAccount(user)

	connection.WaitForEvent(apitest.EventDisconnect)
}

func TestDeletionCancelsAcceptedTradeAndReleasesCounterpartysCard(t *testing.T) {
	t.Parallel()
	fixture := apitest.NewTradeFixture(t)
	trade := fixture.CreateAcceptedTrade()

	deleteAccount(fixture.Owner)

	assert.Equal(t, api.TradeStateCancelled, fixture.Proposer.GetTrade(trade.ID).State)
	assert.Zero(t, fixture.Proposer.GetOwnedCard(fixture.OfferedCardID).ReservedQty)
	assert.Equal(t, []api.NotificationKind{api.NotificationKindTradeCancelled}, fixture.Proposer.ListNotificationKinds())
}

func TestDeletionReactivatesCounterpartysListing(t *testing.T) {
	t.Parallel()
	fixture := apitest.NewTradeFixture(t)
	fixture.CreateAcceptedTrade()

	deleteAccount(fixture.Proposer)

	assert.Equal(t, api.ListingStateActive, fixture.Owner.GetListing(fixture.Listing.ID).State)
}

func TestCounterpartyKeepsCompletedTradeWithDeletedUser(t *testing.T) {
	t.Parallel()
	fixture := apitest.NewTradeFixture(t)
	fixture.CreateCompletedTrade()

	deleteAccount(fixture.Owner)

	actual := apitest.DecodeBody[api.TradePage](fixture.Proposer.Get("/trades")).Items
	require.Len(t, actual, 1)
	assert.Equal(t, api.TradeStateCompleted, actual[0].State)
	assert.True(t, actual[0].Counterparty.IsDeleted)
	assert.Equal(t, 1, fixture.Proposer.GetMe().TradeCount)
}

func TestCounterpartyKeepsOnlyOwnChatText(t *testing.T) {
	t.Parallel()
	fixture := apitest.NewTradeFixture(t)
	trade := fixture.CreateCompletedTrade()
	expected := fixture.Proposer.ConnectSocket().SendMessage(trade.ChatChannelID, "Gracias")
	fixture.Owner.ConnectSocket().SendMessage(trade.ChatChannelID, "A ti")

	deleteAccount(fixture.Owner)

	messages := fixture.Proposer.ListMessages(trade, "").Items
	assert.Equal(t, []string{expected.Text}, lo.Compact(lo.Map(messages, func(message api.Message, _ int) string { return message.Text })))
	assert.Equal(t, &expected, fixture.Proposer.GetTrade(trade.ID).LastMessage)
}

func TestGivenRatingKeepsStarsAndLosesAuthorAndComment(t *testing.T) {
	t.Parallel()
	fixture := apitest.NewTradeFixture(t)
	rating := api.NewRating{Stars: 4, Comment: new("Puntual")}
	fixture.Owner.PostTradeAction(fixture.CreateCompletedTrade(), "rating", rating).RequireStatus(http.StatusOK)

	deleteAccount(fixture.Owner)

	actual := apitest.DecodeBody[api.RatingPage](fixture.Proposer.Get("/users/" + fixture.Proposer.ID.String() + "/ratings")).Items
	require.Len(t, actual, 1)
	assert.Equal(t, 4, actual[0].Stars)
	assert.Nil(t, actual[0].Rater)
	assert.Nil(t, actual[0].Comment)
	assert.Equal(t, 1, fixture.Proposer.GetMe().RatingCount)
}

func TestDeletedAddressSignsUpAsNewUser(t *testing.T) {
	t.Parallel()
	user := apitest.StartServer(t).CreateUser()
	deleteAccount(user)

	token, err := standin.CreateSession(t.Context(), user.Server.App, user.Email)

	require.NoError(t, err)
	actual := apitest.DecodeBody[api.User](user.Server.NewClient(token).Get("/me"))
	assert.NotEqual(t, user.ID, actual.ID)
	assert.Empty(t, actual.DisplayName)
}

func TestConcurrentDeletionOfBothPartiesRemovesTheirTrade(t *testing.T) {
	t.Parallel()
	fixture := apitest.NewTradeFixture(t)
	trade := fixture.CreateAcceptedTrade()

	var group sync.WaitGroup
	for _, userID := range []uuid.UUID{fixture.Owner.ID, fixture.Proposer.ID} {
		group.Go(func() { assert.NoError(t, fixture.Server.App.Deleter.DeleteAccount(t.Context(), userID)) })
	}
	group.Wait()

	actual := fixture.Server.DumpTables()
	assert.NotContains(t, actual, trade.ID.String())
	assert.NotContains(t, actual, trade.ChatChannelID.String())
}
