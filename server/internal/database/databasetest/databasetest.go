// Package databasetest gives each test its own migrated database on a real PostgreSQL server.
package databasetest

import (
	"cmp"
	"context"
	"database/sql"
	"fmt"
	"io/fs"
	"os"
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/peterldowns/pgtestdb"
	"github.com/peterldowns/pgtestdb/migrators/common"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"trocarta/server/internal/database"
	"trocarta/server/migrations"
)

const (
	defaultServerURL = "postgres://localhost:5432/postgres"
	// Parallel tests share PostgreSQL's default of 100 connections.
	MaxConnectionCount = 4
)

type gooseMigrator struct{}

// Hash includes the file names, which hold the versions. HashDirs reads only the contents.
func (gooseMigrator) Hash() (string, error) {
	fileNames, err := fs.Glob(migrations.Files, "*.sql")
	if err != nil {
		return "", err
	}
	hash := common.NewRecursiveHash(common.Field("fileNames", fileNames))
	if err := hash.AddDirs(migrations.Files, "*.sql", "."); err != nil {
		return "", err
	}
	return hash.String(), nil
}

func (gooseMigrator) Migrate(ctx context.Context, pool *sql.DB, _ pgtestdb.Config) error {
	return database.Migrate(ctx, pool)
}

// CreateDatabase returns the URL of a new database on the server that DATABASE_URL names.
// The database is dropped when the test passes.
func CreateDatabase(t testing.TB) string {
	t.Helper()
	server, err := pgx.ParseConfig(cmp.Or(os.Getenv("DATABASE_URL"), defaultServerURL))
	require.NoError(t, err)
	server.Database = "postgres"
	connection, err := pgx.ConnectConfig(t.Context(), server)
	if err != nil {
		t.Fatalf("PostgreSQL does not accept a connection at %s:%d: start it or set DATABASE_URL (%v)", server.Host, server.Port, err)
	}
	require.NoError(t, connection.Close(t.Context()))

	return pgtestdb.Custom(t, pgtestdb.Config{
		DriverName:                "pgx",
		Host:                      server.Host,
		Port:                      fmt.Sprint(server.Port),
		User:                      server.User,
		Password:                  server.Password,
		Database:                  server.Database,
		ForceTerminateConnections: true,
	}, gooseMigrator{}).URL()
}

// Open returns a connection pool to a new database.
func Open(t testing.TB, clock database.Clock) *gorm.DB {
	t.Helper()
	db, err := database.Open(CreateDatabase(t), MaxConnectionCount, clock)
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, database.Close(db)) })
	return db
}
