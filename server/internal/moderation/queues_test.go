package moderation_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"trocarta/server/internal/api"
	"trocarta/server/internal/apitest"
)

type queueRow struct{ ID uuid.UUID }

type offenderRow struct {
	UserID                                uuid.UUID
	ReporterCount, UpheldCount, OpenCount int
}

func TestResolutionReachesReportersHistory(t *testing.T) {
	t.Parallel()
	reporter, target := createReportParties(t)

	runAction(t, reporter.Server, "Uphold a report", fileReport(reporter, newReport(target)).ID)
	runAction(t, reporter.Server, "Dismiss a report", fileReport(reporter, newReport(target)).ID)

	actual := lo.Map(listReports(reporter), func(report api.Report, _ int) api.ReportState { return report.State })
	assert.Equal(t, []api.ReportState{api.ReportStateDismissed, api.ReportStateUpheld}, actual)
}

func TestOpenReportsOmitResolvedReport(t *testing.T) {
	t.Parallel()
	reporter, target := createReportParties(t)
	openReport := fileReport(reporter, newReport(target))

	runAction(t, reporter.Server, "Uphold a report", fileReport(reporter, newReport(target)).ID)

	assert.Equal(t, []queueRow{{openReport.ID}}, listQueue[queueRow](t, reporter.Server, "List open reports"))
}

func TestTwoReportersMakeRepeatOffender(t *testing.T) {
	t.Parallel()
	reporter, target := createReportParties(t)

	fileReport(reporter, newReport(target))
	fileReport(reporter.Server.CreateUser(), newReport(target))

	expected := []offenderRow{{UserID: target.ID, ReporterCount: 2, OpenCount: 2}}
	assert.Equal(t, expected, listQueue[offenderRow](t, reporter.Server, "List repeat offenders"))
}

func TestTwoUpheldReportsMakeRepeatOffender(t *testing.T) {
	t.Parallel()
	reporter, target := createReportParties(t)

	for range 2 {
		runAction(t, reporter.Server, "Uphold a report", fileReport(reporter, newReport(target)).ID)
	}

	expected := []offenderRow{{UserID: target.ID, ReporterCount: 1, UpheldCount: 2}}
	assert.Equal(t, expected, listQueue[offenderRow](t, reporter.Server, "List repeat offenders"))
}

func TestOneReporterAndDismissedReportMakeNoRepeatOffender(t *testing.T) {
	t.Parallel()
	reporter, target := createReportParties(t)
	fileReport(reporter, newReport(target))
	fileReport(reporter, newReport(target))

	runAction(t, reporter.Server, "Dismiss a report", fileReport(reporter.Server.CreateUser(), newReport(target)).ID)

	assert.Empty(t, listQueue[offenderRow](t, reporter.Server, "List repeat offenders"))
}

func TestSuggestedZonesOmitDecidedZones(t *testing.T) {
	t.Parallel()
	user := apitest.StartServer(t).CreateUser()
	pendingID := suggestZone(user, "Tienda Norte")

	runAction(t, user.Server, "Approve a zone", suggestZone(user, "Tienda Sur"))
	runAction(t, user.Server, "Reject a zone", suggestZone(user, "Mi casa"))

	assert.Equal(t, []queueRow{{pendingID}}, listQueue[queueRow](t, user.Server, "List suggested zones"))
}

func TestOnlyApprovedSuggestionIsOffered(t *testing.T) {
	t.Parallel()
	user := apitest.StartServer(t).CreateUser()

	runAction(t, user.Server, "Approve a zone", suggestZone(user, "Tienda Sur"))
	runAction(t, user.Server, "Reject a zone", suggestZone(user, "Mi casa"))

	zones := apitest.DecodeBody[api.NearbySafeZonePage](user.Get("/safe-zones?lat=40.42&lng=-3.70")).Items
	assert.Equal(t, []string{"Tienda Sur"}, lo.Map(zones, func(zone api.NearbySafeZone, _ int) string { return zone.Name }))
}

func suggestZone(user *apitest.User, name string) uuid.UUID {
	suggestion := api.SafeZoneSuggestion{
		ID: uuid.New(), Name: name, Lat: apitest.ZonePosition.Lat, Lng: apitest.ZonePosition.Lng, Category: api.SafeZoneCategoryStore,
	}
	user.Post("/safe-zones", suggestion).RequireStatus(http.StatusNoContent)
	return suggestion.ID
}
