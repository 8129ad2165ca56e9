package demo

import (
	"context"
	"time"

	"github.com/google/uuid"

	"trocarta/server/internal/api"
	"trocarta/server/internal/catalog"
)

const (
	listingPeriod = 3 * day
	// boostInterval boosts one listing in this many, when its owner is Pro.
	boostInterval = 13
)

var listingNotes = []string{
	"",
	"",
	"En funda desde el sobre. Escucho ofertas.",
	"Bordes limpios y buen centrado. Puedo quedar entre semana por la tarde.",
	"Me salió repetida. Busco cartas de un valor parecido.",
	"Tiene una marca muy leve en el dorso; se ve bien en persona.",
	"Siempre en carpeta, nunca jugada.",
}

// createListings publishes in random order, so that Explore mixes the collectors.
func (s *seeder) createListings(ctx context.Context) error {
	var owners []*collector
	for _, login := range Logins {
		for range login.listingCount {
			owners = append(owners, s.collectorByName[login.DisplayName])
		}
	}
	for index, ownerIndex := range s.random.Perm(len(owners)) {
		s.setTimeAgo(listingPeriod * time.Duration(len(owners)-index) / time.Duration(len(owners)))
		owner := owners[ownerIndex]
		mode := pickOne(s.random, api.ListingModeEither, api.ListingModeEither, api.ListingModeSell, api.ListingModeTrade)
		listing, err := s.publishCard(ctx, owner, owner.takeUnusedCard(), mode)
		if err == nil && owner.IsPro && index%boostInterval == 0 {
			err = s.server.Listings.SetBoost(ctx, owner.id, listing.ID, true)
		}
		if err != nil {
			return err
		}
	}
	return nil
}

func (s *seeder) publishCard(ctx context.Context, owner *collector, card ownedCard, mode api.ListingMode) (api.Listing, error) {
	listing := api.NewListing{ID: uuid.New(), OwnedCardID: card.id, Mode: mode, Quantity: 1, Note: new(pickOne(s.random, listingNotes...))}
	if mode != api.ListingModeTrade {
		listing.AskPrice = &api.Money{Amount: getAskPrice(card.record).String(), Currency: api.CurrencyEUR}
	}
	return postJSON[api.Listing](ctx, owner.client, "/listings", listing)
}

// getAskPrice returns euro cents: a little under the reference price, in steps of 50 cents.
func getAskPrice(record catalog.Record) catalog.Cents {
	const step = 50
	return max(step, record.PriceUSD*82/100/step*step)
}
