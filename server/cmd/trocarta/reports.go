package main

import (
	"context"
	"fmt"
	"strings"
	"time"

	"github.com/caarlos0/env/v11"
	"github.com/google/uuid"
	"github.com/urfave/cli/v3"
	"gorm.io/gorm"

	"trocarta/server/internal/app"
	"trocarta/server/internal/encryption"
	"trocarta/server/internal/moderation"
)

type reportsConfig struct {
	EncryptionKey app.Secret `env:"ENCRYPTION_KEY,notEmpty"`
}

func newReportsCommand() *cli.Command {
	return &cli.Command{
		Name:  "reports",
		Usage: "read users' reports",
		Commands: []*cli.Command{
			{Name: "show", Usage: "print a report with its chat message decrypted", ArgsUsage: "ID", Action: runReportsShow},
		},
	}
}

func runReportsShow(ctx context.Context, command *cli.Command) error {
	reportID, err := uuid.Parse(command.Args().First())
	if err != nil || command.NArg() != 1 {
		return fmt.Errorf("reports show needs one ID argument, a UUID, and got %q", command.Args().Slice())
	}
	config, err := env.ParseAs[reportsConfig]()
	if err != nil {
		return err
	}
	cipher, err := encryption.NewCipher(config.EncryptionKey[:])
	if err != nil {
		return err
	}
	return runWithDatabase(ctx, func(db *gorm.DB) error {
		report, err := moderation.GetReport(db.WithContext(ctx), reportID)
		if err != nil {
			return err
		}
		text, err := formatReport(report, cipher)
		if err != nil {
			return err
		}
		_, err = fmt.Fprint(command.Root().Writer, text)
		return err
	})
}

// formatReport quotes users' text, so that it can neither add a line nor control the terminal.
func formatReport(report *moderation.Report, cipher *encryption.Cipher) (string, error) {
	var output strings.Builder
	fmt.Fprintf(&output, "filed: %s\nstate: %s\n", report.CreatedAt.UTC().Format(time.RFC3339), report.State)
	fmt.Fprintf(&output, "reporter: %s\ntarget: %s %q\n", report.ReporterID, report.TargetUserID, report.TargetDisplayName)
	fmt.Fprintf(&output, "reason: %s\ndetails: %q\n", report.Reason, report.Details)
	if report.ListingNote != nil {
		fmt.Fprintf(&output, "listing note: %q\n", *report.ListingNote)
	}
	if report.RatingComment != nil {
		fmt.Fprintf(&output, "rating comment: %q\n", *report.RatingComment)
	}
	if len(report.MessageCiphertext) > 0 {
		message, err := cipher.DecryptText(report.MessageCiphertext)
		if err != nil {
			return "", fmt.Errorf("decrypt the message of report %s with ENCRYPTION_KEY: %w", report.ID, err)
		}
		fmt.Fprintf(&output, "message: %q\n", message)
	}
	return output.String(), nil
}
