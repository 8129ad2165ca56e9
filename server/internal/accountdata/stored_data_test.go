package accountdata_test

import (
	"bytes"
	"encoding/hex"
	"image"
	"net/http"
	"os"
	"os/exec"
	"path/filepath"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"trocarta/server/internal/api"
	"trocarta/server/internal/apitest"
)

const (
	chatText  = "Nos vemos junto a la fuente"
	pushToken = "push-token-of-the-owner"
	ownerName = "Marisol Quintana"
)

// createActiveOwner returns a fixture whose owner has used every feature.
func createActiveOwner(t *testing.T) *apitest.TradeFixture {
	t.Helper()
	fixture := apitest.NewTradeFixture(t)
	owner, server := fixture.Owner, fixture.Server
	owner.SetPro(true)
	owner.Patch("/me", map[string]any{"displayName": ownerName, "mutedTopics": []string{"watchlist"}}).RequireStatus(http.StatusOK)
	owner.SavePushToken(pushToken, "es")
	require.NoError(t, server.App.Auth.SendSignInCode(t.Context(), owner.Email, "es"))

	buyer := server.CreateUser()
	proposal := buyer.NewProposal(owner.AddListingWithPhotos(1).ID)
	proposal.Cash = apitest.NewCash(buyer.ID, "5")
	trade := buyer.ProposeTrade(proposal)
	counteroffer := owner.NewCounteroffer(trade)
	counteroffer.Cash = apitest.NewCash(buyer.ID, "6")
	owner.CounterTrade(trade, counteroffer)
	message := owner.ConnectSocket().SendMessage(trade.ChatChannelID, chatText)
	report := api.NewReport{ID: uuid.New(), TargetUserID: owner.ID, Reason: api.ReportReasonSpam, MessageID: &message.ID}
	buyer.Post("/reports", report).RequireStatus(http.StatusOK)

	populateAccount(t, fixture)
	for _, statement := range []string{
		"INSERT INTO platform_identities (user_id, provider, subject_hash, created_at) VALUES (?, 'google', 'hash', now())",
		"INSERT INTO blocks (blocker_id, blocked_id, created_at) SELECT blocked_id, blocker_id, created_at FROM blocks WHERE blocker_id = ?",
		`INSERT INTO ratings (id, trade_id, rater_id, ratee_id, stars, created_at)
			SELECT gen_random_uuid(), trade_id, ratee_id, rater_id, stars, created_at FROM ratings WHERE rater_id = ?`,
	} {
		require.NoError(t, server.App.DB.Exec(statement, owner.ID).Error)
	}
	return fixture
}

func queryStrings(t *testing.T, server *apitest.Server, query string, args ...any) []string {
	t.Helper()
	var values []string
	require.NoError(t, server.App.DB.Raw(query, args...).Scan(&values).Error)
	return values
}

// listTablesWithUser returns each table in the schema that has the user's id in any column.
func listTablesWithUser(t *testing.T, user *apitest.User) []string {
	t.Helper()
	tableNames := queryStrings(t, user.Server, "SELECT quote_ident(tablename) FROM pg_tables WHERE schemaname = 'public'")
	return lo.Filter(tableNames, func(tableName string, _ int) bool {
		return len(queryStrings(t, user.Server, "SELECT stored::text FROM "+tableName+" stored WHERE strpos(stored::text, ?) > 0", user.ID.String())) > 0
	})
}

// A table that gains a foreign key to users fails here until createActiveOwner fills it.
func TestActiveOwnerHasRowInEveryTableThatReferencesUsers(t *testing.T) {
	t.Parallel()
	fixture := createActiveOwner(t)
	expected := queryStrings(t, fixture.Server, "SELECT DISTINCT conrelid::regclass::text FROM pg_constraint WHERE confrelid = 'users'::regclass")

	actual := listTablesWithUser(t, fixture.Owner)

	assert.Subset(t, actual, expected)
}

func TestDeletionLeavesUserIDOnlyInTradeHistory(t *testing.T) {
	t.Parallel()
	fixture := createActiveOwner(t)
	expected := []string{"users", "trades", "trade_offers", "trade_items", "chat_channels", "chat_messages"}

	deleteAccount(fixture.Owner)

	assert.ElementsMatch(t, expected, listTablesWithUser(t, fixture.Owner))
}

func TestDeletionLeavesNoNameOrDataDerivedFromAddressOrText(t *testing.T) {
	t.Parallel()
	fixture := createActiveOwner(t)
	storedValues := queryStrings(t, fixture.Server, `
		SELECT unnest(ARRAY[display_name, billing_account_id::text, encode(email_hash, 'hex'), encode(email_ciphertext, 'hex')])
		FROM users WHERE id = ?
		UNION ALL SELECT encode(text_ciphertext, 'hex') FROM chat_messages WHERE kind = 'text'
		UNION ALL SELECT encode(token_ciphertext, 'hex') FROM push_tokens`, fixture.Owner.ID)
	require.Len(t, storedValues, 6)

	deleteAccount(fixture.Owner)

	assert.Empty(t, findSubstrings(fixture.Server.DumpTables(), storedValues))
}

func TestDeletedUsersAreIndistinguishable(t *testing.T) {
	t.Parallel()
	fixture := createActiveOwner(t)

	deleteAccount(fixture.Owner)
	deleteAccount(fixture.Server.SignInNewUser())

	actual := queryStrings(t, fixture.Server, `
		SELECT DISTINCT (to_jsonb(users) - '{id,billing_account_id,created_at,deleted_at}'::text[])::text
		FROM users WHERE deleted_at IS NOT NULL`)
	assert.Len(t, actual, 1)
}

func TestDeletionRemovesOnlyOwnPhotoFiles(t *testing.T) {
	t.Parallel()
	fixture := createActiveOwner(t)
	otherKey := fixture.Proposer.AddAvatar()

	deleteAccount(fixture.Owner)

	assert.Len(t, fixture.Server.ListPhotoFiles(), 1)
	fixture.Proposer.GetPhoto(otherKey).RequireStatus(http.StatusOK)
}

func TestDatabaseDumpHasNoAddressChatTextOrToken(t *testing.T) {
	t.Parallel()
	fixture := createActiveOwner(t)
	secrets := []string{fixture.Owner.Email, chatText, pushToken, fixture.Owner.Token}
	hexSecrets := lo.Map(secrets, func(secret string, _ int) string { return hex.EncodeToString([]byte(secret)) })

	dump, err := exec.CommandContext(t.Context(), "pg_dump", fixture.Server.App.Database.URL).Output()

	require.NoError(t, err)
	require.True(t, bytes.Contains(dump, []byte(ownerName)), "expected the public display name in the dump")
	assert.Empty(t, findSubstrings(string(dump), append(secrets, hexSecrets...)))
}

func TestPhotoDirectoryHasNoReadableImage(t *testing.T) {
	t.Parallel()
	fixture := createActiveOwner(t)
	fileNames := fixture.Server.ListPhotoFiles()
	require.Len(t, fileNames, 2)
	jpegHeader := apitest.NewJPEG(t)[:6]

	for _, fileName := range fileNames {
		content := lo.Must(os.ReadFile(filepath.Join(fixture.Server.App.PhotoDirectory, fileName)))

		_, _, err := image.Decode(bytes.NewReader(content))
		require.ErrorIs(t, err, image.ErrFormat)
		assert.Empty(t, findSubstrings(fileName+string(content), []string{string(jpegHeader), fixture.Owner.Email}))
	}
}

func findSubstrings(text string, candidates []string) []string {
	return lo.Filter(candidates, func(candidate string, _ int) bool { return strings.Contains(text, candidate) })
}
