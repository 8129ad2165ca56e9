package accountdata_test

import (
	"encoding/json"
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"trocarta/server/internal/api"
	"trocarta/server/internal/apitest"
)

type exportDocument map[string]any

func exportAccountData(user *apitest.User) exportDocument {
	return apitest.DecodeBody[exportDocument](user.Get("/me/export"))
}

// getColumn returns the value of column in each row of the array under key.
func (d exportDocument) getColumn(key, column string) []any {
	return lo.Map(d[key].([]any), func(row any, _ int) any { return row.(map[string]any)[column] })
}

func (d exportDocument) encodeText() string { return string(lo.Must(json.Marshal(d))) }

func TestExportRequiresSession(t *testing.T) {
	t.Parallel()

	response := apitest.StartServer(t).NewClient("").Get("/me/export")

	response.AssertError(http.StatusUnauthorized, api.ErrorCodeUnauthorized)
}

func TestExportHasFormatVersionAndProfile(t *testing.T) {
	t.Parallel()
	user := apitest.StartServer(t).CreateUser()

	actual := exportAccountData(user)

	assert.EqualValues(t, 1, actual["format_version"])
	assert.Equal(t, user.Email, actual["email"])
	assert.Subset(t, actual["profile"], map[string]any{"id": user.ID.String(), "display_name": user.GetMe().DisplayName})
	assert.Equal(t, []any{apitest.Madrid.Name}, actual.getColumn("regions", "name"))
}

func TestExportHasCardsWithExactAmounts(t *testing.T) {
	t.Parallel()
	user := apitest.StartServer(t).CreateUser()
	user.AddFolder("=1+1")
	user.AddCard(apitest.CharizardID, 3)
	require.NoError(t, user.Server.App.DB.Exec("UPDATE owned_cards SET est_price_amount = 12.50, est_price_currency = 'EUR'").Error)

	actual := exportAccountData(user)

	assert.Equal(t, []any{"=1+1"}, actual.getColumn("folders", "name"))
	assert.Equal(t, []any{apitest.CharizardID}, actual.getColumn("cards", "catalog_card_id"))
	assert.Equal(t, []any{"12.50"}, actual.getColumn("cards", "est_price_amount"))
}

func TestExportHasChatInPlaintext(t *testing.T) {
	t.Parallel()
	fixture := apitest.NewTradeFixture(t)
	trade := fixture.CreateProposedTrade()
	fixture.Owner.ConnectSocket().SendMessage(trade.ChatChannelID, "¿Mañana?")

	actual := exportAccountData(fixture.Proposer)

	assert.Equal(t, []any{"proposed", "text"}, actual.getColumn("messages", "kind"))
	assert.Equal(t, []any{"", "¿Mañana?"}, actual.getColumn("messages", "text"))
}

// populateAccount gives the fixture's owner a row in each array of the export.
func populateAccount(t *testing.T, fixture *apitest.TradeFixture) {
	t.Helper()
	owner, db := fixture.Owner, fixture.Server.App.DB
	owner.SetPro(true)
	owner.AddFolder("Favoritas")
	owner.AddAvatar()
	owner.PostFile("/imports", "file", []byte("1 Lightning Bolt")).RequireStatus(http.StatusOK)
	owner.WatchCards(apitest.LightningBoltID)
	owner.PostTradeAction(fixture.CreateCompletedTrade(), "rating", api.NewRating{Stars: 5}).RequireStatus(http.StatusOK)
	report := api.NewReport{ID: uuid.New(), TargetUserID: fixture.Proposer.ID, Reason: api.ReportReasonScam}
	owner.Post("/reports", report).RequireStatus(http.StatusOK)
	fixture.BlockProposer()
	for _, statement := range []string{
		"UPDATE safe_zones SET suggested_by = ?",
		"INSERT INTO value_snapshots (user_id, date, value_usd) VALUES (?, '2020-01-01', 10)",
		`INSERT INTO purchases (user_id, store, purchase_hash, token_ciphertext, product_id, status, is_trial, will_renew, expires_at, checked_at)
			VALUES (?, 'google_play', 'hash', 'token', 'pro', 'active', false, true, now(), now())`,
	} {
		require.NoError(t, db.Exec(statement, owner.ID).Error)
	}
}

func listArrayKeys(document exportDocument, isEmpty bool) []string {
	return lo.Keys(lo.PickBy(document, func(_ string, value any) bool {
		rows, isArray := value.([]any)
		return isArray && (len(rows) == 0) == isEmpty
	}))
}

func TestExportOfActiveAccountHasNoEmptyArray(t *testing.T) {
	t.Parallel()
	fixture := apitest.NewTradeFixture(t)
	populateAccount(t, fixture)

	actual := exportAccountData(fixture.Owner)

	assert.Empty(t, listArrayKeys(actual, true))
}

func TestExportOfNewAccountHasNoRowsOfOtherUsers(t *testing.T) {
	t.Parallel()
	fixture := apitest.NewTradeFixture(t)
	populateAccount(t, fixture)

	actual := exportAccountData(fixture.Server.CreateUser())

	assert.ElementsMatch(t, []string{"regions", "sessions"}, listArrayKeys(actual, false))
	assert.NotContains(t, actual.encodeText(), fixture.Owner.ID.String())
}

func TestExportOmitsCounterpartysPrivateData(t *testing.T) {
	t.Parallel()
	fixture := apitest.NewTradeFixture(t)
	populateAccount(t, fixture)

	actual := exportAccountData(fixture.Proposer)

	assert.NotContains(t, actual.encodeText(), fixture.Owner.Email)
	assert.Subset(t, listArrayKeys(actual, true), []string{"blocks", "reports", "folders", "watchlist", "purchases"})
}

func TestExportOmitsSecrets(t *testing.T) {
	t.Parallel()
	fixture := apitest.NewTradeFixture(t)
	populateAccount(t, fixture)
	fixture.Owner.SavePushToken("device-token", "es")

	actual := exportAccountData(fixture.Owner)

	assert.NotRegexp(t, "token|hash|ciphertext", actual.encodeText())
}
