package httpapi

import (
	"log/slog"
	"net/http"
	"net/http/httptest"
	"net/netip"
	"strings"
	"testing"
	"testing/synctest"

	"github.com/labstack/echo/v5"
	"github.com/stretchr/testify/assert"
)

func TestHandlerTimeoutAnswersUnavailableAndIsLogged(t *testing.T) {
	t.Parallel()
	synctest.Test(t, func(t *testing.T) {
		var logs strings.Builder
		router := echo.New()
		router.HTTPErrorHandler = writeError
		router.Use(logRequests(slog.New(slog.NewTextHandler(&logs, nil))), limitHandlerTime)
		router.GET("/slow", func(c *echo.Context) error {
			<-c.Request().Context().Done()
			return c.Request().Context().Err()
		})
		response := httptest.NewRecorder()

		router.ServeHTTP(response, httptest.NewRequestWithContext(t.Context(), http.MethodGet, "/slow", nil))

		assert.Equal(t, http.StatusServiceUnavailable, response.Code)
		assert.Contains(t, logs.String(), "timeout of 30s")
	})
}

func TestSocketHasNoHandlerTimeout(t *testing.T) {
	t.Parallel()
	hasDeadline := true
	router := echo.New()
	router.Use(limitHandlerTime)
	router.GET(socketPath, func(c *echo.Context) error {
		_, hasDeadline = c.Request().Context().Deadline()
		return nil
	})

	router.ServeHTTP(httptest.NewRecorder(), httptest.NewRequestWithContext(t.Context(), http.MethodGet, "/socket.io/", nil))

	assert.False(t, hasDeadline)
}

func TestClientKeyFollowsOnlyTrustedProxies(t *testing.T) {
	t.Parallel()
	proxies := []netip.Prefix{netip.MustParsePrefix("10.0.0.0/24")}
	testCases := map[string]struct {
		trustedProxies                      []netip.Prefix
		peerAddress, forwardedFor, expected string
	}{
		"loopback is untrusted by default": {nil, "127.0.0.1:1", "192.0.2.1", "127.0.0.1"},
		"untrusted private peer":           {proxies, "10.0.1.1:1", "192.0.2.1", "10.0.1.1"},
		"forged first entry":               {proxies, "10.0.0.1:1", "192.0.2.9, 192.0.2.1", "192.0.2.1"},
		"IPv6 block":                       {proxies, "10.0.0.1:1", "2001:db8::7", "2001:db8::/64"},
	}
	for name, testCase := range testCases {
		router := echo.New()
		router.IPExtractor = newIPExtractor(testCase.trustedProxies)
		request := httptest.NewRequestWithContext(t.Context(), http.MethodGet, "/", nil)
		request.RemoteAddr = testCase.peerAddress
		request.Header.Set(echo.HeaderXForwardedFor, testCase.forwardedFor)

		assert.Equal(t, testCase.expected, getClientKey(router.NewContext(request, httptest.NewRecorder())), name)
	}
}
