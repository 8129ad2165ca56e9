package jobrun_test

import (
	"context"
	"errors"
	"sync"
	"sync/atomic"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"trocarta/server/internal/database/databasetest"
	"trocarta/server/internal/jobrun"
)

var errJobFailed = errors.New("job failed")

type fixture struct {
	now      time.Time
	runner   *jobrun.Runner
	runCount atomic.Int32
}

// newFixture starts at the beginning of a period of buildQueue's job.
func newFixture(t *testing.T) *fixture {
	t.Helper()
	t.Parallel()
	f := &fixture{now: time.Date(2027, 1, 11, 22, 0, 0, 0, time.UTC)}
	getTime := func() time.Time { return f.now }
	f.runner = jobrun.NewRunner(databasetest.Open(t, getTime), getTime)
	return f
}

func (f *fixture) buildQueue(run func(context.Context) error) jobrun.Queue {
	return jobrun.Queue{Name: "test", Jobs: []jobrun.Job{{
		Name: "first", Period: jobrun.Daily, Offset: 22 * time.Hour, Timeout: 30 * time.Minute,
		Run: func(ctx context.Context) error {
			f.runCount.Add(1)
			return run(ctx)
		},
	}}}
}

// pollHourly polls queue hourCount times and returns the hours in which its job ran.
func (f *fixture) pollHourly(t *testing.T, queue jobrun.Queue, hourCount int) []int {
	var runHours []int
	for hour := range hourCount {
		previousRunCount := f.runCount.Load()
		if err := f.runner.RunDueJobs(t.Context(), queue); err != nil {
			require.ErrorIs(t, err, errJobFailed)
		}
		if f.runCount.Load() > previousRunCount {
			runHours = append(runHours, hour)
		}
		f.now = f.now.Add(time.Hour)
	}
	return runHours
}

func returnSuccess(context.Context) error { return nil }

func returnFailure(context.Context) error { return errJobFailed }

func TestJobRunsOnceInEachPeriod(t *testing.T) {
	f := newFixture(t)

	actual := f.pollHourly(t, f.buildQueue(returnSuccess), 26)

	assert.Equal(t, []int{0, 24}, actual)
}

func TestFailingJobIsAttemptedThreeTimesInEachPeriod(t *testing.T) {
	f := newFixture(t)

	actual := f.pollHourly(t, f.buildQueue(returnFailure), 25)

	assert.Equal(t, []int{0, 1, 5, 24}, actual)
}

func TestConcurrentPollsRunJobOnce(t *testing.T) {
	f := newFixture(t)
	queue := f.buildQueue(returnSuccess)

	var polls sync.WaitGroup
	for range 8 {
		polls.Go(func() { assert.NoError(t, f.runner.RunDueJobs(t.Context(), queue)) })
	}
	polls.Wait()

	assert.EqualValues(t, 1, f.runCount.Load())
}

func TestCrashedJobIsRetried(t *testing.T) {
	f := newFixture(t)
	require.Panics(t, func() {
		_ = f.runner.RunDueJobs(t.Context(), f.buildQueue(func(context.Context) error { panic("crash") }))
	})

	actual := f.pollHourly(t, f.buildQueue(returnSuccess), 3)

	assert.Equal(t, []int{1}, actual)
}

func TestRunningJobBlocksOtherJobsOfItsQueue(t *testing.T) {
	f := newFixture(t)
	otherQueue := f.buildQueue(returnSuccess)
	otherQueue.Jobs[0].Name = "second"

	err := f.runner.RunDueJobs(t.Context(), f.buildQueue(func(ctx context.Context) error { return f.runner.RunAllJobs(ctx, otherQueue) }))

	require.ErrorIs(t, err, jobrun.ErrQueueBusy)
}

func TestCancelledJobReleasesItsQueue(t *testing.T) {
	f := newFixture(t)
	ctx, cancel := context.WithCancel(t.Context())
	require.ErrorIs(t, f.runner.RunDueJobs(ctx, f.buildQueue(func(ctx context.Context) error {
		cancel()
		return ctx.Err()
	})), context.Canceled)

	err := f.runner.RunAllJobs(t.Context(), f.buildQueue(returnSuccess))

	require.NoError(t, err)
}

func TestRunAllJobsRepeatsSucceededJob(t *testing.T) {
	f := newFixture(t)
	queue := f.buildQueue(returnSuccess)
	require.NoError(t, f.runner.RunDueJobs(t.Context(), queue))

	require.NoError(t, f.runner.RunAllJobs(t.Context(), queue))

	assert.EqualValues(t, 2, f.runCount.Load())
}
