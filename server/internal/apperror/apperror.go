// Package apperror defines the one error type that reaches clients.
package apperror

import (
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
)

// Kind is the class of an error. The transport maps it to a status.
type Kind int

const (
	KindInvalid Kind = iota + 1
	KindUnauthorized
	KindPaymentRequired
	KindNotFound
	KindConflict
	KindTooLarge
	KindRateLimited
	KindUnavailable
)

// Error is safe to send and to log: Message never holds a user's text, address or position.
type Error struct {
	Kind Kind
	// Code is a value of ErrorCode in openapi.yaml.
	Code       string
	Message    string
	Field      string
	Limit      string
	RetryAfter time.Duration
	// IsAccountDeleted marks the refusal of a deleted user's token.
	IsAccountDeleted bool
	// OwnedCardID is the card of an offer that caused the refusal.
	OwnedCardID *uuid.UUID
	// Line is the 1-based line of an imported file that caused the refusal, or 0.
	Line int
}

func (e *Error) Error() string { return e.Code + ": " + e.Message }

func (e *Error) WithOwnedCardID(ownedCardID uuid.UUID) *Error {
	e.OwnedCardID = &ownedCardID
	return e
}

// New returns an error with a specific code. Prefer the constructors below where one fits.
func New(kind Kind, code, format string, args ...any) *Error {
	return &Error{Kind: kind, Code: code, Message: fmt.Sprintf(format, args...)}
}

func Invalid(field, format string, args ...any) *Error {
	err := New(KindInvalid, "invalid_input", format, args...)
	err.Field = field
	return err
}

func Unauthorized(reason string) *Error {
	return New(KindUnauthorized, "unauthorized", "%s", reason)
}

// InvalidCredential refuses a sign-in. It is not Unauthorized, which tells the app that a session ended.
func InvalidCredential(reason string) *Error {
	return New(KindInvalid, "invalid_credential", "%s", reason)
}

// NotFound also answers for another user's resource, so that its existence stays private.
func NotFound(resource string) *Error {
	return New(KindNotFound, "not_found", "%s not found", resource)
}

func Conflict(code, format string, args ...any) *Error {
	return New(KindConflict, code, format, args...)
}

func LimitReached(limitName string, maximum int) *Error {
	err := New(KindPaymentRequired, "limit_reached", "the free limit for %s is %d", limitName, maximum)
	err.Limit = limitName
	return err
}

func ProRequired(feature string) *Error {
	return New(KindPaymentRequired, "pro_required", "%s requires Pro", feature)
}

func TooLarge(format string, args ...any) *Error {
	return New(KindTooLarge, "too_large", format, args...)
}

func RateLimited(retryAfter time.Duration, format string, args ...any) *Error {
	err := New(KindRateLimited, "rate_limited", format, args...)
	err.RetryAfter = retryAfter
	return err
}

func Unavailable(format string, args ...any) *Error {
	return New(KindUnavailable, "unavailable", format, args...)
}

// GetCode returns the code of the Error in err's chain, or "" when there is none.
func GetCode(err error) string {
	if appError, ok := errors.AsType[*Error](err); ok {
		return appError.Code
	}
	return ""
}
