package httpapi_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"

	"trocarta/server/internal/api"
	"trocarta/server/internal/apitest"
)

type proRequest struct {
	method string
	path   string
	body   any
}

func TestProRoutesRefuseFreeUser(t *testing.T) {
	t.Parallel()
	user := apitest.StartServer(t).CreateUser()
	listingPath := "/listings/" + user.AddListedCard(apitest.CharizardID, 1).ID.String()
	watchPath := "/watchlist/" + apitest.CharizardID
	boostedListing := apitest.NewListingRequest(user.AddCard(apitest.PikachuID, 1), 1)
	boostedListing.BoostRequested = new(true)
	listingWithPhoto := apitest.NewListingRequest(user.AddCard(apitest.LightningBoltID, 1), 1)
	listingWithPhoto.PhotoKeys = &[]uuid.UUID{uuid.New()}

	requests := map[string]proRequest{
		"boost":                  {http.MethodPut, listingPath + "/boost", api.BoostRequest{BoostRequested: true}},
		"new boosted listing":    {http.MethodPost, "/listings", boostedListing},
		"new listing with photo": {http.MethodPost, "/listings", listingWithPhoto},
		"condition filter":       {http.MethodGet, "/explore?condition=NM", nil},
		"finish filter":          {http.MethodGet, "/explore?finish=foil", nil},
		"set filter":             {http.MethodGet, "/explore?game=pokemon&set=BS", nil},
		"watchlist":              {http.MethodGet, "/watchlist", nil},
		"watch status":           {http.MethodGet, watchPath, nil},
		"watched printings":      {http.MethodGet, "/watched-printings?ids=" + apitest.CharizardID, nil},
		"new watch item":         {http.MethodPut, watchPath, api.WatchOptions{AlertsOn: true}},
		"watch item listings":    {http.MethodGet, watchPath + "/listings", nil},
		"matches":                {http.MethodGet, "/matches", nil},
		"stats":                  {http.MethodGet, "/stats", nil},
		"missing cards":          {http.MethodGet, "/stats/missing-cards?game=pokemon&set=BS", nil},
	}
	for name, request := range requests {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			client := apitest.Client{Server: user.Server, Token: user.Token, T: t}

			response := client.SendJSON(request.method, request.path, request.body)

			response.AssertError(http.StatusPaymentRequired, api.ErrorCodeProRequired)
		})
	}
}
