package billing_test

import (
	"context"
	"sync"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"trocarta/server/internal/api"
	"trocarta/server/internal/apitest"
	"trocarta/server/internal/billing"
)

const (
	day       = 24 * time.Hour
	productID = "trocarta_pro_monthly"
)

// fakeStore answers with the subscriptions that a test has saved.
type fakeStore struct {
	mutex                sync.Mutex
	subscriptionsByToken map[string]billing.Subscription
	outageError          error
	acknowledgementError error
	requestCount         int
}

func (s *fakeStore) VerifyReceipt(ctx context.Context, receipt string) (billing.Subscription, error) {
	return s.GetSubscription(ctx, receipt)
}

func (s *fakeStore) GetSubscription(_ context.Context, token string) (billing.Subscription, error) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.requestCount++
	subscription, isKnown := s.subscriptionsByToken[token]
	if !isKnown {
		return subscription, billing.ErrInvalidReceipt
	}
	return subscription, s.outageError
}

func (s *fakeStore) AcknowledgeSubscription(_ context.Context, subscription billing.Subscription) error {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	subscription.NeedsAcknowledgement = s.acknowledgementError != nil
	s.subscriptionsByToken[subscription.Token] = subscription
	return s.acknowledgementError
}

type fixture struct {
	*apitest.Server
	t     *testing.T
	store *fakeStore
	user  *apitest.User
	// subscription is an unbound 7-day trial, which a test changes and then saves.
	subscription billing.Subscription
}

func newFixture(t *testing.T) *fixture {
	t.Parallel()
	store := &fakeStore{subscriptionsByToken: map[string]billing.Subscription{}}
	server := apitest.StartServer(t, apitest.WithStoreVerifier(billing.StoreGooglePlay, store))
	f := &fixture{Server: server, t: t, store: store, user: server.CreateUser()}
	f.subscription = f.newSubscription(7 * day)
	return f
}

func (f *fixture) newSubscription(duration time.Duration) billing.Subscription {
	token := uuid.NewString()
	return billing.Subscription{
		PurchaseID: token, Token: token, ProductID: productID, Status: billing.StatusActive,
		ExpiresAt: f.Clock.Now().Add(duration), IsTrial: true, WillRenew: true,
	}
}

func (f *fixture) saveSubscription(subscription billing.Subscription) {
	f.store.mutex.Lock()
	defer f.store.mutex.Unlock()
	f.store.subscriptionsByToken[subscription.Token] = subscription
}

func (f *fixture) submitSubscription(user *apitest.User, subscription billing.Subscription) apitest.Response {
	f.saveSubscription(subscription)
	return user.SubmitPurchase(billing.StoreGooglePlay, subscription.Token)
}

func (f *fixture) buySubscription() api.User {
	return apitest.DecodeBody[api.User](f.submitSubscription(f.user, f.subscription))
}

// recheckAfter saves f.subscription in the store, advances the clock and runs the job.
func (f *fixture) recheckAfter(duration time.Duration) {
	f.saveSubscription(f.subscription)
	f.Clock.Advance(duration)
	require.NoError(f.t, f.App.Billing.RecheckDuePurchases(f.t.Context()))
}

func (f *fixture) publishBoostedListing() uuid.UUID {
	listing := f.user.AddListedCard(apitest.PikachuID, 1)
	apitest.DecodeBody[api.Listing](f.user.Put("/listings/"+listing.ID.String()+"/boost", api.BoostRequest{BoostRequested: true}))
	return listing.ID
}
