package httpapi_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"trocarta/server/internal/account"
	"trocarta/server/internal/api"
	"trocarta/server/internal/apitest"
	"trocarta/server/internal/notification"
)

func TestCancellationStaysInInboxAfterActorBlocksRecipient(t *testing.T) {
	t.Parallel()
	fixture := apitest.NewTradeFixture(t)
	fixture.Owner.CancelTrade(fixture.Owner.AcceptTrade(fixture.CreateProposedTrade()))

	require.NoError(t, fixture.Server.App.DB.Create(&account.Block{BlockerID: fixture.Owner.ID, BlockedID: fixture.Proposer.ID}).Error)

	expected := []api.NotificationKind{api.NotificationKind(notification.KindTradeCancelled)}
	assert.Equal(t, expected, fixture.Proposer.ListNotificationKinds())
}
