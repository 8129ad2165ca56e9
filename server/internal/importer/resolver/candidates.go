package resolver

import (
	"cmp"
	"math"
	"slices"
	"strings"

	"trocarta/server/internal/catalog"
)

// filterCards never modifies cards, and returns it without a copy when every card is kept.
func filterCards(cards []*catalog.Card, isKept func(*catalog.Card) bool) []*catalog.Card {
	firstDroppedIndex := slices.IndexFunc(cards, func(card *catalog.Card) bool { return !isKept(card) })
	if firstDroppedIndex < 0 {
		return cards
	}
	kept := slices.Clone(cards[:firstDroppedIndex])
	for _, card := range cards[firstDroppedIndex+1:] {
		if isKept(card) {
			kept = append(kept, card)
		}
	}
	return kept
}

// preferCards is filterCards, except that it returns all cards instead of none.
func preferCards(cards []*catalog.Card, isPreferred func(*catalog.Card) bool) []*catalog.Card {
	if preferred := filterCards(cards, isPreferred); len(preferred) > 0 {
		return preferred
	}
	return cards
}

// isSameCard treats "Basic Fire Energy" and "Fire Energy" as one card.
func isSameCard(left, right *catalog.Card) bool {
	return strings.TrimPrefix(left.NameKey, "basic") == strings.TrimPrefix(right.NameKey, "basic")
}

// chooseDefaultPrinting returns the original, plainest and cheapest of cards, so that a guess does
// not inflate a collection's value.
func (matcher *gameMatcher) chooseDefaultPrinting(cards []*catalog.Card) *catalog.Card {
	if matcher.gameID == catalog.GameOnePiece {
		cards = preferCards(cards, func(card *catalog.Card) bool {
			prefix, _, _ := strings.Cut(card.Number, "-")
			return slices.Contains(strings.Split(card.SetCode, "-"), prefix) ||
				strings.ReplaceAll(card.SetCode, "-", "") == prefix
		})
	}
	return slices.MinFunc(cards, func(left, right *catalog.Card) int {
		return cmp.Or(
			cmp.Compare(len(left.Name), len(right.Name)),
			cmp.Compare(getComparisonPrice(left), getComparisonPrice(right)),
			cmp.Compare(len(left.Number), len(right.Number)),
			strings.Compare(left.ID, right.ID),
		)
	})
}

// getComparisonPrice sorts a card without a price last.
func getComparisonPrice(card *catalog.Card) catalog.Cents {
	if len(card.Prices) == 0 {
		return math.MaxInt64
	}
	return card.Prices[0].PriceUSD
}
