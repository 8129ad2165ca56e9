package httpapi_test

import (
	"errors"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"trocarta/server/internal/api"
	"trocarta/server/internal/apitest"
)

const signInEmail = "ana@example.com"

func postCodeRequest(server *apitest.Server, email string) apitest.Response {
	return server.NewClient("").Post("/auth/email/code", api.SignInCodeRequest{Email: email})
}

func requestSignInCode(server *apitest.Server) string {
	postCodeRequest(server, signInEmail).RequireStatus(http.StatusNoContent)
	return server.Mailer.GetSignInCode(signInEmail)
}

func postSignInCode(server *apitest.Server, email, code string) apitest.Response {
	return server.NewClient("").Post("/auth/email/verify", api.SignInCodeVerification{Email: email, Code: code})
}

func signInByCode(server *apitest.Server) *apitest.Client {
	response := postSignInCode(server, signInEmail, requestSignInCode(server))
	return server.NewClient(apitest.DecodeBody[api.SessionToken](response).Token)
}

func postWrongCodes(server *apitest.Server, correctCode string, attemptCount int) {
	wrongCode := "000000"
	if correctCode == wrongCode {
		wrongCode = "111111"
	}
	for range attemptCount {
		postSignInCode(server, signInEmail, wrongCode).AssertError(http.StatusBadRequest, api.ErrorCodeInvalidCode)
	}
}

func TestFirstSignInCreatesAccountWithoutOnboarding(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)

	actual := apitest.DecodeBody[api.User](signInByCode(server).Get("/me"))

	assert.Equal(t, signInEmail, actual.Email)
	assert.False(t, actual.IsOnboarded)
}

func TestSignInIgnoresEmailCaseAndSurroundingSpaces(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	expected := apitest.DecodeBody[api.User](signInByCode(server).Get("/me"))

	session := apitest.DecodeBody[api.SessionToken](postSignInCode(server, " Ana@Example.COM ", requestSignInCode(server)))

	assert.Equal(t, expected.ID, apitest.DecodeBody[api.User](server.NewClient(session.Token).Get("/me")).ID)
}

func TestCodeRequestRejectsMalformedEmail(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)

	for _, email := range []string{"", "ana", "ana@localhost", "Ana <ana@example.com>", "ana@example.com\r\nBcc: eva@example.com"} {
		actual := postCodeRequest(server, email).AssertError(http.StatusBadRequest, api.ErrorCodeInvalidInput)
		assert.Equal(t, new("email"), actual.Field, email)
	}
}

func TestSignInCodeIsSingleUse(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	code := requestSignInCode(server)
	postSignInCode(server, signInEmail, code).RequireStatus(http.StatusOK)

	postSignInCode(server, signInEmail, code).AssertError(http.StatusBadRequest, api.ErrorCodeInvalidCode)
}

func TestSignInCodeExpiresAfterTenMinutes(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	code := requestSignInCode(server)

	server.Clock.Advance(10 * time.Minute)

	postSignInCode(server, signInEmail, code).AssertError(http.StatusBadRequest, api.ErrorCodeInvalidCode)
}

func TestSignInCodeSurvivesFourWrongAttempts(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	code := requestSignInCode(server)

	postWrongCodes(server, code, 4)

	postSignInCode(server, signInEmail, code).RequireStatus(http.StatusOK)
}

func TestFiveWrongAttemptsVoidSignInCode(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	code := requestSignInCode(server)

	postWrongCodes(server, code, 5)

	postSignInCode(server, signInEmail, code).AssertError(http.StatusBadRequest, api.ErrorCodeInvalidCode)
}

func TestSixthCodeInAnHourIsRateLimited(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	for range 5 {
		requestSignInCode(server)
	}

	response := postCodeRequest(server, signInEmail)

	response.AssertError(http.StatusTooManyRequests, api.ErrorCodeRateLimited)
	assert.NotEmpty(t, response.Header.Get("Retry-After"))
}

func TestTwentyWrongAttemptsLockAddressBeyondTheHour(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	for range 4 {
		postWrongCodes(server, requestSignInCode(server), 5)
	}

	server.Clock.Advance(23 * time.Hour)

	postCodeRequest(server, signInEmail).AssertError(http.StatusTooManyRequests, api.ErrorCodeRateLimited)
}

func TestFailedMailKeepsPreviousCodeValid(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	code := requestSignInCode(server)
	server.Mailer.SetSendError(errors.New("connection refused"))

	postCodeRequest(server, signInEmail).AssertError(http.StatusServiceUnavailable, api.ErrorCodeUnavailable)

	postSignInCode(server, signInEmail, code).RequireStatus(http.StatusOK)
}

func TestEmailIsNotStoredInClear(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	signInByCode(server)

	var storedBytes string
	query := "SELECT encode(email_hash || email_ciphertext, 'escape') FROM users"
	require.NoError(t, server.App.DB.Raw(query).Scan(&storedBytes).Error)

	require.NotEmpty(t, storedBytes)
	assert.NotContains(t, storedBytes, "example.com")
}
