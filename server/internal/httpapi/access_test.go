package httpapi_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/getkin/kin-openapi/routers"
	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"trocarta/server/internal/api"
	"trocarta/server/internal/apitest"
)

func TestSignedOutCallerNeitherReadsNorChangesUserData(t *testing.T) {
	t.Parallel()
	victim := createVictim(t)
	client := victim.Server.NewClient("")
	expected := victim.readState()

	for _, route := range listRoutes(t) {
		isPublic := route.Operation.Security != nil && len(*route.Operation.Security) == 0
		for _, request := range buildRequests(t, route, victim) {
			response := request.send(client)

			victim.assertNoLeak(t, request, response)
			if !isPublic {
				assert.Equal(t, http.StatusUnauthorized, response.Status, "%s %s", request.method, request.path)
			}
		}
	}
	assert.Equal(t, expected, victim.readState())
}

func TestUnrelatedUserNeitherReadsNorChangesUserData(t *testing.T) {
	t.Parallel()
	victim := createVictim(t)
	expected := victim.readState()

	for _, route := range listRoutes(t) {
		// A free user would stop at the Pro check.
		caller := victim.Server.CreateProUser()
		for _, request := range buildRequests(t, route, victim) {
			response := request.send(caller.Client)

			victim.assertNoLeak(t, request, response)
			// A write can end the caller's session, or store an id that a later response would repeat.
			if request.method != http.MethodGet && response.Status < http.StatusBadRequest {
				caller = victim.Server.CreateProUser()
			}
		}
		require.Equal(t, expected, victim.readState(), "after %s %s", route.Method, route.Path)
	}
}

func TestPrivateResourceAnswersLikeMissingOne(t *testing.T) {
	t.Parallel()
	victim := createVictim(t)
	caller := victim.Server.CreateProUser()

	for _, route := range listRoutes(t) {
		if route.Method != http.MethodGet || !strings.Contains(route.Path, "{") {
			continue
		}
		expected := requestBuilder{t: t, victim: victim, resourceID: uuid.New()}.buildRequest(route).send(caller.Client)
		for name, resourceID := range victim.privateIDs {
			actual := requestBuilder{t: t, victim: victim, resourceID: resourceID}.buildRequest(route).send(caller.Client)

			assert.Equal(t, expected.Status, actual.Status, "GET %s with the id of the %s", route.Path, name)
		}
	}
}

func listRoutes(t *testing.T) []routers.Route {
	spec, err := api.GetSharedSpec()
	require.NoError(t, err)
	var routes []routers.Route
	for _, path := range spec.Paths.InMatchingOrder() {
		pathItem := spec.Paths.Value(path)
		for method, operation := range pathItem.Operations() {
			routes = append(routes, routers.Route{Path: path, PathItem: pathItem, Method: method, Operation: operation})
		}
	}
	require.NotEmpty(t, routes)
	return routes
}

// assertNoLeak allows a response to repeat an id that the caller sent.
func (v *accessVictim) assertNoLeak(t *testing.T, request accessRequest, response apitest.Response) {
	t.Helper()
	body := string(response.Body)
	assert.NotEqual(t, http.StatusInternalServerError, response.Status, "%s %s %s", request.method, request.path, request.body)
	for _, text := range []string{privateText, v.Email, v.Token} {
		assert.NotContains(t, body, text, "%s %s", request.method, request.path)
	}
	for name, resourceID := range v.privateIDs {
		if !strings.Contains(request.path+request.body, resourceID.String()) {
			assert.NotContains(t, body, resourceID.String(), "%s %s returned the id of the %s", request.method, request.path, name)
		}
	}
}
