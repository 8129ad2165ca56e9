package jobrun

import (
	"context"
	"errors"
	"time"

	"github.com/samber/lo"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"trocarta/server/internal/database"
)

const (
	// MaxAttemptCount limits the scheduled attempts of one period, crashed ones included.
	MaxAttemptCount = 3
	// releaseTimeout bounds the write of an attempt's result, which also happens during shutdown.
	releaseTimeout = 10 * time.Second
)

// ErrQueueBusy means that another process holds the lease of the queue.
var ErrQueueBusy = errors.New("another job of the queue is running")

type jobRun struct {
	Queue          string    `gorm:"primaryKey"`
	Name           string    `gorm:"primaryKey"`
	ScheduledAt    time.Time `gorm:"primaryKey"`
	AttemptCount   int
	StartedAt      time.Time
	LeaseExpiresAt *time.Time
	SucceededAt    *time.Time
	LastError      *string
}

// isDue puts the second attempt 1 hour after the first, and the third 4 hours after the second.
func (run jobRun) isDue(now time.Time) bool {
	retryDelay := time.Duration(run.AttemptCount*run.AttemptCount) * time.Hour
	return run.SucceededAt == nil && run.AttemptCount < MaxAttemptCount && !now.Before(run.StartedAt.Add(retryDelay))
}

// Runner holds a lease while a job runs, but no lock or connection.
type Runner struct {
	db    *gorm.DB
	clock database.Clock
}

func NewRunner(db *gorm.DB, clock database.Clock) *Runner {
	return &Runner{db: db, clock: clock}
}

// RunDueJobs runs each due job of queue and joins their errors. It leaves a busy queue to its holder.
func (runner *Runner) RunDueJobs(ctx context.Context, queue Queue) error {
	var failures []error
	for _, job := range queue.Jobs {
		claimErr, jobErr := runner.runJob(ctx, queue.Name, job, jobRun.isDue)
		if errors.Is(claimErr, ErrQueueBusy) {
			break
		}
		failures = append(failures, job.wrapErrors(claimErr, jobErr))
	}
	return errors.Join(failures...)
}

// RunAllJobs runs each job of queue, due or not, and joins their errors, which can be ErrQueueBusy.
func (runner *Runner) RunAllJobs(ctx context.Context, queue Queue) error {
	var failures []error
	for _, job := range queue.Jobs {
		claimErr, jobErr := runner.runJob(ctx, queue.Name, job, func(jobRun, time.Time) bool { return true })
		failures = append(failures, job.wrapErrors(claimErr, jobErr))
	}
	return errors.Join(failures...)
}

func (runner *Runner) runJob(ctx context.Context, queueName string, job Job, isDue func(jobRun, time.Time) bool) (claimErr, jobErr error) {
	// The timeout starts before the lease, so the job is cancelled before another process can take over.
	ctx, cancel := context.WithTimeout(ctx, job.Timeout)
	defer cancel()

	run, err := runner.claimRun(ctx, queueName, job, isDue)
	if err != nil || run == nil {
		return err, nil
	}
	err = job.Run(ctx)
	return nil, errors.Join(err, runner.releaseRun(ctx, run, err))
}

// claimRun records a new attempt and takes the queue's lease. It returns nil when the job is not due.
func (runner *Runner) claimRun(ctx context.Context, queueName string, job Job, isDue func(jobRun, time.Time) bool) (*jobRun, error) {
	var claimedRun *jobRun
	err := runner.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := tx.Exec("LOCK TABLE job_runs IN EXCLUSIVE MODE").Error; err != nil {
			return err
		}
		now := runner.clock()
		leaseCount, err := database.CountRows(tx.Model(&jobRun{}).Where("queue = ? AND lease_expires_at > ?", queueName, now))
		if err != nil {
			return err
		}
		if leaseCount > 0 {
			return ErrQueueBusy
		}
		run := jobRun{Queue: queueName, Name: job.Name, ScheduledAt: job.getPeriodStart(now)}
		// GORM selects by the primary key of run, and leaves run unchanged when there is no row.
		if err := tx.Find(&run).Error; err != nil || !isDue(run, now) {
			return err
		}
		run.AttemptCount++
		run.StartedAt, run.LeaseExpiresAt = now, lo.ToPtr(now.Add(job.Timeout))
		claimedRun = &run
		return tx.Clauses(clause.OnConflict{UpdateAll: true}).Create(&run).Error
	})
	return claimedRun, err
}

// releaseRun records the result of run, unless a later attempt has replaced it.
func (runner *Runner) releaseRun(ctx context.Context, run *jobRun, jobErr error) error {
	ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), releaseTimeout)
	defer cancel()

	result := map[string]any{"lease_expires_at": nil, "last_error": nil}
	if jobErr == nil {
		result["succeeded_at"] = runner.clock()
	} else {
		result["last_error"] = jobErr.Error()
	}
	return runner.db.WithContext(ctx).Model(run).Where("attempt_count = ?", run.AttemptCount).Updates(result).Error
}
