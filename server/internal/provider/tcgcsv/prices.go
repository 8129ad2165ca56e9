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
type priceTable map[priceKey]catalog.ProviderPrice

func buildPriceTable(prices []price) priceTable {
	table := make(priceTable, len(prices))
	for _, price := range prices {
		table[priceKey{price.ProductID, price.Subtype}] = price.MarketPrice
	}
	return table
}

// findFirstPrice returns the product's price for the first of subtypes that has one. A malformed
// price ends the search, because the next subtype's amount would replace the stored one.
func (table priceTable) findFirstPrice(productID int, subtypes []string) catalog.ProviderPrice {
	for _, subtype := range subtypes {
		if price := table[priceKey{productID, subtype}]; price.Cents > 0 || price.IsMalformed {
			return price
		}
	}
	return catalog.ProviderPrice{}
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
