package importer

import (
	"bytes"
	"cmp"
	"context"
	"crypto/sha256"
	"errors"
	"strings"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"trocarta/server/internal/account"
	"trocarta/server/internal/apperror"
	"trocarta/server/internal/database"
	"trocarta/server/internal/importer/parser"
	"trocarta/server/internal/importer/resolver"
	"trocarta/server/internal/money"
)

const (
	MaxFileBytes = parser.MaxByteCount
	// maxPreviewCount bounds the storage that one user's uncommitted files take.
	maxPreviewCount   = 5
	maxFileNameLength = 255
	// insertBatchSize is small so that a large insert repeats one prepared statement, whose plan PostgreSQL reuses.
	insertBatchSize = 100
)

// Upload is a file, or pasted text when FileName is empty.
type Upload struct {
	FileName string
	Content  []byte
	// GameID applies to the rows that name no game. When it is empty, the game is inferred.
	GameID string
}

// CreatePreview parses and resolves upload and stores the result. It leaves the collection unchanged.
func (s *Service) CreatePreview(ctx context.Context, userID uuid.UUID, upload Upload) (*Import, error) {
	file, err := parser.Parse(bytes.NewReader(upload.Content), int64(len(upload.Content)))
	if err != nil {
		return nil, err
	}
	results, err := resolver.Resolve(ctx, s.catalog, file.Rows, upload.GameID)
	if errors.Is(err, resolver.ErrGameRequired) {
		return nil, apperror.New(apperror.KindInvalid, "game_required", "game is required, because the rows name no game and none can be inferred")
	}
	if err != nil {
		return nil, err
	}
	contentHash := sha256.Sum256(upload.Content)
	record := &Import{
		ID: uuid.New(), UserID: userID, State: StatePreview, FileName: sanitizeFileName(upload.FileName), Format: file.Format,
		ContentHash: contentHash[:], EmptyFolders: file.EmptyFolders, CreatedAt: s.clock(),
	}
	return record, database.Transact(ctx, s.db, func(tx *database.Tx) error {
		user, err := account.LockUser(tx, userID)
		if err != nil {
			return err
		}
		rows := lo.Map(file.Rows, func(parsed parser.Row, index int) *Row {
			row := buildRow(parsed, results[index], user.Currency)
			row.ImportID, row.RowIndex = record.ID, index
			return row
		})
		return s.insertPreview(tx, user, record, rows)
	})
}

func (s *Service) insertPreview(tx *database.Tx, user *account.User, record *Import, rows []*Row) error {
	err := tx.Exec(`DELETE FROM imports WHERE id IN
		(SELECT id FROM imports WHERE user_id = ? AND state = ? ORDER BY created_at DESC OFFSET ?)`,
		user.ID, StatePreview, maxPreviewCount-1).Error
	if err != nil {
		return err
	}
	if err := tx.Create(record).Error; err != nil {
		return err
	}
	if err := tx.CreateInBatches(rows, insertBatchSize).Error; err != nil {
		return err
	}
	if err := record.summarizeRows(tx.DB); err != nil {
		return err
	}
	if err := s.refreshPreview(tx.DB, user, record); err != nil {
		return err
	}
	return tx.Save(record).Error
}

// buildRow reports the parser's cause before the resolver's. A row without a readable quantity counts as
// one copy, so that the totals show it.
func buildRow(parsed parser.Row, result resolver.Result, defaultCurrency string) *Row {
	cause := cmp.Or(parsed.Cause, result.Cause)
	row := &Row{
		Line: parsed.Line, Name: parsed.Name, GameID: result.GameID, Quantity: max(parsed.Quantity, 1),
		Printing: strings.TrimSpace(cmp.Or(parsed.SetCode, parsed.SetName) + " " + parsed.Number),
		Status:   getRowStatus(cause, result.IsConfirmed), Cause: string(cause), InvalidValue: parsed.InvalidValue,
		Condition: parsed.Condition, Finish: parsed.Finish, Language: parsed.Language, FolderName: parsed.Folder,
	}
	if result.Card != nil {
		row.CatalogCardID = result.Card.ID
	}
	if parsed.Price != nil {
		row.Price = money.NewColumns(&money.Money{Amount: *parsed.Price, Currency: cmp.Or(parsed.PriceCurrency, defaultCurrency)})
	}
	return row
}

func getRowStatus(cause parser.Cause, isConfirmed bool) RowStatus {
	switch {
	case cause.IsSkip():
		return StatusSkipped
	case cause != "":
		return StatusUnresolved
	case isConfirmed:
		return StatusMatched
	default:
		return StatusUnconfirmed
	}
}

// sanitizeFileName removes the invalid UTF-8 and NUL characters that PostgreSQL refuses.
func sanitizeFileName(fileName string) string {
	return lo.Substring(strings.ReplaceAll(strings.ToValidUTF8(fileName, ""), "\x00", ""), 0, maxFileNameLength)
}
