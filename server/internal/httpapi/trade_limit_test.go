package httpapi_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/samber/lo"
	"github.com/samber/lo/parallel"
	"github.com/stretchr/testify/assert"

	"trocarta/server/internal/api"
	"trocarta/server/internal/apitest"
)

func TestFourthOpenProposalReachesFreeLimit(t *testing.T) {
	t.Parallel()
	fixture := apitest.NewTradeFixture(t)
	fillTradeLimit(fixture.Proposer)

	actual := fixture.Proposer.Post("/trades", fixture.NewProposal()).AssertError(http.StatusPaymentRequired, api.ErrorCodeLimitReached)

	assert.Equal(t, new(api.LimitNameTrades), actual.Limit)
}

func TestProUserHasNoTradeLimit(t *testing.T) {
	t.Parallel()
	fixture := apitest.NewTradeFixture(t)
	fixture.Proposer.SetPro(true)
	fillTradeLimit(fixture.Proposer)

	fixture.CreateProposedTrade()

	assert.Equal(t, 4, fixture.Proposer.GetMe().Usage.Trades)
}

func TestUnansweredIncomingProposalDoesNotCount(t *testing.T) {
	t.Parallel()
	fixture := apitest.NewTradeFixture(t)
	fixture.CreateProposedTrade()

	assert.Zero(t, fixture.Owner.GetMe().Usage.Trades)
}

func TestCounteredTradeKeepsCountingForOwner(t *testing.T) {
	t.Parallel()
	fixture := apitest.NewTradeFixture(t)
	trade := fixture.CreateProposedTrade()

	trade = fixture.Owner.CounterTrade(trade, fixture.Owner.NewCounteroffer(trade))
	fixture.Proposer.CounterTrade(trade, fixture.Proposer.NewCounteroffer(trade))

	assert.Equal(t, 1, fixture.Owner.GetMe().Usage.Trades)
}

func TestAcceptedTradeCountsForOwner(t *testing.T) {
	t.Parallel()
	fixture := apitest.NewTradeFixture(t)
	fixture.CreateAcceptedTrade()

	assert.Equal(t, 1, fixture.Owner.GetMe().Usage.Trades)
}

func TestProposalPastItsMeetingDoesNotCount(t *testing.T) {
	t.Parallel()
	fixture := apitest.NewTradeFixture(t)
	trade := fixture.CreateProposedTrade()

	fixture.Server.Clock.SetTime(trade.MeetAt.Add(time.Second))

	assert.Zero(t, fixture.Proposer.GetMe().Usage.Trades)
}

func TestOwnerAtLimitCannotAcceptIncomingProposal(t *testing.T) {
	t.Parallel()
	fixture := apitest.NewTradeFixture(t)
	fillTradeLimit(fixture.Owner)

	fixture.Owner.PostAcceptance(fixture.CreateProposedTrade()).AssertError(http.StatusPaymentRequired, api.ErrorCodeLimitReached)
}

func TestLimitDoesNotBlockTradeThatAlreadyCounts(t *testing.T) {
	t.Parallel()
	fixture := apitest.NewTradeFixture(t)
	fixture.Proposer.SetPro(true)
	fillTradeLimit(fixture.Proposer)
	trade := fixture.CreateProposedTrade()
	trade = fixture.Owner.CounterTrade(trade, fixture.Owner.NewCounteroffer(trade))
	fixture.Proposer.SetPro(false)

	actual := fixture.Proposer.AcceptTrade(trade)

	assert.Equal(t, api.TradeStateAccepted, actual.State)
}

func TestConcurrentProposalsStayWithinLimit(t *testing.T) {
	t.Parallel()
	fixture := apitest.NewTradeFixture(t)
	proposals := lo.Times(8, func(int) api.NewTrade { return fixture.NewProposal() })

	statuses := parallel.Map(proposals, func(proposal api.NewTrade, _ int) int { return fixture.Proposer.Post("/trades", proposal).Status })

	assert.Equal(t, map[int]int{http.StatusOK: 3, http.StatusPaymentRequired: 5}, lo.CountValues(statuses))
}

func fillTradeLimit(user *apitest.User) {
	listing := user.Server.CreateUser().AddListedCard(apitest.LightningBoltID, 1)
	for range 3 {
		user.ProposeTrade(user.NewProposal(listing.ID))
	}
}
