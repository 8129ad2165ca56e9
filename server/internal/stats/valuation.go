package stats

import (
	"bytes"
	"cmp"
	"slices"

	"github.com/shopspring/decimal"

	"trocarta/server/internal/money"
)

const topCardCount = 10

// Valuation is what a collection is worth now.
type Valuation struct {
	TotalValue money.Money
	// CardCount and UnpricedCount count copies, not rows.
	CardCount     int
	UnpricedCount int
	TopCards      []TopCard
}

type TopCard struct {
	*Holding
	// Value is that of all the row's copies.
	Value money.Money
}

// computeValuation rounds the price of one copy before multiplying, so the rows add up to the total.
func computeValuation(holdings []*Holding, prices *pricing) Valuation {
	valuation := Valuation{TotalValue: money.Money{Currency: prices.currency}}
	for _, holding := range holdings {
		valuation.CardCount += holding.Quantity
		unitPrice, isPriced := prices.findUnitPrice(holding)
		if !isPriced {
			valuation.UnpricedCount += holding.Quantity
			continue
		}
		value := unitPrice.Mul(decimal.NewFromInt(int64(holding.Quantity)))
		valuation.TotalValue.Amount = valuation.TotalValue.Amount.Add(value)
		if value.IsPositive() {
			valuation.TopCards = insertTopCard(valuation.TopCards, TopCard{holding, money.Money{Amount: value, Currency: prices.currency}})
		}
	}
	return valuation
}

// insertTopCard keeps topCards sorted and at most topCardCount long.
func insertTopCard(topCards []TopCard, candidate TopCard) []TopCard {
	index, _ := slices.BinarySearchFunc(topCards, candidate, compareTopCards)
	topCards = slices.Insert(topCards, index, candidate)
	return topCards[:min(len(topCards), topCardCount)]
}

func compareTopCards(left, right TopCard) int {
	return cmp.Or(right.Value.Amount.Cmp(left.Value.Amount), bytes.Compare(left.OwnedCardID[:], right.OwnedCardID[:]))
}
