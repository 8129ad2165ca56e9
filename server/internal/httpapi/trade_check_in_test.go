package httpapi_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/samber/lo"
	"github.com/samber/lo/parallel"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"trocarta/server/internal/api"
	"trocarta/server/internal/apitest"
)

const metersPerLatitudeDegree = 111_195

func TestFirstCheckInStartsCheckingIn(t *testing.T) {
	t.Parallel()
	fixture := apitest.NewTradeFixture(t)
	actual := fixture.Proposer.CheckIn(fixture.CreateAcceptedTrade())

	assert.Equal(t, api.TradeStateCheckingIn, actual.State)
	assert.NotNil(t, actual.ProposerCheckInAt)
	assert.Nil(t, actual.OwnerCheckInAt)
}

func TestCheckInRequiresAcceptedTrade(t *testing.T) {
	t.Parallel()
	fixture := apitest.NewTradeFixture(t)
	fixture.Proposer.PostCheckIn(fixture.CreateProposedTrade()).AssertError(http.StatusConflict, api.ErrorCodeInvalidTradeState)
}

func TestCheckInRadiusIsTwoHundredMeters(t *testing.T) {
	t.Parallel()
	fixture := apitest.NewTradeFixture(t)
	trade := fixture.CreateAcceptedTrade()

	outside := fixture.Proposer.PostTradeAction(trade, "check-in", newCheckInRequest(205, 10))
	inside := fixture.Proposer.PostTradeAction(trade, "check-in", newCheckInRequest(195, 10))

	outside.AssertError(http.StatusConflict, api.ErrorCodeOutsideCheckInRadius)
	inside.RequireStatus(http.StatusOK)
}

func TestCheckInRejectsInaccurateFix(t *testing.T) {
	t.Parallel()
	fixture := apitest.NewTradeFixture(t)
	actual := fixture.Proposer.PostTradeAction(fixture.CreateAcceptedTrade(), "check-in", newCheckInRequest(0, 201))

	actual.AssertError(http.StatusConflict, api.ErrorCodeInaccurateLocation)
}

func TestCheckInWindowIsTwoHoursEitherSideAcrossMidnight(t *testing.T) {
	t.Parallel()
	fixture := apitest.NewTradeFixture(t)
	proposal := fixture.NewProposal()
	proposal.MeetAt = proposal.MeetAt.Truncate(24 * time.Hour).Add(48 * time.Hour)
	trade := fixture.Owner.AcceptTrade(fixture.Proposer.ProposeTrade(proposal))

	actual := lo.Map([]time.Duration{-121, -119, 119, 121}, func(minuteOffset time.Duration, _ int) bool {
		fixture.Server.Clock.SetTime(trade.MeetAt.Add(minuteOffset * time.Minute))
		return strings.Contains(string(fixture.Proposer.PostCheckIn(trade).Body), string(api.ErrorCodeOutsideCheckInWindow))
	})

	assert.Equal(t, []bool{true, false, false, true}, actual)
}

func TestCheckInsMoreThanThirtyMinutesApartDoNotComplete(t *testing.T) {
	t.Parallel()
	fixture := apitest.NewTradeFixture(t)
	trade := fixture.Proposer.CheckIn(fixture.CreateAcceptedTrade())
	fixture.Server.Clock.Advance(31 * time.Minute)

	actual := fixture.Owner.CheckIn(trade)

	assert.Equal(t, api.TradeStateCheckingIn, actual.State)
}

func TestRepeatedCheckInCompletesWithLatePartner(t *testing.T) {
	t.Parallel()
	fixture := apitest.NewTradeFixture(t)
	trade := fixture.Proposer.CheckIn(fixture.CreateAcceptedTrade())
	fixture.Server.Clock.Advance(35 * time.Minute)
	fixture.Owner.CheckIn(trade)

	actual := fixture.Proposer.CheckIn(trade)

	assert.Equal(t, api.TradeStateCompleted, actual.State)
}

func TestRepeatedCheckInRefreshesItsTime(t *testing.T) {
	t.Parallel()
	fixture := apitest.NewTradeFixture(t)
	trade := fixture.Proposer.CheckIn(fixture.CreateAcceptedTrade())
	fixture.Server.Clock.Advance(20 * time.Minute)
	fixture.Proposer.CheckIn(trade)
	fixture.Server.Clock.Advance(29 * time.Minute)

	actual := fixture.Owner.CheckIn(trade)

	assert.Equal(t, api.TradeStateCompleted, actual.State)
}

func TestCheckInAfterCompletionReturnsTradeUnchanged(t *testing.T) {
	t.Parallel()
	fixture := apitest.NewTradeFixture(t)
	expected := fixture.CreateCompletedTrade()

	actual := fixture.Proposer.CheckIn(expected)

	assert.Equal(t, expected, actual)
}

func TestSimultaneousCheckInsCompleteOnce(t *testing.T) {
	t.Parallel()
	fixture := apitest.NewTradeFixture(t)
	listing := fixture.Owner.AddListedCard(apitest.LightningBoltID, 10)
	trade := fixture.Owner.AcceptTrade(fixture.Proposer.ProposeTrade(fixture.Proposer.NewProposal(listing.ID)))
	parties := []*apitest.User{fixture.Owner, fixture.Proposer}

	statuses := parallel.Times(10, func(index int) int { return parties[index%2].PostCheckIn(trade).Status })

	assert.Equal(t, map[int]int{http.StatusOK: 10}, lo.CountValues(statuses))
	assert.Equal(t, 1, lo.Count(listMessageKinds(fixture.Owner, trade), api.MessageKindCompleted))
	assert.Equal(t, 9, fixture.Owner.GetOwnedCard(listing.OwnedCardID).Quantity)
	assert.Equal(t, 1, countCopies(fixture.Proposer)[apitest.LightningBoltID])
}

func TestCheckInPositionIsNotStored(t *testing.T) {
	t.Parallel()
	fixture := apitest.NewTradeFixture(t)
	trade := fixture.CreateAcceptedTrade()

	fixture.Proposer.PostTradeAction(trade, "check-in", api.CheckInRequest{Lat: 40.417321, Lng: -3.703876, AccuracyMeters: 5}).RequireStatus(http.StatusOK)

	actual := fixture.Server.DumpTables()
	require.Contains(t, actual, "40.4169", "the dump holds the safe zone's position")
	assert.NotRegexp(t, `[^:]40\.4173|-3\.7038`, actual)
}

func newCheckInRequest(distanceMeters, accuracyMeters float64) api.CheckInRequest {
	return api.CheckInRequest{
		Lat: apitest.ZonePosition.Lat + distanceMeters/metersPerLatitudeDegree, Lng: apitest.ZonePosition.Lng, AccuracyMeters: accuracyMeters,
	}
}
