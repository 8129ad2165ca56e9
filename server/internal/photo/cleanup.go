package photo

import (
	"context"
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"trocarta/server/internal/database"
)

const (
	// MaxUnattachedCount is per user. One more upload evicts the oldest.
	MaxUnattachedCount = 20
	// UnattachedLifetime counts from Photo.TouchedAt.
	UnattachedLifetime = 24 * time.Hour
	lookupBatchSize    = 1000
)

// DeleteUserPhotos deletes every photo of the locked user, and the files after the commit.
func (s *Service) DeleteUserPhotos(tx *database.Tx, userID uuid.UUID) error {
	return s.deletePhotos(tx, tx.Model(&Photo{}).Select("id").Where("user_id = ?", userID))
}

// DeleteOrphans deletes the unattached photos that have expired, and the files that have no row.
func (s *Service) DeleteOrphans(ctx context.Context) error {
	err := database.Transact(ctx, s.db, func(tx *database.Tx) error {
		return s.deletePhotos(tx, selectUnattachedIDs(tx.DB).Where("touched_at < ?", s.clock().Add(-UnattachedLifetime)).
			Clauses(clause.Locking{Strength: clause.LockingStrengthUpdate, Options: clause.LockingOptionsSkipLocked}))
	})
	if err != nil {
		return err
	}
	return s.deleteOrphanFiles(ctx)
}

func (s *Service) deletePhotos(tx *database.Tx, idQuery *gorm.DB) error {
	var deletedIDs []uuid.UUID
	if err := tx.Raw("DELETE FROM photos WHERE id IN (?) RETURNING id", idQuery).Scan(&deletedIDs).Error; err != nil {
		return err
	}
	tx.AfterCommit(func(ctx context.Context) {
		// DeleteOrphans retries a failure.
		if err := s.files.deleteFiles(deletedIDs); err != nil {
			s.logger.ErrorContext(ctx, "delete photo files", "error", err)
		}
	})
	return nil
}

func (s *Service) deleteOrphanFiles(ctx context.Context) error {
	fileIDs, err := s.files.listPhotoIDs()
	if err != nil {
		return err
	}
	for batch := range slices.Chunk(fileIDs, lookupBatchSize) {
		var rowIDs []uuid.UUID
		if err := s.db.WithContext(ctx).Model(&Photo{}).Where("id IN ?", batch).Pluck("id", &rowIDs).Error; err != nil {
			return err
		}
		if err := s.files.deleteFiles(lo.Without(batch, rowIDs...)); err != nil {
			return err
		}
	}
	return nil
}
