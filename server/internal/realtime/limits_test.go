package realtime_test

import (
	"net/http/httptest"
	"os"
	"runtime"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"trocarta/server/internal/api"
	"trocarta/server/internal/apitest"
	"trocarta/server/internal/chat"
	"trocarta/server/internal/realtime"
)

const (
	// closeTimeout is below the ping timeout, which would close any unread socket.
	closeTimeout = 15 * time.Second
	pollInterval = 10 * time.Millisecond
	// maxStalledEventCount events of 4 kB are many times what the kernel buffers for a socket.
	maxStalledEventCount = 10_000
)

// It is not parallel, because it measures the heap of the process.
func TestSocketThatStopsReadingIsDroppedWithinBoundedMemory(t *testing.T) {
	const maxGrowthBytes = 10 << 20
	fixture := apitest.NewTradeFixture(t)
	message := fixture.Proposer.ConnectSocket().SendMessage(fixture.CreateProposedTrade().ChatChannelID, strings.Repeat("🃏", 1000))
	fixture.Owner.ConnectSocket()
	initialBytes := readLiveHeapBytes()

	emitUntilDropped(t, fixture, message, func() { require.Less(t, readLiveHeapBytes()-initialBytes, maxGrowthBytes) })
}

func TestSocketThatStopsReadingDoesNotBlockOtherUsers(t *testing.T) {
	t.Parallel()
	fixture := apitest.NewTradeFixture(t)
	channelID := fixture.CreateProposedTrade().ChatChannelID
	reader := fixture.Proposer.ConnectSocket()
	message := reader.SendMessage(channelID, strings.Repeat("🃏", 1000))
	fixture.Owner.ConnectSocket()

	emitUntilDropped(t, fixture, message, func() { requireMessageDelivery(reader, reader, channelID) })
}

func TestFloodingSocketIsDropped(t *testing.T) {
	t.Parallel()
	connection := apitest.StartServer(t).CreateUser().ConnectSocket()

	floodSocket(connection, `42["typing",null]`)

	assertDropped(t, connection)
}

func TestFloodWithoutSessionIsDropped(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)

	floodSocket(server.NewClient("").OpenSocket(), `40{"token":"not-a-token"}`)

	waitForConnectionCount(t, server, 0)
}

func TestFloodDoesNotBlockOtherUsers(t *testing.T) {
	t.Parallel()
	fixture := apitest.NewTradeFixture(t)
	channelID := fixture.CreateProposedTrade().ChatChannelID
	sender, recipient, flooder := fixture.Proposer.ConnectSocket(), fixture.Owner.ConnectSocket(), fixture.Server.CreateUser()
	// A flood spends the user's event limit, which can then drop a new socket of theirs.
	floodingSockets := lo.Times(realtime.MaxUserSocketCount, func(int) *apitest.Socket { return flooder.ConnectSocket() })

	for _, connection := range floodingSockets {
		floodSocket(connection, `42["join",{"channelId":"`+channelID.String()+`"}]`)

		requireMessageDelivery(sender, recipient, channelID)
	}
}

func TestSocketWithTooManyPendingEventsIsDropped(t *testing.T) {
	t.Parallel()
	fixture := apitest.NewTradeFixture(t)
	channel := api.ChannelReference{ChannelID: fixture.CreateProposedTrade().ChatChannelID}
	connection := fixture.Proposer.ConnectSocket()
	tx := fixture.Server.App.DB.Begin()
	defer tx.Rollback()
	require.NoError(t, tx.Exec("LOCK TABLE chat_channels").Error)
	require.NoError(t, connection.Emit("typing", channel))
	waitUntilTypingHandlerBlocks(t, fixture.Server)

	for range realtime.MaxPendingEventCount + 1 {
		require.NoError(t, connection.Emit("typing", channel))
	}

	assertDropped(t, connection)
}

// waitUntilTypingHandlerBlocks matches the handler's query, because a scheduled job can wait for the same lock.
func waitUntilTypingHandlerBlocks(t *testing.T, server *apitest.Server) {
	t.Helper()
	const query = `SELECT EXISTS (SELECT FROM pg_stat_activity WHERE datname = current_database()
		AND wait_event_type = 'Lock' AND query LIKE '%IN (first_member_id, second_member_id)%')`
	require.Eventually(t, func() bool {
		var isBlocked bool
		return server.App.DB.Raw(query).Scan(&isBlocked).Error == nil && isBlocked
	}, closeTimeout, pollInterval)
}

func TestSocketsOfOneUserShareEventLimit(t *testing.T) {
	t.Parallel()
	user := apitest.StartServer(t).CreateUser()
	connections := lo.Times(realtime.MaxUserSocketCount, func(int) *apitest.Socket { return user.ConnectSocket() })

	// Each socket stays within its own limits.
	for _, connection := range connections {
		for range realtime.MaxPendingEventCount - 1 {
			if connection.Emit("typing", nil) != nil {
				break
			}
		}
	}

	require.Eventually(t, func() bool { return user.Server.App.Realtime.CountConnections() < len(connections) }, closeTimeout, pollInterval)
}

func TestOversizedPacketDropsSocket(t *testing.T) {
	t.Parallel()
	connection := apitest.StartServer(t).CreateUser().ConnectSocket()

	// The server can close the connection before the write ends.
	_ = connection.Emit("message:send", strings.Repeat("a", 20<<10))

	assertDropped(t, connection)
}

func TestSocketOverUserLimitIsDropped(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	user := server.CreateUser()
	for range realtime.MaxUserSocketCount {
		user.ConnectSocket()
	}

	assertDropped(t, user.OpenSocket())

	waitForConnectionCount(t, server, realtime.MaxUserSocketCount)
}

func TestConnectionWithoutTokenIsClosed(t *testing.T) {
	t.Parallel()
	server, err := realtime.NewServer(realtime.Config{HandshakeTimeout: time.Millisecond})
	require.NoError(t, err)
	httpServer := httptest.NewServer(server)
	defer httpServer.Close()
	socketURL := strings.Replace(httpServer.URL, "http", "ws", 1) + "/socket.io/?EIO=4&transport=websocket"
	connection, response, err := websocket.DefaultDialer.DialContext(t.Context(), socketURL, nil)
	require.NoError(t, err)
	require.NoError(t, response.Body.Close())
	defer func() { assert.NoError(t, connection.Close()) }()
	require.NoError(t, connection.SetReadDeadline(time.Now().Add(closeTimeout)))

	for err == nil {
		_, _, err = connection.ReadMessage()
	}

	assert.False(t, os.IsTimeout(err), "the connection is still open")
}

func TestConnectionThatLeavesItsSessionIsClosed(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	const disconnectPacket = "41"

	require.NoError(t, server.CreateUser().ConnectSocket().WritePacket(disconnectPacket))

	waitForConnectionCount(t, server, 0)
}

// emitUntilDropped repeats message to the owner, whose socket is never read, until the server closes it.
// It calls check between the batches.
func emitUntilDropped(t *testing.T, fixture *apitest.TradeFixture, message api.Message, check func()) {
	t.Helper()
	const batchSize = 100
	server := fixture.Server.App.Realtime
	var stored chat.StoredMessage
	require.NoError(t, fixture.Server.App.DB.Take(&stored, "id = ?", message.ID).Error)
	event, err := chat.NewMessageEvent(stored, fixture.Owner.ID)
	require.NoError(t, err)
	initialCount := server.CountConnections()
	for eventCount := 0; server.CountConnections() == initialCount; eventCount += batchSize {
		require.Less(t, eventCount, maxStalledEventCount, "the socket is still open")
		for range batchSize {
			server.HandleEvent(t.Context(), event)
		}
		check()
	}
}

// floodSocket stops early when the server closes the connection.
func floodSocket(connection *apitest.Socket, packet string) {
	for range 1000 {
		if connection.WritePacket(packet) != nil {
			return
		}
	}
}

func requireMessageDelivery(sender, recipient *apitest.Socket, channelID uuid.UUID) {
	expected := sender.SendMessage(channelID, "hola")
	for actual := (api.Message{}); actual.ID != expected.ID; {
		actual = waitForTextMessage(recipient)
	}
}

func waitForConnectionCount(t *testing.T, server *apitest.Server, expectedCount int) {
	t.Helper()
	require.Eventually(t, func() bool { return server.App.Realtime.CountConnections() == expectedCount },
		closeTimeout, pollInterval, "expected %d connections", expectedCount)
}

func readLiveHeapBytes() int {
	runtime.GC()
	var stats runtime.MemStats
	runtime.ReadMemStats(&stats)
	return int(stats.HeapAlloc)
}
