package moderation_test

import (
	"net/http"
	"slices"
	"testing"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"trocarta/server/internal/api"
	"trocarta/server/internal/apitest"
)

func TestBlockCancelsAcceptedTradeAndReleasesCards(t *testing.T) {
	t.Parallel()
	fixture := apitest.NewTradeFixture(t)
	trade := fixture.CreateAcceptedTrade()

	blockUser(fixture.Proposer, fixture.Owner)

	assertCancelledAndReleased(t, fixture, trade)
}

func TestBlockCancelsOnlyProposalOfBlockedUser(t *testing.T) {
	t.Parallel()
	fixture := apitest.NewTradeFixture(t)
	thirdUser := fixture.Server.CreateUser()
	blockedTrade, otherTrade := fixture.CreateProposedTrade(), thirdUser.ProposeTrade(thirdUser.NewProposal(fixture.Listing.ID))

	blockUser(fixture.Owner, fixture.Proposer)

	assert.Equal(t, api.TradeStateCancelled, fixture.Owner.GetTrade(blockedTrade.ID).State)
	assert.Equal(t, api.TradeStateProposed, fixture.Owner.GetTrade(otherTrade.ID).State)
}

func TestBlockKeepsCompletedTrade(t *testing.T) {
	t.Parallel()
	fixture := apitest.NewTradeFixture(t)
	trade := fixture.CreateCompletedTrade()

	blockUser(fixture.Owner, fixture.Proposer)

	assert.Equal(t, api.TradeStateCompleted, fixture.Proposer.GetTrade(trade.ID).State)
}

func TestBlockHidesListingsOnlyBetweenItsTwoUsers(t *testing.T) {
	t.Parallel()
	fixture := apitest.NewTradeFixture(t)
	proposerListing := fixture.Proposer.PublishCard(fixture.OfferedCardID, 1)

	blockUser(fixture.Owner, fixture.Proposer)

	assert.NotContains(t, listExploreIDs(fixture.Owner), proposerListing.ID)
	assert.NotContains(t, listExploreIDs(fixture.Proposer), fixture.Listing.ID)
	assert.ElementsMatch(t, []uuid.UUID{fixture.Listing.ID, proposerListing.ID}, listExploreIDs(fixture.Server.CreateUser()))
}

func TestBlockRefusesProposalsInBothDirections(t *testing.T) {
	t.Parallel()
	fixture := apitest.NewTradeFixture(t)
	proposerListing := fixture.Proposer.PublishCard(fixture.OfferedCardID, 1)

	blockUser(fixture.Owner, fixture.Proposer)

	fixture.Proposer.Post("/trades", fixture.NewProposal()).AssertError(http.StatusConflict, api.ErrorCodeUserBlocked)
	fixture.Owner.Post("/trades", fixture.Owner.NewProposal(proposerListing.ID)).AssertError(http.StatusConflict, api.ErrorCodeUserBlocked)
}

func TestUnblockShowsListingsAgain(t *testing.T) {
	t.Parallel()
	fixture := apitest.NewTradeFixture(t)
	blockUser(fixture.Proposer, fixture.Owner)

	unblockUser(fixture.Proposer, fixture.Owner)

	assert.Equal(t, []uuid.UUID{fixture.Listing.ID}, listExploreIDs(fixture.Proposer))
}

func TestBlockedUserCannotRemoveBlock(t *testing.T) {
	t.Parallel()
	fixture := apitest.NewTradeFixture(t)
	blockUser(fixture.Owner, fixture.Proposer)

	unblockUser(fixture.Proposer, fixture.Owner)

	assert.Empty(t, listExploreIDs(fixture.Proposer))
}

func TestRepeatedBlockIsListedOnceAndOnlyForBlocker(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	blocker, blocked := server.CreateUser(), server.CreateUser()

	blockUser(blocker, blocked)
	blockUser(blocker, blocked)

	assert.Len(t, getBlockedPage(blocker, "").Items, 1)
	assert.Empty(t, getBlockedPage(blocked, "").Items)
}

func TestBlockedListPagesLatestFirst(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	blocker := server.CreateUser()
	expected := lo.Times(21, func(int) uuid.UUID {
		blocked := server.SignInNewUser()
		blockUser(blocker, blocked)
		return blocked.ID
	})
	slices.Reverse(expected)

	firstPage := getBlockedPage(blocker, "")
	require.NotNil(t, firstPage.NextCursor)
	lastPage := getBlockedPage(blocker, "?cursor="+*firstPage.NextCursor)

	actual := lo.Map(slices.Concat(firstPage.Items, lastPage.Items), func(user api.PublicUser, _ int) uuid.UUID { return user.ID })
	assert.Equal(t, expected, actual)
	assert.Nil(t, lastPage.NextCursor)
}

func TestBlockRequiresAnotherExistingUser(t *testing.T) {
	t.Parallel()
	user := apitest.StartServer(t).CreateUser()

	user.Put("/blocks/"+user.ID.String(), nil).AssertError(http.StatusBadRequest, api.ErrorCodeInvalidInput)
	user.Put("/blocks/"+uuid.NewString(), nil).AssertError(http.StatusNotFound, api.ErrorCodeNotFound)
}

func getBlockedPage(user *apitest.User, query string) api.PublicUserPage {
	return apitest.DecodeBody[api.PublicUserPage](user.Get("/blocks" + query))
}
