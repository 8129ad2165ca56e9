package safezone

import (
	"cmp"
	"encoding/csv"
	"errors"
	"fmt"
	"io"
	"slices"
	"strconv"
	"strings"

	"github.com/samber/lo"

	"trocarta/server/internal/geo"
)

const csvDelimiters = ",;\t|"

var (
	coordinateReplacer = strings.NewReplacer(",", ".", "−", "-")
	// newlineReplacer covers the bare CR of Excel's Macintosh CSV, which encoding/csv reads as text.
	newlineReplacer = strings.NewReplacer("\r\n", "\n", "\r", "\n")
)

// parseCSV uses the first delimiter that yields a header.
func parseCSV(text []byte, options FileOptions) (*File, error) {
	for _, delimiter := range csvDelimiters {
		reader := csv.NewReader(strings.NewReader(newlineReplacer.Replace(string(text))))
		reader.Comma, reader.FieldsPerRecord, reader.TrimLeadingSpace = delimiter, -1, delimiter != '\t'
		if header := readHeader(reader, options); header != nil {
			return readRows(reader, header, options)
		}
	}
	return nil, fmt.Errorf("no header row has a name column %q, a latitude column %q and a longitude column %q; "+
		"pass --name-column, --lat-column and --lng-column", options.getNameKeys(), options.getLatKeys(), options.getLngKeys())
}

// readHeader skips title rows. It returns nil when no row has the three required columns.
func readHeader(reader *csv.Reader, options FileOptions) []string {
	for {
		record, err := reader.Read()
		if errors.Is(err, io.EOF) {
			return nil
		}
		header := lo.Map(record, func(field string, _ int) string { return normalizeKey(field) })
		if lo.Some(header, options.getNameKeys()) && lo.Some(header, options.getLatKeys()) && lo.Some(header, options.getLngKeys()) {
			return header
		}
	}
}

func readRows(reader *csv.Reader, header []string, options FileOptions) (*File, error) {
	var file File
	for {
		record, err := reader.Read()
		parseError, isMalformed := errors.AsType[*csv.ParseError](err)
		switch {
		case errors.Is(err, io.EOF):
			return &file, nil
		case isMalformed:
			cause := fmt.Errorf("%w; skipped through line %d", parseError.Err, parseError.Line)
			file.RowErrors = append(file.RowErrors, RowError{LineNumber: parseError.StartLine, Cause: cause})
		case err != nil:
			return nil, err
		case slices.ContainsFunc(record, hasText):
			lineNumber, _ := reader.FieldPos(0)
			row, err := parseRecord(record, header, options)
			file.addRow(lineNumber, row, err, options.Category)
		}
	}
}

func hasText(field string) bool { return strings.TrimSpace(field) != "" }

func parseRecord(record, header []string, options FileOptions) (place, error) {
	// An unquoted delimiter shifts the fields, and the shifted ones can still look like coordinates.
	if slices.ContainsFunc(lo.Drop(record, len(header)), hasText) {
		return place{}, fmt.Errorf("row has %d fields, the header has %d", len(record), len(header))
	}
	attributes := map[string]string{}
	for index, key := range header {
		attributes[key] = cmp.Or(attributes[key], strings.TrimSpace(lo.NthOrEmpty(record, index)))
	}
	lat, latError := parseCoordinate("latitude", getAttribute(attributes, options.getLatKeys()))
	lng, lngError := parseCoordinate("longitude", getAttribute(attributes, options.getLngKeys()))
	row := place{name: getAttribute(attributes, options.getNameKeys()), position: geo.Point{Lat: lat, Lng: lng}, attributes: attributes}
	return row, cmp.Or(latError, lngError)
}

// parseCoordinate reads a comma as the decimal separator, since degrees never need a thousands separator.
func parseCoordinate(label, text string) (float64, error) {
	degrees, err := strconv.ParseFloat(coordinateReplacer.Replace(text), 64)
	if err != nil {
		return 0, fmt.Errorf("%s %q is not a number of degrees", label, text)
	}
	return degrees, nil
}
