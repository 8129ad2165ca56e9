package main

import (
	"io"
	"net/http"
	"net/http/httptest"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"trocarta/server/internal/database/databasetest"
)

// configureSync points every provider at a loopback server that has only exchange rates.
func configureSync(t *testing.T) {
	t.Helper()
	router := http.NewServeMux()
	router.HandleFunc("/v2/rates", func(writer http.ResponseWriter, _ *http.Request) {
		_, _ = io.WriteString(writer, `[{"date":"2027-01-10","base":"USD","quote":"EUR","rate":0.9}]`)
	})
	server := httptest.NewServer(router)
	t.Cleanup(server.Close)
	for _, variable := range []string{"SCRYFALL_URL", "TCGCSV_URL", "FRANKFURTER_URL"} {
		t.Setenv(variable, server.URL+"/")
	}
	t.Setenv("DATABASE_URL", databasetest.CreateDatabase(t))
}

func TestCatalogSyncPrintsProgressOfNamedJob(t *testing.T) {
	configureSync(t)

	actual, err := runCatalogCommand(t, "sync", "exchange-rates")

	require.NoError(t, err)
	assert.Contains(t, actual, `msg="sync finished" job=exchange-rates rates=1`)
}

func TestCatalogSyncReportsEveryFailedJob(t *testing.T) {
	configureSync(t)

	_, err := runCatalogCommand(t, "sync")

	for _, name := range []string{"magic", "pokemon", "yugioh", "lorcana", "onepiece", "spanish-names"} {
		require.ErrorContains(t, err, "job "+name+": ")
	}
}

func TestCatalogSyncRejectsUnknownJob(t *testing.T) {
	configureSync(t)

	_, err := runCatalogCommand(t, "sync", "chess")

	require.ErrorContains(t, err, `job "chess" is not one of exchange-rates, magic`)
}

func TestCatalogSyncRejectsUnknownRestrictedGame(t *testing.T) {
	configureSync(t)
	t.Setenv("GAMES_WITHOUT_IMAGES", "magic, pokmon")

	_, err := runCatalogCommand(t, "sync")

	require.ErrorContains(t, err, `game "pokmon" is not one of`)
}
