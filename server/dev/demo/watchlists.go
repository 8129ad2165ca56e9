package demo

import (
	"context"

	"github.com/samber/lo"

	"trocarta/server/internal/listing"
	"trocarta/server/internal/watchlist"
)

// watchedListingCounts maps each Pro collector to how many listed cards of other collectors they watch.
// The three watch each other, so each has two-way matches.
var watchedListingCounts = map[string]map[string]int{
	"Lucía":  {"Carmen": 3, "Diego": 1, "Marta": 1, "Sofía": 2, "Vale": 1},
	"Carmen": {"Lucía": 2, "Diego": 1, "Andrés": 2, "Javi": 1},
	"Diego":  {"Lucía": 2, "Carmen": 1, "Nico": 2, "Vale": 1},
}

func (s *seeder) createWatchlists(ctx context.Context) error {
	for _, login := range lo.Filter(Logins, func(login Login, _ int) bool { return login.IsPro }) {
		watcher := s.collectorByName[login.DisplayName]
		cardIDs, err := s.selectWatchedCardIDs(ctx, watcher)
		if err != nil {
			return err
		}
		for index, cardID := range cardIDs {
			options := watchlist.Options{AlertsOn: index%4 != 3, IsPrintingPinned: index%5 == 2}
			if _, err := s.server.Watchlist.SaveItem(ctx, watcher.id, cardID, options); err != nil {
				return err
			}
		}
	}
	return nil
}

// selectWatchedCardIDs starts with a card that Marta owns and has not listed, so that publishing it sends an alert.
func (s *seeder) selectWatchedCardIDs(ctx context.Context, watcher *collector) ([]string, error) {
	cardIDs := []string{s.collectorByName["Marta"].unusedCards[0].record.ID}
	for _, login := range Logins {
		page, err := s.server.Listings.ListUserListings(ctx, watcher.id, s.collectorByName[login.DisplayName].id, "", nil)
		if err != nil {
			return nil, err
		}
		listings := lo.Slice(page.Items, 0, watchedListingCounts[watcher.DisplayName][login.DisplayName])
		cardIDs = append(cardIDs, lo.Map(listings, func(detail listing.Detail, _ int) string { return detail.CatalogCardID })...)
	}
	return cardIDs, nil
}
