package parser_test

import (
	"testing"
	"unicode/utf8"

	"github.com/stretchr/testify/require"

	"trocarta/server/internal/apperror"
	"trocarta/server/internal/importer/parser"
)

func FuzzParse(f *testing.F) {
	f.Add(cleanSheet)
	f.Add("Cantidad;Nombre;Precio\r\n2;\"Rel\xe1mpago\n;1.234,50 EUR")
	f.Add("\xff\xfe1\x00 \x00O\x00p\x00t\x00")
	f.Add("Deck\n1 Opt (XLN) 65 *F*\n2 Arven SVI 166 PH\n4xOP01-016")
	for _, sample := range formatSamples {
		f.Add(sample.header + "\n" + sample.line)
	}
	f.Fuzz(func(t *testing.T, content string) {
		file, err := parseContent(content)
		if err != nil {
			require.NotEmpty(t, apperror.GetCode(err), "error %v has no code", err)
			return
		}
		previousLine := 1
		for _, row := range file.Rows {
			require.GreaterOrEqual(t, row.Line, previousLine)
			require.True(t, row.Quantity > 0 || row.Cause != "", "row %+v has neither copies nor a cause", row)
			require.True(t, utf8.ValidString(row.Name+row.Folder+row.InvalidValue))
			require.False(t, row.Price != nil && row.Price.IsNegative())
			previousLine = row.Line
		}
		require.LessOrEqual(t, len(file.Rows), parser.MaxRowCount)
	})
}
