package collectionsync

import (
	"time"

	"github.com/google/uuid"

	"trocarta/server/internal/apperror"
	"trocarta/server/internal/collection"
)

// movementSummary covers the movements of one card that a device had not seen when it made an edit.
type movementSummary struct {
	quantityDelta     int
	hasReceivedCopies bool
}

// mergeCard creates or edits a card. A Quantity of 0 deletes it.
func (b *batch) mergeCard(changes CardChanges, baseVersion string, editedAt time.Time) (Status, error) {
	base, err := parsePosition("baseVersion", baseVersion)
	if err != nil {
		return StatusRejected, err
	}
	stored, err := b.getOrBuildCard(changes, editedAt)
	if err != nil {
		return StatusRejected, err
	}
	isDeletion := changes.Quantity != nil && *changes.Quantity == 0
	unseenMovements := summarizeMovements(b.movements[changes.ID], base.version)
	if changes.Quantity != nil {
		changes.Quantity = new(max(0, *changes.Quantity+unseenMovements.quantityDelta))
	}

	edited := *stored
	merge := b.mergeCardFields(&edited, changes, editedAt)
	if merge.writtenCount == 0 {
		return merge.getStatus(), nil
	}
	if isDeletion && stored.ReservedQty > 0 {
		return StatusRejected, apperror.Conflict("card_reserved", "a card with reserved copies cannot be deleted")
	}
	if err := b.validateCard(stored, &edited, unseenMovements); err != nil {
		return StatusRejected, err
	}
	b.putCard(stored, &edited)
	return StatusApplied, nil
}

// getOrBuildCard returns the stored row, or an empty one when changes describes a whole new card.
// An unknown id and another user's id get the same error.
func (b *batch) getOrBuildCard(changes CardChanges, editedAt time.Time) (*collection.OwnedCard, error) {
	if changes.CatalogCardID != nil && b.catalogCards[*changes.CatalogCardID] == nil {
		return nil, apperror.NotFound("catalog card")
	}
	isComplete := changes.CatalogCardID != nil && changes.Condition != nil && changes.Finish != nil &&
		changes.Language != nil && changes.Quantity != nil
	switch card := b.cards[changes.ID]; {
	case card != nil && card.UserID == b.user.ID:
		return card, nil
	case card == nil && isComplete:
		return &collection.OwnedCard{ID: changes.ID, UserID: b.user.ID, CreatedAt: editedAt}, nil
	default:
		return nil, apperror.NotFound("owned card")
	}
}

func (b *batch) mergeCardFields(card *collection.OwnedCard, changes CardChanges, editedAt time.Time) *fieldMerge {
	merge := &fieldMerge{editedAt: editedAt}
	mergeField(merge, &card.CatalogCardID, &card.CatalogCardIDEditedAt, changes.CatalogCardID)
	mergeField(merge, &card.Condition, &card.ConditionEditedAt, changes.Condition)
	mergeField(merge, &card.Finish, &card.FinishEditedAt, changes.Finish)
	mergeField(merge, &card.Language, &card.LanguageEditedAt, changes.Language)
	mergeField(merge, &card.Quantity, &card.QuantityEditedAt, changes.Quantity)
	mergeField(merge, &card.EstPrice, &card.EstPriceEditedAt, changes.EstPrice)
	if changes.FolderID != nil {
		mergeField(merge, &card.FolderID, &card.FolderIDEditedAt, new(b.resolveFolderID(*changes.FolderID)))
	}
	return merge
}

// resolveFolderID returns nil, for Unfiled, unless folderID names a folder that the user still has.
func (b *batch) resolveFolderID(folderID uuid.NullUUID) *uuid.UUID {
	folder := b.folders[folderID.UUID]
	if !folderID.Valid || folder == nil || folder.UserID != b.user.ID || folder.IsDeleted {
		return nil
	}
	return &folder.ID
}

func (b *batch) validateCard(stored, edited *collection.OwnedCard, unseenMovements movementSummary) error {
	isRegrade := edited.Variant != stored.Variant
	switch {
	case edited.Quantity < stored.ReservedQty:
		return apperror.Conflict("card_reserved", "quantity %d is below the %d reserved copies", edited.Quantity, stored.ReservedQty)
	case isRegrade && stored.ReservedQty > 0:
		return apperror.Conflict("card_reserved", "a card with reserved copies cannot be regraded")
	case isRegrade && unseenMovements.hasReceivedCopies:
		return apperror.Conflict("card_changed", "the card received copies after baseVersion")
	case edited.Quantity > collection.MaxQuantity:
		return apperror.Conflict("card_changed", "quantity exceeds %d with the copies received after baseVersion", collection.MaxQuantity)
	case stored.IsTombstone() && !edited.IsTombstone() && b.cardCount >= collection.MaxRowCount:
		return apperror.Conflict("collection_full", "the collection has %d rows", b.cardCount)
	default:
		return nil
	}
}

func (b *batch) putCard(stored, edited *collection.OwnedCard) {
	if !stored.IsTombstone() {
		b.cardCount--
		b.hasReduction = b.hasReduction || edited.Quantity < stored.Quantity || edited.Variant != stored.Variant
	}
	if !edited.IsTombstone() {
		b.cardCount++
	}
	b.cards[edited.ID] = edited
	b.changes.PutCard(edited)
}

func summarizeMovements(movements []collection.CardMovement, baseVersion int64) movementSummary {
	var summary movementSummary
	for _, movement := range movements {
		if movement.Version > baseVersion {
			summary.quantityDelta += movement.QuantityDelta
			summary.hasReceivedCopies = summary.hasReceivedCopies || movement.QuantityDelta > 0
		}
	}
	return summary
}
