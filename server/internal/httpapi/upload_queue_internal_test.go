package httpapi

import (
	"io"
	"net/http"
	"net/http/httptest"
	"os"
	"strings"
	"sync/atomic"
	"testing"
	"testing/synctest"

	"github.com/labstack/echo/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestUploadsOverConcurrencyLimitWait(t *testing.T) {
	const uploadCount = 10
	for route, limit := range uploadLimitByRoute {
		synctest.Test(t, func(t *testing.T) {
			var startedCount atomic.Int64
			release := make(chan struct{})
			router := echo.New()
			router.Use(queueUploads())
			router.POST(route.echoPath, func(*echo.Context) error {
				startedCount.Add(1)
				<-release
				return nil
			})

			for range uploadCount {
				go router.ServeHTTP(httptest.NewRecorder(), httptest.NewRequestWithContext(t.Context(), http.MethodPost, route.echoPath, strings.NewReader("body")))
			}

			synctest.Wait()
			assert.Equal(t, limit.maxConcurrentCount, startedCount.Load())
			close(release)
			synctest.Wait()
			assert.EqualValues(t, uploadCount, startedCount.Load())
		})
	}
}

func TestStalledUploadsDoNotBlockAnotherUpload(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		router := newUploadRouter(queueUploads())
		for range 10 {
			startStalledUpload(t, router)
		}

		response := postUpload(t, router, strings.NewReader("body"))

		assert.Equal(t, http.StatusNoContent, response.Code)
	})
}

// It is not parallel, because it sets TMPDIR.
func TestUploadInProgressHasNoDirectoryEntry(t *testing.T) {
	spoolDirectory := t.TempDir()
	t.Setenv("TMPDIR", spoolDirectory)
	synctest.Test(t, func(t *testing.T) {
		startStalledUpload(t, newUploadRouter(queueUploads()))

		entries, err := os.ReadDir(spoolDirectory)

		require.NoError(t, err)
		assert.Empty(t, entries)
	})
}

func TestSpoolFileHoldsNoPlaintext(t *testing.T) {
	const plaintext = "GPSLatitude 40.4168"
	file, err := createSpoolFile()
	require.NoError(t, err)
	defer removeSpoolFile(file)

	_, err = spoolBody(strings.NewReader(plaintext), file)

	require.NoError(t, err)
	stored := make([]byte, len(plaintext))
	_, err = file.ReadAt(stored, 0)
	require.NoError(t, err)
	assert.NotEqual(t, plaintext, string(stored))
}

func TestValidatorDoesNotBufferUpload(t *testing.T) {
	operations, err := loadOperations()
	require.NoError(t, err)
	body := strings.NewReader("body")

	response := postUpload(t, newUploadRouter(validateRequests(operations)), body)

	require.Equal(t, http.StatusNoContent, response.Code)
	assert.EqualValues(t, body.Size(), body.Len())
}

// newUploadRouter has a handler that does not read the body.
func newUploadRouter(middleware echo.MiddlewareFunc) *echo.Echo {
	router := echo.New()
	router.Use(middleware)
	router.POST("/photos", func(c *echo.Context) error { return c.NoContent(http.StatusNoContent) })
	return router
}

func postUpload(t *testing.T, router *echo.Echo, body io.Reader) *httptest.ResponseRecorder {
	request := httptest.NewRequestWithContext(t.Context(), http.MethodPost, "/photos?purpose=avatar", body)
	request.Header.Set(echo.HeaderContentType, "multipart/form-data; boundary=boundary")
	response := httptest.NewRecorder()
	router.ServeHTTP(response, request)
	return response
}

// startStalledUpload returns once the server waits for the body, which has no bytes until the test ends.
func startStalledUpload(t *testing.T, router *echo.Echo) {
	reader, writer := io.Pipe()
	t.Cleanup(func() { writer.CloseWithError(io.ErrUnexpectedEOF) })
	go postUpload(t, router, reader)
	synctest.Wait()
}
