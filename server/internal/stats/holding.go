package stats

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"trocarta/server/internal/catalog"
	"trocarta/server/internal/money"
)

// Holding is the part of an owned card that the statistics depend on.
type Holding struct {
	OwnedCardID uuid.UUID
	Card        *catalog.Card
	Finish      string
	Quantity    int
	EstPrice    *money.Money
}

// listHoldings scans rows without GORM's reflection, which would dominate at 50,000 rows.
func (s *Service) listHoldings(ctx context.Context, userID uuid.UUID) ([]*Holding, error) {
	rows, err := s.db.WithContext(ctx).Raw(`SELECT id, catalog_card_id, finish, quantity, est_price_amount, est_price_currency
		FROM owned_cards WHERE user_id = ? AND quantity > 0`, userID).Rows()
	if err != nil {
		return nil, fmt.Errorf("query owned cards: %w", err)
	}
	defer func() { _ = rows.Close() }()

	var holdings []*Holding
	var catalogCardIDs []string
	for rows.Next() {
		var holding Holding
		var catalogCardID string
		var estPrice money.Columns
		if err := rows.Scan(&holding.OwnedCardID, &catalogCardID, &holding.Finish, &holding.Quantity, &estPrice.Amount, &estPrice.Currency); err != nil {
			return nil, fmt.Errorf("scan owned card: %w", err)
		}
		holding.EstPrice = estPrice.GetMoney()
		holdings, catalogCardIDs = append(holdings, &holding), append(catalogCardIDs, catalogCardID)
	}
	if err := rows.Err(); err != nil {
		return nil, fmt.Errorf("read owned cards: %w", err)
	}

	cardsByID, err := s.catalog.GetCards(ctx, lo.Uniq(catalogCardIDs))
	if err != nil {
		return nil, err
	}
	for index, holding := range holdings {
		holding.Card = cardsByID[catalogCardIDs[index]]
	}
	return holdings, nil
}
