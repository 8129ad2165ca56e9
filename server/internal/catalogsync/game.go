package catalogsync

import (
	"cmp"
	"context"
	"fmt"
	"iter"
	"time"

	"trocarta/server/internal/catalog"
	"trocarta/server/internal/database"
)

const (
	// progressRecordCount is the number of records between two progress reports.
	progressRecordCount = 5000
	// maxBuildClockSkew rejects a build time that, once stored, would make real builds look old.
	maxBuildClockSkew = time.Hour
)

// GameSummary is the result of SyncGame.
type GameSummary struct {
	// IsBuildUnchanged means that nothing was downloaded, since the provider has no newer build.
	IsBuildUnchanged bool
	// SkippedRecordCount counts the invalid records that were left out.
	SkippedRecordCount int
	// FirstSkipReason is empty when no record was skipped.
	FirstSkipReason string
	// MalformedPriceCount counts the records that were written without one of their prices.
	MalformedPriceCount int
	catalog.WriteSummary
}

type providerBuild struct {
	GameID  string `gorm:"primaryKey"`
	BuiltAt time.Time
}

// SyncGame downloads a game if source has a newer build, and then writes it in one transaction.
// A failed download changes nothing. reportProgress receives the number of records so far.
func (service *Service) SyncGame(
	ctx context.Context, source CardSource, gameID string, reportProgress func(recordCount int),
) (GameSummary, error) {
	builtAt, err := source.FetchBuildTime(ctx)
	if err != nil {
		return GameSummary{}, err
	}
	if builtAt.After(service.clock().Add(maxBuildClockSkew)) {
		return GameSummary{}, fmt.Errorf("build time %s is in the future", builtAt.Format(time.RFC3339))
	}
	db := service.db.WithContext(ctx)
	currentBuildCount, err := database.CountRows(db.Model(&providerBuild{}).Where("game_id = ? AND built_at >= ?", gameID, builtAt))
	if err != nil || currentBuildCount > 0 {
		return GameSummary{IsBuildUnchanged: err == nil}, err
	}
	spanishNames, err := service.catalog.GetSpanishNames(ctx, gameID)
	if err != nil {
		return GameSummary{}, err
	}

	records, err := createSpool()
	if err != nil {
		return GameSummary{}, err
	}
	defer records.removeFile()
	summary, err := service.downloadRecords(records, source.FetchRecords(ctx, gameID, builtAt), spanishNames, reportProgress)
	if err != nil {
		return GameSummary{}, err
	}
	summary.WriteSummary, err = service.catalog.SaveRecords(ctx, records.readRecords(), catalog.WriteOptions{PriceSource: source.GetPriceSource()})
	if err != nil {
		return GameSummary{}, err
	}
	return summary, db.Save(&providerBuild{GameID: gameID, BuiltAt: builtAt}).Error
}

// downloadRecords appends the valid records to destination. A few invalid ones must not block a
// game's prices, but a download that is empty or half invalid means that the provider's format changed.
func (service *Service) downloadRecords(
	destination *spool, records iter.Seq2[catalog.Record, error], spanishNames map[string]string, reportProgress func(int),
) (GameSummary, error) {
	var summary GameSummary
	now := service.clock()
	for record, err := range records {
		if err != nil {
			return summary, err
		}
		record.NameEs = cmp.Or(spanishNames[record.Name], record.NameEs)
		service.catalog.RestrictRecord(&record)
		if err := record.Validate(now); err != nil {
			summary.SkippedRecordCount++
			summary.FirstSkipReason = cmp.Or(summary.FirstSkipReason, fmt.Sprintf("providerId %q: %v", record.ProviderID, err))
			continue
		}
		if record.HasMalformedPrice {
			summary.MalformedPriceCount++
		}
		if err := destination.appendRecord(record); err != nil {
			return summary, err
		}
		if destination.recordCount%progressRecordCount == 0 {
			reportProgress(destination.recordCount)
		}
	}
	if destination.recordCount <= summary.SkippedRecordCount {
		return summary, fmt.Errorf("the download has %d valid and %d invalid records (first invalid: %s)",
			destination.recordCount, summary.SkippedRecordCount, cmp.Or(summary.FirstSkipReason, "none"))
	}
	return summary, nil
}
