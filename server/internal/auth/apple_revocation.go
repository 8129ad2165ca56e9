package auth

import (
	"context"
	"time"

	"trocarta/server/internal/encryption"
)

const (
	revocationRetryDelay = time.Hour
	// maxRevocationAttemptCount allows 30 days to repair the settings, after which the token is dropped.
	maxRevocationAttemptCount = 30 * 24
)

type appleRevocation struct {
	ID                     int64
	RefreshTokenCiphertext encryption.Ciphertext
	AttemptCount           int
}

// claimRevocationStatement schedules the retry in advance, so that a crash loses no revocation.
const claimRevocationStatement = `
	UPDATE apple_revocations SET attempt_count = attempt_count + 1, next_attempt_at = @retryAt
	WHERE id = (SELECT id FROM apple_revocations WHERE next_attempt_at <= @now ORDER BY next_attempt_at LIMIT 1 FOR UPDATE SKIP LOCKED)
	RETURNING id, refresh_token_ciphertext, attempt_count`

// RevokeDueAppleTokens revokes the refresh tokens that DeleteUserCredentials queued.
func (s *PlatformService) RevokeDueAppleTokens(ctx context.Context) error {
	db, now := s.db.WithContext(ctx), s.clock()
	for {
		var revocation appleRevocation
		result := db.Raw(claimRevocationStatement, map[string]any{"now": now, "retryAt": now.Add(revocationRetryDelay)}).Scan(&revocation)
		if result.Error != nil || result.RowsAffected == 0 {
			return result.Error
		}
		if err := s.revokeAppleToken(ctx, revocation.RefreshTokenCiphertext); err != nil {
			s.logger.WarnContext(ctx, "revoke Apple token", "attemptCount", revocation.AttemptCount, "error", err)
			if revocation.AttemptCount < maxRevocationAttemptCount {
				continue
			}
		}
		if err := db.Delete(&revocation).Error; err != nil {
			return err
		}
	}
}

func (s *PlatformService) revokeAppleToken(ctx context.Context, ciphertext encryption.Ciphertext) error {
	if s.providers.Apple == nil {
		return newUnconfiguredError(providerApple)
	}
	refreshToken, err := s.cipher.DecryptText(ciphertext)
	if err != nil {
		return err
	}
	return s.providers.Apple.RevokeToken(ctx, refreshToken)
}
