package httpapi_test

import (
	"encoding/json"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"trocarta/server/internal/api"
	"trocarta/server/internal/apitest"
)

// fullPageItemCount fills the pages of 20 and 30 items.
const fullPageItemCount = 30

// listFixture is a viewer whose lists all grow together, each item with another user and another card.
type listFixture struct {
	viewer         *apitest.User
	catalogCardIDs []string
	trade          api.Trade
	preview        api.Import
}

type pageCost struct{ itemCount, queryCount int }

func newListFixture(t *testing.T) *listFixture {
	server := apitest.StartServer(t)
	fixture := &listFixture{viewer: server.CreateWatcher(apitest.PikachuID)}
	require.NoError(t, server.App.DB.Raw(`SELECT min(id) FROM catalog_cards WHERE game_id = 'magic' GROUP BY name_key LIMIT ?`,
		fullPageItemCount).Scan(&fixture.catalogCardIDs).Error)
	require.NoError(t, server.App.DB.Exec(`INSERT INTO reference_prices SELECT id, 'normal', 1, 'test', now() FROM catalog_cards;
		UPDATE catalog_versions SET version = version + 1`).Error)
	require.NoError(t, server.App.Catalog.Refresh(t.Context()))
	return fixture
}

func (f *listFixture) addItems(index int) {
	viewer, server, catalogCardID := f.viewer, f.viewer.Server, f.catalogCardIDs[index]
	region := apitest.Madrid
	region.Lng += float64(index-fullPageItemCount/2) / 100
	partner := server.CreateUserInRegion(region)
	partner.SetPro(true)
	partner.WatchCards(catalogCardID)
	ownListing := viewer.AddListedCard(catalogCardID, 1)
	partnerListing := partner.AddListedCard(apitest.PikachuID, 2)
	viewer.WatchCards(catalogCardID)
	f.trade = partner.CheckIn(viewer.CheckIn(partner.AcceptTrade(viewer.ProposeTrade(viewer.NewProposal(partnerListing.ID)))))
	partner.PostTradeAction(f.trade, "rating", api.NewRating{Stars: 5}).RequireStatus(http.StatusOK)
	partner.ProposeTrade(partner.NewProposal(ownListing.ID))
	viewer.Put("/blocks/"+server.CreateUser().ID.String(), nil).RequireStatus(http.StatusNoContent)
	viewer.Post("/reports", api.NewReport{ID: uuid.New(), TargetUserID: partner.ID, Reason: api.ReportReasonSpam}).RequireStatus(http.StatusOK)
	server.SaveSafeZone(catalogCardID, apitest.ZonePosition)
	f.preview = viewer.ImportContent("Trocarta ID,Name\n" + strings.Join(f.catalogCardIDs[:index+1], ",Card\n") + ",Card\n")
	// The limit on reports applies to one day.
	server.Clock.Advance(3 * time.Hour)
}

func (f *listFixture) measurePages() map[string]pageCost {
	userPath := "/users/" + f.viewer.ID.String()
	paths := lo.SliceToMap([]string{
		"/listings", userPath + "/listings", userPath + "/ratings", "/explore", "/explore/map?south=40.3&north=40.5&west=-3.9&east=-3.5",
		"/safe-zones?lat=40.42&lng=-3.7", "/trades?scope=open", "/trades?scope=closed", "/watchlist", "/watchlist/" + apitest.PikachuID + "/listings",
		"/matches", "/notifications", "/blocks", "/reports", "/imports", "/collection", "/collection/prices", "/stats",
	}, func(path string) (string, string) { return path, path })
	paths["import rows"] = "/imports/" + f.preview.ID.String() + "/rows?status=matched"
	paths["prices"] = "/prices?ids=" + strings.Join(f.catalogCardIDs[:f.preview.MatchedQuantity], ",")
	return lo.MapValues(paths, func(path, _ string) pageCost { return measurePage(f.viewer, path) })
}

func measurePage(user *apitest.User, path string) pageCost {
	var page struct{ Items, Cards, Prices, TopCards []json.RawMessage }
	queryCount := user.Server.CountQueries(func() { require.NoError(user.T, json.Unmarshal(user.Get(path).Body, &page)) })
	return pageCost{itemCount: len(page.Items) + len(page.Cards) + len(page.Prices) + len(page.TopCards), queryCount: queryCount}
}

func assertSameQueryCount(t *testing.T, name string, shortPage, fullPage pageCost) {
	assert.Positive(t, shortPage.itemCount, name)
	assert.Greater(t, fullPage.itemCount, shortPage.itemCount, name)
	assert.Equal(t, shortPage.queryCount, fullPage.queryCount, name)
}

func TestListQueryCountsDoNotGrowWithPageSize(t *testing.T) {
	t.Parallel()
	fixture := newListFixture(t)
	fixture.addItems(0)
	shortPages := fixture.measurePages()

	for index := 1; index < fullPageItemCount; index++ {
		fixture.addItems(index)
	}

	for name, fullPage := range fixture.measurePages() {
		assertSameQueryCount(t, name, shortPages[name], fullPage)
	}
}

func TestMessageQueryCountDoesNotGrowWithPageSize(t *testing.T) {
	t.Parallel()
	fixture := apitest.NewTradeFixture(t)
	channelID := fixture.CreateProposedTrade().ChatChannelID
	shortPage := measurePage(fixture.Owner, "/chats/"+channelID.String())

	socket := fixture.Proposer.ConnectSocket()
	for range 49 {
		socket.SendMessage(channelID, "Hola")
	}

	require.Positive(t, shortPage.queryCount)
	assertSameQueryCount(t, "messages", shortPage, measurePage(fixture.Owner, "/chats/"+channelID.String()))
}
