package app_test

import (
	"context"
	"slices"
	"sync/atomic"
	"testing"
	"time"

	"github.com/samber/lo/parallel"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"trocarta/server/internal/api"
	"trocarta/server/internal/apitest"
	"trocarta/server/internal/app"
	"trocarta/server/internal/auth"
	"trocarta/server/internal/encryption"
	"trocarta/server/internal/notification"
)

type jobFixture struct {
	*apitest.TradeFixture
	t *testing.T
}

func (f jobFixture) executeSQL(statement string, args ...any) {
	f.t.Helper()
	result := f.Server.App.DB.Exec(statement, args...)
	require.NoError(f.t, result.Error)
	require.Positive(f.t, result.RowsAffected, statement)
}

// assertRowCount waits, because the real scheduler can hold the work that the test's runs skipped.
func assertRowCount(t *testing.T, server *apitest.Server, expected int, rows string) {
	t.Helper()
	assert.EventuallyWithT(t, func(collect *assert.CollectT) {
		var actual int
		require.NoError(collect, server.App.DB.Raw("SELECT count(*) FROM "+rows).Scan(&actual).Error)
		assert.Equal(collect, expected, actual, rows)
	}, 20*time.Second, 10*time.Millisecond)
}

// The cases are not parallel, since each takes the connections of two servers.
func TestTwoReplicasRunJobOnce(t *testing.T) {
	testCases := map[string]struct {
		addDueWork    func(f jobFixture)
		rows          string
		expectedCount int
	}{
		"delete expired sign-in rows": {func(f jobFixture) {
			f.executeSQL("UPDATE sessions SET expires_at = now() - interval '60 days' WHERE user_id = ?", f.Owner.ID)
		}, "sessions", 1},
		"delete expired nonces and used tokens": {func(f jobFixture) {
			f.executeSQL("INSERT INTO apple_nonces VALUES ('expired', now() - interval '1 day'), ('valid', now() + interval '1 day')")
		}, "apple_nonces", 1},
		"sweep trades": {func(f jobFixture) {
			f.CreateAcceptedTrade()
			f.Server.Clock.Advance(26 * time.Hour)
		}, "chat_messages WHERE kind = 'expired'", 1},
		"send meeting reminders": {func(f jobFixture) {
			f.CreateAcceptedTrade()
			f.executeSQL("UPDATE trades SET remind_at = now() - interval '1 minute'")
		}, "notifications WHERE kind = '" + string(notification.KindMeetingReminder) + "'", 2},
		"send watch alerts": {func(f jobFixture) {
			f.Server.CreateWatcher(apitest.PikachuID)
			f.Proposer.PublishCard(f.OfferedCardID, 1)
			f.Server.WaitForWatchAlerts()
			f.executeSQL("DELETE FROM notifications")
			f.executeSQL("UPDATE listing_alerts SET alerted_at = NULL")
		}, "notifications WHERE kind = '" + string(api.NotificationKindWatchAlert) + "'", 1},
		"refresh name keys of watch items": {func(f jobFixture) {
			f.Server.CreateWatcher(apitest.CharizardID)
			f.executeSQL("UPDATE watch_items SET name_key = 'stale'")
		}, "watch_items WHERE name_key <> 'stale' AND NOT is_printing_pinned", 1},
		"delete old notifications": {func(f jobFixture) {
			f.CreateAcceptedTrade()
			f.executeSQL("UPDATE notifications SET created_at = now() - interval '1 year' WHERE user_id = ?", f.Owner.ID)
		}, "notifications", 1},
		"delete orphan photos": {func(f jobFixture) {
			f.Owner.AddAvatar()
			f.Owner.UploadPhoto(api.PhotoPurposeAvatar)
			f.Server.Clock.Advance(48 * time.Hour)
		}, "photos", 1},
		"delete expired import previews": {func(f jobFixture) {
			f.Owner.PreviewImport("1 Lightning Bolt (M10) 146")
			f.Server.Clock.Advance(48 * time.Hour)
		}, "imports", 0},
		// The job negates boosted, so a second application would restore it.
		"refresh boosts": {func(f jobFixture) {
			f.executeSQL("UPDATE listings SET boost_requested = true, boosted = true")
		}, "listings WHERE NOT boosted", 1},
		"refresh catalog columns of listings": {func(f jobFixture) {
			f.executeSQL("UPDATE listings SET set_code = 'stale'")
		}, "listings WHERE set_code <> 'stale'", 1},
	}
	for jobName, testCase := range testCases {
		t.Run(jobName, func(t *testing.T) {
			fixture := jobFixture{apitest.NewTradeFixture(t), t}
			replica := fixture.Server.StartReplica()
			testCase.addDueWork(fixture)

			runJobTogether(t, jobName, fixture.Server, replica)

			assertRowCount(t, fixture.Server, testCase.expectedCount, testCase.rows)
		})
	}
}

// runJobTogether starts the job twice on each replica, all at the same time.
func runJobTogether(t *testing.T, jobName string, replicas ...*apitest.Server) {
	parallel.ForEach(slices.Repeat(replicas, 2), func(replica *apitest.Server, _ int) {
		assert.NoError(t, replica.App.RunScheduledJob(t.Context(), jobName))
	})
}

type countingAppleProvider struct {
	auth.AppleProvider
	revocationCount atomic.Int64
}

func (p *countingAppleProvider) RevokeToken(context.Context, string) error {
	p.revocationCount.Add(1)
	return nil
}

func TestTwoReplicasRevokeAppleTokenOnce(t *testing.T) {
	provider := &countingAppleProvider{}
	useProvider := func(_ *app.Config, dependencies *app.Dependencies) { dependencies.IdentityProviders.Apple = provider }
	server := apitest.StartServer(t, useProvider)
	replica := server.StartReplica(useProvider)
	cipher, err := encryption.NewCipher(server.App.EncryptionKey[:])
	require.NoError(t, err)
	const statement = "INSERT INTO apple_revocations (next_attempt_at, refresh_token_ciphertext) VALUES (now() - interval '1 minute', ?)"
	require.NoError(t, server.App.DB.Exec(statement, cipher.EncryptText("refresh token")).Error)

	runJobTogether(t, "revoke Apple tokens", server, replica)

	assertRowCount(t, server, 0, "apple_revocations")
	assert.EqualValues(t, 1, provider.revocationCount.Load())
}
