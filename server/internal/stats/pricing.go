package stats

import (
	"github.com/shopspring/decimal"

	"trocarta/server/internal/catalog"
	"trocarta/server/internal/money"
)

const (
	usd = "USD"
	// divisionPrecision is the number of decimals to which the app's big.js divides.
	divisionPrecision = 20
)

// pricing values copies as the app's src/utils/pricing.ts does. testdata/collection-value.json, at the
// repository's root, tests both. It is not safe for concurrent use.
type pricing struct {
	// currency is the user's currency, or USD while that has no exchange rate.
	currency    string
	unitsPerUSD map[string]decimal.Decimal
	// convertedPrices caches reference prices, of which a large collection has few distinct ones.
	convertedPrices map[catalog.Cents]decimal.Decimal
}

func newPricing(userCurrency string, rates []catalog.ExchangeRate) *pricing {
	unitsPerUSD := map[string]decimal.Decimal{}
	for _, rate := range rates {
		unitsPerUSD[rate.Currency] = rate.UnitsPerUSD
	}
	unitsPerUSD[usd] = decimal.NewFromInt(1)
	currency := userCurrency
	if _, hasRate := unitsPerUSD[userCurrency]; !hasRate {
		currency = usd
	}
	return &pricing{currency: currency, unitsPerUSD: unitsPerUSD, convertedPrices: map[catalog.Cents]decimal.Decimal{}}
}

// findUnitPrice returns the value of one copy: the owner's estimate, or else the reference price. It
// returns false when there is neither, or when the estimate's currency has no rate.
func (p *pricing) findUnitPrice(row *Holding) (decimal.Decimal, bool) {
	if row.EstPrice != nil {
		return p.convertMoney(*row.EstPrice)
	}
	reference, isPriced := row.Card.FindPrice(row.Finish)
	if !isPriced {
		return decimal.Decimal{}, false
	}
	price, isCached := p.convertedPrices[reference.PriceUSD]
	if !isCached {
		price = p.convertFromUSD(reference.PriceUSD.Decimal())
		p.convertedPrices[reference.PriceUSD] = price
	}
	return price, true
}

func (p *pricing) convertMoney(value money.Money) (decimal.Decimal, bool) {
	if value.Currency == p.currency {
		return value.Amount, true
	}
	sourceRate, hasRate := p.unitsPerUSD[value.Currency]
	if !hasRate {
		return decimal.Decimal{}, false
	}
	return p.roundAmount(value.Amount.Mul(p.unitsPerUSD[p.currency]).DivRound(sourceRate, divisionPrecision)), true
}

func (p *pricing) convertFromUSD(amountUSD decimal.Decimal) decimal.Decimal {
	return p.roundAmount(amountUSD.Mul(p.unitsPerUSD[p.currency]))
}

// convertToUSD does not round to cents, so convertFromUSD reverses it.
func (p *pricing) convertToUSD(amount decimal.Decimal) decimal.Decimal {
	return amount.DivRound(p.unitsPerUSD[p.currency], divisionPrecision)
}

func (p *pricing) roundAmount(amount decimal.Decimal) decimal.Decimal {
	return amount.Round(money.GetFractionDigits(p.currency))
}
