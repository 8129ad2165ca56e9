// Package appstore validates subscriptions with the App Store Server API.
package appstore

import (
	"crypto/ecdsa"
	"crypto/elliptic"
	"crypto/x509"
	"errors"
	"fmt"
	"os"

	"github.com/golang-jwt/jwt/v5"
)

// Config is documented in docs/billing.md.
type Config struct {
	BundleID            string   `env:"APP_STORE_BUNDLE_ID"`
	ProductIDs          []string `env:"APP_STORE_PRODUCT_IDS"`
	IssuerID            string   `env:"APP_STORE_ISSUER_ID"`
	KeyID               string   `env:"APP_STORE_KEY_ID"`
	PrivateKeyFile      string   `env:"APP_STORE_PRIVATE_KEY_FILE"`
	RootCertificateFile string   `env:"APP_STORE_ROOT_CERTIFICATE_FILE"`
	IsSandboxAllowed    bool     `env:"APP_STORE_ALLOW_SANDBOX"`
	ProductionURL       string   `env:"APP_STORE_URL" envDefault:"https://api.storekit.apple.com"`
	SandboxURL          string   `env:"APP_STORE_SANDBOX_URL" envDefault:"https://api.storekit-sandbox.apple.com"`
}

// IsEmpty reports whether none of the required settings is present.
func (c Config) IsEmpty() bool {
	return c.BundleID+c.IssuerID+c.KeyID+c.PrivateKeyFile+c.RootCertificateFile == "" && len(c.ProductIDs) == 0
}

func (c Config) requireComplete() error {
	if c.BundleID == "" || len(c.ProductIDs) == 0 || c.IssuerID == "" || c.KeyID == "" || c.PrivateKeyFile == "" || c.RootCertificateFile == "" {
		return errors.New("APP_STORE_BUNDLE_ID, APP_STORE_PRODUCT_IDS, APP_STORE_ISSUER_ID, APP_STORE_KEY_ID, " +
			"APP_STORE_PRIVATE_KEY_FILE and APP_STORE_ROOT_CERTIFICATE_FILE must be set together")
	}
	return nil
}

func loadRootPool(path string) (*x509.CertPool, error) {
	content, err := os.ReadFile(path)
	if err != nil {
		return nil, fmt.Errorf("read APP_STORE_ROOT_CERTIFICATE_FILE: %w", err)
	}
	root, err := x509.ParseCertificate(content)
	if err != nil {
		return nil, fmt.Errorf("APP_STORE_ROOT_CERTIFICATE_FILE %s is not a DER certificate: %w", path, err)
	}
	pool := x509.NewCertPool()
	pool.AddCert(root)
	return pool, nil
}

func loadPrivateKey(path string) (*ecdsa.PrivateKey, error) {
	content, err := os.ReadFile(path)
	if err != nil {
		return nil, fmt.Errorf("read APP_STORE_PRIVATE_KEY_FILE: %w", err)
	}
	key, err := jwt.ParseECPrivateKeyFromPEM(content)
	if err != nil || key.Curve != elliptic.P256() {
		return nil, fmt.Errorf("APP_STORE_PRIVATE_KEY_FILE %s is not a P-256 key in PEM", path)
	}
	return key, nil
}
