// Package auth signs users in and verifies their sessions.
package auth

import (
	"context"

	"gorm.io/gorm"

	"trocarta/server/internal/account"
	"trocarta/server/internal/database"
	"trocarta/server/internal/encryption"
	"trocarta/server/internal/events"
)

// Mailer delivers a plain-text message to a normalized address.
type Mailer interface {
	SendMail(ctx context.Context, recipient, subject, body string) error
}

type Service struct {
	db        *gorm.DB
	clock     database.Clock
	cipher    *encryption.Cipher
	jwtSecret []byte
	mailer    Mailer
	accounts  *account.Service
	publisher *events.Publisher
}

func NewService(db *gorm.DB, clock database.Clock, cipher *encryption.Cipher, jwtSecret []byte, mailer Mailer, accounts *account.Service, publisher *events.Publisher) *Service {
	return &Service{db: db, clock: clock, cipher: cipher, jwtSecret: jwtSecret, mailer: mailer, accounts: accounts, publisher: publisher}
}

// DeleteExpiredRows removes the sessions and the sign-in codes that no rule reads any more.
func (s *Service) DeleteExpiredRows(ctx context.Context) error {
	db := s.db.WithContext(ctx)
	if err := db.Where("expires_at < ?", s.clock()).Delete(&sessionRow{}).Error; err != nil {
		return err
	}
	return db.Where("created_at < ?", s.clock().Add(-wrongAttemptWindow)).Delete(&signInCode{}).Error
}
