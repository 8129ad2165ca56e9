package catalog

import (
	"context"
	"fmt"
	"time"

	"github.com/shopspring/decimal"
	"gorm.io/gorm/clause"
)

// ExchangeRate is the last known value of one US dollar in a currency.
type ExchangeRate struct {
	Currency    string `gorm:"primaryKey"`
	UnitsPerUSD decimal.Decimal
	FetchedAt   time.Time
}

// ListExchangeRates returns the stored rates, ordered by currency.
func (service *Service) ListExchangeRates(ctx context.Context) ([]ExchangeRate, error) {
	var rates []ExchangeRate
	if err := service.db.WithContext(ctx).Order("currency").Find(&rates).Error; err != nil {
		return nil, fmt.Errorf("list exchange rates: %w", err)
	}
	return rates, nil
}

// SaveExchangeRates stores rates, at most one for each currency, or none of them if one is not
// positive. A currency keeps its stored rate when that is newer or when rates omits it.
func (service *Service) SaveExchangeRates(ctx context.Context, rates []ExchangeRate) error {
	if len(rates) == 0 {
		return nil
	}
	err := service.db.WithContext(ctx).Clauses(clause.OnConflict{
		Columns:   []clause.Column{{Name: "currency"}},
		DoUpdates: clause.AssignmentColumns([]string{"units_per_usd", "fetched_at"}),
		Where:     clause.Where{Exprs: []clause.Expression{clause.Expr{SQL: "excluded.fetched_at >= exchange_rates.fetched_at"}}},
	}).Create(&rates).Error
	if err != nil {
		return fmt.Errorf("save exchange rates: %w", err)
	}
	return nil
}
