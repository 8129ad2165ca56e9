package main

import (
	"crypto/rand"
	"crypto/sha256"
	"encoding/base64"
	"os/exec"
	"strings"
	"testing"

	"github.com/caarlos0/env/v11"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"trocarta/server/internal/apitest"
	"trocarta/server/internal/app"
)

func TestProductionBinaryLinksNoDevPackage(t *testing.T) {
	output, err := exec.CommandContext(t.Context(), "go", "list", "-deps", ".").Output()

	require.NoError(t, err)
	assert.Contains(t, string(output), "trocarta/server/internal/app")
	assert.NotContains(t, string(output), "trocarta/server/dev")
	assert.NotContains(t, string(output), "trocarta/server/internal/apitest")
}

func TestProductionRouterHasNoDevRoute(t *testing.T) {
	routes := apitest.StartServer(t).App.Router.Router().Routes()

	require.NotEmpty(t, routes)
	for _, route := range routes {
		assert.NotRegexp(t, "^/dev", route.Path)
	}
}

func TestServeRefusesMissingOrWeakSecret(t *testing.T) {
	devSecret := sha256.Sum256([]byte("development JWT secret"))
	encryptionKey := generateSecret()
	testCases := map[string]struct{ jwtSecret, expected string }{
		"missing":     {"", `"JWT_SECRET" should not be empty`},
		"short":       {"c2hvcnQ=", "expected 32 random bytes"},
		"low variety": {base64.StdEncoding.EncodeToString([]byte(strings.Repeat("\x00\xff", 16))), "JWT_SECRET is weak"},
		"text":        {base64.StdEncoding.EncodeToString([]byte("the quick brown fox jumps over a")), "JWT_SECRET is weak"},
		"development": {base64.StdEncoding.EncodeToString(devSecret[:]), "JWT_SECRET is weak"},
		"equal":       {encryptionKey, "must differ"},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			setServerEnvironment(t, testCase.jwtSecret, encryptionKey)

			assert.ErrorContains(t, runServer(t.Context(), nil), testCase.expected)
		})
	}
}

func TestRandomSecretsAreAccepted(t *testing.T) {
	assert.NoError(t, parseDefaultConfig(t).ValidateSecrets())
}

func TestProductionLimitsRateAndTrustsNoProxyByDefault(t *testing.T) {
	assert.Equal(t, app.ProtectionConfig{IsRateLimitEnabled: true}, parseDefaultConfig(t).Protection)
}

func TestTrustedProxiesAreParsedAsRanges(t *testing.T) {
	t.Setenv("TRUSTED_PROXIES", "10.0.0.0/24,::1/128")

	assert.Len(t, parseDefaultConfig(t).Protection.TrustedProxies, 2)
}

func parseDefaultConfig(t *testing.T) app.Config {
	setServerEnvironment(t, generateSecret(), generateSecret())
	config, err := env.ParseAs[serverConfig]()
	require.NoError(t, err)
	return config.App
}

// setServerEnvironment sets a DATABASE_URL that does not parse, so that the server can never start.
func setServerEnvironment(t *testing.T, jwtSecret, encryptionKey string) {
	for name, value := range map[string]string{
		"JWT_SECRET": jwtSecret, "ENCRYPTION_KEY": encryptionKey, "DATABASE_URL": "invalid", "PHOTO_DIRECTORY": t.TempDir(),
		"SMTP_HOST": "127.0.0.1", "SMTP_SENDER": "hola@example.com", "OPERATOR_NAME": "Trocarta", "SUPPORT_EMAIL": "hola@example.com",
	} {
		t.Setenv(name, value)
	}
}

func generateSecret() string {
	var secret app.Secret
	_, _ = rand.Read(secret[:])
	return base64.StdEncoding.EncodeToString(secret[:])
}
