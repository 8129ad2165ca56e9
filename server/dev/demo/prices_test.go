package demo_test

import (
	"context"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"trocarta/server/dev/demo"
	"trocarta/server/internal/apitest"
	"trocarta/server/internal/catalog"
	"trocarta/server/internal/catalogsync"
	"trocarta/server/internal/jobrun"
)

func listCharizardPrices(t *testing.T, server *apitest.Server) []catalog.ReferencePrice {
	t.Helper()
	prices, err := server.App.Catalog.ListPrices(t.Context(), []string{"pokemon-bs-4"})
	require.NoError(t, err)
	return prices
}

func TestSavePricesWritesNothingAfterProviderSync(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	job := jobrun.Job{Name: "pokemon", Period: jobrun.Daily, Timeout: time.Minute, Run: func(context.Context) error { return nil }}
	require.NoError(t, server.App.Jobs.RunDueJobs(t.Context(), jobrun.Queue{Name: catalogsync.QueueName, Jobs: []jobrun.Job{job}}))

	require.NoError(t, demo.SavePrices(t.Context(), server.App))

	assert.Empty(t, listCharizardPrices(t, server))
}

func TestDeletePricesRemovesDemoPrices(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	require.NoError(t, demo.SavePrices(t.Context(), server.App))
	require.NotEmpty(t, listCharizardPrices(t, server))

	require.NoError(t, demo.DeletePrices(t.Context(), server.App))

	assert.Empty(t, listCharizardPrices(t, server))
}

func TestDeletePricesRemovesDemoRates(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	require.NoError(t, demo.SavePrices(t.Context(), server.App))

	require.NoError(t, demo.DeletePrices(t.Context(), server.App))

	actual, err := server.App.Catalog.ListExchangeRates(t.Context())
	require.NoError(t, err)
	assert.Empty(t, actual)
}
