package app

import (
	"context"
	"fmt"
	"log/slog"
	"sync"
	"time"

	"github.com/robfig/cron/v3"

	"trocarta/server/internal/jobrun"
)

type scheduledJob struct {
	name string
	// schedule is a cron expression in UTC.
	schedule string
	run      func(context.Context) error
	// runsAtStartup adds one run in the background when the server starts.
	runsAtStartup bool
}

// listJobs returns jobs that are safe to run on every replica at once.
func (a *App) listJobs() []scheduledJob {
	jobs := []scheduledJob{
		{name: "delete expired sign-in rows", schedule: "@hourly", run: a.Auth.DeleteExpiredRows},
		{name: "delete expired nonces and used tokens", schedule: "@hourly", run: a.PlatformAuth.DeleteExpiredReplayRows},
		{name: "revoke Apple tokens", schedule: "* * * * *", run: a.PlatformAuth.RevokeDueAppleTokens},
		{name: "sweep trades", schedule: "* * * * *", run: a.Trades.Sweep},
		{name: "send meeting reminders", schedule: "* * * * *", run: a.Trades.SendReminders},
		{name: "send watch alerts", schedule: "* * * * *", run: a.WatchAlerts.SendPendingAlerts},
		{name: "refresh name keys of watch items", schedule: "@hourly", run: a.Watchlist.RefreshNameKeys},
		{name: "send due pushes", schedule: "* * * * *", run: a.Pushes.SendDuePushes},
		{name: "delete old notifications", schedule: "@hourly", run: a.Notifications.DeleteOldNotifications},
		{name: "recheck purchases", schedule: "* * * * *", run: a.Billing.RecheckDuePurchases},
		{name: "delete orphan photos", schedule: "@hourly", run: a.Photos.DeleteOrphans},
		{name: "delete expired import previews", schedule: "@hourly", run: a.Imports.DeleteExpiredPreviews},
		{name: "refresh boosts", schedule: "* * * * *", run: a.Listings.RefreshBoosts},
		{name: "refresh catalog columns of listings", schedule: "@hourly", run: a.Listings.RefreshCatalogColumns},
		{name: "refresh the catalog index", schedule: "@every 1m", run: a.Catalog.Refresh},
		a.scheduleQueue(a.Stats.BuildQueue()),
	}
	if a.CatalogSources != nil {
		jobs = append(jobs, a.scheduleQueue(a.CatalogSync.BuildQueue(*a.CatalogSources, a.Logger)))
	}
	return jobs
}

// scheduleQueue polls queue, whose jobs each run on only one replica in each period.
func (a *App) scheduleQueue(queue jobrun.Queue) scheduledJob {
	return scheduledJob{
		name: queue.Name, schedule: "* * * * *", runsAtStartup: true,
		run: func(ctx context.Context) error { return a.Jobs.RunDueJobs(ctx, queue) },
	}
}

// runScheduler runs the jobs until ctx ends, then waits for those in progress.
func (a *App) runScheduler(ctx context.Context) error {
	panicLogger := cron.PrintfLogger(slog.NewLogLogger(a.Logger.Handler(), slog.LevelError))
	scheduler := cron.New(cron.WithLocation(time.UTC), cron.WithChain(cron.SkipIfStillRunning(cron.DiscardLogger), cron.Recover(panicLogger)))
	var startupJobs []cron.Job
	for _, job := range a.listJobs() {
		entryID, err := scheduler.AddFunc(job.schedule, func() {
			if err := job.run(ctx); err != nil && ctx.Err() == nil {
				a.Logger.ErrorContext(ctx, "job failed", "job", job.name, "error", err)
			}
		})
		if err != nil {
			return fmt.Errorf("schedule job %q: %w", job.name, err)
		}
		if job.runsAtStartup {
			startupJobs = append(startupJobs, scheduler.Entry(entryID).WrappedJob)
		}
	}
	var startupRuns sync.WaitGroup
	defer startupRuns.Wait()
	for _, job := range startupJobs {
		startupRuns.Go(job.Run)
	}
	scheduler.Start()
	<-ctx.Done()
	<-scheduler.Stop().Done()
	return nil
}
