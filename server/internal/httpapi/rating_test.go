package httpapi_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/samber/lo/parallel"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"trocarta/server/internal/api"
	"trocarta/server/internal/apitest"
)

func TestRatingsRaiseEachProfilesCount(t *testing.T) {
	t.Parallel()
	fixture := apitest.NewTradeFixture(t)
	trade := fixture.CreateCompletedTrade()

	postRating(fixture.Owner, trade, 4).RequireStatus(http.StatusOK)
	postRating(fixture.Proposer, trade, 4).RequireStatus(http.StatusOK)

	assert.Equal(t, []int{1, 1}, []int{fixture.Owner.GetMe().RatingCount, fixture.Proposer.GetMe().RatingCount})
}

func TestSecondRatingIsRefused(t *testing.T) {
	t.Parallel()
	fixture := apitest.NewTradeFixture(t)
	trade := fixture.CreateCompletedTrade()
	postRating(fixture.Owner, trade, 4).RequireStatus(http.StatusOK)

	postRating(fixture.Owner, trade, 1).AssertError(http.StatusConflict, api.ErrorCodeAlreadyRated)
}

func TestConcurrentRatingsCountOnce(t *testing.T) {
	t.Parallel()
	fixture := apitest.NewTradeFixture(t)
	trade := fixture.CreateCompletedTrade()

	statuses := parallel.Times(5, func(int) int { return postRating(fixture.Owner, trade, 5).Status })

	assert.Equal(t, map[int]int{http.StatusOK: 1, http.StatusConflict: 4}, lo.CountValues(statuses))
	assert.Equal(t, 1, fixture.Proposer.GetMe().RatingCount)
}

func TestRatingRequiresCompletedTrade(t *testing.T) {
	t.Parallel()
	fixture := apitest.NewTradeFixture(t)
	postRating(fixture.Owner, fixture.CreateAcceptedTrade(), 4).AssertError(http.StatusConflict, api.ErrorCodeInvalidTradeState)
}

func TestRatingWindowIsFourteenDays(t *testing.T) {
	t.Parallel()
	fixture := apitest.NewTradeFixture(t)
	trade := fixture.CreateCompletedTrade()

	fixture.Server.Clock.Advance(14*24*time.Hour - time.Hour)
	inside := postRating(fixture.Proposer, trade, 4)
	fixture.Server.Clock.Advance(2 * time.Hour)
	outside := postRating(fixture.Owner, trade, 4)

	inside.RequireStatus(http.StatusOK)
	outside.AssertError(http.StatusConflict, api.ErrorCodeRatingWindowClosed)
}

func TestTradeShowsOnlyOwnRating(t *testing.T) {
	t.Parallel()
	fixture := apitest.NewTradeFixture(t)
	trade := fixture.CreateCompletedTrade()

	postRating(fixture.Owner, trade, 4).RequireStatus(http.StatusOK)

	ownerView, proposerView := fixture.Owner.GetTrade(trade.ID), fixture.Proposer.GetTrade(trade.ID)
	assert.Equal(t, []*int{new(4), nil}, []*int{ownerView.MyRatingStars, proposerView.MyRatingStars})
	assert.Equal(t, []bool{false, true}, []bool{ownerView.CanRate, proposerView.CanRate})
}

func TestRatingAverageHasOneDecimal(t *testing.T) {
	t.Parallel()
	fixture := apitest.NewTradeFixture(t)
	rateOwner(fixture, 5, 5, 4)

	assert.Equal(t, new(4.7), fixture.Owner.GetMe().RatingAvg)
}

func TestRatingShowsAuthorAndTrimmedComment(t *testing.T) {
	t.Parallel()
	fixture := apitest.NewTradeFixture(t)
	fixture.Proposer.PostTradeAction(fixture.CreateCompletedTrade(), "rating", api.NewRating{Stars: 5, Comment: new(" Muy puntual ")}).RequireStatus(http.StatusOK)

	actual := listRatings(fixture.Server.CreateUser(), fixture.Owner.ID, "").Items[0]

	assert.Equal(t, fixture.Proposer.ID, actual.Rater.ID)
	assert.Equal(t, new("Muy puntual"), actual.Comment)
}

func TestReceivedRatingsPageNewestFirst(t *testing.T) {
	t.Parallel()
	fixture := apitest.NewTradeFixture(t)
	rateOwner(fixture, append([]int{1}, lo.Times(20, func(int) int { return 5 })...)...)

	firstPage := listRatings(fixture.Proposer, fixture.Owner.ID, "")
	secondPage := listRatings(fixture.Proposer, fixture.Owner.ID, "?cursor="+*firstPage.NextCursor)

	require.Len(t, secondPage.Items, 1)
	assert.Equal(t, 1, secondPage.Items[0].Stars)
}

func postRating(user *apitest.User, trade api.Trade, stars int) apitest.Response {
	return user.PostTradeAction(trade, "rating", api.NewRating{Stars: stars})
}

// rateOwner completes one trade for each of starCounts, which the proposer then rates.
func rateOwner(fixture *apitest.TradeFixture, starCounts ...int) {
	listing := fixture.Owner.AddListedCard(apitest.LightningBoltID, len(starCounts))
	for _, stars := range starCounts {
		trade := fixture.CompleteTrade(fixture.Owner.AcceptTrade(fixture.Proposer.ProposeTrade(fixture.Proposer.NewProposal(listing.ID))))
		postRating(fixture.Proposer, trade, stars).RequireStatus(http.StatusOK)
	}
}

func listRatings(viewer *apitest.User, userID uuid.UUID, query string) api.RatingPage {
	return apitest.DecodeBody[api.RatingPage](viewer.Get("/users/" + userID.String() + "/ratings" + query))
}
