// Package watchlist holds the cards that Pro users watch, finds their nearby listings and alerts on new ones.
package watchlist

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"trocarta/server/internal/database"
)

// MaxItemCount bounds the work of one user's matches.
const MaxItemCount = 1000

// MatchesListingSQL is true when the row of watch_items matches the row of listings.
const MatchesListingSQL = `listings.name_key = watch_items.name_key AND listings.game_id = watch_items.game_id
	AND (NOT watch_items.is_printing_pinned OR listings.catalog_card_id = watch_items.catalog_card_id)`

// refreshNameKeysSQL pins the newer item when a rename gives two unpinned items of a user one name key.
const refreshNameKeysSQL = `
UPDATE watch_items SET name_key = renamed.name_key, is_printing_pinned = is_printing_pinned OR renamed.is_duplicate
FROM (
	SELECT item.user_id, item.catalog_card_id, card.name_key, row_number() OVER (
		PARTITION BY item.user_id, card.game_id, card.name_key, item.is_printing_pinned
		ORDER BY item.created_at, item.catalog_card_id) > 1 AS is_duplicate
	FROM watch_items AS item JOIN catalog_cards AS card ON card.id = item.catalog_card_id
) AS renamed
WHERE (watch_items.user_id, watch_items.catalog_card_id) = (renamed.user_id, renamed.catalog_card_id)
	AND (watch_items.name_key <> renamed.name_key OR renamed.is_duplicate AND NOT is_printing_pinned)`

// Options is what a user sets on an item.
type Options struct {
	AlertsOn bool
	// IsPrintingPinned limits the item to its own printing, instead of all with its game and name key.
	IsPrintingPinned bool
}

type Item struct {
	UserID        uuid.UUID `gorm:"primaryKey"`
	CatalogCardID string    `gorm:"primaryKey"`
	Options
	CreatedAt time.Time
	GameID    string
	NameKey   string
}

func (Item) TableName() string { return "watch_items" }

func CountItems(db *gorm.DB, userID uuid.UUID) (int, error) {
	return database.CountRows(selectItems(db, userID))
}

func selectItems(db *gorm.DB, userID uuid.UUID) *gorm.DB {
	return db.Model(&Item{}).Where("user_id = ?", userID)
}

// findMatchingItem returns the item of that printing, else the unpinned item of its card, else nil.
func findMatchingItem(db *gorm.DB, userID uuid.UUID, catalogCardID string) (*Item, error) {
	rows, err := findMatchingItems(db, userID, []string{catalogCardID})
	if err != nil || len(rows) == 0 {
		return nil, err
	}
	return &rows[0].Item, nil
}

// RefreshNameKeys copies the names that a catalog update changed to the items.
func (s *Service) RefreshNameKeys(ctx context.Context) error {
	return s.db.WithContext(ctx).Exec(refreshNameKeysSQL).Error
}
