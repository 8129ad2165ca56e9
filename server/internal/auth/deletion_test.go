package auth_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"trocarta/server/internal/api"
)

func TestDeletionRemovesCredentialsOfOnlyThatUser(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	f.CreateUser()
	userID := f.getSessionUser(f.signInWithGoogle(nil)).ID
	f.NewClient("").Post("/auth/email/code", api.SignInCodeRequest{Email: defaultEmail}).RequireStatus(http.StatusNoContent)

	f.deleteCredentials(userID)

	assert.Zero(t, f.countRows("platform_identities"))
	assert.Zero(t, f.countRows("sign_in_codes"))
	assert.EqualValues(t, 1, f.countRows("sessions"))
}

func TestDeletionRevokesAppleToken(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	f.deleteCredentials(f.getSessionUser(f.signInWithApple(nil)).ID)

	actual := f.runRevocations()

	assert.Equal(t, []string{refreshTokenPrefix + defaultSubject}, actual)
	assert.Zero(t, f.countRows("apple_revocations"))
}

func TestFailedRevocationIsRetriedAfterAnHour(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	userID := f.getSessionUser(f.signInWithApple(nil)).ID
	f.isProviderDown.Store(true)
	f.deleteCredentials(userID)
	require.Empty(t, f.runRevocations())
	f.isProviderDown.Store(false)
	require.Empty(t, f.runRevocations())

	f.Clock.Advance(time.Hour)

	assert.Equal(t, []string{refreshTokenPrefix + defaultSubject}, f.runRevocations())
}

func TestTokenIsDroppedAfterLastRevocationAttempt(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	userID := f.getSessionUser(f.signInWithApple(nil)).ID
	f.isProviderDown.Store(true)
	f.deleteCredentials(userID)
	require.NoError(t, f.App.DB.Exec("UPDATE apple_revocations SET attempt_count = 719").Error)

	f.runRevocations()

	assert.Zero(t, f.countRows("apple_revocations"))
}
