package httpapi_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/samber/lo/parallel"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"trocarta/server/internal/api"
	"trocarta/server/internal/apitest"
)

func publishPikachuAndAlert(owner *apitest.User) api.Listing {
	published := owner.AddListedCard(apitest.PikachuID, 1)
	owner.Server.WaitForWatchAlerts()
	return published
}

// requeueAlerts restores the state of a replica that stopped right after each publication.
func requeueAlerts(t *testing.T, server *apitest.Server) {
	require.NoError(t, server.App.DB.Exec("DELETE FROM notifications; UPDATE listing_alerts SET alerted_at = NULL").Error)
}

func TestWatchAlertNamesListingOwnerAndListedPrinting(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	watcher, owner := server.CreateWatcher(apitest.PikachuReprintID), server.CreateUser()

	published := publishPikachuAndAlert(owner)

	actual := watcher.ListNotifications()
	require.Len(t, actual, 1)
	assert.Equal(t, []uuid.UUID{published.ID, owner.ID}, []uuid.UUID{*actual[0].ListingID, actual[0].Actor.ID})
	assert.Equal(t, apitest.PikachuID, actual[0].Card.ID)
}

func TestWatchAlertReachesSocket(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	socket := server.CreateWatcher(apitest.PikachuID).ConnectSocket()

	server.CreateUser().AddListedCard(apitest.PikachuID, 1)

	actual := apitest.WaitForPayload[api.Notification](socket, "notification:new")
	assert.Equal(t, api.NotificationKindWatchAlert, actual.Kind)
}

func TestWatchAlertPushNamesCardInDeviceLanguage(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	server.CreateWatcher(apitest.LightningBoltID).SavePushToken("spanish-device", api.AppLanguageEs)
	server.CreateWatcher(apitest.LightningBoltID).SavePushToken("english-device", api.AppLanguageEn)

	server.CreateUser().AddListedCard(apitest.LightningBoltID, 1)
	server.WaitForWatchAlerts()

	assert.Equal(t, "Coleccionista publicó Relámpago cerca de ti.", server.WaitForPushes("spanish-device")[0].Body)
	assert.Equal(t, "Coleccionista listed Lightning Bolt near you.", server.WaitForPushes("english-device")[0].Body)
}

func TestListingAlertsOnceThroughSeveralItemsAndRegions(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	watcher := server.CreateWatcher(apitest.PikachuReprintID)
	watcher.WatchPrinting(apitest.PikachuID)
	addRegion(watcher, apitest.Madrid)

	publishPikachuAndAlert(server.CreateUser())

	assertNotificationKinds(t, watcher, api.NotificationKindWatchAlert)
}

func TestRetriedPublicationDoesNotAlertAgain(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	watcher, owner := server.CreateWatcher(apitest.PikachuID), server.CreateUser()
	request := apitest.NewListingRequest(owner.AddCard(apitest.PikachuID, 1), 1)

	for range 2 {
		apitest.DecodeBody[api.Listing](owner.Post("/listings", request))
		server.WaitForWatchAlerts()
	}

	assertNotificationKinds(t, watcher, api.NotificationKindWatchAlert)
}

func TestWatchAlertRequiresListingInsideAnyRegionOfWatcher(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	madridWatcher, toledoWatcher := server.CreateWatcher(apitest.PikachuID), server.CreateWatcher(apitest.PikachuID)
	addRegion(toledoWatcher, toledoRegion)

	publishPikachuAndAlert(server.CreateUserInRegion(toledoRegion))

	assert.Empty(t, madridWatcher.ListNotifications())
	assertNotificationKinds(t, toledoWatcher, api.NotificationKindWatchAlert)
}

func TestIneligibleWatcherGetsNoAlert(t *testing.T) {
	t.Parallel()
	changes := map[string]func(watcher, owner *apitest.User){
		"alerts off":            func(watcher, _ *apitest.User) { watcher.SaveWatchItem(apitest.PikachuReprintID, api.WatchOptions{}) },
		"other printing pinned": func(watcher, _ *apitest.User) { watcher.WatchPrinting(apitest.PikachuReprintID) },
		"Pro lapsed":            func(watcher, _ *apitest.User) { watcher.SetPro(false) },
		"watcher blocked owner": insertBlock,
		"owner blocked watcher": func(watcher, owner *apitest.User) { insertBlock(owner, watcher) },
	}
	for name, applyChange := range changes {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			server := apitest.StartServer(t)
			watcher, owner := server.CreateWatcher(apitest.PikachuReprintID), server.CreateUser()
			applyChange(watcher, owner)

			publishPikachuAndAlert(owner)

			var actual int64
			require.NoError(t, server.App.DB.Table("notifications").Count(&actual).Error)
			assert.Zero(t, actual)
		})
	}
}

func TestOwnListingDoesNotAlert(t *testing.T) {
	t.Parallel()
	watcher := apitest.StartServer(t).CreateWatcher(apitest.PikachuID)

	publishPikachuAndAlert(watcher)

	assert.Empty(t, watcher.ListNotifications())
}

func TestConcurrentSweepsSendPendingAlertOnce(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	watcher := server.CreateWatcher(apitest.PikachuID)
	publishPikachuAndAlert(server.CreateUser())
	requeueAlerts(t, server)

	sweepErrors := parallel.Times(5, func(int) error { return server.App.WatchAlerts.SendPendingAlerts(t.Context()) })
	server.WaitForWatchAlerts()

	assert.Equal(t, make([]error, 5), sweepErrors)
	assertNotificationKinds(t, watcher, api.NotificationKindWatchAlert)
}

func TestListingClosedBeforeSweepDoesNotAlert(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	watcher, owner := server.CreateWatcher(apitest.PikachuID), server.CreateUser()
	closeListing(owner, publishPikachuAndAlert(owner))
	requeueAlerts(t, server)

	require.NoError(t, server.App.WatchAlerts.SendPendingAlerts(t.Context()))

	assert.Empty(t, watcher.ListNotifications())
}

func TestItemAddedAfterPublicationDoesNotAlert(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	publishPikachuAndAlert(server.CreateUser())
	requeueAlerts(t, server)
	watcher := server.CreateWatcher(apitest.PikachuID)

	require.NoError(t, server.App.WatchAlerts.SendPendingAlerts(t.Context()))

	assert.Empty(t, watcher.ListNotifications())
}
