package httpapi_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"trocarta/server/internal/api"
	"trocarta/server/internal/apitest"
)

// matchFixture has a viewer who watches Pikachu and Charizard, and lists Lightning Bolt.
type matchFixture struct {
	server        *apitest.Server
	viewer        *apitest.User
	viewerListing api.Listing
}

func newMatchFixture(t *testing.T) matchFixture {
	server := apitest.StartServer(t)
	viewer := server.CreateWatcher(apitest.PikachuID, apitest.CharizardID)
	return matchFixture{server: server, viewer: viewer, viewerListing: viewer.AddListedCard(apitest.LightningBoltID, 1)}
}

func (f matchFixture) createTwoWayCollector() *apitest.User {
	return publishCards(f.server.CreateWatcher(apitest.LightningBoltID), apitest.PikachuID)
}

func (f matchFixture) listCollectorIDs() []uuid.UUID {
	return lo.Map(f.viewer.ListMatches(), func(match api.Match, _ int) uuid.UUID { return match.User.ID })
}

func publishCards(owner *apitest.User, catalogCardIDs ...string) *apitest.User {
	for _, catalogCardID := range catalogCardIDs {
		owner.AddListedCard(catalogCardID, 1)
	}
	return owner
}

func getListedCardIDs(listings []api.Listing) []string {
	return lo.Map(listings, func(item api.Listing, _ int) string { return item.Card.ID })
}

func TestMatchHoldsOnlyOverlapOfEachSide(t *testing.T) {
	t.Parallel()
	fixture := newMatchFixture(t)
	collector := publishCards(fixture.createTwoWayCollector(), apitest.LightningBoltID)
	publishCards(fixture.viewer, apitest.CharizardID)
	collector.WatchCards(apitest.PikachuID)
	fixture.viewer.AddCard(apitest.PikachuID, 1)
	collector.AddCard(apitest.CharizardID, 1)

	actual := fixture.viewer.ListMatches()

	require.Len(t, actual, 1)
	assert.Equal(t, []string{apitest.PikachuID}, getListedCardIDs(actual[0].TheirListings))
	assert.Equal(t, []string{apitest.LightningBoltID}, getListedCardIDs(actual[0].MyListings))
}

func TestMatchesRankTwoWayThenCardCountThenDistance(t *testing.T) {
	t.Parallel()
	fixture := newMatchFixture(t)
	farCollector := publishCards(fixture.server.CreateUserInRegion(getafeRegion), apitest.PikachuID)
	twoWayCollector := fixture.createTwoWayCollector()
	fixture.viewer.WatchCards(apitest.LightningBoltID)
	threeCardCollector := publishCards(fixture.server.CreateUserInRegion(getafeRegion), apitest.PikachuID, apitest.CharizardID, apitest.LightningBoltID)
	nearCollector := publishCards(fixture.server.CreateUser(), apitest.PikachuID)

	actual := fixture.listCollectorIDs()

	assert.Equal(t, []uuid.UUID{twoWayCollector.ID, threeCardCollector.ID, nearCollector.ID, farCollector.ID}, actual)
}

func TestMatchHoldsNewestListingOfEachWatchedCard(t *testing.T) {
	t.Parallel()
	fixture := newMatchFixture(t)
	publishCards(fixture.server.CreateUser(), apitest.PikachuID, apitest.PikachuReprintID)

	actual := fixture.viewer.ListMatches()[0]

	assert.Equal(t, []string{apitest.PikachuReprintID}, getListedCardIDs(actual.TheirListings))
}

func TestListingThatMatchesTwoItemsAppearsOnce(t *testing.T) {
	t.Parallel()
	fixture := newMatchFixture(t)
	fixture.viewer.WatchPrinting(apitest.PikachuReprintID)

	publishCards(fixture.server.CreateUser(), apitest.PikachuReprintID)

	assert.Len(t, fixture.viewer.ListMatches()[0].TheirListings, 1)
}

func TestCollectorWhoOnlyWatchesIsNoMatch(t *testing.T) {
	t.Parallel()
	fixture := newMatchFixture(t)

	fixture.server.CreateWatcher(apitest.LightningBoltID)

	assert.Empty(t, fixture.viewer.ListMatches())
}

func TestHiddenWatchlistAffectsNeitherListingsNorRanking(t *testing.T) {
	t.Parallel()
	fixture := newMatchFixture(t)
	publishCards(fixture.server.CreateUser(), apitest.PikachuID)
	collector := publishCards(fixture.server.CreateUserInRegion(getafeRegion), apitest.PikachuID)
	collector.SetPro(true)
	apitest.DecodeBody[api.User](collector.Patch("/me", api.UserChanges{SharesWatchlistOverlap: new(false)}))
	expected := fixture.viewer.ListMatches()

	collector.WatchCards(apitest.LightningBoltID)

	assert.Equal(t, expected, fixture.viewer.ListMatches())
}

func TestLapsedCollectorSharesNoOverlap(t *testing.T) {
	t.Parallel()
	fixture := newMatchFixture(t)

	fixture.createTwoWayCollector().SetPro(false)

	assert.Empty(t, fixture.viewer.ListMatches()[0].MyListings)
}

func TestReservedListingIsNotInOverlap(t *testing.T) {
	t.Parallel()
	fixture := newMatchFixture(t)
	fixture.createTwoWayCollector()

	reserveLines(fixture.viewer, newListingLine(fixture.viewerListing, 1))

	assert.Empty(t, fixture.viewer.ListMatches()[0].MyListings)
}

func TestMatchMakesValidProposal(t *testing.T) {
	t.Parallel()
	fixture := newMatchFixture(t)
	fixture.createTwoWayCollector()
	match := fixture.viewer.ListMatches()[0]

	actual := fixture.viewer.ProposeTrade(fixture.viewer.NewProposal(match.TheirListings[0].ID, apitest.NewCardLine(match.MyListings[0].OwnedCardID, 1)))

	assert.Equal(t, api.TradeStateProposed, actual.State)
}
