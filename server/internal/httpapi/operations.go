package httpapi

import (
	"fmt"
	"strings"

	"github.com/getkin/kin-openapi/routers"
	"github.com/labstack/echo/v5"

	"trocarta/server/internal/api"
)

type routeKey struct {
	method   string
	echoPath string
}

// operationTable finds the OpenAPI operation of the route that Echo has already matched.
type operationTable map[routeKey]*routers.Route

func loadOperations() (operationTable, error) {
	sharedSpec, err := api.GetSharedSpec()
	if err != nil {
		return nil, fmt.Errorf("load the OpenAPI document: %w", err)
	}
	// requireSession enforces the default requirement. The validator's own check would buffer every body.
	spec := *sharedSpec
	spec.Security = nil
	toEchoPath := strings.NewReplacer("{", ":", "}", "")
	operations := operationTable{}
	for path, pathItem := range spec.Paths.Map() {
		for method, operation := range pathItem.Operations() {
			key := routeKey{method: method, echoPath: toEchoPath.Replace(path)}
			operations[key] = &routers.Route{Spec: &spec, Path: path, PathItem: pathItem, Method: method, Operation: operation}
		}
	}
	return operations, nil
}

// findRoute returns nil for a request outside openapi.yaml, such as the socket's.
func (t operationTable) findRoute(c *echo.Context) *routers.Route {
	return t[getRouteKey(c)]
}

func getRouteKey(c *echo.Context) routeKey {
	return routeKey{method: c.Request().Method, echoPath: c.Path()}
}
