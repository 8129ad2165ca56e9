package httpapi_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"trocarta/server/internal/api"
	"trocarta/server/internal/apitest"
)

func putBoost(user *apitest.User, published api.Listing, isRequested bool) apitest.Response {
	return user.Put("/listings/"+published.ID.String()+"/boost", api.BoostRequest{BoostRequested: isRequested})
}

func TestSetListingBoostSwitchesBoost(t *testing.T) {
	t.Parallel()
	user := apitest.StartServer(t).CreateProUser()
	published := user.AddListedCard(apitest.CharizardID, 1)

	for _, expected := range []bool{true, false} {
		actual := apitest.DecodeBody[api.Listing](putBoost(user, published, expected))

		assert.Equal(t, []bool{expected, expected}, []bool{actual.BoostRequested, actual.Boosted})
	}
}

func TestSetListingBoostRefusesFreeUser(t *testing.T) {
	t.Parallel()
	user := apitest.StartServer(t).CreateUser()

	putBoost(user, user.AddListedCard(apitest.CharizardID, 1), true).AssertError(http.StatusPaymentRequired, api.ErrorCodeProRequired)
}

func TestSetListingBoostRefusesAnotherUsersListing(t *testing.T) {
	t.Parallel()
	user := apitest.StartServer(t).CreateProUser()
	published := user.Server.CreateUser().AddListedCard(apitest.CharizardID, 1)

	putBoost(user, published, true).AssertError(http.StatusNotFound, api.ErrorCodeNotFound)
}

func TestCreateListingAppliesBoost(t *testing.T) {
	t.Parallel()
	user := apitest.StartServer(t).CreateProUser()
	request := apitest.NewListingRequest(user.AddCard(apitest.CharizardID, 1), 1)
	request.BoostRequested = new(true)

	assert.True(t, apitest.DecodeBody[api.Listing](user.Post("/listings", request)).Boosted)
}

func TestFreeUsersBoostedListingIsNotCreated(t *testing.T) {
	t.Parallel()
	user := apitest.StartServer(t).CreateUser()
	request := apitest.NewListingRequest(user.AddCard(apitest.CharizardID, 1), 1)
	request.BoostRequested = new(true)

	user.Post("/listings", request).AssertError(http.StatusPaymentRequired, api.ErrorCodeProRequired)

	user.Get("/listings/"+request.ID.String()).AssertError(http.StatusNotFound, api.ErrorCodeNotFound)
}

func TestLapsedOwnerEditsListingThatRequestsBoost(t *testing.T) {
	t.Parallel()
	user := apitest.StartServer(t).CreateProUser()
	published := addBoostedListing(user)
	user.SetPro(false)
	terms := api.ListingTerms{Mode: api.ListingModeTrade, Quantity: 1, BoostRequested: new(true)}

	actual := apitest.DecodeBody[api.Listing](user.Put("/listings/"+published.ID.String(), terms))

	assert.True(t, actual.BoostRequested)
}
