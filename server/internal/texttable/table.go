// Package texttable reads delimited text as people and spreadsheets save it.
package texttable

import (
	"cmp"
	"encoding/csv"
	"errors"
	"io"
	"iter"
	"slices"
	"strings"
	"unicode/utf8"

	"github.com/samber/lo"
	"golang.org/x/text/encoding"
	"golang.org/x/text/encoding/charmap"
	"golang.org/x/text/encoding/unicode"
	"golang.org/x/text/transform"
)

const (
	// delimiters starts with the tab so that a one-column table keeps the commas of its cells.
	delimiters = "\t;,|"
	// maxTitleRowCount bounds the search for the header.
	maxTitleRowCount = 100
	// maxRecordLength is in bytes. It bounds the memory that the fields of one record take.
	maxRecordLength = 256 << 10
	byteOrderMark   = "\uFEFF"
)

var errRecordTooLong = errors.New("row is longer than 256 KB")

// Table is a header and the text below it.
type Table struct {
	Header    []string
	delimiter rune
	body      string
	bodyLine  int
}

// Record is a row of a table.
type Record struct {
	// Line is the 1-based line on which the record starts.
	Line   int
	Fields []string
	// SyntaxError is set for a line that is too long or has an unbalanced quote. Fields is then approximate.
	SyntaxError error
	endOffset   int
}

// DecodeText returns content as UTF-8 with LF line endings. Content that is not mostly UTF-8 and has no
// byte order mark is read as Windows-1252, which Excel writes in Spanish and English locales.
func DecodeText(content []byte) (string, error) {
	var err error
	if !utf8.Valid(content) {
		fallback := lo.Ternary[encoding.Encoding](isMostlyUTF8(content), unicode.UTF8, charmap.Windows1252)
		content, _, err = transform.Bytes(unicode.BOMOverride(fallback.NewDecoder()), content)
	}
	text := strings.ToValidUTF8(strings.TrimPrefix(string(content), byteOrderMark), "\uFFFD")
	// Excel's Macintosh CSV has bare CRs, which encoding/csv reads as text.
	return strings.ReplaceAll(strings.ReplaceAll(text, "\r\n", "\n"), "\r", "\n"), err
}

// isMostlyUTF8 reports whether content has no more invalid bytes than valid multibyte sequences.
// Reading such content as Windows-1252 would corrupt every accent because of a stray byte.
func isMostlyUTF8(content []byte) bool {
	invalidCount, multibyteCount := 0, 0
	for len(content) > 0 {
		codePoint, size := utf8.DecodeRune(content)
		if size > 1 {
			multibyteCount++
		} else if codePoint == utf8.RuneError {
			invalidCount++
		}
		content = content[size:]
	}
	return invalidCount <= multibyteCount
}

// FindTable returns the table whose delimiter and header row get the highest score, then have the
// most fields. It returns nil when no row scores above 0.
func FindTable(text string, scoreHeader func(fields []string) int) *Table {
	var best *Table
	bestScore := 0
	for _, delimiter := range delimiters {
		rowCount := 0
		for record := range readRecords(truncateText(text), delimiter, 1) {
			score := scoreHeader(record.Fields)
			if score > bestScore || (best != nil && score == bestScore && delimiter != best.delimiter && len(record.Fields) > len(best.Header)) {
				bodyLine := 1 + strings.Count(text[:record.endOffset], "\n")
				best, bestScore = &Table{Header: record.Fields, delimiter: delimiter, body: text[record.endOffset:], bodyLine: bodyLine}, score
			}
			if rowCount++; rowCount > maxTitleRowCount {
				break
			}
		}
	}
	return best
}

// ReadRecords yields the non-empty rows below the header.
func (t *Table) ReadRecords() iter.Seq[Record] { return readRecords(t.body, t.delimiter, t.bodyLine) }

// HasExtraFields reports whether record has text past the last column, as after an unquoted delimiter.
func (t *Table) HasExtraFields(record Record) bool {
	return len(record.Fields) > len(t.Header) && slices.ContainsFunc(record.Fields[len(t.Header):], hasText)
}

// readRecords resumes on the next line after a malformed one, so a stray quote swallows no other row.
func readRecords(text string, delimiter rune, firstLine int) iter.Seq[Record] {
	return func(yield func(Record) bool) {
		offset, line := 0, firstLine
		source := &io.LimitedReader{R: strings.NewReader(text)}
		reader, readerOffset := newReader(source, delimiter), 0
		for {
			remainder := strings.TrimLeft(text[offset:], "\n")
			start := len(text) - len(remainder)
			source.N = int64(start - offset + maxRecordLength)
			fields, err := reader.Read()
			if source.N == 0 {
				err = errRecordTooLong
			} else if errors.Is(err, io.EOF) {
				return
			}
			record := Record{Line: line + start - offset, Fields: fields, endOffset: readerOffset + int(reader.InputOffset())}
			if err != nil {
				lineText, nextLines, _ := strings.Cut(remainder, "\n")
				record.Fields, record.SyntaxError = parseMalformedLine(lineText, delimiter, err)
				record.endOffset = len(text) - len(nextLines)
				source.R = strings.NewReader(nextLines)
				reader, readerOffset = newReader(source, delimiter), record.endOffset
			}
			offset, line = record.endOffset, record.Line+strings.Count(text[start:record.endOffset], "\n")
			if (record.SyntaxError != nil || slices.ContainsFunc(record.Fields, hasText)) && !yield(record) {
				return
			}
		}
	}
}

// parseMalformedLine accepts a quote inside an unquoted field, which is unambiguous.
func parseMalformedLine(lineText string, delimiter rune, cause error) ([]string, error) {
	reader := newReader(strings.NewReader(truncateText(lineText)), delimiter)
	reader.LazyQuotes = true
	fields, err := reader.Read()
	if errors.Is(cause, csv.ErrBareQuote) && strings.Count(lineText, `"`)%2 == 0 {
		return fields, err
	}
	return fields, cmp.Or(errors.Unwrap(cause), cause)
}

func newReader(source io.Reader, delimiter rune) *csv.Reader {
	reader := csv.NewReader(source)
	reader.Comma, reader.FieldsPerRecord, reader.TrimLeadingSpace = delimiter, -1, delimiter != '\t'
	return reader
}

// truncateText cuts text to maxRecordLength, without a partial code point at the end.
func truncateText(text string) string {
	return strings.ToValidUTF8(text[:min(len(text), maxRecordLength)], "")
}

func hasText(field string) bool { return strings.TrimSpace(field) != "" }
