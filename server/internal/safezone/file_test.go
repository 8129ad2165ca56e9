package safezone_test

import (
	"fmt"
	"strings"
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/text/encoding/unicode"

	"trocarta/server/internal/geo"
	"trocarta/server/internal/safezone"
)

const pointGeometry = `{"type":"Point","coordinates":[-3.7,40.4]}`

var mallOptions = safezone.FileOptions{Category: safezone.CategoryMall}

func parseFile(t *testing.T, content string, options safezone.FileOptions) *safezone.File {
	t.Helper()
	file, err := safezone.ParseFile([]byte(content), options)
	require.NoError(t, err)
	return file
}

func formatFeature(properties, geometry string) string {
	return fmt.Sprintf(`{"type":"Feature","id":"way/7","properties":{%s},"geometry":%s}`, properties, geometry)
}

// formatCollection puts the first feature on line 2.
func formatCollection(features ...string) string {
	return `{"type":"FeatureCollection","features":[` + "\n" + strings.Join(features, ",\n") + "\n]}"
}

func formatRowErrors(file *safezone.File) []string {
	return lo.Map(file.RowErrors, func(row safezone.RowError, _ int) string { return fmt.Sprintf("%d: %v", row.LineNumber, row.Cause) })
}

func TestCSVDialectsGiveSameZone(t *testing.T) {
	const plain = "name,lat,lng\nCañón,40.4,-3.7\n"
	contents := map[string]string{
		"plain":                         plain,
		"BOM":                           "\uFEFF" + plain,
		"CR":                            strings.ReplaceAll(plain, "\n", "\r"),
		"UTF-16":                        lo.Must(unicode.UTF16(unicode.LittleEndian, unicode.UseBOM).NewEncoder().String(plain)),
		"semicolons and decimal commas": "Nombre;Latitud;Longitud\r\nCañón;40,4;-3,7\r\n",
		"tabs":                          "note\tlon\tlat\tname\n\t-3.7\t40.4\tCañón",
		"title and empty rows":          "Centros\n\nname,lat,lng\n,,\n Cañón , 40.4, -3.7,\n",
	}
	expected := &safezone.File{Inputs: []safezone.ZoneInput{
		{Name: "Cañón", PlaceRef: "place:40.40000,-3.70000/cañón", Position: geo.Point{Lat: 40.4, Lng: -3.7}, Category: safezone.CategoryMall},
	}}
	for name, content := range contents {
		t.Run(name, func(t *testing.T) { assert.Equal(t, expected, parseFile(t, content, mallOptions)) })
	}
}

func TestCSVReportsLineAndCauseOfEachBadRow(t *testing.T) {
	content := "name,lat,lng\n\"Two\nlines\",40.4,-3.7\nA,north,-3.7\n,40.4,-3.7\nB,NaN,1\nC,40,4,-3,7\nD,0,0\nE\"E,1,1\nF,1,181\n"

	actual := formatRowErrors(parseFile(t, content, mallOptions))

	assert.Equal(t, []string{
		`4: latitude "north" is not a number of degrees`,
		"5: name has 0 characters, expected 1 to 200",
		"6: latitude NaN is outside ±80; expected WGS 84 degrees",
		"7: row has 5 fields, the header has 3",
		"8: position 0, 0 stands for missing coordinates",
		`9: bare " in non-quoted-field`,
		"10: longitude 181 is outside ±180; expected WGS 84 degrees",
	}, actual)
}

func TestGeoJSONGeometriesGiveOnePosition(t *testing.T) {
	const square = "[[[1,1],[3,1],[3,3],[1,3],[1,1]]]"
	geometries := map[string]string{
		"Point": "[2,2]", "MultiPoint": "[[2,2],[9,9]]", "Polygon": square, "MultiPolygon": "[[[[8,8],[9,8],[9,9],[8,8]]]," + square + "]",
	}
	for geometryType, coordinates := range geometries {
		t.Run(geometryType, func(t *testing.T) {
			feature := formatFeature(`"name":"Sol"`, fmt.Sprintf(`{"type":%q,"coordinates":%s}`, geometryType, coordinates))

			actual := parseFile(t, formatCollection(feature), mallOptions).Inputs

			expected := safezone.ZoneInput{Name: "Sol", PlaceRef: "osm:way/7", Position: geo.Point{Lat: 2, Lng: 2}, Category: safezone.CategoryMall}
			assert.Equal(t, []safezone.ZoneInput{expected}, actual)
		})
	}
}

func TestOSMTagsGiveCategory(t *testing.T) {
	features := lo.Map([]string{`"shop":"games"`, `"shop":"mall"`, `"amenity":"police"`, `"amenity":"library"`}, func(tag string, _ int) string {
		return formatFeature(`"name":"Sol",`+tag, pointGeometry)
	})

	file := parseFile(t, formatCollection(features...), safezone.FileOptions{})

	assert.Equal(t, safezone.Categories, lo.Map(file.Inputs, func(input safezone.ZoneInput, _ int) safezone.Category { return input.Category }))
}

func TestGeoJSONReportsLineAndCauseOfEachBadFeature(t *testing.T) {
	content := formatCollection(
		formatFeature("\"name\":\n\"Sol\"", pointGeometry),
		formatFeature(`"shop":"mall"`, pointGeometry),
		formatFeature(`"name":"Sol"`, "null"),
		formatFeature(`"name":"Sol"`, `{"type":"MultiPolygon","coordinates":[]}`),
		"null",
	)

	actual := formatRowErrors(parseFile(t, content, safezone.FileOptions{}))

	assert.Equal(t, []string{
		"2: no amenity or shop tag gives a category; pass --category",
		`4: no name in the properties ["name" "nombre"]; see --name-column`,
		"5: feature has no geometry",
		"6: position 0, 0 stands for missing coordinates",
		`7: no name in the properties ["name" "nombre"]; see --name-column`,
	}, actual)
}

func TestUnreadableFileFailsWithCause(t *testing.T) {
	expectedMessages := map[string]string{
		"":                    "no header row",
		"sitio,y,x\nSol,1,2":  "pass --name-column",
		"{\n\"features\": [}": "line 2: invalid JSON",
		`[{"name":"Sol"}]`:    "expected a GeoJSON FeatureCollection",
	}
	for content, expected := range expectedMessages {
		_, err := safezone.ParseFile([]byte(content), mallOptions)

		assert.ErrorContains(t, err, expected)
	}
}
