package catalog

import (
	"fmt"
	"slices"
	"strings"
)

// Restrictions names the games whose prices or images are neither synced nor served. Stored ones
// stay in the database and in exports.
type Restrictions struct {
	GamesWithoutPrices GameList `env:"GAMES_WITHOUT_PRICES"`
	GamesWithoutImages GameList `env:"GAMES_WITHOUT_IMAGES"`
}

// GameList holds game ids, which are comma-separated in the environment.
type GameList []string

// UnmarshalText rejects an unknown id, because a typo would leave a game unrestricted.
func (list *GameList) UnmarshalText(text []byte) error {
	for item := range strings.SplitSeq(string(text), ",") {
		gameID := strings.TrimSpace(item)
		if !slices.Contains(gameIDs, gameID) {
			return fmt.Errorf("game %q is not one of %s", gameID, strings.Join(gameIDs, ", "))
		}
		*list = append(*list, gameID)
	}
	return nil
}

// WithRestrictions makes a service apply restrictions.
func WithRestrictions(restrictions Restrictions) Option {
	return func(service *Service) { service.restrictions = restrictions }
}

// RestrictRecord removes the restricted data from a provider's record.
func (service *Service) RestrictRecord(record *Record) {
	if slices.Contains(service.restrictions.GamesWithoutPrices, record.GameID) {
		record.PriceUSD, record.FoilPriceUSD = 0, 0
	}
	if slices.Contains(service.restrictions.GamesWithoutImages, record.GameID) {
		record.ImageURL = ""
	}
}

func (restrictions Restrictions) restrictCard(card *Card) {
	if slices.Contains(restrictions.GamesWithoutPrices, card.GameID) {
		card.Prices = nil
	}
	if slices.Contains(restrictions.GamesWithoutImages, card.GameID) {
		card.ImageURL = ""
	}
}
