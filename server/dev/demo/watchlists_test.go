package demo_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"trocarta/server/dev/demo"
)

func TestSeedGivesEachProLoginTwoWayMatch(t *testing.T) {
	t.Parallel()
	application := startSeededServer(t).App
	for _, login := range demo.Logins {
		if !login.IsPro {
			continue
		}
		user, err := application.Accounts.GetUserByEmail(application.DB, login.Email)
		require.NoError(t, err)

		actual, err := application.Matches.ListMatches(t.Context(), user.ID)

		require.NoError(t, err)
		assert.NotEmpty(t, actual[0].MyListings, login.Email)
	}
}
