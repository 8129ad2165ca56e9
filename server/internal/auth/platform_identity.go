package auth

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm/clause"

	"trocarta/server/internal/account"
	"trocarta/server/internal/apperror"
	"trocarta/server/internal/database"
	"trocarta/server/internal/encryption"
)

type providerName string

const (
	providerApple  providerName = "apple"
	providerGoogle providerName = "google"
)

type platformIdentity struct {
	Provider    providerName `gorm:"primaryKey"`
	SubjectHash []byte       `gorm:"primaryKey"`
	UserID      uuid.UUID
	// RefreshTokenCiphertext is nil for Google.
	RefreshTokenCiphertext encryption.Ciphertext
	CreatedAt              time.Time
}

// createIdentitySession saves the identity of idToken and returns the token of a new session.
func (s *Service) createIdentitySession(ctx context.Context, provider providerName, idToken IDToken, refreshToken encryption.Ciphertext) (string, error) {
	identity := platformIdentity{Provider: provider, SubjectHash: s.cipher.HashText(idToken.Subject), RefreshTokenCiphertext: refreshToken}
	var token string
	err := database.Transact(ctx, s.db, func(tx *database.Tx) (err error) {
		if identity.UserID, err = s.resolveUserID(tx, identity, idToken.ProvenEmail); err != nil {
			return err
		}
		// The lock keeps a concurrent deletion from leaving this identity behind.
		users, err := account.LockUsers(tx, identity.UserID)
		if err != nil {
			return err
		}
		if token, err = s.createUserSession(tx, users[identity.UserID]); err != nil {
			return err
		}
		return tx.Clauses(clause.OnConflict{
			Columns:   []clause.Column{{Name: "provider"}, {Name: "subject_hash"}},
			DoUpdates: clause.AssignmentColumns([]string{"refresh_token_ciphertext"}),
		}).Create(&identity).Error
	})
	return token, err
}

// resolveUserID returns the user linked to identity, or else the existing or new user of provenEmail.
func (s *Service) resolveUserID(tx *database.Tx, identity platformIdentity, provenEmail string) (uuid.UUID, error) {
	var stored platformIdentity
	result := tx.Where("provider = ? AND subject_hash = ?", identity.Provider, identity.SubjectHash).Find(&stored)
	if result.Error != nil || result.RowsAffected > 0 {
		return stored.UserID, result.Error
	}
	email, err := NormalizeEmail(provenEmail)
	if err != nil {
		return uuid.Nil, apperror.Conflict("email_code_required", "the provider %q does not prove ownership of an e-mail address", identity.Provider)
	}
	user, err := s.accounts.GetOrCreateUser(tx, email)
	if err != nil {
		return uuid.Nil, err
	}
	return user.ID, nil
}
