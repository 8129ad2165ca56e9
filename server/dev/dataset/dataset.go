// Package dataset fills a database with a deterministic marketplace for benchmarks.
package dataset

import (
	"context"
	"crypto/sha256"
	_ "embed"
	"errors"
	"fmt"
	"time"

	"github.com/jackc/pgx/v5"
)

// Version is part of each stored database's name. Raise it when the generated rows change.
const Version = 1

// Size scales the number of users in the same cities. Each user has the same amount of data at every size.
type Size struct {
	Name string
	// UserCount is a multiple of 10. Each 10 users have 200 listings.
	UserCount int
	// The row counts of the collections of the users CollectorIndex and LargestCollectorIndex.
	CollectorRowCount, LargestCollectorRowCount int
}

var (
	Small = Size{Name: "small", UserCount: 5_000, CollectorRowCount: 10_000, LargestCollectorRowCount: 50_000}
	Large = Size{Name: "large", UserCount: 50_000, CollectorRowCount: 10_000, LargestCollectorRowCount: 50_000}

	// Now is the time at which the data is current. A server's clock must start there.
	Now = time.Date(2027, time.January, 11, 12, 0, 0, 0, time.UTC)

	// EncryptionKey encrypts the addresses and messages. It is published, so production refuses it.
	EncryptionKey = sha256.Sum256([]byte("test encryption key"))
)

//go:embed rows.sql
var rowsSQL string

// Generate fills a migrated database that has a catalog and no users.
func Generate(ctx context.Context, databaseURL string, size Size) (err error) {
	connection, err := pgx.Connect(ctx, databaseURL)
	if err != nil {
		return err
	}
	defer func() { err = errors.Join(err, connection.Close(ctx)) }()

	err = pgx.BeginFunc(ctx, connection, func(tx pgx.Tx) error {
		if err := copySeeds(ctx, tx, size); err != nil {
			return err
		}
		return runWithoutIndexes(ctx, tx, rowsSQL)
	})
	if err != nil {
		return fmt.Errorf("generate the %s dataset: %w", size.Name, err)
	}
	_, err = connection.Exec(ctx, "VACUUM (FREEZE, ANALYZE)")
	return err
}

// runWithoutIndexes drops the foreign keys and secondary indexes around script, as PostgreSQL advises for a
// bulk load. Restoring them validates every row.
func runWithoutIndexes(ctx context.Context, tx pgx.Tx, script string) error {
	var dropSQL, restoreSQL string
	err := tx.QueryRow(ctx, `SELECT string_agg(drop_sql, ';'), string_agg(restore_sql, ';') FROM (
		SELECT format('DROP INDEX %s', indexrelid::regclass), pg_get_indexdef(indexrelid)
		FROM pg_index JOIN pg_class ON pg_class.oid = indexrelid
		WHERE relnamespace = 'public'::regnamespace AND NOT EXISTS (SELECT FROM pg_constraint WHERE conindid = indexrelid)
		UNION ALL
		SELECT format('ALTER TABLE %s DROP CONSTRAINT %I', conrelid::regclass, conname),
			format('ALTER TABLE %s ADD CONSTRAINT %I %s', conrelid::regclass, conname, pg_get_constraintdef(oid))
		FROM pg_constraint WHERE contype = 'f') AS statements (drop_sql, restore_sql)`).Scan(&dropSQL, &restoreSQL)
	if err != nil {
		return err
	}
	const settingsSQL = "SET LOCAL work_mem = '256MB'; SET LOCAL maintenance_work_mem = '512MB'; SET LOCAL jit = off"
	for _, statements := range []string{settingsSQL, dropSQL, script, restoreSQL} {
		if _, err := tx.Exec(ctx, statements); err != nil {
			return err
		}
	}
	return nil
}
