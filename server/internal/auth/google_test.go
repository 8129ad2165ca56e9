package auth_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"trocarta/server/internal/api"
)

func TestGoogleIssuerMayOmitScheme(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	f.signInWithGoogle(jwt.MapClaims{"iss": "accounts.google.com"}).RequireStatus(http.StatusOK)
}

func TestGoogleDoesNotProveThirdPartyMailbox(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	user := f.CreateUser()

	f.signInWithGoogle(jwt.MapClaims{"email": user.Email}).AssertError(http.StatusConflict, api.ErrorCodeEmailCodeRequired)
}

func TestSignatureOfAnotherTokenIsRejected(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	parts := strings.Split(f.signGoogleToken(nil), ".")
	parts[2] = strings.Split(f.signGoogleToken(nil), ".")[2]

	f.postGoogleToken(strings.Join(parts, ".")).AssertError(http.StatusBadRequest, api.ErrorCodeInvalidCredential)
}

func TestGoogleTokenIsSingleUse(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	token := f.signGoogleToken(nil)
	f.postGoogleToken(token).RequireStatus(http.StatusOK)

	f.postGoogleToken(token).AssertError(http.StatusBadRequest, api.ErrorCodeInvalidCredential)
}

func TestUsedGoogleTokenIsRejectedInAnotherEncoding(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	token := f.signGoogleToken(nil)
	f.postGoogleToken(token + "\n").RequireStatus(http.StatusOK)

	f.postGoogleToken(token).AssertError(http.StatusBadRequest, api.ErrorCodeInvalidCredential)
}

func TestCleanupKeepsUsedGoogleTokenUntilExpiry(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	token := f.signGoogleToken(nil)
	f.postGoogleToken(token).RequireStatus(http.StatusOK)
	f.Clock.Advance(59 * time.Minute)

	require.NoError(t, f.App.PlatformAuth.DeleteExpiredReplayRows(t.Context()))

	f.postGoogleToken(token).AssertError(http.StatusBadRequest, api.ErrorCodeInvalidCredential)
}

func TestCleanupDeletesExpiredReplayRows(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	f.signInWithGoogle(nil).RequireStatus(http.StatusOK)
	f.createNonce()
	f.Clock.Advance(3 * time.Hour)

	require.NoError(t, f.App.PlatformAuth.DeleteExpiredReplayRows(t.Context()))

	assert.Zero(t, f.countRows("used_google_tokens"))
	assert.Zero(t, f.countRows("apple_nonces"))
}
