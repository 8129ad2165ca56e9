package resolver

import (
	"regexp"
	"slices"
	"strings"

	"trocarta/server/internal/catalog"
)

const tokenNameSuffix = " Token"

// magicCardKind separates Magic products that share a name without being the same card.
type magicCardKind int

const (
	kindPlayable magicCardKind = iota
	kindToken
	kindArtCard
)

var (
	asianLanguages = []string{"ja", "ko", "zh-Hans", "zh-Hant"}
	asianMarker    = regexp.MustCompile(`(?i)[(\[](JP|JPN|KR|CN)[)\]]|\b(japan|japanese|japon[eé]s|korean|chinese)`)
)

func getSetKind(setName string) magicCardKind {
	switch {
	case strings.HasSuffix(setName, " Tokens") || strings.HasPrefix(setName, "Extras: "):
		return kindToken
	case strings.HasSuffix(setName, " Art Series") || strings.HasPrefix(setName, "Art Series: "):
		return kindArtCard
	}
	return kindPlayable
}

// filterByMagicKind keeps the cards of the kind that the row describes. A row that does not say
// means a token or art card only if it names that card's set, or if no playable card has the name.
func (matcher *gameMatcher) filterByMagicKind(cards []*catalog.Card, q query, setGroups [][]string) []*catalog.Card {
	kind := getSetKind(q.setName)
	if strings.HasSuffix(catalog.StripNameSuffixes(q.name), tokenNameSuffix) || (len(setGroups) == 0 && matcher.isTokenSetCode(q.setCode)) {
		kind = kindToken
	}
	if kind != kindPlayable {
		return filterCards(cards, func(card *catalog.Card) bool { return getSetKind(card.SetName) == kind })
	}
	return preferCards(cards, func(card *catalog.Card) bool {
		return getSetKind(card.SetName) == kindPlayable || (len(setGroups) > 0 && slices.Contains(setGroups[0], card.SetCode))
	})
}

// isTokenSetCode reports whether setCode is Scryfall's code for a known set's tokens, such as TMH2.
func (matcher *gameMatcher) isTokenSetCode(setCode string) bool {
	parentCode, hasPrefix := strings.CutPrefix(strings.ToLower(setCode), "t")
	return hasPrefix && len(matcher.getSetGroups(setReference{code: parentCode})) > 0
}

// isAsianPokemonCard reports whether the row is from the Asian sets, which the catalog does not hold.
func isAsianPokemonCard(q query) bool {
	return q.hasAsianLanguage || asianMarker.MatchString(q.name) || asianMarker.MatchString(q.setName)
}
