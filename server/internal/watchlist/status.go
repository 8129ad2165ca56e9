package watchlist

import (
	"context"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"
)

// matchingItemsSQL prefers the item of the printing itself to the unpinned item of its card.
const matchingItemsSQL = `
SELECT DISTINCT ON (card.id) card.id AS printing_id, item.*
FROM catalog_cards AS card
JOIN watch_items AS item ON item.user_id = ? AND (item.catalog_card_id = card.id
	OR NOT item.is_printing_pinned AND (item.game_id, item.name_key) = (card.game_id, card.name_key))
WHERE card.id IN ?
ORDER BY card.id, item.is_printing_pinned DESC`

// Status pairs a printing with the item that matches it, which can be the item of another printing.
type Status struct {
	PrintingID string
	Detail
}

type matchingItem struct {
	PrintingID string
	Item
}

// ListStatuses returns a status for each of printingIDs that an item matches, ordered by id.
func (s *Service) ListStatuses(ctx context.Context, userID uuid.UUID, printingIDs []string) ([]Status, error) {
	search, err := s.newProSearch(ctx, userID)
	if err != nil {
		return nil, err
	}
	rows, err := findMatchingItems(s.db.WithContext(ctx), userID, printingIDs)
	if err != nil || len(rows) == 0 {
		return nil, err
	}
	details, err := s.buildDetails(ctx, search, lo.Map(rows, func(row matchingItem, _ int) *Item { return &row.Item }))
	if err != nil {
		return nil, err
	}
	return lo.Map(rows, func(row matchingItem, index int) Status {
		return Status{PrintingID: row.PrintingID, Detail: details[index]}
	}), nil
}

func findMatchingItems(db *gorm.DB, userID uuid.UUID, printingIDs []string) ([]matchingItem, error) {
	var rows []matchingItem
	err := db.Raw(matchingItemsSQL, userID, printingIDs).Scan(&rows).Error
	return rows, err
}
