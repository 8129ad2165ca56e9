package main

import (
	"context"
	"fmt"
	"log/slog"
	"slices"
	"strings"

	"github.com/caarlos0/env/v11"
	"github.com/samber/lo"
	"github.com/urfave/cli/v3"
	"gorm.io/gorm"

	"trocarta/server/internal/app"
	"trocarta/server/internal/catalog"
	"trocarta/server/internal/catalogsync"
	"trocarta/server/internal/database"
	"trocarta/server/internal/jobrun"
)

type syncConfig struct {
	Providers    app.ProviderConfig
	Restrictions catalog.Restrictions
}

func runCatalogSync(ctx context.Context, command *cli.Command) error {
	config, err := env.ParseAs[syncConfig]()
	if err != nil {
		return err
	}
	logger := slog.New(slog.NewTextHandler(command.Root().Writer, nil))
	return runWithDatabase(ctx, func(db *gorm.DB) error {
		catalogService := catalog.NewService(db, database.GetSystemTime, catalog.WithRestrictions(config.Restrictions))
		queue := catalogsync.NewService(db, catalogService, database.GetSystemTime).BuildQueue(*config.Providers.BuildSources(logger), logger)
		if queue.Jobs, err = selectJobs(queue.Jobs, command.Args().Slice()); err != nil {
			return err
		}
		if err := catalogService.EnsureStarterCatalog(ctx); err != nil {
			return err
		}
		return jobrun.NewRunner(db, database.GetSystemTime).RunAllJobs(ctx, queue)
	})
}

// selectJobs returns the jobs with the given names, or all jobs when names is empty.
func selectJobs(jobs []jobrun.Job, names []string) ([]jobrun.Job, error) {
	knownNames := lo.Map(jobs, func(job jobrun.Job, _ int) string { return job.Name })
	if unknownNames := lo.Without(names, knownNames...); len(unknownNames) > 0 {
		return nil, fmt.Errorf("job %q is not one of %s", unknownNames[0], strings.Join(knownNames, ", "))
	}
	return lo.Filter(jobs, func(job jobrun.Job, _ int) bool { return len(names) == 0 || slices.Contains(names, job.Name) }), nil
}
