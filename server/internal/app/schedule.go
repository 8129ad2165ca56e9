package app

import (
	"context"
	"fmt"
	"log/slog"
	"time"

	"github.com/robfig/cron/v3"
)

type scheduledJob struct {
	name string
	// schedule is a cron expression in UTC.
	schedule string
	run      func(context.Context) error
}

// listJobs returns jobs that are safe to run on every replica at once.
func (a *App) listJobs() []scheduledJob {
	return []scheduledJob{
		{name: "delete expired sign-in rows", schedule: "@hourly", run: a.Auth.DeleteExpiredRows},
		{name: "sweep trades", schedule: "* * * * *", run: a.Trades.Sweep},
		{name: "refresh boosts", schedule: "* * * * *", run: a.Listings.RefreshBoosts},
		{name: "refresh catalog columns of listings", schedule: "@hourly", run: a.Listings.RefreshCatalogColumns},
		{name: "refresh the catalog index", schedule: "@every 1m", run: a.Catalog.Refresh},
	}
}

// runScheduler runs the jobs until ctx ends, then waits for those in progress.
func (a *App) runScheduler(ctx context.Context) error {
	panicLogger := cron.PrintfLogger(slog.NewLogLogger(a.Logger.Handler(), slog.LevelError))
	scheduler := cron.New(cron.WithLocation(time.UTC), cron.WithChain(cron.SkipIfStillRunning(cron.DiscardLogger), cron.Recover(panicLogger)))
	for _, job := range a.listJobs() {
		_, err := scheduler.AddFunc(job.schedule, func() {
			if err := job.run(ctx); err != nil && ctx.Err() == nil {
				a.Logger.ErrorContext(ctx, "job failed", "job", job.name, "error", err)
			}
		})
		if err != nil {
			return fmt.Errorf("schedule job %q: %w", job.name, err)
		}
	}
	scheduler.Start()
	<-ctx.Done()
	<-scheduler.Stop().Done()
	return nil
}
