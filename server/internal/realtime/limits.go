package realtime

import (
	"sync/atomic"

	"github.com/zishang520/socket.io/servers/engine/v3"
	"golang.org/x/time/rate"
)

const (
	maxQueuedPacketCount = 1000
	maxPacketsPerSecond  = 100
)

// limitConnection closes a client that stops reading or floods, since the library bounds neither queue.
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

// dropConnection closes the transport, after which a client reconnects by itself. A Socket.IO
// disconnect or a refused handshake stops it from retrying.
func dropConnection(connection engine.Socket) { connection.Close(true) }
