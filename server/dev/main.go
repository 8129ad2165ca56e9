// Command dev runs the server with stand-ins, demo data and test logins.
// `dev check-database` only checks that PostgreSQL answers, and `dev drop-database` discards the demo data.
package main

import (
	"context"
	"crypto/rand"
	"crypto/sha256"
	"errors"
	"fmt"
	"log/slog"
	"net"
	"net/url"
	"os"
	"os/signal"
	"slices"
	"strings"
	"syscall"

	"github.com/caarlos0/env/v11"

	"trocarta/server/dev/demo"
	"trocarta/server/dev/standin"
	"trocarta/server/internal/app"
	"trocarta/server/internal/catalog"
)

const maxConnectionCount = 10

type devConfig struct {
	Host                   string     `env:"HOST" envDefault:"127.0.0.1"`
	Port                   string     `env:"PORT" envDefault:"8080"`
	LogLevel               slog.Level `env:"LOG_LEVEL" envDefault:"warn"`
	DatabaseURL            string     `env:"DATABASE_URL" envDefault:"postgres://localhost:5432/trocarta_dev"`
	PhotoDirectory         string     `env:"PHOTO_DIRECTORY" envDefault:"var/photos"`
	ReferenceDataDirectory string     `env:"REFERENCE_DATA_DIRECTORY"`
	AllowedOrigins         []string   `env:"ALLOWED_ORIGINS" envDefault:"http://localhost:*,http://127.0.0.1:*"`
	// IsDatabaseTemporary runs on a new database beside DatabaseURL's, and drops it on exit.
	IsDatabaseTemporary   bool `env:"TEMPORARY_DATABASE"`
	IsProviderSyncEnabled bool `env:"PROVIDER_SYNC"`
	Providers             app.ProviderConfig
	CatalogRestrictions   catalog.Restrictions
}

func main() {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	err := runCommand(ctx, os.Args[1:])
	stop()
	if err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

func runCommand(ctx context.Context, args []string) error {
	config, err := env.ParseAs[devConfig]()
	if err != nil {
		return err
	}
	switch {
	case len(args) == 0 && config.IsDatabaseTemporary:
		return runOnTemporaryDatabase(ctx, config)
	case len(args) == 0:
		return runServer(ctx, config)
	case slices.Equal(args, []string{"check-database"}):
		return checkDatabaseServer(ctx, config.DatabaseURL)
	case slices.Equal(args, []string{"drop-database"}):
		return dropDatabase(ctx, config.DatabaseURL)
	default:
		return fmt.Errorf("unknown arguments %q, expected none, check-database or drop-database", args)
	}
}

func runOnTemporaryDatabase(ctx context.Context, config devConfig) error {
	databaseURL, err := url.Parse(config.DatabaseURL)
	if err != nil {
		return fmt.Errorf("parse DATABASE_URL: %w", err)
	}
	databaseURL.Path = "trocarta_temporary_" + strings.ToLower(rand.Text())
	config.DatabaseURL = databaseURL.String()
	config.PhotoDirectory, err = os.MkdirTemp("", "trocarta-photos-")
	if err != nil {
		return err
	}
	return errors.Join(runServer(ctx, config), dropDatabase(context.WithoutCancel(ctx), config.DatabaseURL), os.RemoveAll(config.PhotoDirectory))
}

func runServer(ctx context.Context, config devConfig) error {
	if err := createDatabaseIfMissing(ctx, config.DatabaseURL); err != nil {
		return err
	}
	clock, mailer := &standin.Clock{}, standin.NewMailer()
	pushSender := standin.NewPushSender(slog.New(slog.NewTextHandler(os.Stdout, nil)))
	dependencies := app.Dependencies{
		Clock:             clock.Now,
		Logger:            slog.New(slog.NewTextHandler(os.Stderr, &slog.HandlerOptions{Level: config.LogLevel})),
		Mailer:            mailer,
		PushSender:        pushSender,
		StoreVerifiers:    standin.NewStoreVerifiers(),
		IdentityProviders: standin.NewIdentityProviders(clock.Now),
	}
	if config.IsProviderSyncEnabled {
		dependencies.CatalogSources = config.Providers.BuildSources(dependencies.Logger)
	}
	server, err := app.New(ctx, app.Config{
		Database:            app.DatabaseConfig{URL: config.DatabaseURL, MaxConnectionCount: maxConnectionCount},
		JWTSecret:           sha256.Sum256([]byte("development JWT secret")),
		EncryptionKey:       sha256.Sum256([]byte("development encryption key")),
		Operator:            app.OperatorConfig{Name: "Trocarta", SupportEmail: "soporte@trocarta.example"},
		PhotoDirectory:      config.PhotoDirectory,
		AllowedOrigins:      config.AllowedOrigins,
		CatalogRestrictions: config.CatalogRestrictions,
	}, dependencies)
	if err != nil {
		return err
	}
	if err := loadData(ctx, server, clock, config); err != nil {
		return errors.Join(err, server.Close())
	}
	devRoutes{server: server, clock: clock, mailer: mailer, pushSender: pushSender}.registerRoutes()

	address := net.JoinHostPort(config.Host, config.Port)
	fmt.Printf("Trocarta dev server: http://%s\n", address)
	return errors.Join(server.ListenAndServe(ctx, address), server.Close())
}

func loadData(ctx context.Context, server *app.App, clock *standin.Clock, config devConfig) error {
	if config.ReferenceDataDirectory != "" {
		if err := loadReferenceCatalog(ctx, server, config.ReferenceDataDirectory); err != nil {
			return err
		}
	}
	if err := demo.SavePrices(ctx, server); err != nil {
		return err
	}
	if err := demo.Seed(ctx, server, clock); err != nil {
		return err
	}
	if config.IsProviderSyncEnabled {
		return demo.DeletePrices(ctx, server)
	}
	return nil
}
