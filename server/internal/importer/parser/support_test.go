package parser_test

import (
	"strings"
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/require"

	"trocarta/server/internal/importer/parser"
)

func parseContent(content string) (*parser.File, error) {
	return parser.Parse(strings.NewReader(content), int64(len(content)))
}

func parseLines(t *testing.T, lines ...string) *parser.File {
	t.Helper()
	file, err := parseContent(strings.Join(lines, "\n"))
	require.NoError(t, err)
	return file
}

func parseSingleRow(t *testing.T, lines ...string) parser.Row {
	t.Helper()
	rows := parseLines(t, lines...).Rows
	require.Len(t, rows, 1)
	return rows[0]
}

func clearLines(rows []parser.Row) []parser.Row {
	return lo.Map(rows, func(row parser.Row, _ int) parser.Row {
		row.Line = 0
		return row
	})
}

func sumQuantities(rows []parser.Row) int {
	return lo.SumBy(rows, func(row parser.Row) int { return row.Quantity })
}
