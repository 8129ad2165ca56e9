// Package stats computes a collection's value, its history and its set completion.
package stats

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"trocarta/server/internal/account"
	"trocarta/server/internal/catalog"
	"trocarta/server/internal/database"
)

type Service struct {
	db      *gorm.DB
	catalog *catalog.Service
	clock   database.Clock
}

func NewService(db *gorm.DB, catalogService *catalog.Service, clock database.Clock) *Service {
	return &Service{db: db, catalog: catalogService, clock: clock}
}

type CollectionStats struct {
	Valuation
	History []DailyValue
	Sets    []SetCompletion
}

// GetStats needs Pro.
func (s *Service) GetStats(ctx context.Context, userID uuid.UUID) (*CollectionStats, error) {
	user, err := s.getProUser(ctx, userID)
	if err != nil {
		return nil, err
	}
	rates, err := s.catalog.ListExchangeRates(ctx)
	if err != nil {
		return nil, err
	}
	holdings, err := s.listHoldings(ctx, userID)
	if err != nil {
		return nil, err
	}
	prices := newPricing(user.Currency, rates)
	valuation := computeValuation(holdings, prices)
	history, err := s.listHistory(ctx, userID, prices, valuation.TotalValue.Amount)
	if err != nil {
		return nil, err
	}
	return &CollectionStats{Valuation: valuation, History: history, Sets: s.listSetCompletions(holdings)}, nil
}

func (s *Service) getProUser(ctx context.Context, userID uuid.UUID) (*account.User, error) {
	user, err := account.GetUser(s.db.WithContext(ctx), userID)
	if err != nil {
		return nil, err
	}
	return user, user.RequirePro(s.clock(), "stats")
}
