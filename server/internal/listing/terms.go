package listing

import (
	"strings"

	"github.com/google/uuid"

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
	// PhotoKeys is in display order, or nil to leave the photos unchanged.
	PhotoKeys *[]uuid.UUID
	// BoostRequested is nil to leave the boost unchanged.
	BoostRequested *bool
}

func (l *Listing) setTerms(terms Terms) {
	l.Mode, l.Quantity = terms.Mode, terms.Quantity
	l.AskPrice, l.Note = money.NewColumns(terms.AskPrice), strings.TrimSpace(terms.Note)
}

// saveProTerms requires Pro only for what terms adds, so that a lapsed owner can still edit the listing.
func (s *Service) saveProTerms(tx *database.Tx, user *account.User, listing *Listing, terms Terms) error {
	if terms.PhotoKeys != nil {
		if err := s.savePhotos(tx, user, listing.ID, *terms.PhotoKeys); err != nil {
			return err
		}
	}
	if terms.BoostRequested == nil || *terms.BoostRequested == listing.BoostRequested {
		return nil
	}
	return s.saveBoost(tx, user, listing.ID, *terms.BoostRequested)
}
