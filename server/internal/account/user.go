// Package account holds users, their regions, their blocks and the free tier's limits.
package account

import (
	"math"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"trocarta/server/internal/apperror"
	"trocarta/server/internal/database"
	"trocarta/server/internal/encryption"
)

// User is an account. A deleted user keeps an empty row, which the other party's trades refer to.
type User struct {
	ID              uuid.UUID
	EmailHash       []byte
	EmailCiphertext encryption.Ciphertext
	DisplayName     string
	GameIDs         []string `gorm:"column:game_ids;serializer:json"`
	Currency        string
	TermsAcceptedAt *time.Time
	ProExpiresAt    *time.Time
	RatingSum       int
	RatingCount     int
	TradeCount      int
	CreatedAt       time.Time
	SuspendedAt     *time.Time
	DeletedAt       *time.Time
	// AvatarKey names a photo. It is nil without an avatar.
	AvatarKey    *string
	HasUsedTrial bool
	// BillingAccountID, SharesWatchlistOverlap and MutedTopics start with their column defaults.
	BillingAccountID       uuid.UUID `gorm:"->"`
	SharesWatchlistOverlap bool      `gorm:"<-:update"`
	MutedTopics            []string  `gorm:"<-:update;serializer:json"`
}

func (u *User) IsPro(now time.Time) bool { return u.ProExpiresAt != nil && now.Before(*u.ProExpiresAt) }

func (u *User) IsOnboarded() bool { return u.TermsAcceptedAt != nil }

// IsActive reports whether the user is neither suspended nor deleted.
func (u *User) IsActive() bool { return u.SuspendedAt == nil && u.DeletedAt == nil }

// GetRatingAverage returns the mean of the received stars to one decimal, or nil without ratings.
func (u *User) GetRatingAverage() *float64 {
	if u.RatingCount == 0 {
		return nil
	}
	return new(math.Round(float64(u.RatingSum*10)/float64(u.RatingCount)) / 10)
}

// RequireOnboarded guards everything that other users can see.
func (u *User) RequireOnboarded() error {
	if !u.IsOnboarded() {
		return apperror.Conflict("onboarding_required", "the user has not completed onboarding")
	}
	return nil
}

func (u *User) RequirePro(now time.Time, feature string) error {
	if !u.IsPro(now) {
		return apperror.ProRequired(feature)
	}
	return nil
}

func GetUser(db *gorm.DB, userID uuid.UUID) (*User, error) {
	return database.TakeRow[User](db.Where("id = ?", userID), "user")
}

// GetUsers returns the users by id. It fails when one does not exist.
func GetUsers(db *gorm.DB, userIDs ...uuid.UUID) (map[uuid.UUID]*User, error) {
	usersByID := make(map[uuid.UUID]*User, len(userIDs))
	if len(userIDs) == 0 {
		return usersByID, nil
	}
	var users []*User
	if err := db.Where("id = ANY(?)", database.NewUUIDArray(userIDs)).Find(&users).Error; err != nil {
		return nil, err
	}
	for _, user := range users {
		usersByID[user.ID] = user
	}
	for _, userID := range userIDs {
		if usersByID[userID] == nil {
			return nil, apperror.NotFound("user")
		}
	}
	return usersByID, nil
}

// LockUsers serializes writes to those users' cards, listings, trades and limits. Call it once, before
// reading what the transaction decides on: locking a further user later can deadlock.
// FOR UPDATE would deadlock with foreign key checks.
func LockUsers(tx *database.Tx, userIDs ...uuid.UUID) (map[uuid.UUID]*User, error) {
	return GetUsers(tx.Clauses(clause.Locking{Strength: "NO KEY UPDATE"}).Order("id"), userIDs...)
}

// LockUser is LockUsers for a write by one user, whose account may have been disabled since the
// request was authenticated.
func LockUser(tx *database.Tx, userID uuid.UUID) (*User, error) {
	users, err := LockUsers(tx, userID)
	if err != nil {
		return nil, err
	}
	if !users[userID].IsActive() {
		return nil, apperror.Unauthorized("the account is suspended or deleted")
	}
	return users[userID], nil
}

// LockOnboardedUser is LockUser for a write that requires a completed onboarding.
func LockOnboardedUser(tx *database.Tx, userID uuid.UUID) (*User, error) {
	user, err := LockUser(tx, userID)
	if err != nil {
		return nil, err
	}
	if err := user.RequireOnboarded(); err != nil {
		return nil, err
	}
	return user, nil
}

// AddRating counts stars towards the locked user's average.
func AddRating(tx *database.Tx, userID uuid.UUID, stars int) error {
	return tx.Exec("UPDATE users SET rating_sum = rating_sum + ?, rating_count = rating_count + 1 WHERE id = ?", stars, userID).Error
}

// AddCompletedTrade raises the trade count of the locked users.
func AddCompletedTrade(tx *database.Tx, userIDs ...uuid.UUID) error {
	return tx.Exec("UPDATE users SET trade_count = trade_count + 1 WHERE id IN ?", userIDs).Error
}

// SetAvatarKey saves the avatar of the locked user. A nil avatarKey removes it.
func SetAvatarKey(tx *database.Tx, user *User, avatarKey *string) error {
	user.AvatarKey = avatarKey
	return tx.Select("avatar_key").Updates(user).Error
}
