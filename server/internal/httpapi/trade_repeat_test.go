package httpapi_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"trocarta/server/internal/api"
	"trocarta/server/internal/apitest"
)

func TestOwnerRepeatsTermsForProposerWithoutListing(t *testing.T) {
	t.Parallel()
	fixture := apitest.NewTradeFixture(t)
	trade := fixture.Owner.CancelTrade(fixture.CreateProposedTrade())

	actual := fixture.Owner.ProposeTrade(fixture.Owner.NewRepeatedProposal(trade))

	assert.Equal(t, fixture.Proposer.ID, actual.Counterparty.ID)
	assert.ElementsMatch(t, trade.Items, actual.Items)
}

func TestRepeatedSaleCompletes(t *testing.T) {
	t.Parallel()
	fixture := apitest.NewTradeFixture(t)
	sale := fixture.Owner.CancelTrade(fixture.Proposer.ProposeTrade(fixture.Proposer.NewProposal(fixture.Listing.ID)))
	trade := fixture.Owner.ProposeTrade(fixture.Owner.NewRepeatedProposal(sale))

	actual := fixture.CompleteTrade(fixture.Proposer.AcceptTrade(trade))

	assert.Equal(t, api.TradeStateCompleted, actual.State)
}

func TestRepeatedProposalOffersOwnCardAfterItsListingCloses(t *testing.T) {
	t.Parallel()
	fixture := apitest.NewTradeFixture(t)
	trade := fixture.Owner.CancelTrade(fixture.CreateProposedTrade())
	fixture.Owner.Post("/listings/"+fixture.Listing.ID.String()+"/close", nil).RequireStatus(http.StatusOK)

	actual := fixture.Owner.ProposeTrade(fixture.Owner.NewRepeatedProposal(trade)).Items[1]

	assert.Equal(t, fixture.Listing.OwnedCardID, actual.OwnedCardID)
	assert.Nil(t, actual.ListingID)
}

func TestRepeatedProposalCannotNameAnotherPrivateCard(t *testing.T) {
	t.Parallel()
	fixture := apitest.NewTradeFixture(t)
	trade := fixture.Owner.CancelTrade(fixture.CreateProposedTrade())
	proposal := fixture.Owner.NewRepeatedProposal(trade)
	proposal.RequestedItems = []api.TradeLine{apitest.NewCardLine(fixture.Proposer.AddCard(apitest.LightningBoltID, 1), 1)}

	fixture.Owner.Post("/trades", proposal).AssertError(http.StatusNotFound, api.ErrorCodeNotFound)
}

func TestRepeatedProposalCannotRaiseQuantityOfPrivateCard(t *testing.T) {
	t.Parallel()
	fixture := apitest.NewTradeFixture(t)
	fixture.Proposer.SaveCard(api.OwnedCardChanges{ID: fixture.OfferedCardID, Quantity: new(4)})
	trade := fixture.Owner.CancelTrade(fixture.CreateProposedTrade())
	proposal := fixture.Owner.NewRepeatedProposal(trade)
	proposal.RequestedItems[0].Quantity = 2

	fixture.Owner.Post("/trades", proposal).AssertError(http.StatusConflict, api.ErrorCodeInsufficientQuantity)
}

func TestRepeatedProposalDoesNotShowRegradedPrivateCard(t *testing.T) {
	t.Parallel()
	fixture := apitest.NewTradeFixture(t)
	trade := fixture.Owner.CancelTrade(fixture.CreateProposedTrade())
	fixture.Proposer.SaveCard(api.OwnedCardChanges{ID: fixture.OfferedCardID, Condition: new(api.ConditionHP)})

	fixture.Owner.Post("/trades", fixture.Owner.NewRepeatedProposal(trade)).AssertError(http.StatusConflict, api.ErrorCodeCardChanged)
}

func TestRepeatedProposalFollowsCurrentListingMode(t *testing.T) {
	t.Parallel()
	fixture := apitest.NewTradeFixture(t)
	trade := fixture.Owner.CancelTrade(fixture.CreateProposedTrade())
	setListingMode(fixture.Owner, fixture.Listing, api.ListingModeSell)

	fixture.Proposer.Post("/trades", fixture.Proposer.NewRepeatedProposal(trade)).AssertError(http.StatusBadRequest, api.ErrorCodeCashRequired)
}

func TestRepeatedProposalReachesFreeLimit(t *testing.T) {
	t.Parallel()
	fixture := apitest.NewTradeFixture(t)
	trade := fixture.Owner.CancelTrade(fixture.CreateProposedTrade())
	fillTradeLimit(fixture.Owner)

	fixture.Owner.Post("/trades", fixture.Owner.NewRepeatedProposal(trade)).AssertError(http.StatusPaymentRequired, api.ErrorCodeLimitReached)
}

func TestTradeWithSuspendedUserCannotBeRepeated(t *testing.T) {
	t.Parallel()
	fixture := apitest.NewTradeFixture(t)
	trade := fixture.Owner.CancelTrade(fixture.CreateProposedTrade())
	require.NoError(t, fixture.Server.App.DB.Exec("UPDATE users SET suspended_at = now() WHERE id = ?", fixture.Proposer.ID).Error)

	fixture.Owner.Post("/trades", fixture.Owner.NewRepeatedProposal(trade)).AssertError(http.StatusConflict, api.ErrorCodeListingUnavailable)
}

func TestOpenTradeCannotBeRepeated(t *testing.T) {
	t.Parallel()
	fixture := apitest.NewTradeFixture(t)
	proposal := fixture.Owner.NewRepeatedProposal(fixture.CreateProposedTrade())

	fixture.Owner.Post("/trades", proposal).AssertError(http.StatusConflict, api.ErrorCodeInvalidTradeState)
}

func TestThirdUserCannotRepeatTrade(t *testing.T) {
	t.Parallel()
	fixture := apitest.NewTradeFixture(t)
	trade := fixture.Owner.CancelTrade(fixture.CreateProposedTrade())
	thirdUser := fixture.Server.CreateUser()

	thirdUser.Post("/trades", thirdUser.NewRepeatedProposal(trade)).AssertError(http.StatusNotFound, api.ErrorCodeNotFound)
}

func TestBlockedUserCannotRepeatTrade(t *testing.T) {
	t.Parallel()
	fixture := apitest.NewTradeFixture(t)
	trade := fixture.Owner.CancelTrade(fixture.CreateProposedTrade())
	fixture.BlockProposer()

	fixture.Proposer.Post("/trades", fixture.Proposer.NewRepeatedProposal(trade)).AssertError(http.StatusConflict, api.ErrorCodeUserBlocked)
}

func TestProposalNeedsListingOrPreviousTrade(t *testing.T) {
	t.Parallel()
	fixture := apitest.NewTradeFixture(t)
	proposal := fixture.NewProposal()
	proposal.ListingID = nil

	fixture.Proposer.Post("/trades", proposal).AssertError(http.StatusBadRequest, api.ErrorCodeInvalidInput)
}
