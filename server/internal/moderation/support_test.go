package moderation_test

import (
	"net/http"
	"os"
	"regexp"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"trocarta/server/internal/api"
	"trocarta/server/internal/apitest"
)

const (
	documentPath  = "../../../docs/moderation.md"
	listingNote   = "Original, lo juro"
	ratingComment = "Un estafador"
)

// readStatement returns the first SQL block under a heading of the moderator's document.
func readStatement(t testing.TB, heading string) string {
	t.Helper()
	document, err := os.ReadFile(documentPath)
	require.NoError(t, err)
	match := regexp.MustCompile("### " + regexp.QuoteMeta(heading) + "\n[^#]*?```sql\n([^`]+)```").FindSubmatch(document)
	require.NotNil(t, match, "%s has no statement under %q", documentPath, heading)
	return string(match[1])
}

// runAction substitutes the id variable as psql does, and requires that the statement matches one row.
func runAction(t testing.TB, server *apitest.Server, heading string, id uuid.UUID) {
	t.Helper()
	result := server.App.DB.Exec(strings.ReplaceAll(readStatement(t, heading), ":'id'", "'"+id.String()+"'"))
	require.NoError(t, result.Error)
	require.EqualValues(t, 1, result.RowsAffected)
}

func listQueue[Row any](t testing.TB, server *apitest.Server, heading string) []Row {
	t.Helper()
	var rows []Row
	require.NoError(t, server.App.DB.Raw(readStatement(t, heading)).Scan(&rows).Error)
	return rows
}

func blockUser(blocker, blocked *apitest.User) {
	blocker.Put("/blocks/"+blocked.ID.String(), nil).RequireStatus(http.StatusNoContent)
}

func unblockUser(blocker, blocked *apitest.User) {
	blocker.Delete("/blocks/" + blocked.ID.String()).RequireStatus(http.StatusNoContent)
}

func newReport(target *apitest.User) api.NewReport {
	return api.NewReport{ID: uuid.New(), TargetUserID: target.ID, Reason: api.ReportReasonScam}
}

func fileReport(reporter *apitest.User, report api.NewReport) api.Report {
	reporter.T.Helper()
	return apitest.DecodeBody[api.Report](reporter.Post("/reports", report))
}

func listReports(reporter *apitest.User) []api.Report {
	return apitest.DecodeBody[api.ReportPage](reporter.Get("/reports")).Items
}

func listExploreIDs(viewer *apitest.User) []uuid.UUID {
	listings := apitest.DecodeBody[api.ListingPage](viewer.Get("/explore")).Items
	return lo.Map(listings, func(listing api.Listing, _ int) uuid.UUID { return listing.ID })
}

func setListingNote(fixture *apitest.TradeFixture, note string) {
	terms := api.ListingTerms{Mode: api.ListingModeEither, Quantity: 1, Note: &note}
	fixture.Owner.Put("/listings/"+fixture.Listing.ID.String(), terms).RequireStatus(http.StatusOK)
}

// rateProposer completes a trade, which the owner rates with ratingComment.
func rateProposer(fixture *apitest.TradeFixture) api.Rating {
	newRating := api.NewRating{Stars: 2, Comment: new(ratingComment)}
	return apitest.DecodeBody[api.Rating](fixture.Owner.PostTradeAction(fixture.CreateCompletedTrade(), "rating", newRating))
}

func assertCancelledAndReleased(t *testing.T, fixture *apitest.TradeFixture, trade api.Trade) {
	t.Helper()
	var reservedCount int
	require.NoError(t, fixture.Server.App.DB.Raw(
		"SELECT (SELECT sum(reserved_qty) FROM owned_cards) + (SELECT sum(reserved_qty) FROM listings)").Scan(&reservedCount).Error)
	assert.Equal(t, api.TradeStateCancelled, fixture.Proposer.GetTrade(trade.ID).State)
	assert.Zero(t, reservedCount)
}
