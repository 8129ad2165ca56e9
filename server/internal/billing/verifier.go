// Package billing turns store subscriptions into Pro.
package billing

import (
	"context"
	"errors"
	"net/url"
	"time"

	"github.com/google/uuid"
)

type Store string

const (
	StoreAppStore   Store = "app_store"
	StoreGooglePlay Store = "google_play"
)

type Status string

const (
	// StatusActive grants Pro until ExpiresAt. It includes a grace period.
	StatusActive Status = "active"
	// StatusPending awaits its first payment.
	StatusPending Status = "pending"
	// StatusEnded is expired, refunded, paused or unpaid. The store can reactivate it.
	StatusEnded Status = "ended"
	// StatusReplaced is final: another purchase has superseded this one. No Verifier returns it.
	StatusReplaced Status = "replaced"
)

// ErrInvalidReceipt marks a definite refusal. Every other error of a Verifier counts as an outage.
var ErrInvalidReceipt = errors.New("invalid receipt")

// Subscription is the current state of a purchase according to its store.
type Subscription struct {
	// PurchaseID is unique in the store, and constant across renewals.
	PurchaseID string
	// Token is the argument of Verifier.GetSubscription.
	Token     string
	ProductID string
	// BillingAccountID is the value that the app passed to the store, or uuid.Nil.
	BillingAccountID uuid.UUID
	Status           Status
	// ExpiresAt is read only with StatusActive.
	ExpiresAt time.Time
	IsTrial   bool
	WillRenew bool
	// ReplacedPurchaseID is the purchase that this one supersedes, or "".
	ReplacedPurchaseID   string
	NeedsAcknowledgement bool
}

// Verifier is the client of one store. Its errors are logged, so they hold no receipt or token.
type Verifier interface {
	// VerifyReceipt authenticates a receipt sent by the app, and returns the current state.
	VerifyReceipt(ctx context.Context, receipt string) (Subscription, error)
	GetSubscription(ctx context.Context, token string) (Subscription, error)
	// AcknowledgeSubscription tells the store that Pro was granted.
	AcknowledgeSubscription(ctx context.Context, subscription Subscription) error
}

// Verifiers has no entry for a store without settings.
type Verifiers map[Store]Verifier

// RedactURL removes the request's URL, which holds a token, from an HTTP client's error.
func RedactURL(err error) error {
	if urlErr, ok := errors.AsType[*url.Error](err); ok {
		return urlErr.Err
	}
	return err
}
