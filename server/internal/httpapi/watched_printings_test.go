package httpapi_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"trocarta/server/internal/api"
	"trocarta/server/internal/apitest"
)

// getItemCardIDs returns, by printing id, the catalogCardId of the matching item.
func getItemCardIDs(user *apitest.User, printingIDs ...string) map[string]string {
	page := apitest.DecodeBody[api.WatchedPrintingPage](user.Get("/watched-printings?ids=" + strings.Join(printingIDs, ",")))
	return lo.SliceToMap(page.Items, func(printing api.WatchedPrinting) (string, string) {
		return printing.CatalogCardID, printing.Item.Card.ID
	})
}

func TestWatchedPrintingsIncludeReprintsOfUnpinnedItem(t *testing.T) {
	t.Parallel()
	watcher := apitest.StartServer(t).CreateWatcher(apitest.PikachuID)

	actual := getItemCardIDs(watcher, apitest.PikachuID, apitest.PikachuReprintID, apitest.CharizardID, "unknown")

	assert.Equal(t, map[string]string{apitest.PikachuID: apitest.PikachuID, apitest.PikachuReprintID: apitest.PikachuID}, actual)
}

func TestWatchedPrintingsExcludeReprintsOfPinnedItem(t *testing.T) {
	t.Parallel()
	watcher := apitest.StartServer(t).CreateProUser()
	watcher.WatchPrinting(apitest.PikachuID)

	assert.Empty(t, getItemCardIDs(watcher, apitest.PikachuReprintID))
}

func TestWatchedPrintingsExcludeItemsOfOtherUser(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	server.CreateWatcher(apitest.PikachuID)

	assert.Empty(t, getItemCardIDs(server.CreateProUser(), apitest.PikachuID))
}

func TestWatchedPrintingsRejectOver200IDs(t *testing.T) {
	t.Parallel()
	watcher := apitest.StartServer(t).CreateProUser()

	response := watcher.Get("/watched-printings?ids=" + strings.Repeat("a,", 200) + "a")

	assert.Equal(t, http.StatusBadRequest, response.Status)
}
