package main

import (
	"context"
	"errors"
	"log/slog"
	"net"
	"os"

	"github.com/caarlos0/env/v11"
	"github.com/urfave/cli/v3"

	"trocarta/server/internal/app"
	"trocarta/server/internal/database"
	"trocarta/server/internal/logging"
	"trocarta/server/internal/memory"
	"trocarta/server/internal/notification"
	"trocarta/server/internal/provider/smtp"
)

type serverConfig struct {
	Host                  string     `env:"HOST"`
	Port                  string     `env:"PORT" envDefault:"8080"`
	LogLevel              slog.Level `env:"LOG_LEVEL" envDefault:"info"`
	IsProviderSyncEnabled bool       `env:"PROVIDER_SYNC" envDefault:"true"`
	App                   app.Config
	Providers             app.ProviderConfig
	Stores                storeConfig
	SignIn                app.SignInConfig
	SMTP                  smtp.Config
}

func runServer(ctx context.Context, _ *cli.Command) error {
	config, err := env.ParseAs[serverConfig]()
	if err != nil {
		return err
	}
	if err := config.App.ValidateSecrets(); err != nil {
		return err
	}
	mailer, err := smtp.NewMailer(config.SMTP)
	if err != nil {
		return err
	}
	storeVerifiers, err := buildStoreVerifiers(ctx, config.Stores)
	if err != nil {
		return err
	}
	identityProviders, err := config.SignIn.BuildProviders(ctx, database.GetSystemTime)
	if err != nil {
		return err
	}
	dependencies := app.Dependencies{
		Clock:             database.GetSystemTime,
		Logger:            logging.NewLogger(os.Stderr, config.LogLevel),
		Mailer:            mailer,
		PushSender:        notification.UnavailablePushSender{},
		StoreVerifiers:    storeVerifiers,
		IdentityProviders: identityProviders,
	}
	if config.IsProviderSyncEnabled {
		dependencies.CatalogSources = config.Providers.BuildSources(dependencies.Logger)
	}
	server, err := app.New(ctx, config.App, dependencies)
	if err != nil {
		return err
	}
	go memory.ReleaseWhenIdle(ctx)
	return errors.Join(server.ListenAndServe(ctx, net.JoinHostPort(config.Host, config.Port)), server.Close())
}
