// Package accountdata holds the use cases that span everything a user owns.
package accountdata

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"trocarta/server/internal/account"
	"trocarta/server/internal/billing"
	"trocarta/server/internal/collection"
	"trocarta/server/internal/database"
	"trocarta/server/internal/listing"
	"trocarta/server/internal/trade"
)

type Service struct {
	db       *gorm.DB
	clock    database.Clock
	accounts *account.Service
}

func NewService(db *gorm.DB, clock database.Clock, accounts *account.Service) *Service {
	return &Service{db: db, clock: clock, accounts: accounts}
}

// Overview is a user's own view of their account. The counts are those that the free limits apply to.
type Overview struct {
	User           *account.User
	Email          string
	Regions        []account.Region
	FolderCount    int
	ListingCount   int
	OpenTradeCount int
	// Purchase is nil for a user who has never subscribed.
	Purchase *billing.Purchase
}

func (s *Service) GetOverview(ctx context.Context, userID uuid.UUID) (*Overview, error) {
	db := s.db.WithContext(ctx)
	var overview Overview
	var err error
	if overview.User, err = account.GetUser(db, userID); err != nil {
		return nil, err
	}
	if overview.Email, err = s.accounts.GetEmail(overview.User); err != nil {
		return nil, err
	}
	if overview.Regions, err = account.ListRegions(db, userID); err != nil {
		return nil, err
	}
	if overview.FolderCount, err = collection.CountFolders(db, userID); err != nil {
		return nil, err
	}
	if overview.ListingCount, err = listing.CountOpenListings(db, userID); err != nil {
		return nil, err
	}
	if overview.OpenTradeCount, err = trade.CountOpenTrades(db, userID, s.clock()); err != nil {
		return nil, err
	}
	if overview.Purchase, err = billing.FindLatestPurchase(db, userID); err != nil {
		return nil, err
	}
	return &overview, nil
}
