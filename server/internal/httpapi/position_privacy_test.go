package httpapi_test

import (
	"fmt"
	"log/slog"
	"net/http"
	"os"
	"path/filepath"
	"regexp"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"trocarta/server/internal/api"
	"trocarta/server/internal/apitest"
	"trocarta/server/internal/app"
)

const (
	// The exact position is 80 m from apitest.ZonePosition, so a check-in from it succeeds.
	exactLat = 40.417531
	exactLng = -3.703962
	// positionQuery is also valid for the routes that take a viewport.
	positionQuery = "?lat=40.417531&lng=-3.703962&south=40.417531&north=41&west=-3.703962&east=-3"
)

var (
	exactRegion = api.RegionInput{Name: "Casa", Lat: exactLat, Lng: exactLng, RadiusKm: 25}
	// unroundedCoordinatePattern matches a Madrid coordinate with over two decimals, but not a time's seconds.
	unroundedCoordinatePattern = regexp.MustCompile(`(?:[^:\d]|\D:)(40\.4\d{2,}|-3\.[67]\d{2,})`)
)

// listUnroundedCoordinates ignores the safe zone, which is a public place.
func listUnroundedCoordinates(text string) []string {
	var coordinates []string
	for _, match := range unroundedCoordinatePattern.FindAllStringSubmatch(text, -1) {
		if match[1] != fmt.Sprint(apitest.ZonePosition.Lat) && match[1] != fmt.Sprint(apitest.ZonePosition.Lng) {
			coordinates = append(coordinates, match[1])
		}
	}
	return coordinates
}

// responseTranscript holds the headers and the body of each recorded response.
type responseTranscript struct{ strings.Builder }

func (r *responseTranscript) recordResponse(response apitest.Response, expectedStatus int) apitest.Response {
	response.RequireStatus(expectedStatus)
	_, _ = fmt.Fprintln(r, response.Header, string(response.Body))
	return response
}

// runExactPositionScenario sends the exact position to every route that takes a user's position, in valid
// and refused requests, and completes a trade.
func runExactPositionScenario(owner, proposer *apitest.User) string {
	var transcript responseTranscript
	for _, user := range []*apitest.User{owner, proposer} {
		transcript.recordResponse(user.Post("/me/onboarding", apitest.NewOnboardingRequest(exactRegion)), http.StatusOK)
	}
	owner.SetPro(true)
	published, regionID := owner.AddListedCard(apitest.CharizardID, 1), uuid.NewString()
	transcript.recordResponse(owner.Put("/me/regions/"+regionID, exactRegion), http.StatusOK)
	transcript.recordResponse(owner.Patch("/me", map[string]string{"homeRegionId": regionID}), http.StatusOK)
	transcript.recordResponse(proposer.Put("/me/regions/"+uuid.NewString(), exactRegion), http.StatusPaymentRequired)
	transcript.recordResponse(proposer.Get("/safe-zones?lat=40.417531N&lng=-3.703962"), http.StatusBadRequest)

	trade := apitest.DecodeBody[api.Trade](transcript.recordResponse(proposer.Post("/trades", proposer.NewProposal(published.ID)), http.StatusOK))
	for _, path := range []string{
		"/explore" + positionQuery, "/explore/map" + positionQuery, "/safe-zones" + positionQuery + "&counterpartyId=" + owner.ID.String(),
		"/listings/" + published.ID.String(), "/users/" + owner.ID.String(), "/users/" + owner.ID.String() + "/listings",
	} {
		transcript.recordResponse(proposer.Get(path), http.StatusOK)
	}
	transcript.recordResponse(owner.PostAcceptance(trade), http.StatusOK)
	transcript.recordResponse(owner.PostTradeAction(trade, "check-in", api.CheckInRequest{Lat: exactLat + 0.05, Lng: exactLng, AccuracyMeters: 10}), http.StatusConflict)
	transcript.recordResponse(owner.PostTradeAction(trade, "check-in", api.CheckInRequest{Lat: exactLat, Lng: exactLng, AccuracyMeters: -1}), http.StatusBadRequest)
	for _, user := range []*apitest.User{owner, proposer} {
		transcript.recordResponse(user.PostTradeAction(trade, "check-in", api.CheckInRequest{Lat: exactLat, Lng: exactLng, AccuracyMeters: 10}), http.StatusOK)
		for _, path := range []string{"/me", "/trades", "/trades/" + trade.ID.String(), "/chats/" + trade.ChatChannelID.String(), "/notifications"} {
			transcript.recordResponse(user.Get(path), http.StatusOK)
		}
	}
	return transcript.String()
}

// readEventsUntilCompletion returns the payloads that socket receives up to the trade's completion.
func readEventsUntilCompletion(socket *apitest.Socket) string {
	var payloads strings.Builder
	for !strings.Contains(payloads.String(), `"state":"completed"`) {
		for _, event := range socket.ReadEventsUntil("trade:state") {
			payloads.Write(event.Payload)
		}
	}
	return payloads.String()
}

func TestNoOutputHoldsUnroundedUserPosition(t *testing.T) {
	t.Parallel()
	logFile, err := os.Create(filepath.Join(t.TempDir(), "server.log"))
	require.NoError(t, err)
	t.Cleanup(func() { assert.NoError(t, logFile.Close()) })
	server := apitest.StartServer(t, func(_ *app.Config, dependencies *app.Dependencies) {
		dependencies.Logger = slog.New(slog.NewJSONHandler(logFile, &slog.HandlerOptions{Level: slog.LevelDebug}))
	})
	owner, proposer := server.SignInNewUser(), server.SignInNewUser()
	ownerSocket, proposerSocket := owner.ConnectSocket(), proposer.ConnectSocket()

	responses := runExactPositionScenario(owner, proposer)

	events := readEventsUntilCompletion(ownerSocket) + readEventsUntilCompletion(proposerSocket)
	logLines, err := os.ReadFile(logFile.Name())
	require.NoError(t, err)
	require.Contains(t, string(logLines), "check-in")
	for source, text := range map[string]string{"responses": responses, "events": events, "log": string(logLines), "database": server.DumpTables()} {
		assert.Empty(t, listUnroundedCoordinates(text), source)
	}
}

func TestCoordinateScanFindsTruncatedPosition(t *testing.T) {
	t.Parallel()

	actual := listUnroundedCoordinates(`{"lat":40.418,"lng":-3.703962,"regionLat":40.42,"at":"10:00:40.417Z"}`)

	assert.Equal(t, []string{"40.418", "-3.703962"}, actual)
}

func TestSafeZoneDistancesDeriveFromRoundedPosition(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	server.SaveSafeZone("Sol", apitest.ZonePosition)
	user := server.CreateUser()
	expected := apitest.DecodeBody[api.NearbySafeZonePage](user.Get(madridZonesPath))

	actual := apitest.DecodeBody[api.NearbySafeZonePage](user.Get("/safe-zones" + positionQuery))

	assert.Equal(t, expected, actual)
}
