package httpapi_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"trocarta/server/internal/api"
	"trocarta/server/internal/apitest"
)

func getUnreadMessageCount(user *apitest.User) int {
	return apitest.DecodeBody[api.UnreadCount](user.Get("/unread-messages")).UnreadCount
}

func TestUnreadMessagesSumOpenAndClosedTrades(t *testing.T) {
	t.Parallel()
	fixture := apitest.NewTradeFixture(t)
	closedTrade := fixture.CreateProposedTrade()
	fixture.Proposer.CancelTrade(closedTrade)
	openTrade := fixture.CreateProposedTrade()
	storeMessages(fixture.Proposer, openTrade, 3)
	markRead(fixture.Owner, openTrade, 1)

	// The closed trade has its proposal and its cancellation; the open one, 3 messages.
	assert.Equal(t, 5, getUnreadMessageCount(fixture.Owner))
}

func TestUnreadMessagesExcludeOwnMessages(t *testing.T) {
	t.Parallel()
	fixture := apitest.NewTradeFixture(t)
	storeMessages(fixture.Proposer, fixture.CreateProposedTrade(), 2)

	assert.Zero(t, getUnreadMessageCount(fixture.Proposer))
}

func TestUnreadMessagesExcludeTradesOfOtherUsers(t *testing.T) {
	t.Parallel()
	fixture := apitest.NewTradeFixture(t)
	storeMessages(fixture.Proposer, fixture.CreateProposedTrade(), 2)

	assert.Zero(t, getUnreadMessageCount(fixture.Owner.Server.CreateUser()))
}
