// Package importer stores the preview of a collection file, commits it to the collection and undoes it.
package importer

import (
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"trocarta/server/internal/apperror"
	"trocarta/server/internal/database"
	"trocarta/server/internal/importer/parser"
)

type State string

const (
	StatePreview   State = "preview"
	StateCommitted State = "committed"
	StateUndone    State = "undone"
)

// Import is one uploaded file or pasted text.
type Import struct {
	ID          uuid.UUID
	UserID      uuid.UUID
	State       State
	FileName    string
	Format      parser.Format
	ContentHash []byte
	Totals
	KeptQuantity int
	EmptyFolders []parser.EmptyFolder `gorm:"serializer:json"`
	// Folders and PreviouslyImportedAt follow the account during the preview, and are final after the commit.
	Folders              []FolderPlan `gorm:"serializer:json"`
	PreviouslyImportedAt *time.Time
	CreatedAt            time.Time
	CommittedAt          *time.Time
}

// Totals count copies. MatchedQuantity includes UnconfirmedQuantity and the defaulted quantities.
type Totals struct {
	TotalQuantity              int
	MatchedQuantity            int
	UnconfirmedQuantity        int
	UnresolvedQuantity         int
	SkippedQuantity            int
	DefaultedConditionQuantity int
	DefaultedLanguageQuantity  int
	DefaultedFinishQuantity    int
}

func getOwnImport(db *gorm.DB, userID, importID uuid.UUID) (*Import, error) {
	return database.TakeRow[Import](db.Where("id = ? AND user_id = ?", importID, userID), "import")
}

func (i *Import) requireState(expected State) error {
	if i.State != expected {
		return apperror.Conflict("invalid_import_state", "the import's state is %s, expected %s", i.State, expected)
	}
	return nil
}

// summarizeRows sets Totals and the source names and quantities of Folders from the stored rows.
func (i *Import) summarizeRows(db *gorm.DB) error {
	err := db.Raw(`SELECT coalesce(sum(quantity), 0) AS total_quantity,
			coalesce(sum(quantity) FILTER (WHERE is_matched), 0) AS matched_quantity,
			coalesce(sum(quantity) FILTER (WHERE status = 'unconfirmed'), 0) AS unconfirmed_quantity,
			coalesce(sum(quantity) FILTER (WHERE status = 'unresolved'), 0) AS unresolved_quantity,
			coalesce(sum(quantity) FILTER (WHERE status = 'skipped'), 0) AS skipped_quantity,
			coalesce(sum(quantity) FILTER (WHERE is_matched AND condition = ''), 0) AS defaulted_condition_quantity,
			coalesce(sum(quantity) FILTER (WHERE is_matched AND language = ''), 0) AS defaulted_language_quantity,
			coalesce(sum(quantity) FILTER (WHERE is_matched AND finish = ''), 0) AS defaulted_finish_quantity
		FROM (SELECT *, status IN ? AS is_matched FROM import_rows WHERE import_id = ?) AS rows`,
		matchedStatuses, i.ID).Scan(&i.Totals).Error
	if err != nil {
		return err
	}
	i.Folders, err = listSourceFolders(db, i.ID, i.EmptyFolders)
	return err
}

// findPreviousCommitTime returns when the user last committed the same content without undoing it, or nil.
func (i *Import) findPreviousCommitTime(db *gorm.DB) (*time.Time, error) {
	var latest struct{ CommittedAt *time.Time }
	err := db.Raw("SELECT max(committed_at) AS committed_at FROM imports WHERE user_id = ? AND content_hash = ? AND state = ?",
		i.UserID, i.ContentHash, StateCommitted).Scan(&latest).Error
	return latest.CommittedAt, err
}
