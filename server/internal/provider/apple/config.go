// Package apple verifies the tokens of Sign in with Apple, exchanges its codes and revokes its grants.
package apple

import (
	"crypto/ecdsa"
	"crypto/elliptic"
	"errors"
	"fmt"
	"os"

	"github.com/golang-jwt/jwt/v5"
)

// Config is documented in docs/sign-in.md.
type Config struct {
	ClientID       string `env:"APPLE_SIGN_IN_CLIENT_ID"`
	TeamID         string `env:"APPLE_SIGN_IN_TEAM_ID"`
	KeyID          string `env:"APPLE_SIGN_IN_KEY_ID"`
	PrivateKeyFile string `env:"APPLE_SIGN_IN_PRIVATE_KEY_FILE"`
	URL            string `env:"APPLE_SIGN_IN_URL" envDefault:"https://appleid.apple.com"`
}

// IsEmpty reports whether none of the required settings is present.
func (c Config) IsEmpty() bool { return c.ClientID+c.TeamID+c.KeyID+c.PrivateKeyFile == "" }

func (c Config) requireComplete() error {
	if c.ClientID == "" || c.TeamID == "" || c.KeyID == "" || c.PrivateKeyFile == "" {
		return errors.New("APPLE_SIGN_IN_CLIENT_ID, APPLE_SIGN_IN_TEAM_ID, APPLE_SIGN_IN_KEY_ID and APPLE_SIGN_IN_PRIVATE_KEY_FILE must be set together")
	}
	return nil
}

func (c Config) loadPrivateKey() (*ecdsa.PrivateKey, error) {
	content, err := os.ReadFile(c.PrivateKeyFile)
	if err != nil {
		return nil, fmt.Errorf("read APPLE_SIGN_IN_PRIVATE_KEY_FILE: %w", err)
	}
	key, err := jwt.ParseECPrivateKeyFromPEM(content)
	if err != nil || key.Curve != elliptic.P256() {
		return nil, fmt.Errorf("APPLE_SIGN_IN_PRIVATE_KEY_FILE %s is not a P-256 key in PEM", c.PrivateKeyFile)
	}
	return key, nil
}
