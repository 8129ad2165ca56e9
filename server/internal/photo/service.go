package photo

import (
	"context"
	"errors"
	"log/slog"
	"slices"

	"github.com/google/uuid"
	"golang.org/x/sync/semaphore"
	"gorm.io/gorm"

	"trocarta/server/internal/account"
	"trocarta/server/internal/apperror"
	"trocarta/server/internal/database"
	"trocarta/server/internal/encryption"
)

// maxConcurrentDecodeCount bounds memory: a decoded image of maxPixelCount takes hundreds of megabytes.
const maxConcurrentDecodeCount = 2

type Service struct {
	db              *gorm.DB
	files           *fileStore
	clock           database.Clock
	logger          *slog.Logger
	decodeSemaphore *semaphore.Weighted
}

// NewService creates directory when it is missing. The directory must serve only this database.
func NewService(db *gorm.DB, cipher *encryption.Cipher, directory string, clock database.Clock, logger *slog.Logger) (*Service, error) {
	files, err := newFileStore(directory, cipher)
	if err != nil {
		return nil, err
	}
	return &Service{db: db, files: files, clock: clock, logger: logger, decodeSemaphore: semaphore.NewWeighted(maxConcurrentDecodeCount)}, nil
}

// UploadPhoto stores upload as a JPEG without metadata, and returns its key.
func (s *Service) UploadPhoto(ctx context.Context, userID uuid.UUID, purpose Purpose, upload []byte) (uuid.UUID, error) {
	if err := s.requirePurposeAllowed(ctx, userID, purpose); err != nil {
		return uuid.Nil, err
	}
	jpegData, err := s.convertUpload(ctx, upload, purpose)
	if err != nil {
		return uuid.Nil, err
	}
	// The row is committed before the file is written, so a file without a row is always an orphan.
	photo := &Photo{ID: uuid.New(), UserID: userID, Purpose: purpose, TouchedAt: s.clock()}
	if err := s.insertPhoto(ctx, photo); err != nil {
		return uuid.Nil, err
	}
	if err := s.files.writeFile(photo.ID, jpegData); err != nil {
		return uuid.Nil, errors.Join(err, s.db.WithContext(ctx).Delete(photo).Error)
	}
	return photo.ID, nil
}

func (s *Service) requirePurposeAllowed(ctx context.Context, userID uuid.UUID, purpose Purpose) error {
	if purpose == PurposeAvatar {
		return nil
	}
	user, err := account.GetUser(s.db.WithContext(ctx), userID)
	if err != nil {
		return err
	}
	return user.RequirePro(s.clock(), "a listing photo")
}

func (s *Service) convertUpload(ctx context.Context, upload []byte, purpose Purpose) ([]byte, error) {
	if err := s.decodeSemaphore.Acquire(ctx, 1); err != nil {
		return nil, err
	}
	defer s.decodeSemaphore.Release(1)
	return convertImage(upload, purpose)
}

func (s *Service) insertPhoto(ctx context.Context, photo *Photo) error {
	return database.Transact(ctx, s.db, func(tx *database.Tx) error {
		if _, err := account.LockUser(tx, photo.UserID); err != nil {
			return err
		}
		evictedIDs := selectUnattachedIDs(tx.DB).Where("user_id = ?", photo.UserID).Order("touched_at DESC").Offset(MaxUnattachedCount - 1)
		if err := s.deletePhotos(tx, evictedIDs); err != nil {
			return err
		}
		return tx.Create(photo).Error
	})
}

// ReadPhoto returns the JPEG. To other users, a photo exists only while it is attached and its owner is
// active. A block hides a listing's photos with the listing, and leaves the avatar visible.
func (s *Service) ReadPhoto(ctx context.Context, viewerID, photoID uuid.UUID) ([]byte, error) {
	db := s.db.WithContext(ctx)
	photo, err := database.TakeRow[Photo](db.Where("id = ? AND (user_id = ? OR "+attachedCondition+")", photoID, viewerID), "photo")
	if err != nil {
		return nil, err
	}
	owner, err := account.GetUser(db, photo.UserID)
	if err != nil {
		return nil, err
	}
	separatedUserIDs, err := account.ListSeparatedUserIDs(db, viewerID)
	if err != nil {
		return nil, err
	}
	if !owner.IsActive() || (photo.Purpose == PurposeListing && slices.Contains(separatedUserIDs, owner.ID)) {
		return nil, apperror.NotFound("photo")
	}
	return s.files.readFile(photoID)
}

// SetAvatar makes one of the user's avatar photos their avatar. A nil photoID removes the avatar.
func (s *Service) SetAvatar(ctx context.Context, userID uuid.UUID, photoID *uuid.UUID) error {
	return database.Transact(ctx, s.db, func(tx *database.Tx) error {
		user, err := account.LockUser(tx, userID)
		if err != nil {
			return err
		}
		if photoID == nil {
			return account.SetAvatarKey(tx, user, nil)
		}
		if err := TouchPhotos(tx, userID, PurposeAvatar, []uuid.UUID{*photoID}, "key"); err != nil {
			return err
		}
		return account.SetAvatarKey(tx, user, new(photoID.String()))
	})
}
