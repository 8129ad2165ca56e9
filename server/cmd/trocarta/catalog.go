package main

import (
	"context"
	"errors"
	"fmt"

	"github.com/urfave/cli/v3"
	"gorm.io/gorm"

	"trocarta/server/internal/catalog"
	"trocarta/server/internal/database"
)

func newCatalogCommand() *cli.Command {
	return &cli.Command{
		Name:  "catalog",
		Usage: "sync with the providers, or read and write catalog files: JSON Lines, compressed when the name ends in .gz",
		Commands: []*cli.Command{
			{
				Name:      "import",
				Usage:     "add and update cards and prices, in one transaction for each file",
				ArgsUsage: "FILE...",
				Flags: []cli.Flag{
					&cli.StringFlag{Name: "price-source", Value: catalog.PriceSourceImport, Usage: "the source that users see beside the prices"},
				},
				Action: runCatalogImport,
			},
			{Name: "export", Usage: "write every card and price", ArgsUsage: "FILE", Action: runCatalogExport},
			{
				Name:      "sync",
				Usage:     "download cards, prices, exchange rates and Spanish names now",
				ArgsUsage: "[exchange-rates | magic | pokemon | yugioh | lorcana | onepiece | spanish-names]...",
				Action:    runCatalogSync,
			},
		},
	}
}

func runCatalogImport(ctx context.Context, command *cli.Command) error {
	if command.NArg() == 0 {
		return errors.New("catalog import needs at least one FILE argument")
	}
	options := catalog.WriteOptions{PriceSource: command.String("price-source")}
	return runWithDatabase(ctx, func(db *gorm.DB) error {
		service := catalog.NewService(db, database.GetSystemTime)
		// Loading the starter cards first gives them the same ids in every database.
		if err := service.EnsureStarterCatalog(ctx); err != nil {
			return err
		}
		for _, path := range command.Args().Slice() {
			summary, err := service.ImportFile(ctx, path, options)
			if err != nil {
				return err
			}
			if _, err := fmt.Fprintf(command.Root().Writer, "%s: %d records, %d cards created, %d cards updated, %d prices changed\n",
				path, summary.RecordCount, summary.CreatedCardCount, summary.UpdatedCardCount, summary.ChangedPriceCount); err != nil {
				return err
			}
		}
		return nil
	})
}

func runCatalogExport(ctx context.Context, command *cli.Command) error {
	if command.NArg() != 1 {
		return fmt.Errorf("catalog export needs one FILE argument, not %d", command.NArg())
	}
	path := command.Args().First()
	return runWithDatabase(ctx, func(db *gorm.DB) error {
		cardCount, err := catalog.NewService(db, database.GetSystemTime).ExportFile(ctx, path)
		if err != nil {
			return err
		}
		_, err = fmt.Fprintf(command.Root().Writer, "%s: %d cards\n", path, cardCount)
		return err
	})
}
