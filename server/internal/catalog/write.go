package catalog

import (
	"cmp"
	"context"
	"errors"
	"fmt"
	"iter"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/stdlib"
)

// PriceSourceImport labels prices whose WriteOptions name no source.
const PriceSourceImport = "import"

// WriteOptions adjusts Import and SaveRecords.
type WriteOptions struct {
	// PriceSource is shown beside each written price. It defaults to PriceSourceImport.
	PriceSource string
	// KeepsStoredCards leaves the fields of stored cards unchanged. New cards and prices are still written.
	KeepsStoredCards bool
}

// WriteSummary counts what one write read and changed.
type WriteSummary struct {
	RecordCount       int64
	CreatedCardCount  int64
	UpdatedCardCount  int64
	ChangedPriceCount int64
}

// SaveRecords writes records in one transaction and then refreshes this replica's index. An error
// from records, or an invalid record (a *RecordError), changes nothing. docs/catalog.md has the
// rules by which a record finds and updates its card.
func (service *Service) SaveRecords(
	ctx context.Context, records iter.Seq2[Record, error], options WriteOptions,
) (WriteSummary, error) {
	var summary WriteSummary
	err := service.runPgxTransaction(ctx, func(tx pgx.Tx) error {
		recordCount, err := service.stageRecords(ctx, tx, records)
		if err != nil {
			return err
		}
		if err := matchRecords(ctx, tx); err != nil {
			return err
		}
		summary, err = applyRecords(ctx, tx, options)
		summary.RecordCount = recordCount
		return err
	})
	if err != nil {
		return WriteSummary{}, err
	}
	return summary, service.Refresh(ctx)
}

// runPgxTransaction runs work on a pooled connection's own driver, because database/sql has no COPY.
func (service *Service) runPgxTransaction(ctx context.Context, work func(pgx.Tx) error) error {
	pool, err := service.db.DB()
	if err != nil {
		return fmt.Errorf("get connection pool: %w", err)
	}
	connection, err := pool.Conn(ctx)
	if err != nil {
		return fmt.Errorf("acquire connection: %w", err)
	}
	defer func() { _ = connection.Close() }()

	return connection.Raw(func(driverConnection any) error {
		return pgx.BeginFunc(ctx, driverConnection.(*stdlib.Conn).Conn(), work)
	})
}

// stageRecords validates records and copies them to the temporary table staged_records.
func (service *Service) stageRecords(ctx context.Context, tx pgx.Tx, records iter.Seq2[Record, error]) (int64, error) {
	if _, err := tx.Exec(ctx, createStagingTableSQL); err != nil {
		return 0, fmt.Errorf("create staging table: %w", err)
	}

	now := service.clock()
	readRecord, stopReading := iter.Pull2(records)
	defer stopReading()
	// CopyFrom reports a source's error only as the text of a PostgreSQL error.
	var sourceErr error
	source := pgx.CopyFromFunc(func() ([]any, error) {
		record, err, hasRecord := readRecord()
		if sourceErr = err; !hasRecord || err != nil {
			return nil, err
		}
		if err := record.Validate(now); err != nil {
			sourceErr = &RecordError{Position: record.Position, Cause: err}
			return nil, sourceErr
		}
		record.correctSet()
		return buildStagingRow(&record), nil
	})
	recordCount, err := tx.CopyFrom(ctx, pgx.Identifier{"staged_records"}, stagingColumns, source)
	return recordCount, cmp.Or(sourceErr, err)
}

var stagingColumns = []string{
	"position", "id", "game_id", "provider_id", "set_code", "set_name", "number", "name", "name_es", "rarity",
	"image_url", "name_key", "printing_key", "normal_cents", "foil_cents", "priced_at",
}

func buildStagingRow(record *Record) []any {
	return []any{
		record.Position, record.getID(), record.GameID, convertEmptyToNil(record.ProviderID), record.SetCode,
		record.SetName, record.Number, record.Name, convertEmptyToNil(record.NameEs), record.Rarity,
		convertEmptyToNil(record.ImageURL), buildNameKey(record.GameID, record.Name),
		buildPrintingKey(record.SetCode, record.Number, record.Name),
		int64(record.PriceUSD), int64(record.FoilPriceUSD), record.PricedAt,
	}
}

func convertEmptyToNil(text string) *string {
	if text == "" {
		return nil
	}
	return &text
}

// matchRecords fills the temporary table matched_records, and fails if an id names two printings.
func matchRecords(ctx context.Context, tx pgx.Tx) error {
	if _, err := tx.Exec(ctx, matchRecordsSQL); err != nil {
		return fmt.Errorf("match records to cards: %w", err)
	}

	if _, err := tx.Exec(ctx, matchLorcanaPromosSQL); err != nil {
		return fmt.Errorf("match Lorcana promos to cards: %w", err)
	}

	var position int
	var cardID string
	err := tx.QueryRow(ctx, findConflictSQL).Scan(&position, &cardID)
	if errors.Is(err, pgx.ErrNoRows) {
		return nil
	}
	if err != nil {
		return fmt.Errorf("check records for conflicts: %w", err)
	}
	return &RecordError{Position: position, Cause: fmt.Errorf("id %q already belongs to another record or printing", cardID)}
}

func applyRecords(ctx context.Context, tx pgx.Tx, options WriteOptions) (WriteSummary, error) {
	var summary WriteSummary
	err := tx.QueryRow(ctx, applyRecordsSQL, cmp.Or(options.PriceSource, PriceSourceImport), options.KeepsStoredCards).
		Scan(&summary.CreatedCardCount, &summary.UpdatedCardCount, &summary.ChangedPriceCount)
	if err != nil {
		return summary, fmt.Errorf("write cards and prices: %w", err)
	}
	if summary.CreatedCardCount > 0 {
		// The queries that follow a bulk load would otherwise be planned for the old table sizes.
		if _, err := tx.Exec(ctx, "ANALYZE catalog_cards, reference_prices"); err != nil {
			return summary, fmt.Errorf("analyze catalog tables: %w", err)
		}
	}
	return summary, nil
}
