package demo_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestSeedGivesEachCollector90DaysOfHistory(t *testing.T) {
	t.Parallel()
	server := startSeededServer(t)

	var actual []int
	require.NoError(t, server.App.DB.Raw(`SELECT DISTINCT count(date) FILTER (WHERE date < ?) FROM value_snapshots GROUP BY user_id`,
		server.Clock.Now().Format("2006-01-02")).Scan(&actual).Error)

	assert.Equal(t, []int{90}, actual)
}
