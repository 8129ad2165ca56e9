// Package match finds the nearby collectors who list the cards that a user watches, and who watch
// the cards that the user lists.
package match

import (
	"context"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"

	"trocarta/server/internal/database"
	"trocarta/server/internal/listing"
)

const maxMatchCount = 30

// Match is one collector. Each side has at most one listing for each watch item.
type Match struct {
	// TheirListings is never empty. Each has the collector as its owner, and the same distance.
	TheirListings []listing.Detail
	// MyListings is the only part of the collector's watchlist that the viewer learns.
	MyListings []listing.Detail
}

type Service struct {
	db       *gorm.DB
	listings *listing.Service
	clock    database.Clock
}

func NewService(db *gorm.DB, listings *listing.Service, clock database.Clock) *Service {
	return &Service{db: db, listings: listings, clock: clock}
}

// ListMatches returns the best matches, in the order of compareCandidates.
func (s *Service) ListMatches(ctx context.Context, userID uuid.UUID) ([]Match, error) {
	db, now := s.db.WithContext(ctx), s.clock()
	search, err := s.listings.NewSearch(ctx, userID)
	if err != nil {
		return nil, err
	}
	if err := search.GetViewer().RequirePro(now, "matching"); err != nil {
		return nil, err
	}
	candidates, err := listCandidates(db, search)
	if err != nil || len(candidates) == 0 {
		return nil, err
	}
	if err := addOverlaps(db, userID, candidates, now); err != nil {
		return nil, err
	}
	return buildMatches(ctx, search, takeBestCandidates(candidates))
}

// buildMatches omits the listings that have become unavailable since the candidates were read.
func buildMatches(ctx context.Context, search *listing.Search, candidates []*candidate) ([]Match, error) {
	var listingIDs []uuid.UUID
	for _, collector := range candidates {
		listingIDs = append(append(listingIDs, collector.theirListingIDs...), collector.myListingIDs...)
	}
	details, err := search.GetDetails(ctx, listingIDs)
	if err != nil {
		return nil, err
	}
	findDetail := func(listingID uuid.UUID, _ int) (listing.Detail, bool) {
		detail, isFound := details[listingID]
		return detail, isFound
	}
	return lo.FilterMap(candidates, func(collector *candidate, _ int) (Match, bool) {
		match := Match{
			TheirListings: lo.FilterMap(collector.theirListingIDs, findDetail),
			MyListings:    lo.FilterMap(collector.myListingIDs, findDetail),
		}
		return match, len(match.TheirListings) > 0
	}), nil
}
