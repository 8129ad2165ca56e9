package standin

import (
	"context"
	"encoding/json"
	"fmt"
	"time"

	"github.com/google/uuid"

	"trocarta/server/internal/billing"
)

// Receipt is what the app's fake store sends, as JSON text.
type Receipt struct {
	PurchaseID       string    `json:"purchaseId"`
	ProductID        string    `json:"productId"`
	BillingAccountID uuid.UUID `json:"billingAccountId"`
	IsTrial          bool      `json:"isTrial"`
	ExpiresAt        time.Time `json:"expiresAt"`
}

// StoreVerifier accepts every well-formed Receipt, and never renews one.
type StoreVerifier struct{}

func NewStoreVerifiers() billing.Verifiers {
	return billing.Verifiers{billing.StoreAppStore: StoreVerifier{}, billing.StoreGooglePlay: StoreVerifier{}}
}

func (v StoreVerifier) VerifyReceipt(ctx context.Context, receipt string) (billing.Subscription, error) {
	return v.GetSubscription(ctx, receipt)
}

func (StoreVerifier) GetSubscription(_ context.Context, token string) (billing.Subscription, error) {
	var receipt Receipt
	if err := json.Unmarshal([]byte(token), &receipt); err != nil || receipt.PurchaseID == "" || receipt.ProductID == "" {
		return billing.Subscription{}, fmt.Errorf("%w: expected the fake store's JSON with purchaseId and productId", billing.ErrInvalidReceipt)
	}
	return billing.Subscription{
		PurchaseID: receipt.PurchaseID, Token: token, ProductID: receipt.ProductID, BillingAccountID: receipt.BillingAccountID,
		Status: billing.StatusActive, ExpiresAt: receipt.ExpiresAt, IsTrial: receipt.IsTrial, WillRenew: true,
	}, nil
}

func (StoreVerifier) AcknowledgeSubscription(context.Context, billing.Subscription) error { return nil }
