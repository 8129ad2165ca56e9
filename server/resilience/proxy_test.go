package resilience

import (
	"bytes"
	"context"
	"io"
	"net"
	"sync"
	"sync/atomic"
	"testing"

	"github.com/stretchr/testify/require"
)

const bufferSize = 32 << 10

// commitMessage is the Query message with which pgx commits. It is sent alone, so one read holds all of it.
var commitMessage = []byte("Q\x00\x00\x00\x0bcommit\x00")

// databaseProxy forwards loopback connections to PostgreSQL, and breaks them on demand.
type databaseProxy struct {
	listener      net.Listener
	targetAddress string
	// dropsNextCommitReply makes the next COMMIT succeed in PostgreSQL while its client loses the connection.
	dropsNextCommitReply atomic.Bool

	mutex sync.Mutex
	// connectionCtx closes every connection, new ones included, once it is cancelled.
	connectionCtx    context.Context
	closeConnections context.CancelFunc
}

func startDatabaseProxy(t *testing.T, targetAddress string) *databaseProxy {
	listener, err := new(net.ListenConfig).Listen(t.Context(), "tcp", "127.0.0.1:0")
	require.NoError(t, err)
	proxy := &databaseProxy{listener: listener, targetAddress: targetAddress}
	proxy.endOutage()
	go func() {
		for {
			client, err := listener.Accept()
			if err != nil {
				return
			}
			go proxy.forwardConnection(client)
		}
	}()
	t.Cleanup(func() {
		proxy.startOutage()
		require.NoError(t, listener.Close())
	})
	return proxy
}

func (p *databaseProxy) getAddress() string { return p.listener.Addr().String() }

func (p *databaseProxy) startOutage() {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.closeConnections()
}

func (p *databaseProxy) endOutage() {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.connectionCtx, p.closeConnections = context.WithCancel(context.Background())
}

func (p *databaseProxy) forwardConnection(client net.Conn) {
	p.mutex.Lock()
	ctx, cancel := context.WithCancel(p.connectionCtx)
	p.mutex.Unlock()
	defer cancel()

	context.AfterFunc(ctx, func() { _ = client.Close() })
	server, err := new(net.Dialer).DialContext(ctx, "tcp", p.targetAddress)
	if err != nil {
		return
	}
	context.AfterFunc(ctx, func() { _ = server.Close() })
	go func() {
		defer cancel()
		_, _ = io.Copy(client, server)
	}()
	p.forwardRequests(ctx, client, server)
}

// forwardRequests checks ctx itself, since the connections close asynchronously.
func (p *databaseProxy) forwardRequests(ctx context.Context, client, server net.Conn) {
	buffer := make([]byte, bufferSize)
	for {
		byteCount, err := client.Read(buffer)
		if err != nil || ctx.Err() != nil {
			return
		}
		if bytes.Equal(buffer[:byteCount], commitMessage) && p.dropsNextCommitReply.CompareAndSwap(true, false) {
			_ = client.Close()
		}
		if _, err := server.Write(buffer[:byteCount]); err != nil {
			return
		}
	}
}
