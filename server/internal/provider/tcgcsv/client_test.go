package tcgcsv_test

import (
	"context"
	"net/http"
	"strconv"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"trocarta/server/internal/catalog"
	"trocarta/server/internal/provider/download"
	"trocarta/server/internal/provider/tcgcsv"
)

const (
	groupsPath        = "/tcgplayer/3/groups"
	firstProductsPath = "/tcgplayer/3/1/products"
	firstPricesPath   = "/tcgplayer/3/1/prices"
)

func startTwoGroupProvider(t *testing.T) *fakeProvider {
	t.Helper()
	return startProvider(t, catalog.GamePokemon, buildGroup(1, "AA"), buildGroup(2, "BB"))
}

func TestFetchBuildTimeParsesOffsetWithoutColon(t *testing.T) {
	t.Parallel()
	provider := startTwoGroupProvider(t)
	provider.setHandler(buildTimePath, serveText("2027-01-01T15:05:48-0500\n"))

	actual, err := provider.createClient().FetchBuildTime(t.Context())

	require.NoError(t, err)
	assert.Equal(t, builtAt, actual)
}

func TestFetchBuildTimeRejectsOtherText(t *testing.T) {
	t.Parallel()
	provider := startTwoGroupProvider(t)
	provider.setHandler(buildTimePath, serveText("<html>Maintenance</html>"))

	_, err := provider.createClient().FetchBuildTime(t.Context())

	require.ErrorContains(t, err, "expected the layout")
}

func TestFetchBuildTimeReportsBlock(t *testing.T) {
	t.Parallel()
	for _, statusCode := range []int{http.StatusForbidden, http.StatusTooManyRequests} {
		t.Run(strconv.Itoa(statusCode), func(t *testing.T) {
			t.Parallel()
			provider := startTwoGroupProvider(t)
			provider.setHandler(buildTimePath, serveStatus(statusCode))

			_, err := provider.createClient().FetchBuildTime(t.Context())

			require.ErrorIs(t, err, tcgcsv.ErrBlocked)
		})
	}
}

func TestFetchRecordsSkipsGroupWithMissingProducts(t *testing.T) {
	t.Parallel()
	for _, statusCode := range []int{http.StatusNotFound, http.StatusForbidden} {
		t.Run(strconv.Itoa(statusCode), func(t *testing.T) {
			t.Parallel()
			provider := startTwoGroupProvider(t)
			provider.setHandler(firstProductsPath, serveStatus(statusCode))

			actual := provider.requireRecords(t)

			assert.Equal(t, []string{"2"}, listProviderIDs(actual))
		})
	}
}

func TestFetchRecordsKeepsCardsOfGroupWithMissingPrices(t *testing.T) {
	t.Parallel()
	provider := startTwoGroupProvider(t)
	provider.setHandler(firstPricesPath, serveStatus(http.StatusNotFound))

	actual := provider.requireRecords(t)

	require.Equal(t, []string{"1", "2"}, listProviderIDs(actual))
	assert.Zero(t, actual[0].PriceUSD)
}

func TestFetchRecordsFailsWithoutGroupsFile(t *testing.T) {
	t.Parallel()
	provider := startTwoGroupProvider(t)
	provider.setHandler(groupsPath, serveStatus(http.StatusNotFound))

	_, err := provider.fetchRecords(t)

	assert.True(t, download.HasStatus(err, http.StatusNotFound), err)
}

func TestFetchRecordsFailsWhenEveryGroupIsMissing(t *testing.T) {
	t.Parallel()
	provider := startProvider(t, catalog.GamePokemon, buildGroup(1, "AA"))
	provider.setHandler(firstProductsPath, serveStatus(http.StatusNotFound))

	_, err := provider.fetchRecords(t)

	require.ErrorContains(t, err, "no numbered product")
}

func TestFetchRecordsStopsWhenBuildTimeIsForbiddenToo(t *testing.T) {
	t.Parallel()
	provider := startTwoGroupProvider(t)
	provider.setHandler(firstProductsPath, serveStatus(http.StatusForbidden))
	provider.setHandler(buildTimePath, serveStatus(http.StatusForbidden))

	_, err := provider.fetchRecords(t)

	require.ErrorIs(t, err, tcgcsv.ErrBlocked)
	assert.Equal(t, []string{groupsPath, firstProductsPath, buildTimePath}, provider.listRequestedPaths())
}

func TestFetchRecordsFailsWhenForbiddenFileCannotBeClassified(t *testing.T) {
	t.Parallel()
	provider := startTwoGroupProvider(t)
	provider.setHandler(firstProductsPath, serveStatus(http.StatusForbidden))
	provider.setHandler(buildTimePath, serveStatus(http.StatusNotFound))

	_, err := provider.fetchRecords(t)

	assert.True(t, download.HasStatus(err, http.StatusForbidden), err)
}

func TestFetchRecordsStopsWhenThrottled(t *testing.T) {
	t.Parallel()
	provider := startTwoGroupProvider(t)
	provider.setHandler(firstProductsPath, serveStatus(http.StatusTooManyRequests))

	_, err := provider.fetchRecords(t)

	require.ErrorIs(t, err, tcgcsv.ErrBlocked)
	assert.Equal(t, []string{groupsPath, firstProductsPath}, provider.listRequestedPaths())
}

func TestThrottledClientSendsNoRequestForOtherGames(t *testing.T) {
	t.Parallel()
	provider := startTwoGroupProvider(t)
	provider.setHandler(groupsPath, serveStatus(http.StatusTooManyRequests))
	client := provider.createClient()
	_, _ = collectRecords(client.FetchRecords(t.Context(), catalog.GamePokemon, builtAt))

	_, buildTimeErr := client.FetchBuildTime(t.Context())
	_, recordsErr := collectRecords(client.FetchRecords(t.Context(), catalog.GameYugioh, builtAt))

	require.ErrorIs(t, buildTimeErr, tcgcsv.ErrBlocked)
	require.ErrorIs(t, recordsErr, tcgcsv.ErrBlocked)
	assert.Equal(t, []string{groupsPath}, provider.listRequestedPaths())
}

func TestFetchRecordsRecoversFromOneServerError(t *testing.T) {
	t.Parallel()
	provider := startTwoGroupProvider(t)
	provider.setHandler(firstProductsPath, func(writer http.ResponseWriter, _ *http.Request) {
		provider.setHandler(firstProductsPath, serveResults(buildGroup(1, "AA").products))
		writer.WriteHeader(http.StatusBadGateway)
	})

	actual := provider.requireRecords(t)

	assert.Equal(t, []string{"1", "2"}, listProviderIDs(actual))
}

func TestFetchRecordsFailsOnUnusablePricesFile(t *testing.T) {
	t.Parallel()
	for name, testCase := range map[string]struct {
		handler       http.HandlerFunc
		expectedError string
	}{
		"persistent server error": {serveStatus(http.StatusServiceUnavailable), "status 503"},
		"truncated JSON":          {serveText(`{"success":true,"results":[{"productId":1`), "unexpected end of JSON"},
		"unsuccessful envelope":   {serveText(`{"success":false,"errors":["Build failed"],"results":[]}`), "Build failed"},
		"truncated body": {func(writer http.ResponseWriter, request *http.Request) {
			writer.Header().Set("Content-Length", "1000")
			serveResults(nil)(writer, request)
		}, "unexpected EOF"},
	} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			provider := startTwoGroupProvider(t)
			provider.setHandler(firstPricesPath, testCase.handler)

			_, err := provider.fetchRecords(t)

			require.ErrorContains(t, err, testCase.expectedError)
		})
	}
}

func TestFetchRecordsFailsOnTimeout(t *testing.T) {
	t.Parallel()
	provider := startTwoGroupProvider(t)
	provider.setHandler(firstProductsPath, func(_ http.ResponseWriter, request *http.Request) { <-request.Context().Done() })
	client := tcgcsv.NewClient(provider.url, download.NewClient(download.Options{DocumentTimeout: 50 * time.Millisecond}), discardLogger)

	_, err := collectRecords(client.FetchRecords(t.Context(), catalog.GamePokemon, builtAt))

	require.ErrorIs(t, err, context.DeadlineExceeded)
}

func TestFetchRecordsStopsDownloadingWhenConsumerStops(t *testing.T) {
	t.Parallel()
	provider := startTwoGroupProvider(t)

	for _, err := range provider.createClient().FetchRecords(t.Context(), catalog.GamePokemon, builtAt) {
		require.NoError(t, err)
		break
	}

	assert.Equal(t, []string{groupsPath, firstProductsPath, firstPricesPath}, provider.listRequestedPaths())
}

func TestFetchRecordsRejectsGameWithoutCategory(t *testing.T) {
	t.Parallel()
	client := startTwoGroupProvider(t).createClient()

	_, err := collectRecords(client.FetchRecords(t.Context(), catalog.GameMagic, builtAt))

	require.ErrorContains(t, err, `gameID "magic"`)
}

func TestDefaultRequestIntervalMeetsUsageRule(t *testing.T) {
	t.Parallel()
	assert.GreaterOrEqual(t, download.GetDefaultOptions().RequestInterval, 100*time.Millisecond)
}
