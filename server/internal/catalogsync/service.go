package catalogsync

import (
	"context"
	"errors"
	"slices"

	"gorm.io/gorm"

	"trocarta/server/internal/catalog"
	"trocarta/server/internal/database"
	"trocarta/server/internal/money"
)

// Service writes each download completely or not at all.
type Service struct {
	db      *gorm.DB
	catalog *catalog.Service
	clock   database.Clock
}

func NewService(db *gorm.DB, catalogService *catalog.Service, clock database.Clock) *Service {
	return &Service{db: db, catalog: catalogService, clock: clock}
}

// SyncExchangeRates stores the rates of the supported currencies and returns their number. A rate
// keeps the provider's date, since the provider repeats an old rate for days, but is never dated ahead.
func (service *Service) SyncExchangeRates(ctx context.Context, source RateSource) (int, error) {
	rates, err := source.FetchRates(ctx)
	if err != nil {
		return 0, err
	}
	rates = slices.DeleteFunc(rates, func(rate catalog.ExchangeRate) bool { return !money.IsSupportedCurrency(rate.Currency) })
	if len(rates) == 0 {
		return 0, errors.New("the provider returned no rate of a supported currency")
	}
	now := service.clock()
	for index, rate := range rates {
		if rate.FetchedAt.IsZero() || rate.FetchedAt.After(now) {
			rates[index].FetchedAt = now
		}
	}
	return len(rates), service.catalog.SaveExchangeRates(ctx, rates)
}

// SyncSpanishNames stores the names of source and returns the number of changed cards.
func (service *Service) SyncSpanishNames(ctx context.Context, source SpanishNameSource, gameID string) (int64, error) {
	spanishNames, err := source.FetchSpanishNames(ctx)
	if err != nil {
		return 0, err
	}
	if len(spanishNames) == 0 {
		return 0, errors.New("the provider returned no Spanish name")
	}
	return service.catalog.SaveSpanishNames(ctx, gameID, spanishNames)
}
