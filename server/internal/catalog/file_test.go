package catalog_test

import (
	"bytes"
	"context"
	"os"
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"trocarta/server/internal/catalog"
)

func TestExportedFileRestoresCatalog(t *testing.T) {
	t.Parallel()
	for fileName, expectedPrefix := range map[string]string{"catalog.jsonl": `{"id"`, "catalog.jsonl.gz": "\x1f\x8b"} {
		t.Run(fileName, func(t *testing.T) {
			t.Parallel()
			source, _ := openService(t)
			destination, _ := openService(t)
			saveRecords(t, source, buildProviderRecord("1"), buildRecord("unpriced", "5/102", "Clefairy"))
			path := filepath.Join(t.TempDir(), fileName)

			_, err := source.ExportFile(t.Context(), path)
			require.NoError(t, err)
			_, err = destination.ImportFile(t.Context(), path, catalog.WriteOptions{})
			require.NoError(t, err)

			content, err := os.ReadFile(path)
			require.NoError(t, err)
			assert.True(t, bytes.HasPrefix(content, []byte(expectedPrefix)))
			assert.Equal(t, exportText(t, source), exportText(t, destination))
		})
	}
}

func TestFailedExportKeepsExistingFile(t *testing.T) {
	t.Parallel()
	service, _ := openService(t)
	path := filepath.Join(t.TempDir(), "catalog.jsonl")
	require.NoError(t, os.WriteFile(path, []byte(validLine), 0o600))
	ctx, cancel := context.WithCancel(t.Context())
	cancel()

	_, err := service.ExportFile(ctx, path)

	require.ErrorIs(t, err, context.Canceled)
	actual, err := os.ReadFile(path)
	require.NoError(t, err)
	assert.JSONEq(t, validLine, string(actual))
}
