package parser_test

import (
	"os"
	"path/filepath"
	"strings"
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"trocarta/server/internal/importer/parser"
)

func parseReferenceFile(t *testing.T, fileName string) *parser.File {
	t.Helper()
	directory := os.Getenv("REFERENCE_DATA_DIRECTORY")
	if directory == "" {
		t.Skip("REFERENCE_DATA_DIRECTORY is not set")
	}
	content, err := os.ReadFile(filepath.Join(directory, "imports", fileName))
	require.NoError(t, err)
	return parseLines(t, string(content))
}

func TestReferenceExportsAreReadCompletely(t *testing.T) {
	for fileName, expectedQuantity := range map[string]int{
		"archidekt-1.csv": 43, "collectr-1.csv": 165, "deckbox-2.csv": 42, "decklist-magic-1.txt": 100, "decklist-magic-2.txt": 524,
		"decklist-onepiece-1.txt": 51, "decklist-pokemon-1.txt": 60, "delverlens-2.csv": 15, "delverlens-3.tsv": 47,
		"dragonshield-1.csv": 396, "dragonshield-app-1.csv": 255, "dragonshield-yugioh-1.csv": 3189, "dreamborn-1.csv": 46,
		"manabox-1.csv": 346, "manabox-3.csv": 360, "manabox-4.csv": 42, "moxfield-1.csv": 377, "moxfield-3.csv": 43,
		"sorted-1.csv": 41, "tcgplayer-1.csv": 375, "tcgplayer-3.csv": 3,
	} {
		t.Run(fileName, func(t *testing.T) {
			expectedFormat, _, _ := strings.Cut(fileName, "-")

			actual := parseReferenceFile(t, fileName)

			assert.Equal(t, parser.Format(expectedFormat), actual.Format)
			assert.Equal(t, expectedQuantity, sumQuantities(actual.Rows))
			assert.Empty(t, lo.Filter(actual.Rows, func(row parser.Row, _ int) bool {
				return row.Quantity > 0 && row.Cause != "" && !row.Cause.IsSkip()
			}))
		})
	}
}

func TestReferenceMoxfieldExportKeepsItsSpanishRows(t *testing.T) {
	rows := parseReferenceFile(t, "moxfield-1.csv").Rows

	assert.Equal(t, 144, lo.CountBy(rows, func(row parser.Row) bool { return row.Language == "es" }))
}
