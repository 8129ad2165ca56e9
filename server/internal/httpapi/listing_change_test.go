package httpapi_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"trocarta/server/internal/api"
	"trocarta/server/internal/apitest"
)

// listingQuantities is the part of a listing that follows its card.
type listingQuantities struct {
	state                               api.ListingState
	quantity, reservedQty, availableQty int
}

func getListingQuantities(user *apitest.User, listingID uuid.UUID) listingQuantities {
	actual := user.GetListing(listingID)
	return listingQuantities{actual.State, actual.Quantity, actual.ReservedQty, actual.AvailableQty}
}

func postCloseListing(user *apitest.User, listingID uuid.UUID) api.Listing {
	user.T.Helper()
	return apitest.DecodeBody[api.Listing](user.Post("/listings/"+listingID.String()+"/close", nil))
}

func putListingQuantity(user *apitest.User, listingID uuid.UUID, quantity int) apitest.Response {
	return user.Put("/listings/"+listingID.String(), api.ListingTerms{Mode: api.ListingModeEither, Quantity: quantity})
}

func TestUpdateListingReplacesTerms(t *testing.T) {
	t.Parallel()
	user := apitest.StartServer(t).CreateUser()
	expected := user.PublishCard(user.AddCard(apitest.CharizardID, 3), 1)
	terms := api.ListingTerms{Mode: api.ListingModeSell, Quantity: 3, Note: new("En funda"), AskPrice: &api.Money{Amount: "5.00", Currency: api.CurrencyUSD}}

	actual := apitest.DecodeBody[api.Listing](user.Put("/listings/"+expected.ID.String(), terms))

	expected.Mode, expected.Note, expected.AskPrice = terms.Mode, *terms.Note, terms.AskPrice
	expected.Quantity, expected.AvailableQty = 3, 3
	assert.Equal(t, expected, actual)
}

func TestUpdateListingRefusesMoreThanAvailable(t *testing.T) {
	t.Parallel()
	user := apitest.StartServer(t).CreateUser()
	published := user.PublishCard(user.AddCard(apitest.CharizardID, 3), 1)
	reserveLines(user, newCardLine(published.OwnedCardID, 1))

	putListingQuantity(user, published.ID, 3).AssertError(http.StatusConflict, api.ErrorCodeInsufficientQuantity)
}

func TestUpdateListingKeepsQuantityWhileCardIsReservedOutsideIt(t *testing.T) {
	t.Parallel()
	user := apitest.StartServer(t).CreateUser()
	published := user.AddListedCard(apitest.CharizardID, 3)
	reserveLines(user, newCardLine(published.OwnedCardID, 1))

	putListingQuantity(user, published.ID, 3).RequireStatus(http.StatusOK)
}

func TestUpdateListingRefusesQuantityBelowReservation(t *testing.T) {
	t.Parallel()
	user := apitest.StartServer(t).CreateUser()
	published := user.AddListedCard(apitest.CharizardID, 3)
	reserveLines(user, newListingLine(published, 2))

	putListingQuantity(user, published.ID, 1).AssertError(http.StatusConflict, api.ErrorCodeCardReserved)
}

func TestUpdateListingRefusesClosedListing(t *testing.T) {
	t.Parallel()
	user := apitest.StartServer(t).CreateUser()
	closed := postCloseListing(user, user.AddListedCard(apitest.CharizardID, 1).ID)

	putListingQuantity(user, closed.ID, 1).AssertError(http.StatusConflict, api.ErrorCodeListingUnavailable)
}

func TestAnotherUserCannotChangeListing(t *testing.T) {
	t.Parallel()
	user := apitest.StartServer(t).CreateUser()
	expected := user.AddListedCard(apitest.CharizardID, 2)
	otherUser := user.Server.CreateUser()

	putListingQuantity(otherUser, expected.ID, 1).AssertError(http.StatusNotFound, api.ErrorCodeNotFound)
	otherUser.Post("/listings/"+expected.ID.String()+"/close", nil).AssertError(http.StatusNotFound, api.ErrorCodeNotFound)

	assert.Equal(t, expected, user.GetListing(expected.ID))
}

func TestRepeatedCloseListingReturnsFirstResult(t *testing.T) {
	t.Parallel()
	user := apitest.StartServer(t).CreateUser()
	expected := postCloseListing(user, user.AddListedCard(apitest.CharizardID, 2).ID)

	actual := postCloseListing(user, expected.ID)

	assert.Equal(t, api.ListingStateClosed, actual.State)
	assert.Equal(t, expected, actual)
}

func TestCloseListingWithdrawsOnlyUnreservedCopies(t *testing.T) {
	t.Parallel()
	user := apitest.StartServer(t).CreateUser()
	published := user.AddListedCard(apitest.CharizardID, 3)
	reserveLines(user, newListingLine(published, 1))

	postCloseListing(user, published.ID)

	expected := listingQuantities{state: api.ListingStateReserved, quantity: 1, reservedQty: 1}
	assert.Equal(t, expected, getListingQuantities(user, published.ID))
}

func TestWithdrawnListingClosesWhenItsTradeIsCancelled(t *testing.T) {
	t.Parallel()
	user := apitest.StartServer(t).CreateUser()
	published := user.AddListedCard(apitest.CharizardID, 3)
	reserveLines(user, newListingLine(published, 1))
	postCloseListing(user, published.ID)

	releaseLines(user, newListingLine(published, 1))

	assert.Equal(t, listingQuantities{state: api.ListingStateClosed}, getListingQuantities(user, published.ID))
}

func TestRaisingQuantityUndoesWithdrawal(t *testing.T) {
	t.Parallel()
	user := apitest.StartServer(t).CreateUser()
	published := user.AddListedCard(apitest.CharizardID, 3)
	reserveLines(user, newListingLine(published, 1))
	postCloseListing(user, published.ID)

	putListingQuantity(user, published.ID, 2).RequireStatus(http.StatusOK)

	expected := listingQuantities{state: api.ListingStateActive, quantity: 2, reservedQty: 1, availableQty: 1}
	assert.Equal(t, expected, getListingQuantities(user, published.ID))
}

func TestWithdrawingReservedListingCancelsItsProposals(t *testing.T) {
	t.Parallel()
	fixture := apitest.NewTradeFixture(t)
	proposed := fixture.CreateProposedTrade()
	reserveLines(fixture.Owner, newListingLine(fixture.Listing, 1))

	postCloseListing(fixture.Owner, fixture.Listing.ID)

	actual := apitest.DecodeBody[api.Trade](fixture.Proposer.Get("/trades/" + proposed.ID.String()))
	assert.Equal(t, api.TradeStateCancelled, actual.State)
}

func TestListingOffersNoMoreThanCardHasAvailable(t *testing.T) {
	t.Parallel()
	user := apitest.StartServer(t).CreateUser()
	published := user.PublishCard(user.AddCard(apitest.CharizardID, 4), 3)

	reserveLines(user, newCardLine(published.OwnedCardID, 2))

	expected := listingQuantities{state: api.ListingStateActive, quantity: 3, availableQty: 2}
	assert.Equal(t, expected, getListingQuantities(user, published.ID))
}

func TestListingShrinksWhenCardIsLowered(t *testing.T) {
	t.Parallel()
	user := apitest.StartServer(t).CreateUser()
	published := user.AddListedCard(apitest.CharizardID, 3)

	user.SaveCard(api.OwnedCardChanges{ID: published.OwnedCardID, Quantity: new(2)})

	expected := listingQuantities{state: api.ListingStateActive, quantity: 2, availableQty: 2}
	assert.Equal(t, expected, getListingQuantities(user, published.ID))
}

func TestListingClosesWhenCardIsDeleted(t *testing.T) {
	t.Parallel()
	user := apitest.StartServer(t).CreateUser()
	published := user.AddListedCard(apitest.CharizardID, 3)

	user.ApplyEdits(user.NewDeleteCardEdit(published.OwnedCardID))

	assert.Equal(t, listingQuantities{state: api.ListingStateClosed}, getListingQuantities(user, published.ID))
}

func TestListingFollowsRegradeInExplore(t *testing.T) {
	t.Parallel()
	user := apitest.StartServer(t).CreateUser()
	published := user.AddListedCard(apitest.CharizardID, 1)

	user.SaveCard(api.OwnedCardChanges{ID: published.OwnedCardID, CatalogCardID: new(apitest.LightningBoltID), Condition: new(api.ConditionHP)})

	actual := listListingIDs(user.Server.CreateProUser(), "/explore?game=magic&set=m10&q=bolt&condition=HP")
	assert.Equal(t, []uuid.UUID{published.ID}, actual)
}

func TestTransferUpdatesListingsOfBothParties(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	owner, proposer := server.CreateUser(), server.CreateUser()
	requested := owner.PublishCard(owner.AddCard(apitest.CharizardID, 3), 1)
	offered := proposer.AddListedCard(apitest.PikachuID, 3)

	transferLines(owner, proposer, newListingLine(requested, 1), newCardLine(offered.OwnedCardID, 2))

	assert.Equal(t, listingQuantities{state: api.ListingStateClosed}, getListingQuantities(owner, requested.ID))
	assert.Equal(t, listingQuantities{state: api.ListingStateActive, quantity: 1, availableQty: 1}, getListingQuantities(proposer, offered.ID))
}

func TestListingFollowsHomeRegion(t *testing.T) {
	t.Parallel()
	user := apitest.StartServer(t).CreateUser()
	published := user.AddListedCard(apitest.CharizardID, 1)
	lima := api.RegionInput{Name: "Lima", Lat: -12.046, Lng: -77.043, RadiusKm: 10}

	user.Put("/me/regions/"+user.GetMe().HomeRegionID.String(), lima).RequireStatus(http.StatusOK)

	assert.Equal(t, []uuid.UUID{published.ID}, listListingIDs(user.Server.CreateUserInRegion(lima), "/explore"))
}
