package parser

import (
	"io"
	"iter"
	"regexp"
	"strings"

	"github.com/samber/lo"

	"trocarta/server/internal/apperror"
	"trocarta/server/internal/texttable"
)

const (
	MaxByteCount = 25 << 20
	MaxRowCount  = 50_000
	// maxLineCount bounds the work on lines that yield no row. A sheet can have 1,048,576 empty ones.
	maxLineCount = 1_100_000
)

// unsupportedContent matches the start of a workbook, a PDF, JSON, markup, a .ydk deck or a
// Cardmarket order. Other binary files, such as a Delver Lens backup, contain a NUL.
var unsupportedContent = regexp.MustCompile(`^\s*(PK\x03\x04|%PDF|\{\s*"|\[\s*\{|<[?!a-zA-Z]|(#.*\n)*#main\n\d+\n|"?idProduct)`)

// Parse reads a file of byteCount bytes. An unusable file yields an *apperror.Error.
func Parse(reader io.Reader, byteCount int64) (*File, error) {
	if byteCount > MaxByteCount {
		return nil, apperror.TooLarge("file has %d bytes, the maximum is %d", byteCount, MaxByteCount)
	}
	content := make([]byte, byteCount)
	if _, err := io.ReadFull(reader, content); err != nil {
		return nil, err
	}
	text, err := texttable.DecodeText(content)
	if err != nil {
		return nil, err
	}
	file, err := parseText(text)
	if err != nil {
		return nil, err
	}
	if len(file.Rows) == 0 && len(file.EmptyFolders) == 0 {
		return nil, newFileError("empty_file", 0, "file has no row with a quantity above 0")
	}
	if len(file.Rows) > 0 && lo.EveryBy(file.Rows, func(row Row) bool { return row.Cause == CauseUnreadableLine }) {
		return nil, newFileError("malformed_file", file.Rows[0].Line, "every row has an unbalanced quote or more fields than the header")
	}
	return file, nil
}

func parseText(text string) (*File, error) {
	if strings.TrimSpace(text) == "" {
		return nil, newFileError("empty_file", 0, "file has no text")
	}
	if strings.Contains(text, "\x00") || unsupportedContent.MatchString(text) {
		return nil, newFileError("unsupported_file", 0, "file is not a CSV export or a decklist with card names")
	}
	if strings.Count(text, "\n") > maxLineCount {
		return nil, newFileError("too_many_rows", 0, "file has more than %d lines", maxLineCount)
	}
	table := texttable.FindTable(text, scoreHeader)
	// A one-column header such as "Cards" can be the heading of a decklist.
	if (table == nil || len(table.Header) == 1) && isDecklist(text) {
		return parseDecklist(text)
	}
	if table == nil {
		return nil, newFileError("unknown_columns", getFirstTextLine(text), "no header row has a column for the card's name or id")
	}
	return parseTable(table)
}

// collectRows stops reading at the first row past MaxRowCount.
func collectRows(rows iter.Seq[Row]) ([]Row, error) {
	var collected []Row
	for row := range rows {
		if len(collected) == MaxRowCount {
			return nil, newFileError("too_many_rows", row.Line, "file has more than %d rows", MaxRowCount)
		}
		collected = append(collected, row)
	}
	return collected, nil
}

func getFirstTextLine(text string) int {
	return 1 + strings.Count(text[:len(text)-len(strings.TrimLeft(text, " \t\n"))], "\n")
}

// newFileError takes a line of 0 for an error that concerns the whole file.
func newFileError(code string, line int, format string, args ...any) error {
	err := apperror.New(apperror.KindInvalid, code, format, args...)
	err.Line = line
	return err
}
