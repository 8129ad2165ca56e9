package httpapi_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"trocarta/server/internal/api"
	"trocarta/server/internal/apitest"
	"trocarta/server/internal/apperror"
)

// Toledo is 68 km from Madrid.
var toledoRegion = api.RegionInput{Name: "Toledo", Lat: 39.86, Lng: -4.03, RadiusKm: 10}

func addRegion(user *apitest.User, region api.RegionInput) uuid.UUID {
	regionID := uuid.New()
	user.Put("/me/regions/"+regionID.String(), region).RequireStatus(http.StatusOK)
	return regionID
}

func addBoostedListing(user *apitest.User) api.Listing {
	published := user.AddListedCard(apitest.CharizardID, 1)
	require.NoError(user.T, user.Server.App.Listings.SetBoost(user.T.Context(), user.ID, published.ID, true))
	return published
}

func TestExploreHoldsOnlyOtherUsersActiveListingsInRange(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	viewer, owner := server.CreateUser(), server.CreateUser()
	listings := addListings(owner, 3)
	postCloseListing(owner, listings[0].ID)
	reserveLines(owner, newListingLine(listings[1], 1))
	viewer.AddListedCard(apitest.CharizardID, 1)
	server.CreateUserInRegion(toledoRegion).AddListedCard(apitest.CharizardID, 1)

	actual := listListingIDs(viewer, "/explore")

	assert.Equal(t, []uuid.UUID{listings[2].ID}, actual)
}

func TestExploreOrdersBoostedFirstThenNewest(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	boosted := addBoostedListing(server.CreateProUser())
	listings := addListings(server.CreateUser(), 2)

	actual := listListingIDs(server.CreateUser(), "/explore")

	assert.Equal(t, []uuid.UUID{boosted.ID, listings[1].ID, listings[0].ID}, actual)
}

func TestBoostRequiresPro(t *testing.T) {
	t.Parallel()
	user := apitest.StartServer(t).CreateUser()
	published := user.AddListedCard(apitest.CharizardID, 1)

	err := user.Server.App.Listings.SetBoost(t.Context(), user.ID, published.ID, true)

	assert.Equal(t, "pro_required", apperror.GetCode(err))
}

func TestRefreshBoostsFollowsProStatus(t *testing.T) {
	t.Parallel()
	user := apitest.StartServer(t).CreateProUser()
	published := addBoostedListing(user)

	for _, expected := range []bool{false, true} {
		user.SetPro(expected)
		require.NoError(t, user.Server.App.Listings.RefreshBoosts(t.Context()))

		assert.Equal(t, expected, user.GetListing(published.ID).Boosted)
	}
}

func TestExploreFilters(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	owner, freeViewer, proViewer := server.CreateUser(), server.CreateUser(), server.CreateProUser()
	owner.AddListedCard(apitest.CharizardID, 1)
	card := apitest.NewCard(apitest.LightningBoltID, 1)
	card.Condition, card.Finish = new(api.ConditionLP), new(api.FinishFoil)
	expected := []uuid.UUID{owner.PublishCard(owner.SaveCard(card), 1).ID}

	for _, query := range []string{"game=magic", "q=bolt", "q=RELAMPAGO", "q=ligthning&game=magic"} {
		assert.Equal(t, expected, listListingIDs(freeViewer, "/explore?"+query), query)
	}
	for _, query := range []string{"condition=LP", "finish=foil", "set=m10"} {
		assert.Equal(t, expected, listListingIDs(proViewer, "/explore?"+query), query)
	}
}

func TestExploreRefusesProFiltersForFreeUser(t *testing.T) {
	t.Parallel()
	user := apitest.StartServer(t).CreateUser()

	for _, query := range []string{"condition=LP", "finish=foil", "set=m10"} {
		user.Get("/explore?"+query).AssertError(http.StatusPaymentRequired, api.ErrorCodeProRequired)
	}
}

func TestExploreIsEmptyForUnknownName(t *testing.T) {
	t.Parallel()
	user := apitest.StartServer(t).CreateUser()
	user.Server.CreateUser().AddListedCard(apitest.CharizardID, 1)

	for _, query := range []string{"q=zzzzqqqq", "q=%25"} {
		assert.JSONEq(t, `{"items": [], "nextCursor": null}`, string(user.Get("/explore?"+query).Body), query)
	}
}

func TestBlockHidesListingsInBothDirections(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	blocker, blocked := server.CreateUser(), server.CreateUser()
	hiddenListings := map[*apitest.User]api.Listing{
		blocker: blocked.AddListedCard(apitest.CharizardID, 1),
		blocked: blocker.AddListedCard(apitest.CharizardID, 1),
	}

	insertBlock(blocker, blocked)

	for viewer, hidden := range hiddenListings {
		assertListingHidden(t, viewer, hidden)
	}
}

func TestSuspensionHidesListings(t *testing.T) {
	t.Parallel()
	user := apitest.StartServer(t).CreateUser()
	published := user.AddListedCard(apitest.CharizardID, 1)

	require.NoError(t, user.Server.App.DB.Exec("UPDATE users SET suspended_at = now() WHERE id = ?", user.ID).Error)

	assertListingHidden(t, user.Server.CreateUser(), published)
}

func assertListingHidden(t *testing.T, viewer *apitest.User, hidden api.Listing) {
	t.Helper()
	assert.Empty(t, listListingIDs(viewer, "/explore"))
	viewer.Get("/listings/"+hidden.ID.String()).AssertError(http.StatusNotFound, api.ErrorCodeNotFound)
	viewer.Get("/users/"+hidden.UserID.String()+"/listings").AssertError(http.StatusNotFound, api.ErrorCodeNotFound)
}

func TestExploreCoversOnlyRequestedRegion(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	server.CreateUser().AddListedCard(apitest.CharizardID, 1)
	expected := server.CreateUserInRegion(toledoRegion).AddListedCard(apitest.CharizardID, 1)
	viewer := server.CreateProUser()

	actual := listListingIDs(viewer, "/explore?regionId="+addRegion(viewer, toledoRegion).String())

	assert.Equal(t, []uuid.UUID{expected.ID}, actual)
}

func TestExploreRefusesAnotherUsersRegion(t *testing.T) {
	t.Parallel()
	user := apitest.StartServer(t).CreateUser()
	regionID := user.Server.CreateUser().GetMe().HomeRegionID

	user.Get("/explore?regionId="+regionID.String()).AssertError(http.StatusNotFound, api.ErrorCodeNotFound)
}

func TestExploreRefusesMalformedCursor(t *testing.T) {
	t.Parallel()
	user := apitest.StartServer(t).CreateUser()

	user.Get("/explore?cursor=text").AssertError(http.StatusBadRequest, api.ErrorCodeInvalidInput)
}

func TestListingDistanceIsFromViewersNearestRegion(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	published := server.CreateUserInRegion(toledoRegion).AddListedCard(apitest.CharizardID, 1)
	viewer := server.CreateProUser()
	addRegion(viewer, api.RegionInput{Name: "Lima", Lat: -12.05, Lng: -77.04, RadiusKm: 10})

	actual := viewer.GetListing(published.ID).DistanceKm

	assert.Equal(t, 68, actual)
}

func TestRefreshCatalogColumnsAppliesChangedSetCodeToExplore(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	published := server.CreateUser().AddListedCard(apitest.CharizardID, 1)
	require.NoError(t, server.App.DB.Exec("UPDATE catalog_cards SET set_code = 'base1' WHERE id = ?", apitest.CharizardID).Error)

	require.NoError(t, server.App.Listings.RefreshCatalogColumns(t.Context()))

	assert.Equal(t, []uuid.UUID{published.ID}, listListingIDs(server.CreateProUser(), "/explore?set=base1"))
}
