package httpapi_test

import (
	"net/http"
	"testing"

	"github.com/oapi-codegen/nullable"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"trocarta/server/internal/api"
	"trocarta/server/internal/apitest"
)

func TestCompletionExchangesCards(t *testing.T) {
	t.Parallel()
	fixture := apitest.NewTradeFixture(t)
	fixture.CreateCompletedTrade()

	assert.Equal(t, map[string]int{apitest.PikachuID: 1}, countCopies(fixture.Owner))
	assert.Equal(t, map[string]int{apitest.CharizardID: 1}, countCopies(fixture.Proposer))
}

func TestReceivedCardIsUnfiled(t *testing.T) {
	t.Parallel()
	fixture := apitest.NewTradeFixture(t)
	fixture.Owner.SaveCard(api.OwnedCardChanges{ID: fixture.Listing.OwnedCardID, FolderID: nullable.NewNullableWithValue(fixture.Owner.AddFolder("Base"))})

	fixture.CreateCompletedTrade()

	assert.Nil(t, fixture.Proposer.GetCollection().Cards[0].FolderID)
}

func TestReceivedCardMergesIntoMatchingRow(t *testing.T) {
	t.Parallel()
	fixture := apitest.NewTradeFixture(t)
	matchingCardID := fixture.Proposer.AddCard(apitest.CharizardID, 2)

	fixture.CreateCompletedTrade()

	assert.Equal(t, 3, fixture.Proposer.GetOwnedCard(matchingCardID).Quantity)
}

func TestCompletionClosesListingsOfBothParties(t *testing.T) {
	t.Parallel()
	fixture := apitest.NewTradeFixture(t)
	proposerListing := fixture.Proposer.PublishCard(fixture.OfferedCardID, 1)

	fixture.CreateCompletedTrade()

	assert.Equal(t, api.ListingStateClosed, fixture.Owner.GetListing(fixture.Listing.ID).State)
	assert.Equal(t, api.ListingStateClosed, fixture.Proposer.GetListing(proposerListing.ID).State)
}

func TestCompletionDecrementsListingAfterCounteroffers(t *testing.T) {
	t.Parallel()
	fixture := apitest.NewTradeFixture(t)
	listing := fixture.Owner.PublishCard(fixture.Owner.AddCard(apitest.LightningBoltID, 9), 3)
	trade := fixture.Proposer.ProposeTrade(fixture.Proposer.NewProposal(listing.ID))
	trade = fixture.Owner.CounterTrade(trade, fixture.Owner.NewCounteroffer(trade))
	trade = fixture.Proposer.CounterTrade(trade, fixture.Proposer.NewCounteroffer(trade))

	fixture.CompleteTrade(fixture.Owner.AcceptTrade(trade))

	assert.Equal(t, 2, fixture.Owner.GetListing(listing.ID).Quantity)
}

func TestCompletionRaisesBothTradeCounts(t *testing.T) {
	t.Parallel()
	fixture := apitest.NewTradeFixture(t)
	fixture.CreateCompletedTrade()

	assert.Equal(t, []int{1, 1}, []int{fixture.Owner.GetMe().TradeCount, fixture.Proposer.GetMe().TradeCount})
}

func TestFailedCompletionMovesNothing(t *testing.T) {
	t.Parallel()
	fixture := apitest.NewTradeFixture(t)
	trade := fixture.Owner.CheckIn(fixture.CreateAcceptedTrade())
	require.NoError(t, fixture.Server.App.DB.Exec("ALTER TABLE chat_messages ADD CHECK (kind <> 'completed')").Error)

	fixture.Proposer.PostCheckIn(trade).RequireStatus(http.StatusInternalServerError)

	assert.Equal(t, trade, fixture.Owner.GetTrade(trade.ID))
	assert.Equal(t, map[string]int{apitest.CharizardID: 1}, countCopies(fixture.Owner))
	assert.Equal(t, map[string]int{apitest.PikachuID: 1}, countCopies(fixture.Proposer))
}

func TestTradeItemsSurviveLaterEdits(t *testing.T) {
	t.Parallel()
	fixture := apitest.NewTradeFixture(t)
	fixture.Proposer.SaveCard(api.OwnedCardChanges{ID: fixture.OfferedCardID, Quantity: new(2)})
	expected := fixture.CreateCompletedTrade()

	fixture.Proposer.SaveCard(api.OwnedCardChanges{ID: fixture.OfferedCardID, Condition: new(api.ConditionDMG)})

	assert.Equal(t, expected.Items, fixture.Owner.GetTrade(expected.ID).Items)
}

func TestThreadRecordsEveryStep(t *testing.T) {
	t.Parallel()
	fixture := apitest.NewTradeFixture(t)
	trade := fixture.CreateProposedTrade()

	fixture.CompleteTrade(fixture.Proposer.AcceptTrade(fixture.Owner.CounterTrade(trade, fixture.Owner.NewCounteroffer(trade))))

	expected := []api.MessageKind{
		api.MessageKindProposed, api.MessageKindCountered, api.MessageKindAccepted,
		api.MessageKindCheckedIn, api.MessageKindCheckedIn, api.MessageKindCompleted,
	}
	assert.Equal(t, expected, listMessageKinds(fixture.Owner, trade))
}

// countCopies returns the user's copies by catalog card id.
func countCopies(user *apitest.User) map[string]int {
	copyCounts := map[string]int{}
	for _, card := range user.GetCollection().Cards {
		copyCounts[card.CatalogCardID] += card.Quantity
	}
	return copyCounts
}
