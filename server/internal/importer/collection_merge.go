package importer

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"

	"trocarta/server/internal/apperror"
	"trocarta/server/internal/collection"
)

// collectionMerge adds import rows to a locked user's collection in memory.
type collectionMerge struct {
	userID  uuid.UUID
	now     time.Time
	changes *collection.Changeset
	// folderIDs is keyed by the folder key of the source name. An absent key means Unfiled.
	folderIDs        map[string]*uuid.UUID
	createdFolderIDs []uuid.UUID
	// openCards holds the rows below MaxQuantity by merge key, oldest first.
	openCards map[string][]*collection.OwnedCard
	cardCount int
	additions map[uuid.UUID][]rowAddition
}

// loadCollectionMerge reads the collection and creates the folders that plans ask for.
func loadCollectionMerge(db *gorm.DB, userID uuid.UUID, plans []FolderPlan, now time.Time) (*collectionMerge, error) {
	folders, err := collection.ListFolders(db, userID)
	if err != nil {
		return nil, err
	}
	cards, err := collection.ListCards(db, userID)
	if err != nil {
		return nil, err
	}
	openCards := lo.Filter(cards, func(card *collection.OwnedCard, _ int) bool { return card.Quantity < collection.MaxQuantity })
	merge := &collectionMerge{
		userID: userID, now: now, changes: collection.NewChangeset(), folderIDs: map[string]*uuid.UUID{},
		openCards: lo.GroupBy(openCards, buildMergeKey), cardCount: len(cards), additions: map[uuid.UUID][]rowAddition{},
	}
	merge.addFolders(plans, folders)
	return merge, nil
}

// buildMergeKey is equal for cards of the same variant, folder and own price.
func buildMergeKey(card *collection.OwnedCard) string {
	return fmt.Sprintf("%s|%s|%s|%s|%s|%s|%s", card.CatalogCardID, card.Condition, card.Finish, card.Language,
		lo.FromPtr(card.FolderID), card.EstPrice.Amount.Decimal, lo.FromPtr(card.EstPrice.Currency))
}

func (m *collectionMerge) addFolders(plans []FolderPlan, existingFolders []*collection.Folder) {
	existingByKey := indexFoldersByKey(existingFolders)
	sortOrder := 0
	if lastFolder, hasFolders := lo.Last(existingFolders); hasFolders {
		sortOrder = max(len(existingFolders), lastFolder.SortOrder)
	}
	for _, plan := range plans {
		switch plan.Destination {
		case DestinationExisting:
			m.folderIDs[buildFolderKey(plan.SourceName)] = &existingByKey[buildFolderKey(plan.Name)].ID
		case DestinationCreated:
			folder := &collection.Folder{ID: uuid.New(), UserID: m.userID, Name: plan.Name, SortOrder: sortOrder}
			m.changes.PutFolder(folder)
			m.folderIDs[buildFolderKey(plan.SourceName)] = &folder.ID
			m.createdFolderIDs = append(m.createdFolderIDs, folder.ID)
			sortOrder++
		case DestinationUnfiled:
		}
	}
}

// addRow fills the identical cards up to MaxQuantity, and creates cards for the remaining copies.
func (m *collectionMerge) addRow(row *Row, variant collection.Variant) error {
	folderID := m.folderIDs[buildFolderKey(row.FolderName)]
	template := collection.OwnedCard{UserID: m.userID, FolderID: folderID, Variant: variant, EstPrice: row.Price, CreatedAt: m.now}
	key := buildMergeKey(&template)
	for remainingQuantity := row.Quantity; remainingQuantity > 0; {
		card, err := m.getOrCreateOpenCard(key, template)
		if err != nil {
			return err
		}
		quantity := min(remainingQuantity, collection.MaxQuantity-card.Quantity)
		m.addCopies(card, rowAddition{RowIndex: row.RowIndex, Quantity: quantity})
		if card.Quantity == collection.MaxQuantity {
			m.openCards[key] = m.openCards[key][1:]
		}
		remainingQuantity -= quantity
	}
	return nil
}

func (m *collectionMerge) getOrCreateOpenCard(key string, template collection.OwnedCard) (*collection.OwnedCard, error) {
	if card, isFound := lo.First(m.openCards[key]); isFound {
		return card, nil
	}
	if m.cardCount >= collection.MaxRowCount {
		return nil, apperror.Conflict("collection_full", "the import would take the collection over %d rows", collection.MaxRowCount)
	}
	template.ID = uuid.New()
	m.openCards[key] = []*collection.OwnedCard{&template}
	m.cardCount++
	return &template, nil
}

// addCopies logs a movement only for a stored card, since no edit can be older than a new one.
func (m *collectionMerge) addCopies(card *collection.OwnedCard, addition rowAddition) {
	if isStored := card.Version > 0; isStored {
		m.changes.MoveCopies(card, addition.Quantity)
	} else {
		card.Quantity += addition.Quantity
		m.changes.PutCard(card)
	}
	m.additions[card.ID] = append(m.additions[card.ID], addition)
}

func (m *collectionMerge) buildUndoLog(importID uuid.UUID) *undoLog {
	cards := lo.MapToSlice(m.changes.GetCards(), func(cardID uuid.UUID, card *collection.OwnedCard) committedCard {
		return committedCard{ID: cardID, MergeKey: buildMergeKey(card), Quantity: card.Quantity, Additions: m.additions[cardID]}
	})
	return &undoLog{ImportID: importID, CreatedFolderIDs: m.createdFolderIDs, Cards: cards}
}
