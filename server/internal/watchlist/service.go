package watchlist

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"trocarta/server/internal/account"
	"trocarta/server/internal/apperror"
	"trocarta/server/internal/catalog"
	"trocarta/server/internal/database"
	"trocarta/server/internal/listing"
)

type Service struct {
	db       *gorm.DB
	catalog  *catalog.Service
	listings *listing.Service
	clock    database.Clock
}

func NewService(db *gorm.DB, catalogService *catalog.Service, listings *listing.Service, clock database.Clock) *Service {
	return &Service{db: db, catalog: catalogService, listings: listings, clock: clock}
}

// SaveItem creates or replaces the item of a printing. An unpinned item also replaces the unpinned
// item of another printing of its card.
func (s *Service) SaveItem(ctx context.Context, userID uuid.UUID, catalogCardID string, options Options) (*Detail, error) {
	search, err := s.newProSearch(ctx, userID)
	if err != nil {
		return nil, err
	}
	item := &Item{UserID: userID, CatalogCardID: catalogCardID, Options: options}
	if err := database.Transact(ctx, s.db, func(tx *database.Tx) error { return upsertItem(tx, item) }); err != nil {
		return nil, err
	}
	return s.buildDetail(ctx, search, item)
}

func upsertItem(tx *database.Tx, item *Item) error {
	if _, err := account.LockUser(tx, item.UserID); err != nil {
		return err
	}
	card, err := database.TakeRow[listing.CatalogColumns](tx.Table("catalog_cards").Where("id = ?", item.CatalogCardID), "card")
	if err != nil {
		return err
	}
	item.GameID, item.NameKey = card.GameID, card.NameKey
	if !item.IsPrintingPinned {
		err := selectItems(tx.DB, item.UserID).
			Where("NOT is_printing_pinned AND game_id = ? AND name_key = ? AND catalog_card_id <> ?", item.GameID, item.NameKey, item.CatalogCardID).
			Delete(&Item{}).Error
		if err != nil {
			return err
		}
	}
	// UpdateAll keeps created_at, so a changed item keeps its position in the list.
	if err := tx.Clauses(clause.OnConflict{UpdateAll: true}).Create(item).Error; err != nil {
		return err
	}
	itemCount, err := CountItems(tx.DB, item.UserID)
	if itemCount > MaxItemCount {
		return apperror.Conflict("watchlist_full", "a watchlist holds at most %d items", MaxItemCount)
	}
	return err
}

// DeleteItem deletes only the item of that printing, so a retry cannot delete another. It does not require Pro.
func (s *Service) DeleteItem(ctx context.Context, userID uuid.UUID, catalogCardID string) error {
	return selectItems(s.db.WithContext(ctx), userID).Where("catalog_card_id = ?", catalogCardID).Delete(&Item{}).Error
}

func (s *Service) newProSearch(ctx context.Context, userID uuid.UUID) (*listing.Search, error) {
	search, err := s.listings.NewSearch(ctx, userID)
	if err != nil {
		return nil, err
	}
	return search, search.GetViewer().RequirePro(s.clock(), "the watchlist")
}
