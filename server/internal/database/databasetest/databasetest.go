// Package databasetest gives each test its own migrated database on a real PostgreSQL server.
package databasetest

import (
	"cmp"
	"context"
	"database/sql"
	"errors"
	"fmt"
	"io/fs"
	"net"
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
	defaultServerURL         = "postgres://localhost:5432/postgres"
	asynchronousCommitOption = "options=-csynchronous_commit%3Doff"
	// Parallel tests share PostgreSQL's default of 100 connections.
	MaxConnectionCount = 4
)

// Seed adds rows to the template that new databases are copied from.
type Seed struct {
	// SourceDirectory holds the code and data that Insert uses. A change to them builds a new template.
	SourceDirectory string
	Insert          func(context.Context, *gorm.DB) error
}

type templateMigrator struct{ seeds []Seed }

// Hash includes the file names, which hold the versions. HashDirs reads only the contents.
func (m templateMigrator) Hash() (string, error) {
	fileNames, err := fs.Glob(migrations.Files, "*.sql")
	if err != nil {
		return "", err
	}
	hash := common.NewRecursiveHash(common.Field("fileNames", fileNames))
	if err := hash.AddDirs(migrations.Files, "*.sql", "."); err != nil {
		return "", err
	}
	for _, seed := range m.seeds {
		if err := hash.AddDirs(os.DirFS(seed.SourceDirectory), "*.*", "."); err != nil {
			return "", err
		}
	}
	return hash.String(), nil
}

func (m templateMigrator) Migrate(ctx context.Context, _ *sql.DB, template pgtestdb.Config) (err error) {
	db, err := database.OpenMigrated(ctx, template.URL(), MaxConnectionCount, database.GetSystemTime)
	if err != nil {
		return err
	}
	defer func() { err = errors.Join(err, database.Close(db)) }()
	for _, seed := range m.seeds {
		if err := seed.Insert(ctx, db); err != nil {
			return err
		}
	}
	return nil
}

// CreateDatabase returns the URL of a new database on the server that DATABASE_URL names.
// The database is dropped when the test passes.
func CreateDatabase(t testing.TB, seeds ...Seed) string {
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
		Options:                   getConnectionOptions(t, server.Host),
		ForceTerminateConnections: true,
	}, templateMigrator{seeds: seeds}).URL()
}

// getConnectionOptions spares a test the wait for the disk at each commit, and the TLS handshakes with
// a local host. A benchmark keeps both, as production does.
func getConnectionOptions(t testing.TB, host string) string {
	if _, isBenchmark := t.(*testing.B); isBenchmark {
		return ""
	}
	if host == "localhost" || net.ParseIP(host).IsLoopback() {
		return asynchronousCommitOption + "&sslmode=disable"
	}
	return asynchronousCommitOption
}

// Open returns a connection pool to a new database.
func Open(t testing.TB, clock database.Clock) *gorm.DB {
	t.Helper()
	db, err := database.Open(CreateDatabase(t), MaxConnectionCount, clock)
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, database.Close(db)) })
	return db
}
