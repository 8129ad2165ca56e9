package parser

import (
	"slices"

	"github.com/samber/lo"

	"trocarta/server/internal/catalog"
)

var (
	quantityKeywords = []string{"cantidad", "cant", "copias", "unidades", "uds", "ejemplares", "quantity", "qty", "copies", "count"}
	// columnKeywords recognize a label that no alias lists, such as "Idioma de la carta".
	columnKeywords = map[column][]string{
		columnQuantity:  quantityKeywords,
		columnCondition: {"estado", "condicion", "conservacion", "condition"},
		columnLanguage:  {"idioma", "language"},
	}
	// unrelatedKeywords mark a label that does not describe the owned copies, such as "Copias vendidas".
	unrelatedKeywords = []string{
		"precio", "price", "pagada", "paid", "venta", "vendidas", "sale", "sold", "cambio", "intercambio", "trade",
		"deseada", "deseadas", "faltan", "wanted", "envio", "pedido",
	}
	negationKeywords = []string{"no", "non", "sin"}
)

// findColumnsByKeyword completes the indexes of a home-made sheet from the words of its labels.
// An unrecognized quantity column would otherwise make each row one copy.
func findColumnsByKeyword(header []string, indexes columnIndexes) columnIndexes {
	labels := lo.Map(header, func(label string, _ int) []string { return catalog.NormalizeWords(label) })
	if foilIndex := slices.IndexFunc(labels, isFoilQuantityLabel); foilIndex >= 0 {
		indexes[columnFoilQuantity] = foilIndex
		if indexes[columnQuantity] == foilIndex {
			indexes[columnQuantity] = -1
		}
	}
	for index, words := range labels {
		for current := range columnCount {
			if !indexes.has(current) && !slices.Contains(indexes[:], index) && hasKeyword(words, columnKeywords[current]) {
				indexes[current] = index
			}
		}
	}
	// Without another quantity column, "Normal" and "Foil" count the copies of each finish.
	headerKeys := buildHeaderKeys(header)
	normalIndex, foilIndex := slices.Index(headerKeys, "normal"), slices.Index(headerKeys, "foil")
	if !indexes.has(columnQuantity) && normalIndex >= 0 && foilIndex >= 0 {
		indexes[columnQuantity], indexes[columnFoilQuantity], indexes[columnFinish] = normalIndex, foilIndex, -1
	}
	return indexes
}

func hasKeyword(words, keywords []string) bool {
	return lo.Some(words, keywords) && !lo.Some(words, unrelatedKeywords)
}

func isFoilQuantityLabel(words []string) bool {
	foilIndex := slices.Index(words, "foil")
	isNegated := foilIndex > 0 && slices.Contains(negationKeywords, words[foilIndex-1])
	return foilIndex >= 0 && !isNegated && hasKeyword(words, quantityKeywords)
}
