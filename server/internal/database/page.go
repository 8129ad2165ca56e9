package database

import (
	"encoding/base64"
	"encoding/json"

	"trocarta/server/internal/apperror"
)

// Page is one page of a list. NextCursor is nil on the last page.
type Page[Item any] struct {
	Items      []Item
	NextCursor *string
}

// NewPage builds a page from rows fetched with a limit of pageSize+1. getKey returns a row's sort key.
func NewPage[Item, Key any](rows []Item, pageSize int, getKey func(Item) Key) (Page[Item], error) {
	if len(rows) <= pageSize {
		return Page[Item]{Items: rows}, nil
	}
	encodedKey, err := json.Marshal(getKey(rows[pageSize-1]))
	if err != nil {
		return Page[Item]{}, err
	}
	return Page[Item]{Items: rows[:pageSize], NextCursor: new(base64.RawURLEncoding.EncodeToString(encodedKey))}, nil
}

// DecodeCursor returns the sort key that NewPage encoded, or nil for the first page.
func DecodeCursor[Key any](cursor *string) (*Key, error) {
	if cursor == nil || *cursor == "" {
		return nil, nil
	}
	var key Key
	encodedKey, err := base64.RawURLEncoding.DecodeString(*cursor)
	if err != nil || json.Unmarshal(encodedKey, &key) != nil {
		return nil, apperror.Invalid("cursor", "cursor is not a nextCursor of this route")
	}
	return &key, nil
}
