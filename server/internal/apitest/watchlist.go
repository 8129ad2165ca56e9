package apitest

import (
	"github.com/stretchr/testify/require"

	"trocarta/server/internal/api"
	"trocarta/server/internal/database"
)

// PikachuReprintID is another printing of PikachuID's card.
const PikachuReprintID = "pokemon-mew-25"

func (u *User) SaveWatchItem(catalogCardID string, options api.WatchOptions) api.WatchItem {
	u.T.Helper()
	return DecodeBody[api.WatchItem](u.Put("/watchlist/"+catalogCardID, options))
}

// WatchCards watches any printing of each card, with alerts on.
func (u *User) WatchCards(catalogCardIDs ...string) {
	u.T.Helper()
	for _, catalogCardID := range catalogCardIDs {
		u.SaveWatchItem(catalogCardID, api.WatchOptions{AlertsOn: true})
	}
}

// WatchPrinting watches only that printing, with alerts on.
func (u *User) WatchPrinting(catalogCardID string) {
	u.T.Helper()
	u.SaveWatchItem(catalogCardID, api.WatchOptions{AlertsOn: true, IsPrintingPinned: new(true)})
}

// CreateWatcher returns a Pro user in Madrid who watches the cards.
func (s *Server) CreateWatcher(catalogCardIDs ...string) *User {
	s.t.Helper()
	watcher := s.CreateProUser()
	watcher.WatchCards(catalogCardIDs...)
	return watcher
}

// FindWatchItem returns the item that matches the printing, or nil.
func (u *User) FindWatchItem(catalogCardID string) *api.WatchItem {
	u.T.Helper()
	return DecodeBody[api.WatchStatus](u.Get("/watchlist/" + catalogCardID)).Item
}

func (u *User) ListMatches() []api.Match {
	u.T.Helper()
	return DecodeBody[api.MatchPage](u.Get("/matches")).Items
}

// WaitForWatchAlerts waits until the watchers of every published listing have been notified.
func (s *Server) WaitForWatchAlerts() {
	s.t.Helper()
	require.Eventually(s.t, func() bool {
		pendingCount, err := database.CountRows(s.App.DB.Table("listing_alerts").Where("alerted_at IS NULL"))
		return err == nil && pendingCount == 0
	}, eventTimeout, pollInterval, "listing_alerts has pending rows")
}
