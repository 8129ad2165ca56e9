package logging_test

import (
	"errors"
	"fmt"
	"io"
	"log/slog"
	"net/url"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"trocarta/server/internal/database"
	"trocarta/server/internal/database/databasetest"
	"trocarta/server/internal/logging"
)

func TestDatabaseErrorIsLoggedWithoutValue(t *testing.T) {
	t.Parallel()
	db, err := database.Open(databasetest.CreateDatabase(t), 1, database.GetSystemTime)
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, database.Close(db)) })
	errorsByExpectedText := map[string]error{
		"SQLSTATE 22P02":   db.Exec("SELECT ?::text::integer", "private").Error,
		"unable to encode": db.Exec("SELECT ?::integer", struct{ Text string }{"private"}).Error,
		"Scan error":       db.Raw("SELECT 'private'").Row().Scan(new(int)),
	}

	for expectedText, err := range errorsByExpectedText {
		require.ErrorContains(t, err, "private")
		actual := logError(err)
		assert.Contains(t, actual, expectedText)
		assert.NotContains(t, actual, "private")
	}
}

func TestProviderErrorIsLoggedWithoutURLPath(t *testing.T) {
	t.Parallel()
	actual := logError(&url.Error{Op: "Get", URL: "https://store.example/tokens/private?key=private", Err: io.EOF})

	assert.Contains(t, actual, "https://store.example")
	assert.NotContains(t, actual, "private")
}

func TestErrorIsLoggedWithoutEmailAddress(t *testing.T) {
	t.Parallel()
	assert.Contains(t, logError(errors.New("550 <ana@example.com> is unknown")), "550 <[email]> is unknown")
}

func logError(err error) string {
	var output strings.Builder
	logging.NewLogger(&output, slog.LevelInfo).Error("request", "error", fmt.Errorf("handle request: %w", err))
	return output.String()
}
