package httpapi_test

import (
	"io"
	"net/http"
	"os"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"trocarta/server/internal/api"
	"trocarta/server/internal/apitest"
	"trocarta/server/internal/collection"
)

func TestOversizedRequestIsRefusedAndChangesNothing(t *testing.T) {
	t.Parallel()
	fixture := apitest.NewTradeFixture(t)
	requests := fixture.BuildOversizedRequests()
	expected := dumpUserData(fixture.Proposer)

	for _, request := range requests {
		t.Log(request.Name)

		request.Send(fixture.Proposer.Client).AssertError(request.ExpectedStatus, request.ExpectedCode)

		assert.Equal(t, expected, dumpUserData(fixture.Proposer))
	}
	assert.Empty(t, fixture.Server.ListPhotoFiles())
}

func TestCheckInOverRowLimitMovesNoCard(t *testing.T) {
	t.Parallel()
	fixture := apitest.NewTradeFixture(t)
	trade := fixture.Owner.AcceptTrade(fixture.Proposer.ProposeTrade(fixture.Proposer.NewProposal(fixture.Listing.ID)))
	duplicateCardRow(fixture.Proposer, fixture.OfferedCardID, collection.MaxRowCount-1)
	expected := fixture.Proposer.CheckIn(trade)

	fixture.Owner.PostCheckIn(trade).AssertError(http.StatusConflict, api.ErrorCodeTradeCollectionFull)

	assert.Equal(t, expected, fixture.Proposer.GetTrade(trade.ID))
	assert.Equal(t, 1, fixture.Owner.GetOwnedCard(fixture.Listing.OwnedCardID).Quantity)
}

func TestFullCollectionCanTradeOneRowForAnother(t *testing.T) {
	t.Parallel()
	fixture := apitest.NewTradeFixture(t)
	duplicateCardRow(fixture.Proposer, fixture.OfferedCardID, collection.MaxRowCount-1)

	actual := fixture.CreateCompletedTrade()

	assert.Equal(t, api.TradeStateCompleted, actual.State)
}

// It is not parallel, because it sets TMPDIR.
func TestStalledUploadsDoNotBlockAnotherUpload(t *testing.T) {
	const stalledCount = 8
	server := apitest.StartServer(t)
	user := server.CreateUser()
	spoolDirectory := t.TempDir()
	t.Setenv("TMPDIR", spoolDirectory)
	for range stalledCount {
		startStalledUpload(t, user)
	}
	waitForFileCount(t, spoolDirectory, stalledCount)

	user.PostPhoto(api.PhotoPurposeAvatar, apitest.NewJPEG(t)).RequireStatus(http.StatusOK)
}

// It is not parallel, because it sets TMPDIR.
func TestAbortedUploadLeavesNoTemporaryFile(t *testing.T) {
	user := apitest.StartServer(t).CreateUser()
	spoolDirectory := t.TempDir()
	t.Setenv("TMPDIR", spoolDirectory)
	body := startStalledUpload(t, user)
	waitForFileCount(t, spoolDirectory, 1)

	body.CloseWithError(io.ErrUnexpectedEOF)

	waitForFileCount(t, spoolDirectory, 0)
}

// startStalledUpload sends a request whose body has no bytes until the test ends.
func startStalledUpload(t *testing.T, user *apitest.User) *io.PipeWriter {
	reader, writer := io.Pipe()
	t.Cleanup(func() { writer.CloseWithError(io.ErrUnexpectedEOF) })
	request, err := http.NewRequestWithContext(t.Context(), http.MethodPost, user.Server.URL+"/photos?purpose=avatar", reader)
	require.NoError(t, err)
	request.Header.Set("Content-Type", "multipart/form-data; boundary=boundary")
	request.Header.Set("Authorization", "Bearer "+user.Token)
	go func() {
		if response, err := http.DefaultClient.Do(request); err == nil {
			_ = response.Body.Close()
		}
	}()
	return writer
}

func waitForFileCount(t *testing.T, directory string, expectedCount int) {
	t.Helper()
	require.Eventually(t, func() bool {
		entries, err := os.ReadDir(directory)
		return err == nil && len(entries) == expectedCount
	}, 20*time.Second, 10*time.Millisecond, "expected %d files in %s", expectedCount, directory)
}

// dumpUserData leaves out the tables that the scheduled jobs write meanwhile.
func dumpUserData(user *apitest.User) (dump []string) {
	for _, table := range []string{"users", "owned_cards", "listings", "trades", "photos", "imports", "import_rows"} {
		var rows []string
		require.NoError(user.T, user.Server.App.DB.Raw("SELECT stored::text FROM "+table+" stored ORDER BY 1").Scan(&rows).Error)
		dump = append(dump, rows...)
	}
	return dump
}
