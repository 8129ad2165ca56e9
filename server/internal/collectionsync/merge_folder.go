package collectionsync

import (
	"strings"
	"time"

	"github.com/google/uuid"

	"trocarta/server/internal/account"
	"trocarta/server/internal/apperror"
	"trocarta/server/internal/collection"
)

// mergeFolder creates, renames or reorders a folder. A deletion is final, so it supersedes every such edit.
func (b *batch) mergeFolder(changes FolderChanges, editedAt time.Time) (Status, error) {
	if changes.Name != nil {
		changes.Name = new(strings.TrimSpace(*changes.Name))
		if *changes.Name == "" {
			return StatusRejected, apperror.Invalid("name", "the folder's name is blank")
		}
	}
	if b.folders[changes.ID] == nil && changes.Name != nil {
		if err := b.addFolder(changes.ID); err != nil {
			return StatusRejected, err
		}
	}
	folder, err := b.getOwnFolder(changes.ID)
	if err != nil {
		return StatusRejected, err
	}
	if folder.IsDeleted {
		return StatusSuperseded, nil
	}
	merge := &fieldMerge{editedAt: editedAt}
	mergeField(merge, &folder.Name, &folder.NameEditedAt, changes.Name)
	mergeField(merge, &folder.SortOrder, &folder.SortOrderEditedAt, changes.SortOrder)
	if merge.writtenCount > 0 {
		b.changes.PutFolder(folder)
	}
	return merge.getStatus(), nil
}

func (b *batch) addFolder(folderID uuid.UUID) error {
	if err := b.user.CheckLimit(account.FolderLimit, b.folderCount, b.now); err != nil {
		return err
	}
	b.folders[folderID] = &collection.Folder{ID: folderID, UserID: b.user.ID, SortOrder: b.folderCount}
	b.folderCount++
	return nil
}

func (b *batch) deleteFolder(folderID uuid.UUID) (Status, error) {
	folder, err := b.getOwnFolder(folderID)
	if err != nil {
		return StatusRejected, err
	}
	if !folder.IsDeleted {
		folder.IsDeleted = true
		b.folderCount--
		b.changes.PutFolder(folder)
	}
	return StatusApplied, nil
}

func (b *batch) getOwnFolder(folderID uuid.UUID) (*collection.Folder, error) {
	folder := b.folders[folderID]
	if folder == nil || folder.UserID != b.user.ID {
		return nil, apperror.NotFound("folder")
	}
	return folder, nil
}
