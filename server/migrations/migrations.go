// Package migrations embeds the SQL files that goose applies in order.
package migrations

import "embed"

//go:embed *.sql
var Files embed.FS
