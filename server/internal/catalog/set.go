package catalog

import (
	"cmp"
	"regexp"
	"slices"
	"strings"

	"github.com/samber/lo"

	"trocarta/server/internal/apperror"
)

// paddedDigitCount exceeds the length of any run of digits in a provider's card number.
const paddedDigitCount = 10

var digitRunPattern = regexp.MustCompile(`\d+`)

// buildSets returns the sets of cards in the natural order of their names: Series 2, Series 10. When the
// cards of a set disagree on its name, the greatest wins, so that every replica shows the same one.
func buildSets(cards []*Card) []Set {
	var sets []Set
	sortKeys := map[string]string{}
	for code, setCards := range lo.GroupBy(cards, func(card *Card) string { return card.SetCode }) {
		name := slices.Max(lo.Map(setCards, func(card *Card, _ int) string { return card.SetName }))
		numbers := lo.UniqMap(setCards, func(card *Card, _ int) string { return card.Number })
		sets = append(sets, Set{Code: code, Name: name, CardCount: len(numbers), IsPartial: lo.EveryBy(setCards, isStarterSample)})
		sortKeys[code] = padDigitRuns(strings.Join(NormalizeWords(name), " "))
	}
	slices.SortFunc(sets, func(left, right Set) int {
		return cmp.Or(strings.Compare(sortKeys[left.Code], sortKeys[right.Code]), strings.Compare(left.Code, right.Code))
	})
	return sets
}

// ListSetChecklist returns one printing for each number of a set, ordered by number. Of the
// printings that share a number it takes the shortest name, since variants add a suffix.
func (service *Service) ListSetChecklist(gameID, setCode string) ([]*Card, error) {
	cards := lo.Filter(service.getIndex(gameID).cards, func(card *Card, _ int) bool { return card.SetCode == setCode })
	if len(cards) == 0 {
		return nil, apperror.NotFound("set")
	}
	sortKeys := lo.SliceToMap(cards, func(card *Card) (string, string) { return card.Number, BuildNumberSortKey(card.Number) })
	slices.SortFunc(cards, func(left, right *Card) int {
		return cmp.Or(
			strings.Compare(sortKeys[left.Number], sortKeys[right.Number]),
			cmp.Compare(len(left.Name), len(right.Name)),
			strings.Compare(left.ID, right.ID),
		)
	})
	return slices.CompactFunc(cards, func(left, right *Card) bool { return left.Number == right.Number }), nil
}

// BuildNumberSortKey returns a string that orders card numbers by the value of their digits: 9, 9a, 10.
// Distinct numbers, such as 7 and 007, have distinct keys.
func BuildNumberSortKey(number string) string {
	return padDigitRuns(number) + " " + number
}

func padDigitRuns(text string) string {
	return digitRunPattern.ReplaceAllStringFunc(text, func(digits string) string {
		return strings.Repeat("0", max(paddedDigitCount-len(digits), 0)) + digits
	})
}
