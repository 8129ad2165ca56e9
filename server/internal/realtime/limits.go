package realtime

import (
	"sync/atomic"
	"time"

	"github.com/google/uuid"
	"github.com/labstack/echo/v5/middleware"
	"github.com/zishang520/socket.io/servers/engine/v3"
	"github.com/zishang520/socket.io/servers/socket/v3"
	"golang.org/x/time/rate"
)

const (
	maxQueuedPacketCount = 250
	maxPacketsPerSecond  = 100
	maxPendingEventCount = 50
	// maxUserSocketCount is per replica. A socket uses one database connection at a time, so one user
	// can take only half of the default pool.
	maxUserSocketCount  = 10
	userEventBurstSize  = 300
	userEventsPerSecond = 20
	// disconnectGracePeriod lets the disconnect packet reach the client before its transport closes.
	disconnectGracePeriod = time.Second
)

// newUserEventLimiter returns a token bucket for each user, which outlives the user's sockets.
func newUserEventLimiter() *middleware.RateLimiterMemoryStore {
	return middleware.NewRateLimiterMemoryStoreWithConfig(middleware.RateLimiterMemoryStoreConfig{Rate: userEventsPerSecond, Burst: userEventBurstSize})
}

// limitConnection closes a client that stops reading or floods, with or without a session. The library
// queues outbound packets without a bound while a write is blocked.
func limitConnection(args ...any) {
	connection := args[0].(engine.Socket)
	var queuedPacketCount atomic.Int64
	inboundLimiter := rate.NewLimiter(maxPacketsPerSecond, maxPacketsPerSecond)

	// On returns no error when it is given a listener.
	_ = connection.On("packetCreate", func(...any) {
		if queuedPacketCount.Add(1) == maxQueuedPacketCount {
			// This listener runs inside a broadcast, which must not wait for the stalled client.
			go dropConnection(connection)
		}
	})
	_ = connection.On("flush", func(...any) { queuedPacketCount.Store(0) })
	_ = connection.On("packet", func(...any) {
		if !inboundLimiter.Allow() {
			dropConnection(connection)
		}
	})
}

// limitSession closes a client whose events outpace their handlers or the user's rate. The library keeps
// reading while a handler waits for the database, and queues the decoded events without a bound.
func (s *Server) limitSession(client *socket.Socket, userID uuid.UUID) {
	connection := client.Conn()
	var pendingEventCount atomic.Int64
	_ = connection.On("message", func(...any) {
		// The memory store returns no error.
		isAllowed, _ := s.userEventLimiter.Allow(userID.String())
		if !isAllowed || pendingEventCount.Add(1) > maxPendingEventCount {
			dropConnection(connection)
			return
		}
		client.Enqueue(func() { pendingEventCount.Add(-1) })
	})
	// The library would keep the connection open without a session, where no limit of a user applies.
	_ = client.On("disconnect", func(...any) {
		time.AfterFunc(disconnectGracePeriod, func() { dropConnection(connection) })
	})
}

func (s *Server) countUserSockets(userID uuid.UUID) int {
	if socketIDs, isOccupied := s.io.Sockets().Adapter().Rooms().Load(getUserRoom(userID)); isOccupied {
		return socketIDs.Len()
	}
	return 0
}

// dropConnection closes the transport, after which a client reconnects by itself. A Socket.IO
// disconnect or a refused handshake stops it from retrying.
func dropConnection(connection engine.Socket) { connection.Close(true) }
