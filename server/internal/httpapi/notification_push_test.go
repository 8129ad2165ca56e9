package httpapi_test

import (
	"encoding/hex"
	"errors"
	"net/http"
	"testing"
	"time"

	"github.com/samber/lo/parallel"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"trocarta/server/internal/account"
	"trocarta/server/internal/api"
	"trocarta/server/internal/apitest"
	"trocarta/server/internal/app"
	"trocarta/server/internal/notification"
)

const pushToken = "push-token-of-the-device"

func TestMessagePushHoldsTargetAndNoChatText(t *testing.T) {
	t.Parallel()
	fixture := apitest.NewTradeFixture(t)
	trade := fixture.CreateProposedTrade()
	fixture.Proposer.SavePushToken(pushToken, api.AppLanguageEs)

	storeMessages(fixture.Owner, trade, 1)

	target := notification.Target{ID: fixture.Proposer.ListNotifications()[0].ID, Kind: notification.KindMessage, TradeID: &trade.ID}
	expected := []notification.Push{{Title: "Nuevo mensaje", Body: "Coleccionista te escribió.", Target: target}}
	assert.Equal(t, expected, fixture.Server.WaitForPushes(pushToken))
}

func TestEveryNotificationKindHasPushTextInEveryLanguage(t *testing.T) {
	t.Parallel()
	spec, err := api.GetSharedSpec()
	require.NoError(t, err)
	user := apitest.StartServer(t).CreateUser()

	for _, language := range spec.Components.Schemas["AppLanguage"].Value.Enum {
		user.SavePushToken(pushToken, api.AppLanguage(language.(string)))
		for _, kind := range spec.Components.Schemas["NotificationKind"].Value.Enum {
			user.Server.NotifyUsers(notification.Content{Kind: notification.Kind(kind.(string))}, user.ID)
			assert.NotEmpty(t, user.Server.WaitForPushes(pushToken)[0].Title, "%s in %s", kind, language)
		}
	}
}

func TestPushUsesLastRegisteredLanguage(t *testing.T) {
	t.Parallel()
	user := createUserWithPushToken(t)
	user.SavePushToken(pushToken, api.AppLanguageEn)

	storeNotifications(user, 1)

	assert.Equal(t, "Trade cancelled", user.Server.WaitForPushes(pushToken)[0].Title)
}

func TestPushTokenIsNotStoredInClear(t *testing.T) {
	t.Parallel()

	actual := createUserWithPushToken(t).Server.DumpTables()

	assert.NotContains(t, actual, pushToken)
	assert.NotContains(t, actual, hex.EncodeToString([]byte(pushToken)))
}

func TestPushTokenMovesToAnotherAccount(t *testing.T) {
	t.Parallel()
	firstUser := createUserWithPushToken(t)
	secondUser := firstUser.Server.CreateUser()
	secondUser.SavePushToken(pushToken, api.AppLanguageEs)

	storeNotifications(firstUser, 1)
	expectedID := storeNotifications(secondUser, 1)[0].ID

	actual := firstUser.Server.WaitForPushes(pushToken)
	require.Len(t, actual, 1)
	assert.Equal(t, expectedID, actual[0].Target.ID)
}

func TestSignOutStopsPushes(t *testing.T) {
	t.Parallel()
	fixture := apitest.NewTradeFixture(t)
	fixture.Owner.SavePushToken(pushToken, api.AppLanguageEs)
	fixture.Owner.Post("/auth/sign-out", nil).RequireStatus(http.StatusNoContent)

	fixture.CreateProposedTrade()

	assert.Empty(t, fixture.Server.WaitForPushes(pushToken))
}

func TestExpiredSessionReceivesNoPush(t *testing.T) {
	t.Parallel()
	user := createUserWithPushToken(t)
	user.Server.Clock.Advance(31 * 24 * time.Hour)

	user.Server.NotifyUsers(notification.Content{Kind: notification.KindTradeCancelled}, user.ID)

	assert.Empty(t, user.Server.WaitForPushes(pushToken))
}

func TestConcurrentReplicasRetryFailedPushOnce(t *testing.T) {
	t.Parallel()
	server := createUserWithFailedPush(t).Server
	replica := server.StartReplica(func(_ *app.Config, dependencies *app.Dependencies) { dependencies.PushSender = server.PushSender })
	server.PushSender.SetSendError(nil)
	server.Clock.Advance(time.Minute)

	parallel.ForEach([]*apitest.Server{server, replica, server, replica}, func(current *apitest.Server, _ int) {
		assert.NoError(t, current.App.Pushes.SendDuePushes(t.Context()))
	})

	assert.Len(t, server.WaitForPushes(pushToken), 1)
}

func TestFailingPushIsAbandonedAfterThreeAttempts(t *testing.T) {
	t.Parallel()
	server := createUserWithFailedPush(t).Server

	for range 5 {
		server.Clock.Advance(time.Minute)
		require.NoError(t, server.App.Pushes.SendDuePushes(t.Context()))
	}

	server.WaitForPushes(pushToken)
	assert.Equal(t, 3, server.PushSender.GetAttemptCount())
}

func TestPushOfReadNotificationIsNotRetried(t *testing.T) {
	t.Parallel()
	user := createUserWithFailedPush(t)
	user.Server.PushSender.SetSendError(nil)
	markNotificationsRead(user, api.NotificationReadMarker{CreatedUntil: new(user.Server.Clock.Now())})
	user.Server.Clock.Advance(time.Minute)

	require.NoError(t, user.Server.App.Pushes.SendDuePushes(t.Context()))

	assert.Empty(t, user.Server.WaitForPushes(pushToken))
}

func TestPushFromBlockedActorIsNotRetried(t *testing.T) {
	t.Parallel()
	user := createUserWithPushToken(t)
	server, actor := user.Server, user.Server.CreateUser()
	server.PushSender.SetSendError(errors.New("the vendor answered 503"))
	server.NotifyUsers(notification.Content{Kind: notification.KindMessage, ActorID: &actor.ID}, user.ID)
	server.WaitForPushAttempts(1)
	server.PushSender.SetSendError(nil)
	require.NoError(t, server.App.DB.Create(&account.Block{BlockerID: user.ID, BlockedID: actor.ID}).Error)
	server.Clock.Advance(time.Minute)

	require.NoError(t, server.App.Pushes.SendDuePushes(t.Context()))

	assert.Empty(t, server.WaitForPushes(pushToken))
}

func TestUnavailableSenderEmptiesQueueWithoutRetry(t *testing.T) {
	t.Parallel()
	user := createUserWithPushToken(t)
	user.Server.PushSender.SetSendError(notification.ErrPushUnavailable)

	storeNotifications(user, 1)

	user.Server.WaitForPushes(pushToken)
	assert.Equal(t, 1, user.Server.PushSender.GetAttemptCount())
}

func createUserWithPushToken(t *testing.T) *apitest.User {
	user := apitest.StartServer(t).CreateUser()
	user.SavePushToken(pushToken, api.AppLanguageEs)
	return user
}

// createUserWithFailedPush leaves one queued push whose first attempt has failed, and a failing sender.
func createUserWithFailedPush(t *testing.T) *apitest.User {
	user := createUserWithPushToken(t)
	user.Server.PushSender.SetSendError(errors.New("the vendor answered 503"))
	storeNotifications(user, 1)
	user.Server.WaitForPushAttempts(1)
	return user
}
