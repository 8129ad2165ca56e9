package resilience

import (
	"context"
	"net/http"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"trocarta/server/internal/api"
	"trocarta/server/internal/apitest"
)

// Few printings and few copies make trades compete for cards, and received copies join existing rows.
var catalogCardIDs = []string{apitest.CharizardID, apitest.PikachuID}

const maxCopyCount = 3

func (a *actor) getCollection(ctx context.Context) (collection api.CollectionDelta, err error) {
	err = a.sendRequest(ctx, http.MethodGet, "/collection", nil, &collection)
	return collection, err
}

// pickCard also returns the collection version at which the card was read.
func (a *actor) pickCard(ctx context.Context, isEligible func(api.OwnedCard) bool) (api.OwnedCard, *api.CollectionVersion, error) {
	collection, err := a.getCollection(ctx)
	if err != nil {
		return api.OwnedCard{}, nil, err
	}
	card, err := pickItem(a, collection.Cards, isEligible)
	return card, &collection.Version, err
}

func hasAvailableCopies(card api.OwnedCard) bool { return card.Quantity > card.ReservedQty }

func (a *actor) applyEdit(ctx context.Context, edit api.CollectionEdit, baseVersion *api.CollectionVersion) error {
	edit.BaseVersion = baseVersion
	var response api.CollectionEditResults
	if err := a.sendRequest(ctx, http.MethodPost, "/collection/edits", api.CollectionEditBatch{Edits: []api.CollectionEdit{edit}}, &response); err != nil {
		return err
	}
	if response.Results[0].Status != api.CollectionEditResultStatusApplied {
		return errRejected
	}
	return nil
}

func (a *actor) addCard(ctx context.Context) error {
	card := apitest.NewCard(lo.SampleBy(catalogCardIDs, a.random.IntN), 1+a.random.IntN(maxCopyCount))
	if err := a.applyEdit(ctx, a.user.NewSaveCardEdit(card), nil); err != nil {
		return err
	}
	a.workload.ledger.addCopies(holding{a.user.ID, *card.CatalogCardID}, *card.Quantity)
	return nil
}

// changeQuantity keeps the reserved copies. Only those can leave before the edit arrives, because a
// trade needs this actor's check-in. The merge is then never clamped at 0, and its effect is exact.
func (a *actor) changeQuantity(ctx context.Context) error {
	card, version, err := a.pickCard(ctx, isAny)
	if err != nil {
		return err
	}
	quantity := card.ReservedQty + 1 + a.random.IntN(maxCopyCount)
	if err := a.applyEdit(ctx, a.user.NewSaveCardEdit(api.OwnedCardChanges{ID: card.ID, Quantity: &quantity}), version); err != nil {
		return err
	}
	a.workload.ledger.addCopies(holding{a.user.ID, card.CatalogCardID}, quantity-card.Quantity)
	return nil
}

// deleteCard picks an unreserved card, for the same reason as changeQuantity.
func (a *actor) deleteCard(ctx context.Context) error {
	card, version, err := a.pickCard(ctx, func(card api.OwnedCard) bool { return card.ReservedQty == 0 })
	if err != nil {
		return err
	}
	if err := a.applyEdit(ctx, a.user.NewDeleteCardEdit(card.ID), version); err != nil {
		return err
	}
	a.workload.ledger.addCopies(holding{a.user.ID, card.CatalogCardID}, -card.Quantity)
	return nil
}

func (a *actor) regradeCard(ctx context.Context) error {
	card, version, err := a.pickCard(ctx, isAny)
	if err != nil {
		return err
	}
	condition := lo.Ternary(card.Condition == api.ConditionNM, api.ConditionLP, api.ConditionNM)
	return a.applyEdit(ctx, a.user.NewSaveCardEdit(api.OwnedCardChanges{ID: card.ID, Condition: &condition}), version)
}

// fileCard moves a card to a new folder.
func (a *actor) fileCard(ctx context.Context) error {
	card, version, err := a.pickCard(ctx, isAny)
	if err != nil {
		return err
	}
	folderID := uuid.New()
	if err := a.applyEdit(ctx, a.user.NewSaveFolderEdit(folderID, "Carpeta"), nil); err != nil {
		return err
	}
	a.expectRecord("folder", folderID, true)
	changes := api.OwnedCardChanges{ID: card.ID}
	changes.FolderID.Set(folderID)
	return a.applyEdit(ctx, a.user.NewSaveCardEdit(changes), version)
}

func (a *actor) deleteFolder(ctx context.Context) error {
	collection, err := a.getCollection(ctx)
	if err != nil {
		return err
	}
	folder, err := pickItem(a, collection.Folders, isAny)
	if err != nil {
		return err
	}
	if err := a.applyEdit(ctx, a.user.NewDeleteFolderEdit(folder.ID), nil); err != nil {
		return err
	}
	a.expectRecord("folder", folder.ID, false)
	return nil
}

func (a *actor) expectRecord(kind string, subjectID uuid.UUID, isStored bool) {
	a.workload.ledger.expectRecord(record{a.user.ID, kind, subjectID}, isStored)
}
