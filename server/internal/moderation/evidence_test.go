package moderation_test

import (
	"encoding/hex"
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"trocarta/server/internal/api"
	"trocarta/server/internal/apitest"
	"trocarta/server/internal/moderation"
)

const messageText = "Págame por adelantado"

// contentReports builds, for each kind of content, a report of the fixture's owner.
var contentReports = map[string]func(*apitest.TradeFixture) api.NewReport{
	"listing": newListingReport, "trade": newTradeReport, "message": newMessageReport, "rating": newRatingReport,
}

func newListingReport(fixture *apitest.TradeFixture) api.NewReport {
	report := newReport(fixture.Owner)
	report.ListingID = &fixture.Listing.ID
	return report
}

func newTradeReport(fixture *apitest.TradeFixture) api.NewReport {
	report := newReport(fixture.Owner)
	report.TradeID = new(fixture.CreateProposedTrade().ID)
	return report
}

func newMessageReport(fixture *apitest.TradeFixture) api.NewReport {
	report := newReport(fixture.Owner)
	report.MessageID = new(fixture.Owner.ConnectSocket().SendMessage(fixture.CreateProposedTrade().ChatChannelID, messageText).ID)
	return report
}

func newRatingReport(fixture *apitest.TradeFixture) api.NewReport {
	report := newReport(fixture.Owner)
	report.RatingID = new(rateProposer(fixture).ID)
	return report
}

func getEvidence(t *testing.T, server *apitest.Server, reportID uuid.UUID) moderation.Evidence {
	t.Helper()
	report, err := moderation.GetReport(server.App.DB, reportID)
	require.NoError(t, err)
	return report.Evidence
}

func TestContentOfUserOtherThanTargetIsNotFound(t *testing.T) {
	t.Parallel()
	for kind, buildReport := range contentReports {
		t.Run(kind, func(t *testing.T) {
			fixture := apitest.NewTradeFixture(t)
			report := buildReport(fixture)
			report.TargetUserID = fixture.Server.CreateUser().ID

			fixture.Proposer.Post("/reports", report).AssertError(http.StatusNotFound, api.ErrorCodeNotFound)
		})
	}
}

func TestThirdUserCanReportOnlyPublicContent(t *testing.T) {
	t.Parallel()
	expectedStatuses := map[string]int{"listing": http.StatusOK, "rating": http.StatusOK, "trade": http.StatusNotFound, "message": http.StatusNotFound}
	for kind, buildReport := range contentReports {
		t.Run(kind, func(t *testing.T) {
			fixture := apitest.NewTradeFixture(t)

			fixture.Server.CreateUser().Post("/reports", buildReport(fixture)).RequireStatus(expectedStatuses[kind])
		})
	}
}

func TestTargetCannotPreventTradePartnersReportByBlocking(t *testing.T) {
	t.Parallel()
	for kind, buildReport := range contentReports {
		t.Run(kind, func(t *testing.T) {
			fixture := apitest.NewTradeFixture(t)
			fixture.CreateProposedTrade()
			report := buildReport(fixture)

			blockUser(fixture.Owner, fixture.Proposer)

			fixture.Proposer.Post("/reports", report).RequireStatus(http.StatusOK)
		})
	}
}

func TestHiddenListingOutsideReportersTradesIsNotFound(t *testing.T) {
	t.Parallel()
	fixture := apitest.NewTradeFixture(t)
	fixture.CreateProposedTrade()
	thirdUser := fixture.Server.CreateUser()

	blockUser(fixture.Owner, thirdUser)

	thirdUser.Post("/reports", newListingReport(fixture)).AssertError(http.StatusNotFound, api.ErrorCodeNotFound)
}

func TestReportersOwnMessageIsNotFound(t *testing.T) {
	t.Parallel()
	fixture := apitest.NewTradeFixture(t)
	report := newMessageReport(fixture)
	report.TargetUserID = fixture.Proposer.ID

	fixture.Owner.Post("/reports", report).AssertError(http.StatusNotFound, api.ErrorCodeNotFound)
}

func TestReportKeepsListingNoteAfterEdit(t *testing.T) {
	t.Parallel()
	fixture := apitest.NewTradeFixture(t)
	setListingNote(fixture, listingNote)
	report := fileReport(fixture.Proposer, newListingReport(fixture))

	setListingNote(fixture, "")

	assert.Equal(t, new(listingNote), getEvidence(t, fixture.Server, report.ID).ListingNote)
}

func TestReportKeepsRatingCommentAfterRemoval(t *testing.T) {
	t.Parallel()
	fixture := apitest.NewTradeFixture(t)
	report := newRatingReport(fixture)
	fileReport(fixture.Proposer, report)

	runAction(t, fixture.Server, "Remove a rating's comment", *report.RatingID)

	assert.Equal(t, new(ratingComment), getEvidence(t, fixture.Server, report.ID).RatingComment)
}

func TestReportedMessageStaysEncryptedAtRest(t *testing.T) {
	t.Parallel()
	fixture := apitest.NewTradeFixture(t)

	fileReport(fixture.Proposer, newMessageReport(fixture))

	dump := fixture.Server.DumpTables()
	assert.NotContains(t, dump, messageText)
	assert.NotContains(t, dump, hex.EncodeToString([]byte(messageText)))
}
