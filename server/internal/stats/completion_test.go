package stats_test

import (
	"net/http"
	"net/url"
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"trocarta/server/internal/api"
	"trocarta/server/internal/apitest"
)

// onlyStarterCardOfSetID is the one card of Obsidian Flames (OBF) in the starter catalog.
const onlyStarterCardOfSetID = "pokemon-obf-125"

func listMissingCards(user *apitest.User, setCode string, cursor *string) api.CatalogCardPage {
	query := url.Values{"game": {"pokemon"}, "set": {setCode}}
	if cursor != nil {
		query.Set("cursor", *cursor)
	}
	return apitest.DecodeBody[api.CatalogCardPage](user.Get("/stats/missing-cards?" + query.Encode()))
}

func listCardIDs(page api.CatalogCardPage) []string {
	return lo.Map(page.Items, func(card api.CatalogCard, _ int) string { return card.ID })
}

func TestCompletionCountsDistinctNumbers(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	saveRecords(t, server, buildAlternateArt("ten", 1))
	user := server.CreateProUser()
	for _, cardID := range []string{"ten-1", "ten-1", "alternate-ten-1", "ten-2"} {
		user.AddCard(cardID, 4)
	}

	actual := getStats(user).Sets

	assert.Equal(t, []api.SetCompletion{{GameID: api.GameIDPokemon, SetCode: "ten", SetName: "ten", OwnedCount: 2, CardCount: 10}}, actual)
}

func TestSetsAreOrderedByFractionOwned(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	saveRecords(t, server, buildSet("two", 2)...)
	user := server.CreateProUser()
	for _, cardID := range []string{"ten-1", "ten-2", "two-1"} {
		user.AddCard(cardID, 1)
	}

	actual := lo.Map(getStats(user).Sets, func(set api.SetCompletion, _ int) string { return set.SetCode })

	assert.Equal(t, []string{"two", "ten"}, actual)
}

func TestStarterSampleOfASetIsPartialAndListedLast(t *testing.T) {
	t.Parallel()
	user := startServer(t).CreateProUser()
	user.AddCard(onlyStarterCardOfSetID, 1)
	user.AddCard(apitest.CharizardID, 1)

	actual := lo.Map(getStats(user).Sets, func(set api.SetCompletion, _ int) bool { return set.IsPartial })

	assert.Equal(t, []bool{false, true}, actual)
}

func TestSetIsNotPartialOnceAProviderAddsToIt(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	saveRecords(t, server, buildRecord("OBF", 1))
	user := server.CreateProUser()
	user.AddCard(onlyStarterCardOfSetID, 1)

	assert.False(t, getStats(user).Sets[0].IsPartial)
}

func TestDeletedCardDoesNotCompleteSet(t *testing.T) {
	t.Parallel()
	user := startServer(t).CreateProUser()
	user.ApplyEdits(user.NewDeleteCardEdit(user.AddCard("ten-1", 1)))

	assert.Empty(t, getStats(user).Sets)
}

func TestMissingCardsHaveOneBasePrintingForEachLackedNumber(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	saveRecords(t, server, append(buildSet("three", 3), buildAlternateArt("three", 1), buildAlternateArt("three", 2))...)
	user := server.CreateProUser()
	user.AddCard("alternate-three-1", 1)

	actual := listCardIDs(listMissingCards(user, "three", nil))

	assert.Equal(t, []string{"three-2", "three-3"}, actual)
}

func TestDeletedCardIsMissing(t *testing.T) {
	t.Parallel()
	user := startServer(t).CreateProUser()
	user.ApplyEdits(user.NewDeleteCardEdit(user.AddCard("ten-1", 1)))

	assert.Contains(t, listCardIDs(listMissingCards(user, "ten", nil)), "ten-1")
}

func TestAnotherUsersCardIsMissing(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	server.CreateUser().AddCard("ten-1", 1)

	assert.Contains(t, listCardIDs(listMissingCards(server.CreateProUser(), "ten", nil)), "ten-1")
}

func TestAddingCardBetweenPagesSkipsNoMissingCard(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	saveRecords(t, server, buildSet("long", 22)...)
	user := server.CreateProUser()
	firstPage := listMissingCards(user, "long", nil)
	user.AddCard("long-1", 1)

	actual := listCardIDs(listMissingCards(user, "long", firstPage.NextCursor))

	assert.Equal(t, []string{"long-21", "long-22"}, actual)
}

func TestMissingCardsOfUnknownSetAreNotFound(t *testing.T) {
	t.Parallel()
	user := startServer(t).CreateProUser()

	user.Get("/stats/missing-cards?game=magic&set=ten").AssertError(http.StatusNotFound, api.ErrorCodeNotFound)
}
