package httpapi_test

import (
	"net/http"
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"trocarta/server/internal/api"
	"trocarta/server/internal/apitest"
	"trocarta/server/internal/geo"
	"trocarta/server/internal/safezone"
)

const madridZonesPath = "/safe-zones?lat=40.42&lng=-3.70"

func TestSafeZonesAreNearestFirstWithinRadius(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	server.SaveSafeZone("Getafe", geo.Point{Lat: 40.31, Lng: -3.73})
	server.SaveSafeZone("Sol", geo.Point{Lat: 40.417, Lng: -3.703})
	server.SaveSafeZone("Valencia", geo.Point{Lat: 39.47, Lng: -0.38})

	actual := listZoneNames(server.CreateUser(), madridZonesPath)

	assert.Equal(t, []string{"Sol", "Getafe"}, actual)
}

func TestSafeZonesRankByLongerDistanceOfBothParties(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	counterparty := server.CreateUserInRegion(api.RegionInput{Name: "Sur", Lat: 40.22, Lng: -3.70, RadiusKm: 25})
	counterparty.AddListedCard(apitest.CharizardID, 1)
	server.SaveSafeZone("Centro", geo.Point{Lat: 40.41, Lng: -3.70})
	server.SaveSafeZone("Intermedia", geo.Point{Lat: 40.32, Lng: -3.70})
	server.SaveSafeZone("Sur", geo.Point{Lat: 40.20, Lng: -3.70})

	actual := listZoneNames(server.CreateUser(), madridZonesPath+"&counterpartyId="+counterparty.ID.String())

	assert.Equal(t, []string{"Intermedia", "Centro", "Sur"}, actual)
}

func TestSafeZonesHideRegionOfUserWithoutListingOrSharedTrade(t *testing.T) {
	t.Parallel()
	fixture := apitest.NewTradeFixture(t)
	fixture.CreateProposedTrade()

	response := fixture.Server.CreateUser().Get(madridZonesPath + "&counterpartyId=" + fixture.Proposer.ID.String())

	response.AssertError(http.StatusNotFound, api.ErrorCodeNotFound)
}

func TestOwnerCanRankSafeZonesForProposer(t *testing.T) {
	t.Parallel()
	fixture := apitest.NewTradeFixture(t)
	fixture.CreateProposedTrade()

	actual := listZoneNames(fixture.Owner, madridZonesPath+"&counterpartyId="+fixture.Proposer.ID.String())

	assert.NotEmpty(t, actual)
}

func TestUnapprovedZoneIsNeitherListedNorUsable(t *testing.T) {
	t.Parallel()
	fixture := apitest.NewTradeFixture(t)
	proposal := fixture.NewProposal()

	setApprovalState(t, fixture.Server, safezone.ApprovalStatePending)

	assert.Empty(t, listZoneNames(fixture.Proposer, madridZonesPath))
	fixture.Proposer.Post("/trades", proposal).AssertError(http.StatusNotFound, api.ErrorCodeNotFound)
}

func TestSavingZoneAgainUpdatesItInPlace(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	zoneID := server.SaveSafeZone("Sol", geo.Point{Lat: 40.417, Lng: -3.703})

	savedID := server.SaveSafeZone("Sol", geo.Point{Lat: 40.42, Lng: -3.70})

	expected := []api.NearbySafeZone{{ID: zoneID, Name: "Sol", PlaceRef: "test:Sol", Lat: 40.42, Lng: -3.70, Category: api.SafeZoneCategoryStore}}
	assert.Equal(t, zoneID, savedID)
	assert.Equal(t, expected, apitest.DecodeBody[api.NearbySafeZonePage](server.CreateUser().Get(madridZonesPath)).Items)
}

func TestSavingRejectedZoneAgainDoesNotApproveIt(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	server.SaveSafeZone("Sol", apitest.ZonePosition)
	setApprovalState(t, server, safezone.ApprovalStateRejected)

	server.SaveSafeZone("Sol", apitest.ZonePosition)

	assert.Empty(t, listZoneNames(server.CreateUser(), madridZonesPath))
}

func setApprovalState(t *testing.T, server *apitest.Server, state safezone.ApprovalState) {
	t.Helper()
	require.NoError(t, server.App.DB.Exec("UPDATE safe_zones SET approval_state = ?", state).Error)
}

func listZoneNames(user *apitest.User, path string) []string {
	zones := apitest.DecodeBody[api.NearbySafeZonePage](user.Get(path)).Items
	return lo.Map(zones, func(zone api.NearbySafeZone, _ int) string { return zone.Name })
}
