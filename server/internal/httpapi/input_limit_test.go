package httpapi_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"trocarta/server/internal/api"
	"trocarta/server/internal/apitest"
	"trocarta/server/internal/collection"
)

func TestOversizedRequestIsRefusedAndChangesNothing(t *testing.T) {
	t.Parallel()
	fixture := apitest.NewTradeFixture(t)
	requests := fixture.BuildOversizedRequests()
	expected := dumpUserData(fixture.Proposer)

	for _, request := range requests {
		t.Log(request.Name)

		request.Send(fixture.Proposer.Client).AssertError(request.ExpectedStatus, request.ExpectedCode)

		assert.Equal(t, expected, dumpUserData(fixture.Proposer))
	}
	assert.Empty(t, fixture.Server.ListPhotoFiles())
}

func TestCheckInOverRowLimitMovesNoCard(t *testing.T) {
	t.Parallel()
	fixture := apitest.NewTradeFixture(t)
	trade := fixture.Owner.AcceptTrade(fixture.Proposer.ProposeTrade(fixture.Proposer.NewProposal(fixture.Listing.ID)))
	duplicateCardRow(fixture.Proposer, fixture.OfferedCardID, collection.MaxRowCount-1)
	expected := fixture.Proposer.CheckIn(trade)

	fixture.Owner.PostCheckIn(trade).AssertError(http.StatusConflict, api.ErrorCodeTradeCollectionFull)

	assert.Equal(t, expected, fixture.Proposer.GetTrade(trade.ID))
	assert.Equal(t, 1, fixture.Owner.GetOwnedCard(fixture.Listing.OwnedCardID).Quantity)
}

func TestFullCollectionCanTradeOneRowForAnother(t *testing.T) {
	t.Parallel()
	fixture := apitest.NewTradeFixture(t)
	duplicateCardRow(fixture.Proposer, fixture.OfferedCardID, collection.MaxRowCount-1)

	actual := fixture.CreateCompletedTrade()

	assert.Equal(t, api.TradeStateCompleted, actual.State)
}

// dumpUserData leaves out the tables that the scheduled jobs write meanwhile.
func dumpUserData(user *apitest.User) (dump []string) {
	for _, table := range []string{"users", "owned_cards", "listings", "trades", "photos", "imports", "import_rows"} {
		var rows []string
		require.NoError(user.T, user.Server.App.DB.Raw("SELECT stored::text FROM "+table+" stored ORDER BY 1").Scan(&rows).Error)
		dump = append(dump, rows...)
	}
	return dump
}
