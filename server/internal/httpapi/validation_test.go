package httpapi_test

import (
	"io"
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"trocarta/server/internal/api"
	"trocarta/server/internal/apitest"
)

var oversizedBody = `{"displayName":"` + strings.Repeat("a", 1<<20) + `"}`

func TestOversizedBodyIsTooLarge(t *testing.T) {
	t.Parallel()
	user := apitest.StartServer(t).CreateUser()

	response := user.SendRequest(http.MethodPatch, "/me", "application/json", strings.NewReader(oversizedBody))

	response.AssertError(http.StatusRequestEntityTooLarge, api.ErrorCodeTooLarge)
}

func TestOversizedChunkedBodyIsTooLarge(t *testing.T) {
	t.Parallel()
	user := apitest.StartServer(t).CreateUser()
	bodyOfUnknownLength := io.MultiReader(strings.NewReader(oversizedBody))

	response := user.SendRequest(http.MethodPatch, "/me", "application/json", bodyOfUnknownLength)

	response.AssertError(http.StatusRequestEntityTooLarge, api.ErrorCodeTooLarge)
}

func TestNULCharacterInNestedFieldIsInvalid(t *testing.T) {
	t.Parallel()
	user := apitest.StartServer(t).SignInNewUser()
	region := apitest.Madrid
	region.Name = "Mad\x00rid"

	user.Post("/me/onboarding", apitest.NewOnboardingRequest(region)).AssertError(http.StatusBadRequest, api.ErrorCodeInvalidInput)
}

func TestUnstorableTextInQueryIsInvalid(t *testing.T) {
	t.Parallel()
	user := apitest.StartServer(t).CreateUser()

	for _, query := range []string{"a%00b", "a%FFb"} {
		user.Get("/explore?q="+query).AssertError(http.StatusBadRequest, api.ErrorCodeInvalidInput)
	}
}

func TestMalformedJSONIsInvalid(t *testing.T) {
	t.Parallel()
	user := apitest.StartServer(t).CreateUser()

	response := user.SendRequest(http.MethodPatch, "/me", "application/json", strings.NewReader(`{"displayName":`))

	response.AssertError(http.StatusBadRequest, api.ErrorCodeInvalidInput)
}

func TestValidationErrorNamesFieldWithoutItsValue(t *testing.T) {
	t.Parallel()
	user := apitest.StartServer(t).CreateUser()
	listing := map[string]any{"id": user.ID, "ownedCardId": "private-value", "mode": "trade", "quantity": 1}

	actual := user.Post("/listings", listing).AssertError(http.StatusBadRequest, api.ErrorCodeInvalidInput)

	assert.Equal(t, new("ownedCardId"), actual.Field)
	assert.NotContains(t, actual.Message, "private-value")
}

func TestUnknownRouteIsNotFound(t *testing.T) {
	t.Parallel()
	client := apitest.StartServer(t).NewClient("")

	client.Get("/dev/sign-in-code").AssertError(http.StatusNotFound, api.ErrorCodeNotFound)
}
