package realtime_test

import (
	"fmt"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"trocarta/server/internal/apitest"
	"trocarta/server/internal/events"
)

// serverDisconnectReason is the one reason after which a Socket.IO client does not reconnect.
const serverDisconnectReason = "io server disconnect"

func TestSocketWithPhoneOriginIsAccepted(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)

	_, actual := dialWebSocket(t, server, server.URL)

	assert.Equal(t, http.StatusSwitchingProtocols, actual)
}

func TestSocketWithForeignOriginIsRefused(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)

	_, actual := dialWebSocket(t, server, "https://other.example.test")

	assert.GreaterOrEqual(t, actual, http.StatusBadRequest)
}

func TestSocketWithInvalidTokenIsRefused(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	for _, token := range []string{"", "not-a-token"} {
		_, actual := server.NewClient(token).AttemptHandshake()

		assert.EqualError(t, actual.Payload.(error), "unauthorized")
	}
}

func TestSignOutDisconnectsSocket(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	user := server.CreateUser()
	connection := user.ConnectSocket()

	user.Post("/auth/sign-out", nil).RequireStatus(http.StatusNoContent)

	assert.Equal(t, serverDisconnectReason, connection.WaitForEvent("disconnect"))
}

func TestDisablingUserDisconnectsSocket(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	user := server.CreateUser()
	connection := user.ConnectSocket()

	events.NewPublisher(server.App.DB, server.App.Logger).Publish(t.Context(), events.Event{Kind: events.KindUserDisabled, RecipientIDs: []uuid.UUID{user.ID}})

	assert.Equal(t, serverDisconnectReason, connection.WaitForEvent("disconnect"))
}

func TestTokenExpiryEndsSocket(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	user := server.CreateUser()
	session, err := server.App.Auth.ParseToken(user.Token)
	require.NoError(t, err)
	server.Clock.SetTime(session.ExpiresAt.Add(-3 * time.Second))

	actual := user.ConnectSocket().WaitForEvent("disconnect")

	assert.Contains(t, actual, "transport")
}

func TestSocketRecoversAfterListenerLoss(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	user := server.CreateUser()
	connection := user.ConnectSocket()

	require.NoError(t, server.App.DB.Exec(`SELECT pg_terminate_backend(pid) FROM pg_stat_activity
		WHERE datname = current_database() AND query ILIKE 'listen %'`).Error)

	assert.NotEqual(t, serverDisconnectReason, connection.WaitForEvent("disconnect"))
	newConnection := user.ConnectSocket()
	user.AddCard(apitest.PikachuID, 1)
	newConnection.WaitForEvent("collection:changed")
}

func TestFloodingSocketIsDropped(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	connection := server.CreateUser().ConnectSocket()

	for range 1000 {
		require.NoError(t, connection.Client.Emit("typing"))
	}

	assert.Contains(t, connection.WaitForEvent("disconnect"), "transport")
}

func TestOversizedPacketDropsSocket(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	connection := server.CreateUser().ConnectSocket()

	require.NoError(t, connection.Client.Emit("message:send", strings.Repeat("a", 20<<10)))

	assert.Contains(t, connection.WaitForEvent("disconnect"), "transport")
}

func TestSocketThatStopsReadingIsDropped(t *testing.T) {
	t.Parallel()
	// At 4 kB each, these exceed the kernel's buffers and the queue limit together.
	const eventCount = 4000
	fixture := apitest.NewTradeFixture(t)
	message := fixture.Proposer.ConnectSocket().SendMessage(fixture.CreateProposedTrade().ChatChannelID, strings.Repeat("🃏", 1000))
	connection, _ := dialWebSocket(t, fixture.Server, fixture.Server.URL)
	require.NoError(t, connection.WriteMessage(websocket.TextMessage, fmt.Appendf(nil, `40{"token":%q}`, fixture.Owner.Token)))
	require.NoError(t, readPackets(connection, "ready", 1))

	for range eventCount {
		event := events.Event{Kind: events.KindMessageCreated, RecipientIDs: []uuid.UUID{fixture.Owner.ID}, SubjectID: message.ID}
		fixture.Server.App.Realtime.HandleEvent(t.Context(), event)
	}

	var closeErr *websocket.CloseError
	assert.ErrorAs(t, readPackets(connection, "message:new", eventCount), &closeErr)
}

// dialWebSocket returns the upgrade's status, and the connection when it succeeded.
func dialWebSocket(t *testing.T, server *apitest.Server, origin string) (*websocket.Conn, int) {
	t.Helper()
	socketURL := strings.Replace(server.URL, "http", "ws", 1) + "/socket.io/?EIO=4&transport=websocket"
	connection, response, err := websocket.DefaultDialer.DialContext(t.Context(), socketURL, http.Header{"Origin": {origin}})
	require.NotNil(t, response, err)
	require.NoError(t, response.Body.Close())
	if connection != nil {
		t.Cleanup(func() { assert.NoError(t, connection.Close()) })
	}
	return connection, response.StatusCode
}

// readPackets reads until packetCount packets have held eventName.
func readPackets(connection *websocket.Conn, eventName string, packetCount int) error {
	for packetCount > 0 {
		_, packet, err := connection.ReadMessage()
		if err != nil {
			return err
		}
		if strings.Contains(string(packet), eventName) {
			packetCount--
		}
	}
	return nil
}
