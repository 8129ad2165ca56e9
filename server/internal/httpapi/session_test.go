package httpapi_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"trocarta/server/internal/api"
	"trocarta/server/internal/apitest"
)

func TestRequestWithoutValidTokenIsUnauthorized(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)

	for _, token := range []string{"", "not-a-jwt", server.CreateUser().Token + "x"} {
		server.NewClient(token).Get("/me").AssertError(http.StatusUnauthorized, api.ErrorCodeUnauthorized)
	}
}

func TestSignOutRevokesToken(t *testing.T) {
	t.Parallel()
	user := apitest.StartServer(t).CreateUser()

	user.Post("/auth/sign-out", nil).RequireStatus(http.StatusNoContent)

	user.Get("/me").AssertError(http.StatusUnauthorized, api.ErrorCodeUnauthorized)
}

func TestTokenExpiresAfterThirtyDays(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	user := server.CreateUser()

	server.Clock.Advance(30 * 24 * time.Hour)

	user.Get("/me").AssertError(http.StatusUnauthorized, api.ErrorCodeUnauthorized)
}

func TestRenewedTokenOutlivesOriginalSession(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	user := server.CreateUser()
	server.Clock.Advance(25 * 24 * time.Hour)
	renewed := apitest.DecodeBody[api.SessionToken](user.Post("/auth/renew", nil))

	server.Clock.Advance(25 * 24 * time.Hour)
	require.NoError(t, server.App.Auth.DeleteExpiredRows(t.Context()))

	server.NewClient(renewed.Token).Get("/me").RequireStatus(http.StatusOK)
}

func TestSuspensionEndsSessionAtOnce(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	user := server.CreateUser()

	require.NoError(t, server.App.DB.Exec("UPDATE users SET suspended_at = now()").Error)

	user.Get("/me").AssertError(http.StatusUnauthorized, api.ErrorCodeUnauthorized)
}

func TestDatabaseFailureDoesNotSignUserOut(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	user := server.CreateUser()

	require.NoError(t, server.App.DB.Exec("ALTER TABLE sessions RENAME TO unavailable_sessions").Error)

	user.Get("/me").AssertError(http.StatusInternalServerError, api.ErrorCodeInternalError)
}

func TestRefusalOfDeletedUsersTokenNamesTheDeletion(t *testing.T) {
	t.Parallel()
	user := apitest.StartServer(t).CreateUser()
	user.Delete("/me").RequireStatus(http.StatusNoContent)

	actual := user.Get("/me").AssertError(http.StatusUnauthorized, api.ErrorCodeUnauthorized)

	assert.Equal(t, new(true), actual.IsAccountDeleted)
}

func TestRefusalOfRevokedTokenNamesNoDeletion(t *testing.T) {
	t.Parallel()
	user := apitest.StartServer(t).CreateUser()
	user.Post("/auth/sign-out", nil).RequireStatus(http.StatusNoContent)

	actual := user.Get("/me").AssertError(http.StatusUnauthorized, api.ErrorCodeUnauthorized)

	assert.Nil(t, actual.IsAccountDeleted)
}
