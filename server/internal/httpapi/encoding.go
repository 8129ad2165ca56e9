package httpapi

import (
	"github.com/shopspring/decimal"

	"trocarta/server/internal/api"
	"trocarta/server/internal/money"
)

// encodeList converts every item. Its result is never nil, so that an empty list is `[]` in JSON.
func encodeList[Item, Encoded any](items []Item, encodeItem func(Item) Encoded) []Encoded {
	encodedItems := make([]Encoded, len(items))
	for index, item := range items {
		encodedItems[index] = encodeItem(item)
	}
	return encodedItems
}

// convertStrings converts between a list of plain strings and a list of a generated enum.
func convertStrings[To, From ~string](values []From) []To {
	return encodeList(values, func(value From) To { return To(value) })
}

func encodeAmount(amount decimal.Decimal) api.Amount { return amount.StringFixed(2) }

func encodeMoney(value *money.Money) *api.Money {
	if value == nil {
		return nil
	}
	return &api.Money{Amount: encodeAmount(value.Amount), Currency: api.Currency(value.Currency)}
}

// decodeMoney relies on request validation, which has matched the amount to its pattern.
func decodeMoney(value *api.Money) *money.Money {
	if value == nil {
		return nil
	}
	return &money.Money{Amount: decimal.RequireFromString(value.Amount), Currency: string(value.Currency)}
}
