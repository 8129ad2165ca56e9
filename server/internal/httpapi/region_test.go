package httpapi_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"trocarta/server/internal/api"
	"trocarta/server/internal/apitest"
)

func TestDeleteRegionRemovesIt(t *testing.T) {
	t.Parallel()
	user := apitest.StartServer(t).CreateProUser()
	expected := user.GetMe().Regions
	regionID := addRegion(user, toledoRegion)

	actual := apitest.DecodeBody[api.User](user.Delete("/me/regions/" + regionID.String())).Regions

	assert.Equal(t, expected, actual)
}

func TestHomeRegionCannotBeDeleted(t *testing.T) {
	t.Parallel()
	user := apitest.StartServer(t).CreateUser()

	response := user.Delete("/me/regions/" + user.GetMe().HomeRegionID.String())

	response.AssertError(http.StatusBadRequest, api.ErrorCodeInvalidInput)
}

func TestAnotherUsersRegionCannotBeDeleted(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	regionID := addRegion(server.CreateProUser(), toledoRegion)

	response := server.CreateUser().Delete("/me/regions/" + regionID.String())

	response.AssertError(http.StatusNotFound, api.ErrorCodeNotFound)
}

func TestListingsMoveToNewHomeRegion(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	owner := server.CreateProUser()
	addListings(owner, 1)
	regionID := addRegion(owner, toledoRegion)

	actual := apitest.DecodeBody[api.User](owner.Patch("/me", map[string]uuid.UUID{"homeRegionId": regionID}))

	assert.Equal(t, &regionID, actual.HomeRegionID)
	assert.Equal(t, []api.MapPin{newMapPin(toledoRegion, 1)}, listMapPins(server.CreateUserInRegion(toledoRegion), spainMapPath))
}

func TestAnotherUsersRegionAsHomeChangesNothing(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	user := server.CreateUser()
	expected := user.GetMe()

	response := user.Patch("/me", map[string]any{"displayName": "Otro nombre", "homeRegionId": server.CreateUser().GetMe().HomeRegionID})

	response.AssertError(http.StatusNotFound, api.ErrorCodeNotFound)
	assert.Equal(t, expected, user.GetMe())
}
