// Package googleplay validates subscriptions with the Google Play Developer API.
package googleplay

import (
	"context"
	"errors"
	"fmt"
	"net/http"
	"os"
	"slices"
	"time"

	"golang.org/x/oauth2"
	"golang.org/x/oauth2/google"
	"google.golang.org/api/androidpublisher/v3"
	"google.golang.org/api/googleapi"
	"google.golang.org/api/option"

	"trocarta/server/internal/billing"
)

// accessTokenTimeout bounds the OAuth exchange, which does not use the request's context.
const accessTokenTimeout = 5 * time.Second

// refusalStatuses answer a malformed, unknown or long-expired purchase token.
var refusalStatuses = []int{http.StatusBadRequest, http.StatusNotFound, http.StatusGone}

// Config is documented in docs/billing.md.
type Config struct {
	PackageName           string   `env:"GOOGLE_PLAY_PACKAGE_NAME"`
	ProductIDs            []string `env:"GOOGLE_PLAY_PRODUCT_IDS"`
	ServiceAccountFile    string   `env:"GOOGLE_PLAY_SERVICE_ACCOUNT_FILE"`
	IsTestPurchaseAllowed bool     `env:"GOOGLE_PLAY_ALLOW_TEST_PURCHASES"`
	URL                   string   `env:"GOOGLE_PLAY_URL" envDefault:"https://androidpublisher.googleapis.com/"`
}

// IsEmpty reports whether none of the required settings is present.
func (c Config) IsEmpty() bool {
	return c.PackageName == "" && len(c.ProductIDs) == 0 && c.ServiceAccountFile == ""
}

// Verifier implements billing.Verifier. The purchase token is its receipt, token and purchase id.
type Verifier struct {
	config    Config
	purchases *androidpublisher.PurchasesService
}

// NewVerifier reads the service account's key. It sends no request.
func NewVerifier(ctx context.Context, config Config) (*Verifier, error) {
	if config.PackageName == "" || len(config.ProductIDs) == 0 || config.ServiceAccountFile == "" {
		return nil, errors.New("GOOGLE_PLAY_PACKAGE_NAME, GOOGLE_PLAY_PRODUCT_IDS and GOOGLE_PLAY_SERVICE_ACCOUNT_FILE must be set together")
	}
	content, err := os.ReadFile(config.ServiceAccountFile)
	if err != nil {
		return nil, fmt.Errorf("read GOOGLE_PLAY_SERVICE_ACCOUNT_FILE: %w", err)
	}
	credentials, err := google.JWTConfigFromJSON(content, androidpublisher.AndroidpublisherScope)
	if err != nil {
		return nil, fmt.Errorf("GOOGLE_PLAY_SERVICE_ACCOUNT_FILE %s is not a service account key: %w", config.ServiceAccountFile, err)
	}
	tokenSource := credentials.TokenSource(context.WithValue(ctx, oauth2.HTTPClient, &http.Client{Timeout: accessTokenTimeout}))
	service, err := androidpublisher.NewService(ctx, option.WithHTTPClient(oauth2.NewClient(ctx, tokenSource)), option.WithEndpoint(config.URL))
	if err != nil {
		return nil, err
	}
	return &Verifier{config: config, purchases: service.Purchases}, nil
}

func (v *Verifier) VerifyReceipt(ctx context.Context, receipt string) (billing.Subscription, error) {
	return v.GetSubscription(ctx, receipt)
}

func (v *Verifier) GetSubscription(ctx context.Context, token string) (billing.Subscription, error) {
	purchase, err := v.purchases.Subscriptionsv2.Get(v.config.PackageName, token).Context(ctx).Do()
	if err != nil {
		return billing.Subscription{}, convertError(err)
	}
	if purchase.TestPurchase != nil && !v.config.IsTestPurchaseAllowed {
		return billing.Subscription{}, fmt.Errorf("%w: GOOGLE_PLAY_ALLOW_TEST_PURCHASES is false", billing.ErrInvalidReceipt)
	}
	return buildSubscription(token, purchase, v.config.ProductIDs)
}

// AcknowledgeSubscription prevents the refund that Google Play issues after three days.
func (v *Verifier) AcknowledgeSubscription(ctx context.Context, subscription billing.Subscription) error {
	request := &androidpublisher.SubscriptionPurchasesAcknowledgeRequest{}
	return convertError(v.purchases.Subscriptions.Acknowledge(v.config.PackageName, subscription.ProductID, subscription.Token, request).Context(ctx).Do())
}

// convertError drops the response body and the URL, either of which can hold the purchase token.
func convertError(err error) error {
	apiErr, isAPIError := errors.AsType[*googleapi.Error](err)
	switch {
	case !isAPIError:
		return billing.RedactURL(err)
	case slices.Contains(refusalStatuses, apiErr.Code):
		return fmt.Errorf("%w: Google Play answered status %d", billing.ErrInvalidReceipt, apiErr.Code)
	default:
		return fmt.Errorf("Google Play answered status %d", apiErr.Code)
	}
}
