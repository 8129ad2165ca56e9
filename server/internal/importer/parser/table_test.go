package parser_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"trocarta/server/internal/importer/parser"
)

func TestSpanishSheetGivesQuantityNameAndPrice(t *testing.T) {
	actual := parseSingleRow(t, "Cantidad;Nombre;Precio", "2;Relámpago;1,50")

	assert.Equal(t, 2, actual.Quantity)
	assert.Equal(t, "Relámpago", actual.Name)
	assert.Equal(t, "1.50", actual.Price.StringFixed(2))
}

func TestPriceIsReadInEitherNotation(t *testing.T) {
	for cell, expected := range map[string]string{
		"1.234,56 €": "1234.56 EUR", "$1,234.56": "1234.56", "USD 3": "3.00 USD", "1\u00a0200,5": "1200.50",
		"1.500 CLP": "1500.00 CLP", "0,125": "0.13", "1.250.000": "1250000.00", "2 euros": "2.00 EUR",
	} {
		t.Run(cell, func(t *testing.T) {
			actual := parseSingleRow(t, "Nombre;Precio", "Rayo;"+cell)

			require.NotNil(t, actual.Price)
			assert.Equal(t, expected, strings.TrimSpace(actual.Price.StringFixed(2)+" "+actual.PriceCurrency))
		})
	}
}

func TestPriceHeaderCanNameTheCurrency(t *testing.T) {
	assert.Equal(t, "MXN", parseSingleRow(t, "Nombre;Precio (MXN)", "Rayo;30").PriceCurrency)
}

func TestInvalidCellIsReportedWithItsLineAndValue(t *testing.T) {
	cases := []struct {
		line          string
		expectedCause parser.Cause
		expectedValue string
	}{
		{"dos;Rayo;;;;", parser.CauseInvalidQuantity, "dos"},
		{"-1;Rayo;;;;", parser.CauseInvalidQuantity, "-1"},
		{"1,5;Rayo;;;;", parser.CauseInvalidQuantity, "1,5"},
		{";Rayo;;;;", parser.CauseInvalidQuantity, ""},
		{"1;;NM;;;", parser.CauseMissingName, ""},
		{"1;Rayo;rara;;;", parser.CauseInvalidCondition, "rara"},
		{"1;Rayo;;élfico;;", parser.CauseInvalidLanguage, "élfico"},
		{"1;Rayo;;;mate;", parser.CauseInvalidFinish, "mate"},
		{"1;Rayo;;;;1.500", parser.CauseInvalidPrice, "1.500"},
		{"1;Rayo;;;;-2", parser.CauseInvalidPrice, "-2"},
		{"1;Rayo;;;;£2", parser.CauseInvalidPrice, "£2"},
		{"1;Rayo;;;;5k", parser.CauseInvalidPrice, "5k"},
		{"1;Rayo;;;;1;50", parser.CauseUnreadableLine, ""},
		{`1;"Rayo;;;;`, parser.CauseUnreadableLine, ""},
	}
	for _, testCase := range cases {
		t.Run(testCase.line, func(t *testing.T) {
			rows := parseLines(t, "Cantidad;Nombre;Estado;Idioma;Acabado;Precio", "", testCase.line, "1;Opt;;;;").Rows

			require.Len(t, rows, 2)
			assert.Equal(t, 3, rows[0].Line)
			assert.Equal(t, testCase.expectedCause, rows[0].Cause)
			assert.Equal(t, testCase.expectedValue, rows[0].InvalidValue)
			assert.Equal(t, parser.Row{Line: 4, Name: "Opt", Quantity: 1}, rows[1])
		})
	}
}

func TestSheetWithACardmarketGradeUsesTheEuropeanScale(t *testing.T) {
	actual := parseLines(t, "Nombre;Estado", "Rayo;LP", "Opt;EX")

	assert.Equal(t, "MP", actual.Rows[0].Condition)
}

func TestSheetWithoutACardmarketGradeUsesTheAmericanScale(t *testing.T) {
	assert.Equal(t, "LP", parseSingleRow(t, "Nombre;Estado", "Rayo;LP").Condition)
}

func TestOneColumnSheetKeepsCommasInNames(t *testing.T) {
	assert.Equal(t, "Krenko, Mob Boss", parseSingleRow(t, "Nombre", "Krenko, Mob Boss").Name)
}

func TestQuotesInsideAnUnquotedNameAreText(t *testing.T) {
	assert.Equal(t, `Henzie "Toolbox" Torre`, parseSingleRow(t, "Qty\tName", "1\tHenzie \"Toolbox\" Torre").Name)
}

func TestLineNumbersCountTheLinesOfAMultilineCell(t *testing.T) {
	actual := parseLines(t, "Nombre,Notas", `Rayo,"una`, `nota"`, "Opt,")

	assert.Equal(t, 4, actual.Rows[1].Line)
}

func TestNumberFormattedAsADecimalIsRestored(t *testing.T) {
	assert.Equal(t, "146", parseSingleRow(t, "Name,Number", "Opt,146.0").Number)
}

func TestCardInAFolderNamedTotalIsNotATotalsRow(t *testing.T) {
	assert.Equal(t, "Total", parseSingleRow(t, "Scryfall ID,Folder", "ab-12,Total").Folder)
}
