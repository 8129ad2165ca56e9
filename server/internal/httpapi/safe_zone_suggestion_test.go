package httpapi_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"trocarta/server/internal/api"
	"trocarta/server/internal/apitest"
	"trocarta/server/internal/safezone"
)

func newZoneSuggestion() api.SafeZoneSuggestion {
	return api.SafeZoneSuggestion{ID: uuid.New(), Name: "Tienda Luna", Lat: 40.4221, Lng: -3.7051, Category: api.SafeZoneCategoryStore}
}

func postZoneSuggestions(user *apitest.User, count int) []api.SafeZoneSuggestion {
	suggestions := make([]api.SafeZoneSuggestion, count)
	for index := range suggestions {
		suggestions[index] = newZoneSuggestion()
		user.Post("/safe-zones", suggestions[index]).RequireStatus(http.StatusNoContent)
	}
	return suggestions
}

func approveAllZones(user *apitest.User) {
	require.NoError(user.T, user.Server.App.DB.Exec("UPDATE safe_zones SET approval_state = 'approved'").Error)
}

func TestSuggestedZoneIsListedOnlyAfterApproval(t *testing.T) {
	t.Parallel()
	user := apitest.StartServer(t).CreateUser()
	postZoneSuggestions(user, 1)
	require.Empty(t, listZoneNames(user, madridZonesPath))

	approveAllZones(user)

	assert.Equal(t, []string{"Tienda Luna"}, listZoneNames(user, madridZonesPath))
}

func TestRepeatedSuggestionChangesNothing(t *testing.T) {
	t.Parallel()
	user := apitest.StartServer(t).CreateUser()
	suggestion := postZoneSuggestions(user, 1)[0]
	approveAllZones(user)
	suggestion.Name = "Mi casa"

	user.Post("/safe-zones", suggestion).RequireStatus(http.StatusNoContent)

	assert.Equal(t, []string{"Tienda Luna"}, listZoneNames(user, madridZonesPath))
}

func TestSuggestionWithAnotherUsersIDIsNotFound(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	suggestion := postZoneSuggestions(server.CreateUser(), 1)[0]

	response := server.CreateUser().Post("/safe-zones", suggestion)

	response.AssertError(http.StatusNotFound, api.ErrorCodeNotFound)
}

func TestPendingSuggestionsAreLimited(t *testing.T) {
	t.Parallel()
	user := apitest.StartServer(t).CreateUser()
	postZoneSuggestions(user, safezone.MaxPendingSuggestionCount)

	response := user.Post("/safe-zones", newZoneSuggestion())

	response.AssertError(http.StatusTooManyRequests, api.ErrorCodeRateLimited)
}

func TestApprovedSuggestionsDoNotCountTowardLimit(t *testing.T) {
	t.Parallel()
	user := apitest.StartServer(t).CreateUser()
	postZoneSuggestions(user, safezone.MaxPendingSuggestionCount)
	approveAllZones(user)

	response := user.Post("/safe-zones", newZoneSuggestion())

	response.RequireStatus(http.StatusNoContent)
}

func TestSuggestionWithBlankNameIsRejected(t *testing.T) {
	t.Parallel()
	suggestion := newZoneSuggestion()
	suggestion.Name = "    "

	response := apitest.StartServer(t).CreateUser().Post("/safe-zones", suggestion)

	assert.Equal(t, new("name"), response.AssertError(http.StatusBadRequest, api.ErrorCodeInvalidInput).Field)
}
