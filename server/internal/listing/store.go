package listing

import (
	"context"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"trocarta/server/internal/collection"
	"trocarta/server/internal/database"
)

// updateBatchSize keeps a statement under PostgreSQL's limit of 65,535 parameters.
const updateBatchSize = 2000

// mutableColumns leaves out the boost, which RefreshBoosts writes, and the position, which MoveListings writes.
var mutableColumns = []string{
	"mode", "state", "quantity", "reserved_qty", "available_qty", "is_withdrawn", "ask_price_amount", "ask_price_currency",
	"note", "catalog_card_id", "condition", "finish", "language", "game_id", "set_code", "name_key",
}

// listOpenListings returns the open listings of the cards in cardIDs.
func listOpenListings(db *gorm.DB, cardIDs []uuid.UUID) ([]*Listing, error) {
	var listings []*Listing
	err := selectOpenListings(db).Where("owned_card_id IN ?", cardIDs).Find(&listings).Error
	return listings, err
}

// updateListings aligns existing listings with their cards and writes them.
func updateListings(tx *database.Tx, listings []*Listing, cards map[uuid.UUID]*collection.OwnedCard) error {
	if len(listings) == 0 {
		return nil
	}
	if err := deriveColumns(tx.DB, listings, cards); err != nil {
		return err
	}
	upsert := clause.OnConflict{Columns: []clause.Column{{Name: "id"}}, DoUpdates: clause.AssignmentColumns(mutableColumns)}
	return tx.Clauses(upsert).CreateInBatches(listings, updateBatchSize).Error
}

// deriveColumns fills the fields that a listing copies from its owned card and its catalog card.
// It queries db, because catalog.Service would take a second connection inside a transaction.
func deriveColumns(db *gorm.DB, listings []*Listing, cards map[uuid.UUID]*collection.OwnedCard) error {
	for _, listing := range listings {
		listing.alignWithCard(cards[listing.OwnedCardID])
	}
	type catalogRow struct {
		ID string
		CatalogColumns
	}
	var rows []catalogRow
	catalogCardIDs := lo.UniqMap(listings, func(listing *Listing, _ int) string { return listing.CatalogCardID })
	err := db.Raw("SELECT id, game_id, set_code, name_key FROM catalog_cards WHERE id IN ?", catalogCardIDs).Scan(&rows).Error
	if err != nil {
		return err
	}
	rowsByID := lo.KeyBy(rows, func(row catalogRow) string { return row.ID })
	for _, listing := range listings {
		listing.CatalogColumns = rowsByID[listing.CatalogCardID].CatalogColumns
	}
	return nil
}

// RefreshCatalogColumns copies a set code or a name that a catalog update changed to the open listings.
// Like RefreshBoosts, it skips the rows that another transaction holds.
func (s *Service) RefreshCatalogColumns(ctx context.Context) error {
	return s.db.WithContext(ctx).Exec(`UPDATE listings SET set_code = stale.set_code, name_key = stale.name_key FROM (
		SELECT listings.id, card.set_code, card.name_key FROM listings JOIN catalog_cards AS card ON card.id = listings.catalog_card_id
		WHERE state <> 'closed' AND (listings.set_code, listings.name_key) <> (card.set_code, card.name_key)
		FOR NO KEY UPDATE OF listings SKIP LOCKED
	) AS stale WHERE listings.id = stale.id`).Error
}
