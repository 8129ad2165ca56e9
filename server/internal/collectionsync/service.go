package collectionsync

import (
	"context"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"

	"trocarta/server/internal/account"
	"trocarta/server/internal/catalog"
	"trocarta/server/internal/database"
	"trocarta/server/internal/listing"
)

type Service struct {
	db          *gorm.DB
	catalog     *catalog.Service
	inventory   *listing.Inventory
	clock       database.Clock
	onReduction listing.ReductionHook
}

func NewService(db *gorm.DB, catalogService *catalog.Service, inventory *listing.Inventory, clock database.Clock, onReduction listing.ReductionHook) *Service {
	return &Service{db: db, catalog: catalogService, inventory: inventory, clock: clock, onReduction: onReduction}
}

// ApplyEdits applies edits in order, in one transaction, and returns one result for each. A rejected
// edit changes nothing and does not affect the others. The query count does not depend on len(edits).
func (s *Service) ApplyEdits(ctx context.Context, userID uuid.UUID, edits []Edit) ([]EditResult, error) {
	catalogCards, err := s.catalog.GetCards(ctx, collectReferences(edits).catalogCardIDs)
	if err != nil {
		return nil, err
	}
	var results []EditResult
	err = database.Transact(ctx, s.db, func(tx *database.Tx) error {
		user, err := account.LockUser(tx, userID)
		if err != nil {
			return err
		}
		batch := newBatch(user, catalogCards, s.clock())
		if err := batch.loadRows(tx.DB, collectReferences(edits)); err != nil {
			return err
		}
		results = lo.Map(edits, func(edit Edit, _ int) EditResult { return batch.resolveEdit(edit) })
		return s.saveBatch(tx, batch)
	})
	return results, err
}

func (s *Service) saveBatch(tx *database.Tx, batch *batch) error {
	if err := s.inventory.SaveChanges(tx, batch.changes); err != nil {
		return err
	}
	if batch.hasReduction {
		tx.AfterCommit(func(ctx context.Context) { s.onReduction(ctx, batch.user.ID) })
	}
	if len(batch.newResults) == 0 {
		return nil
	}
	return tx.Create(batch.newResults).Error
}

// Prices is what a device needs to value a collection.
type Prices struct {
	ReferencePrices []catalog.ReferencePrice
	ExchangeRates   []catalog.ExchangeRate
}

// GetPrices returns the prices of the user's cards in every finish, and all exchange rates.
func (s *Service) GetPrices(ctx context.Context, userID uuid.UUID) (*Prices, error) {
	var catalogCardIDs []string
	err := s.db.WithContext(ctx).Raw("SELECT DISTINCT catalog_card_id FROM owned_cards WHERE user_id = ? AND quantity > 0", userID).
		Scan(&catalogCardIDs).Error
	if err != nil {
		return nil, err
	}
	cards, err := s.listCatalogCards(ctx, catalogCardIDs)
	if err != nil {
		return nil, err
	}
	exchangeRates, err := s.catalog.ListExchangeRates(ctx)
	prices := lo.FlatMap(cards, func(card *catalog.Card, _ int) []catalog.ReferencePrice { return card.Prices })
	return &Prices{ReferencePrices: prices, ExchangeRates: exchangeRates}, err
}

// listCatalogCards returns the cards of catalogCardIDs in the same order.
func (s *Service) listCatalogCards(ctx context.Context, catalogCardIDs []string) ([]*catalog.Card, error) {
	cardsByID, err := s.catalog.GetCards(ctx, catalogCardIDs)
	return lo.Map(catalogCardIDs, func(id string, _ int) *catalog.Card { return cardsByID[id] }), err
}
