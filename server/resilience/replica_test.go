package resilience

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"trocarta/server/internal/apitest"
)

func TestSessionSurvivesReplicaRestart(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	replica := server.StartProcess()
	user := server.CreateUser().SwitchReplica(replica.Server)

	replica.Kill()
	replica.Start()

	assert.Equal(t, user.ID, user.GetMe().ID)
}
