package safezone

import (
	"cmp"
	"fmt"
	"strconv"
	"strings"

	"github.com/samber/lo"

	"trocarta/server/internal/geo"
	"trocarta/server/internal/texttable"
)

var coordinateReplacer = strings.NewReplacer(",", ".", "−", "-")

func parseCSV(text string, options FileOptions) (*File, error) {
	table := texttable.FindTable(text, func(fields []string) int {
		header := normalizeHeader(fields)
		hasColumns := lo.Some(header, options.getNameKeys()) && lo.Some(header, options.getLatKeys()) && lo.Some(header, options.getLngKeys())
		return lo.Ternary(hasColumns, 1, 0)
	})
	if table == nil {
		return nil, fmt.Errorf("no header row has a name column %q, a latitude column %q and a longitude column %q; "+
			"pass --name-column, --lat-column and --lng-column", options.getNameKeys(), options.getLatKeys(), options.getLngKeys())
	}
	var file File
	header := normalizeHeader(table.Header)
	for record := range table.ReadRecords() {
		row, err := parseRecord(record.Fields, header, options)
		// An unquoted delimiter shifts the fields, and the shifted ones can still look like coordinates.
		if table.HasExtraFields(record) {
			err = fmt.Errorf("row has %d fields, the header has %d", len(record.Fields), len(header))
		}
		file.addRow(record.Line, row, cmp.Or(record.SyntaxError, err), options.Category)
	}
	return &file, nil
}

func normalizeHeader(fields []string) []string {
	return lo.Map(fields, func(field string, _ int) string { return normalizeKey(field) })
}

func parseRecord(record, header []string, options FileOptions) (place, error) {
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
