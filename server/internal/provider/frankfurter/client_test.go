package frankfurter_test

import (
	"io"
	"net/http"
	"net/http/httptest"
	"os"
	"path/filepath"
	"strconv"
	"testing"
	"time"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"trocarta/server/internal/catalog"
	"trocarta/server/internal/money"
	"trocarta/server/internal/provider/download"
	"trocarta/server/internal/provider/frankfurter"
)

func fetchRateList(t *testing.T, statusCode int, body string) ([]catalog.ExchangeRate, error) {
	t.Helper()
	server := httptest.NewServer(http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
		assert.Equal(t, "/v2/rates?base=USD", request.RequestURI)
		writer.WriteHeader(statusCode)
		_, _ = io.WriteString(writer, body)
	}))
	defer server.Close()
	return frankfurter.NewClient(server.URL, download.NewClient(download.Options{})).FetchRates(t.Context())
}

func fetchRates(t *testing.T, statusCode int, body string) (map[string]string, error) {
	t.Helper()
	rates, err := fetchRateList(t, statusCode, body)
	return lo.SliceToMap(rates, func(rate catalog.ExchangeRate) (string, string) { return rate.Currency, rate.UnitsPerUSD.String() }), err
}

func TestFetchRatesOmitsUnusableRows(t *testing.T) {
	actual, err := fetchRates(t, http.StatusOK, `[
		{"base":"USD","quote":"EUR","rate":0.87123}, {"base":"USD","quote":"PYG","rate":7000}, {"base":"EUR","quote":"MXN","rate":21},
		{"base":"USD","quote":"ARS","rate":null}, {"base":"USD","quote":"BOB","rate":0}, {"base":"USD","quote":"CLP","rate":-1}]`)

	require.NoError(t, err)
	assert.Equal(t, map[string]string{"EUR": "0.87123", "PYG": "7000"}, actual)
}

func TestFetchRatesKeepsNewestRowOfCurrency(t *testing.T) {
	actual, err := fetchRates(t, http.StatusOK, `[{"date":"2027-01-08","base":"USD","quote":"EUR","rate":0.8},
		{"date":"2027-01-10","base":"USD","quote":"EUR","rate":0.9}, {"date":"2027-01-09","base":"USD","quote":"EUR","rate":0.7}]`)

	require.NoError(t, err)
	assert.Equal(t, map[string]string{"EUR": "0.9"}, actual)
}

func TestFetchRatesDatesRateByItsRow(t *testing.T) {
	actual, err := fetchRateList(t, http.StatusOK, `[{"date":"2026-12-30","base":"USD","quote":"VES","rate":300}]`)

	require.NoError(t, err)
	require.Len(t, actual, 1)
	assert.Equal(t, time.Date(2026, time.December, 30, 12, 0, 0, 0, time.UTC), actual[0].FetchedAt)
}

func TestFetchRatesReportsErrorStatus(t *testing.T) {
	for _, statusCode := range []int{403, 404, 422, 429, 503} {
		t.Run(strconv.Itoa(statusCode), func(t *testing.T) {
			_, err := fetchRates(t, statusCode, `{"message":"refused"}`)

			assert.True(t, download.HasStatus(err, statusCode), err)
		})
	}
}

func TestFetchRatesRejectsTruncatedBody(t *testing.T) {
	_, err := fetchRates(t, http.StatusOK, `[{"base":"USD","quote":"EUR","rate":0.87},`)

	require.ErrorContains(t, err, "unexpected end of JSON input")
}

func TestReferenceResponseHasEverySupportedCurrency(t *testing.T) {
	directory := os.Getenv("REFERENCE_DATA_DIRECTORY")
	if directory == "" {
		t.Skip("REFERENCE_DATA_DIRECTORY is not set")
	}
	body, err := os.ReadFile(filepath.Join(directory, "providers", "frankfurter", "v2-rates-base-usd.json"))
	require.NoError(t, err)

	actual, err := fetchRates(t, http.StatusOK, string(body))

	require.NoError(t, err)
	assert.Equal(t, "1", actual["USD"])
	assert.Equal(t, 18, lo.CountBy(lo.Keys(actual), money.IsSupportedCurrency))
}
