package main

import (
	"context"
	"errors"

	"github.com/caarlos0/env/v11"
	"github.com/urfave/cli/v3"
	"gorm.io/gorm"

	"trocarta/server/internal/app"
	"trocarta/server/internal/database"
)

// runWithDatabase calls action with the migrated database of DATABASE_URL. It needs no secret.
func runWithDatabase(ctx context.Context, action func(db *gorm.DB) error) error {
	config, err := env.ParseAs[app.DatabaseConfig]()
	if err != nil {
		return err
	}
	db, err := database.OpenMigrated(ctx, config.URL, config.MaxConnectionCount, database.GetSystemTime)
	if err != nil {
		return err
	}
	return errors.Join(action(db), database.Close(db))
}

func runMigrations(ctx context.Context, _ *cli.Command) error {
	return runWithDatabase(ctx, func(*gorm.DB) error { return nil })
}
