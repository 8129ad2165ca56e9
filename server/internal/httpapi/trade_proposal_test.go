package httpapi_test

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"trocarta/server/internal/api"
	"trocarta/server/internal/apitest"
)

func TestProposalOpensTradeWithChatChannel(t *testing.T) {
	t.Parallel()
	fixture := apitest.NewTradeFixture(t)
	proposal := fixture.NewProposal()

	actual := fixture.Proposer.ProposeTrade(proposal)

	assert.Equal(t, api.TradeStateProposed, actual.State)
	assert.Equal(t, 1, actual.Revision)
	assert.Equal(t, fixture.Owner.ID, actual.Counterparty.ID)
	assert.Equal(t, []api.MessageKind{api.MessageKindProposed}, listMessageKinds(fixture.Owner, actual))
}

func TestProposalItemsMoveFromTheirOwners(t *testing.T) {
	t.Parallel()
	fixture := apitest.NewTradeFixture(t)
	actual := fixture.CreateProposedTrade().Items

	require.Len(t, actual, 2)
	assert.Equal(t, []uuid.UUID{fixture.Owner.ID, fixture.Proposer.ID}, []uuid.UUID{actual[0].FromUserID, actual[1].FromUserID})
	assert.Equal(t, []string{apitest.CharizardID, apitest.PikachuID}, []string{actual[0].Card.ID, actual[1].Card.ID})
}

func TestRepeatedProposalReturnsFirstTrade(t *testing.T) {
	t.Parallel()
	fixture := apitest.NewTradeFixture(t)
	proposal := fixture.NewProposal()
	expected := fixture.Proposer.ProposeTrade(proposal)

	actual := fixture.Proposer.ProposeTrade(proposal)

	assert.Equal(t, expected, actual)
}

func TestProposalWithAnotherUsersTradeIDIsNotFound(t *testing.T) {
	t.Parallel()
	fixture := apitest.NewTradeFixture(t)
	thirdUser := fixture.Server.CreateUser()
	proposal := thirdUser.NewProposal(fixture.Listing.ID)
	proposal.ID = fixture.CreateProposedTrade().ID

	thirdUser.Post("/trades", proposal).AssertError(http.StatusNotFound, api.ErrorCodeNotFound)
}

func TestProposalOnOwnListingIsRefused(t *testing.T) {
	t.Parallel()
	fixture := apitest.NewTradeFixture(t)
	fixture.Owner.Post("/trades", fixture.Owner.NewProposal(fixture.Listing.ID)).AssertError(http.StatusConflict, api.ErrorCodeOwnListing)
}

func TestProposalRequiresOnboarding(t *testing.T) {
	t.Parallel()
	fixture := apitest.NewTradeFixture(t)
	newUser := fixture.Server.SignInNewUser()

	newUser.Post("/trades", newUser.NewProposal(fixture.Listing.ID)).AssertError(http.StatusConflict, api.ErrorCodeOnboardingRequired)
}

func TestProposalAcrossBlockIsRefused(t *testing.T) {
	t.Parallel()
	fixture := apitest.NewTradeFixture(t)
	fixture.BlockProposer()

	fixture.Proposer.Post("/trades", fixture.NewProposal()).AssertError(http.StatusConflict, api.ErrorCodeUserBlocked)
}

func TestProposalOnClosedListingIsRefused(t *testing.T) {
	t.Parallel()
	fixture := apitest.NewTradeFixture(t)
	closeListing(fixture.Owner, fixture.Listing)

	fixture.Proposer.Post("/trades", fixture.NewProposal()).AssertError(http.StatusConflict, api.ErrorCodeListingUnavailable)
}

func TestSellListingRequiresCash(t *testing.T) {
	t.Parallel()
	fixture := apitest.NewTradeFixture(t)
	setListingMode(fixture.Owner, fixture.Listing, api.ListingModeSell)

	fixture.Proposer.Post("/trades", fixture.NewProposal()).AssertError(http.StatusBadRequest, api.ErrorCodeCashRequired)
}

func TestTradeListingRequiresCards(t *testing.T) {
	t.Parallel()
	fixture := apitest.NewTradeFixture(t)
	setListingMode(fixture.Owner, fixture.Listing, api.ListingModeTrade)

	fixture.Proposer.Post("/trades", fixture.Proposer.NewProposal(fixture.Listing.ID)).AssertError(http.StatusBadRequest, api.ErrorCodeCardsRequired)
}

func TestReservedCardCannotBeOfferedAgain(t *testing.T) {
	t.Parallel()
	fixture := apitest.NewTradeFixture(t)
	fixture.CreateAcceptedTrade()
	otherListing := fixture.Server.CreateUser().AddListedCard(apitest.LightningBoltID, 1)

	actual := fixture.Proposer.Post("/trades", fixture.Proposer.NewProposal(otherListing.ID, apitest.NewCardLine(fixture.OfferedCardID, 1)))

	actual.AssertError(http.StatusConflict, api.ErrorCodeInsufficientQuantity)
}

func TestProposalWithInvalidTermsIsRefused(t *testing.T) {
	t.Parallel()
	fixture := apitest.NewTradeFixture(t)
	thirdUser := fixture.Server.CreateUser()
	thirdListing := thirdUser.AddListedCard(apitest.PikachuID, 1)
	privateCardID := fixture.Owner.AddCard(apitest.LightningBoltID, 1)
	testCases := map[string]struct {
		change   func(*api.NewTrade)
		expected api.ErrorCode
	}{
		"nothing offered":       {func(p *api.NewTrade) { p.OfferedItems = []api.TradeLine{} }, api.ErrorCodeEmptyOffer},
		"nothing requested":     {func(p *api.NewTrade) { p.RequestedItems = []api.TradeLine{} }, api.ErrorCodeEmptyOffer},
		"more than listed":      {func(p *api.NewTrade) { p.RequestedItems[0].Quantity = 2 }, api.ErrorCodeInsufficientQuantity},
		"more than owned":       {func(p *api.NewTrade) { p.OfferedItems[0].Quantity = 2 }, api.ErrorCodeInsufficientQuantity},
		"repeated card":         {func(p *api.NewTrade) { p.OfferedItems = append(p.OfferedItems, p.OfferedItems[0]) }, api.ErrorCodeInvalidInput},
		"line without a source": {func(p *api.NewTrade) { p.OfferedItems[0].OwnedCardID = nil }, api.ErrorCodeInvalidInput},
		"owner's private card":  {func(p *api.NewTrade) { p.RequestedItems[0] = apitest.NewCardLine(privateCardID, 1) }, api.ErrorCodeNotFound},
		"third user's listing":  {func(p *api.NewTrade) { p.RequestedItems[0].ListingID = &thirdListing.ID }, api.ErrorCodeNotFound},
		"third user's card":     {func(p *api.NewTrade) { p.OfferedItems[0].OwnedCardID = &thirdListing.OwnedCardID }, api.ErrorCodeNotFound},
		"third user pays":       {func(p *api.NewTrade) { p.Cash = apitest.NewCash(thirdUser.ID, "5") }, api.ErrorCodeInvalidInput},
		"zero cash":             {func(p *api.NewTrade) { p.Cash = apitest.NewCash(fixture.Proposer.ID, "0.00") }, api.ErrorCodeInvalidInput},
		"unknown zone":          {func(p *api.NewTrade) { p.SafeZoneID = uuid.New() }, api.ErrorCodeNotFound},
		"past meeting":          {func(p *api.NewTrade) { p.MeetAt = p.MeetAt.AddDate(0, 0, -1) }, api.ErrorCodeMeetingTimePassed},
		"meeting in two years":  {func(p *api.NewTrade) { p.MeetAt = p.MeetAt.AddDate(2, 0, 0) }, api.ErrorCodeInvalidInput},
	}
	for name, testCase := range testCases {
		proposal := fixture.NewProposal()
		testCase.change(&proposal)

		actual := fixture.Proposer.Post("/trades", proposal)

		assert.Contains(t, string(actual.Body), fmt.Sprintf(`"code":%q`, testCase.expected), name)
	}
}

func TestPartyGivesAtMostOneHundredLines(t *testing.T) {
	t.Parallel()
	fixture := apitest.NewTradeFixture(t)
	lines := addCardLines(fixture.Proposer, 101)
	proposal := fixture.Proposer.NewProposal(fixture.Listing.ID, lines[:100]...)
	proposal.RequestedItems = append(proposal.RequestedItems, lines[100])

	fixture.Proposer.Post("/trades", proposal).AssertError(http.StatusBadRequest, api.ErrorCodeInvalidInput)
}

func TestOfferHoldsOneHundredLines(t *testing.T) {
	t.Parallel()
	fixture := apitest.NewTradeFixture(t)
	proposal := fixture.Proposer.NewProposal(fixture.Listing.ID, addCardLines(fixture.Proposer, 100)...)

	actual := fixture.CompleteTrade(fixture.Owner.AcceptTrade(fixture.Proposer.ProposeTrade(proposal)))

	assert.Equal(t, api.TradeStateCompleted, actual.State)
	assert.Len(t, actual.Items, 101)
}

// addCardLines gives user cardCount new rows and returns a line for each.
func addCardLines(user *apitest.User, cardCount int) []api.TradeLine {
	edits := lo.Times(cardCount, func(int) api.CollectionEdit { return user.NewSaveCardEdit(apitest.NewCard(apitest.PikachuID, 1)) })
	user.ApplyEdits(edits...)
	return lo.Map(edits, func(edit api.CollectionEdit, _ int) api.TradeLine { return apitest.NewCardLine(edit.Card.ID, 1) })
}

func setListingMode(owner *apitest.User, listing api.Listing, mode api.ListingMode) {
	owner.Put("/listings/"+listing.ID.String(), api.ListingTerms{Mode: mode, Quantity: listing.Quantity}).RequireStatus(http.StatusOK)
}

func closeListing(owner *apitest.User, listing api.Listing) {
	owner.Post("/listings/"+listing.ID.String()+"/close", nil).RequireStatus(http.StatusOK)
}

func listMessageKinds(user *apitest.User, trade api.Trade) []api.MessageKind {
	return lo.Map(user.ListMessages(trade, "").Items, func(message api.Message, _ int) api.MessageKind { return message.Kind })
}
