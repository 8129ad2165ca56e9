package importer

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"trocarta/server/internal/account"
	"trocarta/server/internal/catalog"
	"trocarta/server/internal/collection"
	"trocarta/server/internal/database"
	"trocarta/server/internal/listing"
)

const (
	historyLength   = 20
	previewLifetime = 24 * time.Hour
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

func (s *Service) GetImport(ctx context.Context, userID, importID uuid.UUID) (*Import, error) {
	db := s.db.WithContext(ctx)
	record, err := getOwnImport(db, userID, importID)
	if err != nil || record.State != StatePreview {
		return record, err
	}
	user, err := account.GetUser(db, userID)
	if err != nil {
		return nil, err
	}
	return record, s.refreshPreview(db, user, record)
}

// ListImports returns the latest committed and undone imports, newest first.
func (s *Service) ListImports(ctx context.Context, userID uuid.UUID) ([]*Import, error) {
	var records []*Import
	err := s.db.WithContext(ctx).Where("user_id = ? AND state <> ?", userID, StatePreview).
		Order("committed_at DESC, id").Limit(historyLength).Find(&records).Error
	return records, err
}

// DeleteExpiredPreviews deletes the previews older than previewLifetime, with their rows.
func (s *Service) DeleteExpiredPreviews(ctx context.Context) error {
	return s.db.WithContext(ctx).Where("state = ? AND created_at < ?", StatePreview, s.clock().Add(-previewLifetime)).Delete(&Import{}).Error
}

// refreshPreview sets the fields of record that depend on the user's folders, plan and other imports.
func (s *Service) refreshPreview(db *gorm.DB, user *account.User, record *Import) error {
	folders, err := collection.ListFolders(db, user.ID)
	if err != nil {
		return err
	}
	planFolders(record.Folders, user, folders, s.clock())
	record.PreviouslyImportedAt, err = record.findPreviousCommitTime(db)
	return err
}

// updateImport runs update with the user and the import locked, then saves the import.
// The import's lock keeps DeleteExpiredPreviews from removing its rows meanwhile.
func (s *Service) updateImport(ctx context.Context, userID, importID uuid.UUID, update func(*database.Tx, *account.User, *Import) error) (*Import, error) {
	var record *Import
	err := database.Transact(ctx, s.db, func(tx *database.Tx) error {
		user, err := account.LockUser(tx, userID)
		if err != nil {
			return err
		}
		record, err = getOwnImport(tx.Clauses(clause.Locking{Strength: "NO KEY UPDATE"}), userID, importID)
		if err != nil {
			return err
		}
		if err := update(tx, user, record); err != nil {
			return err
		}
		return tx.Save(record).Error
	})
	return record, err
}
