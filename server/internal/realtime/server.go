// Package realtime serves the Socket.IO events of openapi.yaml. Each replica emits to its own sockets.
package realtime

import (
	"cmp"
	"errors"
	"fmt"
	"log/slog"
	"net/http"
	"net/url"
	"sync/atomic"
	"time"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/labstack/echo/v5/middleware"
	"github.com/zishang520/socket.io/servers/socket/v3"
	"github.com/zishang520/socket.io/v3/pkg/queue"
	"github.com/zishang520/socket.io/v3/pkg/types"

	"trocarta/server/internal/api"
	"trocarta/server/internal/auth"
	"trocarta/server/internal/chat"
	"trocarta/server/internal/database"
	"trocarta/server/internal/notification"
	"trocarta/server/internal/trade"
)

const (
	// A pingTimeout below pingInterval, as in the library's defaults, closes healthy connections.
	pingInterval            = 20 * time.Second
	pingTimeout             = 25 * time.Second
	defaultHandshakeTimeout = 15 * time.Second
	// operationTimeout bounds the database work of one event.
	operationTimeout = 10 * time.Second
	// maxPacketBytes holds the longest message with every character escaped as a surrogate pair.
	maxPacketBytes = 16 << 10
)

const (
	eventReady             = "ready"
	eventJoin              = "join"
	eventTyping            = "typing"
	eventMessageSend       = "message:send"
	eventMessageNew        = "message:new"
	eventTradeState        = "trade:state"
	eventNotificationNew   = "notification:new"
	eventCollectionChanged = "collection:changed"
)

type Config struct {
	Auth          *auth.Service
	Chats         *chat.Service
	Trades        *trade.Service
	Notifications *notification.Service
	Clock         database.Clock
	Logger        *slog.Logger
	// IsOriginAllowed accepts the browser origins that may connect.
	IsOriginAllowed func(origin string) bool
	// HandshakeTimeout bounds how long a connection can stay open without a valid token. It is optional.
	HandshakeTimeout time.Duration
}

// Server is an http.Handler and an events.Subscriber. It accepts sockets only while it is listening.
type Server struct {
	config  Config
	io      *socket.Server
	handler http.Handler
	// payloadSchemas is keyed by event name.
	payloadSchemas    openapi3.Schemas
	userEventLimiter  *middleware.RateLimiterMemoryStore
	notificationQueue *queue.Queue
	isListening       atomic.Bool
}

func NewServer(config Config) (*Server, error) {
	spec, err := api.GetSharedSpec()
	if err != nil {
		return nil, fmt.Errorf("load the OpenAPI document: %w", err)
	}
	server := &Server{
		config:            config,
		payloadSchemas:    spec.Components.Schemas["SocketEvents"].Value.Properties,
		userEventLimiter:  newUserEventLimiter(),
		notificationQueue: queue.New(),
	}

	options := socket.DefaultServerOptions()
	options.SetTransports(types.NewSet(socket.WebSocket))
	options.SetPingInterval(pingInterval)
	options.SetPingTimeout(pingTimeout)
	options.SetConnectTimeout(cmp.Or(config.HandshakeTimeout, defaultHandshakeTimeout))
	options.SetMaxHttpBufferSize(maxPacketBytes)
	// A list of CORS origins would refuse phones, so checkOrigin decides instead.
	options.SetCors(&types.Cors{Origin: "*"})
	options.SetAllowRequest(server.checkOrigin)

	server.io = socket.NewServer(nil, options)
	server.io.Use(server.authenticateSocket)
	server.handler = server.io.ServeHandler(nil)
	return server, errors.Join(server.io.Engine().On("connection", limitConnection), server.io.On("connection", server.startSession))
}

func (s *Server) ServeHTTP(writer http.ResponseWriter, request *http.Request) {
	s.handler.ServeHTTP(writer, request)
}

// Close drops every connection, which the HTTP server's shutdown does not. Clients then reconnect.
func (s *Server) Close() { s.io.Close(nil) }

// checkOrigin accepts the server's own origin, because React Native's WebSocket sends that.
func (s *Server) checkOrigin(httpContext *types.HttpContext) error {
	request := httpContext.Request()
	origin := request.Header.Get("Origin")
	if origin == "" || s.config.IsOriginAllowed(origin) {
		return nil
	}
	if originURL, err := url.Parse(origin); err == nil && originURL.Host == request.Host {
		return nil
	}
	return errors.New("the origin is not allowed")
}
