package importer

import (
	"context"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"trocarta/server/internal/catalog"
	"trocarta/server/internal/database"
	"trocarta/server/internal/money"
)

const rowPageSize = 50

type RowStatus string

const (
	StatusMatched     RowStatus = "matched"
	StatusUnconfirmed RowStatus = "unconfirmed"
	StatusUnresolved  RowStatus = "unresolved"
	StatusSkipped     RowStatus = "skipped"
	// StatusKept is never stored. ListRows derives it from KeptQuantity.
	StatusKept RowStatus = "kept"
)

// matchedStatuses are those of the rows that a commit adds.
var matchedStatuses = []RowStatus{StatusMatched, StatusUnconfirmed}

// Row is a parsed and resolved row. A text field is "" where the file has no value or an invalid one.
type Row struct {
	ImportID uuid.UUID `gorm:"primaryKey"`
	RowIndex int       `gorm:"primaryKey;autoIncrement:false"`
	Line     int
	Name     string
	Printing string
	GameID   string
	Quantity int
	Status   RowStatus
	// Cause is a value of ImportRowCause in openapi.yaml, or "" for a matched row.
	Cause        string
	InvalidValue string
	// CatalogCardID is also set on an unresolved row whose only error is an invalid cell.
	CatalogCardID string
	Condition     string
	Finish        string
	Language      string
	FolderName    string
	Price         money.Columns `gorm:"embedded;embeddedPrefix:price_"`
	KeptQuantity  int
	// Card is set by ListRows.
	Card *catalog.Card `gorm:"-"`
}

func (Row) TableName() string { return "import_rows" }

// ListRows returns the rows with status in the file's order. A kept row's Quantity is the kept part.
func (s *Service) ListRows(ctx context.Context, userID, importID uuid.UUID, status RowStatus, cursor *string) (database.Page[*Row], error) {
	lastIndex, err := database.DecodeCursor[int32](cursor)
	if err != nil {
		return database.Page[*Row]{}, err
	}
	db := s.db.WithContext(ctx)
	if _, err := getOwnImport(db, userID, importID); err != nil {
		return database.Page[*Row]{}, err
	}
	query := db.Where("import_id = ? AND row_index > ?", importID, lo.FromPtrOr(lastIndex, -1))
	if status == StatusKept {
		query = query.Where("kept_quantity > 0")
	} else {
		query = query.Where("status = ?", status)
	}
	var rows []*Row
	if err := query.Order("row_index").Limit(rowPageSize + 1).Find(&rows).Error; err != nil {
		return database.Page[*Row]{}, err
	}
	cards, err := s.catalog.GetCards(ctx, collectCatalogCardIDs(rows))
	if err != nil {
		return database.Page[*Row]{}, err
	}
	for _, row := range rows {
		row.Card = cards[row.CatalogCardID]
		if status == StatusKept {
			row.Status, row.Quantity = StatusKept, row.KeptQuantity
		}
	}
	return database.NewPage(rows, rowPageSize, func(row *Row) int { return row.RowIndex })
}

func collectCatalogCardIDs(rows []*Row) []string {
	return lo.Compact(lo.UniqMap(rows, func(row *Row, _ int) string { return row.CatalogCardID }))
}
