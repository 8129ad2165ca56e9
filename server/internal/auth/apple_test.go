package auth_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"trocarta/server/internal/api"
	"trocarta/server/internal/auth"
)

func TestAppleNonceIsSingleUse(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	credential := f.buildAppleCredential(nil)
	f.postAppleCredential(credential).RequireStatus(http.StatusOK)

	f.postAppleCredential(credential).AssertError(http.StatusBadRequest, api.ErrorCodeInvalidCredential)
}

func TestAppleNonceExpiresAfterTenMinutes(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	credential := f.buildAppleCredential(nil)
	f.Clock.Advance(10 * time.Minute)

	f.postAppleCredential(credential).AssertError(http.StatusBadRequest, api.ErrorCodeInvalidCredential)
}

func TestAppleNonceMustMatchTokenClaim(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	credential := f.buildAppleCredential(nil)
	credential.Nonce = f.createNonce()

	f.postAppleCredential(credential).AssertError(http.StatusBadRequest, api.ErrorCodeInvalidCredential)
}

func TestAppleNonceMustBeIssuedByServer(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	credential := f.buildAppleCredential(jwt.MapClaims{"nonce": auth.HashAppleNonce("unissued")})
	credential.Nonce = "unissued"

	f.postAppleCredential(credential).AssertError(http.StatusBadRequest, api.ErrorCodeInvalidCredential)
}

func TestInvalidAuthorizationCodeIsRejected(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	credential := f.buildAppleCredential(nil)
	credential.AuthorizationCode = "expired"

	f.postAppleCredential(credential).AssertError(http.StatusBadRequest, api.ErrorCodeInvalidCredential)
}

func TestAuthorizationCodeOfAnotherSubjectIsRejected(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	credential := f.buildAppleCredential(nil)
	credential.AuthorizationCode = codePrefix + "subject-002"

	f.postAppleCredential(credential).AssertError(http.StatusBadRequest, api.ErrorCodeInvalidCredential)
}

func TestTokenServerOutageAnswersUnavailable(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	f.signInWithApple(nil).RequireStatus(http.StatusOK)
	f.isProviderDown.Store(true)

	f.signInWithApple(nil).AssertError(http.StatusServiceUnavailable, api.ErrorCodeUnavailable)
}

func TestSubjectAndRefreshTokenAreNotStoredInClear(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	f.signInWithApple(nil).RequireStatus(http.StatusOK)

	var storedBytes string
	query := "SELECT encode(subject_hash || refresh_token_ciphertext, 'escape') FROM platform_identities"
	require.NoError(t, f.App.DB.Raw(query).Scan(&storedBytes).Error)

	require.NotEmpty(t, storedBytes)
	assert.NotContains(t, storedBytes, defaultSubject)
}
