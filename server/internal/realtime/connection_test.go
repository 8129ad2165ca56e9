package realtime_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"trocarta/server/internal/apitest"
	"trocarta/server/internal/events"
)

func TestSocketWithPhoneOriginIsAccepted(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)

	_, actual := server.DialWebSocket(server.URL)

	assert.Equal(t, http.StatusSwitchingProtocols, actual)
}

func TestSocketWithForeignOriginIsRefused(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)

	_, actual := server.DialWebSocket("https://other.example.test")

	assert.GreaterOrEqual(t, actual, http.StatusBadRequest)
}

func TestSocketWithInvalidTokenIsRefused(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)

	for _, token := range []string{"", "not-a-token"} {
		actual := server.NewClient(token).OpenSocket().WaitForEvent(apitest.EventConnectError)

		assert.Contains(t, string(actual), `"message":"unauthorized"`)
	}
}

func TestSignOutDisconnectsSocket(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	user := server.CreateUser()
	connection := user.ConnectSocket()

	user.Post("/auth/sign-out", nil).RequireStatus(http.StatusNoContent)

	connection.WaitForEvent(apitest.EventDisconnect)
}

func TestDisablingUserDisconnectsSocket(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	user := server.CreateUser()
	connection := user.ConnectSocket()

	events.NewPublisher(server.App.DB, server.App.Logger).Publish(t.Context(), events.Event{Kind: events.KindUserDisabled, RecipientIDs: []uuid.UUID{user.ID}})

	connection.WaitForEvent(apitest.EventDisconnect)
}

func TestTokenExpiryDropsSocket(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	user := server.CreateUser()
	session, err := server.App.Auth.ParseToken(user.Token)
	require.NoError(t, err)
	server.Clock.SetTime(session.ExpiresAt.Add(-3 * time.Second))

	connection := user.ConnectSocket()

	assertDropped(t, connection)
}

func TestListenerLossDropsSockets(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	connection := server.CreateUser().ConnectSocket()

	terminateListener(t, server)

	assertDropped(t, connection)
}

func TestEventsResumeAfterListenerLoss(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	user := server.CreateUser()
	droppedConnection := user.ConnectSocket()
	terminateListener(t, server)
	droppedConnection.WaitForEvent(apitest.EventTransportClose)
	connection := user.ConnectSocket()

	user.AddCard(apitest.PikachuID, 1)

	connection.WaitForEvent("collection:changed")
}

// assertDropped expects the transport to close with no disconnect, which would stop a client's retries.
func assertDropped(t *testing.T, connection *apitest.Socket) {
	t.Helper()
	assert.NotContains(t, connection.ReadEventsUntil(apitest.EventTransportClose), apitest.SocketEvent{Name: apitest.EventDisconnect})
}

func terminateListener(t *testing.T, server *apitest.Server) {
	t.Helper()
	query := "SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = current_database() AND query ILIKE 'listen %'"
	require.NoError(t, server.App.DB.Exec(query).Error)
}
