package auth

import (
	"context"
	"crypto/hmac"
	"crypto/rand"
	"encoding/binary"
	"errors"
	"fmt"
	"math/big"
	"time"

	"trocarta/server/internal/apperror"
	"trocarta/server/internal/database"
)

const (
	codeLifetime            = 10 * time.Minute
	maxWrongAttemptsPerCode = 5

	codeRequestWindow = time.Hour
	maxCodesPerWindow = 5

	wrongAttemptWindow        = 24 * time.Hour
	maxWrongAttemptsPerWindow = 20
)

// codePurpose is part of a code's hash, so a code verifies only the action that its mail names.
type codePurpose string

const (
	purposeSignIn   codePurpose = "sign-in"
	purposeDeletion codePurpose = "deletion"
)

type signInCode struct {
	ID                int64
	EmailHash         []byte
	CodeHash          []byte
	WrongAttemptCount int
	IsUsed            bool
	CreatedAt         time.Time
}

func (c signInCode) isValid(now time.Time) bool {
	return !c.IsUsed && c.WrongAttemptCount < maxWrongAttemptsPerCode && now.Before(c.CreatedAt.Add(codeLifetime))
}

// SendSignInCode mails a new code, which replaces the address's earlier ones.
// It never reads the users table, so its result cannot reveal whether an account exists.
func (s *Service) SendSignInCode(ctx context.Context, emailInput, language string) error {
	return s.sendCode(ctx, purposeSignIn, emailInput, language, formatCodeMail)
}

func (s *Service) sendCode(ctx context.Context, purpose codePurpose, emailInput, language string, formatMail func(language, code string) (subject, body string)) error {
	email, err := NormalizeEmail(emailInput)
	if err != nil {
		return err
	}
	number, err := rand.Int(rand.Reader, big.NewInt(1_000_000))
	if err != nil {
		return err
	}
	code := fmt.Sprintf("%06d", number)
	row := signInCode{EmailHash: s.cipher.HashText(email), CodeHash: s.hashCode(purpose, email, code)}

	err = database.Transact(ctx, s.db, func(tx *database.Tx) error {
		recentCodes, err := s.lockRecentCodes(tx, row.EmailHash)
		if err != nil {
			return err
		}
		if err := checkCodeRequestRate(recentCodes, s.clock()); err != nil {
			return err
		}
		return tx.Create(&row).Error
	})
	if err != nil {
		return err
	}

	subject, body := formatMail(language, code)
	if err := s.mailer.SendMail(ctx, email, subject, body); err != nil {
		// An undelivered code must neither void the previous one nor use up the hourly allowance.
		deleteErr := s.db.WithContext(context.WithoutCancel(ctx)).Where("wrong_attempt_count = 0").Delete(&row).Error
		return errors.Join(apperror.Unavailable("the sign-in code could not be sent"), err, deleteErr)
	}
	return nil
}

// VerifySignInCode consumes the code and returns the token of a new session.
func (s *Service) VerifySignInCode(ctx context.Context, emailInput, code string) (token string, err error) {
	err = s.consumeCode(ctx, purposeSignIn, emailInput, code, func(tx *database.Tx, email string) error {
		token, err = s.CreateSession(tx, email)
		return err
	})
	return token, err
}

// consumeCode marks a correct code as used and calls onVerified in the same transaction.
func (s *Service) consumeCode(ctx context.Context, purpose codePurpose, emailInput, code string, onVerified func(tx *database.Tx, email string) error) error {
	email, err := NormalizeEmail(emailInput)
	if err != nil {
		return err
	}
	isVerified := false
	// A wrong code returns nil from the transaction, so that the counted attempt commits.
	err = database.Transact(ctx, s.db, func(tx *database.Tx) error {
		recentCodes, err := s.lockRecentCodes(tx, s.cipher.HashText(email))
		if err != nil || len(recentCodes) == 0 || !recentCodes[0].isValid(s.clock()) {
			return err
		}
		latestCode := recentCodes[0]
		if !hmac.Equal(latestCode.CodeHash, s.hashCode(purpose, email, code)) {
			return tx.Model(&latestCode).Update("wrong_attempt_count", latestCode.WrongAttemptCount+1).Error
		}
		if err := tx.Model(&latestCode).Update("is_used", true).Error; err != nil {
			return err
		}
		isVerified = true
		return onVerified(tx, email)
	})
	if err == nil && !isVerified {
		return apperror.New(apperror.KindInvalid, "invalid_code", "the code is wrong, used or expired")
	}
	return err
}

func (s *Service) hashCode(purpose codePurpose, email, code string) []byte {
	return s.cipher.HashText(string(purpose) + " " + code + " " + email)
}

// lockRecentCodes serializes the requests for one address and returns its codes of the last day,
// newest first. It fails once the address has used up its wrong attempts.
func (s *Service) lockRecentCodes(tx *database.Tx, emailHash []byte) ([]signInCode, error) {
	if err := tx.Exec("SELECT pg_advisory_xact_lock(?)", int64(binary.BigEndian.Uint32(emailHash))).Error; err != nil {
		return nil, err
	}
	windowStart := s.clock().Add(-wrongAttemptWindow)
	var codes []signInCode
	if err := tx.Where("email_hash = ? AND created_at > ?", emailHash, windowStart).Order("id DESC").Find(&codes).Error; err != nil {
		return nil, err
	}
	wrongAttemptCount := 0
	for _, code := range codes {
		wrongAttemptCount += code.WrongAttemptCount
		if wrongAttemptCount >= maxWrongAttemptsPerWindow {
			return nil, apperror.RateLimited(code.CreatedAt.Sub(windowStart), "the address has had %d wrong attempts in a day", maxWrongAttemptsPerWindow)
		}
	}
	return codes, nil
}

func checkCodeRequestRate(newestCodes []signInCode, now time.Time) error {
	if len(newestCodes) < maxCodesPerWindow {
		return nil
	}
	if retryAfter := newestCodes[maxCodesPerWindow-1].CreatedAt.Add(codeRequestWindow).Sub(now); retryAfter > 0 {
		return apperror.RateLimited(retryAfter, "the address has had %d codes in an hour", maxCodesPerWindow)
	}
	return nil
}
