package safezone

import (
	"cmp"
	"fmt"
	"slices"
	"strings"

	"github.com/samber/lo"

	"trocarta/server/internal/texttable"
)

// FileOptions says how to read a file of places. An empty column name stands for the usual ones.
type FileOptions struct {
	// Category applies to the places whose OpenStreetMap tags give none.
	Category Category
	// NameColumn is a CSV column or a GeoJSON property.
	NameColumn string
	LatColumn  string
	LngColumn  string
}

// RowError is why a row or a feature, which starts at LineNumber, cannot be a zone.
type RowError struct {
	LineNumber int
	Cause      error
}

// File is the parsed content of a file of places.
type File struct {
	Inputs    []ZoneInput
	RowErrors []RowError
}

// ParseFile reads GeoJSON or CSV. It fails only when no row can be read; see File.RowErrors for the rest.
func ParseFile(content []byte, options FileOptions) (*File, error) {
	if options.Category != "" && !slices.Contains(Categories, options.Category) {
		return nil, fmt.Errorf("category %q is not one of %v", options.Category, Categories)
	}
	text, err := texttable.DecodeText(content)
	if err != nil {
		return nil, err
	}
	if trimmedText := strings.TrimSpace(text); strings.HasPrefix(trimmedText, "{") || strings.HasPrefix(trimmedText, "[") {
		return parseGeoJSON([]byte(text), options)
	}
	return parseCSV(text, options)
}

// addRow records the row's place, or parseError when the row has none.
func (f *File) addRow(lineNumber int, row place, parseError error, defaultCategory Category) {
	input, validationError := row.buildInput(defaultCategory)
	if err := cmp.Or(parseError, validationError); err != nil {
		f.RowErrors = append(f.RowErrors, RowError{LineNumber: lineNumber, Cause: err})
		return
	}
	f.Inputs = append(f.Inputs, input)
}

func (o FileOptions) getNameKeys() []string { return getKeys(o.NameColumn, "name", "nombre") }

func (o FileOptions) getLatKeys() []string {
	return getKeys(o.LatColumn, "lat", "latitude", "latitud", "@lat")
}

func (o FileOptions) getLngKeys() []string {
	return getKeys(o.LngColumn, "lng", "lon", "longitude", "longitud", "@lon")
}

func getKeys(column string, defaultKeys ...string) []string {
	if column == "" {
		return defaultKeys
	}
	return []string{normalizeKey(column)}
}

// getAttribute returns the first value of keys that is not empty.
func getAttribute(attributes map[string]string, keys []string) string {
	return cmp.Or(lo.Map(keys, func(key string, _ int) string { return attributes[key] })...)
}
