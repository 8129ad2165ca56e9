// Package httpapi serves openapi.yaml. A handler decodes a request, calls a service and encodes the result.
package httpapi

import (
	"log/slog"
	"net/netip"

	"github.com/labstack/echo/v5"
	"github.com/labstack/echo/v5/middleware"

	"trocarta/server/internal/api"
	"trocarta/server/internal/auth"
	"trocarta/server/internal/database"
)

const (
	maxJSONBodyBytes         = 1 << 20
	preflightLifetimeSeconds = 600
	// serverTimeHeader lets the app correct its clock. The Date header has only whole seconds.
	serverTimeHeader = "X-Server-Time"
	serverTimeLayout = "2006-01-02T15:04:05.000Z07:00"
)

// Handlers implements every operation, through one struct for each area.
type Handlers struct {
	HealthHandlers
	AuthHandlers
	PlatformSignInHandlers
	AccountHandlers
	DeletionHandlers
	AboutHandlers
	BillingHandlers
	CollectionHandlers
	ImportHandlers
	ListingHandlers
	WatchlistHandlers
	PhotoHandlers
	CatalogHandlers
	StatsHandlers
	SafeZoneHandlers
	TradeHandlers
	ChatHandlers
	NotificationHandlers
	RatingHandlers
	ModerationHandlers
}

type RouterConfig struct {
	Auth   *auth.Service
	Clock  database.Clock
	Logger *slog.Logger
	// IsOriginAllowed accepts the browser origins that may call the API. Phones need none.
	IsOriginAllowed func(origin string) bool
	// TrustedProxies may report a client's address in X-Forwarded-For.
	TrustedProxies     []netip.Prefix
	IsRateLimitEnabled bool
}

func NewRouter(handlers Handlers, config RouterConfig) (*echo.Echo, error) {
	operations, err := loadOperations()
	if err != nil {
		return nil, err
	}
	router := echo.New()
	router.Logger = config.Logger
	router.HTTPErrorHandler = writeError
	router.IPExtractor = newIPExtractor(config.TrustedProxies)

	router.Use(middleware.RequestID(), logRequests(config.Logger), middleware.Recover(), setServerTime(config.Clock))
	router.Use(middleware.CORSWithConfig(middleware.CORSConfig{
		UnsafeAllowOriginFunc: func(_ *echo.Context, origin string) (string, bool, error) {
			return origin, config.IsOriginAllowed(origin), nil
		},
		ExposeHeaders: []string{serverTimeHeader, echo.HeaderRetryAfter},
		MaxAge:        preflightLifetimeSeconds,
	}))
	router.Use(limitHandlerTime, limitBodySize, requireSession(config.Auth, operations))
	if config.IsRateLimitEnabled {
		router.Use(limitRate())
	}
	router.Use(validateRequests(operations), queueUploads())

	api.RegisterHandlers(router, api.NewStrictHandler(&handlers, nil))
	return router, nil
}

func setServerTime(clock database.Clock) echo.MiddlewareFunc {
	return func(next echo.HandlerFunc) echo.HandlerFunc {
		return func(c *echo.Context) error {
			c.Response().Header().Set(serverTimeHeader, clock().Format(serverTimeLayout))
			// A cached response would carry an old time, and leave private data in the phone's HTTP cache.
			c.Response().Header().Set(echo.HeaderCacheControl, "no-store")
			return next(c)
		}
	}
}
