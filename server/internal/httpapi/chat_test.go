package httpapi_test

import (
	"encoding/hex"
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/samber/lo/parallel"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"trocarta/server/internal/api"
	"trocarta/server/internal/apitest"
	"trocarta/server/internal/chat"
)

func TestChatPagesBackwardFromNewest(t *testing.T) {
	t.Parallel()
	fixture := apitest.NewTradeFixture(t)
	trade := fixture.CreateProposedTrade()
	storeMessages(fixture.Owner, trade, 59)

	newestPage := fixture.Proposer.ListMessages(trade, "")
	olderPage := fixture.Proposer.ListMessages(trade, "?before="+*newestPage.NextCursor)

	assert.Equal(t, lo.RangeFrom(11, 50), getSequences(newestPage))
	assert.Equal(t, lo.RangeFrom(1, 10), getSequences(olderPage))
	assert.Nil(t, olderPage.NextCursor)
}

func TestChatPagesForwardAfterSequence(t *testing.T) {
	t.Parallel()
	fixture := apitest.NewTradeFixture(t)
	trade := fixture.CreateProposedTrade()
	storeMessages(fixture.Owner, trade, 59)

	firstPage := fixture.Proposer.ListMessages(trade, "?after=5")
	secondPage := fixture.Proposer.ListMessages(trade, "?after="+*firstPage.NextCursor)

	assert.Equal(t, lo.RangeFrom(6, 50), getSequences(firstPage))
	assert.Equal(t, lo.RangeFrom(56, 5), getSequences(secondPage))
}

func TestConcurrentMessagesHaveGaplessSequence(t *testing.T) {
	t.Parallel()
	fixture := apitest.NewTradeFixture(t)
	trade := fixture.CreateProposedTrade()

	parallel.ForEach([]*apitest.User{fixture.Owner, fixture.Proposer, fixture.Owner, fixture.Proposer}, func(sender *apitest.User, _ int) { storeMessages(sender, trade, 10) })

	assert.Equal(t, lo.RangeFrom(1, 41), getSequences(fixture.Owner.ListMessages(trade, "")))
}

func TestUnreadCountExcludesOwnMessages(t *testing.T) {
	t.Parallel()
	fixture := apitest.NewTradeFixture(t)
	trade := fixture.CreateProposedTrade()

	storeMessages(fixture.Owner, trade, 2)

	assert.Equal(t, []int{1, 2}, []int{fixture.Owner.GetTrade(trade.ID).UnreadCount, fixture.Proposer.GetTrade(trade.ID).UnreadCount})
}

func TestReadMarkerNeverMovesBack(t *testing.T) {
	t.Parallel()
	fixture := apitest.NewTradeFixture(t)
	trade := fixture.CreateProposedTrade()
	storeMessages(fixture.Proposer, trade, 4)

	markRead(fixture.Owner, trade, 3)
	markRead(fixture.Owner, trade, 1)

	assert.Equal(t, 2, fixture.Owner.GetTrade(trade.ID).UnreadCount)
}

func TestReadMarkerStopsAtNewestMessage(t *testing.T) {
	t.Parallel()
	fixture := apitest.NewTradeFixture(t)
	trade := fixture.CreateProposedTrade()
	markRead(fixture.Proposer, trade, 1<<40)

	storeMessages(fixture.Owner, trade, 1)

	assert.Equal(t, 1, fixture.Proposer.GetTrade(trade.ID).UnreadCount)
}

func TestChatTextIsNotStoredInClear(t *testing.T) {
	t.Parallel()
	fixture := apitest.NewTradeFixture(t)
	const text = "nos vemos en la entrada"
	trade := fixture.CreateProposedTrade()

	message := fixture.Owner.ConnectSocket().SendMessage(trade.ChatChannelID, text)

	dump := fixture.Server.DumpTables()
	require.Contains(t, dump, message.ID.String())
	assert.NotRegexp(t, text+"|"+hex.EncodeToString([]byte(text)), dump)
	assert.Equal(t, text, fixture.Proposer.GetTrade(trade.ID).LastMessage.Text)
}

func storeMessages(sender *apitest.User, trade api.Trade, messageCount int) {
	for range messageCount {
		message := chat.NewMessage{ID: uuid.New(), ChannelID: trade.ChatChannelID, Text: "hola"}
		_, err := sender.Server.App.Chat.SendMessage(sender.T.Context(), sender.ID, message)
		assert.NoError(sender.T, err)
	}
}

func markRead(user *apitest.User, trade api.Trade, sequence int) {
	user.Post("/chats/"+trade.ChatChannelID.String()+"/read", api.ReadMarker{Sequence: sequence}).RequireStatus(http.StatusNoContent)
}

func getSequences(page api.MessagePage) []int {
	return lo.Map(page.Items, func(message api.Message, _ int) int { return message.Sequence })
}
