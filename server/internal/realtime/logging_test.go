package realtime_test

import (
	"log/slog"
	"os"
	"path/filepath"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"trocarta/server/internal/api"
	"trocarta/server/internal/apitest"
	"trocarta/server/internal/app"
)

func TestOutageDuringEventIsLogged(t *testing.T) {
	t.Parallel()
	logFile, err := os.Create(filepath.Join(t.TempDir(), "server.log"))
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, logFile.Close()) })
	fixture := apitest.NewTradeFixture(t)
	message := api.NewMessage{ID: uuid.New(), ChannelID: fixture.CreateProposedTrade().ChatChannelID, Text: "hola"}
	replica := fixture.Server.StartReplica(func(_ *app.Config, dependencies *app.Dependencies) {
		dependencies.Logger = slog.New(slog.NewTextHandler(logFile, nil))
	})
	require.NoError(t, replica.App.DB.Exec(`
		CREATE FUNCTION refuse_write() RETURNS trigger LANGUAGE plpgsql AS 'BEGIN RAISE read_only_sql_transaction; END';
		CREATE TRIGGER refuse_write BEFORE INSERT ON chat_messages EXECUTE FUNCTION refuse_write()`).Error)

	ack := fixture.Proposer.SwitchReplica(replica).ConnectSocket().EmitWithAck("message:send", message)

	assertAckError(t, api.ErrorCodeUnavailable, ack)
	logs, err := os.ReadFile(logFile.Name())
	require.NoError(t, err)
	assert.Contains(t, string(logs), "handle socket event")
}
