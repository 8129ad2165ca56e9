package catalogsync_test

import (
	"sync/atomic"
	"testing"
	"time"

	"github.com/shopspring/decimal"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"trocarta/server/internal/apitest"
	"trocarta/server/internal/app"
	"trocarta/server/internal/catalog"
	"trocarta/server/internal/catalogsync"
	"trocarta/server/internal/database"
)

func TestTwoReplicasDownloadOnceInBackgroundAtStartup(t *testing.T) {
	t.Parallel()
	var downloadCount atomic.Int32
	serversStarted := make(chan struct{})
	source := buildSource(database.GetSystemTime(), buildRecord("1", 150))
	source.rates = []catalog.ExchangeRate{{Currency: "USD", UnitsPerUSD: decimal.NewFromInt(1)}}
	source.spanishNames = map[string]string{"Moss Owl": "Búho de musgo"}
	source.finishDownload = func() error {
		downloadCount.Add(1)
		<-serversStarted
		return nil
	}
	enableSync := func(_ *app.Config, dependencies *app.Dependencies) {
		dependencies.Clock = func() time.Time { return source.builtAt }
		dependencies.CatalogSources = &catalogsync.Sources{
			Rates: source, MagicSpanishNames: source, Games: []catalogsync.GameSource{{GameID: catalog.GameMagic, Source: source}},
		}
	}

	server := apitest.StartServer(t, enableSync)
	server.StartReplica(enableSync)
	close(serversStarted)

	require.Eventually(t, func() bool {
		runCount, err := database.CountRows(server.App.DB.Table("job_runs").Where("succeeded_at IS NOT NULL AND attempt_count = 1"))
		return err == nil && runCount == 3
	}, 30*time.Second, 10*time.Millisecond)
	assert.EqualValues(t, 1, downloadCount.Load())
}
