package realtime_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"trocarta/server/internal/api"
	"trocarta/server/internal/apitest"
	"trocarta/server/internal/chat"
	"trocarta/server/internal/events"
)

func TestMessageReachesOtherPartyOnAnotherReplica(t *testing.T) {
	t.Parallel()
	fixture := apitest.NewTradeFixture(t)
	trade := fixture.CreateProposedTrade()
	recipient := fixture.Server.StartReplica().NewClient(fixture.Owner.Token).ConnectSocket()

	expected := fixture.Proposer.ConnectSocket().SendMessage(trade.ChatChannelID, "¿Te va bien a las 18:30?")

	assert.Equal(t, expected, waitForTextMessage(recipient))
}

func TestFlaggedMessageIsStillDelivered(t *testing.T) {
	t.Parallel()
	fixture := apitest.NewTradeFixture(t)
	trade := fixture.CreateProposedTrade()
	recipient := fixture.Owner.ConnectSocket()

	fixture.Proposer.ConnectSocket().SendMessage(trade.ChatChannelID, "llámame al 612 345 678")

	actual := waitForTextMessage(recipient)
	assert.True(t, actual.IsFlagged)
	assert.Equal(t, "llámame al 612 345 678", actual.Text)
}

func TestRepeatedMessageIDReturnsFirstMessage(t *testing.T) {
	t.Parallel()
	fixture := apitest.NewTradeFixture(t)
	message := api.NewMessage{ID: uuid.New(), ChannelID: fixture.CreateProposedTrade().ChatChannelID, Text: "hola"}
	sender := fixture.Proposer.ConnectSocket()
	expected := sender.EmitWithAck("message:send", message)
	require.Nil(t, expected.Error)
	message.Text = "adiós"

	actual := sender.EmitWithAck("message:send", message)

	assert.Equal(t, expected, actual)
}

func TestResentMessageReachesRecipientThatMissedIt(t *testing.T) {
	t.Parallel()
	fixture := apitest.NewTradeFixture(t)
	sender := fixture.Proposer.ConnectSocket()
	expected := sender.SendMessage(fixture.CreateProposedTrade().ChatChannelID, "hola")
	waitForTextMessage(sender)
	recipient := fixture.Owner.ConnectSocket()

	resendMessage(t, sender, expected)

	assert.Equal(t, expected, waitForTextMessage(recipient))
}

func TestResentMessageDoesNotReachBlocker(t *testing.T) {
	t.Parallel()
	fixture := apitest.NewTradeFixture(t)
	sender := fixture.Proposer.ConnectSocket()
	message := sender.SendMessage(fixture.CreateProposedTrade().ChatChannelID, "hola")
	waitForTextMessage(sender)
	fixture.BlockProposer()
	recipient := fixture.Owner.ConnectSocket()

	resendMessage(t, sender, message)

	fixture.Owner.Delete("/blocks/" + fixture.Proposer.ID.String()).RequireStatus(http.StatusNoContent)
	expected := sender.SendMessage(message.ChannelID, "adiós")
	assert.Equal(t, expected, waitForTextMessage(recipient))
}

func resendMessage(t *testing.T, sender *apitest.Socket, message api.Message) {
	t.Helper()
	require.Nil(t, sender.EmitWithAck("message:send", api.NewMessage{ID: message.ID, ChannelID: message.ChannelID, Text: "hola"}).Error)
}

func TestAnotherUsersMessageIDIsNotFound(t *testing.T) {
	t.Parallel()
	fixture := apitest.NewTradeFixture(t)
	trade := fixture.CreateProposedTrade()
	storedMessage := fixture.Proposer.ConnectSocket().SendMessage(trade.ChatChannelID, "hola")

	actual := fixture.Owner.ConnectSocket().EmitWithAck("message:send", api.NewMessage{ID: storedMessage.ID, ChannelID: trade.ChatChannelID, Text: "hola"})

	assertAckError(t, api.ErrorCodeNotFound, actual)
}

func TestMessageHoldsOneThousandCodePoints(t *testing.T) {
	t.Parallel()
	fixture := apitest.NewTradeFixture(t)
	expected := strings.Repeat("🃏", 1000)
	recipient := fixture.Owner.ConnectSocket()

	fixture.Proposer.ConnectSocket().SendMessage(fixture.CreateProposedTrade().ChatChannelID, expected)

	assert.Equal(t, expected, waitForTextMessage(recipient).Text)
}

func TestStalledNotificationDoesNotDelayMessage(t *testing.T) {
	t.Parallel()
	fixture := apitest.NewTradeFixture(t)
	recipient := fixture.Owner.ConnectSocket()
	tx := fixture.Server.App.DB.Begin()
	defer tx.Rollback()
	require.NoError(t, tx.Exec("LOCK TABLE notifications").Error)
	messageEvent, err := chat.NewMessageEvent(chat.StoredMessage{ID: uuid.New(), Kind: chat.KindProposed}, fixture.Owner.ID)
	require.NoError(t, err)

	fixture.Server.App.Realtime.HandleEvent(t.Context(), events.Event{Kind: events.KindNotificationsCreated, RecipientIDs: messageEvent.RecipientIDs})
	fixture.Server.App.Realtime.HandleEvent(t.Context(), messageEvent)

	assert.Equal(t, messageEvent.SubjectID, apitest.WaitForPayload[api.Message](recipient, "message:new").ID)
}

func TestPropertyInAnotherCaseDoesNotReplaceValidatedOne(t *testing.T) {
	t.Parallel()
	fixture := apitest.NewTradeFixture(t)
	payload := map[string]any{"channelId": fixture.CreateProposedTrade().ChatChannelID, "channelid": "not a UUID"}

	actual := fixture.Proposer.ConnectSocket().EmitWithAck("join", payload)

	assert.Nil(t, actual.Error)
}

func TestInvalidMessagePayloadIsRefused(t *testing.T) {
	t.Parallel()
	fixture := apitest.NewTradeFixture(t)
	channelID := fixture.CreateProposedTrade().ChatChannelID
	sender := fixture.Proposer.ConnectSocket()

	for _, payload := range []any{
		nil,
		"hola",
		map[string]any{"channelId": channelID, "text": "hola"},
		map[string]any{"id": "1", "channelId": channelID, "text": "hola"},
		api.NewMessage{ID: uuid.New(), ChannelID: channelID, Text: " \n"},
		api.NewMessage{ID: uuid.New(), ChannelID: channelID, Text: "a\x00b"},
		api.NewMessage{ID: uuid.New(), ChannelID: channelID, Text: strings.Repeat("a", 1001)},
	} {
		assertAckError(t, api.ErrorCodeInvalidInput, sender.EmitWithAck("message:send", payload))
	}
}

func TestBlockRefusesMessagesInBothDirections(t *testing.T) {
	t.Parallel()
	fixture := apitest.NewTradeFixture(t)
	message := api.NewMessage{ID: uuid.New(), ChannelID: fixture.CreateProposedTrade().ChatChannelID, Text: "hola"}

	fixture.BlockProposer()

	assertAckError(t, api.ErrorCodeUserBlocked, fixture.Proposer.ConnectSocket().EmitWithAck("message:send", message))
	assertAckError(t, api.ErrorCodeUserBlocked, fixture.Owner.ConnectSocket().EmitWithAck("message:send", message))
}

func TestTypingReachesOtherPartyAfterJoin(t *testing.T) {
	t.Parallel()
	fixture := apitest.NewTradeFixture(t)
	expected := api.ChannelReference{ChannelID: fixture.CreateProposedTrade().ChatChannelID}
	recipient := fixture.Owner.ConnectSocket()
	require.Nil(t, recipient.EmitWithAck("join", expected).Error)

	require.NoError(t, fixture.Proposer.ConnectSocket().Emit("typing", expected))

	assert.Equal(t, expected, apitest.WaitForPayload[api.ChannelReference](recipient, "typing"))
}

func TestTradeStateReachesBothParties(t *testing.T) {
	t.Parallel()
	fixture := apitest.NewTradeFixture(t)
	connections := []*apitest.Socket{fixture.Owner.ConnectSocket(), fixture.Proposer.ConnectSocket()}

	trade := fixture.CreateProposedTrade()

	expected := api.TradeStateEvent{TradeID: trade.ID, State: api.TradeStateProposed, Revision: 1}
	for _, connection := range connections {
		assert.Equal(t, expected, apitest.WaitForPayload[api.TradeStateEvent](connection, "trade:state"))
	}
}

func TestThirdUserCannotEmitToChannel(t *testing.T) {
	t.Parallel()
	fixture := apitest.NewTradeFixture(t)
	channelID := fixture.CreateProposedTrade().ChatChannelID
	thirdSocket := fixture.Server.CreateUser().ConnectSocket()

	assertAckError(t, api.ErrorCodeNotFound, thirdSocket.EmitWithAck("join", api.ChannelReference{ChannelID: channelID}))
	assertAckError(t, api.ErrorCodeNotFound, thirdSocket.EmitWithAck("typing", api.ChannelReference{ChannelID: channelID}))
	assertAckError(t, api.ErrorCodeNotFound, thirdSocket.EmitWithAck("message:send", api.NewMessage{ID: uuid.New(), ChannelID: channelID, Text: "hola"}))
}

func TestThirdUserReceivesNoEventOfTrade(t *testing.T) {
	t.Parallel()
	fixture := apitest.NewTradeFixture(t)
	thirdUser := fixture.Server.CreateUser()
	thirdSocket, partySocket := thirdUser.ConnectSocket(), fixture.Owner.ConnectSocket()
	trade := fixture.CreateProposedTrade()
	channel := api.ChannelReference{ChannelID: trade.ChatChannelID}
	thirdSocket.EmitWithAck("join", channel)

	partySocket.EmitWithAck("typing", channel)
	partySocket.SendMessage(trade.ChatChannelID, "hola")
	fixture.CompleteTrade(fixture.Owner.AcceptTrade(trade))

	// Events arrive in order, so any of the trade's would precede the one that this edit causes.
	thirdUser.AddCard(apitest.PikachuID, 1)
	assert.Equal(t, []apitest.SocketEvent{{Name: "collection:changed"}}, thirdSocket.ReadEventsUntil("collection:changed"))
}

// waitForTextMessage skips trade events, which can still be in flight when a socket connects.
func waitForTextMessage(connection *apitest.Socket) api.Message {
	for {
		if message := apitest.WaitForPayload[api.Message](connection, "message:new"); message.Kind == api.MessageKindText {
			return message
		}
	}
}

func assertAckError(t *testing.T, expectedCode api.ErrorCode, actual api.SocketAck) {
	t.Helper()
	require.NotNil(t, actual.Error)
	assert.Equal(t, expectedCode, actual.Error.Code, actual.Error.Message)
}
