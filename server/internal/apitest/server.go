// Package apitest runs the whole server on loopback, on a database of its own, for API tests.
package apitest

import (
	"context"
	"crypto/rand"
	"crypto/sha256"
	"log/slog"
	"net"
	"net/http"
	"sync/atomic"
	"testing"

	"github.com/stretchr/testify/require"

	"trocarta/server/dev/standin"
	"trocarta/server/internal/app"
	"trocarta/server/internal/database/databasetest"
)

// The secrets are random because the production binary refuses published ones.
var jwtSecret, encryptionKey = generateSecret(), generateSecret()

func generateSecret() app.Secret { return sha256.Sum256([]byte(rand.Text())) }

type Server struct {
	App        *app.App
	URL        string
	Clock      *standin.Clock
	Mailer     *standin.Mailer
	PushSender *standin.PushSender

	t          testing.TB
	httpClient *http.Client
	queryCount *atomic.Int64
}

// Option changes a server's settings before it starts.
type Option func(*app.Config, *app.Dependencies)

// StartServer starts a server that stops when the test ends. By default it calls no provider.
func StartServer(t testing.TB, options ...Option) *Server {
	t.Helper()
	return StartServerOnDatabase(t, databasetest.CreateDatabase(t, buildStarterCatalogSeed()), &standin.Clock{}, options...)
}

// StartReplica starts another server on the same database, photo directory and clock.
func (s *Server) StartReplica(options ...Option) *Server {
	s.t.Helper()
	sharePhotos := func(config *app.Config, _ *app.Dependencies) { config.PhotoDirectory = s.App.PhotoDirectory }
	return StartServerOnDatabase(s.t, s.App.Database.URL, s.Clock, append([]Option{sharePhotos}, options...)...)
}

// StartServerOnDatabase starts a server on an existing database, which it migrates.
func StartServerOnDatabase(t testing.TB, databaseURL string, clock *standin.Clock, options ...Option) *Server {
	t.Helper()
	mailer, pushSender := standin.NewMailer(), standin.NewPushSender(slog.New(slog.DiscardHandler))
	config := app.Config{
		Database:       app.DatabaseConfig{URL: databaseURL, MaxConnectionCount: databasetest.MaxConnectionCount},
		JWTSecret:      jwtSecret,
		Operator:       app.OperatorConfig{Name: "Test Operator", SupportEmail: "support@example.org"},
		PhotoDirectory: t.TempDir(),
		EncryptionKey:  encryptionKey,
	}
	dependencies := app.Dependencies{
		Clock:             clock.Now,
		Logger:            slog.New(slog.NewTextHandler(t.Output(), &slog.HandlerOptions{Level: slog.LevelError})),
		Mailer:            mailer,
		PushSender:        pushSender,
		StoreVerifiers:    standin.NewStoreVerifiers(),
		IdentityProviders: standin.NewIdentityProviders(clock.Now),
	}
	for _, applyOption := range options {
		applyOption(&config, &dependencies)
	}
	application, err := app.New(t.Context(), config, dependencies)
	require.NoError(t, err)
	queryCount := &atomic.Int64{}
	require.NoError(t, registerQueryCounter(application.DB, queryCount))
	listener, err := new(net.ListenConfig).Listen(t.Context(), "tcp", "127.0.0.1:0")
	require.NoError(t, err)

	ctx, stop := context.WithCancel(context.Background())
	serveResult := make(chan error)
	go func() { serveResult <- application.Serve(ctx, listener) }()
	httpClient := &http.Client{Transport: &http.Transport{}}
	t.Cleanup(func() {
		httpClient.CloseIdleConnections()
		stop()
		require.NoError(t, <-serveResult)
		require.NoError(t, application.Close())
	})
	return &Server{
		App: application, URL: "http://" + listener.Addr().String(), Clock: clock, Mailer: mailer, PushSender: pushSender,
		t: t, httpClient: httpClient, queryCount: queryCount,
	}
}
