package billing_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"trocarta/server/internal/billing"
)

func TestPurchaseVerifiedAfterDeletionIsNotStored(t *testing.T) {
	f := newFixture(t)
	f.saveSubscription(f.subscription)
	require.NoError(t, f.App.Deleter.DeleteAccount(t.Context(), f.user.ID))

	submitErr := f.App.Billing.SubmitPurchase(t.Context(), f.user.ID, billing.StoreGooglePlay, f.subscription.Token)

	require.Error(t, submitErr)
	actual, err := billing.FindLatestPurchase(f.App.DB, f.user.ID)
	require.NoError(t, err)
	assert.Nil(t, actual)
}
