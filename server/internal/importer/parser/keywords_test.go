package parser_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"trocarta/server/internal/importer/parser"
)

func TestQuantityColumnIsRecognizedByAWordOfItsLabel(t *testing.T) {
	for _, label := range []string{"Nº de copias", "Cantidad total", "Qty owned", "Number of copies"} {
		t.Run(label, func(t *testing.T) {
			assert.Equal(t, 3, parseSingleRow(t, "Nombre;"+label, "Rayo;3").Quantity)
		})
	}
}

func TestColumnOfSoldCopiesIsNotTheQuantity(t *testing.T) {
	assert.Equal(t, 3, parseSingleRow(t, "Nombre;Copias vendidas;Mis copias", "Rayo;7;3").Quantity)
}

func TestConditionAndLanguageAreRecognizedByAWordOfTheirLabels(t *testing.T) {
	expected := parser.Row{Line: 2, Name: "Rayo", Quantity: 1, Condition: "HP", Language: "es"}

	actual := parseSingleRow(t, "Nombre;Estado de la carta;Idioma de la carta", "Rayo;HP;Español")

	assert.Equal(t, expected, actual)
}

func TestSheetWithAQuantityForEachFinishKeepsBoth(t *testing.T) {
	expected := []parser.Row{
		{Line: 2, Name: "Rayo", Quantity: 2, Finish: "normal"},
		{Line: 2, Name: "Rayo", Quantity: 3, Finish: "foil"},
	}
	for header, line := range map[string]string{
		"Nombre;Cantidad (normal);Cantidad (foil)": "Rayo;2;3",
		"Nombre;Cantidad (foil);Cantidad (normal)": "Rayo;3;2",
		"Nombre;Copias no foil;Copias foil":        "Rayo;2;3",
		"Nombre;Normal;Foil":                       "Rayo;2;3",
	} {
		t.Run(header, func(t *testing.T) {
			assert.Equal(t, expected, parseLines(t, header, line).Rows)
		})
	}
}

func TestFoilQuantityColumnDoesNotOverrideTheFinishCell(t *testing.T) {
	assert.Equal(t, "foil", parseSingleRow(t, "Name,Qty,Foil Qty,Finish", "Opt,2,,foil").Finish)
}
