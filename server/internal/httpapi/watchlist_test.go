package httpapi_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/samber/lo/parallel"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"trocarta/server/internal/api"
	"trocarta/server/internal/apitest"
	"trocarta/server/internal/watchlist"
)

const pikachuWatchPath = "/watchlist/" + apitest.PikachuID

// listWatchedCardIDs follows nextCursor through every page.
func listWatchedCardIDs(user *apitest.User) []string {
	var cardIDs []string
	for path := "/watchlist"; ; {
		page := apitest.DecodeBody[api.WatchItemPage](user.Get(path))
		for _, item := range page.Items {
			cardIDs = append(cardIDs, item.Card.ID)
		}
		if page.NextCursor == nil {
			return cardIDs
		}
		path = "/watchlist?cursor=" + *page.NextCursor
	}
}

// insertWatchItems creates itemCount catalog cards, and watches them all at one instant.
func insertWatchItems(user *apitest.User, itemCount int) {
	require.NoError(user.T, user.Server.App.DB.Exec(`WITH cards AS (
		INSERT INTO catalog_cards (id, game_id, set_code, set_name, number, name, rarity, name_key, printing_key)
		SELECT id, 'magic', id, id, id, id, '', id, id FROM generate_series(1, ?::integer) AS number, concat('card-', number) AS id
		RETURNING id, game_id, name_key
	)
	INSERT INTO watch_items SELECT ?, id, false, true, now(), game_id, name_key FROM cards`, itemCount, user.ID).Error)
}

func TestWatchlistShowsNewestItemFirst(t *testing.T) {
	t.Parallel()

	watcher := apitest.StartServer(t).CreateWatcher(apitest.PikachuID, apitest.CharizardID)

	assert.Equal(t, []string{apitest.CharizardID, apitest.PikachuID}, listWatchedCardIDs(watcher))
}

func TestWatchlistPagesHoldEachItemOnce(t *testing.T) {
	t.Parallel()
	watcher := apitest.StartServer(t).CreateWatcher()
	insertWatchItems(watcher, 65)

	actual := listWatchedCardIDs(watcher)

	assert.Len(t, actual, 65)
	assert.Empty(t, lo.FindDuplicates(actual))
}

func TestChangedWatchItemKeepsItsPosition(t *testing.T) {
	t.Parallel()
	watcher := apitest.StartServer(t).CreateWatcher(apitest.PikachuID, apitest.CharizardID)

	watcher.SaveWatchItem(apitest.PikachuID, api.WatchOptions{AlertsOn: false})

	assert.False(t, watcher.FindWatchItem(apitest.PikachuID).AlertsOn)
	assert.Equal(t, []string{apitest.CharizardID, apitest.PikachuID}, listWatchedCardIDs(watcher))
}

func TestUnpinnedWatchItemMatchesAnyPrinting(t *testing.T) {
	t.Parallel()
	watcher := apitest.StartServer(t).CreateWatcher(apitest.PikachuID)

	actual := watcher.FindWatchItem(apitest.PikachuReprintID)

	assert.Equal(t, apitest.PikachuID, actual.CatalogCardID)
}

func TestPinnedWatchItemMatchesNoOtherPrinting(t *testing.T) {
	t.Parallel()
	watcher := apitest.StartServer(t).CreateWatcher()

	watcher.WatchPrinting(apitest.PikachuID)

	assert.Nil(t, watcher.FindWatchItem(apitest.PikachuReprintID))
}

func TestWatchStatusPrefersItemOfSamePrinting(t *testing.T) {
	t.Parallel()
	watcher := apitest.StartServer(t).CreateWatcher(apitest.PikachuID)

	watcher.WatchPrinting(apitest.PikachuReprintID)

	assert.Equal(t, apitest.PikachuReprintID, watcher.FindWatchItem(apitest.PikachuReprintID).CatalogCardID)
	assert.Equal(t, apitest.PikachuID, watcher.FindWatchItem(apitest.PikachuID).CatalogCardID)
}

func TestConcurrentSavesLeaveOneUnpinnedItemForCard(t *testing.T) {
	t.Parallel()
	watcher := apitest.StartServer(t).CreateWatcher()
	printingIDs := []string{apitest.PikachuID, apitest.PikachuReprintID}

	actual := parallel.Times(20, func(index int) int {
		return watcher.Put("/watchlist/"+printingIDs[index%2], api.WatchOptions{}).Status
	})

	assert.Equal(t, []int{http.StatusOK}, lo.Uniq(actual))
	assert.Len(t, listWatchedCardIDs(watcher), 1)
}

func TestWatchingUnknownCardIsNotFound(t *testing.T) {
	t.Parallel()
	watcher := apitest.StartServer(t).CreateWatcher()

	watcher.Put("/watchlist/unknown-card", api.WatchOptions{}).AssertError(http.StatusNotFound, api.ErrorCodeNotFound)
}

func TestFullWatchlistRefusesOnlyNewItems(t *testing.T) {
	t.Parallel()
	watcher := apitest.StartServer(t).CreateWatcher(apitest.CharizardID)
	insertWatchItems(watcher, watchlist.MaxItemCount-1)

	watcher.Put(pikachuWatchPath, api.WatchOptions{}).AssertError(http.StatusConflict, api.ErrorCodeWatchlistFull)

	assert.Nil(t, watcher.FindWatchItem(apitest.PikachuID))
	watcher.Put("/watchlist/"+apitest.CharizardID, api.WatchOptions{}).RequireStatus(http.StatusOK)
}

func TestWatchlistAndMatchRoutesRequirePro(t *testing.T) {
	t.Parallel()
	user := apitest.StartServer(t).CreateUser()

	responses := []apitest.Response{
		user.Get("/watchlist"), user.Get(pikachuWatchPath), user.Put(pikachuWatchPath, api.WatchOptions{}),
		user.Get(pikachuWatchPath + "/listings"), user.Get("/matches"),
	}

	for _, response := range responses {
		response.AssertError(http.StatusPaymentRequired, api.ErrorCodeProRequired)
	}
}

func TestLapsedUserDeletesOneWatchItemAndKeepsOthers(t *testing.T) {
	t.Parallel()
	watcher := apitest.StartServer(t).CreateWatcher(apitest.PikachuID, apitest.CharizardID)
	watcher.SetPro(false)

	watcher.Delete(pikachuWatchPath).RequireStatus(http.StatusNoContent)

	watcher.SetPro(true)
	assert.Equal(t, []string{apitest.CharizardID}, listWatchedCardIDs(watcher))
}

func TestWatchItemsArePrivate(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	watcher, otherUser := server.CreateWatcher(apitest.PikachuID), server.CreateWatcher(apitest.CharizardID)

	assert.Nil(t, otherUser.FindWatchItem(apitest.PikachuID))
	otherUser.Delete(pikachuWatchPath).RequireStatus(http.StatusNoContent)

	assert.Equal(t, []string{apitest.PikachuID}, listWatchedCardIDs(watcher))
}

func TestRenamePinsNewerOfTwoItemsForOneCard(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	watcher := server.CreateWatcher(apitest.CharizardID, apitest.PikachuID)
	require.NoError(t, server.App.DB.Exec("UPDATE catalog_cards SET name_key = 'pikachu' WHERE id = ?", apitest.CharizardID).Error)

	require.NoError(t, server.App.Watchlist.RefreshNameKeys(t.Context()))

	assert.Equal(t, apitest.CharizardID, watcher.FindWatchItem(apitest.PikachuReprintID).CatalogCardID)
	assert.True(t, watcher.FindWatchItem(apitest.PikachuID).IsPrintingPinned)
}

func TestNearbyListingsFollowPinnedPrinting(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	owner, unpinnedWatcher, pinnedWatcher := server.CreateUser(), server.CreateWatcher(apitest.PikachuID), server.CreateWatcher()
	pinnedWatcher.WatchPrinting(apitest.PikachuID)

	original, reprint := owner.AddListedCard(apitest.PikachuID, 1), owner.AddListedCard(apitest.PikachuReprintID, 1)
	owner.AddListedCard(apitest.CharizardID, 1)

	assert.Equal(t, []uuid.UUID{reprint.ID, original.ID}, listListingIDs(unpinnedWatcher, pikachuWatchPath+"/listings"))
	assert.Equal(t, []uuid.UUID{original.ID}, listListingIDs(pinnedWatcher, pikachuWatchPath+"/listings"))
	assert.Equal(t, 2, unpinnedWatcher.FindWatchItem(apitest.PikachuID).NearbyListingCount)
	assert.Equal(t, 1, pinnedWatcher.FindWatchItem(apitest.PikachuID).NearbyListingCount)
}

func TestWatchlistAndMatchesOmitListingsThatExploreHides(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	watcher := server.CreateWatcher(apitest.PikachuID)
	owner, blocker, suspended := server.CreateUser(), server.CreateUser(), server.CreateUser()
	for _, hiddenOwner := range []*apitest.User{watcher, blocker, suspended, server.CreateUserInRegion(toledoRegion)} {
		hiddenOwner.AddListedCard(apitest.PikachuID, 1)
	}
	insertBlock(blocker, watcher)
	require.NoError(t, server.App.DB.Exec("UPDATE users SET suspended_at = now() WHERE id = ?", suspended.ID).Error)
	closeListing(owner, owner.AddListedCard(apitest.PikachuID, 1))
	reserveLines(owner, newListingLine(owner.AddListedCard(apitest.PikachuReprintID, 1), 1))

	assert.Zero(t, watcher.FindWatchItem(apitest.PikachuID).NearbyListingCount)
	assert.Empty(t, listListingIDs(watcher, pikachuWatchPath+"/listings"))
	assert.Empty(t, watcher.ListMatches())
}

func TestListingsOfUnwatchedCardAreNotFound(t *testing.T) {
	t.Parallel()
	watcher := apitest.StartServer(t).CreateWatcher()

	watcher.Get(pikachuWatchPath+"/listings").AssertError(http.StatusNotFound, api.ErrorCodeNotFound)
}
