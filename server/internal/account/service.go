package account

import (
	"context"
	"strings"
	"unicode"
	"unicode/utf8"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"trocarta/server/internal/apperror"
	"trocarta/server/internal/database"
	"trocarta/server/internal/encryption"
	"trocarta/server/internal/textfilter"
)

const (
	minDisplayNameLength = 3
	// defaultCurrency applies until onboarding sets one.
	defaultCurrency = "EUR"
)

type Service struct {
	db     *gorm.DB
	cipher *encryption.Cipher
	clock  database.Clock
}

func NewService(db *gorm.DB, cipher *encryption.Cipher, clock database.Clock) *Service {
	return &Service{db: db, cipher: cipher, clock: clock}
}

// GetOrCreateUser returns the account of a normalized e-mail address.
func (s *Service) GetOrCreateUser(tx *database.Tx, email string) (*User, error) {
	user := User{
		ID:              uuid.New(),
		EmailHash:       s.cipher.HashText(email),
		EmailCiphertext: s.cipher.EncryptText(email),
		GameIDs:         []string{},
		Currency:        defaultCurrency,
	}
	if err := tx.Clauses(clause.OnConflict{DoNothing: true}).Create(&user).Error; err != nil {
		return nil, err
	}
	return s.GetUserByEmail(tx.DB, email)
}

func (s *Service) GetUserByEmail(db *gorm.DB, email string) (*User, error) {
	return database.TakeRow[User](db.Where("email_hash = ?", s.cipher.HashText(email)), "user")
}

func (s *Service) GetEmail(user *User) (string, error) {
	return s.cipher.DecryptText(user.EmailCiphertext)
}

// GetPublicUser returns a user whose profile others can open.
func (s *Service) GetPublicUser(ctx context.Context, userID uuid.UUID) (*User, error) {
	query := s.db.WithContext(ctx).Where("id = ? AND terms_accepted_at IS NOT NULL AND deleted_at IS NULL", userID)
	return database.TakeRow[User](query, "user")
}

// ProfileChanges leaves a field unchanged when it is nil.
type ProfileChanges struct {
	DisplayName            *string
	GameIDs                []string
	Currency               *string
	SharesWatchlistOverlap *bool
	MutedTopics            []string
}

// CompleteOnboarding saves the profile and the home region. It does nothing the second time.
func (s *Service) CompleteOnboarding(ctx context.Context, userID uuid.UUID, profile ProfileChanges, homeRegion RegionInput, hasAcceptedTerms bool) error {
	if !hasAcceptedTerms {
		return apperror.Invalid("hasAcceptedTerms", "hasAcceptedTerms must be true")
	}
	return database.Transact(ctx, s.db, func(tx *database.Tx) error {
		user, err := LockUser(tx, userID)
		if err != nil || user.IsOnboarded() {
			return err
		}
		user.TermsAcceptedAt = new(s.clock())
		if err := SaveProfile(tx, user, profile); err != nil {
			return err
		}
		_, err = SaveRegion(tx, user, uuid.New(), homeRegion, s.clock())
		return err
	})
}

// SaveProfile applies changes to the locked user.
func SaveProfile(tx *database.Tx, user *User, changes ProfileChanges) error {
	if changes.DisplayName != nil {
		user.DisplayName = strings.Join(strings.Fields(*changes.DisplayName), " ")
		if utf8.RuneCountInString(user.DisplayName) < minDisplayNameLength {
			return apperror.Invalid("displayName", "displayName has fewer than %d characters once trimmed", minDisplayNameLength)
		}
		if strings.ContainsFunc(user.DisplayName, isControlCharacter) {
			return apperror.Invalid("displayName", "displayName contains a control character")
		}
		if err := textfilter.ValidateText("displayName", user.DisplayName); err != nil {
			return err
		}
	}
	if changes.GameIDs != nil {
		user.GameIDs = changes.GameIDs
	}
	if changes.Currency != nil {
		user.Currency = *changes.Currency
	}
	if changes.SharesWatchlistOverlap != nil {
		user.SharesWatchlistOverlap = *changes.SharesWatchlistOverlap
	}
	if changes.MutedTopics != nil {
		user.MutedTopics = changes.MutedTopics
	}
	return tx.Select("display_name", "game_ids", "currency", "shares_watchlist_overlap", "muted_topics", "terms_accepted_at").Updates(user).Error
}

// isControlCharacter includes the bidirectional overrides, which reorder the text around a name.
func isControlCharacter(character rune) bool {
	return unicode.In(character, unicode.Cc, unicode.Bidi_Control)
}
