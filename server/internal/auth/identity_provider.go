package auth

import (
	"context"
	"crypto/sha256"
	"encoding/hex"
	"time"
)

// IDToken holds the claims of a token whose signature, issuer, audience and expiry are valid.
type IDToken struct {
	Subject string
	// ProvenEmail is empty unless the provider proves that the user owns the mailbox.
	ProvenEmail string
	// Nonce is Apple's claim: HashAppleNonce of the raw nonce.
	Nonce     string
	ExpiresAt time.Time
	// Payload is the signed JSON. It identifies the token, whose text has several valid encodings.
	Payload string
}

// IDTokenVerifier returns apperror.InvalidCredential for an invalid token, and apperror.Unavailable
// when the provider's keys cannot be fetched.
type IDTokenVerifier interface {
	VerifyIDToken(ctx context.Context, rawToken string) (IDToken, error)
}

type AppleProvider interface {
	IDTokenVerifier
	// ExchangeCode fails when authorizationCode was not issued to subject.
	ExchangeCode(ctx context.Context, authorizationCode, subject string) (refreshToken string, err error)
	RevokeToken(ctx context.Context, refreshToken string) error
}

// IdentityProviders has a nil field for a provider without settings.
type IdentityProviders struct {
	Apple  AppleProvider
	Google IDTokenVerifier
}

// HashAppleNonce returns the form in which the app passes rawNonce to Apple.
func HashAppleNonce(rawNonce string) string {
	digest := sha256.Sum256([]byte(rawNonce))
	return hex.EncodeToString(digest[:])
}
