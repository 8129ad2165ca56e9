package apitest

import (
	"encoding/json"
	"net/http"
	"slices"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/require"
	"github.com/zishang520/socket.io/clients/socket/v3"
	"github.com/zishang520/socket.io/v3/pkg/types"

	"trocarta/server/internal/api"
)

const (
	eventTimeout    = 20 * time.Second
	eventBufferSize = 4096
	pollInterval    = 20 * time.Millisecond
)

// Socket is a Socket.IO client that records its events. It does not reconnect.
type Socket struct {
	Client *socket.Socket
	events chan SocketEvent
	t      testing.TB
}

// SocketEvent is an event from the server, or the client's own "disconnect" or "connect_error".
type SocketEvent struct {
	Name    string
	Payload any
}

// ConnectSocket returns a socket that has received "ready".
func (c *Client) ConnectSocket() *Socket {
	c.T.Helper()
	connection, firstEvent := c.AttemptHandshake()
	require.Equal(c.T, SocketEvent{Name: "ready"}, firstEvent)
	return connection
}

// AttemptHandshake waits until the server accepts sockets, then returns one and its first event.
func (c *Client) AttemptHandshake() (*Socket, SocketEvent) {
	c.T.Helper()
	require.Eventually(c.T, c.Server.App.Realtime.IsListening, eventTimeout, pollInterval, "the event listener did not connect")
	connection := c.openSocket()
	return connection, lo.LastOrEmpty(connection.ReadEventsUntil("ready", "connect_error", "disconnect"))
}

// openSocket sends the server's own origin, as a phone does.
func (c *Client) openSocket() *Socket {
	c.T.Helper()
	options := socket.DefaultOptions()
	options.SetTransports(types.NewSet(socket.WebSocket))
	options.SetAuth(map[string]any{"token": c.Token})
	options.SetExtraHeaders(http.Header{"Origin": {c.Server.URL}})
	options.SetForceNew(true)
	options.SetReconnection(false)
	// With auto-connect, an event can arrive before its listener is added.
	options.SetAutoConnect(false)
	client, err := socket.Connect(c.Server.URL, options)
	require.NoError(c.T, err)

	connection := &Socket{Client: client, events: make(chan SocketEvent, eventBufferSize), t: c.T}
	client.OnAny(func(args ...any) { connection.recordEvent(args[0].(string), args[1:]) })
	for _, name := range []string{"disconnect", "connect_error"} {
		require.NoError(c.T, client.On(types.EventName(name), func(args ...any) { connection.recordEvent(name, args) }))
	}
	client.Connect()
	c.T.Cleanup(func() { client.Disconnect() })
	return connection
}

func (s *Socket) recordEvent(name string, args []any) {
	event := SocketEvent{Name: name}
	if len(args) > 0 {
		event.Payload = args[0]
	}
	s.events <- event
}

// ReadEventsUntil consumes events up to the first that has one of names, and returns them all.
func (s *Socket) ReadEventsUntil(names ...string) []SocketEvent {
	s.t.Helper()
	var events []SocketEvent
	timeout := time.After(eventTimeout)
	for !slices.Contains(names, lo.LastOrEmpty(events).Name) {
		select {
		case event := <-s.events:
			events = append(events, event)
		case <-timeout:
			s.t.Fatalf("no %q event within %s; received %v", names, eventTimeout, events)
		}
	}
	return events
}

// WaitForEvent discards events up to the first with that name, and returns its payload.
func (s *Socket) WaitForEvent(name string) any {
	s.t.Helper()
	return lo.LastOrEmpty(s.ReadEventsUntil(name)).Payload
}

// WaitForPayload is WaitForEvent with the payload decoded.
func WaitForPayload[Payload any](s *Socket, name string) Payload {
	s.t.Helper()
	return convertJSON[Payload](s.t, s.WaitForEvent(name))
}

// EmitWithAck waits for the server's acknowledgement.
func (s *Socket) EmitWithAck(name string, payload any) api.SocketAck {
	s.t.Helper()
	var ackArgs []any
	ackErr := make(chan error, 1)
	s.Client.Timeout(eventTimeout).EmitWithAck(name, payload)(func(args []any, err error) {
		ackArgs = args
		ackErr <- err
	})
	require.NoError(s.t, <-ackErr)
	return convertJSON[api.SocketAck](s.t, ackArgs[0])
}

// SendMessage requires that the server stores the message.
func (s *Socket) SendMessage(channelID uuid.UUID, text string) api.Message {
	s.t.Helper()
	ack := s.EmitWithAck("message:send", api.NewMessage{ID: uuid.New(), ChannelID: channelID, Text: text})
	require.Nil(s.t, ack.Error)
	return *ack.Message
}

func convertJSON[Target any](t testing.TB, value any) Target {
	t.Helper()
	encodedValue, err := json.Marshal(value)
	require.NoError(t, err)
	var target Target
	require.NoError(t, json.Unmarshal(encodedValue, &target))
	return target
}
