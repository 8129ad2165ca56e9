// Package catalogsync copies cards, prices and exchange rates from their providers into the catalog.
package catalogsync

import (
	"context"
	"iter"
	"time"

	"trocarta/server/internal/catalog"
)

// CardSource provides the printings and prices of one or more games.
type CardSource interface {
	// GetPriceSource returns the name that users see beside the prices.
	GetPriceSource() string
	// FetchBuildTime returns when the provider last rebuilt its data.
	FetchBuildTime(ctx context.Context) (time.Time, error)
	// FetchRecords yields the printings of gameID, priced at builtAt, while it downloads them.
	// An error ends the sequence and discards the game's download.
	FetchRecords(ctx context.Context, gameID string, builtAt time.Time) iter.Seq2[catalog.Record, error]
}

// SpanishNameSource provides the Spanish names of one game's cards.
type SpanishNameSource interface {
	// FetchSpanishNames returns Spanish names by English name.
	FetchSpanishNames(ctx context.Context) (map[string]string, error)
}

// RateSource provides exchange rates.
type RateSource interface {
	// FetchRates returns at most one positive rate for each currency. FetchedAt is the provider's
	// date of the rate, or zero when it gives none.
	FetchRates(ctx context.Context) ([]catalog.ExchangeRate, error)
}
