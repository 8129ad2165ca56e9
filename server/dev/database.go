package main

import (
	"context"
	"errors"
	"fmt"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
)

// runOnServer calls action with a connection to the maintenance database of databaseURL's server,
// and with the name of the database that databaseURL names.
func runOnServer(ctx context.Context, databaseURL string, action func(connection *pgx.Conn, databaseName string) error) error {
	config, err := pgx.ParseConfig(databaseURL)
	if err != nil {
		return fmt.Errorf("parse DATABASE_URL: %w", err)
	}
	databaseName := config.Database
	config.Database = "postgres"
	connection, err := pgx.ConnectConfig(ctx, config)
	if refusal, ok := errors.AsType[*pgconn.PgError](err); ok {
		return fmt.Errorf("PostgreSQL at %s:%d refused the connection (%s): set DATABASE_URL to a role that can create databases", config.Host, config.Port, refusal.Message)
	}
	if err != nil {
		return fmt.Errorf("PostgreSQL does not answer at %s:%d: start it, or set DATABASE_URL to its address", config.Host, config.Port)
	}
	return errors.Join(action(connection, databaseName), connection.Close(ctx))
}

func checkDatabaseServer(ctx context.Context, databaseURL string) error {
	return runOnServer(ctx, databaseURL, func(connection *pgx.Conn, _ string) error { return connection.Ping(ctx) })
}

func createDatabaseIfMissing(ctx context.Context, databaseURL string) error {
	return runOnServer(ctx, databaseURL, func(connection *pgx.Conn, databaseName string) error {
		var isPresent bool
		err := connection.QueryRow(ctx, "SELECT EXISTS (SELECT FROM pg_database WHERE datname = $1)", databaseName).Scan(&isPresent)
		if err != nil || isPresent {
			return err
		}
		_, err = connection.Exec(ctx, "CREATE DATABASE "+pgx.Identifier{databaseName}.Sanitize())
		return err
	})
}

func dropDatabase(ctx context.Context, databaseURL string) error {
	return runOnServer(ctx, databaseURL, func(connection *pgx.Conn, databaseName string) error {
		_, err := connection.Exec(ctx, "DROP DATABASE IF EXISTS "+pgx.Identifier{databaseName}.Sanitize()+" WITH (FORCE)")
		return err
	})
}
