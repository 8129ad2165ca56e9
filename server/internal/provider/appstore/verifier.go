package appstore

import (
	"context"
	"crypto/ecdsa"
	"crypto/x509"
	"errors"
	"fmt"
	"slices"
	"strings"
	"time"

	"github.com/google/uuid"

	"trocarta/server/internal/billing"
	"trocarta/server/internal/database"
)

const (
	statusActive      = 1
	statusGracePeriod = 4
	autoRenewOn       = 1
)

// Verifier implements billing.Verifier. Its token is "<environment>:<originalTransactionId>".
type Verifier struct {
	config               Config
	roots                *x509.CertPool
	privateKey           *ecdsa.PrivateKey
	baseURLByEnvironment map[string]string
	clock                database.Clock
}

// NewVerifier reads the configured files. It sends no request.
func NewVerifier(config Config, clock database.Clock) (*Verifier, error) {
	if err := config.requireComplete(); err != nil {
		return nil, err
	}
	roots, err := loadRootPool(config.RootCertificateFile)
	if err != nil {
		return nil, err
	}
	privateKey, err := loadPrivateKey(config.PrivateKeyFile)
	if err != nil {
		return nil, err
	}
	baseURLs := map[string]string{"Production": config.ProductionURL}
	if config.IsSandboxAllowed {
		baseURLs["Sandbox"] = config.SandboxURL
	}
	return &Verifier{config: config, roots: roots, privateKey: privateKey, baseURLByEnvironment: baseURLs, clock: clock}, nil
}

// VerifyReceipt takes only the subscription's identity from a signed transaction, whose signature stays
// valid after a refund.
func (v *Verifier) VerifyReceipt(ctx context.Context, receipt string) (billing.Subscription, error) {
	transaction, err := verifyJWS(receipt, v.roots)
	if err != nil {
		return billing.Subscription{}, fmt.Errorf("%w: %w", billing.ErrInvalidReceipt, err)
	}
	if err := v.checkProduct(transaction); err != nil {
		return billing.Subscription{}, err
	}
	return v.GetSubscription(ctx, formatToken(transaction))
}

func (v *Verifier) GetSubscription(ctx context.Context, token string) (billing.Subscription, error) {
	environment, originalTransactionID, _ := strings.Cut(token, ":")
	baseURL, isAllowed := v.baseURLByEnvironment[environment]
	if !isAllowed {
		return billing.Subscription{}, fmt.Errorf("%w: environment %q is not allowed", billing.ErrInvalidReceipt, environment)
	}
	latest, err := v.fetchLastTransaction(ctx, baseURL, originalTransactionID)
	if err != nil {
		return billing.Subscription{}, err
	}
	transaction, transactionErr := verifyJWS(latest.SignedTransactionInfo, v.roots)
	renewal, renewalErr := verifyJWS(latest.SignedRenewalInfo, v.roots)
	if err := errors.Join(transactionErr, renewalErr); err != nil {
		return billing.Subscription{}, fmt.Errorf("verify the status response: %w", err)
	}
	if formatToken(transaction) != token || formatToken(renewal) != token {
		return billing.Subscription{}, errors.New("the status response describes another subscription or environment")
	}
	if err := v.checkProduct(transaction); err != nil {
		return billing.Subscription{}, err
	}
	return buildSubscription(latest.Status, transaction, renewal), nil
}

// AcknowledgeSubscription does nothing: on the App Store, the app finishes a transaction.
func (*Verifier) AcknowledgeSubscription(context.Context, billing.Subscription) error { return nil }

func (v *Verifier) checkProduct(transaction *signedPayload) error {
	if transaction.BundleID != v.config.BundleID {
		return fmt.Errorf("%w: bundleId is %q, expected %q", billing.ErrInvalidReceipt, transaction.BundleID, v.config.BundleID)
	}
	if !slices.Contains(v.config.ProductIDs, transaction.ProductID) {
		return fmt.Errorf("%w: productId %q is not in APP_STORE_PRODUCT_IDS", billing.ErrInvalidReceipt, transaction.ProductID)
	}
	return nil
}

func formatToken(payload *signedPayload) string {
	return payload.Environment + ":" + payload.OriginalTransactionID
}

func buildSubscription(status int, transaction, renewal *signedPayload) billing.Subscription {
	token := formatToken(transaction)
	subscription := billing.Subscription{
		PurchaseID: token, Token: token, ProductID: transaction.ProductID, Status: billing.StatusEnded,
		IsTrial: transaction.OfferDiscountType == "FREE_TRIAL", WillRenew: renewal.AutoRenewStatus == autoRenewOn,
	}
	if billingAccountID, err := uuid.Parse(transaction.AppAccountToken); err == nil {
		subscription.BillingAccountID = billingAccountID
	}
	if transaction.RevocationDate != 0 {
		return subscription
	}
	switch status {
	case statusActive:
		subscription.Status, subscription.ExpiresAt = billing.StatusActive, time.UnixMilli(transaction.ExpiresDate)
	case statusGracePeriod:
		subscription.Status, subscription.ExpiresAt = billing.StatusActive, time.UnixMilli(renewal.GracePeriodExpiresDate)
	}
	return subscription
}
