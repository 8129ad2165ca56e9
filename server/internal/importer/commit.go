package importer

import (
	"cmp"
	"context"
	"fmt"

	"github.com/google/uuid"

	"trocarta/server/internal/account"
	"trocarta/server/internal/catalog"
	"trocarta/server/internal/collection"
	"trocarta/server/internal/database"
)

const (
	defaultCondition = "NM"
	defaultLanguage  = "en"
)

// Defaults fill the empty cells. An empty field means defaultCondition or defaultLanguage.
type Defaults struct {
	Condition string
	Language  string
}

// Commit adds the matched rows to the collection in one transaction. Repeating it changes nothing.
func (s *Service) Commit(ctx context.Context, userID, importID uuid.UUID, defaults Defaults) (*Import, error) {
	return s.updateImport(ctx, userID, importID, func(tx *database.Tx, user *account.User, record *Import) error {
		if record.State == StateCommitted {
			return nil
		}
		if err := record.requireState(StatePreview); err != nil {
			return err
		}
		if err := s.refreshPreview(tx.DB, user, record); err != nil {
			return err
		}
		merge, err := s.mergeRows(tx, record, defaults)
		if err != nil {
			return err
		}
		if err := s.inventory.SaveChanges(tx, merge.changes); err != nil {
			return err
		}
		record.State, record.CommittedAt = StateCommitted, &merge.now
		return tx.Create(merge.buildUndoLog(importID)).Error
	})
}

func (s *Service) mergeRows(tx *database.Tx, record *Import, defaults Defaults) (*collectionMerge, error) {
	var rows []*Row
	if err := tx.Where("import_id = ? AND status IN ?", record.ID, matchedStatuses).Order("row_index").Find(&rows).Error; err != nil {
		return nil, err
	}
	catalogCards, err := s.catalog.GetCardsInTransaction(tx, collectCatalogCardIDs(rows))
	if err != nil {
		return nil, err
	}
	merge, err := loadCollectionMerge(tx.DB, record.UserID, record.Folders, s.clock())
	if err != nil {
		return nil, err
	}
	for _, row := range rows {
		catalogCard := catalogCards[row.CatalogCardID]
		if catalogCard == nil {
			return nil, fmt.Errorf("catalog card %s of row %d does not exist", row.CatalogCardID, row.RowIndex)
		}
		if err := merge.addRow(row, buildVariant(row, catalogCard, defaults)); err != nil {
			return nil, err
		}
	}
	return merge, nil
}

func buildVariant(row *Row, card *catalog.Card, defaults Defaults) collection.Variant {
	return collection.Variant{
		CatalogCardID: card.ID,
		Condition:     cmp.Or(row.Condition, defaults.Condition, defaultCondition),
		Finish:        cmp.Or(row.Finish, getDefaultFinish(card)),
		Language:      cmp.Or(row.Language, defaults.Language, defaultLanguage),
	}
}

// getDefaultFinish treats a printing whose only reference price is foil as foil only.
func getDefaultFinish(card *catalog.Card) string {
	if len(card.Prices) == 1 {
		return card.Prices[0].Finish
	}
	return catalog.FinishNormal
}
