package httpapi

import (
	"errors"
	"maps"
	"slices"
	"strings"
	"unicode/utf8"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/google/uuid"
	"github.com/labstack/echo/v5"

	"trocarta/server/internal/apperror"
)

var uuidFormatOption = openapi3.WithStringFormatValidators(map[string]openapi3.StringFormatValidator{
	"uuid": openapi3.NewCallbackValidator(validateUUID),
})

// ValidateValue checks a decoded JSON value that did not arrive by HTTP, such as a socket payload.
func ValidateValue(schema *openapi3.Schema, jsonValue any) error {
	if err := schema.VisitJSON(jsonValue, uuidFormatOption); err != nil {
		return describeValidationError(err)
	}
	return nil
}

// validateRequests checks each request against its operation in openapi.yaml.
func validateRequests(operations operationTable) echo.MiddlewareFunc {
	options := &openapi3filter.Options{
		AuthenticationFunc:      openapi3filter.NoopAuthenticationFunc,
		KeepValidatedValue:      true,
		SchemaValidationOptions: []openapi3.SchemaValidationOption{uuidFormatOption},
	}
	multipartOptions := *options
	multipartOptions.ExcludeRequestBody = true
	return func(next echo.HandlerFunc) echo.HandlerFunc {
		return func(c *echo.Context) error {
			route := operations.findRoute(c)
			if route == nil {
				return next(c)
			}
			input := &openapi3filter.RequestValidationInput{
				Request: c.Request(), PathParams: getPathParams(c), QueryParams: c.QueryParams(), Route: route, Options: options,
			}
			if _, isMultipart := getMaxFileBytes(c); isMultipart {
				if err := validateMultipartHeader(c.Request()); err != nil {
					return err
				}
				input.Options = &multipartOptions
			}
			if err := openapi3filter.ValidateRequest(c.Request().Context(), input); err != nil {
				return describeValidationError(err)
			}
			if err := validateStorableText(input); err != nil {
				return err
			}
			return next(c)
		}
	}
}

func validateUUID(value string) error {
	if uuid.Validate(value) != nil {
		return errors.New("not a UUID")
	}
	return nil
}

func getPathParams(c *echo.Context) map[string]string {
	params := make(map[string]string, len(c.PathValues()))
	for _, pathValue := range c.PathValues() {
		params[pathValue.Name] = pathValue.Value
	}
	return params
}

// describeValidationError names the field and the rule. It drops the library's own message, which
// quotes the submitted value.
func describeValidationError(err error) error {
	if errors.Is(err, echo.ErrStatusRequestEntityTooLarge) {
		return echo.ErrStatusRequestEntityTooLarge
	}
	var fieldPath []string
	if requestErr, ok := errors.AsType[*openapi3filter.RequestError](err); ok && requestErr.Parameter != nil {
		fieldPath = append(fieldPath, requestErr.Parameter.Name)
	}
	reason := "the value is missing or malformed"
	// An allOf schema wraps the error of the member that failed.
	for schemaErr, ok := errors.AsType[*openapi3.SchemaError](err); ok; schemaErr, ok = errors.AsType[*openapi3.SchemaError](schemaErr.Origin) {
		fieldPath = append(fieldPath, schemaErr.JSONPointer()...)
		reason = schemaErr.Reason
		if schemaErr.SchemaField == "format" {
			reason = "the value does not have the format " + schemaErr.Schema.Format
			break
		}
	}
	field := strings.Join(fieldPath, ".")
	if field == "" {
		return apperror.Invalid("", "request body: %s", reason)
	}
	return apperror.Invalid(field, "%s: %s", field, reason)
}

// validateStorableText refuses the text that PostgreSQL would: a NUL character or invalid UTF-8.
func validateStorableText(input *openapi3filter.RequestValidationInput) error {
	hasUnstorableText := isUnstorableText(input.Request.URL.Path)
	for _, values := range input.QueryParams {
		hasUnstorableText = hasUnstorableText || slices.ContainsFunc(values, isUnstorableText)
	}
	if body, ok := input.Request.Body.(interface{ ValidatedValue() any }); ok {
		hasUnstorableText = hasUnstorableText || containsUnstorableText(body.ValidatedValue())
	}
	if hasUnstorableText {
		return apperror.Invalid("", "the request contains a NUL character or invalid UTF-8")
	}
	return nil
}

func containsUnstorableText(jsonValue any) bool {
	switch value := jsonValue.(type) {
	case string:
		return isUnstorableText(value)
	case []any:
		return slices.ContainsFunc(value, containsUnstorableText)
	case map[string]any:
		return slices.ContainsFunc(slices.Collect(maps.Values(value)), containsUnstorableText)
	default:
		return false
	}
}

func isUnstorableText(text string) bool {
	return strings.ContainsRune(text, 0) || !utf8.ValidString(text)
}
