package googleplay_test

import (
	"errors"
	"net/http"
	"strconv"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"trocarta/server/internal/api"
	"trocarta/server/internal/apitest"
	"trocarta/server/internal/billing"
)

func TestVerifyReceiptReadsTrial(t *testing.T) {
	f := newFixture(t)
	expected := billing.Subscription{
		PurchaseID: purchaseToken, Token: purchaseToken, ProductID: productID, BillingAccountID: uuid.New(), Status: billing.StatusActive,
		ExpiresAt: f.expiresAt, IsTrial: true, WillRenew: true, ReplacedPurchaseID: "previous", NeedsAcknowledgement: true,
	}
	f.lineItem["offerPhase"] = object{"freeTrial": object{}}
	f.purchase["externalAccountIdentifiers"] = object{"obfuscatedExternalAccountId": expected.BillingAccountID}
	f.purchase["linkedPurchaseToken"] = "previous"

	actual, err := f.verifyReceipt()

	require.NoError(t, err)
	assert.Equal(t, expected, actual)
}

func TestSubscriptionStateDeterminesStatus(t *testing.T) {
	for state, expected := range map[string]billing.Status{
		"IN_GRACE_PERIOD": billing.StatusActive, "CANCELED": billing.StatusActive, "PENDING": billing.StatusPending,
		"ON_HOLD": billing.StatusEnded, "PAUSED": billing.StatusEnded, "EXPIRED": billing.StatusEnded,
		"PENDING_PURCHASE_CANCELED": billing.StatusEnded, "UNSPECIFIED": billing.StatusEnded,
	} {
		t.Run(state, func(t *testing.T) {
			f := newFixture(t)
			f.purchase["subscriptionState"] = "SUBSCRIPTION_STATE_" + state

			actual, err := f.verifyReceipt()

			require.NoError(t, err)
			assert.Equal(t, expected, actual.Status)
		})
	}
}

func TestExpiryComesFromStartedProItem(t *testing.T) {
	f := newFixture(t)
	f.purchase["lineItems"] = []object{{"productId": productID}, f.lineItem, {"productId": "other", "expiryTime": f.expiresAt.AddDate(1, 0, 0)}}

	actual, err := f.verifyReceipt()

	require.NoError(t, err)
	assert.Equal(t, f.expiresAt, actual.ExpiresAt)
}

func TestResubscriptionInPlayStoreKeepsBinding(t *testing.T) {
	f := newFixture(t)
	expected := uuid.New()
	f.purchase["outOfAppPurchaseContext"] = object{"expiredExternalAccountIdentifiers": object{"obfuscatedExternalAccountId": expected}}

	actual, err := f.verifyReceipt()

	require.NoError(t, err)
	assert.Equal(t, expected, actual.BillingAccountID)
}

func TestAnotherProductIsRefused(t *testing.T) {
	f := newFixture(t)
	f.lineItem["productId"] = "coins"

	_, err := f.verifyReceipt()

	assert.ErrorIs(t, err, billing.ErrInvalidReceipt)
}

func TestTestPurchaseNeedsItsSetting(t *testing.T) {
	for _, isAllowed := range []bool{false, true} {
		t.Run(strconv.FormatBool(isAllowed), func(t *testing.T) {
			f := newFixture(t)
			f.purchase["testPurchase"], f.config.IsTestPurchaseAllowed = object{}, isAllowed

			_, err := f.verifyReceipt()

			assert.Equal(t, isAllowed, err == nil, err)
		})
	}
}

func TestResponseStatusSeparatesRefusalFromOutage(t *testing.T) {
	for status, isRefusal := range map[int]bool{400: true, 404: true, 410: true, 401: false, 403: false, 429: false, 503: false} {
		t.Run(strconv.Itoa(status), func(t *testing.T) {
			f := newFixture(t)
			f.responseStatus = status

			_, err := f.verifyReceipt()

			require.Error(t, err)
			assert.Equal(t, isRefusal, errors.Is(err, billing.ErrInvalidReceipt))
		})
	}
}

func TestTransportErrorOmitsPurchaseToken(t *testing.T) {
	f := newFixture(t)
	verifier := f.newVerifier()
	f.server.Close()

	_, err := verifier.VerifyReceipt(t.Context(), purchaseToken)

	require.Error(t, err)
	assert.NotContains(t, err.Error(), purchaseToken)
}

func TestForgedTokenGrantsNothing(t *testing.T) {
	f := newFixture(t)
	user := apitest.StartServer(t, apitest.WithStoreVerifier(billing.StoreGooglePlay, f.newVerifier())).CreateUser()

	for _, receipt := range []string{"forged", purchaseToken + "?alias=1", purchaseToken + "#alias", "alias/../" + purchaseToken} {
		user.SubmitPurchase(billing.StoreGooglePlay, receipt).AssertError(http.StatusBadRequest, api.ErrorCodeInvalidReceipt)
	}

	assert.False(t, user.GetMe().IsPro)
}

func TestGrantedPurchaseIsAcknowledged(t *testing.T) {
	f := newFixture(t)
	user := apitest.StartServer(t, apitest.WithStoreVerifier(billing.StoreGooglePlay, f.newVerifier())).CreateUser()

	actual := apitest.DecodeBody[api.User](user.SubmitPurchase(billing.StoreGooglePlay, purchaseToken))

	assert.True(t, actual.IsPro)
	assert.Equal(t, "ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED", f.purchase["acknowledgementState"])
}
