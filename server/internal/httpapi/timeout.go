package httpapi

import (
	"context"
	"errors"
	"time"

	"github.com/labstack/echo/v5"

	"trocarta/server/internal/apperror"
)

const (
	defaultHandlerTimeout = 30 * time.Second
	// MaxHandlerTimeout includes the time that an upload takes to arrive.
	MaxHandlerTimeout = 3 * time.Minute
	socketPath        = "/socket.io/*"
)

// limitHandlerTime ends the request's context at the route's timeout, which rolls its transaction back.
func limitHandlerTime(next echo.HandlerFunc) echo.HandlerFunc {
	return func(c *echo.Context) error {
		if c.Path() == socketPath {
			return next(c)
		}
		request, timeout := c.Request(), getHandlerTimeout(c.Path())
		ctx, cancel := context.WithTimeout(request.Context(), timeout)
		defer cancel()
		c.SetRequest(request.WithContext(ctx))
		// logRequests would take the cancelled context for a client that has gone.
		defer c.SetRequest(request)

		err := next(c)
		if err != nil && errors.Is(ctx.Err(), context.DeadlineExceeded) {
			return apperror.Unavailable("the request exceeded its timeout of %s", timeout)
		}
		return err
	}
}

func getHandlerTimeout(echoPath string) time.Duration {
	switch echoPath {
	case "/photos", "/imports", "/imports/:id/commit", "/imports/:id/undo", "/me/export":
		return MaxHandlerTimeout
	default:
		return defaultHandlerTimeout
	}
}
