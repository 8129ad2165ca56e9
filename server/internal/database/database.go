// Package database opens PostgreSQL, migrates it and runs transactions.
package database

import (
	"context"
	"database/sql"
	"errors"
	"fmt"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgtype"
	"github.com/jackc/pgx/v5/stdlib"
	"github.com/pressly/goose/v3"
	"github.com/pressly/goose/v3/lock"
	"gorm.io/driver/postgres"
	"gorm.io/gorm"
	"gorm.io/gorm/logger"

	"trocarta/server/migrations"
)

const (
	idleTransactionSetting = "idle_in_transaction_session_timeout"
	// idleTransactionTimeout frees the locks of a replica that hangs or whose host vanishes. PostgreSQL
	// would otherwise keep them until TCP gives up, after hours.
	idleTransactionTimeout = "1min"
)

// Clock returns the current time in UTC, truncated to PostgreSQL's microsecond precision.
type Clock func() time.Time

// GetSystemTime is the production Clock.
func GetSystemTime() time.Time { return time.Now().UTC().Truncate(time.Microsecond) }

// Open connects to databaseURL. GORM's logger is discarded because it prints bound values.
func Open(databaseURL string, maxConnectionCount int, clock Clock) (*gorm.DB, error) {
	config, err := pgx.ParseConfig(databaseURL)
	if err != nil {
		return nil, fmt.Errorf("parse DATABASE_URL: %w", err)
	}
	// JIT compilation adds 50 to 400 ms to an Explore query that runs in a few.
	config.RuntimeParams["jit"] = "off"
	if config.RuntimeParams[idleTransactionSetting] == "" {
		config.RuntimeParams[idleTransactionSetting] = idleTransactionTimeout
	}
	pool := stdlib.OpenDB(*config, stdlib.OptionAfterConnect(scanTimesInUTC))
	pool.SetMaxOpenConns(maxConnectionCount)
	pool.SetMaxIdleConns(maxConnectionCount)
	db, err := gorm.Open(postgres.New(postgres.Config{Conn: pool}), &gorm.Config{
		Logger:                 logger.Discard,
		NowFunc:                clock,
		SkipDefaultTransaction: true,
	})
	if err != nil {
		return nil, fmt.Errorf("connect to PostgreSQL: %w", err)
	}
	return db, nil
}

func scanTimesInUTC(_ context.Context, connection *pgx.Conn) error {
	connection.TypeMap().RegisterType(&pgtype.Type{
		Name: "timestamptz", OID: pgtype.TimestamptzOID, Codec: &pgtype.TimestamptzCodec{ScanLocation: time.UTC},
	})
	return nil
}

func Close(db *gorm.DB) error {
	pool, err := db.DB()
	if err != nil {
		return err
	}
	return pool.Close()
}

// OpenMigrated is Open followed by Migrate.
func OpenMigrated(ctx context.Context, databaseURL string, maxConnectionCount int, clock Clock) (*gorm.DB, error) {
	db, err := Open(databaseURL, maxConnectionCount, clock)
	if err != nil {
		return nil, err
	}
	pool, err := db.DB()
	if err != nil {
		return nil, err
	}
	if err := Migrate(ctx, pool); err != nil {
		return nil, errors.Join(err, pool.Close())
	}
	return db, nil
}

// Migrate applies the pending migrations. Replicas that call it together take turns.
func Migrate(ctx context.Context, pool *sql.DB) error {
	locker, err := lock.NewPostgresSessionLocker()
	if err != nil {
		return err
	}
	provider, err := goose.NewProvider(goose.DialectPostgres, pool, migrations.Files, goose.WithSessionLocker(locker))
	if err != nil {
		return err
	}
	if _, err := provider.Up(ctx); err != nil {
		return fmt.Errorf("apply migrations: %w", err)
	}
	return nil
}
