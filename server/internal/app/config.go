package app

import (
	"encoding/base64"
	"fmt"
	"log/slog"
	"path"
	"slices"

	"trocarta/server/internal/auth"
	"trocarta/server/internal/billing"
	"trocarta/server/internal/catalog"
	"trocarta/server/internal/catalogsync"
	"trocarta/server/internal/database"
	"trocarta/server/internal/encryption"
	"trocarta/server/internal/notification"
)

type DatabaseConfig struct {
	URL                string `env:"DATABASE_URL,notEmpty"`
	MaxConnectionCount int    `env:"DATABASE_MAX_CONNECTIONS" envDefault:"20"`
}

// Config is documented in docs/configuration.md.
type Config struct {
	Database            DatabaseConfig
	Operator            OperatorConfig
	CatalogRestrictions catalog.Restrictions
	Protection          ProtectionConfig
	JWTSecret           Secret   `env:"JWT_SECRET,notEmpty"`
	EncryptionKey       Secret   `env:"ENCRYPTION_KEY,notEmpty"`
	PhotoDirectory      string   `env:"PHOTO_DIRECTORY,notEmpty"`
	AllowedOrigins      []string `env:"ALLOWED_ORIGINS"`
}

// IsOriginAllowed matches a browser origin against AllowedOrigins, in which `*` is a wildcard.
func (c Config) IsOriginAllowed(origin string) bool {
	return slices.ContainsFunc(c.AllowedOrigins, func(pattern string) bool {
		isMatch, err := path.Match(pattern, origin)
		return err == nil && isMatch
	})
}

// Dependencies are the outside services. An entry point passes real ones or stand-ins.
type Dependencies struct {
	Clock             database.Clock
	Logger            *slog.Logger
	Mailer            auth.Mailer
	PushSender        notification.PushSender
	StoreVerifiers    billing.Verifiers
	IdentityProviders auth.IdentityProviders
	// CatalogSources is nil for a server that calls no data provider.
	CatalogSources *catalogsync.Sources
}

// Secret is a random key, written in base64 in the environment.
type Secret [encryption.KeySize]byte

func (s *Secret) UnmarshalText(text []byte) error {
	key, err := base64.StdEncoding.DecodeString(string(text))
	if err != nil || len(key) != len(s) {
		return fmt.Errorf("expected %d random bytes in base64, such as the output of `openssl rand -base64 %[1]d`", len(s))
	}
	copy(s[:], key)
	return nil
}
