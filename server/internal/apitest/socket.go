package apitest

import (
	"encoding/json"
	"fmt"
	"net/http"
	"os"
	"regexp"
	"slices"
	"strings"
	"sync"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"trocarta/server/internal/api"
)

const (
	eventTimeout = 20 * time.Second
	pollInterval = 10 * time.Millisecond
)

// Names for what a Socket receives besides the server's events.
const (
	// EventConnectError and EventDisconnect stop a Socket.IO client from reconnecting.
	EventConnectError = "connect_error"
	EventDisconnect   = "disconnect"
	// EventTransportClose makes a Socket.IO client reconnect.
	EventTransportClose = "transport close"
	EventAck            = "ack"
)

// Engine.IO's heartbeat packets.
const (
	pingPacket = "2"
	pongPacket = "3"
)

// packetPattern captures the type and the JSON data of a Socket.IO packet, and skips its ack id.
var packetPattern = regexp.MustCompile(`^4(\d)\d*(.*)$`)

// Socket speaks the Socket.IO wire protocol on the test's goroutine, and reads only when asked to.
// The library's Go client is not used because it loses packets under load.
type Socket struct {
	connection *websocket.Conn
	// writeMutex lets HandleEvents answer pings while another goroutine emits.
	writeMutex sync.Mutex
	// pendingEvents arrived while EmitWithAck was waiting.
	pendingEvents []SocketEvent
	t             testing.TB
}

type SocketEvent struct {
	Name    string
	Payload json.RawMessage
}

// DialWebSocket returns the status of the upgrade request, and the connection when it succeeded.
func (s *Server) DialWebSocket(origin string) (*websocket.Conn, int) {
	s.t.Helper()
	socketURL := strings.Replace(s.URL, "http", "ws", 1) + "/socket.io/?EIO=4&transport=websocket"
	connection, response, err := websocket.DefaultDialer.DialContext(s.t.Context(), socketURL, http.Header{"Origin": {origin}})
	require.NotNil(s.t, response, err)
	require.NoError(s.t, response.Body.Close())
	if connection != nil {
		s.t.Cleanup(func() { assert.NoError(s.t, connection.Close()) })
	}
	return connection, response.StatusCode
}

// OpenSocket waits until the server accepts sockets, then sends the token with the origin of a phone.
func (c *Client) OpenSocket() *Socket {
	c.T.Helper()
	require.Eventually(c.T, c.Server.App.Realtime.IsListening, eventTimeout, pollInterval, "the event listener did not connect")
	connection, status := c.Server.DialWebSocket(c.Server.URL)
	require.Equal(c.T, http.StatusSwitchingProtocols, status)
	_, _, err := connection.ReadMessage()
	require.NoError(c.T, err, "read the Engine.IO open packet")
	require.NoError(c.T, connection.WriteMessage(websocket.TextMessage, fmt.Appendf(nil, `40{"token":%q}`, c.Token)))
	return &Socket{connection: connection, t: c.T}
}

// ConnectSocket returns a socket that has received "ready".
func (c *Client) ConnectSocket() *Socket {
	c.T.Helper()
	socket := c.OpenSocket()
	socket.WaitForEvent("ready")
	return socket
}

// Emit asks for no ack. It fails when the server has closed the connection.
func (s *Socket) Emit(name string, payload any) error { return s.writeEvent("42", name, payload) }

// EmitRequestingAck does not wait for the ack, which arrives as an EventAck. Every call uses the ack id 0.
func (s *Socket) EmitRequestingAck(name string, payload any) error {
	return s.writeEvent("420", name, payload)
}

// EmitWithAck waits for the ack.
func (s *Socket) EmitWithAck(name string, payload any) api.SocketAck {
	s.t.Helper()
	require.NoError(s.t, s.EmitRequestingAck(name, payload))
	events := s.ReadEventsUntil(EventAck)
	s.pendingEvents = events[:len(events)-1]
	return decodeJSON[api.SocketAck](s.t, lo.LastOrEmpty(events).Payload)
}

// SendMessage requires that the server stores the message.
func (s *Socket) SendMessage(channelID uuid.UUID, text string) api.Message {
	s.t.Helper()
	ack := s.EmitWithAck("message:send", api.NewMessage{ID: uuid.New(), ChannelID: channelID, Text: text})
	require.Nil(s.t, ack.Error)
	return *ack.Message
}

// ReadEventsUntil consumes events up to the first with that name, and returns them all.
func (s *Socket) ReadEventsUntil(name string) []SocketEvent {
	s.t.Helper()
	hasName := func(event SocketEvent) bool { return event.Name == name }
	require.NoError(s.t, s.connection.SetReadDeadline(time.Now().Add(eventTimeout)))
	for !slices.ContainsFunc(s.pendingEvents, hasName) {
		require.NotEqual(s.t, EventTransportClose, lo.LastOrEmpty(s.pendingEvents).Name, "expected event %q", name)
		s.pendingEvents = append(s.pendingEvents, s.readEvent())
	}
	eventCount := slices.IndexFunc(s.pendingEvents, hasName) + 1
	events := s.pendingEvents[:eventCount]
	s.pendingEvents = s.pendingEvents[eventCount:]
	return events
}

// WaitForEvent discards events up to the first with that name, and returns its payload.
func (s *Socket) WaitForEvent(name string) json.RawMessage {
	s.t.Helper()
	return lo.LastOrEmpty(s.ReadEventsUntil(name)).Payload
}

// WaitForPayload is WaitForEvent with the payload decoded.
func WaitForPayload[Payload any](s *Socket, name string) Payload {
	s.t.Helper()
	return decodeJSON[Payload](s.t, s.WaitForEvent(name))
}

// HandleEvents passes each further event to handle, on a goroutine that ends with the connection.
// The caller must not read from the socket afterwards.
func (s *Socket) HandleEvents(handle func(SocketEvent)) {
	require.NoError(s.t, s.connection.SetReadDeadline(time.Time{}))
	go func() {
		for event := s.readEvent(); event.Name != EventTransportClose; event = s.readEvent() {
			handle(event)
		}
	}()
}

func (s *Socket) writeEvent(header, name string, payload any) error {
	data, err := json.Marshal([]any{name, payload})
	require.NoError(s.t, err)
	return s.WritePacket(header + string(data))
}

// WritePacket sends one Engine.IO packet. It fails when the server has closed the connection.
func (s *Socket) WritePacket(packet string) error {
	s.writeMutex.Lock()
	defer s.writeMutex.Unlock()
	return s.connection.WriteMessage(websocket.TextMessage, []byte(packet))
}

func (s *Socket) readEvent() SocketEvent {
	s.t.Helper()
	for {
		_, packet, err := s.connection.ReadMessage()
		require.False(s.t, os.IsTimeout(err), "no expected event within %s", eventTimeout)
		if err != nil {
			return SocketEvent{Name: EventTransportClose}
		}
		if string(packet) == pingPacket && s.WritePacket(pongPacket) != nil {
			return SocketEvent{Name: EventTransportClose}
		}
		match := packetPattern.FindSubmatch(packet)
		if match == nil {
			continue
		}
		switch packetType, data := string(match[1]), match[2]; packetType {
		case "1":
			return SocketEvent{Name: EventDisconnect}
		case "2":
			args := decodeJSON[[]json.RawMessage](s.t, data)
			return SocketEvent{Name: decodeJSON[string](s.t, args[0]), Payload: lo.NthOrEmpty(args, 1)}
		case "3":
			return SocketEvent{Name: EventAck, Payload: decodeJSON[[]json.RawMessage](s.t, data)[0]}
		case "4":
			return SocketEvent{Name: EventConnectError, Payload: data}
		}
	}
}

func decodeJSON[Value any](t testing.TB, data []byte) Value {
	t.Helper()
	var value Value
	require.NoError(t, json.Unmarshal(data, &value))
	return value
}
