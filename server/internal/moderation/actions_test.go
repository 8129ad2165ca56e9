package moderation_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"trocarta/server/dev/standin"
	"trocarta/server/internal/api"
	"trocarta/server/internal/apitest"
	"trocarta/server/internal/apperror"
)

func TestRemovedListingClosesAndLosesItsNote(t *testing.T) {
	t.Parallel()
	fixture := apitest.NewTradeFixture(t)
	setListingNote(fixture, listingNote)
	otherListing := fixture.Owner.AddListedCard(apitest.PikachuID, 1)

	runAction(t, fixture.Server, "Remove a listing", fixture.Listing.ID)

	actual := fixture.Proposer.GetListing(fixture.Listing.ID)
	assert.Equal(t, api.ListingStateClosed, actual.State)
	assert.Empty(t, actual.Note)
	assert.Equal(t, []uuid.UUID{otherListing.ID}, listExploreIDs(fixture.Proposer))
}

func TestRemovalCancelsOpenTradesAndReleasesCards(t *testing.T) {
	t.Parallel()
	fixture := apitest.NewTradeFixture(t)
	proposedTrade, acceptedTrade := fixture.CreateProposedTrade(), fixture.CreateAcceptedTrade()

	runAction(t, fixture.Server, "Remove a listing", fixture.Listing.ID)
	require.NoError(t, fixture.Server.App.Trades.Sweep(t.Context()))

	assertCancelledAndReleased(t, fixture, proposedTrade)
	assertCancelledAndReleased(t, fixture, acceptedTrade)
	assert.Equal(t, api.ListingStateClosed, fixture.Owner.GetListing(fixture.Listing.ID).State)
}

func TestOwnerCannotReopenRemovedListingThatTradeHolds(t *testing.T) {
	t.Parallel()
	fixture := apitest.NewTradeFixture(t)
	listing := fixture.Owner.AddListedCard(apitest.PikachuID, 2)
	fixture.Owner.AcceptTrade(fixture.Proposer.ProposeTrade(fixture.Proposer.NewProposal(listing.ID)))

	runAction(t, fixture.Server, "Remove a listing", listing.ID)

	response := fixture.Owner.Put("/listings/"+listing.ID.String(), api.ListingTerms{Mode: api.ListingModeEither, Quantity: 2})
	response.AssertError(http.StatusConflict, api.ErrorCodeListingUnavailable)
}

func TestCommentRemovalKeepsStars(t *testing.T) {
	t.Parallel()
	fixture := apitest.NewTradeFixture(t)
	rating := rateProposer(fixture)

	runAction(t, fixture.Server, "Remove a rating's comment", rating.ID)

	actual := apitest.DecodeBody[api.RatingPage](fixture.Owner.Get("/users/" + fixture.Proposer.ID.String() + "/ratings")).Items
	require.Len(t, actual, 1)
	assert.Nil(t, actual[0].Comment)
	assert.Equal(t, rating.Stars, actual[0].Stars)
}

func TestSuspensionEndsOnlyThatUsersSessionsAndSockets(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	suspended, otherUser := server.CreateUser(), server.CreateUser()
	connection := suspended.ConnectSocket()

	runAction(t, server, "Suspend a user", suspended.ID)

	connection.WaitForEvent(apitest.EventDisconnect)
	suspended.Get("/me").AssertError(http.StatusUnauthorized, api.ErrorCodeUnauthorized)
	otherUser.Get("/me").RequireStatus(http.StatusOK)
}

func TestSuspensionRefusesSignIn(t *testing.T) {
	t.Parallel()
	user := apitest.StartServer(t).CreateUser()

	runAction(t, user.Server, "Suspend a user", user.ID)

	_, err := standin.CreateSession(t.Context(), user.Server.App, user.Email)
	assert.EqualValues(t, api.ErrorCodeAccountSuspended, apperror.GetCode(err))
}

func TestSuspensionHidesListings(t *testing.T) {
	t.Parallel()
	fixture := apitest.NewTradeFixture(t)

	runAction(t, fixture.Server, "Suspend a user", fixture.Owner.ID)

	assert.Empty(t, listExploreIDs(fixture.Proposer))
}

func TestSuspensionCancelsTradeAndReleasesCards(t *testing.T) {
	t.Parallel()
	fixture := apitest.NewTradeFixture(t)
	trade := fixture.CreateAcceptedTrade()

	runAction(t, fixture.Server, "Suspend a user", fixture.Owner.ID)
	require.NoError(t, fixture.Server.App.Trades.Sweep(t.Context()))

	assertCancelledAndReleased(t, fixture, trade)
}

func TestReinstatementShowsListingsAgain(t *testing.T) {
	t.Parallel()
	fixture := apitest.NewTradeFixture(t)
	runAction(t, fixture.Server, "Suspend a user", fixture.Owner.ID)

	runAction(t, fixture.Server, "Reinstate a user", fixture.Owner.ID)

	assert.Equal(t, []uuid.UUID{fixture.Listing.ID}, listExploreIDs(fixture.Proposer))
}

func TestReinstatedUserNeedsNewSession(t *testing.T) {
	t.Parallel()
	user := apitest.StartServer(t).CreateUser()
	runAction(t, user.Server, "Suspend a user", user.ID)

	runAction(t, user.Server, "Reinstate a user", user.ID)

	token, err := standin.CreateSession(t.Context(), user.Server.App, user.Email)
	require.NoError(t, err)
	user.Server.NewClient(token).Get("/me").RequireStatus(http.StatusOK)
	user.Get("/me").AssertError(http.StatusUnauthorized, api.ErrorCodeUnauthorized)
}
