package httpapi_test

import (
	"net/http"
	"slices"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"trocarta/server/internal/api"
	"trocarta/server/internal/apitest"
	"trocarta/server/internal/notification"
)

func TestInboxPagesHoldEachNotificationOnce(t *testing.T) {
	t.Parallel()
	user := apitest.StartServer(t).CreateUser()
	storeNotifications(user, 35)

	firstPage := apitest.DecodeBody[api.NotificationPage](user.Get("/notifications"))
	secondPage := apitest.DecodeBody[api.NotificationPage](user.Get("/notifications?cursor=" + *firstPage.NextCursor))

	actual := slices.Concat(firstPage.Items, secondPage.Items)
	assert.Len(t, actual, 35)
	assert.Empty(t, lo.FindDuplicatesBy(actual, func(item api.Notification) uuid.UUID { return item.ID }))
	assert.Nil(t, secondPage.NextCursor)
}

func TestNotificationsAreMarkedReadByID(t *testing.T) {
	t.Parallel()
	user := apitest.StartServer(t).CreateUser()
	stored := storeNotifications(user, 3)

	markNotificationsRead(user, api.NotificationReadMarker{Ids: &[]uuid.UUID{stored[1].ID}})

	assert.Equal(t, []bool{false, true, false}, getReadFlags(user))
}

func TestNotificationsAreMarkedReadUpToTime(t *testing.T) {
	t.Parallel()
	user := apitest.StartServer(t).CreateUser()
	stored := storeNotifications(user, 3)

	markNotificationsRead(user, api.NotificationReadMarker{CreatedUntil: &stored[1].CreatedAt})

	assert.Equal(t, []bool{false, true, true}, getReadFlags(user))
}

func TestReadMarkerIgnoresAnotherUsersNotifications(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	user := server.CreateUser()
	stored := storeNotifications(user, 1)

	markNotificationsRead(server.CreateUser(), api.NotificationReadMarker{Ids: &[]uuid.UUID{stored[0].ID}, CreatedUntil: &stored[0].CreatedAt})

	assert.Equal(t, 1, user.GetUnreadNotificationCount())
}

func TestEmptyReadMarkerIsRejected(t *testing.T) {
	t.Parallel()
	user := apitest.StartServer(t).CreateUser()

	user.Post("/notifications/read", api.NotificationReadMarker{}).RequireStatus(http.StatusBadRequest)
}

func TestOnlyNotificationsOlderThanNinetyDaysAreDeleted(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	user := server.CreateUser()
	for _, dayCount := range []time.Duration{91, 89} {
		server.Clock.SetOffset(-dayCount * 24 * time.Hour)
		storeNotifications(user, 1)
	}
	server.Clock.SetOffset(0)

	require.NoError(t, server.App.Notifications.DeleteOldNotifications(t.Context()))

	assert.Equal(t, 1, user.GetUnreadNotificationCount())
}

// storeNotifications returns the first page of the resulting inbox.
func storeNotifications(user *apitest.User, notificationCount int) []api.Notification {
	for range notificationCount {
		user.Server.NotifyUsers(notification.Content{Kind: notification.KindTradeCancelled}, user.ID)
	}
	return user.ListNotifications()
}

func markNotificationsRead(user *apitest.User, marker api.NotificationReadMarker) {
	user.Post("/notifications/read", marker).RequireStatus(http.StatusNoContent)
}

func getReadFlags(user *apitest.User) []bool {
	return lo.Map(user.ListNotifications(), func(item api.Notification, _ int) bool { return item.IsRead })
}
