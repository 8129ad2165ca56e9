package listing

import (
	"strings"

	"trocarta/server/internal/account"
	"trocarta/server/internal/database"
	"trocarta/server/internal/money"
)

// Terms is what the owner sets on a listing.
type Terms struct {
	Mode Mode
	// Quantity includes the reserved copies.
	Quantity int
	AskPrice *money.Money
	Note     string
	// BoostRequested is nil to leave the boost unchanged.
	BoostRequested *bool
}

func (l *Listing) setTerms(terms Terms) {
	l.Mode, l.Quantity = terms.Mode, terms.Quantity
	l.AskPrice, l.Note = money.NewColumns(terms.AskPrice), strings.TrimSpace(terms.Note)
}

// saveProTerms requires Pro only for what terms adds, so that a lapsed owner can still edit the listing.
func (s *Service) saveProTerms(tx *database.Tx, user *account.User, listing *Listing, terms Terms) error {
	if terms.BoostRequested == nil || *terms.BoostRequested == listing.BoostRequested {
		return nil
	}
	return s.saveBoost(tx, user, listing.ID, *terms.BoostRequested)
}
