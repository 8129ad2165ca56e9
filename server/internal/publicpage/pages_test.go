package publicpage_test

import (
	"errors"
	"net/http"
	"net/url"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"trocarta/server/internal/api"
	"trocarta/server/internal/apitest"
)

func postForm(server *apitest.Server, fields url.Values) apitest.Response {
	return server.NewClient("").SendRequest(http.MethodPost, "/delete-account?lang=en", "application/x-www-form-urlencoded", strings.NewReader(fields.Encode()))
}

func requestCode(server *apitest.Server, email string) apitest.Response {
	return postForm(server, url.Values{"email": {email}})
}

func submitCode(server *apitest.Server, email, code string) apitest.Response {
	return postForm(server, url.Values{"step": {"code"}, "email": {email}, "code": {code}})
}

// submitBothSteps returns both pages with the address removed.
func submitBothSteps(server *apitest.Server, email string) string {
	codePage := requestCode(server, email)
	resultPage := submitCode(server, email, server.Mailer.GetSignInCode(email))
	resultPage.RequireStatus(http.StatusOK)
	return strings.ReplaceAll(string(codePage.Body)+string(resultPage.Body), email, "")
}

func TestPagesAreSelfContainedAndNameOperatorInEachLanguage(t *testing.T) {
	t.Parallel()
	client := apitest.StartServer(t).NewClient("")

	for _, path := range []string{"/terms", "/privacy", "/delete-account"} {
		for query, expectedLanguage := range map[string]string{"": "es", "?lang=es": "es", "?lang=en": "en", "?lang=fr": "es"} {
			response := client.Get(path + query)

			response.RequireStatus(http.StatusOK)
			actual := string(response.Body)
			assert.Contains(t, actual, `<html lang="`+expectedLanguage+`">`)
			assert.Contains(t, actual, client.Server.App.Operator.Name)
			assert.NotRegexp(t, `<script|https?://|ZgotmplZ`, actual)
		}
	}
}

func TestAboutReturnsOperatorWithoutSession(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	expected := api.About{OperatorName: server.App.Operator.Name, SupportEmail: server.App.Operator.SupportEmail}

	actual := apitest.DecodeBody[api.About](server.NewClient("").Get("/about"))

	assert.Equal(t, expected, actual)
}

func TestMailedCodeDeletesAccount(t *testing.T) {
	t.Parallel()
	user := apitest.StartServer(t).CreateUser()

	submitBothSteps(user.Server, user.Email)

	user.Get("/me").RequireStatus(http.StatusUnauthorized)
}

func TestWrongCodeKeepsAccount(t *testing.T) {
	t.Parallel()
	user := apitest.StartServer(t).CreateUser()
	requestCode(user.Server, user.Email)

	response := submitCode(user.Server, user.Email, "wrong")

	response.RequireStatus(http.StatusBadRequest)
	assert.Contains(t, string(response.Body), "The code is wrong")
	user.Get("/me").RequireStatus(http.StatusOK)
}

func TestSignInCodeDoesNotDeleteAccount(t *testing.T) {
	t.Parallel()
	user := apitest.StartServer(t).CreateUser()
	user.Server.NewClient("").Post("/auth/email/code", api.SignInCodeRequest{Email: user.Email}).RequireStatus(http.StatusNoContent)

	response := submitCode(user.Server, user.Email, user.Server.Mailer.GetSignInCode(user.Email))

	response.RequireStatus(http.StatusBadRequest)
	user.Get("/me").RequireStatus(http.StatusOK)
}

func TestDeletionCodeDoesNotSignIn(t *testing.T) {
	t.Parallel()
	user := apitest.StartServer(t).CreateUser()
	requestCode(user.Server, user.Email).RequireStatus(http.StatusOK)
	verification := api.SignInCodeVerification{Email: user.Email, Code: user.Server.Mailer.GetSignInCode(user.Email)}

	response := user.Server.NewClient("").Post("/auth/email/verify", verification)

	response.RequireStatus(http.StatusBadRequest)
	assert.Contains(t, string(response.Body), "invalid_code")
}

func TestDeletionPagesDoNotRevealWhetherAccountExists(t *testing.T) {
	t.Parallel()
	user := apitest.StartServer(t).CreateUser()
	expected := submitBothSteps(user.Server, user.Email)

	actual := submitBothSteps(user.Server, "unknown@example.com")

	assert.Equal(t, expected, actual)
}

func TestDeletionPageCreatesNoAccount(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)

	submitBothSteps(server, "unknown@example.com")

	var userCount int64
	require.NoError(t, server.App.DB.Table("users").Count(&userCount).Error)
	assert.Zero(t, userCount)
}

func TestInvalidAddressIsShownEscapedWithError(t *testing.T) {
	t.Parallel()

	response := requestCode(apitest.StartServer(t), `"><b>`)

	response.RequireStatus(http.StatusBadRequest)
	assert.Contains(t, string(response.Body), `value="&#34;&gt;&lt;b&gt;"`)
	assert.Contains(t, string(response.Body), "Enter an address")
}

func TestMailFailureIsExplained(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	server.Mailer.SetSendError(errors.New("connection refused"))

	response := requestCode(server, "ana@example.com")

	response.RequireStatus(http.StatusServiceUnavailable)
	assert.Contains(t, string(response.Body), "send the code")
}
