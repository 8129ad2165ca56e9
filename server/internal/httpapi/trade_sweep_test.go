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

func TestSweepReleasesOverdueReservation(t *testing.T) {
	t.Parallel()
	fixture := apitest.NewTradeFixture(t)
	fixture.Server.Clock.SetTime(fixture.CreateAcceptedTrade().MeetAt.Add(24*time.Hour + time.Second))

	require.NoError(t, fixture.Server.App.Trades.Sweep(t.Context()))

	assert.Equal(t, []int{0, 0, 0}, getReservedQuantities(fixture))
}

func TestTradeDoesNotExpireBeforeDeadline(t *testing.T) {
	t.Parallel()
	fixture := apitest.NewTradeFixture(t)
	trade := fixture.CreateAcceptedTrade()
	fixture.Server.Clock.SetTime(trade.MeetAt.Add(24*time.Hour - time.Minute))

	require.NoError(t, fixture.Server.App.Trades.Sweep(t.Context()))

	assert.Equal(t, api.TradeStateAccepted, fixture.Owner.GetTrade(trade.ID).State)
}

func TestActionExpiresOverdueTradeWithoutSweep(t *testing.T) {
	t.Parallel()
	fixture := apitest.NewTradeFixture(t)
	trade := fixture.CreateAcceptedTrade()
	fixture.Server.Clock.SetTime(trade.MeetAt.Add(25 * time.Hour))

	fixture.Owner.PostTradeAction(trade, "cancel", nil).AssertError(http.StatusConflict, api.ErrorCodeInvalidTradeState)

	assert.Equal(t, []int{0, 0, 0}, getReservedQuantities(fixture))
}

func TestOverdueTradeReadsAsExpired(t *testing.T) {
	t.Parallel()
	fixture := apitest.NewTradeFixture(t)
	trade := fixture.CreateAcceptedTrade()

	fixture.Server.Clock.SetTime(trade.MeetAt.Add(25 * time.Hour))

	assert.Equal(t, api.TradeStateExpired, fixture.Owner.GetTrade(trade.ID).State)
}

func TestConcurrentSweepsExpireOnce(t *testing.T) {
	t.Parallel()
	fixture := apitest.NewTradeFixture(t)
	trade := fixture.CreateAcceptedTrade()
	fixture.Server.Clock.SetTime(trade.MeetAt.Add(25 * time.Hour))

	errs := parallel.Times(4, func(int) error { return fixture.Server.App.Trades.Sweep(t.Context()) })

	assert.Empty(t, lo.Compact(errs))
	assert.Equal(t, 1, lo.Count(listMessageKinds(fixture.Owner, trade), api.MessageKindExpired))
}

func TestCompletionCancelsProposalsForSameCopy(t *testing.T) {
	t.Parallel()
	fixture := apitest.NewTradeFixture(t)
	thirdUser := fixture.Server.CreateUser()
	competingTrade := thirdUser.ProposeTrade(thirdUser.NewProposal(fixture.Listing.ID))

	fixture.CreateCompletedTrade()

	assertUnfulfillable(t, thirdUser.GetTrade(competingTrade.ID))
}

func TestReservationDoesNotCancelOtherProposals(t *testing.T) {
	t.Parallel()
	fixture := apitest.NewTradeFixture(t)
	competingTrade := fixture.CreateProposedTrade()
	fixture.CreateAcceptedTrade()

	require.NoError(t, fixture.Server.App.Trades.Sweep(t.Context()))

	assert.Equal(t, api.TradeStateProposed, fixture.Owner.GetTrade(competingTrade.ID).State)
}

func TestClosingListingCancelsItsProposals(t *testing.T) {
	t.Parallel()
	fixture := apitest.NewTradeFixture(t)
	trade := fixture.CreateProposedTrade()

	closeListing(fixture.Owner, fixture.Listing)

	assertUnfulfillable(t, fixture.Proposer.GetTrade(trade.ID))
}

func TestDeletingOfferedCardCancelsProposal(t *testing.T) {
	t.Parallel()
	fixture := apitest.NewTradeFixture(t)
	trade := fixture.CreateProposedTrade()

	fixture.Proposer.ApplyEdits(fixture.Proposer.NewDeleteCardEdit(fixture.OfferedCardID))

	assertUnfulfillable(t, fixture.Owner.GetTrade(trade.ID))
}

func TestSweepCancelsProposalWhoseFollowUpWasLost(t *testing.T) {
	t.Parallel()
	fixture := apitest.NewTradeFixture(t)
	trade := fixture.CreateProposedTrade()
	require.NoError(t, fixture.Server.App.DB.Exec("UPDATE owned_cards SET condition = 'HP' WHERE id = ?", fixture.OfferedCardID).Error)

	require.NoError(t, fixture.Server.App.Trades.Sweep(t.Context()))

	assertUnfulfillable(t, fixture.Owner.GetTrade(trade.ID))
}

func TestSweepCancelsTradeAcrossBlock(t *testing.T) {
	t.Parallel()
	fixture := apitest.NewTradeFixture(t)
	trade := fixture.CreateAcceptedTrade()
	fixture.BlockProposer()

	require.NoError(t, fixture.Server.App.Trades.Sweep(t.Context()))

	assert.Equal(t, api.TradeStateCancelled, fixture.Owner.GetTrade(trade.ID).State)
}

func TestSweepCancelsTradeOfSuspendedParty(t *testing.T) {
	t.Parallel()
	fixture := apitest.NewTradeFixture(t)
	trade := fixture.CreateAcceptedTrade()
	require.NoError(t, fixture.Server.App.DB.Exec("UPDATE users SET suspended_at = now() WHERE id = ?", fixture.Proposer.ID).Error)

	require.NoError(t, fixture.Server.App.Trades.Sweep(t.Context()))

	assert.Equal(t, api.TradeStateCancelled, fixture.Owner.GetTrade(trade.ID).State)
}

func assertUnfulfillable(t *testing.T, actual api.Trade) {
	t.Helper()
	assert.Equal(t, api.TradeStateCancelled, actual.State)
	assert.Equal(t, api.MessageKindUnfulfillable, actual.LastMessage.Kind)
}
