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
)

const concurrentCreateCount = 20

// createItem sends a prepared request, and returns its error code or "" on success.
type createItem func() api.ErrorCode

type freeLimit struct {
	maximum  int
	getUsage func(api.LimitCounts) int
	// prepareCreate makes what one more item depends on.
	prepareCreate func(*apitest.User) createItem
}

var freeLimits = map[string]freeLimit{
	"folders":  {3, func(usage api.LimitCounts) int { return usage.Folders }, prepareFolderCreate},
	"regions":  {1, func(usage api.LimitCounts) int { return usage.Regions }, prepareRegionCreate},
	"listings": {10, func(usage api.LimitCounts) int { return usage.Listings }, prepareListingCreate},
	"trades":   {3, func(usage api.LimitCounts) int { return usage.Trades }, prepareTradeCreate},
}

func TestConcurrentCreatesStopAtFreeLimit(t *testing.T) {
	t.Parallel()
	testEachFreeLimit(t, func(t *testing.T, limit freeLimit, user *apitest.User) {
		creates := lo.Times(concurrentCreateCount, func(int) createItem { return limit.prepareCreate(user) })

		parallel.ForEach(creates, func(create createItem, _ int) { create() })

		assert.Equal(t, limit.maximum, limit.getUsage(user.GetMe().Usage))
	})
}

func TestItemsOverFreeLimitStayAfterLapse(t *testing.T) {
	t.Parallel()
	testEachFreeLimit(t, func(t *testing.T, limit freeLimit, user *apitest.User) {
		exceedLimitAndLapse(limit, user)

		assert.Equal(t, limit.maximum+1, limit.getUsage(user.GetMe().Usage))
	})
}

func TestNoItemIsAddedAfterLapse(t *testing.T) {
	t.Parallel()
	testEachFreeLimit(t, func(t *testing.T, limit freeLimit, user *apitest.User) {
		exceedLimitAndLapse(limit, user)

		actual := limit.prepareCreate(user)()

		assert.Equal(t, api.ErrorCodeLimitReached, actual)
	})
}

func testEachFreeLimit(t *testing.T, test func(*testing.T, freeLimit, *apitest.User)) {
	for name, limit := range freeLimits {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			test(t, limit, apitest.StartServer(t).CreateUser())
		})
	}
}

func exceedLimitAndLapse(limit freeLimit, user *apitest.User) {
	user.SetPro(true)
	for range limit.maximum + 1 - limit.getUsage(user.GetMe().Usage) {
		require.Empty(user.T, limit.prepareCreate(user)())
	}
	user.SetPro(false)
}

func prepareFolderCreate(user *apitest.User) createItem {
	edit := user.NewSaveFolderEdit(uuid.New(), "Favoritas")
	return func() api.ErrorCode { return lo.FromPtr(user.SendEdits(edit)[0].Code) }
}

func prepareRegionCreate(user *apitest.User) createItem {
	return func() api.ErrorCode {
		return getLimitErrorCode(user.Put("/me/regions/"+uuid.NewString(), apitest.Madrid))
	}
}

func prepareListingCreate(user *apitest.User) createItem {
	request := apitest.NewListingRequest(user.AddCard(apitest.PikachuID, 1), 1)
	return func() api.ErrorCode { return getLimitErrorCode(user.Post("/listings", request)) }
}

// prepareTradeCreate gives each trade its own owner, so that only the proposer's lock serializes them.
func prepareTradeCreate(user *apitest.User) createItem {
	proposal := user.NewProposal(user.Server.CreateUser().AddListedCard(apitest.PikachuID, 1).ID)
	return func() api.ErrorCode { return getLimitErrorCode(user.Post("/trades", proposal)) }
}

func getLimitErrorCode(response apitest.Response) api.ErrorCode {
	if response.Status == http.StatusOK {
		return ""
	}
	return response.AssertError(http.StatusPaymentRequired, api.ErrorCodeLimitReached).Code
}
