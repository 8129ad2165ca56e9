package collection

import (
	"fmt"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"trocarta/server/internal/database"
	"trocarta/server/internal/events"
)

// insertBatchSize is small so that a large insert repeats one prepared statement, whose plan PostgreSQL reuses.
const insertBatchSize = 100

// Changeset gathers the rows that one transaction changes, and writes them with a few statements.
// The owner of every row must be locked before the row is read.
type Changeset struct {
	folders   map[uuid.UUID]*Folder
	cards     map[uuid.UUID]*OwnedCard
	movements []CardMovement
}

func NewChangeset() *Changeset {
	return &Changeset{folders: map[uuid.UUID]*Folder{}, cards: map[uuid.UUID]*OwnedCard{}}
}

// PutFolder marks a new or changed folder for saving.
func (c *Changeset) PutFolder(folder *Folder) { c.folders[folder.ID] = folder }

// PutCard marks a new or changed card for saving.
func (c *Changeset) PutCard(card *OwnedCard) { c.cards[card.ID] = card }

// GetCards returns the new and changed cards by id.
func (c *Changeset) GetCards() map[uuid.UUID]*OwnedCard { return c.cards }

// Save writes the rows under a new version of each owner's collection, and tells the owners' devices
// after the commit. The cards of a deleted folder move to Unfiled.
func (c *Changeset) Save(tx *database.Tx, publisher *events.Publisher) error {
	folders, cards := lo.Values(c.folders), lo.Values(c.cards)
	userIDs := lo.Union(
		lo.Map(folders, func(folder *Folder, _ int) uuid.UUID { return folder.UserID }),
		lo.Map(cards, func(card *OwnedCard, _ int) uuid.UUID { return card.UserID }),
	)
	if len(userIDs) == 0 {
		return nil
	}
	if err := c.assignVersions(tx, userIDs); err != nil {
		return err
	}
	if err := upsertOwnedRows(tx, "folders", folders); err != nil {
		return err
	}
	if err := upsertOwnedRows(tx, "owned_cards", cards); err != nil {
		return err
	}
	if err := unfileCards(tx, folders); err != nil {
		return err
	}
	publisher.PublishAfterCommit(tx, events.Event{Kind: events.KindCollectionChanged, RecipientIDs: userIDs})
	return tx.CreateInBatches(c.movements, insertBatchSize).Error
}

func (c *Changeset) assignVersions(tx *database.Tx, userIDs []uuid.UUID) error {
	versions, err := raiseVersions(tx, userIDs)
	if err != nil {
		return err
	}
	for _, folder := range c.folders {
		folder.Version = versions[folder.UserID]
	}
	for _, card := range c.cards {
		card.Version = versions[card.UserID]
	}
	for index, movement := range c.movements {
		c.movements[index].Version = c.cards[movement.OwnedCardID].Version
	}
	return nil
}

// upsertOwnedRows fails, instead of overwriting, when another user has just created a row with the same id.
func upsertOwnedRows[Row any](tx *database.Tx, table string, rows []*Row) error {
	hasSameOwner := clause.Where{Exprs: []clause.Expression{gorm.Expr(table + ".user_id = excluded.user_id")}}
	result := tx.Clauses(clause.OnConflict{UpdateAll: true, Where: hasSameOwner}).CreateInBatches(rows, insertBatchSize)
	if result.Error == nil && result.RowsAffected != int64(len(rows)) {
		return fmt.Errorf("upsert %s: wrote %d of %d rows, because an id belongs to another user", table, result.RowsAffected, len(rows))
	}
	return result.Error
}

func unfileCards(tx *database.Tx, folders []*Folder) error {
	deletedIDs := lo.FilterMap(folders, func(folder *Folder, _ int) (uuid.UUID, bool) { return folder.ID, folder.IsDeleted })
	if len(deletedIDs) == 0 {
		return nil
	}
	return tx.Exec(`UPDATE owned_cards SET folder_id = NULL, version = folders.version
		FROM folders WHERE folders.id = owned_cards.folder_id AND folders.id IN ?`, deletedIDs).Error
}
