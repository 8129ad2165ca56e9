package catalog

import (
	"math"
	"slices"
)

// PageSize is the greatest number of cards in a Page.
const PageSize = 20

// Page is a run of consecutive results.
type Page struct {
	Cards []*Card
	// NextOffset is the offset of the next page, or 0 on the last page.
	NextOffset int
}

// SearchQuery selects printings of one game.
type SearchQuery struct {
	GameID string
	Text   string
	// SetCode restricts the results to one set unless it is empty.
	SetCode string
	// Offset is the number of results to skip. It must not be negative.
	Offset int
}

// SearchCards returns the printings that match query, best first, without a database query.
// Typos are corrected only when nothing matches literally.
func (service *Service) SearchCards(query SearchQuery) Page {
	index := service.getIndex(query.GameID)
	request := matchRequest{words: NormalizeWords(query.Text), setCode: query.SetCode, limit: query.Offset + PageSize + 1}
	cards := index.findCards(request, (*matcher).matchLiterally)
	if len(cards) == 0 {
		cards = index.findCards(request, (*matcher).matchWithTypos)
	}
	return slicePage(cards, query.Offset)
}

// FindNameKeys returns the sorted name keys of all cards that a search for text finds, to be
// compared with catalog_cards.name_key. An empty gameID searches every game. The result can hold
// thousands of keys, and is empty when nothing matches.
func (service *Service) FindNameKeys(gameID, text string) []string {
	request := matchRequest{words: NormalizeWords(text), limit: math.MaxInt}
	nameKeys := service.matchNameKeys(gameID, request, (*matcher).matchLiterally)
	if len(nameKeys) == 0 {
		nameKeys = service.matchNameKeys(gameID, request, (*matcher).matchWithTypos)
	}
	slices.Sort(nameKeys)
	return slices.Compact(nameKeys)
}

func (service *Service) matchNameKeys(gameID string, request matchRequest, matchTiers func(*matcher)) []string {
	nameKeys := []string{}
	for _, candidateGameID := range gameIDs {
		if gameID != "" && gameID != candidateGameID {
			continue
		}
		for _, card := range service.getIndex(candidateGameID).findCards(request, matchTiers) {
			nameKeys = append(nameKeys, card.NameKey)
		}
	}
	return nameKeys
}

func slicePage(cards []*Card, offset int) Page {
	remaining := cards[min(offset, len(cards)):]
	if len(remaining) <= PageSize {
		return Page{Cards: remaining}
	}
	return Page{Cards: remaining[:PageSize], NextOffset: offset + PageSize}
}
