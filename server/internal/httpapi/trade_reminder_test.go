package httpapi_test

import (
	"testing"
	"time"

	"github.com/samber/lo"
	"github.com/samber/lo/parallel"
	"github.com/stretchr/testify/assert"

	"trocarta/server/internal/api"
	"trocarta/server/internal/apitest"
)

func TestConcurrentRunsRemindBothPartiesOnce(t *testing.T) {
	t.Parallel()
	fixture := apitest.NewTradeFixture(t)
	trade := fixture.Owner.AcceptTrade(proposeMeetingIn(fixture, 3*time.Hour))

	parallel.ForEach(lo.Range(4), func(_, _ int) { sendRemindersAt(t, fixture, trade.MeetAt.Add(-59*time.Minute)) })

	assert.Equal(t, []int{1, 1}, countReminders(fixture))
}

func TestNoReminderMoreThanOneHourBeforeMeeting(t *testing.T) {
	t.Parallel()
	fixture := apitest.NewTradeFixture(t)
	trade := fixture.Owner.AcceptTrade(proposeMeetingIn(fixture, 3*time.Hour))

	sendRemindersAt(t, fixture, trade.MeetAt.Add(-61*time.Minute))

	assert.Equal(t, []int{0, 0}, countReminders(fixture))
}

func TestNoReminderAfterMeetingTime(t *testing.T) {
	t.Parallel()
	fixture := apitest.NewTradeFixture(t)
	trade := fixture.Owner.AcceptTrade(proposeMeetingIn(fixture, 3*time.Hour))

	sendRemindersAt(t, fixture, trade.MeetAt.Add(time.Minute))

	assert.Equal(t, []int{0, 0}, countReminders(fixture))
}

func TestNoReminderForCancelledTrade(t *testing.T) {
	t.Parallel()
	fixture := apitest.NewTradeFixture(t)
	trade := fixture.Owner.CancelTrade(fixture.Owner.AcceptTrade(proposeMeetingIn(fixture, 3*time.Hour)))

	sendRemindersAt(t, fixture, trade.MeetAt.Add(-59*time.Minute))

	assert.Equal(t, []int{0, 0}, countReminders(fixture))
}

func TestNoReminderForTradeAcceptedWithinLastHour(t *testing.T) {
	t.Parallel()
	fixture := apitest.NewTradeFixture(t)
	trade := fixture.Owner.AcceptTrade(proposeMeetingIn(fixture, 45*time.Minute))

	sendRemindersAt(t, fixture, trade.MeetAt.Add(-30*time.Minute))

	assert.Equal(t, []int{0, 0}, countReminders(fixture))
}

func proposeMeetingIn(fixture *apitest.TradeFixture, delay time.Duration) api.Trade {
	proposal := fixture.NewProposal()
	proposal.MeetAt = fixture.Server.Clock.Now().Add(delay)
	return fixture.Proposer.ProposeTrade(proposal)
}

func sendRemindersAt(t *testing.T, fixture *apitest.TradeFixture, now time.Time) {
	fixture.Server.Clock.SetTime(now)
	assert.NoError(t, fixture.Server.App.Trades.SendReminders(t.Context()))
}

// countReminders returns the owner's count and the proposer's.
func countReminders(fixture *apitest.TradeFixture) []int {
	return lo.Map([]*apitest.User{fixture.Owner, fixture.Proposer}, func(user *apitest.User, _ int) int {
		return lo.Count(user.ListNotificationKinds(), "meeting_reminder")
	})
}
