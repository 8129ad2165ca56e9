package httpapi

import (
	"net/http"
	"net/http/httptest"
	"strings"
	"sync/atomic"
	"testing"
	"testing/synctest"

	"github.com/labstack/echo/v5"
	"github.com/stretchr/testify/assert"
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
