package apitest

import (
	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/require"

	"trocarta/server/internal/api"
)

// Ids of cards in the starter catalog.
const (
	CharizardID     = "pokemon-bs-4"
	PikachuID       = "pokemon-bs-58"
	LightningBoltID = "magic-m10-146"
)

// NewCard describes a new Unfiled row of near mint, normal, Spanish copies.
func NewCard(catalogCardID string, quantity int) api.OwnedCardChanges {
	return api.OwnedCardChanges{
		ID: uuid.New(), CatalogCardID: &catalogCardID, Quantity: &quantity,
		Condition: new(api.ConditionNM), Finish: new(api.FinishNormal), Language: new(api.CardLanguageEs),
	}
}

// NewSaveCardEdit returns an edit made now, with no baseVersion. So do the other edit constructors.
func (u *User) NewSaveCardEdit(card api.OwnedCardChanges) api.CollectionEdit {
	return api.CollectionEdit{ID: uuid.New(), EditedAt: u.Server.Clock.Now(), Type: api.CollectionEditTypeSaveCard, Card: &card}
}

func (u *User) NewDeleteCardEdit(cardID uuid.UUID) api.CollectionEdit {
	edit := u.NewSaveCardEdit(api.OwnedCardChanges{ID: cardID})
	edit.Type = api.CollectionEditTypeDeleteCard
	return edit
}

func (u *User) NewSaveFolderEdit(folderID uuid.UUID, name string) api.CollectionEdit {
	folder := api.FolderChanges{ID: folderID, Name: &name}
	return api.CollectionEdit{ID: uuid.New(), EditedAt: u.Server.Clock.Now(), Type: api.CollectionEditTypeSaveFolder, Folder: &folder}
}

func (u *User) NewDeleteFolderEdit(folderID uuid.UUID) api.CollectionEdit {
	folder := api.FolderChanges{ID: folderID}
	return api.CollectionEdit{ID: uuid.New(), EditedAt: u.Server.Clock.Now(), Type: api.CollectionEditTypeDeleteFolder, Folder: &folder}
}

func (u *User) SendEdits(edits ...api.CollectionEdit) []api.CollectionEditResult {
	u.T.Helper()
	return DecodeBody[api.CollectionEditResults](u.Post("/collection/edits", api.CollectionEditBatch{Edits: edits})).Results
}

// ApplyEdits requires that every edit is applied.
func (u *User) ApplyEdits(edits ...api.CollectionEdit) {
	u.T.Helper()
	for index, result := range u.SendEdits(edits...) {
		require.Equal(u.T, api.CollectionEditResultStatusApplied, result.Status, "edit %d has code %q", index, lo.FromPtr(result.Code))
	}
}

// SaveCard creates or edits a card and returns its id.
func (u *User) SaveCard(card api.OwnedCardChanges) uuid.UUID {
	u.T.Helper()
	u.ApplyEdits(u.NewSaveCardEdit(card))
	return card.ID
}

// AddCard saves NewCard and returns its id.
func (u *User) AddCard(catalogCardID string, quantity int) uuid.UUID {
	u.T.Helper()
	return u.SaveCard(NewCard(catalogCardID, quantity))
}

func (u *User) AddFolder(name string) uuid.UUID {
	u.T.Helper()
	folderID := uuid.New()
	u.ApplyEdits(u.NewSaveFolderEdit(folderID, name))
	return folderID
}

// GetCollection returns the first page of the whole collection.
func (u *User) GetCollection() api.CollectionDelta {
	u.T.Helper()
	return DecodeBody[api.CollectionDelta](u.Get("/collection"))
}

// GetOwnedCard requires that the card is in GetCollection.
func (u *User) GetOwnedCard(cardID uuid.UUID) api.OwnedCard {
	u.T.Helper()
	card, isFound := lo.Find(u.GetCollection().Cards, func(card api.OwnedCard) bool { return card.ID == cardID })
	require.True(u.T, isFound, "owned card %s is not in the collection", cardID)
	return card
}
