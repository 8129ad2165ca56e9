package main

import (
	"os"
	"path/filepath"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"trocarta/server/internal/database/databasetest"
)

const catalogLine = `{"id":"test-1","gameId":"magic","setCode":"tst","setName":"Test","number":"1","name":"Test Card"}` + "\n"

func runCommand(t *testing.T, arguments ...string) (string, error) {
	t.Helper()
	var output strings.Builder
	command := newRootCommand()
	command.Writer = &output
	err := command.Run(t.Context(), append([]string{"trocarta"}, arguments...))
	return output.String(), err
}

func runCatalogCommand(t *testing.T, arguments ...string) (string, error) {
	t.Helper()
	return runCommand(t, append([]string{"catalog"}, arguments...)...)
}

func writeCatalogFile(t *testing.T, content string) string {
	t.Helper()
	path := filepath.Join(t.TempDir(), "cards.jsonl")
	require.NoError(t, os.WriteFile(path, []byte(content), 0o600))
	return path
}

func TestCatalogImportPrintsSummary(t *testing.T) {
	t.Setenv("DATABASE_URL", databasetest.CreateDatabase(t))
	path := writeCatalogFile(t, catalogLine)

	actual, err := runCatalogCommand(t, "import", path)

	require.NoError(t, err)
	assert.Equal(t, path+": 1 records, 1 cards created, 0 cards updated, 0 prices changed\n", actual)
}

func TestCatalogImportNamesFileAndLineOfError(t *testing.T) {
	t.Setenv("DATABASE_URL", databasetest.CreateDatabase(t))
	path := writeCatalogFile(t, catalogLine+"not JSON\n")

	_, err := runCatalogCommand(t, "import", path)

	require.ErrorContains(t, err, path+": line 2: invalid JSON")
}

func TestCatalogExportWritesImportedCard(t *testing.T) {
	t.Setenv("DATABASE_URL", databasetest.CreateDatabase(t))
	_, err := runCatalogCommand(t, "import", writeCatalogFile(t, catalogLine))
	require.NoError(t, err)
	path := filepath.Join(t.TempDir(), "export.jsonl")

	_, err = runCatalogCommand(t, "export", path)

	require.NoError(t, err)
	actual, err := os.ReadFile(path)
	require.NoError(t, err)
	assert.Contains(t, string(actual), `"name":"Test Card"`)
}
