package httpapi_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"trocarta/server/internal/api"
	"trocarta/server/internal/apitest"
)

func TestOnboardingRoundsHomeRegion(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)

	actual := server.CreateUserInRegion(api.RegionInput{Name: "Madrid", Lat: 40.416775, Lng: -3.703790, RadiusKm: 25}).GetMe()

	expected := []api.Region{{ID: *actual.HomeRegionID, Name: "Madrid", Lat: 40.42, Lng: -3.70, RadiusKm: 25}}
	assert.Equal(t, expected, actual.Regions)
}

func TestOnboardingRequiresAcceptedTerms(t *testing.T) {
	t.Parallel()
	user := apitest.StartServer(t).SignInNewUser()
	request := apitest.NewOnboardingRequest(apitest.Madrid)
	request.HasAcceptedTerms = false

	user.Post("/me/onboarding", request).AssertError(http.StatusBadRequest, api.ErrorCodeInvalidInput)

	assert.False(t, user.GetMe().IsOnboarded)
}

func TestRepeatedOnboardingReturnsFirstResult(t *testing.T) {
	t.Parallel()
	user := apitest.StartServer(t).CreateUser()
	expected := user.GetMe()
	lima := api.RegionInput{Name: "Lima", Lat: -12.05, Lng: -77.04, RadiusKm: 10}

	actual := apitest.DecodeBody[api.User](user.Post("/me/onboarding", apitest.NewOnboardingRequest(lima)))

	assert.Equal(t, expected, actual)
}

func TestUpdateMeChangesOnlyGivenFields(t *testing.T) {
	t.Parallel()
	user := apitest.StartServer(t).CreateUser()
	expected := user.GetMe()
	expected.Currency = api.CurrencyCOP

	actual := apitest.DecodeBody[api.User](user.Patch("/me", api.UserChanges{Currency: new(api.CurrencyCOP)}))

	assert.Equal(t, expected, actual)
}

func TestDisplayNameLengthCountsCodePoints(t *testing.T) {
	t.Parallel()
	user := apitest.StartServer(t).CreateUser()
	expected := strings.Repeat("🐉", 24)

	actual := apitest.DecodeBody[api.User](user.Patch("/me", api.UserChanges{DisplayName: &expected}))

	assert.Equal(t, expected, actual.DisplayName)
}

func TestInvalidDisplayNameIsRejected(t *testing.T) {
	t.Parallel()
	user := apitest.StartServer(t).CreateUser()

	for _, name := range []string{"Al", "  A  ", strings.Repeat("a", 25), "Ana\u202e"} {
		actual := user.Patch("/me", api.UserChanges{DisplayName: &name}).AssertError(http.StatusBadRequest, api.ErrorCodeInvalidInput)
		assert.Equal(t, new("displayName"), actual.Field, name)
	}
}

func TestFreeUserCannotAddSecondRegion(t *testing.T) {
	t.Parallel()
	user := apitest.StartServer(t).CreateUser()

	actual := user.Put("/me/regions/"+uuid.NewString(), apitest.Madrid).AssertError(http.StatusPaymentRequired, api.ErrorCodeLimitReached)

	assert.Equal(t, new(api.LimitNameRegions), actual.Limit)
}

func TestProUserCanAddSecondRegion(t *testing.T) {
	t.Parallel()
	user := apitest.StartServer(t).CreateProUser()

	actual := apitest.DecodeBody[api.User](user.Put("/me/regions/"+uuid.NewString(), apitest.Madrid))

	assert.Len(t, actual.Regions, 2)
}

func TestAnotherUsersRegionIsNotFound(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	regionID := server.CreateUser().GetMe().HomeRegionID

	response := server.CreateProUser().Put("/me/regions/"+regionID.String(), apitest.Madrid)

	response.AssertError(http.StatusNotFound, api.ErrorCodeNotFound)
}

func TestPublicProfileOmitsEmailAndRegions(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	owner := server.CreateUser()

	actual := apitest.DecodeBody[map[string]any](server.CreateUser().Get("/users/" + owner.ID.String()))

	assert.NotContains(t, actual, "email")
	assert.NotContains(t, actual, "regions")
}

func TestNewUserSharesWatchlistOverlap(t *testing.T) {
	t.Parallel()

	actual := apitest.StartServer(t).CreateUser().GetMe()

	assert.True(t, actual.SharesWatchlistOverlap)
}

func TestUpdateMeHidesWatchlistOverlap(t *testing.T) {
	t.Parallel()
	user := apitest.StartServer(t).CreateUser()

	actual := apitest.DecodeBody[api.User](user.Patch("/me", api.UserChanges{SharesWatchlistOverlap: new(false)}))

	assert.False(t, actual.SharesWatchlistOverlap)
}

func TestBillingAccountIDDiffersFromPublicID(t *testing.T) {
	t.Parallel()

	actual := apitest.StartServer(t).CreateUser().GetMe()

	assert.NotContains(t, []uuid.UUID{uuid.Nil, actual.ID}, actual.BillingAccountID)
}
