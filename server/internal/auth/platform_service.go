package auth

import (
	"context"
	"crypto/rand"
	"log/slog"
	"time"

	"gorm.io/gorm/clause"

	"trocarta/server/internal/apperror"
)

const (
	nonceLifetime = 10 * time.Minute
	// usedTokenRetention keeps a used token past its expiry, for a replica whose clock is behind.
	usedTokenRetention = time.Hour
)

type appleNonce struct {
	NonceHash []byte
	ExpiresAt time.Time
}

type usedGoogleToken struct {
	PayloadHash []byte
	ExpiresAt   time.Time
}

// PlatformService signs users in with Apple and Google.
type PlatformService struct {
	*Service
	providers IdentityProviders
	logger    *slog.Logger
}

func NewPlatformService(service *Service, providers IdentityProviders, logger *slog.Logger) *PlatformService {
	return &PlatformService{Service: service, providers: providers, logger: logger}
}

// CreateAppleNonce returns a raw nonce that SignInWithApple accepts once.
func (s *PlatformService) CreateAppleNonce(ctx context.Context) (string, error) {
	if s.providers.Apple == nil {
		return "", newUnconfiguredError(providerApple)
	}
	nonce := rand.Text()
	err := s.db.WithContext(ctx).Create(&appleNonce{NonceHash: s.cipher.HashText(nonce), ExpiresAt: s.clock().Add(nonceLifetime)}).Error
	return nonce, err
}

// SignInWithApple returns the token of a new session, and stores Apple's refresh token for revocation.
func (s *PlatformService) SignInWithApple(ctx context.Context, rawToken, authorizationCode, rawNonce string) (string, error) {
	if s.providers.Apple == nil {
		return "", newUnconfiguredError(providerApple)
	}
	idToken, err := s.providers.Apple.VerifyIDToken(ctx, rawToken)
	if err != nil {
		return "", err
	}
	if err := s.consumeAppleNonce(ctx, idToken, rawNonce); err != nil {
		return "", err
	}
	refreshToken, err := s.providers.Apple.ExchangeCode(ctx, authorizationCode, idToken.Subject)
	if err != nil {
		return "", err
	}
	return s.createIdentitySession(ctx, providerApple, idToken, s.cipher.EncryptText(refreshToken))
}

// SignInWithGoogle returns the token of a new session. It accepts each rawToken once.
func (s *PlatformService) SignInWithGoogle(ctx context.Context, rawToken string) (string, error) {
	if s.providers.Google == nil {
		return "", newUnconfiguredError(providerGoogle)
	}
	idToken, err := s.providers.Google.VerifyIDToken(ctx, rawToken)
	if err != nil {
		return "", err
	}
	if err := s.consumeGoogleToken(ctx, idToken); err != nil {
		return "", err
	}
	return s.createIdentitySession(ctx, providerGoogle, idToken, nil)
}

// DeleteExpiredReplayRows removes the nonces and the used tokens that have expired.
func (s *PlatformService) DeleteExpiredReplayRows(ctx context.Context) error {
	db := s.db.WithContext(ctx)
	if err := db.Exec("DELETE FROM apple_nonces WHERE expires_at < ?", s.clock()).Error; err != nil {
		return err
	}
	return db.Exec("DELETE FROM used_google_tokens WHERE expires_at < ?", s.clock().Add(-usedTokenRetention)).Error
}

func (s *PlatformService) consumeAppleNonce(ctx context.Context, idToken IDToken, rawNonce string) error {
	if idToken.Nonce != HashAppleNonce(rawNonce) {
		return apperror.InvalidCredential("the nonce claim of identityToken is not the SHA-256 of nonce")
	}
	result := s.db.WithContext(ctx).Exec("DELETE FROM apple_nonces WHERE nonce_hash = ? AND expires_at > ?", s.cipher.HashText(rawNonce), s.clock())
	if result.Error == nil && result.RowsAffected == 0 {
		return apperror.InvalidCredential("nonce is unknown, used or expired")
	}
	return result.Error
}

func (s *PlatformService) consumeGoogleToken(ctx context.Context, idToken IDToken) error {
	row := usedGoogleToken{PayloadHash: s.cipher.HashText(idToken.Payload), ExpiresAt: idToken.ExpiresAt}
	result := s.db.WithContext(ctx).Clauses(clause.OnConflict{DoNothing: true}).Create(&row)
	if result.Error == nil && result.RowsAffected == 0 {
		return apperror.InvalidCredential("idToken has already been used")
	}
	return result.Error
}

func newUnconfiguredError(provider providerName) error {
	return apperror.Unavailable("the sign-in provider %q has no settings", provider)
}
