package catalogsync

import (
	"context"
	"log/slog"
	"time"

	"trocarta/server/internal/catalog"
	"trocarta/server/internal/jobrun"
)

const (
	// QueueName identifies the provider jobs in job_runs. One queue keeps replicas that share an
	// address from exceeding a provider's rate limit together.
	QueueName = "providers"
	// syncOffset follows TCGCSV's daily build at 20:00 UTC and Scryfall's shortly after 21:00.
	syncOffset = 22 * time.Hour
	jobTimeout = 45 * time.Minute
)

// GameSource assigns a provider to a game.
type GameSource struct {
	GameID string
	Source CardSource
}

// Sources are the providers of a server.
type Sources struct {
	Rates             RateSource
	Games             []GameSource
	MagicSpanishNames SpanishNameSource
}

// BuildQueue returns one job for each download, so that each fails and is retried alone. The jobs
// log their progress to logger.
func (service *Service) BuildQueue(sources Sources, logger *slog.Logger) jobrun.Queue {
	queue := jobrun.Queue{Name: QueueName}
	addJob := func(name string, period time.Duration, run func(context.Context, *slog.Logger) error) {
		jobLogger := logger.With("job", name)
		queue.Jobs = append(queue.Jobs, jobrun.Job{
			Name: name, Period: period, Offset: syncOffset, Timeout: jobTimeout,
			Run: func(ctx context.Context) error {
				jobLogger.InfoContext(ctx, "sync started")
				return run(ctx, jobLogger)
			},
		})
	}

	addJob("exchange-rates", jobrun.Daily, func(ctx context.Context, logger *slog.Logger) error {
		rateCount, err := service.SyncExchangeRates(ctx, sources.Rates)
		if err == nil {
			logger.InfoContext(ctx, "sync finished", "rates", rateCount)
		}
		return err
	})
	for _, game := range sources.Games {
		addJob(game.GameID, jobrun.Daily, func(ctx context.Context, logger *slog.Logger) error {
			return service.runGameJob(ctx, game, logger)
		})
	}
	addJob("spanish-names", jobrun.Weekly, func(ctx context.Context, logger *slog.Logger) error {
		updatedCardCount, err := service.SyncSpanishNames(ctx, sources.MagicSpanishNames, catalog.GameMagic)
		if err == nil {
			logger.InfoContext(ctx, "sync finished", "updated_cards", updatedCardCount)
		}
		return err
	})
	return queue
}

func (service *Service) runGameJob(ctx context.Context, game GameSource, logger *slog.Logger) error {
	summary, err := service.SyncGame(ctx, game.Source, game.GameID, func(recordCount int) {
		logger.InfoContext(ctx, "downloading", "records", recordCount)
	})
	if err != nil {
		return err
	}
	if summary.IsBuildUnchanged {
		logger.InfoContext(ctx, "sync skipped: no newer build")
		return nil
	}
	if summary.SkippedRecordCount > 0 {
		logger.WarnContext(ctx, "invalid records skipped", "records", summary.SkippedRecordCount, "first", summary.FirstSkipReason)
	}
	if summary.MalformedPriceCount > 0 {
		logger.WarnContext(ctx, "malformed prices skipped", "records", summary.MalformedPriceCount)
	}
	logger.InfoContext(ctx, "sync finished", "records", summary.RecordCount, "created_cards", summary.CreatedCardCount,
		"updated_cards", summary.UpdatedCardCount, "changed_prices", summary.ChangedPriceCount)
	return nil
}
