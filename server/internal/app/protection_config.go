package app

import (
	"crypto/sha256"
	"errors"
	"fmt"
	"net/netip"
	"slices"
	"unicode"

	"github.com/samber/lo"
)

// minDistinctByteCount is far below the 30 distinct values that 32 random bytes average.
const minDistinctByteCount = 16

// publishedSecrets can be read in this repository or its history.
var publishedSecrets = []Secret{
	sha256.Sum256([]byte("development JWT secret")),
	sha256.Sum256([]byte("development encryption key")),
	sha256.Sum256([]byte("test JWT secret")),
	sha256.Sum256([]byte("test encryption key")),
}

// ProtectionConfig is documented in docs/protection.md. Its zero value applies no rate limit.
type ProtectionConfig struct {
	IsRateLimitEnabled bool           `env:"RATE_LIMITS" envDefault:"true"`
	TrustedProxies     []netip.Prefix `env:"TRUSTED_PROXIES"`
}

// ValidateSecrets refuses secrets that are unfit for production.
func (c Config) ValidateSecrets() error {
	if c.JWTSecret == c.EncryptionKey {
		return errors.New("JWT_SECRET and ENCRYPTION_KEY must differ")
	}
	return errors.Join(validateSecret("JWT_SECRET", c.JWTSecret), validateSecret("ENCRYPTION_KEY", c.EncryptionKey))
}

func validateSecret(variableName string, secret Secret) error {
	isASCIIText := slices.Max(secret[:]) <= unicode.MaxASCII && slices.Min(secret[:]) >= '\n'
	if isASCIIText || len(lo.Uniq(secret[:])) < minDistinctByteCount || slices.Contains(publishedSecrets, secret) {
		return fmt.Errorf("%s is weak or published; generate one with `openssl rand -base64 %d`", variableName, len(secret))
	}
	return nil
}
