package parser_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"trocarta/server/internal/importer/parser"
)

func TestDecklistLineIsReadInEachLayout(t *testing.T) {
	for line, expected := range map[string]parser.Row{
		"4 Lightning Bolt":             {Quantity: 4, Name: "Lightning Bolt"},
		"2 Xenagos, God of Revels":     {Quantity: 2, Name: "Xenagos, God of Revels"},
		"2 x Opt":                      {Quantity: 2, Name: "Opt"},
		"Opt x4":                       {Quantity: 4, Name: "Opt"},
		"Opt (XLN) × 4":                {Quantity: 4, Name: "Opt", SetCode: "XLN"},
		"Opt (X4)":                     {Quantity: 4, Name: "Opt"},
		"7 Colored Fish x3":            {Quantity: 3, Name: "7 Colored Fish"},
		"1 Mega Charizard X 13":        {Quantity: 1, Name: "Mega Charizard X 13"},
		"1 Opt (XLN)":                  {Quantity: 1, Name: "Opt", SetCode: "XLN"},
		"1 Forest (7ED) 329★ *F*":      {Quantity: 1, GameID: "magic", Name: "Forest", SetCode: "7ED", Number: "329★", Finish: "foil"},
		"3x Opt (xln) 65 [Draw]":       {Quantity: 3, GameID: "magic", Name: "Opt", SetCode: "xln", Number: "65", Finish: "normal"},
		"2 Ultra Ball SVI 196 PH":      {Quantity: 2, GameID: "pokemon", Name: "Ultra Ball", SetCode: "SVI", Number: "196", Finish: "foil"},
		"1 Pikachu V PR-SW 61":         {Quantity: 1, GameID: "pokemon", Name: "Pikachu V", SetCode: "PR-SW", Number: "61"},
		"4xOP01-016":                   {Quantity: 4, GameID: "onepiece", Number: "OP01-016"},
		"4 Nami (OP01-016)":            {Quantity: 4, GameID: "onepiece", Name: "Nami", Number: "OP01-016"},
		"1 Winged Dragon, Guardian #1": {Quantity: 1, Name: "Winged Dragon, Guardian #1"},
	} {
		t.Run(line, func(t *testing.T) {
			expected.Line = 1

			assert.Equal(t, &parser.File{Format: parser.FormatDecklist, Rows: []parser.Row{expected}}, parseLines(t, line))
		})
	}
}

func TestDecklistHeadingsAreIgnored(t *testing.T) {
	actual := parseSingleRow(t, "Cards", "// Main", "Creatures (12)", "Entrenador: 3", "", "1 Opt", "Sideboard", "Total de cartas: 60")

	assert.Equal(t, 6, actual.Line)
}

func TestDecklistLineWithoutAQuantityIsReported(t *testing.T) {
	actual := parseLines(t, "1 Opt", "Sol Ring")

	assert.Equal(t, parser.Row{Line: 2, Name: "Sol Ring", Cause: parser.CauseUnreadableLine}, actual.Rows[1])
}

func TestDecklistLineWithOnlyANameTakesTheGameOfTheOthers(t *testing.T) {
	actual := parseLines(t, "1 Opt (XLN) 65", "4 Island")

	assert.Equal(t, "magic", actual.Rows[1].GameID)
}

func TestFoilNoteInADecklistSetsTheFinish(t *testing.T) {
	expected := parser.Row{Line: 1, Name: "Opt", Quantity: 4, Finish: "foil"}
	for _, line := range []string{"4 Opt (Foil)", "4 Opt [foil]", "4 Opt (F)"} {
		t.Run(line, func(t *testing.T) {
			assert.Equal(t, expected, parseSingleRow(t, line))
		})
	}
}
