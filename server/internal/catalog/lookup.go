package catalog

import (
	"context"
	"encoding/json"
	"fmt"
	"slices"
)

// ProviderKey identifies a printing at its game's provider.
type ProviderKey struct {
	GameID     string
	ProviderID string
}

// The ids are one JSON parameter, because a statement takes at most 65,535 parameters.
const selectByProviderIDsSQL = `
SELECT game_id, provider_id, id
FROM catalog_cards
WHERE game_id IN ? AND provider_id IN (SELECT json_array_elements_text(?::json))`

// ListGameIDs returns the supported games.
func ListGameIDs() []string {
	return slices.Clone(gameIDs)
}

// FindCardsByProviderIDs returns the indexed cards of searchedGameIDs that have one of providerIDs. It
// makes one query, since keeping provider ids in the index would enlarge every replica.
func (service *Service) FindCardsByProviderIDs(ctx context.Context, searchedGameIDs, providerIDs []string) (map[ProviderKey]*Card, error) {
	validIDs := slices.DeleteFunc(slices.Clone(providerIDs), func(id string) bool {
		return validateRequiredText("providerId", id, maxIDLength) != nil
	})
	cardsByKey := make(map[ProviderKey]*Card, len(validIDs))
	if len(validIDs) == 0 {
		return cardsByKey, nil
	}
	encodedIDs, err := json.Marshal(validIDs)
	if err != nil {
		return nil, fmt.Errorf("encode provider ids: %w", err)
	}

	var rows []struct{ GameID, ProviderID, ID string }
	if err := service.db.WithContext(ctx).Raw(selectByProviderIDsSQL, searchedGameIDs, string(encodedIDs)).Scan(&rows).Error; err != nil {
		return nil, fmt.Errorf("find cards by provider id: %w", err)
	}
	for _, row := range rows {
		if card := service.FindIndexedCard(row.ID); card != nil {
			cardsByKey[ProviderKey{GameID: row.GameID, ProviderID: row.ProviderID}] = card
		}
	}
	return cardsByKey, nil
}

// ListCardsByName returns the cards whose English or Spanish name has the key of name, with or
// without its suffixes, or on one face.
func (service *Service) ListCardsByName(gameID, name string) []*Card {
	index := service.getIndex(gameID)
	if key := NormalizeKey(name); key != "" {
		return index.listCards(index.names.findExact(key))
	}
	// A name without a letter or digit is its own name key.
	return slices.Clone(index.printings[name])
}

// ListCardsByNumber returns the cards whose number, or its part before "/", has the key of number.
func (service *Service) ListCardsByNumber(gameID, number string) []*Card {
	index := service.getIndex(gameID)
	return index.listCards(index.numbers.findExact(NormalizeKey(number)))
}

func (index *gameIndex) listCards(cardIndexes []int32) []*Card {
	cards := make([]*Card, len(cardIndexes))
	for position, cardIndex := range cardIndexes {
		cards[position] = index.cards[cardIndex]
	}
	return cards
}
