package httpapi

import (
	"errors"
	"math"
	"net/http"
	"strconv"

	"github.com/labstack/echo/v5"
	"github.com/samber/lo"

	"trocarta/server/internal/api"
	"trocarta/server/internal/apperror"
	"trocarta/server/internal/database"
)

var statusByKind = map[apperror.Kind]int{
	apperror.KindInvalid:         http.StatusBadRequest,
	apperror.KindUnauthorized:    http.StatusUnauthorized,
	apperror.KindPaymentRequired: http.StatusPaymentRequired,
	apperror.KindNotFound:        http.StatusNotFound,
	apperror.KindConflict:        http.StatusConflict,
	apperror.KindTooLarge:        http.StatusRequestEntityTooLarge,
	apperror.KindRateLimited:     http.StatusTooManyRequests,
	apperror.KindUnavailable:     http.StatusServiceUnavailable,
}

// writeError is the one place that maps an error to HTTP.
func writeError(c *echo.Context, err error) {
	if response, _ := echo.UnwrapResponse(c.Response()); response != nil && response.Committed {
		return
	}
	status := http.StatusInternalServerError
	if appErr := toAppError(err); appErr != nil {
		status = statusByKind[appErr.Kind]
		if appErr.RetryAfter > 0 {
			c.Response().Header().Set(echo.HeaderRetryAfter, strconv.Itoa(int(math.Ceil(appErr.RetryAfter.Seconds()))))
		}
	}
	// The write fails only when the client has gone.
	_ = c.JSON(status, EncodeError(err))
}

// EncodeError also serves the socket's acks. An unexpected error's cause stays private.
func EncodeError(err error) api.APIError {
	appErr := toAppError(err)
	if appErr == nil {
		return api.APIError{Code: api.ErrorCodeInternalError, Message: "internal error"}
	}
	return api.APIError{
		Code:             api.ErrorCode(appErr.Code),
		IsAccountDeleted: lo.EmptyableToPtr(appErr.IsAccountDeleted),
		Message:          appErr.Message,
		Field:            lo.EmptyableToPtr(appErr.Field),
		Limit:            lo.EmptyableToPtr(api.LimitName(appErr.Limit)),
		OwnedCardID:      appErr.OwnedCardID,
		Line:             lo.EmptyableToPtr(appErr.Line),
	}
}

// toAppError also translates Echo's own errors and database outages. It returns nil for an unexpected error.
func toAppError(err error) *apperror.Error {
	if appErr, ok := errors.AsType[*apperror.Error](err); ok {
		return appErr
	}
	switch echo.StatusCode(err) {
	case http.StatusNotFound, http.StatusMethodNotAllowed:
		return apperror.NotFound("route")
	case http.StatusRequestEntityTooLarge:
		return apperror.TooLarge("the request body is over the route's size limit")
	case http.StatusBadRequest, http.StatusUnsupportedMediaType:
		return apperror.Invalid("", "a parameter or the body is malformed")
	}
	if database.IsOutage(err) {
		return apperror.Unavailable("a connection of the server failed")
	}
	return nil
}
