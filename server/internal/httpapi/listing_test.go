package httpapi_test

import (
	"net/http"
	"slices"
	"strings"
	"sync"
	"testing"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"trocarta/server/internal/api"
	"trocarta/server/internal/apitest"
	"trocarta/server/internal/listing"
)

func TestCreateListingReturnsTermsAndCard(t *testing.T) {
	t.Parallel()
	user := apitest.StartServer(t).CreateUser()
	request := apitest.NewListingRequest(user.AddCard(apitest.CharizardID, 3), 2)
	request.Mode, request.Note = api.ListingModeSell, new(" En funda ")
	request.AskPrice = &api.Money{Amount: "12.5", Currency: api.CurrencyEUR}

	actual := apitest.DecodeBody[api.Listing](user.Post("/listings", request))

	expected := api.Listing{
		PhotoKeys: []uuid.UUID{},
		ID:        request.ID, UserID: user.ID, OwnedCardID: request.OwnedCardID, CreatedAt: actual.CreatedAt,
		Owner: apitest.DecodeBody[api.PublicUser](user.Get("/users/" + user.ID.String())), Card: user.GetCollection().CatalogCards[0],
		Condition: api.ConditionNM, Finish: api.FinishNormal, Language: api.CardLanguageEs,
		Mode: api.ListingModeSell, State: api.ListingStateActive, Quantity: 2, AvailableQty: 2,
		AskPrice: &api.Money{Amount: "12.50", Currency: api.CurrencyEUR}, Note: "En funda",
		OwnerListingCount: new(1), RegionLat: apitest.Madrid.Lat, RegionLng: apitest.Madrid.Lng,
	}
	assert.Equal(t, expected, actual)
}

func TestRepeatedCreateListingReturnsFirstResult(t *testing.T) {
	t.Parallel()
	user := apitest.StartServer(t).CreateUser()
	request := apitest.NewListingRequest(user.AddCard(apitest.CharizardID, 3), 1)
	expected := apitest.DecodeBody[api.Listing](user.Post("/listings", request))
	request.Quantity = 2

	actual := apitest.DecodeBody[api.Listing](user.Post("/listings", request))

	assert.Equal(t, expected, actual)
}

func TestCreateListingRefusesAnotherUsersListingID(t *testing.T) {
	t.Parallel()
	user := apitest.StartServer(t).CreateUser()
	request := apitest.NewListingRequest(user.AddCard(apitest.CharizardID, 1), 1)
	request.ID = user.Server.CreateUser().AddListedCard(apitest.PikachuID, 1).ID

	user.Post("/listings", request).AssertError(http.StatusNotFound, api.ErrorCodeNotFound)
}

func TestCreateListingRefusesAnotherUsersCard(t *testing.T) {
	t.Parallel()
	user := apitest.StartServer(t).CreateUser()
	request := apitest.NewListingRequest(user.Server.CreateUser().AddCard(apitest.CharizardID, 1), 1)

	user.Post("/listings", request).AssertError(http.StatusNotFound, api.ErrorCodeNotFound)
}

func TestCreateListingRequiresOnboarding(t *testing.T) {
	t.Parallel()
	user := apitest.StartServer(t).SignInNewUser()
	request := apitest.NewListingRequest(user.AddCard(apitest.CharizardID, 1), 1)

	user.Post("/listings", request).AssertError(http.StatusConflict, api.ErrorCodeOnboardingRequired)
}

func TestListingNoteIsLimitedTo300CodePoints(t *testing.T) {
	t.Parallel()
	user := apitest.StartServer(t).CreateUser()
	request := apitest.NewListingRequest(user.AddCard(apitest.CharizardID, 1), 1)

	request.Note = new(strings.Repeat("🃏", 301))
	user.Post("/listings", request).AssertError(http.StatusBadRequest, api.ErrorCodeInvalidInput)
	request.Note = new(strings.Repeat("🃏", 300))
	user.Post("/listings", request).RequireStatus(http.StatusOK)
}

func TestCreateListingRefusesMoreThanAvailable(t *testing.T) {
	t.Parallel()
	user := apitest.StartServer(t).CreateUser()
	cardID := user.AddCard(apitest.CharizardID, 3)
	reserveLines(user, newCardLine(cardID, 1))

	user.Post("/listings", apitest.NewListingRequest(cardID, 3)).AssertError(http.StatusConflict, api.ErrorCodeInsufficientQuantity)
}

func TestCreateListingRefusesListedCard(t *testing.T) {
	t.Parallel()
	user := apitest.StartServer(t).CreateUser()
	published := user.PublishCard(user.AddCard(apitest.CharizardID, 3), 1)

	user.Post("/listings", apitest.NewListingRequest(published.OwnedCardID, 1)).AssertError(http.StatusConflict, api.ErrorCodeAlreadyListed)
}

func TestInsufficientQuantityPrecedesAlreadyListed(t *testing.T) {
	t.Parallel()
	user := apitest.StartServer(t).CreateUser()
	published := user.AddListedCard(apitest.CharizardID, 1)
	reserveLines(user, newListingLine(published, 1))

	user.Post("/listings", apitest.NewListingRequest(published.OwnedCardID, 1)).AssertError(http.StatusConflict, api.ErrorCodeInsufficientQuantity)
}

func addListings(user *apitest.User, listingCount int) []api.Listing {
	return lo.Times(listingCount, func(int) api.Listing { return user.AddListedCard(apitest.PikachuID, 1) })
}

func TestReservedListingCountsTowardLimit(t *testing.T) {
	t.Parallel()
	user := apitest.StartServer(t).CreateUser()
	reserveLines(user, newListingLine(addListings(user, 10)[0], 1))
	request := apitest.NewListingRequest(user.AddCard(apitest.CharizardID, 1), 1)

	actual := user.Post("/listings", request).AssertError(http.StatusPaymentRequired, api.ErrorCodeLimitReached)

	assert.Equal(t, new(api.LimitNameListings), actual.Limit)
}

func TestClosedListingFreesItsCardAndLimit(t *testing.T) {
	t.Parallel()
	user := apitest.StartServer(t).CreateUser()
	closed := postCloseListing(user, addListings(user, 10)[0].ID)

	user.PublishCard(closed.OwnedCardID, 1)

	assert.Equal(t, 10, user.GetMe().Usage.Listings)
}

func TestConcurrentCreateListingStopsAtLimit(t *testing.T) {
	t.Parallel()
	user := apitest.StartServer(t).CreateUser()
	requests := lo.Times(15, func(int) api.NewListing { return apitest.NewListingRequest(user.AddCard(apitest.PikachuID, 1), 1) })
	statuses := make([]int, len(requests))

	var group sync.WaitGroup
	for index, request := range requests {
		group.Go(func() { statuses[index] = user.Post("/listings", request).Status })
	}
	group.Wait()

	assert.Equal(t, map[int]int{http.StatusOK: 10, http.StatusPaymentRequired: 5}, lo.CountValues(statuses))
}

func TestMyListingsPageThroughOpenListingsNewestFirst(t *testing.T) {
	t.Parallel()
	user := apitest.StartServer(t).CreateProUser()
	listings := addListings(user, listing.PageSize+2)
	postCloseListing(user, listings[0].ID)
	reserveLines(user, newListingLine(listings[1], 1))
	user.Server.CreateUser().AddListedCard(apitest.CharizardID, 1)

	actual := listListingIDs(user, "/listings")

	expected := lo.Map(listings[1:], func(published api.Listing, _ int) uuid.UUID { return published.ID })
	slices.Reverse(expected)
	assert.Equal(t, expected, actual)
}

func TestMyListingsFilterByOwnedCard(t *testing.T) {
	t.Parallel()
	user := apitest.StartServer(t).CreateUser()
	expected := addListings(user, 2)[0]

	actual := listListingIDs(user, "/listings?ownedCardId="+expected.OwnedCardID.String())

	assert.Equal(t, []uuid.UUID{expected.ID}, actual)
}

func TestUserListingsHoldOnlyActiveListings(t *testing.T) {
	t.Parallel()
	user := apitest.StartServer(t).CreateUser()
	listings := addListings(user, 3)
	postCloseListing(user, listings[0].ID)
	reserveLines(user, newListingLine(listings[1], 1))

	actual := listListingIDs(user.Server.CreateUser(), "/users/"+user.ID.String()+"/listings")

	assert.Equal(t, []uuid.UUID{listings[2].ID}, actual)
}

func TestUserListingsFilterByName(t *testing.T) {
	t.Parallel()
	user := apitest.StartServer(t).CreateUser()
	expected := user.AddListedCard(apitest.CharizardID, 1)
	user.AddListedCard(apitest.PikachuID, 1)

	actual := listListingIDs(user.Server.CreateUser(), "/users/"+user.ID.String()+"/listings?q=chari")

	assert.Equal(t, []uuid.UUID{expected.ID}, actual)
}
