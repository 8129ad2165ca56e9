package collectionsync

import (
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"

	"trocarta/server/internal/account"
	"trocarta/server/internal/apperror"
	"trocarta/server/internal/catalog"
	"trocarta/server/internal/collection"
)

// batch applies one request's edits to rows held in memory. Its merge methods make no query: they
// return an *apperror.Error to reject an edit, and then leave every row as it was.
type batch struct {
	user         *account.User
	now          time.Time
	catalogCards map[string]*catalog.Card

	// cards and folders can hold another user's rows, when an edit names their ids.
	cards       map[uuid.UUID]*collection.OwnedCard
	folders     map[uuid.UUID]*collection.Folder
	movements   map[uuid.UUID][]collection.CardMovement
	results     map[uuid.UUID]EditResult
	cardCount   int
	folderCount int

	changes    *collection.Changeset
	newResults []EditResult
	// hasReduction is true once an edit has lowered or regraded a card.
	hasReduction bool
}

// references holds the ids that a batch of edits names.
type references struct {
	editIDs, cardIDs, folderIDs []uuid.UUID
	catalogCardIDs              []string
}

func collectReferences(edits []Edit) references {
	var ids references
	for _, edit := range edits {
		ids.editIDs = append(ids.editIDs, edit.ID)
		if edit.Folder != nil {
			ids.folderIDs = append(ids.folderIDs, edit.Folder.ID)
		}
		if edit.Card == nil {
			continue
		}
		ids.cardIDs = append(ids.cardIDs, edit.Card.ID)
		if edit.Card.FolderID != nil {
			ids.folderIDs = append(ids.folderIDs, edit.Card.FolderID.UUID)
		}
		if edit.Card.CatalogCardID != nil {
			ids.catalogCardIDs = append(ids.catalogCardIDs, *edit.Card.CatalogCardID)
		}
	}
	return ids
}

func newBatch(user *account.User, catalogCards map[string]*catalog.Card, now time.Time) *batch {
	return &batch{user: user, now: now, catalogCards: catalogCards, changes: collection.NewChangeset()}
}

func (b *batch) loadRows(db *gorm.DB, ids references) (err error) {
	var storedResults []EditResult
	if err = db.Where("user_id = ? AND edit_id IN ?", b.user.ID, ids.editIDs).Find(&storedResults).Error; err != nil {
		return err
	}
	b.results = lo.KeyBy(storedResults, func(result EditResult) uuid.UUID { return result.EditID })
	if b.cards, err = collection.GetCards(db, ids.cardIDs); err != nil {
		return err
	}
	if b.folders, err = collection.GetFolders(db, lo.Uniq(ids.folderIDs)); err != nil {
		return err
	}
	if b.movements, err = collection.ListMovements(db, lo.Keys(b.cards)); err != nil {
		return err
	}
	if b.cardCount, err = collection.CountCards(db, b.user.ID); err != nil {
		return err
	}
	b.folderCount, err = collection.CountFolders(db, b.user.ID)
	return err
}

// resolveEdit applies edit, unless its id already has a result.
func (b *batch) resolveEdit(edit Edit) EditResult {
	if result, isReplay := b.results[edit.ID]; isReplay {
		return result
	}
	status, rejection := b.mergeEdit(edit)
	result := EditResult{UserID: b.user.ID, EditID: edit.ID, Status: status, ErrorCode: apperror.GetCode(rejection)}
	b.results[edit.ID] = result
	b.newResults = append(b.newResults, result)
	return result
}

func (b *batch) mergeEdit(edit Edit) (Status, error) {
	editedAt := b.clampEditTime(edit.EditedAt)
	switch {
	case edit.Type == EditSaveCard && edit.Card != nil:
		return b.mergeCard(*edit.Card, edit.BaseVersion, editedAt)
	case edit.Type == EditDeleteCard && edit.Card != nil:
		return b.mergeCard(CardChanges{ID: edit.Card.ID, Quantity: new(0)}, edit.BaseVersion, editedAt)
	case edit.Type == EditSaveFolder && edit.Folder != nil:
		return b.mergeFolder(*edit.Folder, editedAt)
	case edit.Type == EditDeleteFolder && edit.Folder != nil:
		return b.deleteFolder(edit.Folder.ID)
	default:
		return StatusRejected, apperror.Invalid("type", "an edit of type %s lacks its card or folder", edit.Type)
	}
}

// clampEditTime keeps a time in the future from locking a field against later edits, and a time
// before the year 1 from losing to a field that was never edited. The result has PostgreSQL's precision.
func (b *batch) clampEditTime(editedAt time.Time) time.Time {
	return lo.Latest(time.Time{}, lo.Earliest(editedAt, b.now)).Truncate(time.Microsecond)
}
