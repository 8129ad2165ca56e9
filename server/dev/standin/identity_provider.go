package standin

import (
	"context"
	"encoding/json"
	"time"

	"trocarta/server/internal/apperror"
	"trocarta/server/internal/auth"
	"trocarta/server/internal/database"
)

const idTokenLifetime = time.Hour

// identityProvider accepts the JSON text {"subject","email","nonce"} as a token, and treats email
// as proven. For Apple, nonce is the raw nonce; for Google, any unique text.
type identityProvider struct {
	clock database.Clock
}

func NewIdentityProviders(clock database.Clock) auth.IdentityProviders {
	provider := identityProvider{clock: clock}
	return auth.IdentityProviders{Apple: provider, Google: provider}
}

func (p identityProvider) VerifyIDToken(_ context.Context, rawToken string) (auth.IDToken, error) {
	var claims struct {
		Subject string `json:"subject"`
		Email   string `json:"email"`
		Nonce   string `json:"nonce"`
	}
	if err := json.Unmarshal([]byte(rawToken), &claims); err != nil || claims.Subject == "" {
		return auth.IDToken{}, apperror.InvalidCredential("the ID token is not a JSON object with a subject")
	}
	return auth.IDToken{
		Subject: claims.Subject, ProvenEmail: claims.Email, Nonce: auth.HashAppleNonce(claims.Nonce),
		ExpiresAt: p.clock().Add(idTokenLifetime), Payload: rawToken,
	}, nil
}

func (identityProvider) ExchangeCode(_ context.Context, _, subject string) (string, error) {
	return "refresh-token-" + subject, nil
}

func (identityProvider) RevokeToken(context.Context, string) error { return nil }
