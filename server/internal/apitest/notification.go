package apitest

import (
	"net/http"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/require"

	"trocarta/server/internal/api"
	"trocarta/server/internal/database"
	"trocarta/server/internal/notification"
)

// ListNotifications returns the first page of the inbox, newest first.
func (u *User) ListNotifications() []api.Notification {
	u.T.Helper()
	return DecodeBody[api.NotificationPage](u.Get("/notifications")).Items
}

func (u *User) ListNotificationKinds() []api.NotificationKind {
	u.T.Helper()
	return lo.Map(u.ListNotifications(), func(item api.Notification, _ int) api.NotificationKind { return item.Kind })
}

func (u *User) GetUnreadNotificationCount() int {
	u.T.Helper()
	return DecodeBody[api.UnreadCount](u.Get("/notifications/unread-count")).UnreadCount
}

func (u *User) SavePushToken(token string, language api.AppLanguage) {
	u.T.Helper()
	u.Put("/me/push-token", api.PushRegistration{Token: token, Language: language}).RequireStatus(http.StatusNoContent)
}

// NotifyUsers stores content in a transaction of its own.
func (s *Server) NotifyUsers(content notification.Content, recipientIDs ...uuid.UUID) {
	s.t.Helper()
	require.NoError(s.t, database.Transact(s.t.Context(), s.App.DB, func(tx *database.Tx) error {
		return s.App.Notifications.NotifyUsers(tx, content, recipientIDs...)
	}))
}

// WaitForPushes waits until the queue is empty, then returns and clears the pushes sent to token.
func (s *Server) WaitForPushes(token string) []notification.Push {
	s.t.Helper()
	require.Eventually(s.t, func() bool {
		deliveryCount, err := database.CountRows(s.App.DB.Table("push_deliveries"))
		return err == nil && deliveryCount == 0
	}, eventTimeout, pollInterval, "push_deliveries is not empty")
	return s.PushSender.TakePushes(token)
}

// WaitForPushAttempts waits until the sender has been called expectedCount times.
func (s *Server) WaitForPushAttempts(expectedCount int) {
	s.t.Helper()
	require.Eventually(s.t, func() bool { return s.PushSender.GetAttemptCount() == expectedCount },
		eventTimeout, pollInterval, "expected %d push attempts", expectedCount)
}
