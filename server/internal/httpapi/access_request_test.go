package httpapi_test

import (
	"encoding/json"
	"fmt"
	"maps"
	"net/url"
	"slices"
	"strings"
	"testing"
	"time"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/routers"
	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/require"

	"trocarta/server/internal/apitest"
	"trocarta/server/internal/httpapi"
)

// exampleValues holds, by property or parameter name, the values that a schema alone does not yield.
var exampleValues = map[string]any{
	"code": "000000", "amount": "10.00", "catalogCardId": apitest.PikachuID, "ids": apitest.PikachuID, "game": "pokemon",
	"lat": apitest.ZonePosition.Lat, "lng": apitest.ZonePosition.Lng, "south": 40.0, "north": 41.0, "west": -4.0, "east": -3.0,
}

type accessRequest struct {
	method, path, body string
	isUpload           bool
}

func (r accessRequest) send(client *apitest.Client) apitest.Response {
	if r.isUpload {
		return client.PostFile(r.path, "file", apitest.NewJPEG(client.T))
	}
	return client.SendRequest(r.method, r.path, "application/json", strings.NewReader(r.body))
}

// buildRequests returns the distinct requests that name one of the victim's resources in every id.
func buildRequests(t *testing.T, route routers.Route, victim *accessVictim) []accessRequest {
	var requests []accessRequest
	for _, resourceID := range lo.Values(victim.privateIDs, victim.publicIDs) {
		builder := requestBuilder{t: t, victim: victim, resourceID: resourceID}
		requests = append(requests, builder.buildRequest(route))
		builder.includesOptional = true
		for builder.enumIndex = range maxEnumVariantCount {
			requests = append(requests, builder.buildRequest(route))
		}
	}
	return lo.Uniq(requests)
}

// maxEnumVariantCount covers every type of collection edit.
const maxEnumVariantCount = 4

type requestBuilder struct {
	t                *testing.T
	victim           *accessVictim
	resourceID       uuid.UUID
	includesOptional bool
	enumIndex        int
}

func (b requestBuilder) buildRequest(route routers.Route) accessRequest {
	path, query := route.Path, url.Values{}
	for _, reference := range slices.Concat(route.PathItem.Parameters, route.Operation.Parameters) {
		parameter := reference.Value
		if !parameter.Required && (!b.includesOptional || parameter.Schema.Value.Format != "uuid") {
			continue
		}
		value := fmt.Sprint(b.buildValidValue(route, parameter.Name, parameter.Schema.Value))
		if parameter.In == openapi3.ParameterInPath {
			path = strings.ReplaceAll(path, "{"+parameter.Name+"}", url.PathEscape(value))
		} else {
			query.Set(parameter.Name, value)
		}
	}
	request := accessRequest{method: route.Method, path: path + "?" + query.Encode()}
	if route.Operation.RequestBody == nil {
		return request
	}
	content := route.Operation.RequestBody.Value.Content
	if request.isUpload = content["multipart/form-data"] != nil; request.isUpload {
		return request
	}
	require.Contains(b.t, content, "application/json", "cannot build a body for %s %s", route.Method, route.Path)
	body, err := json.Marshal(b.buildValidValue(route, "", content["application/json"].Schema.Value))
	require.NoError(b.t, err)
	request.body = string(body)
	return request
}

// buildValidValue fails the test rather than send a request that would stop at validation.
func (b requestBuilder) buildValidValue(route routers.Route, name string, schema *openapi3.Schema) any {
	value := b.buildValue(name, schema)
	require.NoError(b.t, httpapi.ValidateValue(schema, value), "cannot build a request for %s %s; extend exampleValues", route.Method, route.Path)
	return value
}

func (b requestBuilder) buildValue(name string, schema *openapi3.Schema) any {
	switch {
	case len(schema.AllOf) == 1:
		return b.buildValue(name, schema.AllOf[0].Value)
	case len(schema.AllOf) > 1 || schema.Type.Is("object"):
		return b.buildObject(schema)
	case schema.Type.Is("array"):
		return []any{b.buildValue(name, schema.Items.Value)}
	case schema.Format == "uuid":
		return b.resourceID.String()
	case lo.HasKey(exampleValues, name):
		return exampleValues[name]
	case len(schema.Enum) > 0:
		return schema.Enum[b.enumIndex%len(schema.Enum)]
	case schema.Type.Is("boolean"):
		return true
	case schema.Type.Is("string"):
		return b.buildString(name, schema)
	default:
		return max(1, lo.FromPtr(schema.Min))
	}
}

func (b requestBuilder) buildObject(schema *openapi3.Schema) map[string]any {
	object := map[string]any{}
	for _, member := range schema.AllOf {
		maps.Copy(object, b.buildObject(member.Value))
	}
	for name, property := range schema.Properties {
		if b.includesOptional || slices.Contains(schema.Required, name) {
			object[name] = b.buildValue(name, property.Value)
		}
	}
	return object
}

func (b requestBuilder) buildString(name string, schema *openapi3.Schema) string {
	switch {
	case schema.Format == "date-time":
		return b.victim.Server.Clock.Now().Add(apitest.MeetingDelay).Truncate(time.Minute).Format(time.RFC3339)
	case name == "email":
		return b.victim.Email
	case name == "receipt":
		return b.victim.receipt
	case name == "id":
		// An id that is not a UUID names a catalog card.
		return apitest.PikachuID
	default:
		return strings.Repeat("a", max(3, int(schema.MinLength)))
	}
}
