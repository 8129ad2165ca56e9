package stats

import (
	"encoding/json"
	"os"
	"testing"

	"github.com/samber/lo"
	"github.com/shopspring/decimal"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"trocarta/server/internal/catalog"
	"trocarta/server/internal/money"
)

// vectorsPath is also read by the app's tests.
const vectorsPath = "../../../testdata/collection-value.json"

type valueVector struct {
	Name        string
	Currency    string
	UnitsPerUSD map[string]decimal.Decimal
	Rows        []vectorRow
	Expected    vectorResult
}

type vectorRow struct {
	Quantity  int
	Finish    string
	PricesUSD map[string]decimal.Decimal
	EstPrice  *money.Money
}

type vectorResult struct {
	Amount        string
	Currency      string
	CardCount     int
	UnpricedCount int
}

func TestValuationMatchesSharedVectors(t *testing.T) {
	t.Parallel()
	content, err := os.ReadFile(vectorsPath)
	require.NoError(t, err)
	var vectors []valueVector
	require.NoError(t, json.Unmarshal(content, &vectors))
	require.NotEmpty(t, vectors)

	for _, vector := range vectors {
		t.Run(vector.Name, func(t *testing.T) {
			t.Parallel()
			rates := lo.MapToSlice(vector.UnitsPerUSD, func(currency string, units decimal.Decimal) catalog.ExchangeRate {
				return catalog.ExchangeRate{Currency: currency, UnitsPerUSD: units}
			})

			valuation := computeValuation(lo.Map(vector.Rows, buildHolding), newPricing(vector.Currency, rates))

			actual := vectorResult{
				Amount: valuation.TotalValue.Amount.StringFixed(2), Currency: valuation.TotalValue.Currency,
				CardCount: valuation.CardCount, UnpricedCount: valuation.UnpricedCount,
			}
			assert.Equal(t, vector.Expected, actual)
		})
	}
}

func buildHolding(row vectorRow, _ int) *Holding {
	prices := lo.MapToSlice(row.PricesUSD, func(finish string, price decimal.Decimal) catalog.ReferencePrice {
		return catalog.ReferencePrice{Finish: finish, PriceUSD: catalog.Cents(price.Shift(2).IntPart())}
	})
	return &Holding{Card: &catalog.Card{Prices: prices}, Finish: row.Finish, Quantity: row.Quantity, EstPrice: row.EstPrice}
}
