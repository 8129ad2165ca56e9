package httpapi_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"trocarta/server/internal/api"
	"trocarta/server/internal/apitest"
	"trocarta/server/internal/geo"
)

func TestCounterofferReplacesEveryTerm(t *testing.T) {
	t.Parallel()
	fixture := apitest.NewTradeFixture(t)
	trade := fixture.CreateProposedTrade()
	counteroffer := fixture.Owner.NewCounteroffer(trade)
	counteroffer.OfferedItems = []api.TradeLine{apitest.NewCardLine(fixture.Owner.AddCard(apitest.LightningBoltID, 3), 2)}
	counteroffer.Cash = apitest.NewCash(fixture.Owner.ID, "7.50")
	counteroffer.SafeZoneID = fixture.Server.SaveSafeZone("Biblioteca", geo.Point{Lat: 40.43, Lng: -3.69})
	counteroffer.MeetAt = trade.MeetAt.Add(24 * time.Hour)

	actual := fixture.Owner.CounterTrade(trade, counteroffer)

	assert.Equal(t, api.TradeStateCountered, actual.State)
	assert.Equal(t, 2, actual.Revision)
	assert.Equal(t, fixture.Owner.ID, actual.OfferAuthorID)
	assert.Equal(t, apitest.LightningBoltID, actual.Items[1].Card.ID)
	assert.Equal(t, counteroffer.Cash, actual.Cash)
	assert.Equal(t, "Biblioteca", actual.SafeZone.Name)
	assert.Equal(t, counteroffer.MeetAt, actual.MeetAt)
}

func TestCounteredTradeShowsPreviousOffer(t *testing.T) {
	t.Parallel()
	fixture := apitest.NewTradeFixture(t)
	trade := fixture.CreateProposedTrade()

	actual := fixture.Owner.CounterTrade(trade, fixture.Owner.NewCounteroffer(trade))

	expected := api.Offer{
		Revision: 1, OfferAuthorID: fixture.Proposer.ID, Items: trade.Items, SafeZoneID: trade.SafeZoneID, SafeZone: trade.SafeZone, MeetAt: trade.MeetAt,
	}
	assert.Equal(t, &expected, actual.PreviousOffer)
}

func TestCounterofferDirectionFollowsOwnershipNotList(t *testing.T) {
	t.Parallel()
	fixture := apitest.NewTradeFixture(t)
	trade := fixture.CreateProposedTrade()
	counteroffer := fixture.Owner.NewCounteroffer(trade)
	counteroffer.RequestedItems, counteroffer.OfferedItems = counteroffer.OfferedItems, counteroffer.RequestedItems

	actual := fixture.Owner.CounterTrade(trade, counteroffer)

	assert.ElementsMatch(t, trade.Items, actual.Items)
}

func TestCounterofferCanRequestProposersListing(t *testing.T) {
	t.Parallel()
	fixture := apitest.NewTradeFixture(t)
	trade := fixture.CreateProposedTrade()
	proposerListing := fixture.Proposer.AddListedCard(apitest.LightningBoltID, 2)
	counteroffer := fixture.Owner.NewCounteroffer(trade)
	counteroffer.RequestedItems = []api.TradeLine{apitest.NewListingLine(proposerListing.ID, 2)}

	actual := fixture.Owner.CounterTrade(trade, counteroffer).Items[0]

	assert.Equal(t, fixture.Proposer.ID, actual.FromUserID)
	assert.Equal(t, &proposerListing.ID, actual.ListingID)
}

func TestCounterofferCannotNameOtherPartysPrivateCard(t *testing.T) {
	t.Parallel()
	fixture := apitest.NewTradeFixture(t)
	trade := fixture.CreateProposedTrade()
	counteroffer := fixture.Owner.NewCounteroffer(trade)
	counteroffer.RequestedItems = []api.TradeLine{apitest.NewCardLine(fixture.Proposer.AddCard(apitest.LightningBoltID, 1), 1)}

	fixture.Owner.PostTradeAction(trade, "counter", counteroffer).AssertError(http.StatusNotFound, api.ErrorCodeNotFound)
}

func TestCounterofferCannotRaiseQuantityOfPrivateCard(t *testing.T) {
	t.Parallel()
	fixture := apitest.NewTradeFixture(t)
	fixture.Proposer.SaveCard(api.OwnedCardChanges{ID: fixture.OfferedCardID, Quantity: new(4)})
	trade := fixture.CreateProposedTrade()
	counteroffer := fixture.Owner.NewCounteroffer(trade)
	counteroffer.RequestedItems[0].Quantity = 2

	fixture.Owner.PostTradeAction(trade, "counter", counteroffer).AssertError(http.StatusConflict, api.ErrorCodeInsufficientQuantity)
}

func TestListingModeAppliesToCardNamedByOwnedCardID(t *testing.T) {
	t.Parallel()
	fixture := apitest.NewTradeFixture(t)
	setListingMode(fixture.Owner, fixture.Listing, api.ListingModeSell)
	trade := fixture.Proposer.ProposeTrade(fixture.Proposer.NewProposal(fixture.Listing.ID))
	counteroffer := fixture.Proposer.NewCounteroffer(trade)
	counteroffer.Cash, counteroffer.OfferedItems = nil, []api.TradeLine{apitest.NewCardLine(fixture.OfferedCardID, 1)}

	fixture.Proposer.PostTradeAction(trade, "counter", counteroffer).AssertError(http.StatusBadRequest, api.ErrorCodeCashRequired)
}

func TestListingModeDoesNotBindItsOwner(t *testing.T) {
	t.Parallel()
	fixture := apitest.NewTradeFixture(t)
	setListingMode(fixture.Owner, fixture.Listing, api.ListingModeSell)
	proposal := fixture.NewProposal()
	proposal.Cash = apitest.NewCash(fixture.Proposer.ID, "1.00")
	trade := fixture.Proposer.ProposeTrade(proposal)
	counteroffer := fixture.Owner.NewCounteroffer(trade)
	counteroffer.Cash = nil

	actual := fixture.Owner.CounterTrade(trade, counteroffer)

	assert.Nil(t, actual.Cash)
}

func TestCounterofferRejectsStaleRevision(t *testing.T) {
	t.Parallel()
	fixture := apitest.NewTradeFixture(t)
	trade := fixture.CreateProposedTrade()
	fixture.Proposer.CounterTrade(trade, fixture.Proposer.NewCounteroffer(trade))

	actual := fixture.Owner.PostTradeAction(trade, "counter", fixture.Owner.NewCounteroffer(trade))

	actual.AssertError(http.StatusConflict, api.ErrorCodeStaleRevision)
}

func TestAcceptedTradeCannotBeCountered(t *testing.T) {
	t.Parallel()
	fixture := apitest.NewTradeFixture(t)
	trade := fixture.CreateAcceptedTrade()

	actual := fixture.Owner.PostTradeAction(trade, "counter", fixture.Owner.NewCounteroffer(trade))

	actual.AssertError(http.StatusConflict, api.ErrorCodeInvalidTradeState)
}
