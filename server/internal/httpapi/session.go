package httpapi

import (
	"context"
	"errors"
	"strings"

	"github.com/google/uuid"
	echojwt "github.com/labstack/echo-jwt/v5"
	"github.com/labstack/echo/v5"

	"trocarta/server/internal/apperror"
	"trocarta/server/internal/auth"
)

const sessionStoreKey = "session"

type sessionContextKey struct{}

// requireSession guards every operation that openapi.yaml does not mark with `security: []`.
func requireSession(authService *auth.Service, operations operationTable) echo.MiddlewareFunc {
	return echojwt.WithConfig(echojwt.Config{
		ContextKey: sessionStoreKey,
		Skipper: func(c *echo.Context) bool {
			route := operations.findRoute(c)
			return route == nil || (route.Operation.Security != nil && len(*route.Operation.Security) == 0)
		},
		ParseTokenFunc: func(c *echo.Context, token string) (any, error) {
			// The catalog is public data, and reading the session row would halve search throughput.
			if strings.EqualFold(operations.findRoute(c).Operation.OperationID, "searchCatalog") {
				return authService.ParseToken(token)
			}
			return authService.Authenticate(c.Request().Context(), token)
		},
		SuccessHandler: func(c *echo.Context) error {
			ctx := context.WithValue(c.Request().Context(), sessionContextKey{}, c.Get(sessionStoreKey))
			c.SetRequest(c.Request().WithContext(ctx))
			return nil
		},
		// A database failure must not answer 401, which signs the user out.
		ErrorHandler: func(_ *echo.Context, err error) error {
			if parsingErr, ok := errors.AsType[*echojwt.TokenParsingError](err); ok {
				return parsingErr.Err
			}
			return apperror.Unauthorized("the Authorization header has no bearer token")
		},
	})
}

// getSession panics in a public operation, which has no session.
func getSession(ctx context.Context) auth.Session {
	return ctx.Value(sessionContextKey{}).(auth.Session)
}

func getUserID(ctx context.Context) uuid.UUID { return getSession(ctx).UserID }
