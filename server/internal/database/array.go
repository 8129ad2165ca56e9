package database

import (
	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgtype"
	"github.com/samber/lo"
)

// NewArray binds elements as one array parameter. GORM would bind each element of a slice, so that
// the statement's text, and with it the cached plan, would vary with their number.
func NewArray[Element any](elements []Element) pgtype.Array[Element] {
	dimensions := []pgtype.ArrayDimension{{Length: int32(len(elements)), LowerBound: 1}}
	return pgtype.Array[Element]{Elements: elements, Dims: dimensions, Valid: true}
}

// NewUUIDArray is NewArray in binary form. pgx would format each uuid.UUID as text and parse it again.
func NewUUIDArray(ids []uuid.UUID) pgtype.Array[pgtype.UUID] {
	return NewArray(lo.Map(ids, func(id uuid.UUID, _ int) pgtype.UUID { return pgtype.UUID{Bytes: id, Valid: true} }))
}
