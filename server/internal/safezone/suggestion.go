package safezone

import (
	"context"
	"fmt"
	"strings"
	"time"
	"unicode"
	"unicode/utf8"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"trocarta/server/internal/account"
	"trocarta/server/internal/apperror"
	"trocarta/server/internal/database"
	"trocarta/server/internal/geo"
	"trocarta/server/internal/textfilter"
)

const (
	// MaxPendingSuggestionCount is how many suggestions of one user can await the moderator.
	MaxPendingSuggestionCount = 5
	suggestionRetryDelay      = 24 * time.Hour
	maxNameLength             = 200
	suggestionRefPrefix       = "suggestion:"
)

// Suggestion is a public place that a user proposes. Its position is the place's, so it is not rounded.
type Suggestion struct {
	ID       uuid.UUID
	Name     string
	Position geo.Point
	Category Category
}

// SuggestZone stores a pending zone. Repeating suggestion.ID changes nothing.
func (s *Service) SuggestZone(ctx context.Context, userID uuid.UUID, suggestion Suggestion) error {
	name, err := normalizeName(suggestion.Name)
	if err != nil {
		return apperror.Invalid("name", "%s", err)
	}
	if err := textfilter.ValidateText("name", name); err != nil {
		return err
	}
	return database.Transact(ctx, s.db, func(tx *database.Tx) error {
		if _, err := account.LockOnboardedUser(tx, userID); err != nil {
			return err
		}
		var zones []Zone
		if err := tx.Where("id = ? OR (suggested_by = ? AND approval_state = 'pending')", suggestion.ID, userID).Find(&zones).Error; err != nil {
			return err
		}
		existing, isRepeated := lo.Find(zones, func(zone Zone) bool { return zone.ID == suggestion.ID })
		switch {
		case isRepeated && lo.FromPtr(existing.SuggestedBy) != userID:
			return apperror.NotFound("safe zone")
		case isRepeated:
			return nil
		case len(zones) >= MaxPendingSuggestionCount:
			return apperror.RateLimited(suggestionRetryDelay, "%d suggestions already await the moderator", len(zones))
		}
		return tx.Create(&Zone{
			ID: suggestion.ID, Name: name, PlaceRef: suggestionRefPrefix + suggestion.ID.String(), Position: suggestion.Position,
			Category: suggestion.Category, ApprovalState: ApprovalStatePending, SuggestedBy: &userID,
		}).Error
	})
}

// normalizeName collapses whitespace. Its error does not repeat the text.
func normalizeName(text string) (string, error) {
	name := strings.Join(strings.Fields(text), " ")
	if length := utf8.RuneCountInString(name); length == 0 || length > maxNameLength {
		return "", fmt.Errorf("name has %d characters, expected 1 to %d", length, maxNameLength)
	}
	if index := strings.IndexFunc(name, func(character rune) bool { return unicode.In(character, unicode.Cc, unicode.Bidi_Control) }); index >= 0 {
		return "", fmt.Errorf("name has a control character at byte %d", index)
	}
	return name, nil
}
