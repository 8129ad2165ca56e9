package catalog

import (
	"bytes"
	"context"
	_ "embed" // Required by the go:embed directive.
	"fmt"
	"iter"
	"sync"
)

//go:embed starter.jsonl
var starterCatalog []byte

// ReadStarterRecords yields the bundled cards. They have no price, image or provider id.
func ReadStarterRecords() iter.Seq2[Record, error] {
	return ReadRecords(bytes.NewReader(starterCatalog))
}

// getStarterIDs returns the ids of the bundled cards, which are the best-known printings.
var getStarterIDs = sync.OnceValue(func() map[string]bool {
	ids := map[string]bool{}
	for record, err := range ReadStarterRecords() {
		// The first EnsureStarterCatalog on a database reports an invalid line.
		if err == nil {
			ids[record.ID] = true
		}
	}
	return ids
})

// completeStarterSetCodes has, by game, the set of which the starter catalog holds every card.
var completeStarterSetCodes = map[string]string{GamePokemon: "BS", GameOnePiece: "ST-01"}

// isStarterSample reports whether card is bundled without the rest of its set.
func isStarterSample(card *Card) bool {
	return getStarterIDs()[card.ID] && card.SetCode != completeStarterSetCodes[card.GameID]
}

// EnsureStarterCatalog adds the bundled cards that the database lacks, and refreshes the index.
// It never overwrites what an import or a provider wrote, so it is safe on every start.
func (service *Service) EnsureStarterCatalog(ctx context.Context) error {
	if err := service.Refresh(ctx); err != nil {
		return err
	}
	// A write would change nothing, and would wait for the lock of a running catalog sync.
	if service.hasIndexedStarterCards() {
		return nil
	}
	if _, err := service.SaveRecords(ctx, ReadStarterRecords(), WriteOptions{KeepsStoredCards: true}); err != nil {
		return fmt.Errorf("load starter catalog: %w", err)
	}
	return nil
}

func (service *Service) hasIndexedStarterCards() bool {
	for id := range getStarterIDs() {
		if service.FindIndexedCard(id) == nil {
			return false
		}
	}
	return true
}
