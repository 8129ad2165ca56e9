package httpapi

import (
	"github.com/google/uuid"
	"github.com/samber/lo"

	"trocarta/server/internal/api"
	"trocarta/server/internal/collection"
	"trocarta/server/internal/collectionsync"
	"trocarta/server/internal/money"
)

func encodeDelta(delta *collectionsync.Delta) api.CollectionDelta {
	return api.CollectionDelta{
		Folders:      encodeList(delta.Folders, encodeFolder),
		Cards:        encodeList(delta.Cards, encodeOwnedCard),
		CatalogCards: encodeList(delta.CatalogCards, encodeCatalogCard),
		DeletedIds:   lo.CoalesceSliceOrEmpty(delta.DeletedIDs),
		Version:      delta.Version,
		HasMore:      delta.HasMore,
	}
}

func encodeFolder(folder *collection.Folder) api.Folder {
	return api.Folder{ID: folder.ID, Name: folder.Name, SortOrder: folder.SortOrder}
}

func encodeOwnedCard(card *collection.OwnedCard) api.OwnedCard {
	return api.OwnedCard{
		ID:            card.ID,
		CatalogCardID: card.CatalogCardID,
		FolderID:      card.FolderID,
		Condition:     api.Condition(card.Condition),
		Finish:        api.Finish(card.Finish),
		Language:      api.CardLanguage(card.Language),
		Quantity:      card.Quantity,
		EstPrice:      encodeMoney(card.EstPrice.GetMoney()),
		ReservedQty:   card.ReservedQty,
		CreatedAt:     card.CreatedAt,
	}
}

func encodeEditResult(result collectionsync.EditResult) api.CollectionEditResult {
	return api.CollectionEditResult{
		ID:     result.EditID,
		Status: api.CollectionEditResultStatus(result.Status),
		Code:   lo.EmptyableToPtr(api.ErrorCode(result.ErrorCode)),
	}
}

func decodeEdit(edit api.CollectionEdit) collectionsync.Edit {
	decoded := collectionsync.Edit{
		ID:          edit.ID,
		EditedAt:    edit.EditedAt,
		BaseVersion: lo.FromPtr(edit.BaseVersion),
		Type:        collectionsync.EditType(edit.Type),
	}
	if edit.Card != nil {
		decoded.Card = decodeCardChanges(edit.Card)
	}
	if edit.Folder != nil {
		decoded.Folder = &collectionsync.FolderChanges{ID: edit.Folder.ID, Name: edit.Folder.Name, SortOrder: edit.Folder.SortOrder}
	}
	return decoded
}

func decodeCardChanges(card *api.OwnedCardChanges) *collectionsync.CardChanges {
	changes := &collectionsync.CardChanges{
		ID:            card.ID,
		CatalogCardID: card.CatalogCardID,
		Condition:     (*string)(card.Condition),
		Finish:        (*string)(card.Finish),
		Language:      (*string)(card.Language),
		Quantity:      card.Quantity,
	}
	if card.FolderID.IsNull() {
		changes.FolderID = &uuid.NullUUID{}
	} else if card.FolderID.IsSpecified() {
		changes.FolderID = &uuid.NullUUID{UUID: card.FolderID.MustGet(), Valid: true}
	}
	if card.EstPrice.IsNull() {
		changes.EstPrice = &money.Columns{}
	} else if card.EstPrice.IsSpecified() {
		changes.EstPrice = new(money.NewColumns(decodeMoney(new(card.EstPrice.MustGet()))))
	}
	return changes
}
