package httpapi_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/samber/lo"
	"github.com/samber/lo/parallel"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"trocarta/server/internal/api"
	"trocarta/server/internal/apitest"
)

func TestAcceptReservesBothSides(t *testing.T) {
	t.Parallel()
	fixture := apitest.NewTradeFixture(t)
	trade := fixture.CreateProposedTrade()

	actual := fixture.Owner.AcceptTrade(trade)

	assert.Equal(t, api.TradeStateAccepted, actual.State)
	assert.Equal(t, []int{1, 1, 1}, getReservedQuantities(fixture))
}

func TestProposerAcceptsCounteroffer(t *testing.T) {
	t.Parallel()
	fixture := apitest.NewTradeFixture(t)
	trade := fixture.CreateProposedTrade()
	trade = fixture.Owner.CounterTrade(trade, fixture.Owner.NewCounteroffer(trade))

	actual := fixture.Proposer.AcceptTrade(trade)

	assert.Equal(t, api.TradeStateAccepted, actual.State)
}

func TestAcceptRejectsOwnOffer(t *testing.T) {
	t.Parallel()
	fixture := apitest.NewTradeFixture(t)
	fixture.Proposer.PostAcceptance(fixture.CreateProposedTrade()).AssertError(http.StatusConflict, api.ErrorCodeOwnOffer)
}

func TestAcceptRejectsStaleRevision(t *testing.T) {
	t.Parallel()
	fixture := apitest.NewTradeFixture(t)
	trade := fixture.CreateProposedTrade()
	fixture.Proposer.CounterTrade(trade, fixture.Proposer.NewCounteroffer(trade))

	fixture.Owner.PostAcceptance(trade).AssertError(http.StatusConflict, api.ErrorCodeStaleRevision)
}

func TestAcceptRequiresFutureMeeting(t *testing.T) {
	t.Parallel()
	fixture := apitest.NewTradeFixture(t)
	trade := fixture.CreateProposedTrade()
	fixture.Server.Clock.SetTime(trade.MeetAt.Add(time.Second))

	fixture.Owner.PostAcceptance(trade).AssertError(http.StatusConflict, api.ErrorCodeMeetingTimePassed)
}

func TestAcceptRejectsRegradedCardBeforeSweep(t *testing.T) {
	t.Parallel()
	fixture := apitest.NewTradeFixture(t)
	trade := fixture.CreateProposedTrade()
	// An edit through the API would cancel the proposal at once.
	require.NoError(t, fixture.Server.App.DB.Exec("UPDATE owned_cards SET condition = 'HP' WHERE id = ?", fixture.OfferedCardID).Error)

	fixture.Owner.PostAcceptance(trade).AssertError(http.StatusConflict, api.ErrorCodeCardChanged)
}

func TestFailedAcceptReservesNothing(t *testing.T) {
	t.Parallel()
	fixture := apitest.NewTradeFixture(t)
	trade := fixture.CreateProposedTrade()
	thirdUser := fixture.Server.CreateUser()
	thirdListing := thirdUser.AddListedCard(apitest.LightningBoltID, 1)
	thirdUser.AcceptTrade(fixture.Proposer.ProposeTrade(fixture.Proposer.NewProposal(thirdListing.ID, apitest.NewCardLine(fixture.OfferedCardID, 1))))

	fixture.Owner.PostAcceptance(trade).AssertError(http.StatusConflict, api.ErrorCodeInsufficientQuantity)

	assert.Zero(t, fixture.Owner.GetListing(fixture.Listing.ID).ReservedQty)
}

func TestConcurrentAcceptsOfSingleCopySucceedOnce(t *testing.T) {
	t.Parallel()
	fixture := apitest.NewTradeFixture(t)
	trades := lo.Times(20, func(int) api.Trade {
		proposer := fixture.Server.CreateUser()
		return proposer.ProposeTrade(proposer.NewProposal(fixture.Listing.ID))
	})

	statuses := parallel.Map(trades, func(trade api.Trade, _ int) int { return fixture.Owner.PostAcceptance(trade).Status })

	assert.Equal(t, map[int]int{http.StatusOK: 1, http.StatusConflict: 19}, lo.CountValues(statuses))
	assert.Equal(t, 1, fixture.Owner.GetOwnedCard(fixture.Listing.OwnedCardID).ReservedQty)
}

func TestConcurrentAcceptsOfOneTradeReserveOnce(t *testing.T) {
	t.Parallel()
	fixture := apitest.NewTradeFixture(t)
	listing := fixture.Owner.AddListedCard(apitest.LightningBoltID, 20)
	trade := fixture.Proposer.ProposeTrade(fixture.Proposer.NewProposal(listing.ID))

	statuses := parallel.Times(20, func(int) int { return fixture.Owner.PostAcceptance(trade).Status })

	assert.Equal(t, map[int]int{http.StatusOK: 1, http.StatusConflict: 19}, lo.CountValues(statuses))
	assert.Equal(t, 1, fixture.Owner.GetListing(listing.ID).ReservedQty)
}

func TestOwnerDeclinesProposal(t *testing.T) {
	t.Parallel()
	fixture := apitest.NewTradeFixture(t)
	actual := apitest.DecodeBody[api.Trade](fixture.Owner.PostTradeAction(fixture.CreateProposedTrade(), "decline", nil))

	assert.Equal(t, api.TradeStateDeclined, actual.State)
}

func TestProposerCannotDecline(t *testing.T) {
	t.Parallel()
	fixture := apitest.NewTradeFixture(t)
	fixture.Proposer.PostTradeAction(fixture.CreateProposedTrade(), "decline", nil).AssertError(http.StatusConflict, api.ErrorCodeInvalidTradeState)
}

func TestAcceptedTradeCannotBeDeclined(t *testing.T) {
	t.Parallel()
	fixture := apitest.NewTradeFixture(t)
	fixture.Owner.PostTradeAction(fixture.CreateAcceptedTrade(), "decline", nil).AssertError(http.StatusConflict, api.ErrorCodeInvalidTradeState)
}

func TestCancelAfterCheckInReleasesReservation(t *testing.T) {
	t.Parallel()
	fixture := apitest.NewTradeFixture(t)
	trade := fixture.Owner.CheckIn(fixture.CreateAcceptedTrade())

	actual := fixture.Proposer.CancelTrade(trade)

	assert.Equal(t, api.TradeStateCancelled, actual.State)
	assert.Equal(t, []int{0, 0, 0}, getReservedQuantities(fixture))
}

func TestCancellingProposalKeepsAnotherTradesReservation(t *testing.T) {
	t.Parallel()
	fixture := apitest.NewTradeFixture(t)
	proposedTrade := fixture.CreateProposedTrade()
	fixture.CreateAcceptedTrade()

	fixture.Proposer.CancelTrade(proposedTrade)

	assert.Equal(t, []int{1, 1, 1}, getReservedQuantities(fixture))
}

func TestRetriedCancellationReleasesNoOtherReservation(t *testing.T) {
	t.Parallel()
	fixture := apitest.NewTradeFixture(t)
	trade := fixture.Proposer.CancelTrade(fixture.CreateAcceptedTrade())
	fixture.CreateAcceptedTrade()

	actual := fixture.Proposer.CancelTrade(trade)

	assert.Equal(t, trade.LastMessage, actual.LastMessage)
	assert.Equal(t, []int{1, 1, 1}, getReservedQuantities(fixture))
}

func TestRetriedDeclineReturnsUnchangedTrade(t *testing.T) {
	t.Parallel()
	fixture := apitest.NewTradeFixture(t)
	expected := apitest.DecodeBody[api.Trade](fixture.Owner.PostTradeAction(fixture.CreateProposedTrade(), "decline", nil))

	actual := apitest.DecodeBody[api.Trade](fixture.Owner.PostTradeAction(expected, "decline", nil))

	assert.Equal(t, expected, actual)
}

func TestCompletedTradeCannotBeCancelled(t *testing.T) {
	t.Parallel()
	fixture := apitest.NewTradeFixture(t)
	fixture.Owner.PostTradeAction(fixture.CreateCompletedTrade(), "cancel", nil).AssertError(http.StatusConflict, api.ErrorCodeInvalidTradeState)
}

// getReservedQuantities returns those of the listing, the listed card and the offered card.
func getReservedQuantities(fixture *apitest.TradeFixture) []int {
	return []int{
		fixture.Owner.GetListing(fixture.Listing.ID).ReservedQty,
		fixture.Owner.GetOwnedCard(fixture.Listing.OwnedCardID).ReservedQty,
		fixture.Proposer.GetOwnedCard(fixture.OfferedCardID).ReservedQty,
	}
}
