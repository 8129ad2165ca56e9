package database

import "github.com/jackc/pgx/v5/pgtype"

// NewArray binds elements as one array parameter. GORM would bind each element of a slice, so that
// the statement's text, and with it the cached plan, would vary with their number.
func NewArray[Element any](elements []Element) pgtype.Array[Element] {
	dimensions := []pgtype.ArrayDimension{{Length: int32(len(elements)), LowerBound: 1}}
	return pgtype.Array[Element]{Elements: elements, Dims: dimensions, Valid: true}
}
