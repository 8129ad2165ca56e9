package httpapi

import (
	"errors"
	"io"
	"mime"
	"mime/multipart"
	"net/http"

	"github.com/labstack/echo/v5"
	"github.com/labstack/echo/v5/middleware"

	"trocarta/server/internal/apperror"
	"trocarta/server/internal/importer"
	"trocarta/server/internal/photo"
)

const (
	// multipartOverheadBytes allows for the boundaries, the part headers and small fields.
	multipartOverheadBytes = 64 << 10
	filePartName           = "file"
)

type uploadLimit struct {
	maxFileBytes int64
	// maxConcurrentCount is the number of the route's uploads that a replica holds in memory at once.
	maxConcurrentCount int64
}

// uploadLimitByRoute lists the multipart routes. Their bodies skip the validator, which would copy
// them several times, and their handlers read the parts with readPartContent.
var uploadLimitByRoute = map[routeKey]uploadLimit{
	{method: http.MethodPost, echoPath: "/photos"}:  {maxFileBytes: photo.MaxUploadBytes, maxConcurrentCount: 4},
	{method: http.MethodPost, echoPath: "/imports"}: {maxFileBytes: importer.MaxFileBytes, maxConcurrentCount: 2},
}

func getMaxFileBytes(c *echo.Context) (maxFileBytes int64, isMultipart bool) {
	limit, isMultipart := uploadLimitByRoute[getRouteKey(c)]
	return limit.maxFileBytes, isMultipart
}

// limitBodySize applies a multipart route's own limit, and maxJSONBodyBytes to every other route.
func limitBodySize(next echo.HandlerFunc) echo.HandlerFunc {
	return func(c *echo.Context) error {
		maxBodyBytes := int64(maxJSONBodyBytes)
		if maxFileBytes, isMultipart := getMaxFileBytes(c); isMultipart {
			maxBodyBytes = maxFileBytes + multipartOverheadBytes
		}
		return middleware.BodyLimit(maxBodyBytes)(next)(c)
	}
}

func validateMultipartHeader(request *http.Request) error {
	mediaType, params, err := mime.ParseMediaType(request.Header.Get(echo.HeaderContentType))
	if err != nil || mediaType != echo.MIMEMultipartForm || params["boundary"] == "" {
		return apperror.Invalid("", "Content-Type must be %s with a boundary", echo.MIMEMultipartForm)
	}
	return nil
}

// readFilePart streams past the other parts, and returns the content of the part named filePartName.
func readFilePart(body *multipart.Reader, maxFileBytes int64) ([]byte, error) {
	part, err := body.NextPart()
	for err == nil && part.FormName() != filePartName {
		part, err = body.NextPart()
	}
	if err != nil {
		return nil, describeMultipartError(err)
	}
	return readPartContent(part, maxFileBytes)
}

func readPartContent(part *multipart.Part, maxFileBytes int64) ([]byte, error) {
	content, err := io.ReadAll(io.LimitReader(part, maxFileBytes+1))
	if err != nil {
		return nil, describeMultipartError(err)
	}
	if int64(len(content)) > maxFileBytes {
		return nil, apperror.TooLarge("the file is over the limit of %d bytes", maxFileBytes)
	}
	return content, nil
}

func describeMultipartError(err error) error {
	if errors.Is(err, echo.ErrStatusRequestEntityTooLarge) {
		return echo.ErrStatusRequestEntityTooLarge
	}
	return apperror.Invalid(filePartName, "%s: the part is missing or incomplete", filePartName)
}
