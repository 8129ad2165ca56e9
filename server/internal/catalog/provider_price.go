package catalog

import "github.com/shopspring/decimal"

// maxPriceExponent keeps a number such as 1e999999999 from being expanded.
const maxPriceExponent = 30

// ProviderPrice is an amount in USD in a provider's JSON: a number, a decimal string or null.
// Any other value decodes as an unknown price, so that it does not fail the download around it.
type ProviderPrice struct {
	// Cents is 0 when the price is unknown or malformed.
	Cents       Cents
	IsMalformed bool
}

func (price *ProviderPrice) UnmarshalJSON(data []byte) error {
	var amount decimal.Decimal
	isValid := amount.UnmarshalJSON(data) == nil &&
		amount.Exponent() >= -maxPriceExponent && amount.Exponent() <= maxPriceExponent &&
		!amount.IsNegative() && amount.LessThanOrEqual(maxPrice.Decimal())
	*price = ProviderPrice{IsMalformed: !isValid}
	if isValid {
		price.Cents = convertToCents(amount)
	}
	return nil
}

func convertToCents(amount decimal.Decimal) Cents {
	return Cents(amount.Round(2).Shift(2).IntPart())
}
