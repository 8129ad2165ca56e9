package listing

import (
	"context"
	"strings"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"trocarta/server/internal/account"
	"trocarta/server/internal/apperror"
	"trocarta/server/internal/database"
)

// PageSize is the most listings in a page.
const PageSize = 30

// sortKey is a listing's position in a list. Only Explore sorts by Boosted.
type sortKey struct {
	Boosted   bool
	CreatedAt time.Time
	ID        uuid.UUID
}

// ListOwnListings returns the user's open listings, newest first: all, or that of ownedCardID.
func (s *Service) ListOwnListings(ctx context.Context, userID uuid.UUID, ownedCardID *uuid.UUID, cursor *string) (database.Page[Detail], error) {
	viewer, err := s.getViewer(ctx, userID)
	if err != nil {
		return database.Page[Detail]{}, err
	}
	query := selectOpenListings(s.db.WithContext(ctx)).Where("user_id = ?", userID)
	if ownedCardID != nil {
		query = query.Where("owned_card_id = ?", *ownedCardID)
	}
	return s.listNewestFirst(ctx, viewer, query, cursor)
}

// ListUserListings returns the active listings of ownerID whose card matches nameQuery, newest first.
func (s *Service) ListUserListings(ctx context.Context, viewerID, ownerID uuid.UUID, nameQuery string, cursor *string) (database.Page[Detail], error) {
	viewer, err := s.getViewer(ctx, viewerID)
	if err != nil {
		return database.Page[Detail]{}, err
	}
	owner, err := account.GetUser(s.db.WithContext(ctx), ownerID)
	if err != nil {
		return database.Page[Detail]{}, err
	}
	if !viewer.canSee(owner) {
		return database.Page[Detail]{}, apperror.NotFound("user")
	}
	query := selectActiveListings(s.db.WithContext(ctx), ownerID)
	if hasNameQuery(nameQuery) {
		query = filterByNameKeys(query, s.catalog.FindNameKeys("", nameQuery))
	}
	return s.listNewestFirst(ctx, viewer, query, cursor)
}

func hasNameQuery(nameQuery string) bool { return strings.TrimSpace(nameQuery) != "" }

// filterByNameKeys tests each row against a hash table of nameKeys, which can be thousands. CASE keeps the
// planner from estimating each of them or from making the test a join.
func filterByNameKeys(query *gorm.DB, nameKeys []string) *gorm.DB {
	return query.Where("CASE WHEN name_key IN (SELECT unnest((SELECT ?::text[]))) THEN true END", database.NewArray(nameKeys))
}

func (s *Service) listNewestFirst(ctx context.Context, viewer *viewer, query *gorm.DB, cursor *string) (database.Page[Detail], error) {
	lastKey, err := database.DecodeCursor[sortKey](cursor)
	if err != nil {
		return database.Page[Detail]{}, err
	}
	if lastKey != nil {
		query = query.Where("(created_at, id) < (?, ?)", lastKey.CreatedAt, lastKey.ID)
	}
	return s.fetchPage(ctx, viewer, query.Order("created_at DESC, id DESC").Limit(PageSize+1))
}

// fetchPage runs query, which returns at most PageSize+1 listings in order.
func (s *Service) fetchPage(ctx context.Context, viewer *viewer, query *gorm.DB) (database.Page[Detail], error) {
	var listings []*Listing
	if err := query.Find(&listings).Error; err != nil {
		return database.Page[Detail]{}, err
	}
	page, err := database.NewPage(listings, PageSize, func(listing *Listing) sortKey {
		return sortKey{Boosted: listing.Boosted, CreatedAt: listing.CreatedAt, ID: listing.ID}
	})
	if err != nil {
		return database.Page[Detail]{}, err
	}
	details, err := s.buildDetails(ctx, viewer, page.Items)
	return database.Page[Detail]{Items: details, NextCursor: page.NextCursor}, err
}
