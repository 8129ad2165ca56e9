// Package demo fills a development database with collectors in Madrid. It goes through the API, so
// the data obeys the same rules as real users' data.
package demo

import (
	"context"
	"fmt"
	"math/rand/v2"
	"time"

	"trocarta/server/dev/standin"
	"trocarta/server/internal/app"
	"trocarta/server/internal/apperror"
	"trocarta/server/internal/catalog"
	"trocarta/server/internal/safezone"
)

const (
	day = 24 * time.Hour
	// historyLength stays below a token's lifetime, so that each collector signs in once.
	historyLength = 28 * day
)

type seeder struct {
	server    *app.App
	clock     *standin.Clock
	random    *rand.Rand
	startTime time.Time

	cardsByGame     map[string][]catalog.Record
	zones           []safezone.Zone
	collectorByName map[string]*collector
}

// Seed creates the demo data, unless its first login exists.
func Seed(ctx context.Context, server *app.App, clock *standin.Clock) error {
	_, err := server.Accounts.GetUserByEmail(server.DB.WithContext(ctx), Logins[0].Email)
	if apperror.GetCode(err) != "not_found" {
		return err
	}
	s := &seeder{
		server: server, clock: clock, random: rand.New(rand.NewPCG(1, 1)), startTime: clock.Now(),
		collectorByName: map[string]*collector{},
	}
	defer clock.SetOffset(clock.GetOffset())
	s.setTimeAgo(historyLength)

	// An interrupted run would leave half of the data, and no later run would complete it.
	ctx = context.WithoutCancel(ctx)
	steps := []func(context.Context) error{s.loadCards, s.createZones, s.createCollectors, s.createPastTrades, s.createListings, s.createOpenTrades, s.createWatchlists, s.createValueHistories}
	for _, step := range steps {
		if err := step(ctx); err != nil {
			return fmt.Errorf("seed the demo data: %w", err)
		}
	}
	return nil
}

func (s *seeder) setTimeAgo(age time.Duration) { s.clock.SetTime(s.startTime.Add(-age)) }

func pickOne[Item any](random *rand.Rand, items ...Item) Item { return items[random.IntN(len(items))] }
