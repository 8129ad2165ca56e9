package resilience

import (
	"log"
	"net/url"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"trocarta/server/internal/apitest"
)

const (
	// replicaApplicationName tells the replicas' database connections from the test's.
	replicaApplicationName = "trocarta_replica"
	waitTimeout            = 5 * time.Minute
	pollInterval           = 10 * time.Millisecond
)

// No test here is parallel, because a cluster takes 15 of PostgreSQL's 100 connections.
func TestMain(m *testing.M) {
	if err := apitest.RunWithSharedExecutable(m); err != nil {
		log.Fatal(err)
	}
}

// cluster is two processes that reach one database through a proxy. The embedded server connects
// directly and only seeds and inspects the database.
type cluster struct {
	*apitest.Server
	replicas [2]*apitest.Process
	proxy    *databaseProxy
	t        *testing.T
}

func startCluster(t *testing.T, server *apitest.Server) *cluster {
	t.Helper()
	databaseURL, err := url.Parse(server.App.Database.URL)
	require.NoError(t, err)
	proxy := startDatabaseProxy(t, databaseURL.Host)
	databaseURL.Host = proxy.getAddress()
	databaseURL.RawQuery = "sslmode=disable&application_name=" + replicaApplicationName
	setting := "DATABASE_URL=" + databaseURL.String()
	startReplica := func() *apitest.Process { return server.StartProcessWithLogOutput(t.Output(), setting) }
	return &cluster{Server: server, replicas: [2]*apitest.Process{startReplica(), startReplica()}, proxy: proxy, t: t}
}

const replicaBackends = "pg_stat_activity WHERE datname = current_database() AND application_name = '" + replicaApplicationName + "'"

// terminateBackends ends the replicas' connections, the listeners' included, as a PostgreSQL restart does.
func (c *cluster) terminateBackends() {
	assert.NoError(c.t, c.App.DB.Exec("SELECT pg_terminate_backend(pid) FROM "+replicaBackends).Error)
}

// stopReplicas waits for their backends to exit, which flushes the statistics that those hold.
func (c *cluster) stopReplicas() {
	for _, replica := range c.replicas {
		replica.Kill()
	}
	require.Eventually(c.t, func() bool {
		var backendCount int
		return c.App.DB.Raw("SELECT count(*) FROM "+replicaBackends).Scan(&backendCount).Error == nil && backendCount == 0
	}, waitTimeout, pollInterval, "the replicas' backends did not exit")
}
