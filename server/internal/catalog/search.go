package catalog

import (
	"context"
	"math"
	"slices"

	"trocarta/server/internal/apperror"
	"trocarta/server/internal/database"
)

// PageSize is the greatest number of cards in a page.
const PageSize = 20

// SearchQuery selects printings of one game.
type SearchQuery struct {
	GameID string
	Text   string
	// SetCode restricts the results to one set unless it is empty.
	SetCode string
	Cursor  *string
}

// SearchCards returns the printings that match query, best first, without a database query.
// Typos are corrected only when nothing matches literally.
func (service *Service) SearchCards(query SearchQuery) (database.Page[*Card], error) {
	offset, err := decodeOffset(query.Cursor)
	if err != nil {
		return database.Page[*Card]{}, err
	}
	index := service.getIndex(query.GameID)
	request := matchRequest{words: NormalizeWords(query.Text), setCode: query.SetCode, limit: offset + PageSize + 1}
	cards := index.findCards(request, (*matcher).matchLiterally)
	if len(cards) == 0 {
		cards = index.findCards(request, (*matcher).matchWithTypos)
	}
	return slicePage(cards, offset)
}

// ListPrintings returns the printings of the same card as id, itself included, by set name and number.
func (service *Service) ListPrintings(ctx context.Context, id string, cursor *string) (database.Page[*Card], error) {
	offset, err := decodeOffset(cursor)
	if err != nil {
		return database.Page[*Card]{}, err
	}
	cardsByID, err := service.GetCards(ctx, []string{id})
	if err != nil {
		return database.Page[*Card]{}, err
	}
	card, isKnown := cardsByID[id]
	if !isKnown {
		return database.Page[*Card]{}, apperror.NotFound("catalog card")
	}
	printings := service.getIndex(card.GameID).printings[card.NameKey]
	if !slices.ContainsFunc(printings, func(printing *Card) bool { return printing.ID == id }) {
		// Another replica wrote the card after this one's last refresh.
		printings = append([]*Card{card}, printings...)
	}
	return slicePage(printings, offset)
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
		if gameID == "" || gameID == candidateGameID {
			nameKeys = append(nameKeys, service.getIndex(candidateGameID).findNameKeys(request, matchTiers)...)
		}
	}
	return nameKeys
}

func decodeOffset(cursor *string) (int, error) {
	offset, err := database.DecodeCursor[uint32](cursor)
	if offset == nil {
		return 0, err
	}
	return int(*offset), nil
}

func slicePage(cards []*Card, offset int) (database.Page[*Card], error) {
	return database.NewPage(cards[min(offset, len(cards)):], PageSize, func(*Card) int { return offset + PageSize })
}
