package tcgcsv

import (
	"slices"

	"trocarta/server/internal/catalog"
)

type priceKey struct {
	productID int
	subtype   string
}

// priceTable holds the market prices of one group.
type priceTable map[priceKey]catalog.Cents

func buildPriceTable(prices []price) priceTable {
	table := make(priceTable, len(prices))
	for _, price := range prices {
		table[priceKey{price.ProductID, price.Subtype}] = catalog.Cents(price.MarketPrice.Shift(2).Round(0).IntPart())
	}
	return table
}

// findFirstPrice returns the product's price for the first of subtypes that has one, or else 0.
func (table priceTable) findFirstPrice(productID int, subtypes []string) catalog.Cents {
	for _, subtype := range subtypes {
		if cents := table[priceKey{productID, subtype}]; cents > 0 {
			return cents
		}
	}
	return 0
}

// listUnknownSubtypes returns the distinct subtypes of prices that belong to neither finish.
func (game game) listUnknownSubtypes(prices []price) []string {
	knownSubtypes := slices.Concat(game.normalSubtypes, game.foilSubtypes)
	var unknownSubtypes []string
	for _, price := range prices {
		if !slices.Contains(knownSubtypes, price.Subtype) && !slices.Contains(unknownSubtypes, price.Subtype) {
			unknownSubtypes = append(unknownSubtypes, price.Subtype)
		}
	}
	return unknownSubtypes
}
