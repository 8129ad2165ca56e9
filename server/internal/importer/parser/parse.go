package parser

import (
	"errors"
	"io"
)

// Parse reads a file of byteCount bytes. An unusable file yields an *apperror.Error.
func Parse(reader io.Reader, byteCount int64) (*File, error) {
	return nil, errors.ErrUnsupported
}
