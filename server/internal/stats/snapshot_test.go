package stats_test

import (
	"testing"

	"github.com/samber/lo"
	"github.com/shopspring/decimal"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"trocarta/server/internal/account"
	"trocarta/server/internal/api"
	"trocarta/server/internal/apitest"
	"trocarta/server/internal/database"
	"trocarta/server/internal/stats"
)

// closeDay advances the clock by a day and saves the snapshots of the day that ended.
func closeDay(t *testing.T, server *apitest.Server) {
	server.Clock.SetTime(server.Clock.Now().Add(day))
	require.NoError(t, server.App.Stats.SaveSnapshots(t.Context()))
}

// listLastAmounts ignores earlier points, since the server's scheduler can add one before the test's first.
func listLastAmounts(user *apitest.User, pointCount int) []string {
	history := getStats(user).History
	return lo.Map(history[max(len(history)-pointCount, 0):], func(point api.ValueSnapshot, _ int) string { return point.Amount })
}

func TestHistoryEndsWithLiveTotal(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	user := server.CreateProUser()
	user.AddCard("ten-1", 1)
	closeDay(t, server)
	user.AddCard("ten-2", 1)
	closeDay(t, server)
	user.AddCard("ten-3", 1)

	assert.Equal(t, []string{"0.87", "2.61", "5.22"}, listLastAmounts(user, 3))
}

func TestSnapshotHasDateOfEndedDay(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	user := server.CreateProUser()
	user.AddCard("ten-1", 1)
	expected := server.Clock.Now().Format("2006-01-02")

	closeDay(t, server)

	history := getStats(user).History
	assert.Equal(t, expected, history[len(history)-2].Date.String())
}

func TestUserDeletedDuringBatchGetsNoSnapshot(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	user := server.CreateUser()
	batch := []account.User{{ID: user.ID, Currency: "USD"}}
	rates := lo.Must(server.App.Catalog.ListExchangeRates(t.Context()))
	require.NoError(t, server.App.Deleter.DeleteAccount(t.Context(), user.ID))

	require.NoError(t, stats.SaveSnapshotBatch(server.App.Stats, t.Context(), batch, server.Clock.Now(), rates))

	var actual []stats.ValueSnapshot
	require.NoError(t, server.App.DB.Find(&actual).Error)
	assert.Empty(t, actual)
}

func TestNewSubscriberHasHistory(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	user := server.CreateUser()
	user.AddCard("ten-10", 1)
	closeDay(t, server)

	user.SetPro(true)

	assert.Equal(t, []string{"8.70", "8.70"}, listLastAmounts(user, 2))
}

func TestRoundingOfCheapCardsLeavesHistoryConstant(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	record := buildRecord("bulk", 1)
	record.PriceUSD = 3
	saveRecords(t, server, record)
	user := server.CreateProUser()
	user.AddCard(record.ID, 999)

	closeDay(t, server)

	assert.Equal(t, []string{"29.97", "29.97"}, listLastAmounts(user, 2))
}

func TestHistoryFollowsChangeOfCurrency(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	saveRate(t, server, "CLP", "940")
	user := server.CreateProUser()
	user.AddCard("ten-10", 1)
	closeDay(t, server)

	apitest.DecodeBody[api.User](user.Patch("/me", api.UserChanges{Currency: new(api.CurrencyCLP)}))

	assert.Equal(t, []string{"9400.00", "9400.00"}, listLastAmounts(user, 2))
}

func TestEmptiedCollectionHasSnapshotOfZero(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	user := server.CreateProUser()
	user.ApplyEdits(user.NewDeleteCardEdit(user.AddCard("ten-1", 1)))

	closeDay(t, server)

	assert.Equal(t, []string{"0.00", "0.00"}, listLastAmounts(user, 2))
}

func TestUserWithoutCardsHasNoSnapshot(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	user := server.CreateProUser()

	closeDay(t, server)

	assert.Len(t, getStats(user).History, 1)
}

func TestRepeatedRunKeepsFirstSnapshot(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	user := server.CreateProUser()
	user.AddCard("ten-1", 1)
	closeDay(t, server)
	user.AddCard("ten-2", 1)

	require.NoError(t, server.App.Stats.SaveSnapshots(t.Context()))

	assert.Equal(t, []string{"0.87", "2.61"}, listLastAmounts(user, 2))
}

func TestSnapshotsOlderThan730DaysAreDeleted(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	user := server.CreateProUser()
	user.AddCard("ten-1", 1)
	today := server.Clock.Now().Truncate(day)
	snapshots := []stats.ValueSnapshot{
		{UserID: user.ID, Date: today.Add(-730 * day), ValueUSD: decimal.NewFromInt(200)},
		{UserID: user.ID, Date: today.Add(-729 * day), ValueUSD: decimal.NewFromInt(100)},
	}
	require.NoError(t, server.App.DB.Create(&snapshots).Error)

	closeDay(t, server)

	assert.Equal(t, "87.00", getStats(user).History[0].Amount)
}

func TestSnapshotsCoverUsersOfSeveralBatches(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	cardID := server.CreateUser().AddCard("ten-1", 1)
	require.NoError(t, server.App.DB.Exec(`WITH generated AS (
			INSERT INTO users (id, email_hash, currency, created_at)
			SELECT gen_random_uuid(), int4send(number), 'EUR', now() FROM generate_series(1, 249) AS number
			RETURNING id, id AS user_id)
		INSERT INTO owned_cards
		SELECT duplicate.* FROM owned_cards AS original, generated, jsonb_populate_record(original, to_jsonb(generated)) AS duplicate
		WHERE original.id = ?`, cardID).Error)
	date := server.Clock.Now().Truncate(day)

	closeDay(t, server)

	actual, err := database.CountRows(server.App.DB.Model(&stats.ValueSnapshot{}).Where("date = ?", date))
	require.NoError(t, err)
	assert.Equal(t, 250, actual)
}
