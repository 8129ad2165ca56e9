// Package collectionsync merges the edits that devices queue offline, and serves the rows that
// changed since a device's last download. docs/collection-merge.md describes the protocol.
package collectionsync

import (
	"time"

	"github.com/google/uuid"

	"trocarta/server/internal/money"
)

type EditType string

const (
	EditSaveCard     EditType = "saveCard"
	EditDeleteCard   EditType = "deleteCard"
	EditSaveFolder   EditType = "saveFolder"
	EditDeleteFolder EditType = "deleteFolder"
)

// Edit is one change that a user made on a device.
type Edit struct {
	ID       uuid.UUID
	EditedAt time.Time
	// BaseVersion is the collection version that the device had. It is empty for a row that the
	// device created and has not downloaded yet.
	BaseVersion string
	Type        EditType
	Card        *CardChanges
	Folder      *FolderChanges
}

// CardChanges leaves a field unchanged when it is nil. FolderID and EstPrice point to an empty value to clear it.
type CardChanges struct {
	ID            uuid.UUID
	FolderID      *uuid.NullUUID
	CatalogCardID *string
	Condition     *string
	Finish        *string
	Language      *string
	Quantity      *int
	EstPrice      *money.Columns
}

// FolderChanges leaves a field unchanged when it is nil.
type FolderChanges struct {
	ID        uuid.UUID
	Name      *string
	SortOrder *int
}

type Status string

const (
	StatusApplied Status = "applied"
	// StatusSuperseded means that a later edit had already written every field of this one.
	StatusSuperseded Status = "superseded"
	StatusRejected   Status = "rejected"
)

// EditResult is the outcome of an edit. It is stored, so that a replay returns it and changes nothing.
type EditResult struct {
	UserID uuid.UUID
	EditID uuid.UUID
	Status Status
	// ErrorCode is empty unless Status is StatusRejected.
	ErrorCode string
	CreatedAt time.Time
}

func (EditResult) TableName() string { return "collection_edit_results" }

// fieldMerge applies last-write-wins to the fields of one edit.
type fieldMerge struct {
	editedAt     time.Time
	writtenCount int
	skippedCount int
}

// mergeField writes value to field unless value is nil or a later edit wrote the field. A tie goes to
// this edit, which arrived later.
func mergeField[Value any](merge *fieldMerge, field *Value, fieldEditedAt *time.Time, value *Value) {
	switch {
	case value == nil:
	case merge.editedAt.Before(*fieldEditedAt):
		merge.skippedCount++
	default:
		*field, *fieldEditedAt = *value, merge.editedAt
		merge.writtenCount++
	}
}

func (m *fieldMerge) getStatus() Status {
	if m.writtenCount == 0 && m.skippedCount > 0 {
		return StatusSuperseded
	}
	return StatusApplied
}
