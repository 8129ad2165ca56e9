package app

import (
	"context"
	"fmt"
)

// RunScheduledJob runs the named job once, as the scheduler does.
func (a *App) RunScheduledJob(ctx context.Context, name string) error {
	for _, job := range a.listJobs() {
		if job.name == name {
			return job.run(ctx)
		}
	}
	return fmt.Errorf("no job has the name %q", name)
}
