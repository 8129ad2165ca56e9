package tcgcsv

import (
	"strings"

	"trocarta/server/internal/catalog"
)

// envelope wraps every JSON file.
type envelope[Result any] struct {
	Success bool     `json:"success"`
	Errors  []any    `json:"errors"`
	Results []Result `json:"results"`
}

// group is a set. Its abbreviation can be empty or shared with other groups.
type group struct {
	ID           int    `json:"groupId"`
	Name         string `json:"name"`
	Abbreviation string `json:"abbreviation"`
}

// product is a card, a sealed product or an insert.
type product struct {
	ID   int    `json:"productId"`
	Name string `json:"name"`
	// ImageURL is set even when ImageCount is 0.
	ImageURL   string      `json:"imageUrl"`
	ImageCount int         `json:"imageCount"`
	Attributes []attribute `json:"extendedData"`
}

type attribute struct {
	Name  string `json:"name"`
	Value string `json:"value"`
}

// getAttribute returns the value of the attribute called name, or "" when the product has none.
func (product *product) getAttribute(name string) string {
	for _, attribute := range product.Attributes {
		if attribute.Name == name {
			return strings.TrimSpace(attribute.Value)
		}
	}
	return ""
}

// price omits the low, mid and high prices, which are sellers' asking prices.
type price struct {
	ProductID int    `json:"productId"`
	Subtype   string `json:"subTypeName"`
	// MarketPrice is null for a product without recent sales.
	MarketPrice catalog.ProviderPrice `json:"marketPrice"`
}
