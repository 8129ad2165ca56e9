package main

import (
	"context"
	"errors"
	"fmt"
	"io"
	"os"

	"github.com/urfave/cli/v3"
	"gorm.io/gorm"

	"trocarta/server/internal/safezone"
)

func newZonesCommand() *cli.Command {
	return &cli.Command{
		Name:  "zones",
		Usage: "manage the safe zones where users meet",
		Commands: []*cli.Command{{
			Name:      "import",
			Usage:     "add and update zones from OpenStreetMap GeoJSON or CSV; saves the valid rows and reports the others",
			ArgsUsage: "FILE...",
			Flags: []cli.Flag{
				&cli.StringFlag{Name: "category", Usage: fmt.Sprintf("one of %v, for places without an OpenStreetMap tag", safezone.Categories)},
				&cli.StringFlag{Name: "name-column", Usage: "the CSV column or GeoJSON property of the name"},
				&cli.StringFlag{Name: "lat-column", Usage: "the CSV column of the latitude"},
				&cli.StringFlag{Name: "lng-column", Usage: "the CSV column of the longitude"},
			},
			Action: runZonesImport,
		}},
	}
}

func runZonesImport(ctx context.Context, command *cli.Command) error {
	if command.NArg() == 0 {
		return errors.New("zones import needs at least one FILE argument")
	}
	options := safezone.FileOptions{
		Category:   safezone.Category(command.String("category")),
		NameColumn: command.String("name-column"),
		LatColumn:  command.String("lat-column"),
		LngColumn:  command.String("lng-column"),
	}
	return runWithDatabase(ctx, func(db *gorm.DB) error {
		var fileErrors []error
		for _, path := range command.Args().Slice() {
			fileErrors = append(fileErrors, importZoneFile(ctx, safezone.NewService(db), path, options, command.Root().Writer))
		}
		return errors.Join(fileErrors...)
	})
}

// importZoneFile saves the valid rows, then returns an error for each bad one.
func importZoneFile(ctx context.Context, service *safezone.Service, path string, options safezone.FileOptions, output io.Writer) error {
	content, err := os.ReadFile(path)
	if err != nil {
		return err
	}
	file, err := safezone.ParseFile(content, options)
	if err != nil {
		return fmt.Errorf("%s: %w", path, err)
	}
	if len(file.Inputs)+len(file.RowErrors) == 0 {
		return fmt.Errorf("%s has no rows", path)
	}
	summary, err := service.ImportZones(ctx, file.Inputs)
	if err != nil {
		return fmt.Errorf("%s: %w", path, err)
	}
	if _, err := fmt.Fprintf(output, "%s: %d zones saved, %d rejected by the moderator, %d bad rows\n",
		path, summary.SavedCount, summary.RejectedCount, len(file.RowErrors)); err != nil {
		return err
	}
	var rowErrors []error
	for _, row := range file.RowErrors {
		rowErrors = append(rowErrors, fmt.Errorf("%s: line %d: %w", path, row.LineNumber, row.Cause))
	}
	return errors.Join(rowErrors...)
}
