package main

import (
	"encoding/base64"
	"net/http"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"trocarta/server/internal/api"
	"trocarta/server/internal/apitest"
	"trocarta/server/internal/encryption"
)

// reportMessage points the environment at a new server, and returns the id of a report of a message with text.
func reportMessage(t *testing.T, text string) (*apitest.Server, uuid.UUID) {
	t.Helper()
	fixture := apitest.NewTradeFixture(t)
	t.Setenv("DATABASE_URL", fixture.Server.App.Database.URL)
	t.Setenv("ENCRYPTION_KEY", base64.StdEncoding.EncodeToString(fixture.Server.App.EncryptionKey[:]))
	message := fixture.Owner.ConnectSocket().SendMessage(fixture.CreateProposedTrade().ChatChannelID, text)
	report := api.NewReport{ID: uuid.New(), TargetUserID: fixture.Owner.ID, Reason: api.ReportReasonScam, MessageID: &message.ID}
	fixture.Proposer.Post("/reports", report).RequireStatus(http.StatusOK)
	return fixture.Server, report.ID
}

func showReport(t *testing.T, argument string) (string, error) {
	t.Helper()
	var output strings.Builder
	command := newRootCommand()
	command.Writer = &output
	err := command.Run(t.Context(), []string{"trocarta", "reports", "show", argument})
	return output.String(), err
}

func TestReportsShowDecryptsCopyOfDeletedMessage(t *testing.T) {
	server, reportID := reportMessage(t, "Págame antes")
	require.NoError(t, server.App.DB.Exec("DELETE FROM chat_messages WHERE kind = 'text'").Error)

	actual, err := showReport(t, reportID.String())

	require.NoError(t, err)
	assert.Contains(t, actual, `message: "Págame antes"`)
}

func TestReportsShowEscapesControlCharacters(t *testing.T) {
	_, reportID := reportMessage(t, "a\x1b[2J\nb")

	actual, err := showReport(t, reportID.String())

	require.NoError(t, err)
	assert.Contains(t, actual, `message: "a\x1b[2J\nb"`)
}

func TestReportsShowNamesWrongKey(t *testing.T) {
	_, reportID := reportMessage(t, "hola")
	t.Setenv("ENCRYPTION_KEY", base64.StdEncoding.EncodeToString(make([]byte, encryption.KeySize)))

	_, err := showReport(t, reportID.String())

	require.ErrorContains(t, err, "ENCRYPTION_KEY")
}

func TestReportsShowRejectsMalformedID(t *testing.T) {
	_, err := showReport(t, "12")

	require.ErrorContains(t, err, `a UUID, and got ["12"]`)
}
