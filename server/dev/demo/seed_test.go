package demo_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"trocarta/server/dev/demo"
	"trocarta/server/internal/apitest"
)

func startSeededServer(t *testing.T) *apitest.Server {
	server := apitest.StartServer(t)
	require.NoError(t, demo.Seed(t.Context(), server.App, server.Clock))
	return server
}

func TestSeedCreatesTradeInEveryState(t *testing.T) {
	t.Parallel()
	server := startSeededServer(t)

	var actual []string
	require.NoError(t, server.App.DB.Raw("SELECT DISTINCT state FROM trades").Scan(&actual).Error)

	expected := []string{"proposed", "countered", "accepted", "checking_in", "completed", "cancelled", "expired", "declined"}
	assert.ElementsMatch(t, expected, actual)
}

func TestSecondSeedAddsNoListing(t *testing.T) {
	t.Parallel()
	server := startSeededServer(t)
	var expected, actual int64
	require.NoError(t, server.App.DB.Table("listings").Count(&expected).Error)

	require.NoError(t, demo.Seed(t.Context(), server.App, server.Clock))

	require.NoError(t, server.App.DB.Table("listings").Count(&actual).Error)
	assert.Equal(t, expected, actual)
}
