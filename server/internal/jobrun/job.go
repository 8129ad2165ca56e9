// Package jobrun runs daily and weekly jobs on exactly one replica, and records each run in PostgreSQL.
package jobrun

import (
	"context"
	"errors"
	"fmt"
	"time"
)

// The periods of a Job. In UTC, a day starts at midnight and a week on Monday.
const (
	Daily  = 24 * time.Hour
	Weekly = 7 * Daily
)

// Job is due from the start of each period until it succeeds or fails MaxAttemptCount times.
// Missed periods are not made up for.
type Job struct {
	// Name is unique within the queue.
	Name   string
	Period time.Duration
	// Offset delays the start of each period.
	Offset time.Duration
	// Timeout cancels an attempt. It is also how long a crashed attempt blocks the queue.
	Timeout time.Duration
	// Run must be safe to repeat after a failure or a crash.
	Run func(context.Context) error
}

// Queue holds jobs that run in order and never overlap, even on different replicas.
type Queue struct {
	Name string
	Jobs []Job
}

func (job Job) getPeriodStart(now time.Time) time.Time {
	return now.Add(-job.Offset).Truncate(job.Period).Add(job.Offset)
}

// wrapErrors adds the job's name to the errors that are not nil.
func (job Job) wrapErrors(failures ...error) error {
	if err := errors.Join(failures...); err != nil {
		return fmt.Errorf("job %s: %w", job.Name, err)
	}
	return nil
}
