// Package money holds amounts that users enter, each with its currency.
package money

import "github.com/shopspring/decimal"

type Money struct {
	Amount decimal.Decimal
	// Currency is an ISO 4217 code.
	Currency string
}

// Columns stores an optional Money in two nullable columns, numeric(14, 2) and text.
// A model embeds it with a prefix: `gorm:"embedded;embeddedPrefix:ask_price_"`.
type Columns struct {
	Amount   decimal.NullDecimal
	Currency *string
}

func NewColumns(value *Money) Columns {
	if value == nil {
		return Columns{}
	}
	return Columns{Amount: decimal.NewNullDecimal(value.Amount), Currency: &value.Currency}
}

// GetMoney returns nil when the columns are null.
func (c Columns) GetMoney() *Money {
	if !c.Amount.Valid {
		return nil
	}
	return &Money{Amount: c.Amount.Decimal, Currency: *c.Currency}
}
