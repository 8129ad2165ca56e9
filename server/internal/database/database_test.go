package database_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"trocarta/server/internal/database"
	"trocarta/server/internal/database/databasetest"
)

func TestIdleTransactionsHaveTimeout(t *testing.T) {
	t.Parallel()
	db := databasetest.Open(t, database.GetSystemTime)

	var actual string
	require.NoError(t, db.Raw("SHOW idle_in_transaction_session_timeout").Scan(&actual).Error)

	assert.Equal(t, "1min", actual)
}

func TestStalledTransactionLosesItsLock(t *testing.T) {
	t.Parallel()
	db := databasetest.Open(t, database.GetSystemTime)

	err := database.Transact(t.Context(), db, func(tx *database.Tx) error {
		require.NoError(t, tx.Exec("SELECT pg_advisory_xact_lock(1), set_config('idle_in_transaction_session_timeout', '1ms', true)").Error)
		require.NoError(t, db.Exec("SELECT pg_advisory_xact_lock(1)").Error)
		return nil
	})

	assert.True(t, database.IsOutage(err), "error: %v", err)
}
