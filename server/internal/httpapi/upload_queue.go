package httpapi

import (
	"errors"
	"fmt"
	"io"
	"os"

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
			file, err := os.CreateTemp("", "trocarta-upload-*")
			if err != nil {
				return fmt.Errorf("create the upload's temporary file: %w", err)
			}
			defer removeFile(file)
			if err := spoolBody(c.Request().Body, file); err != nil {
				return err
			}
			c.Request().Body = file

			if err := routeSemaphore.Acquire(c.Request().Context(), 1); err != nil {
				return err
			}
			defer routeSemaphore.Release(1)
			return next(c)
		}
	}
}

// spoolBody copies body to file and rewinds it.
func spoolBody(body io.Reader, file *os.File) error {
	_, err := io.Copy(file, body)
	if _, isWriteError := errors.AsType[*os.PathError](err); isWriteError {
		return fmt.Errorf("write the upload's temporary file: %w", err)
	}
	if err != nil {
		return describeMultipartError(err)
	}
	_, err = file.Seek(0, io.SeekStart)
	return err
}

func removeFile(file *os.File) {
	_ = file.Close()
	_ = os.Remove(file.Name())
}
