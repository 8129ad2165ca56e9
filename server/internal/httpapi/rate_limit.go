package httpapi

import (
	"net"
	"net/http"
	"net/netip"
	"time"

	"github.com/labstack/echo/v5"
	"github.com/labstack/echo/v5/middleware"

	"trocarta/server/internal/apperror"
	"trocarta/server/internal/auth"
)

// ipv6ClientPrefixBits is the block that one subscriber controls.
const ipv6ClientPrefixBits = 64

// rateLimit is a token bucket: burstSize requests at once, then one for each refillInterval.
type rateLimit struct {
	burstSize      int
	refillInterval time.Duration
}

// The public limits allow for the many phones that a carrier or a venue puts behind one address.
var (
	publicReadLimit  = rateLimit{burstSize: 300, refillInterval: 100 * time.Millisecond}
	publicWriteLimit = rateLimit{burstSize: 60, refillInterval: 2 * time.Second}
	userLimit        = rateLimit{burstSize: 600, refillInterval: 50 * time.Millisecond}
	// userLimitByRoute replaces userLimit on the expensive routes.
	userLimitByRoute = map[routeKey]rateLimit{
		{method: http.MethodPost, echoPath: "/photos"}:            {burstSize: 60, refillInterval: 5 * time.Second},
		{method: http.MethodPost, echoPath: "/imports"}:           {burstSize: 20, refillInterval: 30 * time.Second},
		{method: http.MethodPost, echoPath: "/billing/purchases"}: {burstSize: 30, refillInterval: 10 * time.Second},
		{method: http.MethodGet, echoPath: "/me/export"}:          {burstSize: 5, refillInterval: 2 * time.Minute},
	}
)

// limitRate must follow requireSession. A request without a session counts against its address, so a
// route outside openapi.yaml is covered too.
func limitRate() echo.MiddlewareFunc {
	publicReadLimiter, publicWriteLimiter, userLimiter := newLimiter(publicReadLimit), newLimiter(publicWriteLimit), newLimiter(userLimit)
	limiterByRoute := map[routeKey]echo.MiddlewareFunc{}
	for route, limit := range userLimitByRoute {
		limiterByRoute[route] = newLimiter(limit)
	}
	return func(next echo.HandlerFunc) echo.HandlerFunc {
		return func(c *echo.Context) error {
			routeLimiter, hasRouteLimiter := limiterByRoute[getRouteKey(c)]
			switch {
			case c.Path() == "/healthz":
				return next(c)
			case hasRouteLimiter:
				return routeLimiter(next)(c)
			case c.Get(sessionStoreKey) != nil:
				return userLimiter(next)(c)
			case c.Request().Method == http.MethodGet:
				return publicReadLimiter(next)(c)
			default:
				return publicWriteLimiter(next)(c)
			}
		}
	}
}

func newLimiter(limit rateLimit) echo.MiddlewareFunc {
	return middleware.RateLimiterWithConfig(middleware.RateLimiterConfig{
		Store: middleware.NewRateLimiterMemoryStoreWithConfig(middleware.RateLimiterMemoryStoreConfig{
			Rate:  1 / limit.refillInterval.Seconds(),
			Burst: limit.burstSize,
			// An earlier expiry would refill the bucket ahead of time.
			ExpiresIn: time.Duration(limit.burstSize) * limit.refillInterval,
		}),
		IdentifierExtractor: func(c *echo.Context) (string, error) { return getClientKey(c), nil },
		DenyHandler: func(*echo.Context, string, error) error {
			return apperror.RateLimited(limit.refillInterval, "too many requests")
		},
	})
}

func getClientKey(c *echo.Context) string {
	if session, isSignedIn := c.Get(sessionStoreKey).(auth.Session); isSignedIn {
		return session.UserID.String()
	}
	if address, err := netip.ParseAddr(c.RealIP()); err == nil && address.Unmap().Is6() {
		return netip.PrefixFrom(address, ipv6ClientPrefixBits).Masked().String()
	}
	return c.RealIP()
}

// newIPExtractor reads X-Forwarded-For only behind trustedProxies. Echo's default trusts every private address.
func newIPExtractor(trustedProxies []netip.Prefix) echo.IPExtractor {
	options := []echo.TrustOption{echo.TrustLoopback(false), echo.TrustLinkLocal(false), echo.TrustPrivateNet(false)}
	for _, prefix := range trustedProxies {
		network := net.IPNet{IP: prefix.Masked().Addr().AsSlice(), Mask: net.CIDRMask(prefix.Bits(), prefix.Addr().BitLen())}
		options = append(options, echo.TrustIPRange(&network))
	}
	return echo.ExtractIPFromXFFHeader(options...)
}
