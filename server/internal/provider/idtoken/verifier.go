// Package idtoken verifies OpenID Connect ID tokens against a provider's published keys.
package idtoken

import (
	"context"
	"encoding/json"
	"errors"
	"net/http"
	"slices"
	"strings"
	"time"
	"unicode"

	"github.com/coreos/go-oidc/v3/oidc"

	"trocarta/server/internal/apperror"
	"trocarta/server/internal/auth"
	"trocarta/server/internal/database"
)

const (
	keyRequestTimeout = 10 * time.Second
	// keyFetchErrorPrefix identifies a failed key request, for which go-oidc has no error type.
	keyFetchErrorPrefix = "failed to verify signature: fetching keys"
)

// EmailClaims are what a provider asserts about the user's address.
type EmailClaims struct {
	Email        string       `json:"email"`
	IsVerified   flexibleBool `json:"email_verified"`
	HostedDomain string       `json:"hd"`
}

// flexibleBool decodes a JSON boolean, or the same boolean as a string.
type flexibleBool bool

func (b *flexibleBool) UnmarshalJSON(data []byte) error {
	*b = string(data) == `true` || string(data) == `"true"`
	return nil
}

type Config struct {
	Issuer    string
	KeysURL   string
	Audiences []string
	// IsEmailProven reports whether the claims prove that the user owns the mailbox.
	IsEmailProven func(EmailClaims) bool
}

// Verifier implements auth.IDTokenVerifier for RS256 tokens.
type Verifier struct {
	config       Config
	oidcVerifier *oidc.IDTokenVerifier
}

func NewVerifier(ctx context.Context, config Config, clock database.Clock) *Verifier {
	keySet := oidc.NewRemoteKeySet(oidc.ClientContext(ctx, &http.Client{Timeout: keyRequestTimeout}), config.KeysURL)
	// go-oidc accepts a single audience, so VerifyIDToken checks config.Audiences.
	return &Verifier{config: config, oidcVerifier: oidc.NewVerifier(config.Issuer, keySet, &oidc.Config{SkipClientIDCheck: true, Now: clock})}
}

func (v *Verifier) VerifyIDToken(ctx context.Context, rawToken string) (auth.IDToken, error) {
	token, err := v.oidcVerifier.Verify(ctx, rawToken)
	if err != nil && strings.HasPrefix(err.Error(), keyFetchErrorPrefix) {
		return auth.IDToken{}, errors.Join(apperror.Unavailable("the keys of %s could not be fetched", v.config.Issuer), err)
	}
	if err != nil {
		return auth.IDToken{}, apperror.InvalidCredential("the ID token has an invalid signature, issuer or expiry")
	}
	if !slices.ContainsFunc(token.Audience, func(audience string) bool { return slices.Contains(v.config.Audiences, audience) }) {
		return auth.IDToken{}, apperror.InvalidCredential("the audience of the ID token is not a configured client id")
	}
	var payload json.RawMessage
	var claims EmailClaims
	if token.Subject == "" || token.Claims(&payload) != nil || token.Claims(&claims) != nil {
		return auth.IDToken{}, apperror.InvalidCredential("the ID token has missing or malformed claims")
	}
	idToken := auth.IDToken{Subject: token.Subject, Nonce: token.Nonce, ExpiresAt: token.Expiry, Payload: string(payload)}
	if v.config.IsEmailProven(claims) && isASCII(claims.Email) {
		idToken.ProvenEmail = claims.Email
	}
	return idToken, nil
}

// isASCII guards account linking: U+0130 and U+212A lowercase to ASCII letters, so normalization
// could turn a proven address into that of another mailbox.
func isASCII(email string) bool {
	return !strings.ContainsFunc(email, func(character rune) bool { return character > unicode.MaxASCII })
}
