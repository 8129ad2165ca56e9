// Package logging builds the production logger, which removes personal data from errors.
package logging

import (
	"errors"
	"fmt"
	"io"
	"log/slog"
	"net/url"
	"regexp"
	"strings"

	"github.com/jackc/pgx/v5/pgconn"
)

var (
	emailPattern = regexp.MustCompile(`[^\s<>"@]+@[^\s<>"@]+\.\pL{2,}\b`)
	// pgx prints a query argument that it cannot encode, and database/sql a value that it cannot scan.
	driverValuePattern = regexp.MustCompile(`(?s)(unable to encode|converting driver\.Value type) .*`)
	urlPathPattern     = regexp.MustCompile(`^(\w+://)(?:[^/?#]*@)?([^/?#]*).*`)
)

// NewLogger writes one JSON object for each record.
func NewLogger(output io.Writer, level slog.Level) *slog.Logger {
	return slog.New(slog.NewJSONHandler(output, &slog.HandlerOptions{Level: level, ReplaceAttr: redactAttribute}))
}

func redactAttribute(_ []string, attribute slog.Attr) slog.Attr {
	// Value.Any allocates for the other kinds, none of which is an error.
	if attribute.Value.Kind() != slog.KindAny {
		return attribute
	}
	if err, isError := attribute.Value.Any().(error); isError {
		return slog.String(attribute.Key, redactError(err))
	}
	return attribute
}

func redactError(err error) string {
	text := err.Error()
	// PostgreSQL's message can quote the value that it refused.
	if pgErr, ok := errors.AsType[*pgconn.PgError](err); ok {
		summary := fmt.Sprintf("SQLSTATE %s (table=%s column=%s constraint=%s routine=%s)",
			pgErr.Code, pgErr.TableName, pgErr.ColumnName, pgErr.ConstraintName, pgErr.Routine)
		text = strings.ReplaceAll(text, pgErr.Error(), summary)
	}
	// A provider's URL can hold a purchase token.
	if urlErr, ok := errors.AsType[*url.Error](err); ok {
		redactedErr := url.Error{Op: urlErr.Op, URL: urlPathPattern.ReplaceAllString(urlErr.URL, "$1$2"), Err: urlErr.Err}
		text = strings.ReplaceAll(text, urlErr.Error(), redactedErr.Error())
	}
	text = driverValuePattern.ReplaceAllString(text, "$1 [value]")
	return emailPattern.ReplaceAllString(text, "[email]")
}
