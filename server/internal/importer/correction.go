package importer

import (
	"context"

	"github.com/google/uuid"

	"trocarta/server/internal/account"
	"trocarta/server/internal/apperror"
	"trocarta/server/internal/database"
)

const causeUserSkipped = "user_skipped"

// CorrectRow matches a row of a preview to catalogCardID, or skips it when that is nil.
func (s *Service) CorrectRow(ctx context.Context, userID, importID uuid.UUID, rowIndex int, catalogCardID *string) (*Import, error) {
	return s.updateImport(ctx, userID, importID, func(tx *database.Tx, user *account.User, record *Import) error {
		if err := record.requireState(StatePreview); err != nil {
			return err
		}
		row, err := database.TakeRow[Row](tx.Where("import_id = ? AND row_index = ?::bigint", importID, rowIndex), "import row")
		if err != nil {
			return err
		}
		if catalogCardID == nil {
			row.Status, row.Cause = StatusSkipped, causeUserSkipped
		} else if err := s.matchRow(tx, row, *catalogCardID); err != nil {
			return err
		}
		row.InvalidValue = ""
		// Save would treat row index 0 as a missing primary key, and insert.
		if err := tx.Select("*").Where("import_id = ? AND row_index = ?", importID, rowIndex).Updates(row).Error; err != nil {
			return err
		}
		if err := record.summarizeRows(tx.DB); err != nil {
			return err
		}
		return s.refreshPreview(tx.DB, user, record)
	})
}

// matchRow clears the cause of row, whose invalid cells are already empty.
func (s *Service) matchRow(tx *database.Tx, row *Row, catalogCardID string) error {
	cards, err := s.catalog.GetCardsInTransaction(tx, []string{catalogCardID})
	if err != nil {
		return err
	}
	card := cards[catalogCardID]
	if card == nil {
		return apperror.NotFound("catalog card")
	}
	row.Status, row.Cause = StatusMatched, ""
	row.CatalogCardID, row.GameID = card.ID, card.GameID
	return nil
}
