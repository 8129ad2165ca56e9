package auth

import (
	"context"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"

	"trocarta/server/internal/account"
	"trocarta/server/internal/apperror"
	"trocarta/server/internal/database"
	"trocarta/server/internal/events"
)

const sessionLifetime = 30 * 24 * time.Hour

// Session is what a token asserts. The token is valid only while the session's row exists.
type Session struct {
	ID        uuid.UUID
	UserID    uuid.UUID
	ExpiresAt time.Time
}

type sessionRow struct {
	Session   `gorm:"embedded"`
	CreatedAt time.Time
}

func (sessionRow) TableName() string { return "sessions" }

// CreateSession returns a token for a normalized address whose ownership the caller has verified.
// It creates the account at the first sign-in.
func (s *Service) CreateSession(tx *database.Tx, email string) (string, error) {
	user, err := s.accounts.GetOrCreateUser(tx, email)
	if err != nil {
		return "", err
	}
	return s.createUserSession(tx, user)
}

func (s *Service) createUserSession(tx *database.Tx, user *account.User) (string, error) {
	if !user.IsActive() {
		return "", apperror.Conflict("account_suspended", "the account is suspended")
	}
	session := Session{ID: uuid.New(), UserID: user.ID, ExpiresAt: s.clock().Add(sessionLifetime)}
	if err := tx.Create(&sessionRow{Session: session}).Error; err != nil {
		return "", err
	}
	return s.signToken(session)
}

// RenewSession returns a token of the same session with a full lifetime.
func (s *Service) RenewSession(ctx context.Context, session Session) (string, error) {
	session.ExpiresAt = s.clock().Add(sessionLifetime)
	if err := s.db.WithContext(ctx).Exec("UPDATE sessions SET expires_at = ? WHERE id = ?", session.ExpiresAt, session.ID).Error; err != nil {
		return "", err
	}
	return s.signToken(session)
}

// RevokeSession invalidates the session's tokens and closes its sockets.
func (s *Service) RevokeSession(ctx context.Context, session Session) error {
	return database.Transact(ctx, s.db, func(tx *database.Tx) error {
		if err := tx.Exec("DELETE FROM sessions WHERE id = ?", session.ID).Error; err != nil {
			return err
		}
		return s.publisher.PublishWithCommit(tx, events.Event{Kind: events.KindSessionRevoked, RecipientIDs: []uuid.UUID{session.UserID}, SubjectID: session.ID})
	})
}

// Authenticate returns the session of a token that is valid, not revoked, and an active user's.
func (s *Service) Authenticate(ctx context.Context, token string) (Session, error) {
	session, err := s.ParseToken(token)
	if err != nil {
		return Session{}, err
	}
	var status struct{ IsLive, IsAccountDeleted bool }
	err = s.db.WithContext(ctx).Raw(`SELECT deleted_at IS NOT NULL AS is_account_deleted,
			suspended_at IS NULL AND deleted_at IS NULL AND EXISTS (SELECT FROM sessions WHERE id = ?) AS is_live
		FROM users WHERE id = ?`, session.ID, session.UserID).Scan(&status).Error
	if err != nil {
		return Session{}, err
	}
	if !status.IsLive {
		refusal := apperror.Unauthorized("the session has ended")
		refusal.IsAccountDeleted = status.IsAccountDeleted
		return Session{}, refusal
	}
	return session, nil
}

// ParseToken checks only the signature and the expiry, which is enough for public data.
func (s *Service) ParseToken(token string) (Session, error) {
	var claims jwt.RegisteredClaims
	_, tokenErr := jwt.ParseWithClaims(token, &claims, func(*jwt.Token) (any, error) { return s.jwtSecret, nil },
		jwt.WithValidMethods([]string{jwt.SigningMethodHS256.Name}), jwt.WithExpirationRequired(), jwt.WithTimeFunc(s.clock))
	sessionID, sessionIDErr := uuid.Parse(claims.ID)
	userID, userIDErr := uuid.Parse(claims.Subject)
	if tokenErr != nil || sessionIDErr != nil || userIDErr != nil {
		return Session{}, apperror.Unauthorized("the token is invalid or expired")
	}
	return Session{ID: sessionID, UserID: userID, ExpiresAt: claims.ExpiresAt.Time}, nil
}

func (s *Service) signToken(session Session) (string, error) {
	return jwt.NewWithClaims(jwt.SigningMethodHS256, jwt.RegisteredClaims{
		ID:        session.ID.String(),
		Subject:   session.UserID.String(),
		ExpiresAt: jwt.NewNumericDate(session.ExpiresAt),
	}).SignedString(s.jwtSecret)
}
