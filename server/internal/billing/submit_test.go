package billing_test

import (
	"encoding/json"
	"errors"
	"net/http"
	"testing"
	"time"

	"github.com/samber/lo"
	"github.com/samber/lo/parallel"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"trocarta/server/dev/standin"
	"trocarta/server/internal/api"
	"trocarta/server/internal/apitest"
	"trocarta/server/internal/billing"
)

func TestTrialGrantsProUntilItsExpiry(t *testing.T) {
	f := newFixture(t)

	actual := f.buySubscription()

	assert.True(t, actual.IsPro)
	assert.WithinDuration(t, f.subscription.ExpiresAt, *actual.ProExpiresAt, 0)
	assert.Equal(t, &api.Subscription{Store: api.StoreGooglePlay, ProductID: productID, IsTrial: true, WillRenew: true}, actual.Subscription)
}

func TestUsedTrialIsRememberedAfterLapse(t *testing.T) {
	f := newFixture(t)
	f.buySubscription()

	f.recheckAfter(8 * day)

	assert.True(t, f.user.GetMe().HasUsedTrial)
}

func TestValidTrialReceiptIsHonouredAfterUsedTrial(t *testing.T) {
	f := newFixture(t)
	f.buySubscription()
	f.recheckAfter(8 * day)

	actual := apitest.DecodeBody[api.User](f.submitSubscription(f.user, f.newSubscription(7*day)))

	assert.True(t, actual.IsPro)
}

func TestRestoreIsIdempotent(t *testing.T) {
	f := newFixture(t)
	expected := f.buySubscription()

	actual := f.buySubscription()

	assert.Equal(t, expected, actual)
}

func TestShorterPurchaseDoesNotShortenPro(t *testing.T) {
	f := newFixture(t)
	expected := f.buySubscription()

	actual := apitest.DecodeBody[api.User](f.submitSubscription(f.user, f.newSubscription(day)))

	assert.Equal(t, expected.ProExpiresAt, actual.ProExpiresAt)
}

func TestInactivePurchaseGrantsNothing(t *testing.T) {
	for name, testCase := range map[string]struct {
		status       billing.Status
		duration     time.Duration
		expectedCode api.ErrorCode
	}{
		"expired":  {billing.StatusActive, -time.Second, api.ErrorCodePurchaseExpired},
		"refunded": {billing.StatusEnded, day, api.ErrorCodePurchaseExpired},
		"pending":  {billing.StatusPending, day, api.ErrorCodePurchasePending},
	} {
		t.Run(name, func(t *testing.T) {
			f := newFixture(t)
			expected := f.user.GetMe()
			subscription := f.newSubscription(testCase.duration)
			subscription.Status = testCase.status

			f.submitSubscription(f.user, subscription).AssertError(http.StatusConflict, testCase.expectedCode)

			assert.Equal(t, expected, f.user.GetMe())
		})
	}
}

func TestStoreOutageGrantsNothing(t *testing.T) {
	f := newFixture(t)
	f.store.outageError = errors.New("status 503")

	f.submitSubscription(f.user, f.subscription).AssertError(http.StatusServiceUnavailable, api.ErrorCodeUnavailable)

	assert.False(t, f.user.GetMe().IsPro)
}

func TestStoreWithoutSettingsIsUnavailable(t *testing.T) {
	f := newFixture(t)

	f.user.SubmitPurchase(billing.StoreAppStore, "receipt").AssertError(http.StatusServiceUnavailable, api.ErrorCodeUnavailable)
}

func TestClaimedPurchaseGrantsNothingToAnotherAccount(t *testing.T) {
	f := newFixture(t)
	f.buySubscription()
	other := f.CreateUser()

	f.submitSubscription(other, f.subscription).AssertError(http.StatusConflict, api.ErrorCodePurchaseAlreadyClaimed)

	assert.False(t, other.GetMe().IsPro)
	assert.True(t, f.user.GetMe().IsPro)
}

func TestPurchaseBoundToAnotherAccountIsAlreadyClaimed(t *testing.T) {
	f := newFixture(t)
	f.subscription.BillingAccountID = f.CreateUser().GetMe().BillingAccountID

	f.submitSubscription(f.user, f.subscription).AssertError(http.StatusConflict, api.ErrorCodePurchaseAlreadyClaimed)

	assert.False(t, f.user.GetMe().IsPro)
}

func TestConcurrentClaimsGrantOneAccount(t *testing.T) {
	f := newFixture(t)
	users := lo.Times(20, func(int) *apitest.User { return f.SignInNewUser() })

	statuses := parallel.Map(users, func(user *apitest.User, _ int) int { return f.submitSubscription(user, f.subscription).Status })

	assert.Equal(t, map[int]int{http.StatusOK: 1, http.StatusConflict: 19}, lo.CountValues(statuses))
	assert.Equal(t, 1, lo.CountBy(users, func(user *apitest.User) bool { return user.GetMe().IsPro }))
}

func TestPurchaseMovesToTheAccountThatTheStoreRebindsItTo(t *testing.T) {
	f := newFixture(t)
	f.buySubscription()
	other := f.CreateUser()
	f.subscription.BillingAccountID = other.GetMe().BillingAccountID

	actual := apitest.DecodeBody[api.User](f.submitSubscription(other, f.subscription))

	assert.True(t, actual.IsPro)
	assert.False(t, f.user.GetMe().IsPro)
}

func TestDeletedAccountReleasesItsPurchase(t *testing.T) {
	f := newFixture(t)
	f.subscription.BillingAccountID = f.user.GetMe().BillingAccountID
	f.buySubscription()
	require.NoError(t, f.App.DB.Exec("UPDATE users SET deleted_at = now(), email_hash = NULL, email_ciphertext = NULL WHERE id = ?", f.user.ID).Error)

	actual := apitest.DecodeBody[api.User](f.submitSubscription(f.CreateUser(), f.subscription))

	assert.True(t, actual.IsPro)
}

func TestReplacedPurchaseNoLongerGrantsPro(t *testing.T) {
	f := newFixture(t)
	f.buySubscription()
	replacement := f.newSubscription(30 * day)
	replacement.ReplacedPurchaseID = f.subscription.PurchaseID
	f.submitSubscription(f.CreateUser(), replacement).RequireStatus(http.StatusOK)

	f.submitSubscription(f.user, f.subscription).AssertError(http.StatusConflict, api.ErrorCodePurchaseExpired)

	assert.False(t, f.user.GetMe().IsPro)
}

func TestPendingReplacementKeepsThePreviousPurchase(t *testing.T) {
	f := newFixture(t)
	expected := f.buySubscription()
	replacement := f.newSubscription(30 * day)
	replacement.ReplacedPurchaseID, replacement.Status = f.subscription.PurchaseID, billing.StatusPending

	f.submitSubscription(f.user, replacement).AssertError(http.StatusConflict, api.ErrorCodePurchasePending)

	assert.Equal(t, expected, f.user.GetMe())
}

func TestOlderStoreAnswerDoesNotUndoRefund(t *testing.T) {
	f := newFixture(t)
	f.buySubscription()
	staleAnswer := f.subscription
	f.subscription.Status = billing.StatusEnded
	f.recheckAfter(day)
	f.Clock.Advance(-time.Minute)

	f.submitSubscription(f.user, staleAnswer).AssertError(http.StatusConflict, api.ErrorCodePurchaseExpired)
}

func TestTokenIsNotStoredInClear(t *testing.T) {
	f := newFixture(t)

	f.buySubscription()

	actual, err := billing.FindLatestPurchase(f.App.DB, f.user.ID)
	require.NoError(t, err)
	assert.NotContains(t, string(actual.TokenCiphertext)+string(actual.PurchaseHash), f.subscription.Token)
}

func TestPurchaseRestoresRequestedBoost(t *testing.T) {
	f := newFixture(t)
	f.user.SetPro(true)
	listingID := f.publishBoostedListing()
	f.user.SetPro(false)
	require.False(t, f.user.GetListing(listingID).Boosted)

	f.buySubscription()

	assert.True(t, f.user.GetListing(listingID).Boosted)
}

func TestStandInAcceptsTheFakeStoreReceipt(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	user := server.CreateUser()
	receipt, err := json.Marshal(standin.Receipt{
		PurchaseID: "1", ProductID: productID, BillingAccountID: user.GetMe().BillingAccountID, ExpiresAt: server.Clock.Now().Add(day),
	})
	require.NoError(t, err)

	actual := apitest.DecodeBody[api.User](user.SubmitPurchase(billing.StoreAppStore, string(receipt)))

	assert.True(t, actual.IsPro)
}
