// Package google verifies the ID tokens of Sign in with Google.
package google

import (
	"context"
	"strings"

	"trocarta/server/internal/database"
	"trocarta/server/internal/provider/idtoken"
)

// issuer also matches "accounts.google.com" in go-oidc.
const issuer = "https://accounts.google.com"

// Config is documented in docs/sign-in.md.
type Config struct {
	ClientIDs []string `env:"GOOGLE_SIGN_IN_CLIENT_IDS"`
	KeysURL   string   `env:"GOOGLE_SIGN_IN_KEYS_URL" envDefault:"https://www.googleapis.com/oauth2/v3/certs"`
}

func (c Config) IsEmpty() bool { return len(c.ClientIDs) == 0 }

func NewVerifier(ctx context.Context, config Config, clock database.Clock) *idtoken.Verifier {
	return idtoken.NewVerifier(ctx, idtoken.Config{Issuer: issuer, KeysURL: config.KeysURL, Audiences: config.ClientIDs, IsEmailProven: isEmailProven}, clock)
}

// isEmailProven requires a mailbox that Google hosts. Any other may have changed owner since Google verified it.
func isEmailProven(claims idtoken.EmailClaims) bool {
	return bool(claims.IsVerified) && (claims.HostedDomain != "" || strings.HasSuffix(strings.ToLower(claims.Email), "@gmail.com"))
}
