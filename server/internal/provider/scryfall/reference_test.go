package scryfall_test

import (
	"os"
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"trocarta/server/internal/provider/download"
	"trocarta/server/internal/provider/scryfall"
)

func startRecordedProvider(t *testing.T, filePath string) *scryfall.Client {
	t.Helper()
	directory := os.Getenv("REFERENCE_DATA_DIRECTORY")
	if directory == "" {
		t.Skip("REFERENCE_DATA_DIRECTORY is not set")
	}
	readRecording := func(name string) string {
		content, err := os.ReadFile(filepath.Join(directory, "providers", "scryfall", name))
		require.NoError(t, err)
		return string(content)
	}
	content := compressLines(t, readRecording("cards-api.jsonl"), readRecording("cards-spanish-digital.jsonl"))
	index := readRecording("bulk-data.json")
	require.Contains(t, index, fileHost+filePath, "the file URL must be one that startProvider points at loopback")
	return startProvider(t, download.Options{}, index, filePath, serveContent(content))
}

func TestReferencePaperCardsAreValidRecords(t *testing.T) {
	actual, err := collectRecords(t, startRecordedProvider(t, defaultCardsPath))

	require.NoError(t, err)
	assert.Len(t, actual, 33)
	for _, record := range actual {
		require.NoError(t, record.Validate(builtAt))
		// The Spanish Python is the only recorded card with a placeholder image.
		assert.Equal(t, record.Name == "Python", record.ImageURL == "", record.Name)
	}
}

func TestReferenceCardsHaveSpanishName(t *testing.T) {
	actual, err := startRecordedProvider(t, allCardsPath).FetchSpanishNames(t.Context())

	require.NoError(t, err)
	assert.Equal(t, map[string]string{"Python": "Pitón"}, actual)
}
