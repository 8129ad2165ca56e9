package moderation_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/samber/lo/parallel"
	"github.com/stretchr/testify/assert"

	"trocarta/server/internal/api"
	"trocarta/server/internal/apitest"
)

const maxReportCount = 10

func createReportParties(t *testing.T) (reporter, target *apitest.User) {
	server := apitest.StartServer(t)
	return server.CreateUser(), server.CreateUser()
}

func fillReportLimit(reporter, target *apitest.User) []api.Report {
	return lo.Times(maxReportCount, func(int) api.Report { return fileReport(reporter, newReport(target)) })
}

func TestNewReportIsOpen(t *testing.T) {
	t.Parallel()
	reporter, target := createReportParties(t)
	report := newReport(target)
	report.Reason, report.Details = api.ReportReasonNoShow, new("  No llegó \n")

	actual := fileReport(reporter, report)

	assert.Equal(t, []any{report.ID, target.ID, api.ReportReasonNoShow, "No llegó", api.ReportStateOpen},
		[]any{actual.ID, actual.TargetUser.ID, actual.Reason, actual.Details, actual.State})
}

func TestReportHistoryIsNewestFirstAndOnlyForReporter(t *testing.T) {
	t.Parallel()
	reporter, target := createReportParties(t)

	first, second := fileReport(reporter, newReport(target)), fileReport(reporter, newReport(target))

	assert.Equal(t, []api.Report{second, first}, listReports(reporter))
	assert.Empty(t, listReports(target))
	assert.Empty(t, listReports(reporter.Server.CreateUser()))
}

func TestRepeatedReportIDReturnsFirstReportEvenAtLimit(t *testing.T) {
	t.Parallel()
	reporter, target := createReportParties(t)
	expected := fillReportLimit(reporter, target)[0]

	actual := fileReport(reporter, api.NewReport{ID: expected.ID, TargetUserID: target.ID, Reason: api.ReportReasonSpam})

	assert.Equal(t, expected, actual)
}

func TestAnotherUsersReportIDIsNotFound(t *testing.T) {
	t.Parallel()
	reporter, target := createReportParties(t)
	report := newReport(target)
	fileReport(reporter, report)

	reporter.Server.CreateUser().Post("/reports", report).AssertError(http.StatusNotFound, api.ErrorCodeNotFound)
}

func TestConcurrentReportsStopAtLimit(t *testing.T) {
	t.Parallel()
	reporter, target := createReportParties(t)

	statuses := parallel.Times(maxReportCount+2, func(int) int { return reporter.Post("/reports", newReport(target)).Status })

	assert.Equal(t, map[int]int{http.StatusOK: maxReportCount, http.StatusTooManyRequests: 2}, lo.CountValues(statuses))
}

func TestReportLimitEndsAfter24Hours(t *testing.T) {
	t.Parallel()
	reporter, target := createReportParties(t)
	fillReportLimit(reporter, target)

	reporter.Server.Clock.Advance(23 * time.Hour)
	reporter.Post("/reports", newReport(target)).AssertError(http.StatusTooManyRequests, api.ErrorCodeRateLimited)
	reporter.Server.Clock.Advance(time.Hour)
	reporter.Post("/reports", newReport(target)).RequireStatus(http.StatusOK)
}

func TestReportLimitIsPerReporter(t *testing.T) {
	t.Parallel()
	reporter, target := createReportParties(t)
	fillReportLimit(reporter, target)

	reporter.Server.CreateUser().Post("/reports", newReport(target)).RequireStatus(http.StatusOK)
}

func TestReportRequiresAnotherExistingUser(t *testing.T) {
	t.Parallel()
	reporter := apitest.StartServer(t).CreateUser()

	reporter.Post("/reports", newReport(reporter)).AssertError(http.StatusBadRequest, api.ErrorCodeInvalidInput)
	reporter.Post("/reports", newReport(&apitest.User{ID: uuid.New()})).AssertError(http.StatusNotFound, api.ErrorCodeNotFound)
}

func TestReportRequiresOnboarding(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)

	response := server.SignInNewUser().Post("/reports", newReport(server.CreateUser()))

	response.AssertError(http.StatusConflict, api.ErrorCodeOnboardingRequired)
}

func TestReportRejectsInvalidDetails(t *testing.T) {
	t.Parallel()
	reporter, target := createReportParties(t)

	for _, details := range []string{strings.Repeat("ñ", 501), "a\x00b"} {
		report := newReport(target)
		report.Details = &details
		reporter.Post("/reports", report).AssertError(http.StatusBadRequest, api.ErrorCodeInvalidInput)
	}
}
