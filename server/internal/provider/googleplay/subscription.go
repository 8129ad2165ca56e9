package googleplay

import (
	"cmp"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"google.golang.org/api/androidpublisher/v3"

	"trocarta/server/internal/billing"
)

// statusByState omits the states that are billing.StatusEnded. A cancelled subscription lasts until its expiry.
var statusByState = map[string]billing.Status{
	"SUBSCRIPTION_STATE_ACTIVE":          billing.StatusActive,
	"SUBSCRIPTION_STATE_IN_GRACE_PERIOD": billing.StatusActive,
	"SUBSCRIPTION_STATE_CANCELED":        billing.StatusActive,
	"SUBSCRIPTION_STATE_PENDING":         billing.StatusPending,
}

func buildSubscription(token string, purchase *androidpublisher.SubscriptionPurchaseV2, productIDs []string) (billing.Subscription, error) {
	item, expiresAt, err := selectLineItem(purchase.LineItems, productIDs)
	if err != nil {
		return billing.Subscription{}, err
	}
	return billing.Subscription{
		PurchaseID:           token,
		Token:                token,
		ProductID:            item.ProductId,
		BillingAccountID:     getBillingAccountID(purchase),
		Status:               cmp.Or(statusByState[purchase.SubscriptionState], billing.StatusEnded),
		ExpiresAt:            expiresAt,
		IsTrial:              item.OfferPhase != nil && item.OfferPhase.FreeTrial != nil,
		WillRenew:            item.AutoRenewingPlan != nil && item.AutoRenewingPlan.AutoRenewEnabled,
		ReplacedPurchaseID:   purchase.LinkedPurchaseToken,
		NeedsAcknowledgement: purchase.AcknowledgementState == "ACKNOWLEDGEMENT_STATE_PENDING",
	}, nil
}

// selectLineItem returns the Pro item that expires last. An item that has not started has no expiry.
func selectLineItem(items []*androidpublisher.SubscriptionPurchaseLineItem, productIDs []string) (latest *androidpublisher.SubscriptionPurchaseLineItem, latestExpiry time.Time, err error) {
	for _, item := range items {
		if !slices.Contains(productIDs, item.ProductId) {
			continue
		}
		var expiresAt time.Time
		if item.ExpiryTime != "" {
			if expiresAt, err = time.Parse(time.RFC3339, item.ExpiryTime); err != nil {
				return nil, time.Time{}, fmt.Errorf("expiryTime of %s: %w", item.ProductId, err)
			}
		}
		if latest == nil || expiresAt.After(latestExpiry) {
			latest, latestExpiry = item, expiresAt
		}
	}
	if latest == nil {
		return nil, time.Time{}, fmt.Errorf("%w: no line item is in GOOGLE_PLAY_PRODUCT_IDS", billing.ErrInvalidReceipt)
	}
	return latest, latestExpiry, nil
}

// getBillingAccountID also reads the earlier binding of a resubscription made in the Play Store.
func getBillingAccountID(purchase *androidpublisher.SubscriptionPurchaseV2) uuid.UUID {
	current := lo.FromPtr(purchase.ExternalAccountIdentifiers)
	expired := lo.FromPtr(lo.FromPtr(purchase.OutOfAppPurchaseContext).ExpiredExternalAccountIdentifiers)
	billingAccountID, err := uuid.Parse(cmp.Or(current.ObfuscatedExternalAccountId, expired.ObfuscatedExternalAccountId))
	if err != nil {
		return uuid.Nil
	}
	return billingAccountID
}
