package httpapi_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"trocarta/server/internal/api"
	"trocarta/server/internal/apitest"
	"trocarta/server/internal/app"
	"trocarta/server/internal/notification"
)

const exportBurstSize = 5

func enableRateLimits(config *app.Config, _ *app.Dependencies) {
	config.Protection.IsRateLimitEnabled = true
}

func exhaustExportLimit(user *apitest.User) {
	for range exportBurstSize {
		user.Get("/me/export").RequireStatus(http.StatusOK)
	}
}

func TestRequestOverRateLimitGetsRetryAfter(t *testing.T) {
	t.Parallel()
	user := apitest.StartServer(t, enableRateLimits).CreateUser()
	exhaustExportLimit(user)

	response := user.Get("/me/export")

	response.AssertError(http.StatusTooManyRequests, api.ErrorCodeRateLimited)
	assert.Equal(t, "120", response.Header.Get("Retry-After"))
}

func TestRateLimitSparesOtherUsersAndRoutes(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t, enableRateLimits)
	user := server.CreateUser()

	exhaustExportLimit(user)

	user.Get("/me").RequireStatus(http.StatusOK)
	server.CreateUser().Get("/me/export").RequireStatus(http.StatusOK)
}

func TestPublicPostIsRateLimited(t *testing.T) {
	t.Parallel()
	for _, path := range []string{"/auth/email/verify", "/outside-the-contract"} {
		client := apitest.StartServer(t, enableRateLimits).NewClient("")

		statuses := lo.Times(120, func(int) int { return client.Post(path, nil).Status })

		assert.NotContains(t, statuses[:60], http.StatusTooManyRequests, path)
		assert.Contains(t, statuses, http.StatusTooManyRequests, path)
	}
}

func TestSearchBurstIsNotRateLimited(t *testing.T) {
	t.Parallel()
	user := apitest.StartServer(t, enableRateLimits).CreateUser()

	for range 400 {
		user.Get("/catalog/search?game=pokemon&q=pika").RequireStatus(http.StatusOK)
	}
}

func TestAbusivePublicTextIsRefusedWithItsField(t *testing.T) {
	t.Parallel()
	const text = "Vaya mierda"
	fixture := apitest.NewTradeFixture(t)
	trade, user := fixture.CreateCompletedTrade(), fixture.Owner
	listing := user.AddListedCard(apitest.PikachuID, 2)
	terms := map[string]any{"id": uuid.New(), "ownedCardId": user.AddCard(apitest.CharizardID, 1), "mode": "either", "quantity": 1, "note": text}
	zone := map[string]any{"id": uuid.New(), "name": text, "lat": 40.4, "lng": -3.7, "category": "store"}

	responses := []apitest.Response{
		user.Patch("/me", map[string]any{"displayName": text}),
		user.Post("/listings", terms),
		user.Put("/listings/"+listing.ID.String(), terms),
		user.PostTradeAction(trade, "rating", map[string]any{"stars": 1, "comment": text}),
		user.Post("/safe-zones", zone),
	}

	actual := lo.Map(responses, func(response apitest.Response, _ int) string {
		return lo.FromPtr(response.AssertError(http.StatusBadRequest, api.ErrorCodeAbusiveText).Field)
	})
	assert.Equal(t, []string{"displayName", "note", "note", "comment", "name"}, actual)
}

func muteTopics(user *apitest.User, topics ...api.NotificationTopic) {
	user.Patch("/me", map[string]any{"mutedTopics": append(api.NotificationTopics{}, topics...)}).RequireStatus(http.StatusOK)
}

func TestMutedTopicsSurviveAnotherProfileChange(t *testing.T) {
	t.Parallel()
	user := apitest.StartServer(t).CreateUser()
	muteTopics(user, "ratings")

	user.Patch("/me", map[string]any{"displayName": "Lucía"}).RequireStatus(http.StatusOK)

	assert.Equal(t, api.NotificationTopics{"ratings"}, user.GetMe().MutedTopics)
}

func TestMutedTopicReachesInboxWithoutPush(t *testing.T) {
	t.Parallel()
	user := apitest.StartServer(t).CreateUser()
	user.SavePushToken(pushToken, api.AppLanguageEs)
	kindByTopic := map[api.NotificationTopic]notification.Kind{
		"trades": notification.KindTradeAccepted, "messages": notification.KindMessage, "reminders": notification.KindMeetingReminder,
		"ratings": notification.KindRatingReceived, "watchlist": notification.KindWatchAlert,
	}

	for topic, mutedKind := range kindByTopic {
		muteTopics(user, topic)
		for _, kind := range kindByTopic {
			user.Server.NotifyUsers(notification.Content{Kind: kind}, user.ID)
		}

		actual := lo.Map(user.Server.WaitForPushes(pushToken), func(push notification.Push, _ int) notification.Kind { return push.Target.Kind })
		assert.ElementsMatch(t, lo.Without(lo.Values(kindByTopic), mutedKind), actual, topic)
	}
	assert.Equal(t, len(kindByTopic)*len(kindByTopic), user.GetUnreadNotificationCount())
}

func TestEmptyListUnmutesEveryTopic(t *testing.T) {
	t.Parallel()
	user := apitest.StartServer(t).CreateUser()
	muteTopics(user, "ratings")

	muteTopics(user)

	assert.Equal(t, api.NotificationTopics{}, user.GetMe().MutedTopics)
}
