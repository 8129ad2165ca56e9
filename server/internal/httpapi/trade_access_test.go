package httpapi_test

import (
	"net/http"
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"trocarta/server/internal/api"
	"trocarta/server/internal/apitest"
)

func TestThirdUserReachesNoPartOfTrade(t *testing.T) {
	t.Parallel()
	fixture := apitest.NewTradeFixture(t)
	trade := fixture.CreateProposedTrade()
	thirdUser := fixture.Server.CreateUser()
	chatPath := "/chats/" + trade.ChatChannelID.String()

	responses := []apitest.Response{
		thirdUser.Get("/trades/" + trade.ID.String()),
		thirdUser.PostTradeAction(trade, "counter", thirdUser.NewCounteroffer(trade)),
		thirdUser.PostAcceptance(trade),
		thirdUser.PostTradeAction(trade, "decline", nil),
		thirdUser.PostTradeAction(trade, "cancel", nil),
		thirdUser.PostCheckIn(trade),
		thirdUser.PostTradeAction(trade, "rating", api.NewRating{Stars: 1}),
		thirdUser.Get(chatPath),
		thirdUser.Post(chatPath+"/read", api.ReadMarker{Sequence: 1}),
	}

	for _, response := range responses {
		response.AssertError(http.StatusNotFound, api.ErrorCodeNotFound)
	}
	assert.Empty(t, listTrades(thirdUser, "").Items)
	assert.Equal(t, trade, fixture.Proposer.GetTrade(trade.ID))
}

func TestTradeListFiltersByScope(t *testing.T) {
	t.Parallel()
	fixture := apitest.NewTradeFixture(t)
	closedTrade := fixture.Proposer.CancelTrade(fixture.CreateProposedTrade())
	openTrade := fixture.CreateProposedTrade()

	assert.Equal(t, []api.Trade{openTrade}, listTrades(fixture.Proposer, "?scope=open").Items)
	assert.Equal(t, []api.Trade{closedTrade}, listTrades(fixture.Proposer, "?scope=closed").Items)
}

func TestTradeListPagesByMostRecentChange(t *testing.T) {
	t.Parallel()
	fixture := apitest.NewTradeFixture(t)
	fixture.Proposer.SetPro(true)
	trades := lo.Times(31, func(int) api.Trade { return fixture.CreateProposedTrade() })
	trades[0] = fixture.Proposer.CancelTrade(trades[0])

	firstPage := listTrades(fixture.Proposer, "")
	secondPage := listTrades(fixture.Proposer, "?cursor="+*firstPage.NextCursor)

	assert.Equal(t, []api.Trade{trades[0], trades[30]}, firstPage.Items[:2])
	assert.Equal(t, api.TradePage{Items: []api.Trade{trades[1]}}, secondPage)
}

func listTrades(user *apitest.User, query string) api.TradePage {
	return apitest.DecodeBody[api.TradePage](user.Get("/trades" + query))
}
