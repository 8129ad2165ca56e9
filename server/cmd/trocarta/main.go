// Command trocarta is the production server and its operator commands.
package main

import (
	"context"
	"fmt"
	"os"
	"os/signal"
	"syscall"

	"github.com/urfave/cli/v3"
)

func main() {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	err := newRootCommand().Run(ctx, os.Args)
	stop()
	if err != nil {
		fmt.Fprintln(os.Stderr, "trocarta:", err)
		os.Exit(1)
	}
}

func newRootCommand() *cli.Command {
	return &cli.Command{
		Name:  "trocarta",
		Usage: "the Trocarta server; it reads its settings from the environment",
		Commands: []*cli.Command{
			{Name: "serve", Usage: "apply pending migrations and serve the API", Action: runServer},
			{Name: "migrate", Usage: "apply pending migrations", Action: runMigrations},
			newCatalogCommand(),
			newZonesCommand(),
			newReportsCommand(),
		},
	}
}
