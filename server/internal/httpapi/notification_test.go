package httpapi_test

import (
	"errors"
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo/parallel"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"trocarta/server/internal/api"
	"trocarta/server/internal/apitest"
	"trocarta/server/internal/database"
	"trocarta/server/internal/notification"
)

func TestProposalNotificationNamesActorAndTrade(t *testing.T) {
	t.Parallel()
	fixture := apitest.NewTradeFixture(t)

	trade := fixture.CreateProposedTrade()

	actual := fixture.Owner.ListNotifications()
	require.Len(t, actual, 1)
	assert.Equal(t, []uuid.UUID{fixture.Proposer.ID, trade.ID}, []uuid.UUID{actual[0].Actor.ID, *actual[0].TradeID})
}

func TestEachTradeStepNotifiesOnlyOtherParty(t *testing.T) {
	t.Parallel()
	fixture := apitest.NewTradeFixture(t)
	trade := fixture.CreateProposedTrade()

	trade = fixture.Owner.CounterTrade(trade, fixture.Owner.NewCounteroffer(trade))
	trade = fixture.CompleteTrade(fixture.Proposer.AcceptTrade(trade))
	postRating(fixture.Owner, trade, 5).RequireStatus(http.StatusOK)

	assertNotificationKinds(t, fixture.Owner, "trade_completed", "trade_accepted", "trade_proposed")
	assertNotificationKinds(t, fixture.Proposer, "rating_received", "trade_checked_in", "trade_countered")
}

func TestDeclineNotifiesProposer(t *testing.T) {
	t.Parallel()
	fixture := apitest.NewTradeFixture(t)

	fixture.Owner.PostTradeAction(fixture.CreateProposedTrade(), "decline", nil).RequireStatus(http.StatusOK)

	assertNotificationKinds(t, fixture.Proposer, "trade_declined")
}

func TestCancellationNotifiesOtherParty(t *testing.T) {
	t.Parallel()
	fixture := apitest.NewTradeFixture(t)

	fixture.Owner.CancelTrade(fixture.CreateProposedTrade())

	assertNotificationKinds(t, fixture.Proposer, "trade_cancelled")
}

func TestExpiryNotifiesBothParties(t *testing.T) {
	t.Parallel()
	fixture := apitest.NewTradeFixture(t)
	trade := fixture.CreateAcceptedTrade()
	fixture.Server.Clock.SetTime(trade.MeetAt.Add(25 * time.Hour))

	require.NoError(t, fixture.Server.App.Trades.Sweep(t.Context()))

	assertNotificationKinds(t, fixture.Owner, "trade_expired", "trade_proposed")
	assertNotificationKinds(t, fixture.Proposer, "trade_expired", "trade_accepted")
}

func TestRefreshedCheckInDoesNotNotifyAgain(t *testing.T) {
	t.Parallel()
	fixture := apitest.NewTradeFixture(t)
	trade := fixture.Owner.CheckIn(fixture.CreateAcceptedTrade())

	fixture.Owner.CheckIn(trade)

	assertNotificationKinds(t, fixture.Proposer, "trade_checked_in", "trade_accepted")
}

func TestBlockLeavesOnlyCancellationInBlockedPartysInbox(t *testing.T) {
	t.Parallel()
	fixture := apitest.NewTradeFixture(t)
	fixture.CreateAcceptedTrade()
	fixture.BlockProposer()

	require.NoError(t, fixture.Server.App.Trades.Sweep(t.Context()))

	assertNotificationKinds(t, fixture.Proposer, "trade_cancelled")
	assertNotificationKinds(t, fixture.Owner)
}

func TestCancellationForUnavailableCardNamesOtherParty(t *testing.T) {
	t.Parallel()
	fixture := apitest.NewTradeFixture(t)
	fixture.CreateProposedTrade()

	fixture.Owner.Post("/listings/"+fixture.Listing.ID.String()+"/close", nil).RequireStatus(http.StatusOK)

	actual := fixture.Proposer.ListNotifications()
	require.Len(t, actual, 1)
	require.NotNil(t, actual[0].Actor)
	assert.Equal(t, fixture.Owner.ID, actual[0].Actor.ID)
}

func TestRollbackStoresNoNotification(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	user, expectedErr := server.CreateUser(), errors.New("rollback")

	actualErr := database.Transact(t.Context(), server.App.DB, func(tx *database.Tx) error {
		require.NoError(t, server.App.Notifications.NotifyUsers(tx, notification.Content{Kind: notification.KindTradeCancelled}, user.ID))
		return expectedErr
	})

	require.ErrorIs(t, actualErr, expectedErr)
	assertNotificationKinds(t, user)
}

func TestConcurrentUnreadMessagesCollapse(t *testing.T) {
	t.Parallel()
	fixture := apitest.NewTradeFixture(t)
	trade := fixture.CreateProposedTrade()

	parallel.ForEach([]int{1, 2, 3}, func(messageCount, _ int) { storeMessages(fixture.Owner, trade, messageCount) })

	assertNotificationKinds(t, fixture.Proposer, "message")
}

func TestCollapsedMessageMovesToTopOfInbox(t *testing.T) {
	t.Parallel()
	fixture := apitest.NewTradeFixture(t)
	trade := fixture.CreateProposedTrade()
	storeMessages(fixture.Owner, trade, 1)
	fixture.Owner.AcceptTrade(trade)

	storeMessages(fixture.Owner, trade, 1)

	assertNotificationKinds(t, fixture.Proposer, "message", "trade_accepted")
}

func TestMessageAfterReadingIsNewNotification(t *testing.T) {
	t.Parallel()
	fixture := apitest.NewTradeFixture(t)
	trade := fixture.CreateProposedTrade()
	storeMessages(fixture.Owner, trade, 1)
	markRead(fixture.Proposer, trade, 2)

	storeMessages(fixture.Owner, trade, 1)

	assertNotificationKinds(t, fixture.Proposer, "message", "message")
}

func TestReadingChatMarksOnlyItsTradesNotifications(t *testing.T) {
	t.Parallel()
	fixture := apitest.NewTradeFixture(t)
	trade := fixture.CreateProposedTrade()
	storeMessages(fixture.Proposer, trade, 1)
	fixture.CreateProposedTrade()

	markRead(fixture.Owner, trade, 2)

	assert.Equal(t, 1, fixture.Owner.GetUnreadNotificationCount())
}

func TestReadingPartOfChatKeepsNotificationUnread(t *testing.T) {
	t.Parallel()
	fixture := apitest.NewTradeFixture(t)
	trade := fixture.CreateProposedTrade()
	storeMessages(fixture.Owner, trade, 2)

	markRead(fixture.Proposer, trade, 2)

	assert.Equal(t, 1, fixture.Proposer.GetUnreadNotificationCount())
}

func TestNotificationReachesSocketOnAnotherReplica(t *testing.T) {
	t.Parallel()
	fixture := apitest.NewTradeFixture(t)
	socket := fixture.Server.StartReplica().NewClient(fixture.Owner.Token).ConnectSocket()

	fixture.CreateProposedTrade()

	actual := apitest.WaitForPayload[api.Notification](socket, "notification:new")
	assert.Equal(t, fixture.Owner.ListNotifications()[0], actual)
}

func TestLastOfTenThousandRecipientsReceivesCardOverSocket(t *testing.T) {
	t.Parallel()
	fixture := apitest.NewTradeFixture(t)
	var recipientIDs []uuid.UUID
	require.NoError(t, fixture.Server.App.DB.Raw(`INSERT INTO users (id, email_hash, currency, created_at)
		SELECT gen_random_uuid(), int4send(index), 'EUR', now() FROM generate_series(1, 9999) index RETURNING id`).Scan(&recipientIDs).Error)
	socket := fixture.Proposer.ConnectSocket()
	content := notification.Content{Kind: notification.KindTradeProposed, ListingID: &fixture.Listing.ID, CatalogCardID: new(apitest.CharizardID)}

	fixture.Server.NotifyUsers(content, append(recipientIDs, fixture.Proposer.ID)...)

	actual := apitest.WaitForPayload[api.Notification](socket, "notification:new")
	assert.Equal(t, apitest.CharizardID, actual.Card.ID)
}

func assertNotificationKinds(t *testing.T, user *apitest.User, expected ...api.NotificationKind) {
	t.Helper()
	assert.Equal(t, append([]api.NotificationKind{}, expected...), user.ListNotificationKinds())
}
