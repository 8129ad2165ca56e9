package httpapi_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"trocarta/server/internal/api"
	"trocarta/server/internal/apitest"
)

const spainMapPath = "/explore/map?south=36&north=44&west=-10&east=4"

var getafeRegion = api.RegionInput{Name: "Getafe", Lat: 40.31, Lng: -3.73, RadiusKm: 10}

func listMapPins(user *apitest.User, path string) []api.MapPin {
	user.T.Helper()
	return apitest.DecodeBody[api.MapPinPage](user.Get(path)).Items
}

func newMapPin(region api.RegionInput, count int) api.MapPin {
	return api.MapPin{Lat: region.Lat, Lng: region.Lng, Count: count}
}

func TestMapCountsListingsAtEachPositionInRange(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	addListings(server.CreateUser(), 2)
	addListings(server.CreateUserInRegion(getafeRegion), 1)
	addListings(server.CreateUserInRegion(toledoRegion), 1)

	actual := listMapPins(server.CreateUser(), spainMapPath)

	assert.Equal(t, []api.MapPin{newMapPin(getafeRegion, 1), newMapPin(apitest.Madrid, 2)}, actual)
}

func TestMapOmitsOwnBlockedAndSuspendedListings(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	viewer, blocker, suspended := server.CreateUser(), server.CreateUser(), server.CreateUser()
	for _, owner := range []*apitest.User{viewer, blocker, suspended, server.CreateUser()} {
		addListings(owner, 1)
	}
	insertBlock(blocker, viewer)
	require.NoError(t, server.App.DB.Exec("UPDATE users SET suspended_at = now() WHERE id = ?", suspended.ID).Error)

	actual := listMapPins(viewer, spainMapPath)

	assert.Equal(t, []api.MapPin{newMapPin(apitest.Madrid, 1)}, actual)
}

func TestMapAppliesViewportAndFilters(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	server.CreateUser().AddListedCard(apitest.CharizardID, 1)
	server.CreateUserInRegion(getafeRegion).AddListedCard(apitest.LightningBoltID, 1)
	viewer := server.CreateProUser()
	expectedPins := map[string][]api.MapPin{
		"/explore/map?south=40.4&north=41&west=-4&east=-3":                     {newMapPin(apitest.Madrid, 1)},
		"/explore/map?south=0&north=1&west=0&east=1":                           {},
		spainMapPath + "&game=magic":                                           {newMapPin(getafeRegion, 1)},
		spainMapPath + "&q=charizard":                                          {newMapPin(apitest.Madrid, 1)},
		spainMapPath + "&set=m10":                                              {newMapPin(getafeRegion, 1)},
		spainMapPath + "&condition=DMG":                                        {},
		spainMapPath + "&finish=foil":                                          {},
		spainMapPath + "&regionId=" + addRegion(viewer, getafeRegion).String(): {newMapPin(getafeRegion, 1)},
	}

	for path, expected := range expectedPins {
		assert.Equal(t, expected, listMapPins(viewer, path), path)
	}
}

func TestMapViewportCrossesAntimeridian(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	west := api.RegionInput{Name: "Oeste", Lat: -17, Lng: 179.95, RadiusKm: 25}
	east := api.RegionInput{Name: "Este", Lat: -17, Lng: -179.95, RadiusKm: 25}
	addListings(server.CreateUserInRegion(west), 1)
	addListings(server.CreateUserInRegion(east), 1)

	actual := listMapPins(server.CreateUserInRegion(west), "/explore/map?south=-18&north=-16&west=179&east=-179")

	assert.Equal(t, []api.MapPin{newMapPin(east, 1), newMapPin(west, 1)}, actual)
}

func TestMapRequiresProForProFilters(t *testing.T) {
	t.Parallel()

	response := apitest.StartServer(t).CreateUser().Get(spainMapPath + "&condition=NM")

	response.AssertError(http.StatusPaymentRequired, api.ErrorCodeProRequired)
}

func TestExploreRejectsInconsistentCoordinates(t *testing.T) {
	t.Parallel()
	user := apitest.StartServer(t).CreateUser()

	for _, path := range []string{"/explore?lat=40", "/explore?lng=3", "/explore/map?south=2&north=1&west=0&east=1"} {
		user.Get(path).AssertError(http.StatusBadRequest, api.ErrorCodeInvalidInput)
	}
}

func TestExploreAtPositionHoldsOnlyListingsOfThatPin(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	addListings(server.CreateUser(), 1)
	expected := server.CreateUserInRegion(getafeRegion).AddListedCard(apitest.CharizardID, 1)

	actual := listListingIDs(server.CreateUser(), "/explore?lat=40.31&lng=-3.73")

	assert.Equal(t, []uuid.UUID{expected.ID}, actual)
}

func TestListingCountsOnlyActiveListingsOfOwner(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	owner := server.CreateUser()
	listings := addListings(owner, 4)
	postCloseListing(owner, listings[0].ID)
	reserveLines(owner, newListingLine(listings[1], 1))

	actual := server.CreateUser().GetListing(listings[2].ID).OwnerListingCount

	assert.Equal(t, new(2), actual)
}
