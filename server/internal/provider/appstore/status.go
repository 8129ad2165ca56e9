package appstore

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"net/http"
	"net/url"
	"strings"
	"time"

	"github.com/golang-jwt/jwt/v5"

	"trocarta/server/internal/billing"
)

const (
	bearerTokenLifetime          = 5 * time.Minute
	maxResponseBytes             = 1 << 20
	errorCodeTransactionNotFound = 4040010
)

type lastTransaction struct {
	OriginalTransactionID string `json:"originalTransactionId"`
	Status                int    `json:"status"`
	SignedTransactionInfo string `json:"signedTransactionInfo"`
	SignedRenewalInfo     string `json:"signedRenewalInfo"`
}

// statusResponse is the body of both a success and an error.
type statusResponse struct {
	ErrorCode int `json:"errorCode"`
	Groups    []struct {
		LastTransactions []lastTransaction `json:"lastTransactions"`
	} `json:"data"`
}

// fetchLastTransaction selects one subscription from the response, which lists all of the customer's.
func (v *Verifier) fetchLastTransaction(ctx context.Context, baseURL, originalTransactionID string) (lastTransaction, error) {
	body, err := v.fetchStatuses(ctx, strings.TrimRight(baseURL, "/")+"/inApps/v1/subscriptions/"+url.PathEscape(originalTransactionID))
	if err != nil {
		return lastTransaction{}, err
	}
	for _, group := range body.Groups {
		for _, transaction := range group.LastTransactions {
			if transaction.OriginalTransactionID == originalTransactionID {
				return transaction, nil
			}
		}
	}
	return lastTransaction{}, errors.New("the status response does not list the subscription")
}

func (v *Verifier) fetchStatuses(ctx context.Context, statusURL string) (*statusResponse, error) {
	bearerToken, err := v.signBearerToken()
	if err != nil {
		return nil, err
	}
	request, err := http.NewRequestWithContext(ctx, http.MethodGet, statusURL, nil)
	if err != nil {
		return nil, billing.RedactURL(err)
	}
	request.Header.Set("Authorization", "Bearer "+bearerToken)
	response, err := http.DefaultClient.Do(request)
	if err != nil {
		return nil, billing.RedactURL(err)
	}
	defer func() { _ = response.Body.Close() }()

	var body statusResponse
	decodeErr := json.NewDecoder(io.LimitReader(response.Body, maxResponseBytes)).Decode(&body)
	switch {
	case body.ErrorCode == errorCodeTransactionNotFound:
		return nil, fmt.Errorf("%w: the App Store has no such transaction", billing.ErrInvalidReceipt)
	case response.StatusCode != http.StatusOK:
		return nil, fmt.Errorf("the App Store answered status %d, errorCode %d", response.StatusCode, body.ErrorCode)
	default:
		return &body, decodeErr
	}
}

func (v *Verifier) signBearerToken() (string, error) {
	now := v.clock()
	token := jwt.NewWithClaims(jwt.SigningMethodES256, jwt.MapClaims{
		"iss": v.config.IssuerID, "aud": "appstoreconnect-v1", "bid": v.config.BundleID,
		"iat": now.Unix(), "exp": now.Add(bearerTokenLifetime).Unix(),
	})
	token.Header["kid"] = v.config.KeyID
	return token.SignedString(v.privateKey)
}
