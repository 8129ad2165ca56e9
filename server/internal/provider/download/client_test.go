package download_test

import (
	"context"
	"io"
	"net/http"
	"net/http/httptest"
	"strconv"
	"sync/atomic"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"trocarta/server/internal/provider/download"
)

func startServer(t *testing.T, handler http.HandlerFunc) string {
	t.Helper()
	server := httptest.NewServer(handler)
	t.Cleanup(server.Close)
	return server.URL
}

func TestRequestHasUserAgentAndAccept(t *testing.T) {
	url := startServer(t, func(writer http.ResponseWriter, request *http.Request) {
		_, _ = io.WriteString(writer, request.UserAgent()+" "+request.Header.Get("Accept"))
	})

	actual, err := download.NewClient(download.Options{}).FetchBytes(t.Context(), url)

	require.NoError(t, err)
	assert.Equal(t, "Trocarta/1.0 application/json, */*;q=0.8", string(actual))
}

func TestOnlyServerErrorsAreRetried(t *testing.T) {
	for statusCode, expectedRequestCount := range map[int]int32{403: 1, 404: 1, 429: 1, 500: 3, 503: 3} {
		t.Run(strconv.Itoa(statusCode), func(t *testing.T) {
			var requestCount atomic.Int32
			url := startServer(t, func(writer http.ResponseWriter, _ *http.Request) {
				requestCount.Add(1)
				writer.WriteHeader(statusCode)
			})

			_, err := download.NewClient(download.Options{}).FetchBytes(t.Context(), url)

			assert.True(t, download.HasStatus(err, statusCode), err)
			assert.Equal(t, expectedRequestCount, requestCount.Load())
		})
	}
}

func TestRetryReturnsBodyAfterServerError(t *testing.T) {
	var requestCount atomic.Int32
	url := startServer(t, func(writer http.ResponseWriter, _ *http.Request) {
		if requestCount.Add(1) == 1 {
			writer.WriteHeader(http.StatusBadGateway)
		}
		_, _ = io.WriteString(writer, strconv.Itoa(int(requestCount.Load())))
	})

	actual, err := download.NewClient(download.Options{}).FetchBytes(t.Context(), url)

	require.NoError(t, err)
	assert.Equal(t, "2", string(actual))
}

func TestStalledBodyTimesOut(t *testing.T) {
	url := startServer(t, func(writer http.ResponseWriter, request *http.Request) {
		writer.(http.Flusher).Flush()
		<-request.Context().Done()
	})

	_, err := download.NewClient(download.Options{DocumentTimeout: 50 * time.Millisecond}).FetchBytes(t.Context(), url)

	require.ErrorIs(t, err, context.DeadlineExceeded)
}

func TestBodyShorterThanContentLengthFails(t *testing.T) {
	url := startServer(t, func(writer http.ResponseWriter, _ *http.Request) {
		writer.Header().Set("Content-Length", "100")
		_, _ = io.WriteString(writer, "[]")
	})

	_, err := download.NewClient(download.Options{}).FetchBytes(t.Context(), url)

	require.ErrorIs(t, err, io.ErrUnexpectedEOF)
}
