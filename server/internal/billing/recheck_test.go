package billing_test

import (
	"errors"
	"net/http"
	"testing"
	"time"

	"github.com/samber/lo/parallel"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"trocarta/server/internal/api"
	"trocarta/server/internal/apitest"
	"trocarta/server/internal/billing"
)

func TestProLapsesAtExpiryWithoutRenewal(t *testing.T) {
	f := newFixture(t)
	f.buySubscription()
	listingID := f.publishBoostedListing()

	f.recheckAfter(7 * day)

	assert.False(t, f.user.GetMe().IsPro)
	assert.False(t, f.user.GetListing(listingID).Boosted)
}

func TestRenewalIsAppliedWithoutTheApp(t *testing.T) {
	for name, testCase := range map[string]struct{ previousCheckDelay, renewalDelay time.Duration }{
		"before expiry": {7*day - time.Hour, 50 * time.Minute},
		"at expiry":     {7*day - 5*time.Minute, 5 * time.Minute},
		"after expiry":  {9 * day, day},
	} {
		t.Run(name, func(t *testing.T) {
			f := newFixture(t)
			f.buySubscription()
			f.recheckAfter(testCase.previousCheckDelay)
			f.subscription.ExpiresAt = f.subscription.ExpiresAt.Add(30 * day)

			f.recheckAfter(testCase.renewalDelay)

			assert.WithinDuration(t, f.subscription.ExpiresAt, *f.user.GetMe().ProExpiresAt, 0)
		})
	}
}

func TestDailyRecheckRevokesRefundedPurchase(t *testing.T) {
	f := newFixture(t)
	f.buySubscription()
	listingID := f.publishBoostedListing()
	f.subscription.Status = billing.StatusEnded

	f.recheckAfter(day)

	assert.False(t, f.user.GetMe().IsPro)
	assert.False(t, f.user.GetListing(listingID).Boosted)
}

func TestRefundKeepsProOfAnotherPurchase(t *testing.T) {
	f := newFixture(t)
	f.buySubscription()
	other := f.newSubscription(3 * day)
	f.submitSubscription(f.user, other).RequireStatus(http.StatusOK)
	f.subscription.Status = billing.StatusEnded

	f.recheckAfter(day)

	assert.WithinDuration(t, other.ExpiresAt, *f.user.GetMe().ProExpiresAt, 0)
}

func TestOutageDuringRecheckChangesNothing(t *testing.T) {
	f := newFixture(t)
	expected := f.buySubscription()
	f.subscription.Status, f.store.outageError = billing.StatusEnded, errors.New("status 503")

	f.recheckAfter(day)

	assert.Equal(t, expected, f.user.GetMe())
}

func TestFailedRecheckIsRetried(t *testing.T) {
	f := newFixture(t)
	f.buySubscription()
	f.subscription.Status, f.store.outageError = billing.StatusEnded, errors.New("status 503")
	f.recheckAfter(day)
	f.store.outageError = nil

	f.recheckAfter(5 * time.Minute)

	assert.False(t, f.user.GetMe().IsPro)
}

func TestRefusedRecheckIsRepeatedDaily(t *testing.T) {
	f := newFixture(t)
	f.buySubscription()
	f.store.outageError = billing.ErrInvalidReceipt
	f.recheckAfter(day)
	f.store.requestCount = 0

	f.recheckAfter(time.Hour)
	f.recheckAfter(day)

	assert.Equal(t, 1, f.store.requestCount)
}

func TestPendingPurchaseGrantsProOncePaid(t *testing.T) {
	f := newFixture(t)
	f.subscription.Status = billing.StatusPending
	f.submitSubscription(f.user, f.subscription).AssertError(http.StatusConflict, api.ErrorCodePurchasePending)
	f.subscription.Status = billing.StatusActive

	f.recheckAfter(time.Minute)

	assert.True(t, f.user.GetMe().IsPro)
}

func TestFailedAcknowledgementIsRetried(t *testing.T) {
	f := newFixture(t)
	f.subscription.NeedsAcknowledgement, f.store.acknowledgementError = true, errors.New("status 503")
	require.True(t, f.buySubscription().IsPro)
	f.store.acknowledgementError = nil

	f.recheckAfter(5 * time.Minute)

	assert.False(t, f.store.subscriptionsByToken[f.subscription.Token].NeedsAcknowledgement)
}

func TestOneReplicaRechecksEachPurchase(t *testing.T) {
	f := newFixture(t)
	f.buySubscription()
	replica := f.StartReplica(apitest.WithStoreVerifier(billing.StoreGooglePlay, f.store))
	f.Clock.Advance(day)
	f.store.requestCount = 0

	errs := parallel.Map([]*apitest.Server{f.Server, replica}, func(server *apitest.Server, _ int) error {
		return server.App.Billing.RecheckDuePurchases(t.Context())
	})

	require.NoError(t, errors.Join(errs...))
	assert.Equal(t, 1, f.store.requestCount)
}

func TestRechecksStopAfterRecoveryPeriod(t *testing.T) {
	f := newFixture(t)
	f.buySubscription()
	f.recheckAfter(68 * day)
	f.store.requestCount = 0

	f.recheckAfter(2 * day)

	assert.Zero(t, f.store.requestCount)
}
