package parser_test

import (
	"io"
	"strings"
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/text/encoding/charmap"
	"golang.org/x/text/encoding/unicode"

	"trocarta/server/internal/apperror"
	"trocarta/server/internal/importer/parser"
)

const cleanSheet = "Cantidad,Nombre,Edición,Idioma,Precio\n2,Relámpago,Básica,Español,1.50\n1,Dragón del cañón,Visiones,Inglés,12.00\n"

func TestVariantsOfASheetGiveTheSameRows(t *testing.T) {
	variants := map[string]string{
		"semicolons and decimal commas":  strings.NewReplacer(",", ";", ".", ",").Replace(cleanSheet),
		"tabs":                           strings.ReplaceAll(cleanSheet, ",", "\t"),
		"UTF-8 BOM":                      "\uFEFF" + cleanSheet,
		"UTF-16":                         lo.Must(unicode.UTF16(unicode.LittleEndian, unicode.UseBOM).NewEncoder().String(cleanSheet)),
		"UTF-16 big-endian":              lo.Must(unicode.UTF16(unicode.BigEndian, unicode.UseBOM).NewEncoder().String(cleanSheet)),
		"UTF-8 with an invalid byte":     "Mi colecci\xf3n\n" + cleanSheet,
		"UTF-8 BOM with an invalid byte": "\uFEFFMi colecci\xf3n\n" + cleanSheet,
		"Windows-1252":                   lo.Must(charmap.Windows1252.NewEncoder().String(cleanSheet)),
		"CRLF":                           strings.ReplaceAll(cleanSheet, "\n", "\r\n"),
		"CR":                             strings.ReplaceAll(cleanSheet, "\n", "\r"),
		"no final newline":               strings.TrimSpace(cleanSheet),
		"sep line":                       "sep=,\n" + cleanSheet,
		"quoted sep line":                "\"sep=,\"\n" + cleanSheet,
		"title row":                      "Mi colección, 2026\n\n" + cleanSheet,
		"title that is a column alias":   "Cartas,,,,\n" + cleanSheet,
		"empty rows":                     strings.ReplaceAll(cleanSheet, "\n", "\n\n,,,,\n"),
		"letter case":                    strings.NewReplacer("Cantidad", "CANTIDAD", "Nombre", "nombre", "Español", "ESPAÑOL").Replace(cleanSheet),
		"spaces after delimiters":        strings.ReplaceAll(cleanSheet, ",", ", "),
		"Markdown fence":                 "```csv\n" + cleanSheet + "```",
		"totals row":                     cleanSheet + "3,Total,,,15.00\n",
		"repeated header":                cleanSheet + "Cantidad,Nombre,Edición,Idioma,Precio\n",
		"column order":                   "Precio,Idioma,Nombre,Edición,Cantidad\n1.50,Español,Relámpago,Básica,2\n12.00,Inglés,Dragón del cañón,Visiones,1\n",
	}
	expected := clearLines(parseLines(t, cleanSheet).Rows)
	require.Len(t, expected, 2)
	for name, content := range variants {
		t.Run(name, func(t *testing.T) {
			assert.Equal(t, expected, clearLines(parseLines(t, content).Rows))
		})
	}
}

func TestFirstAccentFarIntoTheFileIsDecoded(t *testing.T) {
	text := "Quantity,Name\n" + strings.Repeat("1,Lightning Bolt\n", 1000) + "1,Relámpago\n"
	for name, content := range map[string]string{"UTF-8": text, "Windows-1252": lo.Must(charmap.Windows1252.NewEncoder().String(text))} {
		t.Run(name, func(t *testing.T) {
			assert.Equal(t, "Relámpago", parseLines(t, content).Rows[1000].Name)
		})
	}
}

func TestMostlyEnglishWindows1252FileKeepsItsSpanishLetters(t *testing.T) {
	text := "Quantity,Name,Folder\n" + strings.Repeat("1,Lightning Bolt,Deck\n", 50) + "1,Zombie Master,Año del cañón €\n"

	actual := parseLines(t, lo.Must(charmap.Windows1252.NewEncoder().String(text)))

	assert.Equal(t, "Año del cañón €", actual.Rows[50].Folder)
}

func TestUnusableFileNamesItsCause(t *testing.T) {
	cases := map[string]struct {
		content, expectedCode string
		expectedLine          int
	}{
		"no bytes":             {"", "empty_file", 0},
		"only a header":        {"Cantidad;Nombre\n", "empty_file", 0},
		"only zero quantities": {"Cantidad;Nombre\n0;Rayo\n", "empty_file", 0},
		"workbook":             {"PK\x03\x04\x14", "unsupported_file", 0},
		"database":             {"SQLite format 3\x00", "unsupported_file", 0},
		"UTF-16 without a BOM": {lo.Must(unicode.UTF16(unicode.LittleEndian, unicode.IgnoreBOM).NewEncoder().String(cleanSheet)), "unsupported_file", 0},
		"JSON":                 {`[{"name": "Opt"}]`, "unsupported_file", 0},
		"ydk deck":             {"#created by me\n#main\n89631139\n", "unsupported_file", 0},
		"Cardmarket order":     {"idProduct;groupCount;price\n1;2;3\n", "unsupported_file", 0},
		"no name column":       {"\nFecha;Importe\nayer;3\n", "unknown_columns", 2},
		"no header":            {"2\tRayo\t1,50\n", "unknown_columns", 1},
		"only malformed rows":  {"Cantidad,Nombre\n1,\"Rayo\n", "malformed_file", 2},
		"oversized row":        {"Cantidad,Nombre\n1,Rayo" + strings.Repeat(",", 1<<20), "malformed_file", 2},
		"many ignored lines":   {"Qty,Name\n" + strings.Repeat("0,Opt\n", 2_000_000), "too_many_rows", 0},
		"long table":           {"Name\n" + strings.Repeat("Opt\n", parser.MaxRowCount+1), "too_many_rows", parser.MaxRowCount + 2},
		"long decklist":        {strings.Repeat("1 Opt\n", parser.MaxRowCount+1), "too_many_rows", parser.MaxRowCount + 1},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			_, err := parseContent(testCase.content)

			var actual *apperror.Error
			require.ErrorAs(t, err, &actual)
			assert.Equal(t, testCase.expectedCode, actual.Code)
			assert.Equal(t, testCase.expectedLine, actual.Line)
		})
	}
}

func TestFileAtTheRowLimitIsAccepted(t *testing.T) {
	actual := parseLines(t, "Name", strings.Repeat("Opt\n", parser.MaxRowCount))

	assert.Len(t, actual.Rows, parser.MaxRowCount)
}

func TestOversizedFileIsRefusedBeforeReading(t *testing.T) {
	_, err := parser.Parse(strings.NewReader(""), parser.MaxByteCount+1)

	assert.Equal(t, "too_large", apperror.GetCode(err))
}

func TestInterruptedReadIsAnError(t *testing.T) {
	_, err := parser.Parse(strings.NewReader(cleanSheet), int64(len(cleanSheet))+1)

	assert.ErrorIs(t, err, io.ErrUnexpectedEOF)
}

func BenchmarkParse(b *testing.B) {
	content := manaBoxHeader + strings.Repeat("\nRojo,binder,Lightning Bolt,M10,Magic 2010,146,foil,2,77,e3285e6b,0.47,false,near_mint,es", 30_000)
	for b.Loop() {
		_, err := parseContent(content)
		require.NoError(b, err)
	}
}
