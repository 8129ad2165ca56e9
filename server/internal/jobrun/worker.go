package jobrun

import (
	"context"
	"log/slog"
)

// Worker runs follow-up work in the background, as soon as this replica commits its cause.
// A signal is lost when the process stops, so the scheduler must also run the same work.
type Worker struct {
	name    string
	run     func(context.Context) error
	logger  *slog.Logger
	signals chan struct{}
}

func NewWorker(name string, run func(context.Context) error, logger *slog.Logger) *Worker {
	return &Worker{name: name, run: run, logger: logger, signals: make(chan struct{}, 1)}
}

// RunWorker runs the work after each signal, until ctx ends.
func (w *Worker) RunWorker(ctx context.Context) {
	for {
		select {
		case <-ctx.Done():
			return
		case <-w.signals:
			if err := w.run(ctx); err != nil && ctx.Err() == nil {
				w.logger.ErrorContext(ctx, "job failed", "job", w.name, "error", err)
			}
		}
	}
}

// SignalWorker never blocks: one pending signal covers everything committed before the worker reads it.
func (w *Worker) SignalWorker(context.Context) {
	select {
	case w.signals <- struct{}{}:
	default:
	}
}
