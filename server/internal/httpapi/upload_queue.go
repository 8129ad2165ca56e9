package httpapi

import (
	"io"

	"github.com/labstack/echo/v5"
	"github.com/samber/lo"
	"golang.org/x/sync/semaphore"
)

// queueUploads bounds the memory of simultaneous uploads. A body goes to a temporary file first, so that
// a slow client holds neither memory nor one of its route's maxConcurrentCount slots.
func queueUploads() echo.MiddlewareFunc {
	semaphoreByRoute := lo.MapValues(uploadLimitByRoute, func(limit uploadLimit, _ routeKey) *semaphore.Weighted {
		return semaphore.NewWeighted(limit.maxConcurrentCount)
	})
	return func(next echo.HandlerFunc) echo.HandlerFunc {
		return func(c *echo.Context) error {
			routeSemaphore, isUpload := semaphoreByRoute[getRouteKey(c)]
			if !isUpload {
				return next(c)
			}
			file, err := createSpoolFile()
			if err != nil {
				return err
			}
			defer removeSpoolFile(file)
			body, err := spoolBody(c.Request().Body, file)
			if err != nil {
				return err
			}
			c.Request().Body = io.NopCloser(body)

			if err := routeSemaphore.Acquire(c.Request().Context(), 1); err != nil {
				return err
			}
			defer routeSemaphore.Release(1)
			return next(c)
		}
	}
}
